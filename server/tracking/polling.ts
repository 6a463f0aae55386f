import { FeedError } from '@/server/feeds/feed-error';
import type { Platform } from '@/server/platform/platform';
import type { Reading } from '@/server/sources/records';

export interface Polled {
  /** Awaited, in the process that polled, after each reading that changed something. */
  onChange(listener: () => Promise<unknown>): void;
}

/** Reads a feed and records its health. A failure gives null, so that the last good data stands. */
export async function readFeed<T>(
  { feedHealth, log }: Platform,
  feed: string,
  read: () => Promise<Reading<T>>,
): Promise<T[] | null> {
  try {
    const { records, skipped } = await feedHealth.watch(feed, read);
    if (skipped > 0) log.warn({ feed, skipped }, 'some records could not be read');
    return records;
  } catch (error) {
    if (error instanceof FeedError) return null;
    throw error;
  }
}

/**
 * Reads a feed once an interval. `feed` names its health, its job, and the signal that follows a good reading.
 * `store` says whether anything changed.
 */
export function pollFeed<T>(
  platform: Platform,
  feed: string,
  intervalMs: number,
  read: () => Promise<Reading<T>>,
  store: (records: T[], skipped: number) => Promise<boolean | void>,
): Polled {
  const listeners: (() => Promise<unknown>)[] = [];
  platform.jobs.every(feed, intervalMs, async () => {
    let changed = false;
    // A reading counts as good only once it is stored, or an empty table would pass for a quiet season.
    const readAndStore = async () => {
      const reading = await read();
      changed = Boolean(await store(reading.records, reading.skipped));
      return reading;
    };
    if (!(await readFeed(platform, feed, readAndStore))) return;
    await platform.signals.send(feed);
    if (changed) for (const listener of listeners) await listener();
  });
  return { onChange: (listener) => void listeners.push(listener) };
}
