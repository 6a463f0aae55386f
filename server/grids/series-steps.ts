import { roundTo } from '@/core/numbers';
import { floorTo, HOUR_MS } from '@/core/time';
import type { SeriesStep } from './point-series';
import type { CellSeries } from './series-layout';
import type { StoredSeries } from './tables';
import { KINDS_BY_CODE } from './variables';
import { windFromDeg } from './wind';

/** What falls between a step and the next: from the run's totals, or else from the rates at both ends. */
function amountAfter({ steps }: StoredSeries, { valueAt }: CellSeries, index: number): number | null {
  const [step, next] = [steps[index]!, steps[index + 1]];
  if (!next) return null;
  const sameRunTotal = next.runAt === step.runAt ? valueAt('precipTotalMm', index) : null;
  const before = next.runAt === step.validAt ? 0 : sameRunTotal;
  const after = valueAt('precipTotalMm', index + 1);
  if (before !== null && after !== null) return roundTo(Math.max(0, after - before), 2);
  const [first, last] = [valueAt('precipMmHr', index), valueAt('precipMmHr', index + 1)];
  if (first === null || last === null) return null;
  return roundTo((((first + last) / 2) * (next.validAt - step.validAt)) / HOUR_MS, 2);
}

const UV_PERIOD_MS = 6 * HOUR_MS;

/** The mean UV index over the span that ends at a step. */
function uvBefore({ steps }: StoredSeries, { valueAt }: CellSeries, index: number): number | null {
  const [step, earlier] = [steps[index], steps[index - 1]];
  const mean = step ? valueAt('uvMean', index) : null;
  if (!step || mean === null) return null;
  const periodStart = step.runAt + floorTo(step.validAt - step.runAt - 1, UV_PERIOD_MS);
  if (earlier?.runAt !== step.runAt || earlier.validAt <= periodStart) return mean;
  const earlierMean = valueAt('uvMean', index - 1);
  if (earlierMean === null) return null;
  const dose = mean * (step.validAt - periodStart) - earlierMean * (earlier.validAt - periodStart);
  return Math.max(0, dose) / (step.validAt - earlier.validAt);
}

const uvBetween = (before: number | null = null, after: number | null = null) =>
  before === null || after === null ? null : roundTo((before + after) / 2, 1);

/** A cell's stored variables, as the weather of each step. */
export function stepsOf(series: StoredSeries, cell: CellSeries): SeriesStep[] {
  const { valueAt } = cell;
  const kindAt = (index: number) =>
    valueAt('precipMmHr', index) ? KINDS_BY_CODE[valueAt('precipKind', index) ?? -1] : undefined;
  const uvMeans = series.steps.map((_, index) => uvBefore(series, cell, index));
  return series.steps.map(({ validAt }, index) => {
    const next = series.steps[index + 1];
    const east = valueAt('windEastKph', index);
    const north = valueAt('windNorthKph', index);
    const hasWind = east !== null && north !== null;
    return {
      time: validAt,
      spanMs: next ? next.validAt - validAt : null,
      precipMm: amountAfter(series, cell, index),
      precipMmHr: valueAt('precipMmHr', index),
      precipKind: kindAt(index) ?? (next && kindAt(index + 1)) ?? null,
      precipNearbyPct: valueAt('precipNearbyPct', index),
      tempC: valueAt('tempC', index),
      dewC: valueAt('dewC', index),
      humidity: valueAt('humidity', index),
      cloud: valueAt('cloud', index),
      pressureMb: valueAt('pressureMb', index),
      windKph: hasWind ? roundTo(Math.sqrt(east * east + north * north), 1) : null,
      windDeg: hasWind ? windFromDeg(east, north) : null,
      gustKph: valueAt('gustKph', index),
      visKm: valueAt('visKm', index),
      uv: valueAt('uv', index) ?? uvBetween(uvMeans[index], uvMeans[index + 1]),
      uvMean: uvMeans[index + 1] ?? null,
      smokeUgM3: valueAt('smokeUgM3', index),
      pm25: valueAt('pm25', index),
      ozonePpb: valueAt('ozonePpb', index),
    };
  });
}
