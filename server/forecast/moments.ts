import { conditionCode } from '@/core/forecast/condition-codes';
import { hasHeatIndex, humidityFrom } from '@/core/forecast/formulas';
import { byMetric, type MetricId, type Readings } from '@/core/forecast/metrics';
import { clamp } from '@/core/numbers';
import { HOUR_MS } from '@/core/time';
import { hourValue, indexAt, orNull, valueAt, type HourlySeries } from './series';

/** The weather at one time, before rounding. */
export interface Moment {
  timeMs: number;
  values: Readings;
  condCode: number | null;
}

/** How far a measurement lay from the blend. The difference holds for an hour and then fades. */
export interface Correction {
  metric: MetricId;
  offset: number;
  atMs: number;
  fadeHours: number;
}

function remainingShare({ atMs, fadeHours }: Correction, timeMs: number): number {
  const faded = clamp(((timeMs - atMs) / HOUR_MS - 1) / fadeHours, 0, 1);
  return 1 - faded * faded * (3 - 2 * faded);
}

/** Metrics are blended and corrected apart, which can leave them at odds. */
export function reconcile(values: Readings): Readings {
  const { tempC, feelsC, dewC, windKph, gustKph } = values;
  if (tempC !== null && dewC !== null) {
    values.dewC = Math.min(dewC, tempC);
    values.humidity = humidityFrom(tempC, values.dewC);
  }
  if (tempC !== null && feelsC !== null && !hasHeatIndex(tempC)) values.feelsC = Math.min(feelsC, tempC);
  if (windKph !== null && gustKph !== null) values.gustKph = Math.max(gustKph, windKph);
  return values;
}

export function momentAt(blend: HourlySeries, timeMs: number, corrections: Correction[] = []): Moment {
  const index = indexAt(blend, timeMs);
  const values =
    timeMs % HOUR_MS === 0
      ? byMetric((metric) => orNull(blend.columns[metric]?.[index]))
      : byMetric((metric) => valueAt(blend, metric, timeMs));
  for (const correction of corrections) {
    const share = remainingShare(correction, timeMs);
    const value = share > 0 ? values[correction.metric] : null;
    if (value !== null) values[correction.metric] = value + share * correction.offset;
  }
  reconcile(values);
  return { timeMs, values, condCode: conditionCode(values, hourValue(blend, 'condCode', timeMs)) };
}
