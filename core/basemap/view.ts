import { toDegrees, toRadians, type Coordinates } from '@/core/geo';
import { clamp } from '@/core/numbers';

/** West is less than east, so bounds across the date line pass ±180. */
export type Bounds = [west: number, south: number, east: number, north: number];

/** What the map shows. At zoom 0 the world is `WORLD_POINTS` wide. */
export interface MapViewport {
  center: Coordinates;
  zoom: number;
  bounds: Bounds;
}

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export const WORLD_POINTS = 512;
const FURTHEST_LAT = 85.0511;

/** Web Mercator, from 0 at the north-west corner of the world to 1 at the south-east. */
export function toWorld({ lat, lon }: Coordinates): { x: number; y: number } {
  const stretched = Math.atanh(Math.sin(toRadians(clamp(lat, -FURTHEST_LAT, FURTHEST_LAT))));
  return { x: lon / 360 + 0.5, y: 0.5 - stretched / (2 * Math.PI) };
}

export function boundsOfTile({ z, x, y }: TileAddress): Bounds {
  const lonAt = (column: number) => (column / 2 ** z) * 360 - 180;
  const latAt = (row: number) => toDegrees(Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))));
  return [lonAt(x), latAt(y + 1), lonAt(x + 1), latAt(y)];
}

/** Each tile of one zoom that the bounds touch, once. */
export function tilesCovering([west, south, east, north]: Bounds, z: number): TileAddress[] {
  const count = 2 ** z;
  const from = toWorld({ lat: north, lon: west });
  const to = toWorld({ lat: south, lon: east });
  const firstColumn = Math.floor(from.x * count);
  const lastColumn = Math.min(Math.floor(to.x * count), firstColumn + count - 1);
  const tiles: TileAddress[] = [];
  for (let y = Math.floor(from.y * count); y <= Math.floor(to.y * count); y++)
    for (let x = firstColumn; x <= lastColumn; x++) tiles.push({ z, x: ((x % count) + count) % count, y });
  return tiles;
}

export const fillTemplate = (template: string, { z, x, y }: TileAddress): string =>
  template.replace('{z}/{x}/{y}', `${z}/${x}/${y}`);
