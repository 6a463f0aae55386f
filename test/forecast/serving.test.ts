import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { isOutdated } from '@/core/forecast/freshness';
import { sourceRange } from '@/core/forecast/spread';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@/core/time';
import { serveGlance } from '@/server/forecast/glance';
import { createOutlookStore } from '@/server/forecast/outlook-store';
import { outlooks } from '@/server/forecast/tables';
import { feedHealth } from '@/server/platform/tables';
import { stoppedClock } from '@/test/support/platform';
import { DENVER, NOON, seriesOf, sourceOf, startForecasts } from './builders';

const clock = stoppedClock(NOON);
const [cool, warm, seriesAt, worstAt] = [vi.fn(), vi.fn(), vi.fn(), vi.fn()];
const parts = { clock, points: [sourceOf('cool', cool), sourceOf('warm', warm)], grids: { seriesAt } };
const forecasting = (tempC, details) => () => seriesOf({ tempC }, { from: clock.now(), ...details });
const refuse = () => Promise.reject(new Error('answered 503'));
const gfsAt = (tempC) => ({
  gfs: {
    runAt: NOON,
    terrainM: null,
    steps: Array.from({ length: 200 }, (_, hour) => ({ time: NOON + hour * HOUR_MS, tempC })),
  },
});

let server;
const forecast = (query) => server.get('/v1/forecast', { ...DENVER, ...query });
const saved = (count) =>
  vi.waitFor(async () => expect(await server.platform.db.$count(outlooks)).toBe(count), 10_000);

beforeAll(async () => {
  server = await startForecasts(parts);
  serveGlance(server.platform, { forecasts: server.forecasts, alerts: { worstAt } });
});
afterAll(() => server.platform.stop());
beforeEach(async () => {
  await server.forecasts.expire();
  await server.platform.db.delete(outlooks);
  clock.set(NOON);
  cool.mockReset().mockImplementation(forecasting(10));
  warm.mockReset().mockImplementation(forecasting(20));
  seriesAt.mockReset().mockResolvedValue({});
});

describe('GET /v1/forecast', () => {
  it('asks each source once for everyone in a cell, and again after ten minutes', async () => {
    const replies = await Promise.all([0, 1, 2, 3].map((step) => forecast({ lat: 39.74 + step * 0.003 })));
    expect(replies.map(({ current }) => current.tempC)).toEqual([15, 15, 15, 15]);
    clock.advance(9 * MINUTE_MS);
    expect((await forecast()).current.time).toBe(toIso(clock.now()));
    expect([cool.mock.calls.length, seriesAt.mock.calls.length]).toEqual([1, 1]);
    clock.advance(MINUTE_MS);
    await forecast();
    expect(cool).toHaveBeenCalledTimes(2);
  });

  it('shares a blend with another process through the database', async () => {
    const first = await forecast();
    await saved(1);
    const other = await startForecasts({ ...parts, environment: server.platform.environment });
    onTestFinished(other.platform.stop);
    expect(await other.get('/v1/forecast')).toEqual(first);
    expect(cool).toHaveBeenCalledTimes(1);
  });

  it('answers without a failed source, records the failure, and tries it again in a minute', async () => {
    warm.mockImplementationOnce(refuse);
    expect(await forecast()).toMatchObject({
      current: { tempC: 10 },
      sources: [{ id: 'cool', issuedAt: toIso(NOON) }],
    });
    expect(await server.platform.feedHealth.list()).toContainEqual(
      expect.objectContaining({ feed: 'warm', lastError: 'answered 503' }),
    );
    clock.advance(MINUTE_MS);
    expect((await forecast()).current.tempC).toBe(15);
  });

  it('answers from our grids while the agencies are slow, and blends them in when they arrive', async () => {
    let arrive;
    const arrival = new Promise((resolve) => (arrive = resolve));
    for (const source of [cool, warm]) source.mockImplementation(() => arrival.then(forecasting(10)));
    seriesAt.mockResolvedValue(gfsAt(16));
    expect((await forecast()).current.tempC).toBe(16);
    arrive();
    await vi.waitFor(async () => expect((await forecast()).current.tempC).toBe(12), 10_000);
  });

  it('serves the last forecast, with its age, while every source is down', async () => {
    await forecast();
    await saved(1);
    for (const source of [cool, warm]) source.mockImplementation(refuse);
    clock.advance(5 * HOUR_MS);
    const snapshot = await forecast();
    expect(snapshot).toMatchObject({
      fetchedAt: toIso(NOON),
      current: { tempC: 15, time: toIso(clock.now()) },
    });
    expect([snapshot.hourly.length, isOutdated(snapshot, clock.now())]).toEqual([24, true]);
  });

  it('dates a stored model by when its feed last answered, however often it is read', async () => {
    onTestFinished(() => server.platform.db.delete(feedHealth));
    for (const source of [cool, warm]) source.mockImplementation(refuse);
    seriesAt.mockResolvedValue(gfsAt(16));
    await server.platform.feedHealth.watch('gfs', async () => {});
    clock.advance(12 * HOUR_MS);
    expect(await forecast()).toMatchObject({ fetchedAt: toIso(NOON), current: { tempC: 16 } });
  });

  it("keeps a source's newer run when it sends an old one", async () => {
    await forecast();
    await saved(1);
    clock.advance(HOUR_MS);
    warm.mockImplementation(forecasting(40, { issuedAt: NOON - 89 * HOUR_MS }));
    const { current, sources } = await forecast();
    expect([current.tempC, sources.find(({ id }) => id === 'warm').issuedAt]).toEqual([15, toIso(NOON)]);
  });

  it('is not stuck on a run that was misdated in the future', async () => {
    warm.mockImplementationOnce(forecasting(40, { issuedAt: NOON + 30 * DAY_MS }));
    await forecast();
    clock.advance(HOUR_MS);
    expect((await forecast()).current.tempC).toBe(15);
  });

  it('is a 503, never empty weather, when nothing is known', async () => {
    for (const source of [cool, warm]) source.mockImplementationOnce(refuse);
    expect(await forecast()).toMatchObject({
      status: 503,
      detail: expect.stringContaining('No forecast source'),
    });
    expect((await forecast()).current.tempC).toBe(15);
  });

  it.each([
    ['lon=1', 'lat'],
    ['lat=&lon=1', 'lat'],
    ['lat=91&lon=1', 'lat'],
    ['lat=1&lon=east', 'lon'],
    ['lat=1&lon=1&background=2', 'background'],
  ])('refuses %s by naming %s', async (query, field) => {
    const reply = await server.platform.api.inject(`/v1/forecast?${query}`);
    expect(reply.json()).toMatchObject({ status: 400, detail: expect.stringMatching(`^${field}: `) });
  });

  it('gives each source alone, for the band behind a chart', async () => {
    const alone = await server.get('/v1/forecast/sources');
    expect(alone.sources.map(({ id, values }) => [id, values.tempC[0]])).toEqual([
      ['cool', 10],
      ['warm', 20],
    ]);
    expect(sourceRange(alone, 'tempC')[1]).toEqual({ timeMs: NOON + HOUR_MS, low: 10, high: 20 });
    expect(sourceRange(alone, 'uv')).toEqual([]);
  });
});

describe('work that nobody is looking at', () => {
  it('never asks an agency, and does not stop the next person from asking', async () => {
    expect(await server.forecasts.fromCaches(DENVER)).toBeNull();
    seriesAt.mockResolvedValue(gfsAt(30));
    expect((await forecast({ background: 'true' })).current.tempC).toBe(30);
    expect(cool).not.toHaveBeenCalled();
    expect((await forecast()).current.tempC).toBe(20);
  });

  it('gives many places at a glance from what people last looked at', async () => {
    await forecast();
    await saved(1);
    clock.advance(HOUR_MS);
    const worst = {
      id: 'a',
      event: 'Flood Warning',
      severity: 'severe',
      level: 'warning',
      headline: 'Flooding',
      expires: toIso(NOON + DAY_MS),
    };
    worstAt.mockResolvedValue([
      { worst, available: true },
      { worst: null, available: false },
    ]);
    const glance = (places) =>
      server.platform.api.inject({ method: 'POST', url: '/v1/glance', body: { places } });

    expect((await glance([DENVER, { lat: 0, lon: 0 }])).json().places).toMatchObject([
      {
        weather: { tempC: 15, maxC: 15, fetchedAt: toIso(NOON), timing: { outlook: 'unknown' } },
        worstAlert: worst,
      },
      { weather: null, worstAlert: null, alertsAvailable: false },
    ]);
    expect(cool).toHaveBeenCalledTimes(1);
    expect((await glance(Array(22).fill(DENVER))).statusCode).toBe(400);
  });
});

it('the stored forecasts stay within their limit, oldest out first', async () => {
  for (const lat of [1, 2, 3]) {
    clock.advance(MINUTE_MS);
    await forecast({ lat, lon: 0 });
  }
  await saved(3);
  const { db } = server.platform;
  const { rows } = await db.$client.query('select max(pg_column_size(body)) as bytes from outlooks');
  await createOutlookStore(db).trim(clock.now(), rows[0].bytes);
  expect(await db.select({ cell: outlooks.cell }).from(outlooks)).toEqual([{ cell: '3.005,0.005' }]);
});
