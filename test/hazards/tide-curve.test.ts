import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { estimateCurve, mergeTurns, waterAt } from '@/core/tides/curve';
import { datumName } from '@/core/tides/prediction';
import { describeTurns } from '@/core/tides/words';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@/core/time';
import { METRIC_UNITS } from '@/core/units/units';
import { predictFromHarmonics } from '@/server/sources/harmonics/harmonics';

describe('a curve estimated from highs and lows', () => {
  const turns = [
    { timeMs: 6 * HOUR_MS, heightM: 0.2, type: 'L' },
    { timeMs: 18 * HOUR_MS, heightM: 1.8, type: 'H' },
  ];
  const points = mergeTurns(turns, estimateCurve(turns));

  it('passes halfway between them at half time, slowest near each', () => {
    expect(points.filter(({ type }) => type)).toEqual(turns);
    expect(waterAt(points, 12 * HOUR_MS)).toEqual({ heightM: 1, rising: true });
    expect(waterAt(points, 8 * HOUR_MS).heightM).toBeCloseTo(0.307);
  });

  it('says nothing before the first or after the last', () => {
    expect([waterAt(points, 5 * HOUR_MS), waterAt(points, 19 * HOUR_MS)]).toEqual([null, null]);
  });

  it('falls all the way from any high to the next low', () => {
    const minutes = fc.integer({ min: 1, max: 900 }).map((count) => count * MINUTE_MS);
    fc.assert(
      fc.property(minutes, minutes, fc.integer({ min: 1, max: 1600 }), (startMs, lastsMs, rangeCm) => {
        const ebb = [
          { timeMs: startMs, heightM: rangeCm / 100, type: 'H' },
          { timeMs: startMs + lastsMs, heightM: 0, type: 'L' },
        ];
        const curve = mergeTurns(ebb, estimateCurve(ebb));
        expect(curve).toEqual(curve.toSorted((a, b) => b.heightM - a.heightM));
        expect(waterAt(curve, startMs + lastsMs / 3).rising).toBe(false);
      }),
    );
  });
});

it('gives a low 2.6 m under mean sea level as -0.1 m on a datum 2.5 m under it, and names the datum', () => {
  // S2 has no nodal correction, so its amplitude is the tide's.
  const harmonics = { constituents: [['S2', 2.6, 40]], datum: 'LAT', meanLevelAboveDatumM: 2.5, credit: '' };
  const { turns, datum } = predictFromHarmonics(harmonics, {
    fromMs: Date.UTC(2027, 0),
    toMs: Date.UTC(2027, 0) + DAY_MS,
  });
  expect(turns.find(({ type }) => type === 'L').heightM).toBe(-0.1);
  expect(datumName(datum)).toBe('lowest astronomical tide (LAT)');
});

it('says when the next tides are tomorrow’s', () => {
  const turns = [22, 28].map((hour, index) => ({ timeMs: hour * HOUR_MS, type: 'LH'[index] }));
  const today = { startsAt: toIso(0), endsAt: toIso(DAY_MS) };
  expect(describeTurns(turns, today, { timeZone: 'UTC' }, METRIC_UNITS)).toEqual([
    'Low at 22:00',
    'High at 04:00 tomorrow',
  ]);
});
