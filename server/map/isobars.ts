import type { Feature } from '@maplibre/vt-pbf';
import { contours } from 'd3-contour';
import type { FrameRef, ReadAreas } from '@/server/grids/plane-reader';
import { LADDERS } from '@/server/grids/variables';
import { compose } from './compose';
import { encodeVectorTile, EXTENT } from './vector-tile';
import { tileView, type TileAddress } from './view';

const SAMPLES = 64;
/** Wide enough that smoothing gives neighbouring tiles the same values along their shared edge. */
const MARGIN = 8;
const SIZE = SAMPLES + 2 * MARGIN;
const SMOOTHING_PASSES = 6;

const intervalMb = (zoom: number) => (zoom < 2 ? 8 : zoom < 5 ? 4 : 2);

/** Irons out the steps between stored levels, and the wrinkles that mountains leave in sea-level pressure. */
function smooth(values: number[]): void {
  for (let pass = 0; pass < 2 * SMOOTHING_PASSES; pass++) {
    const step = pass % 2 ? SIZE : 1;
    const before = values.slice();
    for (let at = step; at < values.length - step; at++) {
      values[at] = (before[at - step]! + 2 * before[at]! + before[at + step]!) / 4;
    }
  }
}

type Point = [x: number, y: number];

/** Contours come as closed rings. This keeps the stretches that run through the tile and over known data. */
function stretchesInTile(ring: Point[], values: number[]): Point[][] {
  const isNear = (position: number) => Math.abs(position - SIZE / 2) <= SAMPLES / 2 + 1.5;
  const sampleAt = (x: number, y: number) => values[Math.floor(y) * SIZE + Math.floor(x)]!;
  const toTile = (position: number) => Math.round(((position - MARGIN) * EXTENT) / SAMPLES);
  const stretches: Point[][] = [[]];
  for (const [x, y] of ring) {
    const isKept = isNear(x) && isNear(y) && Number.isFinite(sampleAt(x - 0.5, y - 0.5) + sampleAt(x, y));
    if (isKept) stretches.at(-1)!.push([toTile(x), toTile(y)]);
    else if (stretches.at(-1)!.length > 0) stretches.push([]);
  }
  return stretches.filter((stretch) => stretch.length > 1);
}

/** Smaller rings are specks, with no room for a label. */
const FEWEST_RING_POINTS = 12;

export async function drawIsobars(readAreas: ReadAreas, stack: FrameRef[], tile: TileAddress) {
  const { levels } = await compose(readAreas, stack, 'pressureMb', tileView(tile, SAMPLES, MARGIN));
  const values = Array.from(levels, (level) => LADDERS.pressureMb.values[level]!);
  smooth(values);
  const known = values.filter(Number.isFinite);
  const step = intervalMb(tile.z);
  const [lowest, highest] = [Math.ceil(Math.min(...known) / step) * step, Math.max(...known)];
  const { contour } = contours().size([SIZE, SIZE]);
  const isobars: Feature[] = [];
  for (let pressureMb = lowest; pressureMb <= highest; pressureMb += step) {
    const rings = contour(values, pressureMb).coordinates.flat() as Point[][];
    const geometry = rings
      .filter((ring) => ring.length >= FEWEST_RING_POINTS)
      .flatMap((ring) => stretchesInTile(ring, values));
    if (geometry.length > 0) isobars.push({ type: 2, geometry, tags: { pressureMb } });
  }
  return encodeVectorTile('isobars', isobars);
}
