import { between, isPlausible, type MetricId } from '@/core/forecast/metrics';
import { sunHeightDeg } from '@/core/forecast/sun';
import { toRadians, type Coordinates } from '@/core/geo';
import { HOUR_MS } from '@/core/time';
import { columnOf, hoursWithin, indexAt, type HourlySeries, type Span } from './series';

type Reported = number | null | undefined;

const LONGEST_BRIDGED_HOURS = 6;

const isUsable = (field: MetricId | 'condCode', value: Reported): value is number =>
  typeof value === 'number' && (field === 'condCode' || isPlausible(field, value));

/** Gives every hour of a span the same value. */
export function hold(series: HourlySeries, field: MetricId | 'condCode', span: Span, value: Reported): void {
  if (isUsable(field, value)) hoursWithin(series, columnOf(series, field), span).fill(value);
}

/** Divides a span's total evenly among its hours. */
export function shareOut(series: HourlySeries, metric: MetricId, span: Span, total: Reported): void {
  hold(series, metric, span, ((total ?? NaN) * HOUR_MS) / (span.endMs - span.startMs));
}

/** Under an even sky, the UV index follows this power of the sine of the sun's height. */
const UV_POWER = 2.42;

/** Gives a span's hours the UV that follows the sun and has this mean. A line between means would flatten noon. */
export function shapeUv(series: HourlySeries, point: Coordinates, span: Span, mean: Reported): void {
  if (!isUsable('uv', mean)) return;
  const hours = hoursWithin(series, columnOf(series, 'uv'), span).fill(0);
  if (mean === 0) return;
  const strengths = Array.from({ length: hours.length + 1 }, (_, hour) => {
    const heightDeg = Math.max(0, sunHeightDeg(point, span.startMs + hour * HOUR_MS));
    return Math.sin(toRadians(heightDeg)) ** UV_POWER;
  });
  const dose = strengths.reduce((sum, strength) => sum + strength) - (strengths[0]! + strengths.at(-1)!) / 2;
  if (dose > 0) hours.set(hours.map((_, hour) => (mean * hours.length * strengths[hour]!) / dose));
}

/** Draws a line through steps that are up to six hours apart, oldest first. */
export function trace<Step extends { time: number }>(
  series: HourlySeries,
  metric: MetricId,
  steps: Step[],
  read: (step: Step) => Reported,
): void {
  let column: Float32Array | undefined;
  let [lastIndex, lastValue] = [-Infinity, NaN];
  for (const step of steps) {
    const value = read(step);
    if (!isUsable(metric, value)) continue;
    column ??= columnOf(series, metric);
    const index = indexAt(series, step.time);
    const gap = index - lastIndex;
    column[index] = value;
    for (let back = 1; back < gap && gap <= LONGEST_BRIDGED_HOURS; back++)
      column[index - back] = between(metric, value, lastValue, back / gap) ?? NaN;
    lastIndex = index;
    lastValue = value;
  }
}

/** Bends a span's temperatures until they touch the high or the low that the source states for it. */
export function reachExtreme(
  series: HourlySeries,
  span: Span,
  { highC, lowC }: { highC?: Reported; lowC?: Reported },
) {
  const { tempC, feelsC } = series.columns;
  if (!tempC) return;
  const temps = hoursWithin(series, tempC, span);
  if (temps.length < 2 || temps.length * HOUR_MS < span.endMs - span.startMs) return;

  const [warmest, coldest] = [Math.max(...temps), Math.min(...temps)];
  const above = isUsable('tempC', highC) ? highC - warmest : 0;
  const below = isUsable('tempC', lowC) ? coldest - lowC : 0;
  if (!(Math.max(above, below) > 0.05)) return;

  const [target, sign] = above > below ? [warmest + above, 1] : [coldest - below, -1];
  const arch = (index: number) => Math.sin((Math.PI * index) / temps.length);
  const height = sign * Math.min(...temps.map((temp, index) => Math.abs(target - temp) / arch(index)));
  for (const hours of feelsC ? [temps, hoursWithin(series, feelsC, span)] : [temps])
    hours.set(hours.map((value, index) => value + height * arch(index)));
}
