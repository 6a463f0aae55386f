import { setTimeout as sleep } from 'node:timers/promises';
import type { Platform } from '@/server/platform/platform';
import { createBudget } from './budget';
import { FeedError, readOrFail } from './feed-error';
import type { FeedRequest, Fetcher } from './fetcher';
import { backoffMs, freshnessMs } from './freshness';
import type { FeedHttp } from './http';
import { createReplyCache, trimReplyCache, type CachedReply } from './reply-cache';

type Check = (body: Buffer) => Promise<unknown>;

const LEASE_POLL_MS = 100;

const conditionsFor = ({ etag, lastModified }: CachedReply) => ({
  ...(etag && { 'if-none-match': etag }),
  ...(lastModified && { 'if-modified-since': lastModified }),
});

/** The serving fetcher: cache, budgets and backoff are shared by all processes through PostgreSQL. */
export function createSharedFetcher(platform: Platform, http: FeedHttp): Fetcher {
  const { db, clock, jobs, log } = platform;
  const cache = createReplyCache(db);
  const budget = createBudget(platform);
  const underWay = new Map<string, Promise<Buffer>>();
  const storing = new Map<string, Promise<unknown>>();
  platform.onStop(() => Promise.all(storing.values()));
  jobs.cron('trim-feed-replies', '*/10 * * * *', () => trimReplyCache(db));

  /** The body while it is fresh; the last failure again while backing off. */
  function answerFrom(row: CachedReply | undefined): Buffer | undefined {
    if (row?.body && (row.freshUntil ?? 0) > clock.now()) return row.body;
    if (row?.failure && (row.retryAt ?? 0) > clock.now()) throw new FeedError(row.failure);
    return undefined;
  }

  async function askUpstream(request: FeedRequest, row: CachedReply, check: Check) {
    const { status, headers, body } = await http.ask(request, conditionsFor(row));
    const freshUntil = clock.now() + (request.freshForMs ?? freshnessMs(headers, clock.now()));
    const good = { freshUntil, failure: null, failuresInARow: 0 };
    if (status === 304 && row.body) return { body: row.body, changes: good };
    await check(body);
    return {
      body,
      changes: { ...good, body, etag: headers.get('etag'), lastModified: headers.get('last-modified') },
    };
  }

  /** A person is answered while the reply is being stored. */
  async function release({ url, purpose }: FeedRequest, changes: Partial<CachedReply>) {
    if (purpose !== 'person') return cache.release(url, changes);
    const stored = cache
      .release(url, changes)
      .catch((err: unknown) => log.warn({ err }, "an agency's reply could not be stored"))
      .finally(() => storing.delete(url));
    storing.set(url, stored);
  }

  const find = (url: string) => Promise.resolve(storing.get(url)).then(() => cache.find(url));

  async function refresh(request: FeedRequest, row: CachedReply, check: Check): Promise<Buffer> {
    let changes: Partial<CachedReply> = {};
    try {
      const justStored = answerFrom(row);
      if (justStored) return justStored;
      const answer = await budget.spend(request, () => askUpstream(request, row, check));
      changes = answer.changes;
      return answer.body;
    } catch (error) {
      if (error instanceof FeedError && error.failure !== row.failure && error.failure.kind !== 'budget') {
        const retryAt = clock.now() + backoffMs(request, error.failure, row.failuresInARow);
        changes = { failure: error.failure, failuresInARow: row.failuresInARow + 1, retryAt };
      }
      throw error;
    } finally {
      await release(request, changes);
    }
  }

  async function freshBody(request: FeedRequest, check: Check): Promise<Buffer> {
    for (;;) {
      const found = await find(request.url);
      const cached = answerFrom(found);
      if (cached) return cached;
      if (!found?.leasedUntil) budget.refuseIfJustSpent(request);
      const row = await cache.lease(request.url, clock.now());
      if (row) return refresh(request, row, check);
      await sleep(LEASE_POLL_MS);
    }
  }

  return {
    async get<T>(request: FeedRequest, read: (body: Buffer) => T | Promise<T>) {
      let reading: Promise<T> | undefined;
      const readOnce = (body: Buffer) => (reading ??= readOrFail(body, read));
      let body = underWay.get(request.url);
      if (!body) {
        body = freshBody(request, readOnce).finally(() => underWay.delete(request.url));
        underWay.set(request.url, body);
      }
      return readOnce(await body);
    },
    async peek(url, read) {
      const row = await find(url);
      return row?.body ? readOrFail(row.body, read) : null;
    },
    download: (request, range) => budget.spend(request, () => http.download(request, range)),
  };
}
