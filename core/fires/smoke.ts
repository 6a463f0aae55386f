import * as z from 'zod';
import { HOUR_MS } from '@/core/time';
import { polygonsSchema } from '@/core/shapes';

/** Lightest first. */
export const smokeDensitySchema = z.enum(['light', 'medium', 'heavy']);
export type SmokeDensity = z.infer<typeof smokeDensitySchema>;

/** Smoke seen from a satellite, at any height: neither air quality nor a forecast. */
export const smokeSightingSchema = z.object({ density: smokeDensitySchema, observedAt: z.iso.datetime() });
export type SmokeSighting = z.infer<typeof smokeSightingSchema>;

export const observedSmokeSchema = z.object({
  /** Lightest first, so that the heaviest is drawn on top. */
  plumes: z.array(smokeSightingSchema.extend({ outline: polygonsSchema })),
  checkedAt: z.iso.datetime(),
});

/** From here up, smoke alone takes the air out of the EPA's "Good". */
const NOTICEABLE_UG_M3 = 10;
/** Smoke depends on what the fires do next, which no model knows for longer. */
const HOURS_AHEAD = 48;
/** A shorter gap is a lull. */
const CLEAR_HOURS = 3;

export interface SmokeOutlook {
  /** The hours that the model covers, from the one under way. */
  hours: { timeMs: number; ugM3: number }[];
  /** The first smoky spell. `arrivesMs` is null when it is here now, and `clearsMs` when it outlasts the model. */
  spell: { arrivesMs: number | null; clearsMs: number | null; peakUgM3: number } | null;
  /** Smoke that comes back after that. */
  later?: { arrivesMs: number; peakUgM3: number };
}

/** When smoke should reach the ground and clear. Null where no model covers the present hour. */
export function smokeOutlook(
  forecast: { timeMs: number; smokeUgM3: number | null }[],
  nowMs: number,
): SmokeOutlook | null {
  const hours: SmokeOutlook['hours'] = [];
  for (const { timeMs, smokeUgM3 } of forecast
    .filter((hour) => hour.timeMs + HOUR_MS > nowMs)
    .slice(0, HOURS_AHEAD)) {
    if (smokeUgM3 === null) break;
    hours.push({ timeMs, ugM3: smokeUgM3 });
  }
  if (hours.length === 0) return null;

  const isClear = ({ ugM3 }: { ugM3: number }) => ugM3 < NOTICEABLE_UG_M3;
  const start = hours.findIndex((hour) => !isClear(hour));
  if (start < 0) return { hours, spell: null };
  const end = hours.findIndex(
    (_, index) =>
      index > start && hours.slice(index, index + CLEAR_HOURS).filter(isClear).length === CLEAR_HOURS,
  );
  const smoky = hours.slice(start, end < 0 ? undefined : end);
  const returning = hours.slice(start + smoky.length).filter((hour) => !isClear(hour));
  const peakOf = (some: typeof hours) => Math.max(...some.map(({ ugM3 }) => ugM3));
  return {
    hours,
    spell: {
      arrivesMs: start === 0 ? null : hours[start]!.timeMs,
      clearsMs: hours[end]?.timeMs ?? null,
      peakUgM3: peakOf(smoky),
    },
    later: returning[0] && { arrivesMs: returning[0].timeMs, peakUgM3: peakOf(returning) },
  };
}
