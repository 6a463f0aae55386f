import * as z from 'zod';

/** Longitude first, as in GeoJSON. */
export type LonLat = [lon: number, lat: number];
export type Bounds = [west: number, south: number, east: number, north: number];

export const pathSchema = z.array(z.tuple([z.number(), z.number()]));

export const polygonsSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(z.array(pathSchema)),
});
export type Polygons = z.infer<typeof polygonsSchema>;

export function boundsOf(positions: LonLat[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of positions) {
    west = Math.min(west, lon);
    east = Math.max(east, lon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}
