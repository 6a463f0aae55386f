import type { PrecipitationTiming } from '@/core/precipitation/timing';

/**
 * What live precipitation should do. It counts minutes, so it needs radar:
 * without that, one that is showing is left to go stale rather than ended as if it were dry.
 */
export function liveVerdict({ outlook, toTheMinute }: PrecipitationTiming): 'show' | 'end' | 'leave' {
  if (!toTheMinute || outlook === 'unknown') return 'leave';
  return outlook === 'dry' ? 'end' : 'show';
}
