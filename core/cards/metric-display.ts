import type { MetricId } from '@/core/forecast/metrics';
import { formatQuantity, type FormattedQuantity } from '@/core/format/quantity';
import type { ColorScale } from '@/core/scales/scale';
import { SCALES } from '@/core/scales/scales';
import type { Quantity } from '@/core/units/quantities';
import type { Units } from '@/core/units/units';

interface MetricDisplay {
  /** Short enough for a column or a pill. */
  label: string;
  quantity: Quantity;
  scale?: ColorScale;
  /** Whether it is charted as a bar for each hour, rather than a curve. */
  bars?: boolean;
  /** Values that its axis always includes, so that a quiet day looks quiet. */
  axisIncludes?: readonly number[];
  /** The least range that its axis spans, for the same reason. */
  axisSpan?: number;
}

const temperature = { quantity: 'temperature', scale: SCALES.temperature, axisSpan: 6 } as const;
const percent = { quantity: 'percent', axisIncludes: [0, 100] } as const;
const wind = { quantity: 'wind', scale: SCALES.wind, axisIncludes: [0, 24] } as const;

/** How each of the forecast's metrics is shown. */
export const METRIC_DISPLAY: Record<MetricId, MetricDisplay> = {
  tempC: { label: 'Temperature', ...temperature },
  feelsC: { label: 'Feels like', ...temperature },
  dewC: { label: 'Dew point', ...temperature },
  humidity: { label: 'Humidity', ...percent, scale: SCALES.humidity },
  windKph: { label: 'Wind', ...wind },
  gustKph: { label: 'Gusts', ...wind },
  windDeg: { label: 'From', quantity: 'angle' },
  pressureMb: { label: 'Pressure', quantity: 'pressure', scale: SCALES.pressure, axisSpan: 12 },
  cloud: { label: 'Clouds', ...percent, scale: SCALES.clouds, bars: true },
  visKm: { label: 'Visibility', quantity: 'distance', scale: SCALES.visibility, axisIncludes: [0, 16] },
  uv: { label: 'UV', quantity: 'index', scale: SCALES.uv, axisIncludes: [0, 6] },
  popPct: { label: 'Chance', ...percent },
  precipMm: { label: 'Amount', quantity: 'rain', scale: SCALES.rain, bars: true, axisIncludes: [0, 1] },
  snowMm: { label: 'Snow', quantity: 'snow', bars: true, axisIncludes: [0, 10] },
  aqi: { label: 'AQI', quantity: 'index', scale: SCALES.aqi, bars: true, axisIncludes: [0, 100] },
  pm25: { label: 'PM2.5', quantity: 'concentration', axisIncludes: [0, 20] },
  smokeUgM3: { label: 'Smoke', quantity: 'concentration', scale: SCALES.smoke, axisIncludes: [0, 20] },
};

export const formatMetric = (
  metric: MetricId,
  value: number | null | undefined,
  units: Units,
): FormattedQuantity => formatQuantity(METRIC_DISPLAY[metric].quantity, value, units);

/** Even wet snow lies this many times deeper than its water. Any less, and most of what falls is rain. */
const LEAST_SNOW_RATIO = 4;

export const isMostlySnow = (waterMm: number | null, snowMm: number | null): boolean =>
  Boolean(snowMm && snowMm >= LEAST_SNOW_RATIO * (waterMm ?? 0));
