import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { eq, sql } from 'drizzle-orm';
import { SECOND_MS } from '@/core/time';
import type { Database } from '@/server/db/connection';
import type { Locks } from '@/server/db/locks';
import { jobRuns } from '@/server/platform/tables';

interface Loop {
  name: string;
  intervalMs: number;
  job(stopping: AbortSignal): Promise<unknown>;
  stopping: AbortSignal;
  onError(error: unknown): void;
}

/** How soon a process takes over a run whose worker died. */
const TAKEOVER_MS = 3 * SECOND_MS;

/** Runs a job once an interval among all processes. A run counts only once it has ended. */
export async function repeatAcrossProcesses(db: Database, locks: Locks, loop: Loop): Promise<void> {
  const { name, intervalMs, stopping } = loop;
  setMaxListeners(0, stopping);

  async function msUntilDue() {
    const sinceMs = sql<number>`(extract(epoch from now() - ${jobRuns.startedAt}) * 1000)::float8`;
    const [last] = await db.select({ sinceMs }).from(jobRuns).where(eq(jobRuns.name, name));
    return last ? intervalMs - last.sinceMs : 0;
  }

  async function runIfDue() {
    if ((await msUntilDue()) > 0) return;
    const began = performance.now();
    await loop.job(stopping).catch(loop.onError);
    if (stopping.aborted) return;
    const startedAt = sql`now() - ${performance.now() - began} * interval '1 millisecond'`;
    await db
      .insert(jobRuns)
      .values({ name, startedAt })
      .onConflictDoUpdate({ target: jobRuns.name, set: { startedAt } });
  }

  while (!stopping.aborted) {
    let waitMs = Math.min(intervalMs, TAKEOVER_MS);
    try {
      await locks.ifFree(name, runIfDue);
      const dueInMs = await msUntilDue();
      if (dueInMs > 0) waitMs = Math.ceil(dueInMs);
    } catch (error) {
      loop.onError(error);
    }
    await sleep(waitMs, undefined, { signal: stopping }).catch(() => undefined);
  }
}
