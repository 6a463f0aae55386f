import { blankSurface, levelAt, strideFor, type Levels, type Pyramid, type Surface } from './raster';
import { addTo, blur, shrink } from './surface';
import { boxesNearEcho, EVERYWHERE, forEachSpan, type Box, type Tiles } from './tiles';
import { LEG_MINUTES, type Motion } from './trail';
import { TUNING } from './tuning';

interface Observation {
  /** Minutes before the newest. */
  ageMin: number;
  levelsAt: Pyramid;
}

/** What the radar has seen lately. */
export interface Scene {
  /** Newest first. */
  observations: Observation[];
  /** Of the newest observation. */
  tiles: Tiles;
  kmPerCell: number;
}

/** Coarse cells catch fast storms, and fine ones then make the answer exact. */
const PASS_CELLS_KM = [16, 8, 4, 4];
/** Evidence is pooled over this many doublings of distance, which carries motion out over dry ground. */
const POOLING_DEPTH = 3;
const FARTHER_WEIGHT = 0.25;
const OLDER_PAIR_WEIGHT = 0.7;
/** A cell that differs by this many levels counts half: it has grown or decayed rather than moved. */
const OUTLIER_LEVELS = 40;
/** Keeps the last estimate where the evidence says nothing, as along a straight band. */
const DAMPING = 1e-3;
const NO_EVIDENCE = 1e-7;

/** For each tile, the least-squares equations `[xx xy; xy yy] * motion = [x; y]`. */
type Evidence = Record<'xx' | 'xy' | 'yy' | 'x' | 'y', Surface>;

/** Lucas-Kanade optical flow with a vector for each tile, over every consecutive pair of observations. */
export function estimateMotion({ observations, tiles, kmPerCell }: Scene): Motion {
  const blank = () => blankSurface(tiles);
  const motion = { across: blank(), down: blank() };
  const boxes = boxesNearEcho(tiles, 0);
  const sigma = TUNING.motionBlurKm / kmPerCell;
  const surroundings = boxesNearEcho(tiles, 2 * sigma);
  for (const cellKm of PASS_CELLS_KM) {
    const stride = strideFor(cellKm, kmPerCell);
    const evidence = { xx: blank(), xy: blank(), yy: blank(), x: blank(), y: blank() };
    observations.slice(1).forEach((earlier, index) => {
      const later = observations[index]!;
      gatherEvidence(evidence, motion, boxes, {
        earlier: earlier.levelsAt(stride),
        later: later.levelsAt(stride),
        legs: (earlier.ageMin - later.ageMin) / LEG_MINUTES,
        weight: OLDER_PAIR_WEIGHT ** index,
      });
    });
    solve(motion, (term) => pool(evidence[term], sigma, surroundings).values);
  }
  return motion;
}

interface Pair {
  earlier: Levels;
  later: Levels;
  legs: number;
  weight: number;
}

function gatherEvidence(
  evidence: Evidence,
  motion: Motion,
  boxes: Box[],
  { earlier, later, legs, weight }: Pair,
) {
  const { stride } = later;
  const tiles = motion.across;
  // A tile's cells and a border of one, with the earlier frame moved on by the estimate so far.
  const side = tiles.stride / stride + 2;
  const mean = new Float64Array(side * side);
  const change = new Float64Array(side * side);

  function align(left: number, top: number, shiftX: number, shiftY: number) {
    for (let row = 0, at = 0; row < side; row++) {
      const y = top + (row - 0.5) * stride;
      for (let column = 0; column < side; column++, at++) {
        const x = left + (column - 0.5) * stride;
        const after = levelAt(later, x, y);
        const before = levelAt(earlier, x - shiftX, y - shiftY);
        mean[at] = (after + before) / 2;
        change[at] = after - before;
      }
    }
  }

  function addEquations(tile: number, across: number, down: number) {
    const slopeScale = legs / (2 * stride);
    for (let row = 1; row < side - 1; row++) {
      for (let at = row * side + 1; at < (row + 1) * side - 1; at++) {
        const slopeX = (mean[at + 1]! - mean[at - 1]!) * slopeScale;
        const slopeY = (mean[at + side]! - mean[at - side]!) * slopeScale;
        const explained = slopeX * across + slopeY * down - change[at]!;
        // Unknown cells give NaN. Counting them would pin the motion to the edge of coverage.
        if (Number.isNaN(explained)) continue;
        const trust = weight / (1 + (change[at]! / OUTLIER_LEVELS) ** 2);
        evidence.xx.values[tile]! += trust * slopeX * slopeX;
        evidence.xy.values[tile]! += trust * slopeX * slopeY;
        evidence.yy.values[tile]! += trust * slopeY * slopeY;
        evidence.x.values[tile]! += trust * slopeX * explained;
        evidence.y.values[tile]! += trust * slopeY * explained;
      }
    }
  }

  forEachSpan(tiles, boxes, (row, from, to) => {
    for (let column = from; column < to; column++) {
      const tile = row * tiles.columns + column;
      const across = motion.across.values[tile]!;
      const down = motion.down.values[tile]!;
      align(column * tiles.stride, row * tiles.stride, across * legs, down * legs);
      addEquations(tile, across, down);
    }
  });
}

/** Near evidence rules where there is any, and ever farther evidence fills in where there is none. */
function pool(surface: Surface, sigma: number, boxes: Box[], depth = POOLING_DEPTH): Surface {
  const near = blur(surface, sigma, boxes);
  if (depth > 0) addTo(near, pool(shrink(near), sigma * 2, EVERYWHERE, depth - 1), FARTHER_WEIGHT);
  return near;
}

function solve(motion: Motion, pooled: (term: keyof Evidence) => Float32Array) {
  const [xx, xy, yy, x, y] = [pooled('xx'), pooled('xy'), pooled('yy'), pooled('x'), pooled('y')];
  const [across, down] = [motion.across.values, motion.down.values];
  for (let tile = 0; tile < across.length; tile++) {
    const damping = (xx[tile]! + yy[tile]!) * DAMPING + NO_EVIDENCE;
    const a = xx[tile]! + damping;
    const b = xy[tile]!;
    const d = yy[tile]! + damping;
    const pullX = x[tile]! + damping * across[tile]!;
    const pullY = y[tile]! + damping * down[tile]!;
    across[tile] = (d * pullX - b * pullY) / (a * d - b * b);
    down[tile] = (a * pullY - b * pullX) / (a * d - b * b);
  }
}
