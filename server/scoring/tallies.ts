import { SCORED_METRICS, type Score, type ScoredMetric } from '@/core/forecast/accuracy';
import { roundTo } from '@/core/numbers';
import { DAY_MS } from '@/core/time';
import { GROSS_ERROR } from '@/server/forecast/anchor';

/** Forecasts are scored apart by how many hours ahead they were made. */
export const LEAD_BANDS = [
  [0, 12],
  [12, 36],
  [36, 84],
  [84, 168],
] as const;

/** Sums over the errors of one source, in one metric and band of lead time. */
export interface Tally {
  sourceId: string;
  metric: ScoredMetric;
  band: number;
  count: number;
  sum: number;
  absoluteSum: number;
  squareSum: number;
}

export type Claimed = Record<string, Partial<Record<ScoredMetric, number>>>;

/** Biases change with the season and with each model upgrade, so old errors count for less. */
const HALF_LIFE_MS = 7 * DAY_MS;

export function faded(tallies: Tally[], ageMs: number): Tally[] {
  const kept = 0.5 ** (Math.max(0, ageMs) / HALF_LIFE_MS);
  return tallies.map((tally) => ({
    ...tally,
    count: tally.count * kept,
    sum: tally.sum * kept,
    absoluteSum: tally.absoluteSum * kept,
    squareSum: tally.squareSum * kept,
  }));
}

/** Adds together the tallies of the same source, metric and band. */
export function merged(tallies: Tally[]): Tally[] {
  const totals = new Map<string, Tally>();
  for (const tally of tallies) {
    const key = `${tally.sourceId} ${tally.metric} ${tally.band}`;
    const total = totals.get(key) ?? { ...tally, count: 0, sum: 0, absoluteSum: 0, squareSum: 0 };
    total.count += tally.count;
    total.sum += tally.sum;
    total.absoluteSum += tally.absoluteSum;
    total.squareSum += tally.squareSum;
    totals.set(key, total);
  }
  return [...totals.values()];
}

/** What each source forecast for an hour, against what the station then reported. */
export function errorsOf(
  claimed: Claimed,
  observed: Partial<Record<ScoredMetric, number>>,
  leadHours: number,
): Tally[] {
  const band = LEAD_BANDS.findLastIndex(([from]) => leadHours > from);
  return Object.entries(claimed).flatMap(([sourceId, values]) =>
    SCORED_METRICS.flatMap((metric) => {
      const error = (values[metric] ?? NaN) - (observed[metric] ?? NaN);
      if (!(Math.abs(error) < GROSS_ERROR[metric])) return [];
      return {
        sourceId,
        metric,
        band,
        count: 1,
        sum: error,
        absoluteSum: Math.abs(error),
        squareSum: error ** 2,
      };
    }),
  );
}

export function scoresOf(tallies: Tally[], sourceId: string): Score[] {
  return SCORED_METRICS.flatMap((metric) =>
    LEAD_BANDS.flatMap(([from, to], band): Score[] => {
      const tally = tallies.find(
        (each) => each.sourceId === sourceId && each.metric === metric && each.band === band,
      );
      if (!tally || Math.round(tally.count) < 1) return [];
      const { count, sum, absoluteSum } = tally;
      const [meanError, bias] = [roundTo(absoluteSum / count, 2), roundTo(sum / count, 2)];
      return [{ metric, leadHours: [from, to], meanError, bias, reports: Math.round(count) }];
    }),
  );
}
