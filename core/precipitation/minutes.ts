import * as z from 'zod';
import { floorTo, MINUTE_MS, toIso } from '@/core/time';

export const MINUTES_AHEAD = 60;

/** A minute is wet from this rate. */
export const WET_MM_HR = 0.1;

/** How often anything that shows minutes asks for new ones. */
export const MINUTES_REFRESH_MS = 5 * MINUTE_MS;

export const precipitationKindSchema = z.enum(['rain', 'snow', 'mixed']);
export type PrecipitationKind = z.infer<typeof precipitationKindSchema>;

const minuteSchema = z.object({
  time: z.iso.datetime(),
  intensityMmHr: z.number().nonnegative().nullable().describe('As liquid water; null when unknown'),
  chancePct: z.number().min(0).max(100).nullable(),
  kind: precipitationKindSchema.nullable().describe('Null when dry or unknown'),
});
export type Minute = z.infer<typeof minuteSchema>;
export type MinuteReading = Omit<Minute, 'time'>;

const minuteBasisSchema = z.object({
  source: z.enum(['radar', 'model', 'none']).describe('Only radar is timed to the minute'),
  issuedAt: z.iso.datetime().nullable().describe('When the radar scanned, or the model ran'),
  radarGap: z.enum(['uncovered', 'stale']).nullable().describe('Why radar was not used'),
  motion: z.object({ fromDeg: z.number(), speedKph: z.number() }).nullable(),
});
export type MinuteBasis = z.infer<typeof minuteBasisSchema>;

/** A forecast snapshot has these fields too, so it can stand wherever a `NextHour` is wanted. */
export const nextHourSchema = z.object({
  minutely: z.array(minuteSchema),
  minutelyBasis: minuteBasisSchema,
});
export type NextHour = z.infer<typeof nextHourSchema>;

export const UNKNOWN_MINUTE: MinuteReading = { intensityMmHr: null, chancePct: null, kind: null };

export function minutesFrom(
  firstMinuteMs: number,
  readingAt: (index: number, timeMs: number) => MinuteReading,
): Minute[] {
  return Array.from({ length: MINUTES_AHEAD }, (_, index) => {
    const timeMs = firstMinuteMs + index * MINUTE_MS;
    return { time: toIso(timeMs), ...readingAt(index, timeMs) };
  });
}

export const unknownNextHour = (nowMs: number, radarGap: MinuteBasis['radarGap'] = null): NextHour => ({
  minutely: minutesFrom(floorTo(nowMs, MINUTE_MS), () => UNKNOWN_MINUTE),
  minutelyBasis: { source: 'none', issuedAt: null, radarGap, motion: null },
});

export const firstMinuteOf = ({ minutely: [first] }: NextHour): number =>
  first ? Date.parse(first.time) : 0;

/** The minutes that have not ended yet. */
export const minutesLeft = (minutely: Minute[], nowMs: number): Minute[] =>
  minutely.filter(({ time }) => Date.parse(time) + MINUTE_MS > nowMs);

type Strength = 'light' | 'moderate' | 'heavy';

/** Where each word begins, in mm/h of water, as the American Meteorological Society defines them for rain. */
export const STRENGTH_FROM_MM_HR: Record<Strength, number> = { light: WET_MM_HR, moderate: 2.5, heavy: 7.6 };

export function strengthOf(intensityMmHr: number): Strength {
  if (intensityMmHr >= STRENGTH_FROM_MM_HR.heavy) return 'heavy';
  return intensityMmHr >= STRENGTH_FROM_MM_HR.moderate ? 'moderate' : 'light';
}
