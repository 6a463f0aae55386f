import { byMetric, tidy } from '@/core/forecast/metrics';
import type { Hour, HourColumns } from '@/core/forecast/snapshot';
import { isSunUp, isSunUpAtEach } from '@/core/forecast/sun';
import type { Coordinates } from '@/core/geo';
import { toIso } from '@/core/time';
import type { Moment } from './moments';

export const asHour = ({ timeMs, values, condCode }: Moment, point: Coordinates): Hour => ({
  time: toIso(timeMs),
  ...byMetric((metric) => tidy(metric, values[metric])),
  condCode,
  isDay: isSunUp(point, timeMs),
});

export const upToLastKnown = (column: (number | null)[]) =>
  column.slice(0, column.findLastIndex((value) => value !== null) + 1);

export const asColumns = (hours: Moment[], startMs: number, point: Coordinates): HourColumns => ({
  startsAt: toIso(startMs),
  ...byMetric((metric) => upToLastKnown(hours.map(({ values }) => tidy(metric, values[metric])))),
  condCode: upToLastKnown(hours.map(({ condCode }) => condCode)),
  isDay: isSunUpAtEach(
    point,
    hours.map(({ timeMs }) => timeMs),
  ).map(Number),
});
