import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { conditionOf, CONDITIONS } from '@/core/forecast/conditions';
import { dewPointFrom, feelsLikeC, humidityFrom } from '@/core/forecast/formulas';
import { sunHeightDeg } from '@/core/forecast/sun';
import { hoursFrom, hoursOfDay } from '@/core/forecast/timeline';
import { toRadians } from '@/core/geo';
import { minutesFrom } from '@/core/precipitation/minutes';
import { HOUR_MS, MINUTE_MS, toIso } from '@/core/time';
import { hourlyFromGrid } from '@/server/forecast/models';
import { DENVER, NOON, observationsOf, reportOf, seriesOf, snapshotOf } from './builders';

const temperatures = (snapshot) => hoursFrom(snapshot, NOON, 150).map(({ tempC }) => tempC);
const largestStep = (values) =>
  Math.max(...values.slice(1).map((value, hour) => Math.abs(value - values[hour])));
const looksLike = ({ condCode }) => conditionOf(condCode)?.id;

describe('the blend', () => {
  it('weighs each metric among the sources that have it', () => {
    const sources = [seriesOf({ tempC: 10, gustKph: 40 }), seriesOf({ tempC: 20, pressureMb: 1015 })];
    expect(snapshotOf(sources, { weights: [3, 1] }).current).toMatchObject({
      tempC: 12.5,
      gustKph: 40,
      pressureMb: 1015,
    });
  });

  it('keeps a zero as zero, and only what is absent as unknown', () => {
    const { current, daily } = snapshotOf([seriesOf({ tempC: 0.3, windKph: 10, windDeg: 0, uv: 0 })]);
    expect(current).toMatchObject({
      tempC: 0.3,
      windDeg: 0,
      uv: 0,
      gustKph: null,
      precipMm: null,
      condCode: null,
    });
    expect(daily[1]).toMatchObject({ windDeg: 0, uv: 0, gustKph: null, precipMm: null, popPct: null });
  });

  it('puts north, not south, between winds from 350° and 10°', () => {
    const from = (windDeg) => seriesOf({ tempC: 5, windKph: 20, windDeg });
    expect(snapshotOf([from(350), from(10)]).current).toMatchObject({ windDeg: 0, windKph: 20 });
    const veering = from((hour) => (hour === 0 ? 350 : 10));
    expect(snapshotOf([veering], { nowMs: NOON + 30 * MINUTE_MS }).current.windDeg).toBe(0);
  });

  it('chooses between rain and snow instead of averaging their codes', () => {
    const falling = ({ code }) => seriesOf({ tempC: 1, cloud: 100, precipMm: 2.6, condCode: code });
    const sources = () => [falling(CONDITIONS.rain), falling(CONDITIONS.snow)];
    expect(['rain', 'snow']).toContain(looksLike(snapshotOf(sources()).current));
    expect(looksLike(snapshotOf(sources(), { weights: [1, 2] }).current)).toBe('snow');
  });

  it('moves "now" minute by minute', () => {
    const at = (minutes) =>
      snapshotOf([seriesOf({ tempC: (hour) => Math.min(30, 6 * hour) })], {
        nowMs: NOON + minutes * MINUTE_MS,
      });
    expect([0, 1, 20, 59].map((minutes) => at(minutes).current.tempC)).toEqual([0, 0.1, 2, 5.9]);
  });

  it('gives a run that is days old almost no say beside a new one', () => {
    const old = seriesOf({ tempC: 30 }, { issuedAt: NOON - 89 * HOUR_MS });
    expect(snapshotOf([old, seriesOf({ tempC: 10 })], { weights: [4, 1] }).current.tempC).toBeLessThan(10.3);
  });

  it('makes up no chance from amounts alone, but lets them sway a chance that is given', () => {
    const soaking = () => seriesOf({ tempC: 10, precipMm: 4 });
    expect(snapshotOf([soaking()]).current.popPct).toBeNull();
    const withDry = snapshotOf([soaking(), seriesOf({ tempC: 10, precipMm: 0, popPct: 0 })]);
    expect(withDry.current.popPct).toBe(9);
  });

  it('leaves no step where a source ends, however heavy it is', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 140 }), fc.integer({ min: 1, max: 8 }), (hours, weight) => {
        const sources = [seriesOf({ tempC: 16 }, { hours }), seriesOf({ tempC: 10 })];
        expect(largestStep(temperatures(snapshotOf(sources, { weights: [weight, 1] })))).toBeLessThan(0.9);
      }),
      { numRuns: 40 },
    );
  });

  it('stays within its sources and agrees with itself, anywhere and at any time', () => {
    const source = fc.record({
      tempC: fc.integer({ min: -50, max: 45 }),
      dewC: fc.integer({ min: -50, max: 30 }),
      windKph: fc.integer({ min: 0, max: 200 }),
      gustKph: fc.option(fc.integer({ min: 0, max: 250 })),
      windDeg: fc.integer({ min: 0, max: 360 }),
      precipMm: fc.option(fc.integer({ min: 0, max: 30 })),
    });
    const point = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    const time = fc.integer({ min: 0, max: 600_000 }).map((minutes) => NOON + minutes * MINUTE_MS);
    fc.assert(
      fc.property(fc.array(source, { minLength: 1, maxLength: 4 }), point, time, (values, point, nowMs) => {
        const snapshot = snapshotOf(
          values.map((each) => seriesOf(each, { from: nowMs })),
          { point, nowMs },
        );
        const { current, hourly, daily } = snapshot;
        expect([hourly.length, new Set(daily.map(({ date }) => date)).size]).toEqual([24, 7]);
        expect(nowMs - Date.parse(hourly[0].time)).toBe(nowMs % HOUR_MS);
        expect(current.tempC).toBeGreaterThanOrEqual(Math.min(...values.map(({ tempC }) => tempC)));
        expect(current.tempC).toBeLessThanOrEqual(Math.max(...values.map(({ tempC }) => tempC)));
        expect(current.dewC).toBeLessThanOrEqual(current.tempC);
        expect(current.gustKph ?? Infinity).toBeGreaterThanOrEqual(current.windKph);
        expect(daily.slice(1).map(({ startsAt }) => startsAt)).toEqual(
          daily.slice(0, -1).map(({ endsAt }) => endsAt),
        );
        expect(Math.max(...hoursOfDay(snapshot, daily[6]).map(({ tempC }) => tempC))).toBe(daily[6].maxC);
      }),
    );
  });
});

describe('a station report', () => {
  const model = () =>
    seriesOf({ tempC: 15, dewC: 5, windKph: 10, gustKph: 20, visKm: 30, cloud: 100, precipMm: 2 });
  const anchored = (values, details) =>
    snapshotOf([model()], { observations: observationsOf(reportOf(values, details)) });

  it('sets "now", and hands the next hours back to the blend without a step', () => {
    const snapshot = anchored({ tempC: 20, windKph: 25 });
    expect(snapshot.current).toMatchObject({
      tempC: 20,
      feelsC: 20,
      humidity: 37,
      windKph: 25,
      gustKph: 35,
      basis: 'measured',
    });
    expect(snapshot.current.station).toEqual({
      id: 'KAAA',
      name: 'City Airfield',
      distanceKm: 3,
      observedAt: toIso(NOON),
    });
    expect(temperatures(snapshot)[10]).toBe(15);
    expect(largestStep(temperatures(snapshot))).toBeLessThan(1);
  });

  it('does not hold back the warming since it was made', () => {
    const morning = seriesOf({ tempC: (hour) => Math.min(30, 10 + 2 * hour) }, { from: NOON - HOUR_MS });
    const observations = observationsOf(reportOf({ tempC: 11 }, { observedAt: NOON - HOUR_MS }));
    expect(snapshotOf([morning], { observations }).current.tempC).toBe(13);
  });

  it('decides whether it is raining', () => {
    expect(looksLike(anchored({ tempC: 15 }).current)).toBe('overcast');
    expect(looksLike(anchored({ tempC: 15 }, { condCode: CONDITIONS.thunderstorm.code }).current)).toBe(
      'thunderstorm',
    );
  });

  it('reads ten miles of visibility as "at least"', () => {
    expect(anchored({ visKm: 16.1 }).current.visKm).toBe(30);
    expect(anchored({ visKm: 2 }).current.visKm).toBe(2);
  });
});

it("a station that cannot see what falls leaves the blend's rain alone, unless its sky is clear", () => {
  const under = (condCode, cloud = 100) =>
    snapshotOf([seriesOf({ tempC: 15, cloud: 100, precipMm: 9, popPct: 100 })], {
      observations: observationsOf(reportOf({ tempC: 15, cloud }, { condCode })),
    }).current;
  expect([under(null), under(undefined), under(undefined, 0)].map(looksLike)).toEqual([
    'overcast',
    'heavyRain',
    'partlyCloudy',
  ]);
});

it('a day of steady light snow is heavy by its total', () => {
  const { hourly, daily } = snapshotOf([seriesOf({ tempC: -5, precipMm: 0.8 })]);
  expect([hourly[1], daily[1]].map(looksLike)).toEqual(['lightSnow', 'heavySnow']);
});

describe('the radar', () => {
  const radar = (nowMs, rateAt, source = 'radar') => ({
    minutely: minutesFrom(nowMs, (minute) => {
      const rate = rateAt(minute);
      return { intensityMmHr: rate, chancePct: rate && 90, kind: rate ? 'rain' : null };
    }),
    minutelyBasis: { source, issuedAt: toIso(nowMs), radarGap: null, motion: null },
  });
  const halfPast = NOON + 30 * MINUTE_MS;
  const withRadar = (values, ...minutes) =>
    snapshotOf([seriesOf({ tempC: 15, cloud: 100, ...values })], {
      nowMs: halfPast,
      nextHour: radar(halfPast, ...minutes),
    });

  it('brings rain that the models missed into "now" and the first hours', () => {
    const { current, hourly, sources } = withRadar({ precipMm: 0, popPct: 0 }, () => 4);
    expect([looksLike(current), current.precipMm]).toEqual(['rain', 4]);
    expect(hourly.slice(0, 3).map((hour) => [looksLike(hour), hour.precipMm, hour.popPct])).toEqual([
      ['rain', 2, 90],
      ['rain', 2, 90],
      ['overcast', 0, 0],
    ]);
    expect(sources.at(-1)).toMatchObject({ id: 'radar', parts: ['current', 'minutely'] });
  });

  it.each([
    ['freezingRain', 'freezingRain', 0],
    ['wintryMix', 'wintryMix', 6],
    ['lightSnow', 'snow', 20],
  ])("takes a station's %s over its own word for what falls", (reported, shown, snowMm) => {
    const report = reportOf({ tempC: -2 }, { observedAt: halfPast, condCode: CONDITIONS[reported].code });
    const { current, hourly } = snapshotOf([seriesOf({ tempC: -2 })], {
      nowMs: halfPast,
      nextHour: radar(halfPast, () => 2),
      observations: observationsOf(report),
    });
    expect([looksLike(current), looksLike(hourly[0]), current.snowMm]).toEqual([shown, shown, snowMm]);
  });

  it('dries only the minutes that it covers', () => {
    const { current, hourly } = withRadar({ precipMm: 3, popPct: 80 }, () => 0);
    expect(looksLike(current)).toBe('overcast');
    expect(hourly.slice(0, 3).map(({ precipMm }) => precipMm)).toEqual([0, 1.5, 3]);
  });

  it('never turns unknown or modelled minutes into dry ones', () => {
    expect(withRadar({ precipMm: 3 }, () => null).hourly[0].precipMm).toBe(3);
    expect(withRadar({ precipMm: 3 }, () => 0, 'model').hourly[0].precipMm).toBe(3);
    expect(withRadar({}, () => 0).hourly[1].precipMm).toBeNull();
  });
});

describe('a model from our own grids', () => {
  const threeHourly = (valuesAt) =>
    hourlyFromGrid(
      {
        runAt: NOON,
        terrainM: 2600,
        steps: Array.from({ length: 60 }, (_, step) => ({
          time: NOON + 3 * step * HOUR_MS,
          spanMs: 3 * HOUR_MS,
          tempC: 10,
          ...valuesAt(step),
        })),
      },
      DENVER,
    );

  it("keeps noon's UV when it has only three-hour means", () => {
    const clearSky = (hour) =>
      10 * Math.max(0, Math.sin(toRadians(sunHeightDeg(DENVER, NOON + hour * HOUR_MS)))) ** 2.5;
    const meanFrom = (hour) => (clearSky(hour + 0.5) + clearSky(hour + 1.5) + clearSky(hour + 2.5)) / 3;
    const { hourly } = snapshotOf([threeHourly((step) => ({ uvMean: meanFrom(3 * step) }))]);
    expect(hourly.map(({ uv }) => uv)).toEqual(hourly.map((_, hour) => expect.closeTo(clearSky(hour), 0)));
  });

  it('shares a three-hour total among its hours and estimates their chance', () => {
    const shower = { precipMm: 6, precipKind: 'snow', precipNearbyPct: 80 };
    const { hourly } = snapshotOf([
      threeHourly((step) => (step === 2 ? shower : { precipMm: 0, precipNearbyPct: 0 })),
    ]);
    expect(hourly.slice(5, 10).map(({ precipMm }) => precipMm)).toEqual([0, 2, 2, 2, 0]);
    expect([looksLike(hourly[7]), hourly[7].snowMm]).toEqual(['snow', 20]);
    expect(hourly[7].popPct).toBeGreaterThan(75);
    expect(hourly[5].popPct).toBeLessThan(30);
    expect(hourly[0].popPct).toBe(0);
  });

  it("turns its mountain's snow to rain in the valley", () => {
    const snowing = threeHourly(() => ({ tempC: -1, precipMm: 3, precipKind: 'snow' }));
    const { current } = snapshotOf([snowing], { elevationM: 1600 });
    expect([looksLike(current), current.snowMm]).toEqual(['lightRain', 0]);
  });

  it('is moved to the real height only where that is known', () => {
    expect(snapshotOf([threeHourly(() => ({}))], { elevationM: 1600 }).current.tempC).toBe(16.5);
    expect(snapshotOf([threeHourly(() => ({}))]).current.tempC).toBe(10);
  });
});

describe("the NWS's formulas", () => {
  const feelsF = (f, humidity, mph) =>
    Math.round(feelsLikeC((f - 32) / 1.8, humidity, mph * 1.609344) * 1.8 + 32);

  it('give the figures of its wind chill and heat index charts', () => {
    expect([feelsF(0, 50, 15), feelsF(30, 50, 10), feelsF(65, 50, 30)]).toEqual([-19, 21, 65]);
    expect([feelsF(96, 65, 5), feelsF(90, 50, 5)]).toEqual([121, 95]);
  });

  it('turn humidity into dew point and back', () => {
    expect(dewPointFrom(20, 50)).toBeCloseTo(9.3, 1);
    expect(humidityFrom(20, dewPointFrom(20, 50))).toBeCloseTo(50);
  });

  it('make no cold day feel warmer than it is when a calm station takes away a chill that only one source had', () => {
    const sources = [3, 8].map((windKph) => seriesOf({ tempC: -6, windKph }));
    const observations = observationsOf(reportOf({ tempC: -6, windKph: 3 }));
    expect(snapshotOf(sources, { observations }).current).toMatchObject({ tempC: -6, feelsC: -6 });
  });

  it("never replace a source's own feels-like", () => {
    expect(snapshotOf([seriesOf({ tempC: -10, windKph: 40, feelsC: -12 })]).current.feelsC).toBe(-12);
  });
});
