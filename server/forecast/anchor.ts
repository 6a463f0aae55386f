import { dryCode } from '@/core/forecast/condition-codes';
import { conditionOf } from '@/core/forecast/conditions';
import { feelsLikeC } from '@/core/forecast/formulas';
import type { MetricId, Readings } from '@/core/forecast/metrics';
import { wrapLongitude } from '@/core/geo';
import { floorTo, HOUR_MS, MINUTE_MS } from '@/core/time';
import { momentAt, reconcile, type Correction, type Moment } from './moments';
import { changeBetween, type CellOutlook } from './outlook';
import { valueAt, type HourlySeries } from './series';
import type { StationReport } from './source';

/** A model's error in pressure lasts much longer than its error in cloud. */
const FADE_HOURS = {
  tempC: 8,
  dewC: 8,
  pressureMb: 12,
  windKph: 3,
  gustKph: 3,
  windDeg: 2,
  cloud: 2,
  visKm: 2,
};
export const STATION_METRICS = Object.keys(FADE_HOURS) as (keyof typeof FADE_HOURS)[];

/** Stations report no further than 6 or 10 miles, so from here up a report means "at least". */
const VISIBILITY_CAP_KM = 9.6;
/** An automatic station sees no cloud above 12,000 feet, so its "clear" only caps the model's cloud. */
const UNSEEN_CLOUD_PCT = 60;
/** Routine reports come hourly, with special ones between when the weather changes. */
const REPORTED_WEATHER_STANDS_MS = 70 * MINUTE_MS;

/** A report this far from the forecast comes from a broken sensor. */
export const GROSS_ERROR = { tempC: 20, dewC: 25, windKph: 90 };

export function isBelievable({ values }: StationReport, blend: HourlySeries, timeMs: number): boolean {
  const errorC = (values.tempC ?? NaN) - (valueAt(blend, 'tempC', timeMs) ?? NaN);
  return !(Math.abs(errorC) >= GROSS_ERROR.tempC);
}

/** What the station measured. Undefined where it tells nothing beyond the model. */
export function measuredValue(
  { values }: Pick<StationReport, 'values'>,
  metric: MetricId,
  modelled: Readings,
) {
  const value = values[metric];
  if (metric === 'cloud' && value === 0) return Math.min(modelled.cloud ?? 0, UNSEEN_CLOUD_PCT);
  const isCapped = metric === 'visKm' && value !== undefined && value >= VISIBILITY_CAP_KM;
  return isCapped && value < (modelled.visKm ?? 0) ? undefined : value;
}

export const feelsByFormula = ({ tempC, humidity, windKph }: Readings): number =>
  feelsLikeC(tempC ?? NaN, humidity ?? NaN, windKph ?? NaN);

/** Corrections that draw the first hours to a report: the whole way at `trust` 1. */
export function stationCorrections(
  outlook: CellOutlook,
  report: StationReport,
  trust: number,
  nowMs: number,
) {
  // Earlier hours may be left from another blend, so an earlier report is held against this hour, less the warming since.
  const sinceMs = Math.max(report.observedAt, floorTo(nowMs, HOUR_MS) + 1);
  const modelled = momentAt(outlook.blend, sinceMs).values;
  if (modelled.tempC !== null)
    modelled.tempC -= changeBetween(outlook, 'tempC', report.observedAt, sinceMs) ?? 0;
  const offsets: Partial<Record<MetricId, number>> = {};
  for (const metric of STATION_METRICS) {
    const [measured, expected] = [measuredValue(report, metric, modelled), modelled[metric]];
    if (measured === undefined || expected === null) continue;
    offsets[metric] =
      trust * (metric === 'windDeg' ? wrapLongitude(measured - expected) : measured - expected);
  }
  offsets.gustKph ??= offsets.windKph;

  const corrected = { ...modelled };
  const atMs = report.observedAt;
  const corrections: Correction[] = STATION_METRICS.flatMap((metric) => {
    const [offset, expected] = [offsets[metric], modelled[metric]];
    if (offset === undefined || expected === null) return [];
    corrected[metric] = expected + offset;
    return { metric, offset, atMs, fadeHours: FADE_HOURS[metric] };
  });
  // The sources' own feels-like moves by as much as the formula says that these changes are worth.
  const feelsOffset = feelsByFormula(reconcile(corrected)) - feelsByFormula(modelled);
  const offset = Number.isNaN(feelsOffset) ? (offsets.tempC ?? 0) : feelsOffset;
  return [...corrections, { metric: 'feelsC' as const, offset, atMs, fadeHours: FADE_HOURS.tempC }];
}

/** How much warmer than the place a station is, where the place was drawn only part of the way to it. */
export const stationWarmerByC = (corrections: Correction[], trust: number): number =>
  (corrections.find(({ metric }) => metric === 'tempC')?.offset ?? 0) * (1 / trust - 1);

export function reportedCode(
  { condCode, values }: Pick<StationReport, 'condCode' | 'values'>,
  moment: Moment,
): number | null {
  const mayHaveMissedIt = condCode === undefined && values.cloud !== 0;
  if (mayHaveMissedIt && conditionOf(moment.condCode)?.falls) return moment.condCode;
  const reported = conditionOf(condCode ?? null);
  return reported?.falls ? reported.code : dryCode(moment.values, reported);
}

/** Gives "now" the station's weather, and its readings of whatever no source forecasts. */
export function followStation(now: Moment, report: StationReport): void {
  for (const metric of STATION_METRICS) now.values[metric] ??= report.values[metric] ?? null;
  reconcile(now.values);
  if (now.timeMs - report.observedAt <= REPORTED_WEATHER_STANDS_MS) now.condCode = reportedCode(report, now);
}
