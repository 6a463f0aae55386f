import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { draftOf, newCondition, readDraft, withConditions } from '@/core/rules/draft';
import { RULE_METRICS, ruleMetricSchema } from '@/core/rules/metrics';
import { ruleSentence, windowWords } from '@/core/rules/sentences';
import { inRoundNumbers, STARTERS, template } from '@/core/rules/starters';
import { readThreshold, writeThreshold } from '@/core/rules/threshold';
import { ruleHoursOf, windowsOf } from '@/core/rules/windows';
import { HOUR_MS } from '@/core/time';
import { METRIC_UNITS, US_UNITS } from '@/core/units/units';
import { NOON, observationsOf, reportOf, seriesOf, snapshotOf } from '@/test/forecast/builders';

const ruleOf = (metric, test, value, rest = {}) => template('Test', [{ metric, test, value }], rest);

/** Windows as hours after noon on a Wednesday. */
function windowsIn(values, rule, tides = []) {
  const hours = ruleHoursOf(snapshotOf([seriesOf({ tempC: 10, ...values })]), tides);
  return windowsOf(rule, hours, NOON).map(({ fromMs, toMs }) =>
    [fromMs, toMs].map((timeMs) => (timeMs - NOON) / HOUR_MS),
  );
}

describe("a rule's windows", () => {
  const tempC = (hour) => ([3, 6, 7, 8].includes(hour) ? 0 : 10);

  it('are the runs of matching hours that last long enough', () => {
    expect(windowsIn({ tempC }, ruleOf('tempC', 'atMost', 0))).toEqual([
      [3, 4],
      [6, 9],
    ]);
    expect(windowsIn({ tempC }, ruleOf('tempC', 'atMost', 0, { shortestHours: 2 }))).toEqual([[6, 9]]);
  });

  it.each(['aqi', 'gustKph', 'tideM'])('never include an hour whose %s is unknown', (metric) => {
    expect(windowsIn({}, ruleOf(metric, 'atMost', 1000))).toEqual([]);
  });

  it("follow the place's clock, and count hours past midnight with the evening before", () => {
    expect(windowsIn({}, ruleOf('tempC', 'atLeast', 0, { days: [5], fromHour: 22, toHour: 2 }))).toEqual([
      [58, 62],
    ]);
  });

  it('keep to their hours in a half-hour zone, and test all of them', () => {
    const commute = ruleOf('popPct', 'atMost', 20, { days: [4], fromHour: 7, toHour: 9, shortestHours: 2 });
    const inMumbai = (popPct) => {
      const snapshot = snapshotOf([seriesOf({ tempC: 30, popPct })], { point: { lat: 19.08, lon: 72.88 } });
      return windowsOf(commute, ruleHoursOf(snapshot), NOON);
    };
    const at = (time) => Date.parse(`2026-07-02T${time}+05:30`);
    expect(inMumbai(0)).toEqual([{ fromMs: at('07:00'), toMs: at('09:00') }]);
    expect(inMumbai((_, timeMs) => (timeMs === at('06:30') ? 100 : 0))).toEqual([]);
  });

  it('stay while under way, past midnight and once a gauge has reported their first hour', () => {
    const [ten, midnight, two] = [10, 12, 14].map((hour) => NOON + hour * HOUR_MS);
    const popPct = (_, timeMs) => (timeMs >= ten && timeMs < two ? 0 : 100);
    const observations = observationsOf(reportOf({ tempC: 10 }), [[midnight, { precipMm: 0 }]]);
    const snapshot = snapshotOf([seriesOf({ tempC: 10, popPct })], { nowMs: midnight, observations });
    const rule = ruleOf('popPct', 'atMost', 20, { shortestHours: 4 });
    expect(windowsOf(rule, ruleHoursOf(snapshot), midnight)).toEqual([{ fromMs: ten, toMs: two }]);
  });

  it('find a low tide in daylight, and pass over the one at night', () => {
    const tides = [0, 2, 0, 2].map((heightM, index) => ({
      timeMs: NOON + (2 + index * 6) * HOUR_MS,
      heightM,
      type: null,
    }));
    expect(windowsIn({}, ruleOf('tideM', 'atMost', 0.3), tides)).toEqual([
      [2, 3],
      [13, 15],
    ]);
    expect(windowsIn({}, ruleOf('tideM', 'atMost', 0.3, { light: 'day' }), tides)).toEqual([[2, 3]]);
  });

  it('take a wind from either side of north as northerly', () => {
    expect(
      windowsIn(
        { windKph: 20, windDeg: (hour) => [350, 10, 90][hour] ?? 180 },
        ruleOf('windDeg', 'around', 0),
      ),
    ).toEqual([[0, 2]]);
  });

  it('cover exactly the known hours that pass the test', () => {
    fc.assert(
      fc.property(
        fc.array(fc.option(fc.integer({ min: -5, max: 5 })), { maxLength: 60 }),
        fc.integer({ min: -5, max: 5 }),
        (values, limit) => {
          const hours = { startMs: 0, count: values.length, valueOf: (_metric, hour) => values[hour] };
          const windows = windowsOf(ruleOf('tempC', 'atMost', limit), hours, 0);
          const isCovered = (_, hour) =>
            windows.some(({ fromMs, toMs }) => fromMs <= hour * HOUR_MS && hour * HOUR_MS < toMs);
          expect(values.map(isCovered)).toEqual(values.map((value) => value !== null && value <= limit));
        },
      ),
    );
  });
});

describe('a typed threshold', () => {
  it.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    [' -3 ', -3],
    ['− 3°', -3],
    ['+4 °C', 4],
    [',5', 0.5],
    ['１２', 12],
    ['0', 0],
  ])('reads %j as %d', (text, value) => {
    expect(readThreshold('tempC', text, METRIC_UNITS)).toEqual({ value });
  });

  it.each([
    ['tempC', '68 degrees', '68', US_UNITS],
    ['tempC', '68 deg F', '68', US_UNITS],
    ['tempC', '-3 Celsius', '-3', METRIC_UNITS],
    ['windKph', '15 kph', '15', METRIC_UNITS],
    ['popPct', '20 percent', '20', US_UNITS],
    ['precipMm', '.5 inches', '0.5', US_UNITS],
    ['snowMm', '2”', '2', US_UNITS],
    ['pressureMb', '1000 hPa', '1000', METRIC_UNITS],
  ])('for %s reads %j as %s', (metric, text, number, units) => {
    expect(writeThreshold(metric, readThreshold(metric, text, units).value, units)).toBe(number);
  });

  it('is refused where it contradicts another', () => {
    const conditions = [
      { metric: 'tempC', test: 'atLeast', value: 20 },
      { metric: 'tempC', test: 'atMost', value: 10 },
    ];
    const { faults } = readDraft(draftOf(template('Never', conditions), US_UNITS), US_UNITS);
    expect(faults.conditions).toEqual([undefined, expect.stringContaining('no hour could match')]);
  });

  it('is stored in the base unit', () => {
    expect(readThreshold('tempC', '68', US_UNITS)).toEqual({ value: 20 });
  });

  it.each([
    ['tempC', '', 'Type a number'],
    ['tempC', '1.2.3', 'Type a number'],
    ['tempC', '32F', 'in °C'],
    ['pressureMb', '1,013', 'thousands or decimals'],
    ['humidity', '120', 'from 0 to 100%'],
  ])('for %s refuses %j and says why', (metric, text, cause) => {
    expect(readThreshold(metric, text, METRIC_UNITS).fault).toContain(cause);
  });

  it('reads back what was written, for every metric and unit', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...ruleMetricSchema.options),
        fc.constantFrom(METRIC_UNITS, US_UNITS),
        fc.integer({ min: 1, max: 999 }),
        (metric, units, step) => {
          const [low, high] = RULE_METRICS[metric].range;
          const text = writeThreshold(metric, low + ((high - low) * step) / 1000, units);
          expect(writeThreshold(metric, readThreshold(metric, text, units).value, units)).toBe(text);
        },
      ),
      { numRuns: 500 },
    );
  });

  it('is not rounded by opening and saving its rule in another unit', () => {
    const rule = ruleOf('windKph', 'atMost', 17.77);
    expect(readDraft(draftOf(rule, US_UNITS), US_UNITS).rule).toEqual(rule);
  });
});

describe('in words', () => {
  it('a name follows the first metric until the user gives another', () => {
    const renamed = (name) =>
      withConditions(template(name, [newCondition('tempC', 20, US_UNITS)]), [
        newCondition('uv', null, US_UNITS),
      ]).name;
    expect(['Temperature', 'Beach'].map(renamed)).toEqual(['UV index', 'Beach']);
  });

  it('a rule is one sentence', () => {
    expect(
      STARTERS.slice(0, 3).map((starter) => ruleSentence(inRoundNumbers(starter, US_UNITS), US_UNITS)),
    ).toEqual([
      'Temperature at most 36°.',
      'Chance of precipitation at most 20%, on weekdays, from 7 AM to 9 AM, for 2 hours or more.',
      'Feels like 41° to 68°, chance of precipitation at most 20% and air quality index at most 50, in daylight.',
    ]);
  });

  it.each([
    [-1, 3, 'Now until 3 PM'],
    [19, 21, 'Tomorrow 7 AM to 9 AM'],
    [6, 56, 'Today 6 PM to Friday 8 PM'],
  ])('hours %d to %d are "%s"', (from, to, words) => {
    expect(
      windowWords(
        { fromMs: NOON + from * HOUR_MS, toMs: NOON + to * HOUR_MS },
        NOON,
        () => 'America/Denver',
        US_UNITS,
      ),
    ).toBe(words);
  });
});
