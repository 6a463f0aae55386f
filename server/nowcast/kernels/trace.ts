import { MINUTES_AHEAD, WET_MM_HR } from '@/core/precipitation/minutes';
import { LADDERS } from '@/server/grids/variables';
import { flagsIn, levelThen, momentAt, type Moment, type RainField } from './field';
import { boxAround, type Position } from './mesh';
import { HAS_DRY } from './tiles';
import { Trail } from './trail';
import { TUNING } from './tuning';

const { values: MM_HR_OF_LEVEL, levelOf } = LADDERS.precipMmHr;
const WET_LEVEL = levelOf(WET_MM_HR);

const DOUBT_NOW_KM = 1;
const DOUBT_SAMPLES = 40;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Equally likely errors of position: a sunflower spiral, spaced as a normal distribution of unit spread. */
const POSITION_ERRORS = Array.from({ length: DOUBT_SAMPLES }, (_, index) => {
  const distance = Math.sqrt(-2 * Math.log((index + 0.5) / DOUBT_SAMPLES));
  return { x: distance * Math.cos(index * GOLDEN_ANGLE), y: distance * Math.sin(index * GOLDEN_ANGLE) };
});

export type Tracer = ReturnType<typeof createTracer>;

/** Tells sixty minutes for any position, each from its own origin, so that no small, fast shower slips by. */
export function createTracer(field: RainField, firstLeadMin: number) {
  const leadsMin = Array.from({ length: MINUTES_AHEAD }, (_, minute) => Math.max(0, firstLeadMin + minute));
  const moments = leadsMin.map((leadMin) => momentAt(field, leadMin));

  function eachMinute<Value>(
    { x, y }: Position,
    read: (moment: Moment, origin: Trail, leadMin: number) => Value,
  ) {
    const trail = new Trail(field.motion, x, y);
    return leadsMin.map((leadMin, minute) => read(moments[minute]!, trail.followTo(leadMin), leadMin));
  }

  return {
    /** In mm/h. Null where the weather comes from beyond radar coverage. */
    ratesAt: (position: Position) => eachMinute(position, rateThen),
    /** From 0 to 1. */
    chancesAt: (position: Position) =>
      eachMinute(position, (moment, origin, leadMin) =>
        wetShareAround(moment, origin, (DOUBT_NOW_KM + TUNING.doubtKmPerMin * leadMin) / field.kmPerCell),
      ),
    /** True only when every position in the tile is sure to be dry all hour. */
    tileStaysDry(column: number, row: number): boolean {
      const { stride } = field.stages[0]!.tiles;
      const corner = (right: number, down: number) =>
        new Trail(field.motion, (column + right) * stride, (row + down) * stride);
      const corners = [corner(0, 0), corner(1, 0), corner(0, 1), corner(1, 1)] as const;
      return leadsMin.every((leadMin, minute) => {
        // Half a tile's margin covers the two minutes on either side.
        if (minute % 5 !== 2) return true;
        for (const trail of corners) trail.followTo(leadMin);
        return flagsIn(moments[minute]!, boxAround(...corners), stride / 2) === HAS_DRY;
      });
    },
  };
}

function rateThen(moment: Moment, { x, y }: Position): number | null {
  const level = Math.round(levelThen(moment, x, y));
  if (Number.isNaN(level)) return null;
  return level < WET_LEVEL ? 0 : MM_HR_OF_LEVEL[level]!;
}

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
