import * as z from 'zod';
import { wrapDegrees, wrapLongitude } from '@/core/geo';
import { clamp, lerp, roundTo } from '@/core/numbers';

interface Metric {
  name: string;
  /** The unit that it is stored and sent in. */
  unit: string;
  /**
   * `level` and `angle` are read at their time and move smoothly to the next hour.
   * `amount` and `chance` cover the hour that starts at their time; only amounts add up.
   */
  kind: 'level' | 'angle' | 'amount' | 'chance';
  decimals: number;
  /** A source's value outside this range is a fault, and counts as unknown. */
  range: readonly [low: number, high: number];
}

export const METRICS = {
  tempC: { name: 'Temperature', unit: '°C', kind: 'level', decimals: 1, range: [-95, 65] },
  feelsC: { name: 'Feels like', unit: '°C', kind: 'level', decimals: 1, range: [-130, 90] },
  dewC: { name: 'Dew point', unit: '°C', kind: 'level', decimals: 1, range: [-100, 40] },
  humidity: { name: 'Humidity', unit: '%', kind: 'level', decimals: 0, range: [0, 100] },
  windKph: { name: 'Wind', unit: 'km/h', kind: 'level', decimals: 1, range: [0, 400] },
  gustKph: { name: 'Gusts', unit: 'km/h', kind: 'level', decimals: 1, range: [0, 500] },
  windDeg: { name: 'Wind direction', unit: '°', kind: 'angle', decimals: 0, range: [0, 360] },
  pressureMb: { name: 'Pressure', unit: 'mb at sea level', kind: 'level', decimals: 1, range: [860, 1090] },
  cloud: { name: 'Cloud cover', unit: '%', kind: 'level', decimals: 0, range: [0, 100] },
  visKm: { name: 'Visibility', unit: 'km', kind: 'level', decimals: 1, range: [0, 400] },
  uv: { name: 'UV index', unit: 'index', kind: 'level', decimals: 1, range: [0, 25] },
  popPct: { name: 'Chance of precipitation', unit: '%', kind: 'chance', decimals: 0, range: [0, 100] },
  precipMm: { name: 'Precipitation', unit: 'mm of water', kind: 'amount', decimals: 2, range: [0, 400] },
  snowMm: { name: 'Snow', unit: 'mm of depth', kind: 'amount', decimals: 1, range: [0, 1000] },
  aqi: { name: 'Air quality index', unit: 'US EPA index', kind: 'level', decimals: 0, range: [0, 9000] },
  pm25: { name: 'Fine particles', unit: 'µg/m³', kind: 'level', decimals: 1, range: [0, 5000] },
  smokeUgM3: { name: 'Smoke', unit: 'µg/m³', kind: 'level', decimals: 1, range: [0, 50_000] },
} as const satisfies Record<string, Metric>;

export type MetricId = keyof typeof METRICS;
export const METRIC_IDS = Object.keys(METRICS) as MetricId[];
export const metricIdSchema = z.enum(METRIC_IDS);

/** Every metric at one time. Null is unknown. */
export type Readings = Record<MetricId, number | null>;

/** Copying this gives an object its final shape at once, which is several times faster than growing one. */
const UNKNOWN = Object.fromEntries(METRIC_IDS.map((metric) => [metric, null]));

export function byMetric<T>(valueOf: (metric: MetricId) => T): Record<MetricId, T> {
  const values = { ...UNKNOWN } as Record<MetricId, T>;
  for (const metric of METRIC_IDS) values[metric] = valueOf(metric);
  return values;
}

export function isPlausible(metric: MetricId, value: number): boolean {
  const { range } = METRICS[metric];
  return value >= range[0] && value <= range[1];
}

/** A value as it is sent: in range and rounded, with NaN as null. */
export function tidy(metric: MetricId, value: number | null): number | null {
  if (value === null || Number.isNaN(value)) return null;
  const { kind, decimals, range } = METRICS[metric];
  if (kind === 'angle') return wrapDegrees(Math.round(value));
  return roundTo(clamp(value, range[0], range[1]), decimals);
}

/** The value `share` of the way from one hour to the next. */
export function between(metric: MetricId, from: number | null, to: number | null, share: number) {
  const { kind } = METRICS[metric];
  if (kind === 'amount' || kind === 'chance' || to === null) return from;
  if (from === null) return share > 0 ? to : null;
  return kind === 'angle' ? wrapDegrees(from + wrapLongitude(to - from) * share) : lerp(from, to, share);
}
