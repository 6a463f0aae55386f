import { HISTORY_HOURS, type History } from '@/core/forecast/history';
import { between, type MetricId } from '@/core/forecast/metrics';
import type { Basis, ForecastSnapshot } from '@/core/forecast/snapshot';
import type { Coordinates } from '@/core/geo';
import { roundTo } from '@/core/numbers';
import { WET_MM_HR } from '@/core/precipitation/minutes';
import { floorTo, HOUR_MS } from '@/core/time';
import { feelsByFormula, measuredValue, reportedCode, STATION_METRICS } from '@/server/forecast/anchor';
import { momentAt, reconcile, type Moment } from '@/server/forecast/moments';
import { orNull, type HourlySeries } from '@/server/forecast/series';
import { asHour } from '@/server/forecast/wire';
import { describeStation, type HourReport, type Observations } from './stations';

interface PastMoment extends Moment {
  measured: MetricId[];
}

/** A report gives the readings at its own hour, and the rain of the hour before it. */
function withReports(moment: Moment, atStart?: HourReport, atEnd?: HourReport): PastMoment {
  const { timeMs, values, condCode } = moment;
  const measured: MetricId[] = [];
  const fellMm = atEnd?.values.precipMm;
  if (fellMm !== undefined) {
    const snowPerWater = values.snowMm !== null && values.precipMm ? values.snowMm / values.precipMm : null;
    values.snowMm = fellMm === 0 ? 0 : snowPerWater && snowPerWater * fellMm;
    values.precipMm = fellMm;
    measured.push('precipMm');
  }
  if (!atStart) return { timeMs, values, condCode, measured };

  for (const metric of STATION_METRICS) {
    const value = measuredValue(atStart, metric, values);
    if (value === undefined) continue;
    values[metric] = value;
    if (value === atStart.values[metric]) measured.push(metric);
  }
  reconcile(values);
  if (measured.includes('tempC')) {
    values.feelsC = orNull(feelsByFormula(values));
    if (values.feelsC !== null) measured.push('feelsC');
    if (measured.includes('dewC')) measured.push('humidity');
  }
  return { timeMs, values, condCode: reportedCode(atStart, moment), measured };
}

/** The 48 hours before this one: as observed, else as modelled, else unknown. */
export function pastMoments(
  blend: HourlySeries,
  observations: Observations | null,
  nowMs: number,
): PastMoment[] {
  const firstMs = floorTo(nowMs, HOUR_MS) - HISTORY_HOURS * HOUR_MS;
  const reports = observations?.hours;
  return Array.from({ length: HISTORY_HOURS }, (_, hour) => {
    const timeMs = firstMs + hour * HOUR_MS;
    return withReports(momentAt(blend, timeMs), reports?.get(timeMs), reports?.get(timeMs + HOUR_MS));
  });
}

const basisOf = (moments: PastMoment[], metric: MetricId): Basis =>
  moments.every(({ measured }) => measured.includes(metric)) ? 'measured' : 'modelled';

/** Yesterday's reading is moved from the station to the place, as "now" is. A paused station's compares with nothing. */
export function summarisePast(
  past: PastMoment[],
  nowMs: number,
  stationWarmerByC: number | null,
): ForecastSnapshot['past'] {
  const lastDay = past.slice(-24);
  const around = lastDay.slice(0, 2);
  const [before = null, after = null] = around.map(({ values, measured }) =>
    measured.includes('tempC') ? orNull(values.tempC! - (stationWarmerByC ?? NaN)) : values.tempC,
  );
  const tempC =
    before === null || after === null ? null : between('tempC', before, after, (nowMs % HOUR_MS) / HOUR_MS);

  const recorded = lastDay.filter(({ values }) => values.precipMm !== null);
  const gauged = recorded.filter(({ measured }) => measured.includes('precipMm'));
  // A gauge that missed a dry hour or two still beats a total that is partly guessed.
  const missed = recorded.filter((moment) => !gauged.includes(moment));
  const missedLittle = missed.length <= 2 && missed.every(({ values }) => values.precipMm! < WET_MM_HR);
  const counted = missedLittle && gauged.length > 0 ? gauged : recorded;
  const totalMm = counted.reduce((sum, { values }) => sum + (values.precipMm ?? 0), 0);
  return {
    yesterdayTempC: tempC === null ? null : { value: roundTo(tempC, 1), basis: basisOf(around, 'tempC') },
    precipMm:
      counted.length === 0
        ? null
        : { value: roundTo(totalMm, 2), basis: basisOf(counted, 'precipMm'), hours: counted.length },
  };
}

export function historyOf(
  point: Coordinates,
  blend: HourlySeries,
  observations: Observations | null,
  nowMs: number,
): History {
  const hours = pastMoments(blend, observations, nowMs)
    .filter(({ values }) => Object.values(values).some((value) => value !== null))
    .map((moment) => ({
      ...asHour(moment, point),
      ...(moment.measured.includes('precipMm') && { popPct: null }),
      measured: moment.measured,
    }));
  return { station: observations && describeStation(observations), hours };
}
