import { isDeepStrictEqual } from 'node:util';
import type { Database } from '@/server/db/connection';
import type { Catalog } from './catalog';
import type { Run } from './frame';
import type { IngestTask } from './grid-ingest.worker';
import { PRODUCTS } from './products';
import { bandCount, cellsPerChunk, type SeriesLayout } from './series-layout';
import { createShelf, dropShelf } from './shelves';
import { gridSeries, type StoredStep } from './tables';
import { SERIES_VARIABLES } from './variables';

/** A run's staged steps in order, after the early steps of the runs before it. */
function stepsOfSeries(catalog: Catalog, run: Run): StoredStep[] {
  const staged = [...catalog.steps.values()].filter((step) => step.product === run.product && step.stagedOn);
  const own = staged.find(({ runId }) => runId === run.runId);
  const since = run.runAt - (PRODUCTS[run.product].series?.pastMs ?? 0);
  const isPast = ({ stagedOn, validAt }: StoredStep) =>
    stagedOn === 'early' && validAt > since && validAt <= run.runAt;
  const usable = staged
    .filter(
      (step) => (step.runId === run.runId || isPast(step)) && isDeepStrictEqual(step.geometry, own?.geometry),
    )
    .sort((a, b) => a.runAt - b.runAt);
  return [...new Map(usable.map((step) => [step.validAt, step])).values()].sort(
    (a, b) => a.validAt - b.validAt,
  );
}

/** Rewrites a whole run in order of time. Point forecasts see it once the last band is in. */
export async function layOutSeries(
  db: Database,
  catalog: Catalog,
  run: Run,
  inThread: (task: IngestTask) => Promise<void>,
): Promise<void> {
  const steps = stepsOfSeries(catalog, run);
  if (!steps[0]) return;
  const variables = SERIES_VARIABLES.filter((variable) =>
    steps.some(({ staged }) => staged.includes(variable)),
  );
  const layout: SeriesLayout = {
    geometry: steps[0].geometry,
    variables,
    steps: steps.map(({ validAt, runAt }) => ({ validAt, runAt })),
    cellsPerChunk: cellsPerChunk(steps.length, variables.length),
  };
  const task = {
    run,
    layout,
    steps: steps.map(({ id, runId, staged, stagedOn }) => ({ id, runId, staged, stagedOn })),
    hasGround: steps.some((step) => step.runId === run.runId && step.hasGround),
  };
  const shelf = { runId: run.runId, use: 'series' } as const;
  await dropShelf(db, shelf);
  await createShelf(db, shelf);
  for (let band = 0; band < bandCount(layout.geometry); band++) await inThread({ ...task, band });
  await db.insert(gridSeries).values({ ...run, ...layout });
}
