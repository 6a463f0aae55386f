import * as z from 'zod';
import { formatTime } from '@/core/format/time';
import type { Zone } from '@/core/format/zone';
import { appLink } from '@/core/links';
import { clamp } from '@/core/numbers';
import {
  MINUTES_REFRESH_MS,
  minutesLeft,
  precipitationKindSchema,
  STRENGTH_FROM_MM_HR,
  WET_MM_HR,
  type NextHour,
} from '@/core/precipitation/minutes';
import { timingPhrase, timingSentence } from '@/core/precipitation/sentences';
import { precipitationTiming } from '@/core/precipitation/timing';
import { MINUTE_MS } from '@/core/time';
import type { Units } from '@/core/units/units';

export const LIVE_ACTIVITY_NAME = 'PetrelPrecipitation';
export const TALLEST_BAR = 8;
export const UNKNOWN_BAR = -1;

/** How long a countdown may stand at zero, waiting for the next update. */
const COUNTDOWN_GRACE_MS = 2 * MINUTE_MS;

/** All that the Live Activity and Android's ongoing notification show. The phone and the server both make it. */
export const liveContentSchema = z.object({
  version: z.literal(1),
  place: z.string(),
  url: z.string(),
  kind: precipitationKindSchema,
  /** "Rain starts in 12 min", as it read when it was made. */
  sentence: z.string(),
  /** The sentence up to its countdown, which the system runs. */
  words: z.string(),
  countdownTo: z.number().optional(),
  /** One a minute: 0 when dry, up to TALLEST_BAR, or UNKNOWN_BAR. */
  bars: z.array(z.int()),
  /** Clock times at the bar's start, middle and end. */
  ticks: z.array(z.string()),
  madeAt: z.number(),
  staleAt: z.number(),
  staleWords: z.string(),
});
export type LiveContent = z.infer<typeof liveContentSchema>;

function barOf(intensityMmHr: number | null): number {
  if (intensityMmHr === null) return UNKNOWN_BAR;
  if (intensityMmHr < WET_MM_HR) return 0;
  return clamp(
    Math.round(TALLEST_BAR * Math.sqrt(intensityMmHr / STRENGTH_FROM_MM_HR.heavy)),
    1,
    TALLEST_BAR,
  );
}

interface Reader {
  place: { name: string };
  /** The phone's, since the times stand beside its clock. */
  zone: Zone;
  units: Units;
}

export function liveContent(nextHour: NextHour, { place, zone, units }: Reader, nowMs: number): LiveContent {
  const timing = precipitationTiming(nextHour, nowMs);
  const { words, countdownTo } = timingPhrase(timing, nowMs);
  const bars = minutesLeft(nextHour.minutely, nowMs).map(({ intensityMmHr }) => barOf(intensityMmHr));
  return {
    version: 1,
    place: place.name,
    // Forecast opens on the active place, which is the one that it follows.
    url: appLink('/'),
    kind: timing.kind ?? 'rain',
    sentence: timingSentence(timing, nowMs),
    words,
    ...(countdownTo !== null && { countdownTo }),
    bars,
    ticks: [0, 0.5, 1].map((share) => formatTime(nowMs + share * bars.length * MINUTE_MS, zone, units)),
    madeAt: nowMs,
    staleAt: Math.min(nowMs + 2 * MINUTES_REFRESH_MS, (countdownTo ?? Infinity) + COUNTDOWN_GRACE_MS),
    staleWords: `Out of date. Updated ${formatTime(nowMs, zone, units)}`,
  };
}
