import { between, type MetricId } from '@/core/forecast/metrics';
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

const MOST_HOURS = 14 * 24;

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
