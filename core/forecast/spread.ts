import * as z from 'zod';
import { HOUR_MS } from '@/core/time';
import { metricIdSchema, type MetricId } from './metrics';
import { creditSchema, type Day } from './snapshot';

/** GET /v1/forecast/sources: each source alone, hour by hour from `startsAt`. */
export const sourceSeriesSchema = z.object({
  startsAt: z.iso.datetime(),
  sources: z.array(
    creditSchema.extend({
      issuedAt: z.iso.datetime(),
      values: z.partialRecord(metricIdSchema, z.array(z.number().nullable())),
    }),
  ),
});
export type SourceSeries = z.infer<typeof sourceSeriesSchema>;

export interface SpreadPoint {
  timeMs: number;
  low: number;
  high: number;
}

/** The band between the lowest and the highest source, for the hours that two or more cover. */
export function sourceRange({ startsAt, sources }: SourceSeries, metric: MetricId): SpreadPoint[] {
  const columns = sources.map(({ values }) => values[metric] ?? []);
  const length = Math.max(0, ...columns.map((column) => column.length));
  const startMs = Date.parse(startsAt);
  return Array.from({ length }).flatMap((_, index) => {
    const known = columns.flatMap((column) => column[index] ?? []);
    if (known.length < 2) return [];
    return { timeMs: startMs + index * HOUR_MS, low: Math.min(...known), high: Math.max(...known) };
  });
}

export type SpreadFigure = keyof Day['spread'];

interface Disagreement {
  day: Day;
  figure: SpreadFigure;
  low: number;
  high: number;
}

/** When a gap between sources would change what someone wears, carries or covers. Gravest first. */
const CHANGES_PLANS: Record<SpreadFigure, (low: number, high: number) => boolean> = {
  precipMm: (low, high) => (low < 0.5 && high >= 3) || (high - low >= 10 && high >= 2 * low),
  minC: (low, high) => high - low >= 5 || (low <= -1 && high >= 2),
  maxC: (low, high) => high - low >= 5,
  windKph: (low, high) => high >= 35 && high - low >= 20,
};

/** The first of these days on which the sources differ enough, in one of `figures`, to change plans. */
export function firstDisagreement(
  days: Day[],
  figures = Object.keys(CHANGES_PLANS) as SpreadFigure[],
): Disagreement | null {
  for (const day of days) {
    for (const figure of figures) {
      const spread = day.spread[figure];
      if (spread && CHANGES_PLANS[figure](...spread)) return { day, figure, low: spread[0], high: spread[1] };
    }
  }
  return null;
}
