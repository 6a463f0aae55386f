import { toDegrees, toRadians } from '@/core/geo';
import { clamp } from '@/core/numbers';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** A square of pixels on the web Mercator map, placed in pixels from the world's north-west corner. */
export interface View {
  left: number;
  top: number;
  /** A multiple of 16. */
  size: number;
  worldSize: number;
}

const FURTHEST_LAT = 89;

/** A tile of `size` pixels, with a margin of more pixels on every side. */
export const tileView = ({ z, x, y }: TileAddress, size: number, margin = 0): View => ({
  left: x * size - margin,
  top: y * size - margin,
  size: size + 2 * margin,
  worldSize: size * 2 ** z,
});

// Whole numbers are the centres of pixels.

export const lonOfPixel = ({ left, worldSize }: View, x: number): number =>
  ((left + x + 0.5) / worldSize) * 360 - 180;

export const latOfPixel = ({ top, worldSize }: View, y: number): number =>
  toDegrees(Math.atan(Math.sinh(Math.PI * (1 - (2 * (top + y + 0.5)) / worldSize))));

export const pixelOfLon = ({ left, worldSize }: View, lon: number): number =>
  ((lon + 180) / 360) * worldSize - left - 0.5;

export function pixelOfLat({ top, worldSize }: View, lat: number): number {
  const northing = Math.asinh(Math.tan(toRadians(clamp(lat, -FURTHEST_LAT, FURTHEST_LAT))));
  return ((1 - northing / Math.PI) / 2) * worldSize - top - 0.5;
}
