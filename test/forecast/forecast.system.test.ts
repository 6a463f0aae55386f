import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { snapshotSchema } from '@/core/forecast/snapshot';
import { createWeatherlessDatabase } from '@/test/support/database';
import { startFeedMirror } from '@/test/support/feed-mirror';
import { hasRecordings, readRecording } from '@/test/support/recordings';
import { startSampleServer } from '@/test/support/sample-server';
import { startServerProcess } from '@/test/support/server-process';
import { HOUR_MS } from '@/core/time';
import { daysSince, RECORDED_AT, replayForecasts } from './replay';

const [DENVER, NEW_YORK, OSLO] = [
  'lat=39.7392&lon=-104.9847',
  'lat=40.7143&lon=-74.006',
  'lat=59.9139&lon=10.7522',
];

const get = async ({ address }, path) => (await fetch(address + path)).json();
const forecastAt = async (server, position) =>
  snapshotSchema.parse(await get(server, `/v1/forecast?${position}`));
const sourceIds = ({ sources }) => sources.map(({ id }) => id);

describe('on sample weather', () => {
  let server;
  beforeAll(async () => {
    server = await startSampleServer();
  });
  afterAll(() => server.stop());

  it('a forecast has every metric, and credits nothing but sample weather', async () => {
    const { current, hourly, daily, aqi, minutely, past, sources } = await forecastAt(server, DENVER);
    for (const part of [current, hourly[23], past])
      expect(Object.entries(part).filter(([, value]) => value === null)).toEqual([]);
    expect([hourly.length, daily.length, minutely.length, aqi.basis]).toEqual([24, 7, 60, 'measured']);
    expect(
      sources.filter(({ name, credit }) => !name.startsWith('Sample') || !credit.includes('not a real')),
    ).toEqual([]);
  });

  it('any place on Earth has a forecast from our grids alone', async () => {
    for (const position of ['lat=-90&lon=0', 'lat=0&lon=180', 'lat=27.7&lon=85.3']) {
      const { hourly, aqi } = await forecastAt(server, `${position}&background=true`);
      const figures = hourly.flatMap(({ tempC, popPct, gustKph, uv, visKm }) => [
        tempC,
        popPct,
        gustKph,
        uv,
        visKm,
      ]);
      expect(figures).not.toContain(null);
      expect(aqi.basis).toBe('modelled');
    }
  });

  it('a pinned temperature is what "now" reads', async () => {
    await server.control('forecast/pin-temperature', { tempC: 20 });
    expect((await forecastAt(server, DENVER)).current.tempC).toBe(20);
  });
});

describe.skipIf(!hasRecordings)('the production server, on recorded replies', () => {
  const startedAt = Date.now();
  let database, mirror, server;
  beforeAll(async () => {
    [database, mirror] = await Promise.all([
      createWeatherlessDatabase(),
      startFeedMirror(replayForecasts(startedAt)),
    ]);
    server = await startServerProcess('production', { DATABASE_URL: database.url, FEED_MIRROR: mirror.url });
  });
  afterAll(async () => {
    await server?.stop();
    await Promise.all([database.drop(), mirror.close()]);
  });

  const onceBlended = (position, ids) =>
    vi.waitFor(
      async () => {
        const snapshot = await forecastAt(server, position);
        expect(sourceIds(snapshot)).toEqual(ids);
        return snapshot;
      },
      { timeout: 90_000, interval: 500 },
    );

  it('blends New York from both agencies, a station and air monitors, asking each once', async () => {
    const { current, hourly, daily, timeZone, aqi } = await onceBlended(NEW_YORK, [
      'nws-forecast',
      'met-norway',
      'metar',
      'airnow',
    ]);
    expect([timeZone, hourly.length, daily.length]).toEqual(['America/New_York', 24, 7]);
    expect([current.station.id, aqi.basis]).toEqual(['KJRB', 'measured']);
    expect([current.gustKph, current.pressureMb, current.uv]).not.toContain(null);
    expect(mirror.requests.filter(({ url }) => url.pathname.startsWith('/gridpoints'))).toHaveLength(1);
  });

  it("has the NWS's own highs and lows for New York's coming days and nights", async () => {
    const { startsAt, sources } = await get(server, `/v1/forecast/sources?${NEW_YORK}`);
    const { tempC } = sources.find(({ id }) => id === 'nws-forecast').values;
    const hourOf = (time) =>
      (Date.parse(time) + daysSince(RECORDED_AT.nws, startedAt) - Date.parse(startsAt)) / HOUR_MS;
    const { periods } = JSON.parse(readRecording('nws/new-york-nov-forecast-12h.json')).properties;
    const coming = periods.filter(
      ({ startTime, endTime }) => hourOf(startTime) >= 0 && hourOf(endTime) + 2 <= tempC.length,
    );
    const ours = coming.map(({ startTime, endTime, isDaytime }) => {
      // The NWS takes a night's low up to two hours into the morning.
      const hours = tempC.slice(hourOf(startTime), hourOf(endTime) + 2);
      return Math.round((isDaytime ? Math.max(...hours) : Math.min(...hours)) * 1.8 + 32);
    });
    expect(coming.length).toBeGreaterThan(10);
    expect(ours).toEqual(coming.map(({ temperature }) => temperature));
  });

  it('gives Oslo from MET Norway, with its gusts and chances', async () => {
    const { current, daily, timeZone } = await onceBlended(OSLO, ['met-norway']);
    expect([timeZone, current.basis]).toEqual(['Europe/Oslo', 'modelled']);
    expect([
      current.gustKph,
      ...daily.slice(1).flatMap(({ maxC, minC, popPct }) => [maxC, minC, popPct]),
    ]).not.toContain(null);
  });
});
