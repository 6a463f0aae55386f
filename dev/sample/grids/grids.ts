import { createHash } from 'node:crypto';
import { floorTo, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';
import type { StandInKit } from '@/dev/server/kit';
import type { GridSource, GridSources, GridStep, OfferedRun } from '@/server/grids/source';
import { createThreadPool } from '@/server/platform/threads';
import type { SampleProduct } from './paint';
import type { PaintTask } from './sample-grid.worker';

const RADAR_EVERY_MS = 10 * MINUTE_MS;
const RADAR_FRAMES = 13;
const MODEL_EVERY_MS = 6 * HOUR_MS;
const MODEL_DELAY_MS = 2 * HOUR_MS;
/** The newest run is up to eight hours old, and must still reach a day ahead. */
const MODEL_HOURS = 33;

const radarRuns = (nowMs: number): OfferedRun[] =>
  Array.from({ length: RADAR_FRAMES }, (_, age) => {
    const runAt = floorTo(nowMs, RADAR_EVERY_MS) - age * RADAR_EVERY_MS;
    return { runAt, times: [runAt] };
  });

function modelRunsAt(nowMs: number, stepHours: number): OfferedRun[] {
  const runAt = floorTo(nowMs - MODEL_DELAY_MS, MODEL_EVERY_MS);
  const steps = Array.from({ length: MODEL_HOURS / stepHours + 1 }, (_, step) => step * stepHours * HOUR_MS);
  return [{ runAt, times: steps.map((leadMs) => runAt + leadMs) }];
}

/** With `modelsAsOf`, only the clock's control brings a new model run, so a test never waits for one to be painted. */
export function sampleGridSources(
  { clock, atmosphere, controls, outages }: StandInKit,
  modelsAsOf?: number,
): GridSources {
  const modelRuns = (stepHours: number) => (nowMs: number) =>
    modelRunsAt(modelsAsOf ? modelsAsOf + nowMs - Date.now() : nowMs, stepHours);
  const painters = createThreadPool<PaintTask, GridStep>(import.meta.url, 'sample-grid', {
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 10 * SECOND_MS,
  });

  function feed(name: string, products: [SampleProduct, (nowMs: number) => OfferedRun[]][]) {
    const checkOutage = outages.breakable(name);
    const sources = products.map(([product, runsAt]): GridSource => ({
      product,
      async listRuns() {
        await checkOutage();
        const edition = createHash('sha1')
          .update(JSON.stringify(atmosphere.scenario()))
          .digest('hex')
          .slice(0, 8);
        return runsAt(clock.now()).map((run) => ({ ...run, edition }));
      },
      fetchStep: (_run, timeMs) => painters.run({ product, scenario: atmosphere.scenario(), timeMs }),
    }));
    return { name, everyMs: MINUTE_MS, sources };
  }

  controls.on('start', (server) => server.grids.ingest());
  controls.on('weatherMoved', (server) => server.grids.ingest());
  return [
    feed('sample-radar', [['radar-conus', radarRuns]]),
    feed('sample-regional-model', [
      ['hrrr-15min', modelRuns(1)],
      ['hrrr', modelRuns(1)],
    ]),
    feed('sample-global-model', [['gfs', modelRuns(3)]]),
    feed('sample-air-model', [
      ['aqm', modelRuns(1)],
      ['gefs-aerosols', modelRuns(3)],
    ]),
  ];
}
