import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@/core/time';
import { STATION_REPORTS } from '@/server/history/stations';
import { stationHours } from '@/server/history/tables';
import { stoppedClock } from '@/test/support/platform';
import { DENVER, NOON, reportOf, seriesOf, sourceOf, startForecasts } from './builders';

const clock = stoppedClock(NOON);
const [reports, modelled] = [vi.fn(), vi.fn()];
const model = sourceOf('model', () => seriesOf(modelled(), { from: clock.now(), elevationM: 1600 }));
const hoursAgo = (hours) => clock.now() - hours * HOUR_MS;
let server;

async function receive(...arrived) {
  reports.mockReturnValue(arrived);
  await server.platform.jobs.runNow(STATION_REPORTS);
}

beforeAll(async () => {
  server = await startForecasts({ clock, points: [model], reports });
});
afterAll(() => server.platform.stop());
beforeEach(async () => {
  clock.advance(10 * DAY_MS);
  modelled.mockReturnValue({ tempC: 10, precipMm: 0.5 });
  await receive();
});

describe('the station that anchors a place', () => {
  const report = (details) => reportOf({ tempC: 20 }, { observedAt: clock.now(), ...details });
  const current = async (point) => (await server.get('/v1/forecast', point)).current;

  it.each([
    ['far away', () => ({ lat: DENVER.lat + 0.3 })],
    ['on a mountain', () => ({ elevationM: 2200 })],
    ['two hours old', () => ({ observedAt: hoursAgo(2) })],
    ['dated tomorrow', () => ({ observedAt: hoursAgo(-24) })],
    ['plainly broken', () => ({ values: { tempC: -40 } })],
    ['without a thermometer', () => ({ values: { windKph: 5 } })],
  ])('is not one that is %s', async (_, details) => {
    await receive(report(details()), report({ id: 'ELSEWHERE', lat: DENVER.lat + 5 }));
    expect(await current()).toMatchObject({ tempC: 10, basis: 'modelled', station: null });
  });

  it('is the one at the same height rather than the nearest', async () => {
    await receive(report({ id: 'HILL', elevationM: 1740 }), report({ id: 'FLAT', lat: DENVER.lat + 0.05 }));
    expect(await current()).toMatchObject({ tempC: 20, station: { id: 'FLAT', distanceKm: 5 } });
  });

  it('counts for less the further off it is, and then does not pass for a measurement', async () => {
    await receive(report({ lat: DENVER.lat + 0.2 }));
    expect(await current()).toMatchObject({ tempC: 16, basis: 'modelled', station: { id: 'KAAA' } });
  });

  it('can be across the date line', async () => {
    await receive(report({ lat: -16.7, lon: -179.98 }));
    expect((await current({ lat: -16.7, lon: 179.99 })).tempC).toBe(20);
  });

  it('stays while its feed is down or leaves it out', async () => {
    await receive(report());
    reports.mockRejectedValue(new Error('answered 503'));
    await expect(server.platform.jobs.runNow(STATION_REPORTS)).rejects.toThrow('503');
    await receive();
    expect((await current()).basis).toBe('measured');
  });
});

describe('history', () => {
  it('is empty for a new place with no station', async () => {
    expect(await server.get('/v1/history')).toEqual({ station: null, hours: [] });
    expect((await server.get('/v1/forecast')).past).toEqual({ yesterdayTempC: null, precipMm: null });
  });

  it("puts a report's rain in the hour before it, and its temperature at its own hour", async () => {
    await receive(reportOf({ tempC: 15, precipMm: 2 }, { observedAt: hoursAgo(1) }));
    expect((await server.get('/v1/history')).hours).toMatchObject([
      { time: toIso(hoursAgo(2)), precipMm: 2, tempC: null, measured: ['precipMm'] },
      { time: toIso(hoursAgo(1)), precipMm: null, tempC: 15 },
    ]);
  });

  it("keeps an hour's routine report rather than a special one", async () => {
    const at = (minutes, tempC) => reportOf({ tempC }, { observedAt: hoursAgo(1) + minutes * MINUTE_MS });
    for (const report of [at(-25, 11), at(-7, 12), at(14, 13)]) await receive(report);
    expect((await server.get('/v1/history')).hours).toMatchObject([{ tempC: 12 }]);
  });

  it("keeps the hour's rain when a special report comes nearer to the routine time", async () => {
    const at = (minutes, values) => reportOf(values, { observedAt: hoursAgo(1) + minutes * MINUTE_MS });
    await receive(at(-9, { tempC: 12, precipMm: 4 }));
    await receive(at(-2, { tempC: 11 }));
    expect((await server.get('/v1/history')).hours).toMatchObject([{ precipMm: 4 }, { tempC: 12 }]);
  });

  it('stays when its station closes for the night, while "now" turns to the model', async () => {
    await receive(reportOf({ tempC: 15 }, { observedAt: clock.now() }));
    clock.advance(5 * HOUR_MS);
    await receive(reportOf({ tempC: 0 }, { id: 'ELSEWHERE', lat: 0, observedAt: clock.now() }));
    expect((await server.get('/v1/history')).hours).toMatchObject([{ time: toIso(hoursAgo(5)), tempC: 15 }]);
    expect((await server.get('/v1/forecast')).current).toMatchObject({ tempC: 10, station: null });
  });

  it("does not call the model's high cloud measured under a station's clear sky", async () => {
    modelled.mockReturnValue({ tempC: 10, cloud: 55 });
    await receive(reportOf({ tempC: 10, cloud: 0 }, { observedAt: clock.now() }));
    await server.get('/v1/forecast');
    clock.advance(HOUR_MS);
    const [hour] = (await server.get('/v1/history')).hours;
    expect([hour.cloud, hour.measured.includes('tempC'), hour.measured.includes('cloud')]).toEqual([
      55,
      true,
      false,
    ]);
  });

  it('reaches 48 hours back and no further, and sums up the last day', async () => {
    const week = Array.from({ length: 168 }, (_, back) =>
      reportOf({ tempC: back / 10, precipMm: 1 }, { observedAt: hoursAgo(back) }),
    );
    await receive(...week);
    const { station, hours } = await server.get('/v1/history');
    expect([station.name, hours.length, hours[0].tempC]).toEqual(['City Airfield', 48, 4.8]);
    expect(await server.platform.db.$count(stationHours)).toBe(50);
    expect((await server.get('/v1/forecast')).past).toEqual({
      yesterdayTempC: { value: 2.4, basis: 'measured' },
      precipMm: { value: 24, basis: 'measured', hours: 24 },
    });
  });

  it('finds no change since yesterday in a distant station that is always warmer', async () => {
    const distant = (back) => reportOf({ tempC: 20 }, { lat: DENVER.lat + 0.2, observedAt: hoursAgo(back) });
    await receive(...[24, 23, 0].map(distant));
    const { current, past } = await server.get('/v1/forecast');
    expect([current.tempC, past.yesterdayTempC.value]).toEqual([16, 16]);
  });

  it('does not hold a modelled now against the reading of a station that has since paused', async () => {
    await receive(...[22, 21, 0].map((back) => reportOf({ tempC: 20 }, { observedAt: hoursAgo(back) })));
    clock.advance(2 * HOUR_MS);
    const { current, past } = await server.get('/v1/forecast');
    expect([current.tempC, past.yesterdayTempC]).toEqual([10, null]);
  });

  it('keeps what was modelled at the time, marked as such', async () => {
    await server.get('/v1/forecast');
    await server.forecasts.expire();
    clock.advance(30 * HOUR_MS);
    modelled.mockReturnValue({ tempC: 25, precipMm: 0 });
    const { hours } = await server.get('/v1/history');
    expect(hours).toMatchObject(Array(30).fill({ tempC: 10, measured: [] }));
    expect((await server.get('/v1/forecast')).past).toEqual({
      yesterdayTempC: { value: 10, basis: 'modelled' },
      precipMm: { value: 12, basis: 'modelled', hours: 24 },
    });
  });
});
