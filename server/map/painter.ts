import { availableParallelism } from 'node:os';
import { clamp } from '@/core/numbers';
import { MINUTE_MS } from '@/core/time';
import { queryingThreads } from '@/server/grids/thread-database';
import { Problem } from '@/server/http/problem';
import type { Platform } from '@/server/platform/platform';
import { createThreadPool, GIVING_WAY } from '@/server/platform/threads';
import type { BodyOf, MapOutcome, MapTask } from './map-tiles.worker';

/** About a second's work. A map would rather ask again than wait behind a longer queue. */
const MOST_WAITING = 600;

export const unknownFrame = () => new Problem(404, 'There is no such frame. Read /v1/map/layers again.');

export type Paint = <Task extends MapTask>(task: Task) => Promise<BodyOf<Task>>;

/** Draws on worker threads, which start with the first request and end when the map goes quiet. */
export function createPainter(platform: Platform): Paint {
  const threads = createThreadPool<MapTask, MapOutcome>(import.meta.url, 'map-tiles', {
    ...queryingThreads(platform.settings),
    ...GIVING_WAY,
    maxThreads: clamp(availableParallelism() - 1, 1, 3),
    concurrentTasksPerWorker: 4,
    // Pixels lie outside the heap, and are freed only as often as its young part fills.
    resourceLimits: { maxYoungGenerationSizeMb: 8 },
    idleTimeout: 10 * MINUTE_MS,
  });
  platform.onStop(() => threads.destroy());
  let waiting = 0;

  return async <Task extends MapTask>(task: Task) => {
    if (waiting >= MOST_WAITING) throw new Problem(503, 'The map is busy. Try again shortly.');
    waiting++;
    const outcome = await threads.run(task).finally(() => waiting--);
    if (outcome === 'run-gone') throw unknownFrame();
    if (outcome === 'database-unavailable')
      throw new Problem(503, "The map's data is out of reach. Try again shortly.");
    return outcome as BodyOf<Task>;
  };
}
