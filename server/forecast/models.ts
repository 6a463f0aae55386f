import { wetCode } from '@/core/forecast/condition-codes';
import type { Coordinates } from '@/core/geo';
import { clamp, lerp } from '@/core/numbers';
import { HOUR_MS } from '@/core/time';
import { addAirIndex } from '@/server/air/modelled-index';
import type { Grids } from '@/server/grids/grids';
import type { PointSeries } from '@/server/grids/point-series';
import { PRODUCTS, type SeriesProductId } from '@/server/grids/products';
import type { Platform } from '@/server/platform/platform';
import { ESTIMATED_CHANCE_WEIGHT } from './blend';
import { estimateChance } from './complete';
import { hold, shapeUv, shareOut, trace } from './fill-series';
import { emptySeries, indexAt, type HourlySeries } from './series';
import type { ForecastSource, ForecastSources } from './source';

const WEIGHTS: Record<SeriesProductId, ForecastSource['weight']> = {
  // It starts from radar every hour, an edge that is gone by the second day.
  hrrr: (_point, leadHours) => lerp(3, 1.5, clamp(leadHours / 36, 0, 1)),
  gfs: () => 1,
  aqm: () => 0.8,
  'gefs-aerosols': () => 0.1,
};
const MODELS = Object.keys(WEIGHTS) as SeriesProductId[];

const LEVELS = [
  'tempC',
  'dewC',
  'humidity',
  'cloud',
  'pressureMb',
  'windKph',
  'windDeg',
  'gustKph',
  'visKm',
  'uv',
  'smokeUgM3',
  'pm25',
] as const;

export function hourlyFromGrid(
  { runAt, terrainM, steps }: PointSeries,
  point: Coordinates,
): HourlySeries | null {
  const [first, last] = [steps[0], steps.at(-1)];
  if (!first || !last) return null;
  const series = { ...emptySeries(runAt, { startMs: first.time, endMs: last.time + HOUR_MS }), terrainM };
  for (const metric of LEVELS) trace(series, metric, steps, (step) => step[metric]);

  const ozonePpb = new Float32Array(series.hours).fill(NaN);
  const nearbyPct = ozonePpb.slice();
  for (const step of steps) {
    const { time, spanMs, precipMm, precipKind } = step;
    const span = { startMs: time, endMs: time + (spanMs ?? HOUR_MS) };
    const [from, to] = [indexAt(series, span.startMs), indexAt(series, span.endMs)];
    ozonePpb.fill(step.ozonePpb ?? NaN, from, to);
    nearbyPct.fill(step.precipNearbyPct ?? NaN, from, to);
    shareOut(series, 'precipMm', span, precipMm);
    if (to - from > 1) shapeUv(series, point, span, step.uvMean);
    if (precipMm && precipKind)
      hold(series, 'condCode', span, wetCode(precipKind, precipMm / (to - from), null));
  }
  const chance = estimateChance(series, nearbyPct);
  if (chance) series.columns.popPct = chance;
  addAirIndex(series, ozonePpb);
  return series;
}

/** The models in our own grid store, as sources of the blend. */
export function modelSources(
  { feedHealth }: Platform,
  grids: Pick<Grids, 'seriesAt'>,
  credit: ForecastSources['creditGrid'],
): ForecastSource[] {
  // The sources of one blend are asked about the same point object, and share one query.
  const reads = new WeakMap<Coordinates, ReturnType<Grids['seriesAt']>>();
  return MODELS.map((model) => ({
    credit: credit(model, PRODUCTS[model]),
    spendsBudget: false,
    weight: WEIGHTS[model],
    metricWeights: { popPct: ESTIMATED_CHANCE_WEIGHT },
    lastFetchedAt: () => feedHealth.lastSuccessOf(model),
    async forecast(point) {
      const read = reads.get(point) ?? grids.seriesAt(point, MODELS).finally(() => reads.delete(point));
      reads.set(point, read);
      const found = (await read)[model];
      return found ? hourlyFromGrid(found, point) : null;
    },
  }));
}
