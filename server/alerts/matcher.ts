import { SECOND_MS } from '@/core/time';
import type { Platform } from '@/server/platform/platform';
import type { Device } from '@/server/push/directory';
import { createPromptJob, type PromptJob } from '@/server/push/prompt-job';
import type { Push } from '@/server/push/push';
import type { Board } from './board';
import { noticesFor } from './notices';
import { loadProgress, type Progress } from './progress';
import { covers, type Piece, type Situation } from './situation';

const JOB = 'alerts-match';
const SWEEP_MS = 3 * SECOND_MS;
/** Batches being written while the next is read. */
const WRITES_AT_ONCE = 2;

/** A search for the devices under some of an event's pieces. */
interface Search {
  steps: string[];
  batches: AsyncGenerator<Device[]>;
}

/** A zone is matched twice: at once by its code, and again when its outline arrives. */
const stepOf = ({ event, part, zone, shape }: Piece) =>
  `${event.log.findIndex(({ id }) => id === part.id)} ${zone ?? ''} ${shape ? 'shape' : 'code'} ${event.retractions}`;

/** Finds who is under each new alert. It looks up between batches, so a tornado overtakes a big advisory. */
export function createMatcher(platform: Platform, board: Board, push: Push): PromptJob {
  const { db, clock, locks } = platform;
  let finished: Situation | undefined;

  async function withdrawRetracted({ events }: Situation, progress: Progress) {
    const due = events
      .filter(({ retractions }) => retractions > 0)
      .map(({ id, retractions }) => ({ id, step: `retraction ${retractions}` }))
      .filter(({ id, step }) => !progress.isDone(id, step));
    if (due.length > 0) await push.withdraw(due.map(({ id }) => id));
    for (const { id, step } of due) await progress.markDone(id, [step]);
  }

  const startSearch = (pieces: Piece[]): Search => ({
    steps: pieces.map(stepOf),
    batches: push.devicesIn(
      pieces.flatMap(({ shape }) => shape ?? []),
      pieces.flatMap(({ zone }) => zone ?? []),
    ),
  });

  function notify(devices: Device[], pieces: Piece[]) {
    const now = clock.now();
    const inForce = pieces.filter(({ part }) => part.endsAt > now);
    return push.notify(
      noticesFor(devices, now, (place, zones) => {
        const piece = inForce.find((candidate) => covers(candidate, place, zones));
        return piece ? [piece] : [];
      }),
    );
  }

  async function matchAll(stopping: AbortSignal) {
    const progress = await loadProgress(db);
    const isPending = (piece: Piece) => !progress.isDone(piece.event.id, stepOf(piece));
    const searches = new Map<string, Search>();
    const writes: Promise<unknown>[] = [];
    let seen: Situation | undefined;
    let queue: Piece[] = [];

    while (!stopping.aborted) {
      const { situation } = await board.read();
      if (situation !== seen) {
        await Promise.all(writes.splice(0));
        await withdrawRetracted(situation, progress);
        [seen, queue] = [situation, situation.pieces.filter(isPending)];
      }
      const id = queue[0]?.event.id;
      if (id === undefined) return void (finished = situation);

      const search = searches.get(id) ?? startSearch(queue.filter(({ event }) => event.id === id));
      searches.set(id, search);
      const batch = await search.batches.next();
      if (batch.done) {
        await Promise.all(writes.splice(0));
        await progress.markDone(id, search.steps);
        searches.delete(id);
        queue = queue.filter((piece) => piece.event.id !== id || isPending(piece));
      } else {
        const write = notify(batch.value, situation.piecesOf(id));
        // Its failure is met when it is awaited in turn.
        write.catch(() => {});
        if (writes.push(write) >= WRITES_AT_ONCE) await writes.shift();
      }
    }
    await Promise.all(writes);
  }

  return createPromptJob(platform, JOB, SWEEP_MS, async (stopping) => {
    if ((await board.read()).situation !== finished) await locks.waitFor(JOB, () => matchAll(stopping));
  });
}
