import { Agent, get } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE_MS } from '@/core/time';
import { tileOver } from '@/test/grids/look';
import { HOME, registrationOf } from '@/test/support/devices';
import { startDatabaseLink } from './database-link';
import { at, eventually, warningOverHome } from './phones';
import { createGate, startSite } from './site';

vi.setConfig({ testTimeout: 3 * MINUTE_MS });

const ELSEWHERE = { lat: 41.1417, lon: -103.8213 };
const isRadarFile = ({ pathname }) => /CONUS\/PrecipRate.*gz$/.test(pathname);

it('rides out a restart of PostgreSQL in a fan-out, and logs no position meanwhile', async () => {
  const site = await startSite();
  const link = await startDatabaseLink(site.databaseUrl);
  onTestFinished(link.cut);
  const server = await site.start('all', { DATABASE_URL: link.url, LOG_LEVEL: 'debug' }, { quiet: true });
  const phones = await server.register(20);
  await eventually(server.minuteSource).toBe('radar');
  const [frame] = await server.radarFrames();
  const forecast = () => server.get(`/v1/forecast?${at(HOME)}`);
  await eventually(async () => (await forecast()).sources.map(({ id }) => id)).toEqual(
    expect.arrayContaining(['nws-forecast', 'met-norway']),
  );
  const { issuedAt } = await forecast();
  await site.settled();

  site.intercept.apns = link.cut;
  await site.warn();
  await eventually(async () => (await server.ask('/health')).status).toBe(503);
  const askAnew = () =>
    Promise.all([
      server.ask(`/v1/forecast?${at(ELSEWHERE)}`),
      server.ask(`/v1/places/nearest?${at(ELSEWHERE)}`),
      server.ask(`/v1/tides/stations?${at(ELSEWHERE)}`),
      server.ask('/v1/search?q=Boulder'),
      server.ask(tileOver(frame.tiles, HOME, 6)),
      server.put(registrationOf({ places: [{ ...HOME, ...ELSEWHERE }] })),
    ]);
  for (const { url, status, headers } of await askAnew())
    expect([status, headers.get('retry-after')], url).toEqual([503, '5']);
  expect(await forecast()).toMatchObject({ issuedAt });
  expect(await server.metrics()).toMatchObject({ petrel_database_up: 0 });

  site.intercept.apns = undefined;
  site.hazards.alerts.push(warningOverHome());
  await link.restore();
  await site.skipToNext('alerts-poll-nws');
  await site.query('update push_outbox set due_at = now() where attempts > 0');
  await eventually(site.shown).toEqual([...phones, ...phones].sort());
  expect((await askAnew()).map(({ status }) => status)).toEqual(Array(6).fill(200));
  await eventually(async () => (await server.get(`/v1/alerts?${at(HOME)}`)).alerts).toHaveLength(2);
  await site.settled();

  expect(server.log.join()).toContain('database');
  expect(server.log.join('\n')).not.toMatch(/(39\.7|104\.9|41\.1|103\.8)(?!\d*ms)/);
  expect(phones.filter((token) => server.log.join().includes(token))).toEqual([]);
});

it('finishes an ingest whose worker was killed, without fetching again what was stored', async () => {
  const site = await startSite();
  const thirdFrame = createGate();
  let frames = 0;
  site.intercept.feed = ({ url }) => (isRadarFile(url) && ++frames === 3 ? thirdFrame.pass() : undefined);
  const doomed = await site.start('worker');
  await eventually(() => thirdFrame.waiting).toBe(1);

  // The lock stops the worker with a frame's planes written and the frame not yet listed.
  await site.query('begin; lock grid_steps in share mode');
  thirdFrame.open();
  const heir = await site.start('all');
  await eventually(() =>
    site.query(`select from pg_locks where relation = 'grid_steps'::regclass and not granted`),
  ).not.toEqual([]);
  const observed = async () => (await heir.radarFrames()).filter(({ basis }) => basis === 'observed');
  expect(await observed()).toHaveLength(2);
  await doomed.stop('SIGKILL');
  await site.query('rollback');

  await eventually(observed).toHaveLength(4);
  await eventually(heir.minuteSource).toBe('radar');
  for (const { tiles } of await observed())
    expect((await heir.ask(tileOver(tiles, HOME, 6))).status).toBe(200);
  const [first, second, ...later] = site.asked('CONUS').filter((href) => isRadarFile(new URL(href)));
  expect(later.filter((href) => href === first || href === second)).toEqual([]);
});

it('keeps what APNs and FCM throttle, backs off, and then tells each phone once', async () => {
  const site = await startSite();
  const server = await site.start('all');
  const phones = await server.register(80);
  await site.settled();
  const refused = new Set();
  const onceEach = (refusal) => (push) =>
    refused.has(push.token) ? undefined : refused.add(push.token) && refusal;
  site.intercept.apns = onceEach({ status: 429, reason: 'TooManyRequests' });
  site.intercept.fcm = onceEach({ status: 429, errorCode: 'QUOTA_EXCEEDED', retryAfterSeconds: 3 });

  await site.warn();
  await eventually(server.metrics).toMatchObject({
    petrel_outbox_depth: 80,
    'petrel_pushes_total{outcome="retry"}': 80,
  });
  await eventually(server.metrics).toMatchObject({
    petrel_outbox_depth: 0,
    petrel_alert_delay_seconds_count: 80,
    'petrel_pushes_total{outcome="retry"}': 80,
    'petrel_pushes_total{outcome="sent"}': 80,
  });
  expect(site.pushed()).toEqual(phones);
});

it('answers the requests and settles the pushes under way on SIGTERM, and then ends', async () => {
  const site = await startSite();
  const server = await site.start('all');
  const phones = await server.register(10);
  await site.settled();
  await site.skipToNext('tide-stations');
  const [pushes, tides] = [createGate(), createGate()];
  Object.assign(site.intercept, { apns: pushes.pass, fcm: pushes.pass });
  site.intercept.feed = ({ url }) => (url.search.includes('hilo') ? tides.pass() : undefined);
  await site.warn();
  await eventually(() => pushes.waiting).toBe(10);
  // A proxy keeps its connection open after the answer.
  const agent = new Agent({ keepAlive: true });
  const answer = new Promise((resolve) => get(`${server.address}/v1/tides/TEC9999`, { agent }, resolve));
  await eventually(() => tides.waiting).toBe(1);

  const exitCode = server.stop('SIGTERM');
  await eventually(() => server.ask('/health').catch(() => 'refused')).toBe('refused');
  pushes.open();
  tides.open();
  expect(await answer.then(json)).toMatchObject({ credit: 'Predictions by NOAA CO-OPS.' });
  expect(await exitCode).toBe(0);
  expect(site.pushed()).toEqual(phones);
  expect(await site.query('select from push_outbox')).toEqual([]);
});
