import { coversTheHour } from '@/core/precipitation/sentences';
import type { PrecipitationTiming } from '@/core/precipitation/timing';
import { HOUR_MS } from '@/core/time';

/** Apple ends a Live Activity after this long. */
export const LONGEST_ACTIVITY_MS = 8 * HOUR_MS;

/**
 * What live precipitation should do. It counts minutes, so it needs radar:
 * without that, one that is showing is left to go stale rather than ended as if it were dry.
 */
export function liveVerdict(timing: PrecipitationTiming, nowMs: number): 'show' | 'end' | 'leave' {
  if (!timing.toTheMinute || timing.outlook === 'unknown') return 'leave';
  if (timing.outlook !== 'dry') return 'show';
  return coversTheHour(timing, nowMs) ? 'end' : 'leave';
}
