import { BLEND_ID, SCORED_METRICS } from '@/core/forecast/accuracy';
import { clamp, lerp } from '@/core/numbers';
import type { Ingredient } from '@/server/forecast/blend';
import { LEAD_BANDS, type Tally } from './tallies';

/** How to weigh and de-bias each source in a region. A source that is absent keeps its fixed weight. */
export type Skill = Map<string, NonNullable<Ingredient['adjustments']>>;

/** Below this many reports a record is not used at all. */
const FEWEST_REPORTS = 8;
/** At this many, the record and the fixed weights have an equal say. */
const EVEN_SAY_REPORTS = 16;
/** Stations themselves are this uncertain, so no source can seem surer. */
const LEAST_VARIANCE = { tempC: 0.25, dewC: 0.25, windKph: 4 };
const LARGEST_FACTOR = 4;

const BAND_CENTRES = LEAD_BANDS.map(([from, to]) => (from + to) / 2);
export const SKILL_HOURS = Math.max(...BAND_CENTRES) + 1;

const confidenceIn = ({ count }: Tally) => count / (count + EVEN_SAY_REPORTS);
const biasOf = (tally: Tally) => (confidenceIn(tally) * tally.sum) / tally.count;

/** The mean square error that is left once the bias is taken off. */
function varianceOf(tally: Tally): number {
  const bias = biasOf(tally);
  return (tally.squareSum - 2 * bias * tally.sum) / tally.count + bias ** 2 + LEAST_VARIANCE[tally.metric];
}

function weightOf(tally: Tally, all: Tally[]): number {
  const peers = all.filter(({ metric, band }) => metric === tally.metric && band === tally.band);
  const typical = Math.exp(peers.reduce((sum, peer) => sum + Math.log(varianceOf(peer)), 0) / peers.length);
  return clamp(typical / varianceOf(tally), 1 / LARGEST_FACTOR, LARGEST_FACTOR) ** confidenceIn(tally);
}

/** Slides from one band's figure to the next, so that the forecast has no step between bands. */
function byHourAhead(byBand: number[]): Float32Array {
  return new Float32Array(SKILL_HOURS).map((_, hour) => {
    const next = Math.max(
      1,
      BAND_CENTRES.findIndex((centre) => centre >= hour),
    );
    const [from = 0, to = 1] = [BAND_CENTRES[next - 1], BAND_CENTRES[next]];
    return lerp(byBand[next - 1] ?? NaN, byBand[next] ?? NaN, clamp((hour - from) / (to - from), 0, 1));
  });
}

export function skillFrom(tallies: Tally[]): Skill {
  const usable = tallies.filter(({ sourceId, count }) => sourceId !== BLEND_ID && count >= FEWEST_REPORTS);
  const skill: Skill = new Map();
  for (const sourceId of new Set(usable.map((tally) => tally.sourceId))) {
    const [tempC, dewC, windKph] = SCORED_METRICS.map((metric) => {
      const own = usable.filter((tally) => tally.sourceId === sourceId && tally.metric === metric);
      const bands = LEAD_BANDS.map((_, band) => own.find((tally) => tally.band === band));
      return {
        bias: byHourAhead(bands.map((tally) => (tally ? biasOf(tally) : 0))),
        weight: byHourAhead(bands.map((tally) => (tally ? weightOf(tally, usable) : 1))),
      };
    });
    skill.set(sourceId, { tempC, feelsC: tempC, dewC, windKph });
  }
  return skill;
}
