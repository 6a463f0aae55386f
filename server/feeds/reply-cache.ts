import { eq, getTableColumns, sql } from 'drizzle-orm';
import { UNFLUSHED, type Database } from '@/server/db/connection';
import { feedReplies } from '@/server/platform/tables';
import { LONGEST_BUDGET_WAIT_MS } from './budget';
import { FEED_TIMEOUT_MS } from './http';

export type CachedReply = typeof feedReplies.$inferSelect;

const LEASE_MS = LONGEST_BUDGET_WAIT_MS + FEED_TIMEOUT_MS;
const CACHE_LIMIT_BYTES = 2 * 2 ** 30;

/** Agencies' replies in PostgreSQL. A lease on a URL keeps other processes from asking for it too. */
export function createReplyCache(db: Database) {
  const byUrl = db
    .select()
    .from(feedReplies)
    .where(eq(feedReplies.url, sql.placeholder('url')))
    .prepare('find_feed_reply');
  const leasedUntil = sql`now() + ${LEASE_MS} * interval '1 millisecond'`;
  const takeLease = db
    .insert(feedReplies)
    .values({ url: sql.placeholder('url'), askedAt: sql.placeholder('askedAt'), leasedUntil })
    .onConflictDoUpdate({
      target: feedReplies.url,
      set: { askedAt: sql`excluded.asked_at`, leasedUntil },
      setWhere: sql`(${feedReplies.leasedUntil} > now()) is not true`,
    })
    .returning({ ...getTableColumns(feedReplies), ...UNFLUSHED })
    .prepare('lease_feed_reply');

  return {
    async find(url: string): Promise<CachedReply | undefined> {
      return (await byUrl.execute({ url }))[0];
    },

    /** The row as it stands once leased, or nothing while another process holds it. */
    async lease(url: string, askedAt: number): Promise<CachedReply | undefined> {
      return (await takeLease.execute({ url, askedAt }))[0];
    },

    async release(url: string, changes: Partial<CachedReply>): Promise<void> {
      await db
        .update(feedReplies)
        .set({ ...changes, leasedUntil: null })
        .where(eq(feedReplies.url, url))
        .returning(UNFLUSHED);
    },
  };
}

/** Drops the replies asked for longest ago, down to the limit. */
export async function trimReplyCache(db: Database, limitBytes = CACHE_LIMIT_BYTES): Promise<void> {
  await db.execute(sql`
    delete from feed_replies where url in (
      select url from (
        select url, sum(length(url) + coalesce(pg_column_size(body), 0)) over (order by asked_at desc, url) as total
        from feed_replies
      ) newest_first where total > ${limitBytes})`);
}
