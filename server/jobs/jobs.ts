import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger as QueueLogger,
  parseCronItems,
  run,
  runMigrations,
  type CronItem,
  type Runner,
} from 'graphile-worker';
import { Counter, type Registry } from 'prom-client';
import { SECOND_MS } from '@/core/time';
import type { Database } from '@/server/db/connection';
import { isDatabaseUnavailable } from '@/server/db/errors';
import type { Locks } from '@/server/db/locks';
import { FeedError } from '@/server/feeds/feed-error';
import type { Logger } from '@/server/platform/log';
import { repeatAcrossProcesses, type RepeatedJob } from './repeat';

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
  metrics: Registry;
  locks: Locks;
  log: Logger;
}

const WOKEN_AT_ONCE = 4;

export async function createJobs({ db, locks, log, metrics }: JobsOptions): Promise<Jobs> {
  const stopping = new AbortController();
  const tasks: Record<string, () => Promise<void>> = {};
  const cronItems: CronItem[] = [];
  const repeated: RepeatedJob[] = [];
  const pgPool = db.$client;
  const logger = new QueueLogger(() => (_level, message) => log.debug(message));
  const runs = new Counter({
    name: 'petrel_job_runs_total',
    help: 'Runs of each repeated job that this process began',
    labelNames: ['name'],
    registers: [metrics],
  });
  let repeating: Promise<void> | undefined;
  let runner: Runner | undefined;

  await locks.waitFor('migrate', () => runMigrations({ pgPool, logger }));

  function onError(job: string, err: unknown) {
    // A feed's failure is already in its health record and the log.
    if (stopping.signal.aborted || err instanceof FeedError) return;
    if (isDatabaseUnavailable(err)) log.warn({ job }, 'a job waits for the database');
    else log.error({ err, job }, 'a job failed');
  }
  /** graphile-worker ends the process if it cannot record that a job is done. */
  async function awaitDatabase() {
    const isAway = () => pgPool.query('select').then(() => false, isDatabaseUnavailable);
    while (!stopping.signal.aborted && (await isAway())) await sleep(SECOND_MS);
  }
  const onWake = (name: string, job: Job) => {
    tasks[name] = async () => void (await job(stopping.signal));
  };

  return {
    onWake,
    every(name, intervalMs, job) {
      onWake(name, (signal) => locks.waitFor(name, () => job(signal)));
      const counted: Job = (signal) => {
        runs.inc({ name });
        return job(signal);
      };
      repeated.push({ name, intervalMs, job: counted });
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
        () =>
          task()
            .catch((error: unknown) => onError(name, error))
            .then(awaitDatabase),
      ]);
      runner = await run({
        pgPool,
        logger,
        concurrency: WOKEN_AT_ONCE,
        noHandleSignals: true,
        taskList: Object.fromEntries(taskList),
        parsedCronItems: parseCronItems(cronItems),
      });
      repeating = repeatAcrossProcesses(db, locks, { jobs: repeated, stopping: stopping.signal, onError });
    },
    async stop() {
      if (stopping.signal.aborted) return;
      stopping.abort();
      await Promise.allSettled([runner?.stop(), repeating]);
    },
  };
}
