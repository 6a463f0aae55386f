import { contours } from 'd3-contour';
import type { Coordinates } from '@/core/geo';
import { lerp, roundTo } from '@/core/numbers';
import type { Bounds, LonLat, Polygons } from '@/core/shapes';

const CELLS = 72;

/** Samples a field over a box. Gives the outline of where it reaches any level. */
export function traceField([west, south, east, north]: Bounds, field: (point: Coordinates) => number) {
  const toLonLat = ([x = 0, y = 0]: number[]): LonLat => [
    roundTo(lerp(west, east, x / CELLS), 3),
    roundTo(lerp(south, north, y / CELLS), 3),
  ];
  const values = Array.from({ length: CELLS * CELLS }, (_, cell) => {
    const [lon, lat] = toLonLat([(cell % CELLS) + 0.5, Math.floor(cell / CELLS) + 0.5]);
    return field({ lat, lon });
  });
  return (level: number): Polygons => ({
    type: 'MultiPolygon',
    coordinates: contours()
      .size([CELLS, CELLS])
      .contour(values, level)
      .coordinates.map((rings) => rings.map((ring) => ring.map(toLonLat))),
  });
}
