import { MINUTE_MS } from '@/core/time';

/** `aside` is a screen opened over the tabs, or another app. */
export type Whereabouts = 'map' | 'aside' | 'another-tab';

/** One stay on the Map. Its playhead and tapped spot last as long as `count` does. */
export interface Visit {
  count: number;
  /** Until when it can be resumed. Null while the user is on the Map. */
  endsMs: number | null;
}

export const FIRST_VISIT: Visit = { count: 1, endsMs: null };
const LONGEST_ASIDE_MS = 5 * MINUTE_MS;

export function nextVisit(visit: Visit, whereabouts: Whereabouts, nowMs: number): Visit {
  const { count, endsMs } = visit;
  if (whereabouts === 'another-tab') return endsMs === -Infinity ? visit : { count, endsMs: -Infinity };
  if (whereabouts === 'aside') return endsMs === null ? { count, endsMs: nowMs + LONGEST_ASIDE_MS } : visit;
  return endsMs === null ? visit : { count: nowMs > endsMs ? count + 1 : count, endsMs: null };
}
