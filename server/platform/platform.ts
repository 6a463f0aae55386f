import type { DestinationStream } from 'pino';
import { Registry } from 'prom-client';
import type { Clock } from '@/core/time';
import { connect, type Database } from '@/server/db/connection';
import { claimForDataSet } from '@/server/db/data-set';
import { createLocks, type Locks } from '@/server/db/locks';
import { migrateSubject } from '@/server/db/migrate';
import { createSignals, type Signals } from '@/server/db/signals';
import { createFeedHealth, type FeedHealth } from '@/server/feeds/health';
import { createApi, type Api } from '@/server/http/api';
import { createJobs, type Jobs } from '@/server/jobs/jobs';
import { createLog, type Logger } from './log';
import { readSettings, serverSettings, type Environment, type ServerSettings } from './settings';

export interface PlatformOptions {
  environment: Environment;
  /** Names where the weather comes from, so that sample and real data never meet. */
  dataSet: string;
  clock: Clock;
  logTo?: DestinationStream;
}

/** What every subject of the server stands on. */
export interface Platform extends PlatformOptions {
  settings: ServerSettings;
  log: Logger;
  db: Database;
  locks: Locks;
  signals: Signals;
  jobs: Jobs;
  feedHealth: FeedHealth;
  metrics: Registry;
  api: Api;
  /** Applies server/db/migrations/<subject>. */
  migrate(subject: string): Promise<void>;
  /** Runs at shutdown, after requests and jobs have drained and before the database closes. */
  onStop(release: () => unknown): void;
  stop(): Promise<void>;
}

export async function createPlatform(options: PlatformOptions): Promise<Platform> {
  const settings = readSettings(serverSettings, options.environment);
  const log = createLog(settings.LOG_LEVEL, options.logTo);
  const db = await connect(settings.DATABASE_URL, settings.DATABASE_CONNECTIONS, log);
  const locks = createLocks(settings.DATABASE_URL);
  const migrate = (subject: string) => locks.waitFor('migrate', () => migrateSubject(db, subject));
  const releases: (() => unknown)[] = [locks.close, () => db.$client.end()];
  const releaseAll = async () => {
    for (const release of releases.splice(0)) await release();
  };

  try {
    await migrate('platform');
    await claimForDataSet(db, options.dataSet);
  } catch (error) {
    await releaseAll();
    throw error;
  }

  const signals = await createSignals(settings.DATABASE_URL, db, log);
  releases.unshift(signals.close);
  const metrics = new Registry();
  const jobs = await createJobs({ db, locks, log, metrics });
  const api = await createApi(settings, log, metrics);

  return {
    ...options,
    settings,
    log,
    db,
    locks,
    signals,
    jobs,
    api,
    feedHealth: createFeedHealth(db, options.clock, log),
    metrics,
    migrate,
    onStop: (release) => void releases.unshift(release),
    async stop() {
      await Promise.all([api.close(), jobs.stop()]);
      await releaseAll();
    },
  };
}
