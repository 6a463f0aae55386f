import { aqiFromOzone, aqiFromPm25 } from '@/core/air/aqi';
import { columnOf, type HourlySeries } from '@/server/forecast/series';

const NOWCAST_HOURS = 12;
const OZONE_HOURS = 8;

/** The mean of the known hours up to this one, each counting `decay` times as much as the next. */
function recentMean(column: Float32Array, hour: number, hours: number, decay = 1): number {
  let sum = 0;
  let total = 0;
  for (let earlier = Math.max(0, hour + 1 - hours); earlier <= hour; earlier++) {
    const value = column[earlier] ?? NaN;
    if (Number.isNaN(value)) continue;
    sum = sum * decay + value;
    total = total * decay + 1;
  }
  return sum / total;
}

/** The EPA's NowCast: a mean that leans on the latest hours, the more so the faster the air changes. */
function nowCast(pm25: Float32Array, hour: number): number {
  let lowest = Infinity;
  let highest = 0;
  for (let earlier = Math.max(0, hour + 1 - NOWCAST_HOURS); earlier <= hour; earlier++) {
    const value = pm25[earlier] ?? NaN;
    if (value < lowest) lowest = value;
    if (value > highest) highest = value;
  }
  return recentMean(pm25, hour, NOWCAST_HOURS, Math.max(0.5, lowest / highest || 0));
}

/** Gives a model's series its index, from its hourly PM2.5 and, where it has any, ozone. */
export function addAirIndex(series: HourlySeries, ozonePpb?: Float32Array): void {
  const { pm25 } = series.columns;
  if (!pm25) return;
  const [overall, ofParticles] = [columnOf(series, 'aqi'), columnOf(series, 'pm25Aqi')];
  for (let hour = 0; hour < series.hours; hour++) {
    if (Number.isNaN(pm25[hour])) continue;
    const particles = aqiFromPm25(nowCast(pm25, hour));
    overall[hour] = ofParticles[hour] = particles;
    if (!ozonePpb || Number.isNaN(ozonePpb[hour])) continue;
    const ozone = aqiFromOzone(recentMean(ozonePpb, hour, OZONE_HOURS));
    columnOf(series, 'ozoneAqi')[hour] = ozone;
    overall[hour] = Math.max(particles, ozone);
  }
}
