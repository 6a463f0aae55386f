import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { describeError } from '@/server/platform/log';
import type { Platform } from '@/server/platform/platform';
import { createPushMetrics } from './metrics';
import { claim, discard, postpone, remove, type Claimed } from './outbox';
import { createPromptJob, type PromptJob } from './prompt-job';
import { dropToken } from './registry';
import type { PushSenders, SendResult } from './sender';

const SWEEP_MS = 2 * SECOND_MS;
const BATCH = 250;
/** While some batches wait on the database, the others keep the senders busy. */
const BATCHES_AT_ONCE = 4;
const FIRST_RETRY_MS = 10 * SECOND_MS;
/** Apple suggests fifteen minutes, by when a tornado warning is over. */
const LONGEST_RETRY_MS = 2 * MINUTE_MS;

type Result = SendResult | { outcome: 'expired' };

const tokenOf = ({ message, token }: Claimed) =>
  token && message.type === 'live-activity' ? message.token : token;

const backoffMs = (attempts: number) => Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), LONGEST_RETRY_MS);

export type DeadTokenListener = (deviceId: string, token: string) => Promise<unknown>;

interface Needs {
  senders: PushSenders;
  reviews: PromptJob;
  deadTokenListeners: DeadTokenListener[];
}

/** Empties the outbox into the senders. */
export function createDispatch(
  platform: Platform,
  { senders, reviews, deadTokenListeners }: Needs,
): PromptJob {
  const { db, clock, log } = platform;
  const metrics = createPushMetrics(platform);

  async function send(row: Claimed): Promise<Result> {
    const { collapseId, expiresAt, message } = row;
    const sender = row.platform && senders[row.platform];
    const token = tokenOf(row);
    if (expiresAt <= clock.now()) return { outcome: 'expired' };
    if (!token) return { outcome: 'refused', reason: 'The device has gone' };
    if (!sender) return { outcome: 'retry', reason: 'Push is off', notBeforeMs: LONGEST_RETRY_MS };
    try {
      return await sender.send({ token, collapseId, expiresAt, message });
    } catch (error) {
      return { outcome: 'retry', reason: describeError(error) };
    }
  }

  async function retireToken(row: Claimed, deadSince: number) {
    const token = tokenOf(row)!;
    await dropToken(db, row.deviceId, token, deadSince);
    if (row.message.type !== 'live-activity') return;
    for (const listener of deadTokenListeners) await listener(row.deviceId, token);
  }

  async function settle(rows: Claimed[], results: Result[]) {
    const now = clock.now();
    const finished: Claimed[] = [];
    const expired: Claimed[] = [];
    const byWaitMs = new Map<number, Claimed[]>();
    const reasons: Record<string, number> = {};
    for (const [index, row] of rows.entries()) {
      const result = results[index]!;
      if ('reason' in result) reasons[result.reason] = (reasons[result.reason] ?? 0) + 1;
      if (result.outcome === 'sent') metrics.noteDelay(now - row.raisedAt);
      if (result.outcome === 'dead-token') await retireToken(row, result.since ?? now);
      if (result.outcome === 'retry') {
        const waitMs = Math.max(result.notBeforeMs ?? 0, backoffMs(row.attempts));
        byWaitMs.set(waitMs, [...(byWaitMs.get(waitMs) ?? []), row]);
      } else (result.outcome === 'expired' ? expired : finished).push(row);
    }
    await remove(db, finished);
    if (expired.length > 0) await discard(db, expired, now).then(reviews.prompt);
    for (const [waitMs, waiting] of byWaitMs) await postpone(db, waiting, now + waitMs);
    metrics.noteOutcomes(results);
    if (Object.keys(reasons).length > 0) log.warn({ reasons }, 'some pushes were not accepted');
  }

  async function drain(stopping: AbortSignal) {
    const underWay = new Set<Promise<unknown>>();
    try {
      while (!stopping.aborted) {
        const rows = await claim(db, clock.now(), BATCH);
        if (rows.length === 0 && underWay.size === 0) return;
        if (rows.length > 0) {
          const batch: Promise<unknown> = Promise.all(rows.map(send))
            .then((results) => settle(rows, results))
            .catch((err: unknown) => log.error({ err }, 'a batch of pushes will be sent again'))
            .finally(() => underWay.delete(batch));
          underWay.add(batch);
        }
        if (rows.length === 0 || underWay.size >= BATCHES_AT_ONCE) await Promise.race(underWay);
      }
    } finally {
      await Promise.all(underWay);
    }
  }

  return createPromptJob(platform, 'push-outbox', SWEEP_MS, drain);
}
