import { conditionOf, type Condition } from '@/core/forecast/conditions';
import { dewPointFrom, feelsLikeC, humidityFrom } from '@/core/forecast/formulas';
import type { MetricId } from '@/core/forecast/metrics';
import type { PrecipitationKind } from '@/core/precipitation/minutes';
import { HOUR_MS } from '@/core/time';
import { columnOf, type HourlySeries } from './series';

/** Millimetres of snow from one of water, where a source gives no depth. */
const SNOW_RATIO = { snow: 10, mixed: 3, rain: 0 };

export const snowPerWater = (kind: PrecipitationKind, reported: Condition | null): number =>
  kind !== 'snow' && reported?.id === 'freezingRain' ? 0 : SNOW_RATIO[kind];

function snowDepthMm(precipMm: number, condCode: number, tempC: number): number {
  const condition = conditionOf(condCode);
  return precipMm * snowPerWater(condition?.falls ?? (tempC <= 0 ? 'snow' : 'rain'), condition);
}

/** Works out what a source leaves out from what it gives. Its own values are never replaced. */
export function complete(series: HourlySeries): HourlySeries {
  const { tempC, windKph, precipMm, condCode } = series.columns;
  if (!tempC) return series;
  const at = (column: Float32Array | undefined, hour: number) => column?.[hour] ?? NaN;

  function fill(metric: MetricId, derive: (hour: number) => number): Float32Array {
    const column = columnOf(series, metric);
    for (let hour = 0; hour < column.length; hour++)
      if (Number.isNaN(column[hour])) column[hour] = derive(hour);
    return column;
  }

  const humidity = fill('humidity', (hour) => humidityFrom(at(tempC, hour), at(series.columns.dewC, hour)));
  fill('dewC', (hour) => dewPointFrom(at(tempC, hour), at(humidity, hour)));
  fill('feelsC', (hour) => feelsLikeC(at(tempC, hour), at(humidity, hour), at(windKph, hour)));
  if (precipMm)
    fill('snowMm', (hour) => snowDepthMm(at(precipMm, hour), at(condCode, hour), at(tempC, hour)));
  return series;
}

/** An hour with this much forecast is as likely wet as not. */
const EVEN_ODDS_MM = 0.2;

/**
 * A chance of precipitation from one run: its amounts here, and how much of the country around is wet.
 * The further ahead, the wider the window of hours that count, and the less sure even a soaking gets.
 */
export function estimateChance(
  { columns, startMs, issuedAt }: HourlySeries,
  nearbyPct?: Float32Array,
): Float32Array | undefined {
  const wetness = columns.precipMm?.map((mm, hour) => {
    const [here, around] = [mm / (mm + EVEN_ODDS_MM), (nearbyPct?.[hour] ?? NaN) / 100];
    return Number.isNaN(around) ? here : (here + around) / 2;
  });
  return wetness?.map((own, hour) => {
    if (Number.isNaN(own)) return NaN;
    const leadDays = Math.max(0, (startMs - issuedAt) / HOUR_MS + hour) / 24;
    const reach = Math.min(5, 1 + Math.floor(leadDays));
    let [sum, total] = [0, 0];
    for (let other = Math.max(0, hour - reach); other <= hour + reach && other < wetness.length; other++) {
      const value = wetness[other] ?? NaN;
      if (Number.isNaN(value)) continue;
      const weight = reach + 1 - Math.abs(other - hour);
      sum += weight * value;
      total += weight;
    }
    return (100 * sum) / total / (1 + 0.06 * leadDays);
  });
}

/** How much each falls for a metre of height in the standard atmosphere. */
const LAPSE_C_PER_M = { tempC: 0.0065, feelsC: 0.0065, dewC: 0.002 };

/** Beyond this climb the model's word on rain or snow no longer holds, and the temperature decides. */
const KIND_HOLDS_WITHIN_M = 200;

/** A model's series, moved from the height of its own ground to the real one where both are known. */
export function atHeight(series: HourlySeries, elevationM: number | null): HourlySeries {
  const climbM = (elevationM ?? NaN) - (series.terrainM ?? NaN);
  if (!climbM) return series;
  const columns = { ...series.columns };
  for (const metric of ['tempC', 'feelsC', 'dewC'] as const) {
    const column = columns[metric];
    if (column) columns[metric] = column.map((value) => value - climbM * LAPSE_C_PER_M[metric]);
  }
  const moved = { ...series, columns, terrainM: elevationM };
  if (Math.abs(climbM) <= KIND_HOLDS_WITHIN_M) return moved;
  delete columns.condCode;
  delete columns.snowMm;
  return complete(moved);
}
