import { Client } from 'pg';
import { onTestFinished } from 'vitest';
import { forecastFeeds } from '@/test/support/agencies/forecasts';
import { radarFeed } from '@/test/support/agencies/grids';
import { hazardFeeds } from '@/test/support/agencies/hazards';
import { startApnsServer } from '@/test/support/apns-server';
import { createWeatherlessDatabase } from '@/test/support/database';
import { startFcmServer } from '@/test/support/fcm-server';
import { startFeedMirror } from '@/test/support/feed-mirror';
import { freePort, readMetrics } from '@/test/support/metrics';
import { stoppedClock } from '@/test/support/platform';
import { startServerProcess } from '@/test/support/server-process';
import { eventually, phonesOf, warningOverHome } from './phones';

/** A database, the agencies, Apple and Google, for production processes to run among until the test ends. */
export async function startSite() {
  const database = await createWeatherlessDatabase();
  const operator = new Client(database.url);
  await operator.connect();
  const hazards = { alerts: [], fires: 1 };
  /** A test sets these to see, delay or replace an answer. */
  const intercept = { feed: undefined, apns: undefined, fcm: undefined };
  const mirror = await startFeedMirror(
    (request) => intercept.feed?.(request),
    forecastFeeds(Date),
    hazardFeeds(Date, hazards),
    radarFeed(stoppedClock(Date.now())),
  );
  const apns = await startApnsServer((push) => intercept.apns?.(push));
  const fcm = await startFcmServer((message) => intercept.fcm?.(message));
  const processes = [];
  onTestFinished(async () => {
    await Promise.all(processes.map(({ stop }) => stop()));
    await Promise.all([mirror.close(), apns.close(), fcm.close(), operator.end()]);
    await database.drop();
  });

  const query = async (text, ...values) => (await operator.query(text, values)).rows;

  /** Spares a test the wait for a job's next turn. The workers find by themselves that it is due. */
  const skipToNext = (job) =>
    eventually(() => query('delete from job_runs where name = $1 returning name', job)).toHaveLength(1);

  return {
    databaseUrl: database.url,
    hazards,
    intercept,
    query,
    skipToNext,
    asked: (part) => mirror.requests.map(({ url }) => url.href).filter((href) => href.includes(part)),
    /** The token of each accepted push, sorted. */
    pushed: () => [...apns.received, ...fcm.received].map(({ token }) => token).sort(),
    /** The same without resends, each of which replaces its twin on the phone. */
    shown() {
      const named = [
        ...apns.received.map(({ token, headers }) => [token + headers['apns-collapse-id'], token]),
        ...fcm.received.map(({ token, android }) => [token + android.notification.tag, token]),
      ];
      return [...new Map(named).values()].sort();
    },
    /** Waits until nothing is left to review or to send. */
    settled: () =>
      eventually(() => query('select from push_outbox union all select from push_reviews')).toEqual([]),
    async warn() {
      hazards.alerts.push(warningOverHome());
      await skipToNext('alerts-poll-nws');
    },
    async start(ROLE, environment = {}, options = {}) {
      const metricsPort = await freePort();
      const settings = {
        DATABASE_URL: database.url,
        FEED_MIRROR: mirror.url,
        METRICS_PORT: `${metricsPort}`,
      };
      const server = await startServerProcess(
        'production',
        { ROLE, ...settings, ...apns.environment, ...fcm.environment, ...environment },
        options,
      );
      processes.push(server);
      return { ...server, ...phonesOf(server.address), metrics: () => readMetrics(metricsPort) };
    },
  };
}

/** Holds whoever passes until it is opened. */
export function createGate() {
  let open;
  const opened = new Promise<void>((resolve) => (open = resolve));
  const gate = {
    waiting: 0,
    open: () => open(),
    pass() {
      gate.waiting++;
      return opened;
    },
  };
  return gate;
}
