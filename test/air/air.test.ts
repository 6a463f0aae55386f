import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { aqiCategory, aqiFromOzone, aqiFromPm25 } from '@/core/air/aqi';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time';
import { addAirIndex } from '@/server/air/modelled-index';
import { AIR_MONITORS } from '@/server/air/monitors';
import { airNowMonitors } from '@/server/sources/airnow/monitors';
import { readObservations } from '@/server/sources/airnow/observations';
import { DENVER, NOON, seriesOf, sourceOf, startForecasts } from '@/test/forecast/builders';
import { startFeedMirror } from '@/test/support/feed-mirror';
import { stoppedClock } from '@/test/support/platform';
import { hasRecordings, readRecording } from '@/test/support/recordings';

describe("the EPA's index", () => {
  it.each([
    [9, 50, 'Good'],
    [9.09, 50, 'Good'],
    [9.1, 51, 'Moderate'],
    [12, 56, 'Moderate'],
    [150, 225, 'Very Unhealthy'],
    [425.3, 699, 'Hazardous'],
  ])('of %d µg/m³ is %d, %s', (pm25, index, name) => {
    expect([aqiFromPm25(pm25), aqiCategory(index).name]).toEqual([index, name]);
  });

  it('follows the eight-hour scale for ozone', () => {
    expect([54, 55, 70, 71, 105].map(aqiFromOzone)).toEqual([50, 51, 100, 101, 200]);
  });

  it('never falls as the air gets dirtier', () => {
    const concentration = fc.double({ min: 0, max: 1000, noNaN: true });
    fc.assert(
      fc.property(concentration, concentration, (base, more) => {
        expect(aqiFromPm25(base + more)).toBeGreaterThanOrEqual(aqiFromPm25(base));
      }),
    );
  });

  it("is taken from a model's recent hours, not from one alone", () => {
    const series = seriesOf({ pm25: (hour) => (hour < 12 ? 2 : 100) }, { hours: 13 });
    addAirIndex(series);
    expect(series.columns.aqi[12]).toBe(aqiFromPm25(51));
  });
});

describe('the air at a place', () => {
  const clock = stoppedClock(NOON);
  const [monitors, seriesAt] = [vi.fn(), vi.fn()];
  let server;

  async function forecastWith(readings, modelled) {
    clock.advance(10 * DAY_MS);
    const steps = Array.from({ length: 72 }, (_, hour) => ({
      time: clock.now() + hour * HOUR_MS,
      ...modelled,
    }));
    seriesAt.mockResolvedValue(modelled ? { aqm: { runAt: clock.now(), terrainM: null, steps } } : {});
    monitors.mockReturnValue(
      readings.map(({ hoursOld = 1, ...reading }, id) => ({
        id: String(id),
        name: 'Main Street',
        agency: 'State Air Board',
        ...DENVER,
        pollutant: 'pm25',
        pm25: null,
        observedAt: clock.now() - hoursOld * HOUR_MS,
        ...reading,
      })),
    );
    await server.platform.jobs.runNow(AIR_MONITORS);
    return server.get('/v1/forecast');
  }

  beforeAll(async () => {
    const points = [sourceOf('model', () => seriesOf({ tempC: 10 }, { from: clock.now() }))];
    server = await startForecasts({ clock, points, monitors, grids: { seriesAt } });
  });
  afterAll(() => server.platform.stop());

  it('is what a fresh monitor nearby measured, whatever the model says', async () => {
    const { aqi, current, hourly, sources } = await forecastWith([{ index: 139, pm25: 51, lat: 39.8 }], {
      pm25: 25,
    });
    expect(aqi).toMatchObject({
      index: 139,
      usEpa: 3,
      pm25: 51,
      basis: 'measured',
      monitor: { name: 'Main Street', distanceKm: 6.1 },
    });
    expect([current.aqi, hourly[0].aqi, hourly[23].aqi]).toEqual([139, 139, 81]);
    expect(sources.find(({ id }) => id === 'monitors').credit).toMatch(/^State Air Board/);
  });

  it('is modelled, and says so, when monitors are far or stale', async () => {
    const { aqi } = await forecastWith(
      [
        { index: 139, lat: 41 },
        { index: 139, hoursOld: 5 },
      ],
      { pm25: 25 },
    );
    expect(aqi).toMatchObject({ index: 81, pm25: 25, basis: 'modelled', monitor: null });
  });

  it('does not miss smoke because the nearest monitor measures only ozone', async () => {
    const ozone = { pollutant: 'ozone', index: 20 };
    const measured = await forecastWith([ozone, { index: 180, lat: 39.9 }, { index: 10, lat: 40 }]);
    expect(measured.aqi).toMatchObject({
      index: 180,
      pollutant: 'pm25',
      basis: 'measured',
      pollutants: [{ index: 180 }, ozone],
    });
    expect((await forecastWith([ozone], { pm25: 150, ozonePpb: 90 })).aqi).toMatchObject({
      index: 225,
      basis: 'modelled',
    });
  });

  it('is unknown, not good, with neither monitor nor model', async () => {
    expect(await forecastWith([])).toMatchObject({ aqi: null, current: { aqi: null } });
  });
});

describe('an AirNow file', () => {
  const file = Buffer.from(
    [
      'AQSID,SiteName,Latitude,Longitude,ValidDate,ValidTime,DataSource,OZONE_AQI,PM25_AQI,PM25',
      '1,"Park, North",39.7,-105,07/01/2026,16:00,State Air Board,31,124,30.0',
      '2,Clean,39.7,-105,07/01/2026,16:00,State Air Board,,0,-1.5',
      '3,Idle,39.7,-105,07/01/2026,16:00,State Air Board,,-999,',
      '4,Nowhere,0,0,07/01/2026,16:00,State Air Board,40,,',
    ].join('\r\n'),
  );

  it('gives each published index unaltered, and nothing for blanks', async () => {
    const { value, skipped } = await readObservations(file);
    expect(value).toMatchObject([
      { name: 'Park, North', pollutant: 'pm25', index: 124, pm25: 30, observedAt: NOON - 2 * HOUR_MS },
      { name: 'Park, North', pollutant: 'ozone', index: 31, pm25: null },
      { name: 'Clean', index: 0, pm25: 0 },
    ]);
    expect(skipped).toBe(1);
  });

  it('is looked for an hour further back until one is there, and then is a failure', async () => {
    const path = '/airnow/2026/20260701/HourlyAQObs_2026070116.dat';
    const mirror = await startFeedMirror(({ url }) => (url.pathname === path ? { body: file } : undefined));
    onTestFinished(mirror.close);
    const readAt = (timeMs) => airNowMonitors(mirror.fetcher, stoppedClock(timeMs)).read();
    expect(await readAt(NOON + 10 * MINUTE_MS)).toHaveLength(3);
    await expect(readAt(NOON + 5 * HOUR_MS)).rejects.toThrow('404');
  });

  it.skipIf(!hasRecordings)("is read in the agency's present column order", async () => {
    const { value } = await readObservations(readRecording('airnow/hourly-2026-10-16-19-trimmed.dat'));
    expect(value[0]).toMatchObject({
      name: 'Baku',
      index: 124,
      pm25: 30,
      observedAt: Date.parse('2026-10-16T19:00Z'),
    });
  });
});
