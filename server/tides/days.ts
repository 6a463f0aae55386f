import moment from 'moment-timezone';
import type { TideDay } from '@/core/tides/prediction';
import type { TideStation } from '@/core/tides/station';
import { toIso } from '@/core/time';
import { calendarDays } from '@/server/forecast/calendar';
import type { Span } from './source';

/** Calendar days at a station, from a date or from the day that holds a time. */
export function daysAt(
  station: TideStation,
  first: string | number,
  count: number,
): { days: TideDay[]; span: Span } {
  const days = calendarDays(station, station.timeZone, moment.tz(first, station.timeZone).valueOf(), count);
  return {
    days: days.map(({ date, startMs, endMs, sky }) => ({
      date,
      startsAt: toIso(startMs),
      endsAt: toIso(endMs),
      ...sky,
    })),
    span: { fromMs: days[0]!.startMs, toMs: days.at(-1)!.endMs },
  };
}
