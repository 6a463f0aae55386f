import { MINUTES_AHEAD, WET_MM_HR } from '@/core/precipitation/minutes';
import { LADDERS } from '@/server/grids/variables';
import { flagsIn, levelThen, momentAt, type Moment, type RainField } from './field';
import type { Position } from './raster';
import { HAS_DRY, type Box } from './tiles';
import { Trail } from './trail';
import { TUNING } from './tuning';

const { values: MM_HR_OF_LEVEL, levelOf } = LADDERS.precipMmHr;
const WET_LEVEL = levelOf(WET_MM_HR);
const RATE_OF_LEVEL = Array.from(MM_HR_OF_LEVEL, (mmHr) => (mmHr < WET_MM_HR ? 0 : mmHr || null));
const UNKNOWN_HOUR = Array.from({ length: MINUTES_AHEAD }, (): number | null => null);

const DOUBT_NOW_KM = 1;
const DOUBT_SAMPLES = 40;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Equally likely errors of position: a sunflower spiral, spaced as a normal distribution of unit spread. */
const POSITION_ERRORS = Array.from({ length: DOUBT_SAMPLES }, (_, index) => {
  const distance = Math.sqrt(-2 * Math.log((index + 0.5) / DOUBT_SAMPLES));
  return { x: distance * Math.cos(index * GOLDEN_ANGLE), y: distance * Math.sin(index * GOLDEN_ANGLE) };
});

/** A set of the hour's five-minute stretches, with a bit for each. */
type Stretches = number;
const STRETCH_MINUTES = 5;
const WHOLE_HOUR: Stretches = -1;

export type Tracer = ReturnType<typeof createTracer>;

/** Tells sixty minutes for any position, each from its own origin, so that no small, fast shower slips by. */
export function createTracer(field: RainField, firstLeadMin: number) {
  const leadsMin = Array.from({ length: MINUTES_AHEAD }, (_, minute) => Math.max(0, firstLeadMin + minute));
  const moments = leadsMin.map((leadMin) => momentAt(field, leadMin));

  return {
    /** In mm/h, or null where the weather comes from beyond radar coverage. Stretches left out are dry. */
    ratesAt({ x, y }: Position, stretches = WHOLE_HOUR): (number | null)[] {
      const trail = new Trail(field.motion, x, y);
      const rates = UNKNOWN_HOUR.slice();
      for (let minute = 0; minute < MINUTES_AHEAD; minute++) {
        let level = 0;
        if ((stretches >> (minute / STRETCH_MINUTES)) & 1) {
          trail.followTo(leadsMin[minute]!);
          level = levelThen(moments[minute]!, trail.x, trail.y);
        }
        if (level >= 0) rates[minute] = RATE_OF_LEVEL[(level + 0.5) | 0]!;
      }
      return rates;
    },

    /** From 0 to 1. */
    chancesAt({ x, y }: Position): number[] {
      const trail = new Trail(field.motion, x, y);
      return leadsMin.map((leadMin, minute) => {
        const doubtKm = DOUBT_NOW_KM + TUNING.doubtKmPerMin * leadMin;
        const wetFraction = wetShareAround(
          moments[minute]!,
          trail.followTo(leadMin),
          doubtKm / field.kmPerCell,
        );
        return TUNING.surestChance * wetFraction ** TUNING.chancePower;
      });
    },

    /** Those in which some position in the tile may be wet or unknown. */
    eventfulStretches(column: number, row: number): Stretches {
      const { stride } = field.stages[0]!.tiles;
      const [left, top] = [column * stride, row * stride];
      const corners = [
        new Trail(field.motion, left, top),
        new Trail(field.motion, left + stride, top),
        new Trail(field.motion, left, top + stride),
        new Trail(field.motion, left + stride, top + stride),
      ] as const;
      let stretches = 0;
      for (let first = 0; first < MINUTES_AHEAD; first += STRETCH_MINUTES) {
        // No echo crosses a whole tile within a stretch, so its two ends tell about all of it.
        for (const minute of [first, first + STRETCH_MINUTES - 1]) {
          for (const trail of corners) trail.followTo(leadsMin[minute]!);
          const flags = flagsIn(moments[minute]!, boxAround(...corners), stride / 4);
          if (flags !== HAS_DRY) stretches |= 1 << (first / STRETCH_MINUTES);
        }
      }
      return stretches;
    },
  };
}

const boxAround = (a: Position, b: Position, c: Position, d: Position): Box => ({
  left: Math.min(a.x, b.x, c.x, d.x),
  top: Math.min(a.y, b.y, c.y, d.y),
  right: Math.max(a.x, b.x, c.x, d.x),
  bottom: Math.max(a.y, b.y, c.y, d.y),
});

function wetShareAround(moment: Moment, { x, y }: Position, spread: number): number {
  let known = 0;
  let wet = 0;
  for (const error of POSITION_ERRORS) {
    const level = levelThen(moment, x + error.x * spread, y + error.y * spread);
    if (level >= 0) known++;
    if (level >= WET_LEVEL - 0.5) wet++;
  }
  return known === 0 ? 0 : wet / known;
}
