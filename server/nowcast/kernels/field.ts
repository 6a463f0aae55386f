import { MINUTE_MS } from '@/core/time';
import type { Extent } from '@/server/grids/pyramid';
import { estimateMotion, type Scene } from './motion';
import { levelAt, pyramidOf, rasterOf, strideFor } from './raster';
import { evolve, type Stage } from './stages';
import { flagsAround, surveyTiles, type Box } from './tiles';
import type { Motion } from './trail';

export interface RadarFrame {
  validAt: number;
  /** On the ladder of precipitation rates. */
  levels: Uint8Array;
}

/** All that is needed to tell the weather at any place and lead time. It is plain data. */
export interface RainField {
  kmPerCell: number;
  motion: Motion;
  /** The first is the radar itself. */
  stages: Stage[];
}

const TILE_KM = 16;
const SMALLEST_TILE = 8;

/** Takes the frames newest first. */
export function buildField(frames: RadarFrame[], extent: Extent, kmPerCell: number): RainField {
  const observations = frames.map(({ validAt, levels }) => ({
    ageMin: (frames[0]!.validAt - validAt) / MINUTE_MS,
    levelsAt: pyramidOf(rasterOf({ ...extent, stride: 1 }, levels)),
  }));
  const scene: Scene = {
    observations,
    tiles: surveyTiles(observations[0]!.levelsAt(1), Math.max(SMALLEST_TILE, strideFor(TILE_KM, kmPerCell))),
    kmPerCell,
  };
  const motion = estimateMotion(scene);
  return { kmPerCell, motion, stages: evolve(scene, motion) };
}

/** A lead time, as a share of the way from one stage to the next. */
export interface Moment {
  from: Stage;
  to: Stage;
  share: number;
}

export function momentAt({ stages }: RainField, leadMin: number): Moment {
  let index = 0;
  while (index < stages.length - 1 && stages[index]!.leadMin < leadMin) index++;
  const to = stages[index]!;
  if (index === 0 || to.leadMin <= leadMin) return { from: to, to, share: 0 };
  const from = stages[index - 1]!;
  return { from, to, share: (leadMin - from.leadMin) / (to.leadMin - from.leadMin) };
}

/** The level that the echo now at a position will have at the moment. NaN where unknown. */
export function levelThen({ from, to, share }: Moment, x: number, y: number): number {
  const level = levelAt(from.levels, x, y);
  return share === 0 ? level : level + (levelAt(to.levels, x, y) - level) * share;
}

/** The flags of all that `levelThen` could find within `margin` of the box. */
export function flagsIn({ from, to }: Moment, box: Box, margin = 0): number {
  const reach = margin + to.levels.stride / 2;
  return flagsAround(to.tiles, box, reach) | (from === to ? 0 : flagsAround(from.tiles, box, reach));
}
