import { aqiFromOzone, aqiFromPm25 } from '@/core/air/aqi';
import { columnOf, type HourlySeries } from '@/server/forecast/series';

const knownUpTo = (column: Float32Array, hour: number, count: number) =>
  column.subarray(Math.max(0, hour + 1 - count), hour + 1).filter((value) => !Number.isNaN(value));

/** The EPA's NowCast: a mean of 12 hours that leans on the latest, the more so the faster the air changes. */
function nowCast(pm25: Float32Array, hour: number): number {
  const recent = knownUpTo(pm25, hour, 12);
  const decay = Math.max(0.5, Math.min(...recent) / Math.max(...recent) || 0);
  let [sum, total] = [0, 0];
  for (const value of recent) [sum, total] = [sum * decay + value, total * decay + 1];
  return sum / total;
}

function eightHourMean(ozonePpb: Float32Array, hour: number): number {
  const recent = knownUpTo(ozonePpb, hour, 8);
  return recent.reduce((sum, value) => sum + value, 0) / recent.length;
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
    const ozone = aqiFromOzone(eightHourMean(ozonePpb, hour));
    columnOf(series, 'ozoneAqi')[hour] = ozone;
    overall[hour] = Math.max(particles, ozone);
  }
}
