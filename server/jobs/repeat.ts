import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { SECOND_MS } from '@/core/time';
import type { Database } from '@/server/db/connection';
import { isDatabaseUnavailable } from '@/server/db/errors';
import type { Locks } from '@/server/db/locks';
import { jobRuns } from '@/server/platform/tables';

export interface RepeatedJob {
  name: string;
  intervalMs: number;
  job(stopping: AbortSignal): Promise<unknown>;
}

interface Schedule {
  jobs: RepeatedJob[];
  stopping: AbortSignal;
  onError(name: string, error: unknown): void;
}

/** Also how soon a process takes over a run whose worker died. */
const LOOK_EVERY_MS = SECOND_MS;

/** Node 20's `AbortSignal.any` would leave an entry on the long-lived signals for every run. */
async function untilEither(signals: AbortSignal[], work: (either: AbortSignal) => Promise<unknown>) {
  const either = new AbortController();
  const abort = () => either.abort();
  for (const signal of signals) signal.addEventListener('abort', abort);
  try {
    if (!signals.some(({ aborted }) => aborted)) await work(either.signal);
  } finally {
    for (const signal of signals) signal.removeEventListener('abort', abort);
  }
}

/** Runs each job once an interval among all processes. A run that is cut short does not count. */
export async function repeatAcrossProcesses(db: Database, locks: Locks, schedule: Schedule): Promise<void> {
  const { jobs, stopping, onError } = schedule;
  const underWay = new Map<string, Promise<unknown>>();
  setMaxListeners(0, stopping);
  const sinceMs = sql<number>`(extract(epoch from now() - ${jobRuns.startedAt}) * 1000)::float8`;
  const lastRuns = db.select({ name: jobRuns.name, sinceMs }).from(jobRuns).prepare('last_job_runs');

  async function readTimetable() {
    const runs = await lastRuns.execute();
    return ({ name, intervalMs }: RepeatedJob) =>
      intervalMs - (runs.find((run) => run.name === name)?.sinceMs ?? Infinity);
  }

  async function runIfDue(repeated: RepeatedJob, interrupted: AbortSignal) {
    const { name, job } = repeated;
    const msUntilDue = await readTimetable();
    if (msUntilDue(repeated) > 0) return;
    const began = performance.now();
    await job(interrupted).catch((error: unknown) => {
      if (isDatabaseUnavailable(error)) throw error;
      onError(name, error);
    });
    if (interrupted.aborted) return;
    const startedAt = sql`now() - ${performance.now() - began} * interval '1 millisecond'`;
    await db
      .insert(jobRuns)
      .values({ name, startedAt })
      .onConflictDoUpdate({ target: jobRuns.name, set: { startedAt } });
  }

  function begin(repeated: RepeatedJob) {
    const { name } = repeated;
    const run = locks
      .ifFree(name, (lost) => untilEither([stopping, lost], (either) => runIfDue(repeated, either)))
      .catch((error: unknown) => onError(name, error))
      .finally(() => underWay.delete(name));
    underWay.set(name, run);
  }

  while (!stopping.aborted) {
    let waitMs = LOOK_EVERY_MS;
    try {
      const msUntilDue = await readTimetable();
      for (const repeated of jobs) {
        const dueInMs = Math.ceil(msUntilDue(repeated));
        if (dueInMs <= 0 && !underWay.has(repeated.name)) begin(repeated);
        waitMs = Math.min(waitMs, dueInMs > 0 ? dueInMs : repeated.intervalMs);
      }
    } catch (error) {
      onError('schedule', error);
    }
    await sleep(waitMs, undefined, { signal: stopping }).catch(() => undefined);
  }
  await Promise.all(underWay.values());
}
