import type { MetricId } from '@/core/forecast/metrics';
import type { ForecastSnapshot } from '@/core/forecast/snapshot';
import { weatherAt, type WeatherAt } from '@/core/forecast/timeline';
import { formatDay, formatHour } from '@/core/format/time';
import { daysBetween, localDate, localTime } from '@/core/format/zone';
import type { Units } from '@/core/units/units';
import { formatMetric } from './metric-display';

/** A place's weather as one person sees it at one moment: what every card and sentence is made from. */
export interface Outlook extends WeatherAt {
  snapshot: ForecastSnapshot;
  nowMs: number;
  units: Units;
  timeZone: string;
  /** The date at the place. */
  today: string;
}

export const outlookOf = (snapshot: ForecastSnapshot, nowMs: number, units: Units): Outlook => ({
  ...weatherAt(snapshot, nowMs),
  snapshot,
  nowMs,
  units,
  timeZone: snapshot.timeZone,
  today: localDate(nowMs, snapshot.timeZone),
});

/** "40 mph" */
export const sayValue = ({ units }: Outlook, metric: MetricId, value: number | null | undefined): string =>
  formatMetric(metric, value, units).text;

/** People count the hours before this as tonight. */
const MORNING_FROM_HOUR = 5;

/** "3 PM", "9 AM tomorrow". No line breaks inside the time. */
export function sayHour({ timeZone, units, today, nowMs }: Outlook, timeMs: number): string {
  const time = formatHour(timeMs, timeZone, units).replace(' ', '\u00A0');
  const { date, hour } = localTime(timeMs, timeZone);
  const isTonight = hour < MORNING_FROM_HOUR && localTime(nowMs, timeZone).hour >= MORNING_FROM_HOUR;
  return date > today && !isTonight ? `${time} tomorrow` : time;
}

/** "around 3 PM", or "this hour" for the one under way. */
export const sayAround = (outlook: Outlook, timeMs: number): string =>
  timeMs <= outlook.nowMs ? 'this hour' : `around ${sayHour(outlook, timeMs)}`;

/** "today", "tomorrow", "on Saturday" */
export function sayDay({ today }: Outlook, date: string): string {
  const name = formatDay(date, today, 'long');
  return Math.abs(daysBetween(today, date)) <= 1 ? name.toLowerCase() : `on ${name}`;
}

/** What follows "the next": "hour", "6 hours". */
export const sayHours = (count: number): string => (count === 1 ? 'hour' : `${count} hours`);
