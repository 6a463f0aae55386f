import { LRUCache } from 'lru-cache';
import { floorTo, MINUTE_MS, SECOND_MS, type Clock } from '@/core/time';
import { UNFLUSHED, type Database } from '@/server/db/connection';
import { isDatabaseUnavailable } from '@/server/db/errors';
import { describeError, type Logger } from '@/server/platform/log';
import { feedHealth } from '@/server/platform/tables';
import { FeedError } from './feed-error';

type FeedStatus = typeof feedHealth.$inferSelect;

export interface FeedHealth {
  /** Runs a call to a source and records how it went. The outcome passes through. */
  watch<T>(feed: string, call: () => Promise<T>): Promise<T>;
  /** Records a fault that did not fail the call. */
  noteFault(feed: string, error: unknown): Promise<void>;
  list(): Promise<FeedStatus[]>;
  /** Up to a minute old, so that it is cheap to ask often. */
  lastSuccessOf(feed: string): Promise<number | undefined>;
}

/** A busy feed's unchanged outcome is written no more often than this. */
const REWRITE_AFTER_MS = 5 * SECOND_MS;

/** A spent budget and a lost database say nothing about the feed. */
const isOurOwn = (error: unknown) =>
  error instanceof FeedError ? error.failure.kind === 'budget' : isDatabaseUnavailable(error);

export function createFeedHealth(db: Database, clock: Clock, log: Logger): FeedHealth {
  const written = new Map<string, { at: number; failed: boolean }>();
  const list = () => db.select().from(feedHealth).orderBy(feedHealth.feed).execute();
  const listByMinute = new LRUCache<number, FeedStatus[]>({
    max: 1,
    fetchMethod: list,
    ignoreFetchAbort: true,
  });

  async function record(feed: string, lastError?: string) {
    const at = clock.now();
    const failed = lastError !== undefined;
    const last = written.get(feed);
    if (last?.failed === failed && Math.abs(at - last.at) < REWRITE_AFTER_MS) return;
    written.set(feed, { at, failed });
    if (failed) log.warn({ feed, reason: lastError }, 'a feed failed');
    const outcome = failed ? { lastErrorAt: at, lastError } : { lastSuccessAt: at };
    await db
      .insert(feedHealth)
      .values({ feed, ...outcome })
      .onConflictDoUpdate({ target: feedHealth.feed, set: outcome })
      .returning(UNFLUSHED)
      .catch((err: unknown) => log.warn({ err, feed }, "a feed's health could not be saved"));
  }

  async function noteFault(feed: string, error: unknown) {
    if (!isOurOwn(error)) await record(feed, describeError(error));
  }

  return {
    async watch(feed, call) {
      try {
        const result = await call();
        await record(feed);
        return result;
      } catch (error) {
        await noteFault(feed, error);
        throw error;
      }
    },
    noteFault,
    list,
    async lastSuccessOf(name) {
      const statuses = await listByMinute.forceFetch(floorTo(clock.now(), MINUTE_MS));
      return statuses.find(({ feed }) => feed === name)?.lastSuccessAt ?? undefined;
    },
  };
}
