import fc from 'fast-check';
import { getMoonTimes } from 'suncalc';
import { describe, expect, it } from 'vitest';
import { isOutdated, newerSnapshot } from '@/core/forecast/freshness';
import { moonOn } from '@/core/forecast/moon';
import { firstDisagreement } from '@/core/forecast/spread';
import { isSunUp, isSunUpAtEach } from '@/core/forecast/sun';
import { hoursOfDay, weatherAt } from '@/core/forecast/timeline';
import { localTime } from '@/core/format/zone';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toIso } from '@/core/time';
import { shareOut } from '@/server/forecast/fill-series';
import { DENVER, NOON, observationsOf, reportOf, seriesOf, snapshotOf } from './builders';

function forecastAt(time, point = DENVER, values = { tempC: 10 }) {
  const nowMs = Date.parse(time);
  return snapshotOf([seriesOf(values, { from: nowMs })], { point, nowMs });
}

function clockAt(time, timeZone) {
  const { hour, minute } = localTime(Date.parse(time), timeZone);
  return hour * 100 + minute;
}

describe('days at the place', () => {
  it('run for 25 hours when the clocks go back', () => {
    const snapshot = forecastAt('2026-10-31T18:00Z');
    const day = snapshot.daily[1];
    expect(day).toMatchObject({
      date: '2026-11-01',
      startsAt: '2026-11-01T06:00:00.000Z',
      endsAt: '2026-11-02T07:00:00.000Z',
    });
    expect(hoursOfDay(snapshot, day)).toHaveLength(25);
    expect(new Set(snapshot.daily.map(({ date }) => date)).size).toBe(7);
  });

  it('skip two o’clock when the clocks go forward', () => {
    const { hourly, timeZone } = forecastAt('2026-03-08T08:00Z');
    expect(hourly.slice(0, 2).map(({ time }) => clockAt(time, timeZone))).toEqual([100, 300]);
  });

  it('start at one o’clock where the clocks skip midnight', () => {
    const { daily } = forecastAt('2026-09-05T18:00Z', { lat: -33.45, lon: -70.67 });
    expect(daily[1]).toMatchObject({ date: '2026-09-06', startsAt: '2026-09-06T04:00:00.000Z' });
  });

  it('keep the minutes of half-hour zones, and divide the hour across midnight', () => {
    const stJohns = forecastAt('2026-07-01T12:00Z', { lat: 47.56, lon: -52.71 });
    const acrossMidnight = (_, timeMs) => (toIso(timeMs) === '2026-07-01T18:00:00.000Z' ? 4 : 0);
    const kathmandu = forecastAt(
      '2026-07-01T12:00Z',
      { lat: 27.7, lon: 85.32 },
      { tempC: 20, precipMm: acrossMidnight },
    );
    expect([stJohns, kathmandu].map(({ hourly, timeZone }) => clockAt(hourly[0].time, timeZone))).toEqual([
      930, 1745,
    ]);
    expect(kathmandu.daily.slice(0, 2).map(({ precipMm }) => precipMm)).toEqual([1, 3]);
  });

  it("start from the place's own date", () => {
    const todayAt = (point) => forecastAt('2026-06-27T02:00Z', point).daily[0].date;
    expect(todayAt({ lat: 34.05, lon: -118.24 })).toBe('2026-06-26');
    expect(todayAt({ lat: 13.47, lon: 144.75 })).toBe('2026-06-27');
  });

  it('each get their share of rain that falls across midnight', () => {
    const series = seriesOf({ tempC: 10, precipMm: 0 });
    shareOut(series, 'precipMm', { startMs: NOON + 11 * HOUR_MS, endMs: NOON + 17 * HOUR_MS }, 6);
    expect(
      snapshotOf([series])
        .daily.slice(0, 3)
        .map(({ precipMm }) => precipMm),
    ).toEqual([1, 5, 0]);
  });

  it('have no total once amounts stop part of the way through', () => {
    const { daily } = snapshotOf([seriesOf({ tempC: 10, precipMm: (hour) => (hour < 48 ? 0 : null) })]);
    expect(daily.slice(0, 4).map(({ precipMm }) => precipMm)).toEqual([0, 0, null, null]);
  });

  it('keep the spread between sources, and tell when it would change plans', () => {
    const wetOnDayThree = seriesOf({ tempC: 21, precipMm: (hour) => (hour === 48 ? 8 : 0) });
    const { daily } = snapshotOf([seriesOf({ tempC: 20, precipMm: 0 }), wetOnDayThree]);
    expect(daily[1].spread).toEqual({ maxC: [20, 21], minC: [20, 21], precipMm: [0, 0], windKph: null });
    expect(firstDisagreement(daily)).toEqual({ day: daily[2], figure: 'precipMm', low: 0, high: 8 });
    expect(firstDisagreement(daily, ['maxC', 'minC'])).toBeNull();
  });
});

describe('today at eight in the evening', () => {
  const nowMs = NOON + 8 * HOUR_MS;
  const coldNight = () => seriesOf({ tempC: (hour) => -1 - Math.min(hour, 9) }, { from: nowMs });

  it('has the high that a station saw in the afternoon', () => {
    const observations = observationsOf(reportOf({ tempC: -1 }, { observedAt: nowMs }), [
      [NOON + 3 * HOUR_MS, { tempC: 10 }],
    ]);
    expect(snapshotOf([coldNight()], { nowMs, observations }).daily[0].maxC).toBe(10);
  });

  it("has only tonight's low when nothing recorded the day", () => {
    expect(snapshotOf([coldNight()], { nowMs }).daily[0]).toMatchObject({ maxC: null, minC: -10 });
  });
});

describe('sun and moon', () => {
  const UTQIAGVIK = { lat: 71.29, lon: -156.79 };

  it.each([
    ['2026-06-21T20:00Z', 'day', true],
    ['2026-12-21T20:00Z', 'night', false],
  ])('stay on one side of the horizon in Utqiagvik on %s', (time, polar, isDay) => {
    const { daily, hourly } = forecastAt(time, UTQIAGVIK);
    expect(daily[0]).toMatchObject({ polar, sunrise: null, sunset: null });
    expect(new Set(hourly.map((hour) => hour.isDay))).toEqual(new Set([isDay]));
  });

  it('keep a sunset after midnight with its own day in Fairbanks', () => {
    const [{ sunrise, sunset }] = forecastAt('2026-06-21T20:00Z', { lat: 64.84, lon: -147.72 }).daily;
    expect(Math.abs(Date.parse(sunrise) - Date.parse('2026-06-21T02:58-08:00'))).toBeLessThan(2 * MINUTE_MS);
    expect(Math.abs(Date.parse(sunset) - Date.parse('2026-06-22T00:48-08:00'))).toBeLessThan(2 * MINUTE_MS);
  });

  it('turn day to night at the stated sunset', () => {
    const sunsetMs = Date.parse(forecastAt('2026-07-01T18:00Z').daily[0].sunset);
    expect([-30, 30].map((seconds) => isSunUp(DENVER, sunsetMs + seconds * SECOND_MS))).toEqual([
      true,
      false,
    ]);
  });

  it("rise and set within a minute of SunCalc's own search", () => {
    const place = fc.record({
      lat: fc.integer({ min: -55, max: 55 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    fc.assert(
      fc.property(place, fc.integer({ min: 0, max: 700 }), (point, day) => {
        const startMs = Date.parse('2026-01-01T00:00Z') + day * DAY_MS;
        const { moonrise, moonset } = moonOn(point, startMs, startMs + DAY_MS);
        const { rise, set } = getMoonTimes(new Date(startMs + DAY_MS / 2), point.lat, point.lon, 0);
        for (const [ours, theirs] of [
          [moonrise, rise],
          [moonset, set],
        ]) {
          if (theirs) expect(Math.abs(Date.parse(ours) - theirs.getTime())).toBeLessThan(MINUTE_MS);
          else expect(ours).toBeNull();
        }
      }),
    );
  });

  it('light a first quarter from opposite sides in the two hemispheres', () => {
    const moonAt = (point) => forecastAt('2026-06-21T20:00Z', point).daily[0];
    expect(moonAt(DENVER)).toMatchObject({ moonPhase: 'First quarter', moonLitSide: 'right' });
    expect(moonAt({ lat: -14.28, lon: -170.7 })).toMatchObject({
      moonPhase: 'First quarter',
      moonLitSide: 'left',
    });
  });

  it('call only the day of the lunar eclipse of March 2026 a full moon', () => {
    const phases = forecastAt('2026-03-02T18:00Z').daily.map(({ moonPhase }) => moonPhase);
    expect(phases.slice(0, 3)).toEqual(['Waxing gibbous', 'Full moon', 'Waning gibbous']);
  });
});

describe('a snapshot read later', () => {
  const thursdayNight = Date.parse('2026-07-02T23:00-06:00');
  const snapshot = snapshotOf(
    [seriesOf({ tempC: (hour) => 10 + (hour % 24), cloud: 0 }, { from: thursdayNight })],
    {
      nowMs: thursdayNight,
      observations: observationsOf(reportOf({ tempC: 10 }, { observedAt: thursdayNight })),
    },
  );

  it("gives Friday's figures on Friday, and no longer calls them measured", () => {
    const { current, hourly, daily } = weatherAt(snapshot, Date.parse('2026-07-03T07:30-06:00'));
    expect(current).toMatchObject({ tempC: 18.5, isDay: true, basis: 'modelled', station: null });
    expect([hourly.length, hourly[0].time]).toEqual([24, '2026-07-03T13:00:00.000Z']);
    expect(daily[0]).toMatchObject({ date: '2026-07-03', maxC: 33 });
  });

  it('changes from night to day at sunrise, within the hour', () => {
    const sunriseMs = Date.parse(snapshot.daily[1].sunrise);
    expect([-1, 1].map((side) => weatherAt(snapshot, sunriseMs + side * MINUTE_MS).current.isDay)).toEqual([
      false,
      true,
    ]);
  });

  it('gives nothing once it has run out', () => {
    expect(weatherAt(snapshot, thursdayNight + 7 * DAY_MS)).toEqual({ current: null, hourly: [], daily: [] });
  });

  it('is outdated after three hours', () => {
    expect([179, 181].map((minutes) => isOutdated(snapshot, thursdayNight + minutes * MINUTE_MS))).toEqual([
      false,
      true,
    ]);
  });

  it('is outdated at once when it was issued 89 hours ago, and replaces no newer one', () => {
    const nowMs = thursdayNight + HOUR_MS;
    const issued = (hoursAgo) => ({ fetchedAt: toIso(nowMs), issuedAt: toIso(nowMs - hoursAgo * HOUR_MS) });
    expect(isOutdated(issued(89), nowMs)).toBe(true);
    expect(newerSnapshot(snapshot, issued(89), nowMs)).toBe(snapshot);
    expect(newerSnapshot(snapshot, issued(2), nowMs)).toEqual(issued(2));
    expect(newerSnapshot(null, issued(89), nowMs)).toEqual(issued(89));
  });
});

it('tells day from night for a week of hours as it does for each alone, anywhere and in any season', () => {
  for (let lat = -90; lat <= 90; lat += 3) {
    const point = { lat, lon: 2 * lat };
    const hours = Array.from({ length: 168 }, (_, hour) => Date.UTC(2027, lat, 1, hour));
    expect(isSunUpAtEach(point, hours)).toEqual(hours.map((timeMs) => isSunUp(point, timeMs)));
  }
});
