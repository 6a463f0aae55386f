import { SECOND_MS } from '@/core/time';
import type { Platform } from '@/server/platform/platform';
import { createThreadPool, GIVING_WAY } from '@/server/platform/threads';
import { layOutSeries } from './lay-out-series';
import type { Catalog, SharedCatalog } from './catalog';
import { frameIdOf, nameRun } from './frame';
import type { IngestTask } from './grid-ingest.worker';
import { checkPass, type Failure } from './ingest-health';
import { nextWork, type RunProgress, type Work } from './ingest-plan';
import { isRadar, type ProductId } from './products';
import type { GridSource, OfferedRun } from './source';
import { queryingThreads } from './thread-database';

/** One bad step is skipped, but a feed that keeps failing is left until its next turn. */
const MOST_FAILURES = 4;

function progressOf(product: ProductId, offer: OfferedRun, catalog: Catalog): RunProgress {
  const { runAt, edition = '', times } = offer;
  const run = nameRun({ product, edition, runAt, endsAt: times.at(-1) ?? runAt });
  const stored = new Set(times.filter((time) => catalog.steps.has(frameIdOf(run, time))));
  const open = new Set(times.filter((time) => !stored.has(time)));
  const lacksSeries = !catalog.series.some(({ runId }) => runId === run.runId);
  return { offer, run, stored, open, lacksSeries, failures: 0 };
}

/** Thinning must count stored frames that a listing omits, or it would fetch what retention then drops. */
function unlistedRadar(product: ProductId, offers: OfferedRun[], catalog: Catalog): OfferedRun[] {
  return catalog
    .frames(product)
    .filter((frame) => isRadar(frame) && frame.edition === (offers[0]?.edition ?? ''))
    .filter((frame) => !offers.some(({ runAt }) => runAt === frame.runAt))
    .map(({ runAt, edition }) => ({ runAt, edition, times: [runAt] }));
}

/** Brings the store up to date with a source. It keeps no state of its own, so any pass resumes the last. */
export function createIngest(platform: Platform, catalog: SharedCatalog) {
  const { db, clock, feedHealth } = platform;
  const threads = createThreadPool<IngestTask, void>(import.meta.url, 'grid-ingest', {
    ...queryingThreads(platform.settings),
    ...GIVING_WAY,
    maxThreads: 2,
    idleTimeout: 10 * SECOND_MS,
  });
  platform.onStop(() => threads.destroy());

  /** Whether anything was stored. */
  async function perform(source: GridSource, work: Work, stopping: AbortSignal): Promise<boolean> {
    const { offer, run, stored, open } = work.progress;
    const inThread = (task: IngestTask) => {
      stopping.throwIfAborted();
      return threads.run(task);
    };
    if (work.kind === 'series') {
      work.progress.lacksSeries = false;
      await layOutSeries(db, await catalog.current(), run, inThread);
      return true;
    }
    const { validAt, onMap } = work;
    open.delete(validAt);
    const step = await source.fetchStep(offer, validAt);
    if (!step) {
      // Steps are published in order.
      for (const time of open) if (time > validAt) open.delete(time);
      return false;
    }
    await inThread({ run, validAt, onMap, step, storedAt: clock.now() });
    stored.add(validAt);
    return true;
  }

  return async function ingest(source: GridSource, stopping: AbortSignal, onStored: () => void) {
    const { product } = source;
    const offers = await source.listRuns();
    const known = await catalog.current();
    const runs = [...offers, ...unlistedRadar(product, offers, known)].map((offer) =>
      progressOf(product, offer, known),
    );
    const failures: Failure[] = [];

    while (!stopping.aborted && failures.length < MOST_FAILURES) {
      const work = nextWork(product, runs, clock.now());
      if (!work) break;
      try {
        if (!(await perform(source, work, stopping))) continue;
        onStored();
        await catalog.announceChange();
      } catch (error) {
        // A run that fails twice gives way, for this pass, to the one before it.
        if (++work.progress.failures > 1) work.progress.open.clear();
        failures.push({ work, error });
      }
    }
    if (stopping.aborted) return;
    checkPass(source, runs.slice(0, offers.length), failures, clock.now());
    if (failures[0]) await feedHealth.noteFault(product, failures[0].error);
  };
}
