import { METRIC_IDS, tidy, type MetricId } from '@/core/forecast/metrics';
import type { Credit, SnapshotPart, SourceUse } from '@/core/forecast/snapshot';
import type { SourceSeries } from '@/core/forecast/spread';
import { floorTo, HOUR_MS, toIso } from '@/core/time';
import { FORECAST_DAYS, type CellOutlook } from './outlook';
import { hourValue, indexAt } from './series';
import { upToLastKnown } from './wire';

/** Each source in an outlook, with the metrics that it forecasts from now on. */
function contributions({ answers }: CellOutlook, credits: Credit[], nowMs: number) {
  return answers.flatMap(({ sourceId, series }) => {
    const credit = credits.find(({ id }) => id === sourceId);
    const nowHour = Math.max(0, indexAt(series, nowMs));
    const metrics = METRIC_IDS.filter(
      (metric) => (series.columns[metric]?.findLastIndex((value) => !Number.isNaN(value)) ?? -1) >= nowHour,
    );
    return credit && metrics.length > 0 ? { credit, series, metrics } : [];
  });
}

export const sourceUse = (
  credit: Credit,
  issuedAt: number,
  parts: SnapshotPart[],
  metrics: MetricId[],
): SourceUse => ({
  ...credit,
  issuedAt: toIso(issuedAt),
  parts,
  metrics,
});

export const forecastSourceUses = (outlook: CellOutlook, credits: Credit[], nowMs: number): SourceUse[] =>
  contributions(outlook, credits, nowMs).map(({ credit, series, metrics }) => {
    const parts: SnapshotPart[] = metrics.includes('tempC') ? ['current', 'hourly', 'daily'] : [];
    return sourceUse(credit, series.issuedAt, metrics.includes('aqi') ? [...parts, 'aqi'] : parts, metrics);
  });

/** Each source as it was issued, before any weighing or de-biasing. */
export function eachSourceAlone(outlook: CellOutlook, credits: Credit[], nowMs: number): SourceSeries {
  const startMs = floorTo(nowMs, HOUR_MS);
  const times = Array.from({ length: FORECAST_DAYS * 24 }, (_, hour) => startMs + hour * HOUR_MS);
  const sources = contributions(outlook, credits, nowMs).map(({ credit, series, metrics }) => {
    const columnOf = (metric: MetricId) =>
      upToLastKnown(times.map((timeMs) => tidy(metric, hourValue(series, metric, timeMs))));
    const values = Object.fromEntries(metrics.map((metric) => [metric, columnOf(metric)]));
    return { ...credit, issuedAt: toIso(series.issuedAt), values };
  });
  return { startsAt: toIso(startMs), sources };
}
