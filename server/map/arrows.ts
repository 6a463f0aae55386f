import type { Feature } from '@maplibre/vt-pbf';
import { wrapDegrees } from '@/core/geo';
import type { FrameRef, ReadAreas } from '@/server/grids/plane-reader';
import { LADDERS, type MapVariable } from '@/server/grids/variables';
import { windFromDeg } from '@/server/grids/wind';
import { compose } from './compose';
import { encodeVectorTile, EXTENT } from './vector-tile';
import { tileView, type TileAddress } from './view';

const ARROWS_ACROSS = 12;
/** Makes the view up to a whole number of patches. */
const MARGIN = 2;
const CALM_KPH = 1;

/** Directions come from blended east and north components, since angles have no mean. */
export async function drawArrows(readAreas: ReadAreas, stack: FrameRef[], tile: TileAddress) {
  const view = tileView(tile, ARROWS_ACROSS, MARGIN);
  async function read(variable: MapVariable) {
    const { levels } = await compose(readAreas, stack, variable, view);
    return (x: number, y: number) =>
      LADDERS[variable].values[levels[(y + MARGIN) * view.size + x + MARGIN]!]!;
  }
  const [speed, east, north] = await Promise.all([
    read('windKph'),
    read('windEastKph'),
    read('windNorthKph'),
  ]);

  const centre = (index: number) => Math.round(((index + 0.5) * EXTENT) / ARROWS_ACROSS);
  const arrows: Feature[] = [];
  for (let y = 0; y < ARROWS_ACROSS; y++) {
    for (let x = 0; x < ARROWS_ACROSS; x++) {
      const fromDeg = speed(x, y) >= CALM_KPH ? windFromDeg(east(x, y), north(x, y)) : null;
      if (fromDeg === null) continue;
      const tags = { towardDeg: wrapDegrees(fromDeg + 180), speedKph: Math.round(speed(x, y)) };
      arrows.push({ type: 1, geometry: [[centre(x), centre(y)]], tags });
    }
  }
  return encodeVectorTile('arrows', arrows);
}
