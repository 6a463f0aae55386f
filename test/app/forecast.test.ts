import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { compareWithYesterday, describeBasis } from '@/core/places/now-words';
import { HOUR_MS, MINUTE_MS, toIso } from '@/core/time';
import { METRIC_UNITS, US_UNITS } from '@/core/units/units';
import { keptSnapshot, refreshForecasts } from '@/state/forecast';
import { newPlace, savePlace } from '@/state/places';
import { DENVER, NOON, seriesOf, snapshotOf } from '@/test/forecast/builders';
import { createTestPhone } from '@/test/support/phone';

const snapshotAt = (tempC) => snapshotOf([seriesOf({ tempC })]);

describe('with no screen mounted', () => {
  beforeEach(() => void vi.useFakeTimers({ now: NOON, toFake: ['Date'] }));
  afterEach(() => void vi.useRealTimers());

  async function relaunchWithForecast() {
    const phone = createTestPhone({ routes: { '/v1/forecast': () => snapshotAt(20) } });
    const first = await phone.launch();
    savePlace(first, newPlace(first, { name: 'Denver', timeZone: 'America/Denver', ...DENVER }));
    await refreshForecasts(first);
    phone.requests.length = 0;
    return { phone, app: await phone.relaunch(first) };
  }

  test('a launch has the last forecast before any request, and none for another position', async () => {
    const { phone, app } = await relaunchWithForecast();

    expect(keptSnapshot(app, DENVER).current.tempC).toBe(20);
    expect(keptSnapshot(app, { lat: 33.4, lon: -112 })).toBeNull();
    expect(phone.requests).toEqual([]);
  });

  test('a forecast is fetched again only once it is ten minutes old', async () => {
    const { phone, app } = await relaunchWithForecast();
    phone.routes['/v1/forecast'] = () => snapshotAt(25);

    vi.setSystemTime(NOON + 9.9 * MINUTE_MS);
    await refreshForecasts(app);
    expect(phone.requests).toEqual([]);

    vi.setSystemTime(NOON + 10.1 * MINUTE_MS);
    await refreshForecasts(app);
    expect(keptSnapshot(app, DENVER).current.tempC).toBe(25);
  });

  test('a refresh in the background says so, and a failed one keeps the last forecast', async () => {
    const { phone, app } = await relaunchWithForecast();
    Object.assign(phone, { inForeground: false, routes: {} });
    vi.setSystemTime(NOON + HOUR_MS);

    expect(await refreshForecasts(app)).toBe(false);
    expect(phone.requests).toMatchObject([{ query: { background: true } }]);
    expect(keptSnapshot(app, DENVER).current.tempC).toBe(20);
  });

  test('a forecast from the background is fetched again as soon as someone looks', async () => {
    const { phone, app } = await relaunchWithForecast();
    vi.setSystemTime(NOON + HOUR_MS);
    for (const inForeground of [false, false, true, true]) {
      phone.inForeground = inForeground;
      await refreshForecasts(app);
    }
    expect(phone.requests.map(({ query }) => query.background)).toEqual([true, undefined]);
  });

  test('a reply that was issued days ago does not replace a newer forecast', async () => {
    const { phone, app } = await relaunchWithForecast();
    phone.routes['/v1/forecast'] = () => ({ ...snapshotAt(5), issuedAt: toIso(NOON - 89 * HOUR_MS) });
    vi.setSystemTime(NOON + HOUR_MS);

    expect(await refreshForecasts(app)).toBe(true);
    expect(keptSnapshot(app, DENVER).current.tempC).toBe(20);
  });
});

describe('the header', () => {
  const compare = (tempC, yesterdayTempC, units = METRIC_UNITS, nowMs = NOON) =>
    compareWithYesterday({ current: { tempC, time: toIso(NOON) }, past: { yesterdayTempC } }, nowMs, units);
  const measured = (value) => ({ value, basis: 'measured' });

  test('compares with yesterday as a difference in the chosen unit', () => {
    expect(compare(5, measured(0))).toBe('5° warmer than this time yesterday');
    expect(compare(0, measured(5), US_UNITS)).toBe('9° colder than this time yesterday');
    expect(compare(0.4, { value: 0, basis: 'modelled' })).toBe(
      'About the same as this time yesterday (modelled)',
    );
  });

  test('makes no comparison without both readings, or from an old snapshot', () => {
    expect(compare(5, null)).toBeNull();
    expect(compare(null, measured(5))).toBeNull();
    expect(compare(5, measured(0), METRIC_UNITS, NOON + 2 * HOUR_MS)).toBeNull();
  });

  test('says whether now was measured or modelled, where and when', () => {
    const station = { name: 'City Airfield', distanceKm: 12, observedAt: toIso(NOON - 18 * MINUTE_MS) };
    const basis = (current) => describeBasis(current, toIso(NOON - 2 * HOUR_MS), NOON, METRIC_UNITS);

    expect(basis({ station, basis: 'measured' })).toBe('Measured 18 min ago at City Airfield, 12 km away');
    expect(basis({ station, basis: 'modelled' })).toMatch(/^Estimated from a report 18 min ago at City/);
    expect(basis({ station: null })).toBe('Modelled for this spot, issued 2 h ago');
  });
});
