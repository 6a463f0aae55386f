import { UNKNOWN_LEVEL } from '@/server/grids/levels';
import type { Scene } from './motion';
import { blankSurface, levelAt, strideFor, valueAt, type Levels, type Surface } from './raster';
import { ROOT_OF_LEVEL, rootsOf } from './roots';
import { blur } from './surface';
import { boxesNearEcho, forEachSpan, type Box } from './tiles';
import { DOWNSTREAM, LEG_MINUTES, Trail, type Motion } from './trail';
import { TUNING } from './tuning';

const CELL_KM = 8;
/** Growth and decay level off with this time constant. */
const MEMORY_MIN = 20;

/** For each lead time, a whole number of legs: what the root of each echo's rate will have gained. */
export function growthBy(leadsMin: number[], scene: Scene, motion: Motion): Surface[] {
  const { observations, tiles, kmPerCell } = scene;
  const stride = strideFor(CELL_KM, kmPerCell);
  const past = observations[2] ?? observations.at(-1)!;
  const now = observations[0]!.levelsAt(stride);
  const groundSigma = TUNING.groundBlurKm / kmPerCell;
  const nearEcho = boxesNearEcho(tiles, stride);
  const surroundings = boxesNearEcho(tiles, 2 * groundSigma);

  const change = recentChange(now, past.levelsAt(stride), past.ageMin, motion, nearEcho);
  const ownChange = blur(change, CELL_KM / kmPerCell, nearEcho);
  const groundChange = blur(change, groundSigma, surroundings);
  const groundRain = blur(rootsOf(now, nearEcho), groundSigma, surroundings);

  const growth = leadsMin.map(() => blankSurface(now));
  const realised = leadsMin.map((leadMin) => 1 - Math.exp(-leadMin / MEMORY_MIN));
  forEachSpan(now, nearEcho, (row, from, to) => {
    for (let column = from, at = row * now.columns + from; column < to; column++, at++) {
      const trail = new Trail(motion, (column + 0.5) * stride, (row + 0.5) * stride, DOWNSTREAM);
      let legs = 0;
      let crossed = 0;
      for (let lead = 0; lead < leadsMin.length; lead++) {
        while (legs * LEG_MINUTES < leadsMin[lead]!) {
          trail.followTo(++legs * LEG_MINUTES);
          crossed += valueAt(groundChange, trail.x, trail.y);
        }
        growth[lead]!.values[at] =
          realised[lead]! *
          (TUNING.ownGrowthGain * ownChange.values[at]! +
            (TUNING.groundGrowthGain * crossed) / legs +
            TUNING.lingeringShare * valueAt(groundRain, trail.x, trail.y));
      }
    }
  });
  return growth;
}

/** What each echo has gained on its way here. Coming into radar coverage is not growth. */
function recentChange(now: Levels, before: Levels, ageMin: number, motion: Motion, boxes: Box[]): Surface {
  const { columns, stride, values } = now;
  const change = blankSurface(now);
  forEachSpan(now, boxes, (row, from, to) => {
    for (let column = from, at = row * columns + from; column < to; column++, at++) {
      const { x, y } = new Trail(motion, (column + 0.5) * stride, (row + 0.5) * stride).followTo(ageMin);
      const earlier = levelAt(before, x, y);
      if (Number.isNaN(earlier) || values[at] === UNKNOWN_LEVEL) continue;
      change.values[at] = ROOT_OF_LEVEL[values[at]!]! - ROOT_OF_LEVEL[Math.round(earlier)]!;
    }
  });
  return change;
}
