import moment from 'moment-timezone';
import { moonOn } from '@/core/forecast/moon';
import type { Sky } from '@/core/forecast/snapshot';
import { sunOn } from '@/core/forecast/sun';
import type { Coordinates } from '@/core/geo';
import { DAY_MS, floorTo, MINUTE_MS, toIso } from '@/core/time';
import type { Span } from './series';

export interface CalendarDay extends Span {
  date: string;
  sky: Sky;
}

/** Days at a place from today on, cut by moment-timezone's rules, which are newer than Node's. */
export function calendarDays(
  point: Coordinates,
  timeZone: string,
  nowMs: number,
  count: number,
): CalendarDay[] {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new Error(`The time zone ${timeZone} is unknown: update moment-timezone`);
  // A zone counts its minutes westward, and `parse` takes a wall-clock time written as if it were UTC.
  const todayOnWall = floorTo(nowMs - zone.utcOffset(nowMs) * MINUTE_MS, DAY_MS);
  const instantOf = (wallMs: number) => wallMs + zone.parse(wallMs) * MINUTE_MS;

  return Array.from({ length: count }, (_, index) => {
    const wallMs = todayOnWall + index * DAY_MS;
    const span = { startMs: instantOf(wallMs), endMs: instantOf(wallMs + DAY_MS) };
    const sun = sunOn(point, (span.startMs + span.endMs) / 2);
    const moon = moonOn(point, span.startMs, span.endMs);
    return { ...span, date: toIso(wallMs).slice(0, 10), sky: { ...sun, ...moon } };
  });
}
