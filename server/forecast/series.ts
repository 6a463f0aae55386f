import { between, isPlausible, type MetricId } from '@/core/forecast/metrics';
import { clamp } from '@/core/numbers';
import { floorTo, HOUR_MS } from '@/core/time';

/** The two indexes of which `aqi` is the higher. */
export const POLLUTANT_FIELDS = ['pm25Aqi', 'ozoneAqi'] as const;

/** `condCode` holds only what numbers cannot tell: what falls, thunder and fog. */
export type Field = MetricId | (typeof POLLUTANT_FIELDS)[number] | 'condCode';

/** One source's forecast, or the blend of all, on whole UTC hours. NaN is unknown. */
export interface HourlySeries {
  issuedAt: number;
  startMs: number;
  hours: number;
  /** The ground's height as the source has it, where the source is fine enough to know. */
  elevationM: number | null;
  /** The height of a model's smoothed ground, which can be far from the real one. */
  terrainM?: number | null;
  columns: Partial<Record<Field, Float32Array>>;
}

export interface Span {
  startMs: number;
  endMs: number;
}

type Maybe = number | null | undefined;

const MOST_HOURS = 14 * 24;
const LONGEST_BRIDGED_HOURS = 6;

export function emptySeries(issuedAt: number, span: Span, elevationM: number | null = null): HourlySeries {
  const startMs = floorTo(span.startMs, HOUR_MS);
  const hours = clamp(Math.ceil((span.endMs - startMs) / HOUR_MS), 0, MOST_HOURS);
  return { issuedAt, startMs, hours, elevationM, columns: {} };
}

export const columnOf = (series: HourlySeries, field: Field): Float32Array =>
  (series.columns[field] ??= new Float32Array(series.hours).fill(NaN));

export const seriesBytes = ({ hours, columns }: HourlySeries): number =>
  Object.keys(columns).length * (hours * Float32Array.BYTES_PER_ELEMENT + 200);

export const indexAt = ({ startMs }: HourlySeries, timeMs: number): number =>
  Math.floor((timeMs - startMs) / HOUR_MS);

export const orNull = (value: number | undefined): number | null =>
  value === undefined || Number.isNaN(value) ? null : value;

/** The value of the hour that holds this time. */
export const hourValue = (series: HourlySeries, field: Field, timeMs: number): number | null =>
  orNull(series.columns[field]?.[indexAt(series, timeMs)]);

/** The value at this very minute. */
export const valueAt = (series: HourlySeries, metric: MetricId, timeMs: number): number | null =>
  between(
    metric,
    hourValue(series, metric, timeMs),
    hourValue(series, metric, timeMs + HOUR_MS),
    (timeMs % HOUR_MS) / HOUR_MS,
  );

const firstIndexFrom = ({ startMs }: HourlySeries, timeMs: number) =>
  Math.max(0, Math.ceil((timeMs - startMs) / HOUR_MS));

/** A view of the hours that start within a span. */
export const hoursWithin = (series: HourlySeries, column: Float32Array, { startMs, endMs }: Span) =>
  column.subarray(firstIndexFrom(series, startMs), firstIndexFrom(series, endMs));

const isUsable = (field: MetricId | 'condCode', value: Maybe): value is number =>
  typeof value === 'number' && (field === 'condCode' || isPlausible(field, value));

/** Gives every hour of a span the same value. */
export function hold(series: HourlySeries, field: MetricId | 'condCode', span: Span, value: Maybe): void {
  if (isUsable(field, value)) hoursWithin(series, columnOf(series, field), span).fill(value);
}

/** Divides a span's total evenly among its hours. */
export function shareOut(series: HourlySeries, metric: MetricId, span: Span, total: Maybe): void {
  hold(series, metric, span, ((total ?? NaN) * HOUR_MS) / (span.endMs - span.startMs));
}

/** Draws a line through steps that are up to six hours apart, oldest first. */
export function trace<Step extends { time: number }>(
  series: HourlySeries,
  metric: MetricId,
  steps: Step[],
  read: (step: Step) => Maybe,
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
  { highC, lowC }: { highC?: Maybe; lowC?: Maybe },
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
