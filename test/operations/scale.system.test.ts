import { Pool } from 'undici';
import { expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE_MS } from '@/core/time';
import { NWS } from '@/server/sources/nws/agency';
import { HOME } from '@/test/support/devices';
import { at, eventually } from './phones';
import { startSite } from './site';

vi.setConfig({ testTimeout: 3 * MINUTE_MS });

const MOST_CONNECTIONS = { api: 16, worker: 12 };
/** Jobs whose next turn is minutes away, and the part of an address that only each one asks for. */
const SLOW_JOBS = { fires: 'Incident_Locations', 'station-reports': 'metars', 'observed-smoke': 'hms_smoke' };

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

it('two API processes and two workers double no job, notification or request to an agency', async () => {
  const site = await startSite();
  const began = Date.now();
  const roles = ['api', 'api', 'worker', 'worker'];
  const processes = await Promise.all(roles.map((role) => site.start(role)));
  const apis = processes.slice(0, 2);
  const total = async (series) =>
    (await Promise.all(processes.map(({ metrics }) => metrics()))).reduce(
      (sum, all) => sum + (all[series] ?? 0),
      0,
    );
  const register = async () => (await Promise.all(apis.map((api) => api.register(150)))).flat();

  const early = await register();
  const [, late] = await Promise.all([site.warn(), register()]);
  const phones = [...early, ...late].sort();
  await eventually(site.shown).toEqual(phones);
  await site.settled();
  expect(site.pushed()).toEqual(phones);

  for (const [job, address] of Object.entries(SLOW_JOBS)) {
    await eventually(() => site.query('select from job_runs where name = $1', job)).toHaveLength(1);
    expect([await total(`petrel_job_runs_total{name="${job}"}`), site.asked(address).length], job).toEqual([
      1, 1,
    ]);
  }
  for (const api of apis) await eventually(api.minuteSource).toBe('radar');
  const frames = site.asked('/CONUS/PrecipRate');
  expect(frames).toEqual([...new Set(frames)]);

  await Promise.all(times(20, (index) => apis[index % 2].get(`/v1/forecast?${at(HOME)}`)));
  await eventually(() =>
    ['/points/', '/gridpoints/', 'api.met.no'].map((part) => site.asked(part).length),
  ).toEqual([1, 1, 1]);

  const crowdBegan = Date.now();
  const before = site.asked('api.weather.gov').length;
  await Promise.all(
    times(400, (index) => apis[index % 2].get(`/v1/forecast?lat=${35 + index / 50}&lon=-100`)),
  );
  const allowance = ({ burst, requestsPerMinute }, since) =>
    burst + (requestsPerMinute * (Date.now() - since)) / MINUTE_MS;
  expect(site.asked('api.weather.gov').length - before).toBeLessThanOrEqual(allowance(NWS, crowdBegan));
  expect(site.asked('api.met.no').length - 1).toBeLessThanOrEqual(
    allowance({ burst: 10, requestsPerMinute: 600 }, crowdBegan),
  );
  expect(site.asked('nomads').length).toBeLessThanOrEqual(
    allowance({ burst: 10, requestsPerMinute: 90 }, began),
  );
  expect(await total('petrel_agency_requests_total{agency="nws",outcome="withheld"}')).toBeGreaterThan(0);

  for (const [index, { pid }] of processes.entries()) {
    const held = await site.query(
      'select from pg_stat_activity where application_name = $1',
      `petrel ${pid}`,
    );
    expect(held.length).toBeGreaterThan(1);
    expect(held.length).toBeLessThanOrEqual(MOST_CONNECTIONS[roles[index]]);
  }

  // The crowd has spent the NWS's budget, but not the alerts' share of it.
  await site.warn();
  await eventually(site.pushed).toEqual([...phones, ...phones].sort());
});

it('behind a proxy, lets many phones on one address play radar, and limits only the address that floods', async () => {
  const site = await startSite();
  const server = await site.start('all', { TRUSTED_PROXIES: '127.0.0.1' });
  const proxy = new Pool(server.address, { connections: 8 });
  onTestFinished(() => proxy.close());
  async function statusesOf(forwardedFor, paths) {
    const counts = {};
    const ask = async (path) => {
      const reply = await proxy.request({
        method: 'GET',
        path,
        headers: { 'x-forwarded-for': forwardedFor },
      });
      await reply.body.dump();
      counts[reply.statusCode] = (counts[reply.statusCode] ?? 0) + 1;
    };
    await Promise.all(paths.map(ask));
    return counts;
  }
  await eventually(server.radarFrames).toHaveLength(16);
  const alerts = `/v1/alerts?${at(HOME)}`;
  const loop = (await server.radarFrames()).flatMap(({ denseTiles }) =>
    times(6, (tile) => denseTiles.replace('{z}/{x}/{y}', `6/${12 + (tile % 2)}/${23 + (tile % 3)}`)),
  );
  const fiftyPhones = times(50, () => [...loop, '/v1/map/layers', alerts]).flat();

  expect(await statusesOf('127.0.1.1', fiftyPhones)).toEqual({ 200: 4900 });
  expect(await statusesOf('127.0.1.2', Array(3010).fill('/v1/map/layers'))).toEqual({ 200: 3000, 429: 10 });
  expect(await statusesOf('127.0.1.3, 127.0.1.2', [alerts])).toEqual({ 429: 1 });
  expect(await statusesOf('127.0.1.1', [alerts])).toEqual({ 200: 1 });

  const metrics = await server.metrics();
  expect(metrics).toMatchObject({
    petrel_database_up: 1,
    'petrel_problems_total{route="/v1/map/layers",status="429"}': 10,
  });
  expect(metrics['petrel_feed_age_seconds{feed="nws-alerts"}']).toBeLessThan(Infinity);
  await eventually(server.metrics).toMatchObject({
    'petrel_feed_age_seconds{feed="radar-alaska"}': Infinity,
  });
  expect((await server.ask('/metrics')).status).toBe(404);
});
