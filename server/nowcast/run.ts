import { promisify } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { inflateRaw } from 'node:zlib';
import { kmBetween, type Coordinates } from '@/core/geo';
import { MINUTE_MS } from '@/core/time';
import { createLocator, type GridGeometry, type Locator } from '@/server/grids/geometry';
import { squeeze } from '@/server/grids/pack';
import type { RainField } from './kernels/field';
import type { Levels, Position } from './kernels/raster';

/** One region's nowcast. */
export interface NowcastRun {
  observedAt: number;
  geometry: GridGeometry;
  field: RainField;
  kinds: Levels;
}

/** A frame is normally three to five minutes old by the time that it is used. */
const RADAR_FRESH_MS = 15 * MINUTE_MS;
const CLOCK_ERROR_MS = 2 * MINUTE_MS;

export const hasHappened = (observedAt: number, nowMs: number): boolean =>
  observedAt <= nowMs + CLOCK_ERROR_MS;

export const isFresh = (observedAt: number, nowMs: number): boolean =>
  hasHappened(observedAt, nowMs) && nowMs - observedAt <= RADAR_FRESH_MS;

export function positionOn({ locate }: Locator, point: Coordinates): Position {
  const { column, row } = locate(point);
  return { x: column + 0.5, y: row + 0.5 };
}

export const placeOn = ({ placeOf }: Locator, x: number, y: number): Coordinates => placeOf(x - 0.5, y - 0.5);

/** The side of a square as large as the grid's middle cell. */
export function kmPerCellOf(geometry: GridGeometry): number {
  const { placeOf } = createLocator(geometry);
  const [column, row] = [geometry.columns / 2, geometry.rows / 2];
  const middle = placeOf(column, row);
  return Math.sqrt(kmBetween(middle, placeOf(column + 1, row)) * kmBetween(middle, placeOf(column, row + 1)));
}

export interface PackedRun {
  data: Uint8Array;
  unpackedBytes: number;
}

export function packRun(run: NowcastRun): PackedRun {
  const bytes = serialize(run);
  return { data: squeeze(bytes), unpackedBytes: bytes.length };
}

/** Inflates off the main thread, and the rasters are then views of the inflated bytes. */
export async function unpackRun({ data, unpackedBytes }: PackedRun): Promise<NowcastRun> {
  return deserialize(await promisify(inflateRaw)(data, { chunkSize: unpackedBytes + 1 }));
}
