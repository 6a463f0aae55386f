import { isDeepStrictEqual } from 'node:util';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import type { Catalog } from '@/server/grids/catalog';
import type { Frame } from '@/server/grids/frame';
import { createLocator } from '@/server/grids/geometry';
import type { Grids } from '@/server/grids/grids';
import { RADAR_REGIONS, type RadarRegion } from '@/server/grids/products';
import { framesByProduct, stackAt } from '@/server/grids/stacks';
import type { Platform } from '@/server/platform/platform';
import { createThreadPool, GIVING_WAY } from '@/server/platform/threads';
import { FUTURE_LEADS_MIN, pickHistory } from './history';
import { modelShareAt } from './kernels/handover';
import type { InputFrame, NowcastResult, NowcastTask } from './nowcast.worker';
import { hasHappened } from './run';
import type { RunStore } from './store';

export const NOWCAST_JOB = 'nowcast';

/** A look that finds nothing new costs one small query. */
const LOOK_EVERY_MS = 5 * SECOND_MS;

/** Each turn starts from the newest frames, so a slow run skips frames rather than falling behind. */
export function scheduleNowcast(platform: Platform, grids: Grids, store: RunStore): void {
  const { clock, jobs, log } = platform;
  // Letting the thread end gives its memory back between runs.
  const thread = createThreadPool<NowcastTask, NowcastResult>(import.meta.url, 'nowcast', {
    ...GIVING_WAY,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: SECOND_MS,
  });
  platform.onStop(() => thread.destroy());

  const fruitlessInputs: Partial<Record<RadarRegion, string>> = {};

  const read = async (frame: Frame): Promise<InputFrame> => ({
    validAt: frame.validAt,
    geometry: frame.geometry,
    rates: await grids.readPlane(frame, 'precipMmHr'),
    kinds: frame.planes.includes('precipKind') ? await grids.readPlane(frame, 'precipKind') : undefined,
  });

  async function update(region: RadarRegion, storedInputs: string | undefined, stopping: AbortSignal) {
    const catalog = await grids.catalog.current();
    const frames = catalog
      .frames(`radar-${region}`)
      .filter(({ validAt }) => hasHappened(validAt, clock.now()));
    const history = pickHistory(
      frames.filter(({ geometry }) => isDeepStrictEqual(geometry, frames.at(-1)?.geometry)),
    );
    if (!history) return;
    const [newest] = history;
    const model = modelFramesAfter(newest, catalog);
    const inputs = [...history, ...model.values()].map(({ id }) => id).join();
    if (inputs === storedInputs || inputs === fruitlessInputs[region]) return;

    const task: NowcastTask = { radar: await Promise.all(history.map(read)), model: new Map() };
    for (const [leadMin, frame] of model) task.model.set(leadMin, await read(frame));
    const result = await thread.run(task, { signal: stopping });
    if (!result) return void (fruitlessInputs[region] = inputs);
    await grids.publish(
      { product: `nowcast-${region}`, runAt: newest.validAt, edition: newest.edition },
      result.frames,
    );
    await store.save(region, inputs, result.run);
  }

  jobs.every(NOWCAST_JOB, LOOK_EVERY_MS, async (stopping) => {
    const stored = await store.listStored();
    for (const region of RADAR_REGIONS) {
      await update(region, stored.find((run) => run.region === region)?.inputs, stopping).catch(
        (err: unknown) => {
          if (!stopping.aborted) log.error({ err, region }, 'the nowcast failed');
        },
      );
    }
  });
}

/** The finest model over a radar: at each lead time of the handover, and at the first, for the present kind. */
function modelFramesAfter({ validAt, geometry }: Frame, catalog: Catalog): Map<number, Frame> {
  const middle = createLocator(geometry).placeOf(geometry.columns / 2, geometry.rows / 2);
  const models = framesByProduct(catalog, 'model', 'precipMmHr').filter(([frame]) =>
    createLocator(frame!.geometry).cellAt(middle),
  );
  const leadsMin = FUTURE_LEADS_MIN.filter((leadMin, index) => index === 0 || modelShareAt(leadMin) > 0);
  return new Map(
    leadsMin.flatMap((leadMin) => {
      const [finest] = stackAt(models, validAt + leadMin * MINUTE_MS);
      return finest ? [[leadMin, finest]] : [];
    }),
  );
}
