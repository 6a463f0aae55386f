import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '@/core/time';
import { METRIC_UNITS, US_UNITS } from '@/core/units/units';
import { layOutChart } from '@/ui/charts/geometry';
import { readChart } from '@/ui/charts/reading';
import { timeTicks } from '@/ui/charts/ticks';
import { anyUnits } from './weather';

const START = Date.parse('2026-07-01T00:00Z');
const SIZE = { width: 326, height: 190, fontSize: 11.5 };

const chartOf = (quantity, values) => ({
  fromMs: START,
  toMs: START + DAY_MS,
  timeZone: 'UTC',
  series: [
    {
      name: 'Reading',
      quantity,
      shape: 'line',
      points: values.map((value, hour) => ({ timeMs: START + hour * HOUR_MS, value })),
    },
  ],
});
const labelsOf = (ticks) => ticks.map(({ label }) => label);

describe('a chart', () => {
  it("has an axis that is round in the user's units", () => {
    const { axis } = layOutChart(chartOf('pressure', [1003, 1015]), US_UNITS, SIZE);
    expect(labelsOf(axis.levels)).toEqual(['29.6', '29.7', '29.8', '29.9', '30.0']);
  });

  it('keeps every value inside its plot, also when all are equal', () => {
    const anyValues = fc.array(
      fc.integer({ min: -600, max: 600 }).map((tenths) => tenths / 10),
      { minLength: 1 },
    );
    fc.assert(
      fc.property(
        fc.constantFrom('temperature', 'rain', 'height'),
        anyValues,
        anyUnits,
        (quantity, values, units) => {
          const { y, plot, axis } = layOutChart(chartOf(quantity, values), units, SIZE);
          expect(axis.levels.length).toBeLessThanOrEqual(6);
          expect(Math.min(...values.map(y))).toBeGreaterThan(plot.top - 0.01);
          expect(Math.max(...values.map(y))).toBeLessThan(plot.bottom + 0.01);
        },
      ),
    );
  });

  it("marks round hours on the place's clock, in a half-hour zone too", () => {
    const ticks = timeTicks({ fromMs: START, toMs: START + DAY_MS }, 'Asia/Kathmandu', METRIC_UNITS, 5);
    expect(labelsOf(ticks)).toEqual(['06:00', '12:00', '18:00', '00:00']);
    expect(ticks[0].timeMs).toBe(Date.parse('2026-07-01T00:15Z'));
  });

  it.each([
    ['America/Denver', '2026-10-31T06:00Z', [24, 25]],
    ['America/Santiago', '2026-09-05T04:00Z', [24, 23]],
  ])('names each day once when the clocks change in %s', (zone, from, lengths) => {
    const fromMs = Date.parse(from);
    const ticks = timeTicks({ fromMs, toMs: fromMs + 60 * HOUR_MS }, zone, US_UNITS, 5);
    expect(labelsOf(ticks)).toEqual(['Sat', 'Sun', 'Mon']);
    expect(ticks.slice(1).map(({ timeMs }, index) => (timeMs - ticks[index].timeMs) / HOUR_MS)).toEqual(
      lengths,
    );
  });

  it('labels weeks with dates', () => {
    const ticks = timeTicks({ fromMs: START, toMs: START + 40 * DAY_MS }, 'UTC', US_UNITS, 4);
    expect(labelsOf(ticks)).toEqual(['Jul 2', 'Jul 12', 'Jul 22', 'Aug 1']);
  });

  it("reads out a value with the sources' range, and a gap as unknown", () => {
    const chart = { ...chartOf('temperature', [20, null]), band: [{ timeMs: START, low: 15, high: 25 }] };
    expect(readChart(chart, START, US_UNITS).spoken).toBe(
      'Wed 12 AM, Reading 68 degrees, Sources 59° to 77°',
    );
    expect(readChart(chart, START + HOUR_MS, US_UNITS).spoken).toBe('Wed 1 AM, Reading unknown');
  });
});
