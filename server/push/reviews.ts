import { sql } from 'drizzle-orm';
import { SECOND_MS, toIso } from '@/core/time';
import type { Database, Transaction } from '@/server/db/connection';
import type { Platform } from '@/server/platform/platform';
import type { Device, Directory } from './directory';
import { createPromptJob } from './prompt-job';

export type Reviewer = (devices: Device[]) => Promise<unknown>;

const JOB = 'push-reviews';
const SWEEP_MS = 5 * SECOND_MS;
const RETRY_MS = 20 * SECOND_MS;
const BATCH = 500;

/** A repeat takes a new ticket, so that a review already under way does not count for it. */
export async function scheduleReviews(
  db: Database | Transaction,
  reviews: { deviceId: string; dueAt: number }[],
): Promise<void> {
  if (reviews.length === 0) return;
  await db.execute(sql`
    insert into push_reviews (due_at, device_id)
    select distinct to_timestamp(floor("dueAt" / 1000)), "deviceId"
    from json_to_recordset(${JSON.stringify(reviews)}) as given("deviceId" uuid, "dueAt" float8) order by 1, 2
    on conflict (due_at, device_id) do update set ticket = excluded.ticket`);
}

/** Hands devices that are due to the reviewers. A review is struck off only once all have finished. */
export function createReviews(platform: Platform, directory: Directory, reviewers: Reviewer[]) {
  const { db, clock, locks, log } = platform;

  async function reviewDue(stopping: AbortSignal) {
    while (!stopping.aborted) {
      const now = toIso(clock.now());
      const { rows } = await db.$client.query<{ id: string; ticket: string }>(
        `select device_id as id, ticket from push_reviews where due_at <= $1 order by due_at desc limit ${BATCH}`,
        [now],
      );
      if (rows.length === 0) return;
      const devices = await directory.devicesById(rows.map(({ id }) => id));
      try {
        for (const review of reviewers) await review(devices);
      } catch (err) {
        log.error({ err }, 'a review failed, and makes way for the others');
        await scheduleReviews(
          db,
          rows.map(({ id }) => ({ deviceId: id, dueAt: clock.now() + RETRY_MS })),
        );
      }
      await db.$client.query('delete from push_reviews where due_at <= $1 and ticket = any($2)', [
        now,
        rows.map(({ ticket }) => ticket),
      ]);
    }
  }

  return createPromptJob(platform, JOB, SWEEP_MS, (stopping) =>
    locks.waitFor(JOB, () => reviewDue(stopping)),
  );
}
