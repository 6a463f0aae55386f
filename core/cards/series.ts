import type { MetricId } from '@/core/forecast/metrics';
import type { Day } from '@/core/forecast/snapshot';
import type { TimedHour } from '@/core/forecast/timeline';

export interface TimedValue {
  timeMs: number;
  value: number | null;
}
export type KnownValue = TimedValue & { value: number };

export interface TimeSpan {
  fromMs: number;
  toMs: number;
}

export const isKnown = <T extends TimedValue>(point: T): point is T & KnownValue => point.value !== null;

export const seriesOf = (hours: TimedHour[], metric: MetricId): TimedValue[] =>
  hours.map((hour) => ({ timeMs: hour.timeMs, value: hour[metric] }));

function extreme(hours: TimedHour[], metric: MetricId, sign: 1 | -1): KnownValue | undefined {
  const [first, ...rest] = seriesOf(hours, metric).filter(isKnown);
  return first && rest.reduce((best, point) => (sign * (point.value - best.value) > 0 ? point : best), first);
}

export const highest = (hours: TimedHour[], metric: MetricId) => extreme(hours, metric, 1);
export const lowest = (hours: TimedHour[], metric: MetricId) => extreme(hours, metric, -1);

/** The hours before the first unknown one: as far as a claim about "the next hours" may reach. */
export function whileKnown(hours: TimedHour[], metric: MetricId | 'condCode'): TimedHour[] {
  const firstUnknown = hours.findIndex((hour) => hour[metric] === null);
  return firstUnknown < 0 ? hours : hours.slice(0, firstUnknown);
}

/** Null when no hour is known. */
export function total(hours: TimedHour[], metric: MetricId): number | null {
  const known = seriesOf(hours, metric).filter(isKnown);
  return known.length > 0 ? known.reduce((sum, { value }) => sum + value, 0) : null;
}

/** A day's one figure for a metric. For temperatures that is the high. */
export const dayValue = (day: Day, metric: MetricId): number | null =>
  metric === 'tempC' ? day.maxC : metric === 'feelsC' ? day.feelsMaxC : day[metric];

/** Undefined for a metric whose days have no low. */
export const dayLow = (day: Day, metric: MetricId): number | null | undefined =>
  metric === 'tempC' ? day.minC : metric === 'feelsC' ? day.feelsMinC : undefined;
