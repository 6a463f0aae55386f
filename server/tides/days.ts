import moment from 'moment-timezone';
import type { TideDay } from '@/core/tides/prediction';
import type { TideStation } from '@/core/tides/station';
import { toIso } from '@/core/time';
import type { Span } from './source';

/** Calendar days at a station, from a date or from the day that holds a time. */
export function daysAt(
  station: TideStation,
  first: string | number,
  count: number,
): { days: TideDay[]; span: Span } {
  const midnight = (days: number) => moment.tz(first, station.timeZone).add(days, 'days').startOf('day');
  const days = Array.from({ length: count }, (_, index) => ({
    date: midnight(index).format('YYYY-MM-DD'),
    startsAt: toIso(+midnight(index)),
    endsAt: toIso(+midnight(index + 1)),
  }));
  return { days, span: { fromMs: +midnight(0), toMs: +midnight(count) } };
}
