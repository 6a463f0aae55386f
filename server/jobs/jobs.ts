import {
  Logger as QueueLogger,
  parseCronItems,
  run,
  runMigrations,
  type CronItem,
  type Runner,
} from 'graphile-worker';
import { createPool, type Database } from '@/server/db/connection';
import type { Locks } from '@/server/db/locks';
import { FeedError } from '@/server/feeds/feed-error';
import type { Logger } from '@/server/platform/log';
import { repeatAcrossProcesses } from './repeat';

/** Long work checks the signal between steps, so that shutdown is prompt. */
export type Job = (stopping: AbortSignal) => Promise<unknown>;

export interface Jobs {
  /** Runs at start and then once an interval, on one process at a time. It never queues behind itself. */
  every(name: string, intervalMs: number, job: Job): void;
  /** Housekeeping at a crontab time, in UTC. */
  cron(name: string, pattern: string, job: Job): void;
  /** Runs on some worker after each `wake`. Runs may overlap, so the job claims its own work. */
  onWake(name: string, job: Job): void;
  /** Asks some worker to run the job soon. */
  wake(name: string): Promise<void>;
  /** Runs the job in this process and waits for it. */
  runNow(name: string): Promise<void>;
  start(): Promise<void>;
  stop(): Promise<void>;
}

interface JobsOptions {
  db: Database;
  databaseUrl: string;
  locks: Locks;
  log: Logger;
}

const WOKEN_AT_ONCE = 4;

export async function createJobs({ db, databaseUrl, locks, log }: JobsOptions): Promise<Jobs> {
  const stopping = new AbortController();
  const tasks: Record<string, () => Promise<void>> = {};
  const cronItems: CronItem[] = [];
  const loopStarters: (() => Promise<void>)[] = [];
  const pgPool = createPool(databaseUrl, WOKEN_AT_ONCE, log);
  const logger = new QueueLogger(() => (_level, message) => log.debug(message));
  let loops: Promise<void>[] = [];
  let runner: Runner | undefined;

  await locks.waitFor('migrate', () => runMigrations({ pgPool, logger }));

  const logFailure = (name: string) => (err: unknown) => {
    // A feed's failure is already in its health record and the log.
    if (!stopping.signal.aborted && !(err instanceof FeedError))
      log.error({ err, job: name }, 'a job failed');
  };
  const onWake = (name: string, job: Job) => {
    tasks[name] = async () => void (await job(stopping.signal));
  };

  return {
    onWake,
    every(name, intervalMs, job) {
      onWake(name, (signal) => locks.waitFor(name, () => job(signal)));
      const loop = { name, intervalMs, job, stopping: stopping.signal, onError: logFailure(name) };
      loopStarters.push(() => repeatAcrossProcesses(db, locks, loop));
    },
    cron(name, pattern, job) {
      onWake(name, job);
      cronItems.push({ task: name, match: pattern });
    },
    async wake(name) {
      await db.$client.query('select graphile_worker.add_job($1, job_key => $1, max_attempts => 1)', [name]);
    },
    runNow: (name) => tasks[name]?.() ?? Promise.reject(new Error(`No job is called ${name}`)),
    async start() {
      const taskList = Object.entries(tasks).map(([name, task]) => [
        name,
        () => task().catch(logFailure(name)),
      ]);
      runner = await run({
        pgPool,
        logger,
        concurrency: WOKEN_AT_ONCE,
        noHandleSignals: true,
        taskList: Object.fromEntries(taskList),
        parsedCronItems: parseCronItems(cronItems),
      });
      loops = loopStarters.map((startLoop) => startLoop());
    },
    async stop() {
      if (stopping.signal.aborted) return;
      stopping.abort();
      await Promise.allSettled([runner?.stop(), ...loops]);
      await pgPool.end();
    },
  };
}
