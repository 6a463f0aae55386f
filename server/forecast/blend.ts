import { conditionOf } from '@/core/forecast/conditions';
import { METRIC_IDS } from '@/core/forecast/metrics';
import { toDegrees, toRadians, wrapDegrees, type Coordinates } from '@/core/geo';
import { clamp } from '@/core/numbers';
import { HOUR_MS } from '@/core/time';
import { estimateChance } from './complete';
import {
  columnOf,
  emptySeries,
  indexAt,
  POLLUTANT_FIELDS,
  type Field,
  type HourlySeries,
  type Span,
} from './series';
import type { ForecastSource } from './source';

/** What a source's record says of it, for each whole hour ahead. */
interface Adjustment {
  bias: Float32Array;
  weight: Float32Array;
}

export interface Ingredient {
  source: Pick<ForecastSource, 'weight' | 'metricWeights'>;
  series: HourlySeries;
  adjustments?: Partial<Record<Field, Adjustment>>;
}

/** An ingredient laid on the blend's hours: hour `h` of the blend is hour `h + shift` of its series. */
interface Voter extends Ingredient {
  shift: number;
  weights: Float64Array;
}

/** Weighted values and their weights, added up for each hour of the blend. */
interface Poll {
  sums: Float64Array;
  totals: Float64Array;
  nowHour: number;
}

/** A source fades over this many hours towards its end or a gap, so that it leaves no step. */
const FADE_HOURS = 13;
/** Past this age, a run's say falls by a factor of e for each such period. */
const STALE_AFTER_HOURS = 12;
/** The say of a chance that was estimated from amounts, beside one that an agency forecast. */
export const ESTIMATED_CHANCE_WEIGHT = 0.1;

function asVoter(ingredient: Ingredient, blend: HourlySeries, point: Coordinates, nowMs: number): Voter {
  const { source, series } = ingredient;
  const freshness = Math.exp(Math.min(0, 1 - (nowMs - series.issuedAt) / HOUR_MS / STALE_AFTER_HOURS));
  const firstLead = (blend.startMs - series.issuedAt) / HOUR_MS;
  const weights = new Float64Array(blend.hours);
  for (let hour = 0; hour < blend.hours; hour++)
    weights[hour] = freshness * source.weight(point, Math.max(0, firstLead + hour));
  return { ...ingredient, weights, shift: indexAt(series, blend.startMs) };
}

/** Adds each known hour of one source's column, de-biased and weighed. */
function vote(
  { sums, totals, nowHour }: Poll,
  voter: Voter,
  field: Field,
  column: Float32Array,
  say = 1,
): void {
  const { shift, weights } = voter;
  const factor = say * (voter.source.metricWeights?.[field] ?? 1);
  const adjustment = voter.adjustments?.[field];
  for (let first = 0, end = 0; first < column.length; first = ++end) {
    while (end < column.length && !Number.isNaN(column[end])) end++;
    const fadesIn = first - shift > nowHour + 1;
    for (let own = Math.max(first, shift); own < end && own - shift < weights.length; own++) {
      const hour = own - shift;
      const fade = Math.min(FADE_HOURS, end - own, fadesIn ? own - first + 1 : FADE_HOURS) / FADE_HOURS;
      let weight = (weights[hour] ?? 0) * factor * fade * fade * fade;
      let value = column[own] ?? NaN;
      if (adjustment) {
        const ahead = clamp(hour - nowHour, 0, adjustment.bias.length - 1);
        weight *= adjustment.weight[ahead] ?? 1;
        value -= adjustment.bias[ahead] ?? 0;
      }
      sums[hour] = (sums[hour] ?? 0) + weight * value;
      totals[hour] = (totals[hour] ?? 0) + weight;
    }
  }
}

/** The weighted means, NaN where nobody voted. It leaves the poll empty for the next field. */
function count({ sums, totals }: Poll): Float32Array {
  const means = new Float32Array(sums.length);
  for (let hour = 0; hour < means.length; hour++) means[hour] = (sums[hour] ?? 0) / (totals[hour] ?? 0);
  sums.fill(0);
  totals.fill(0);
  return means;
}

function blendField(poll: Poll, voters: Voter[], field: Field): Float32Array {
  for (const voter of voters) {
    const column = voter.series.columns[field];
    if (column) vote(poll, voter, field, column);
  }
  if (field !== 'popPct') return count(poll);

  // A source with amounts but no chance sways a chance that another gives, and never makes one by itself.
  const given = poll.totals.slice();
  for (const voter of voters) {
    const estimate = !voter.series.columns.popPct && estimateChance(voter.series);
    if (estimate) vote(poll, voter, field, estimate, ESTIMATED_CHANCE_WEIGHT);
  }
  return count(poll).map((chance, hour) => (given[hour] ? chance : NaN));
}

/** Directions are blended as vectors, each as long as its wind is strong. */
function blendDirection(poll: Poll, voters: Voter[]): Float32Array {
  function component(along: (radians: number) => number): Float32Array {
    for (const voter of voters) {
      const { windDeg, windKph } = voter.series.columns;
      const lengths = windDeg?.map((degrees, hour) => (windKph?.[hour] || 0.1) * along(toRadians(degrees)));
      if (lengths) vote(poll, voter, 'windDeg', lengths);
    }
    return count(poll);
  }
  const north = component(Math.cos);
  return component(Math.sin).map((east, hour) =>
    wrapDegrees(toDegrees(Math.atan2(east, north[hour] ?? NaN))),
  );
}

/** Codes are never averaged: the weightiest one stands, and anything that falls outranks fog. */
function pickCodes(blend: HourlySeries, voters: Voter[]): void {
  const codes = columnOf(blend, 'condCode');
  for (let hour = 0; hour < blend.hours; hour++) {
    let best = 0;
    for (const { series, shift, weights } of voters) {
      const code = hour + shift < 0 ? NaN : (series.columns.condCode?.[hour + shift] ?? NaN);
      if (Number.isNaN(code)) continue;
      const say = (weights[hour] ?? 0) * (conditionOf(code)?.falls ? 100 : 1);
      if (say > best) [best, codes[hour]] = [say, code];
    }
  }
}

/** The weighted mean of the sources, metric by metric and hour by hour. */
export function blendSeries(ingredients: Ingredient[], point: Coordinates, span: Span, nowMs: number) {
  const issues = ingredients.flatMap(({ series }) => (series.columns.tempC ? series.issuedAt : []));
  const blend = emptySeries(Math.max(...issues), span);
  const poll = {
    sums: new Float64Array(blend.hours),
    totals: new Float64Array(blend.hours),
    nowHour: indexAt(blend, nowMs),
  };
  const voters = ingredients.map((ingredient) => asVoter(ingredient, blend, point, nowMs));
  for (const field of [...METRIC_IDS, ...POLLUTANT_FIELDS])
    blend.columns[field] =
      field === 'windDeg' ? blendDirection(poll, voters) : blendField(poll, voters, field);
  pickCodes(blend, voters);
  return blend;
}
