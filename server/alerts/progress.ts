import { eq } from 'drizzle-orm';
import type { Database } from '@/server/db/connection';
import { alertEvents } from './tables';

/** The steps of matching that are finished for each event. Only the holder of the matcher's lock has one. */
export interface Progress {
  isDone(eventId: string, step: string): boolean;
  markDone(eventId: string, steps: string[]): Promise<void>;
}

export async function loadProgress(db: Database): Promise<Progress> {
  const rows = await db.select({ id: alertEvents.id, done: alertEvents.done }).from(alertEvents);
  const byEvent = new Map(rows.map(({ id, done }) => [id, new Set(done)]));
  return {
    isDone: (eventId, step) => byEvent.get(eventId)?.has(step) ?? false,
    async markDone(eventId, steps) {
      const done = new Set([...(byEvent.get(eventId) ?? []), ...steps]);
      await db
        .update(alertEvents)
        .set({ done: [...done] })
        .where(eq(alertEvents.id, eventId));
      byEvent.set(eventId, done);
    },
  };
}
