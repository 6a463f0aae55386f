import * as z from 'zod';
import {
  KM_PER_DEGREE,
  latitudeSchema,
  toDegrees,
  toRadians,
  wrapDegrees,
  type Coordinates,
} from '@/core/geo';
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

const fromWorld = (x: number, y: number): Coordinates => ({
  lat: toDegrees(Math.atan(Math.sinh(Math.PI * (1 - 2 * y)))),
  lon: x * 360 - 180,
});

export const worldWidthAt = (zoom: number): number => WORLD_POINTS * 2 ** zoom;

/** The position that lies so many points right of and below another on the screen. */
export function shifted(from: Coordinates, right: number, down: number, zoom: number): Coordinates {
  const { x, y } = toWorld(from);
  return fromWorld(x + right / worldWidthAt(zoom), y + down / worldWidthAt(zoom));
}

export const isWithin = ([west, south, east, north]: Bounds, { lat, lon }: Coordinates): boolean =>
  lat >= south && lat <= north && wrapDegrees(lon - west) <= east - west;

const boundsSchema = z
  .tuple([z.number(), latitudeSchema, z.number(), latitudeSchema])
  .refine(([west, south, east, north]) => -360 <= west && west < east && east <= 360 && south < north);

/** Reads "west,south,east,north". */
export const parseBounds = (text: string): Bounds | undefined =>
  boundsSchema.safeParse(text.split(',').map(Number)).data;

/** The middle of some bounds, and the zoom at which they just fit so many points. */
export function fitted([west, south, east, north]: Bounds, width: number, height: number) {
  const [from, to] = [toWorld({ lat: north, lon: west }), toWorld({ lat: south, lon: east })];
  return {
    center: fromWorld((from.x + to.x) / 2, (from.y + to.y) / 2),
    zoom: Math.log2(Math.min(width / (to.x - from.x), height / (to.y - from.y)) / WORLD_POINTS),
  };
}

export const kmPerPoint = ({ center, zoom }: Pick<MapViewport, 'center' | 'zoom'>): number =>
  (360 * KM_PER_DEGREE * Math.cos(toRadians(center.lat))) / worldWidthAt(zoom);

export function boundsOfTile({ z, x, y }: TileAddress): Bounds {
  const northWest = fromWorld(x / 2 ** z, y / 2 ** z);
  const southEast = fromWorld((x + 1) / 2 ** z, (y + 1) / 2 ** z);
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

export interface Picture {
  center: Coordinates;
  zoom: number;
  width: number;
  height: number;
}

/** The tiles that make up a picture, each with its square in it. */
export function layOutTiles({ center, zoom, width, height }: Picture) {
  const z = Math.ceil(zoom);
  const count = 2 ** z;
  const size = Math.round(worldWidthAt(zoom) / count);
  const middle = toWorld(center);
  const [left, top] = [middle.x * count * size - width / 2, middle.y * count * size - height / 2];
  const placed = [];
  for (let y = Math.max(0, Math.floor(top / size)); y < count && y * size < top + height; y++)
    for (let x = Math.floor(left / size); x * size < left + width; x++)
      placed.push({
        address: { z, x: ((x % count) + count) % count, y },
        square: {
          left: Math.round(x * size - left),
          top: Math.round(y * size - top),
          width: size,
          height: size,
        },
      });
  return placed;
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
