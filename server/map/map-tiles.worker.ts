import type { FieldLayerId, VectorKind } from '@/core/map/layers';
import { isDatabaseUnavailable } from '@/server/db/errors';
import { createPlaneReader, type FrameRef } from '@/server/grids/plane-reader';
import { readParts, RunGone } from '@/server/grids/shelves';
import { openThreadDatabase } from '@/server/grids/thread-database';
import { drawArrows } from './arrows';
import { drawIsobars } from './isobars';
import { readLayerSeries, type SeriesRequest } from './layer-series';
import { LAYER_VARIABLES } from './layer-variables';
import { paletteOf } from './palette';
import { drawRasterTile } from './raster-tile';
import { tileView, type TileAddress } from './view';

export interface TileRequest {
  layer: FieldLayerId;
  stack: FrameRef[];
  tile: TileAddress;
  /** A PNG's size in pixels, or the kind of vector tile. */
  form: number | VectorKind;
}

export type MapTask = TileRequest | SeriesRequest;

/** A reply's body, or why there is none. An error would lose its class on the way out of the thread. */
export type MapOutcome = Uint8Array | 'run-gone' | 'database-unavailable';

const BLOCK_CACHE_BYTES = 64 * 2 ** 20;
const VECTOR_PAINTERS = { arrows: drawArrows, isobars: drawIsobars };

const db = openThreadDatabase(2);
const readAreas = createPlaneReader((addresses) => readParts(db, addresses), BLOCK_CACHE_BYTES);

async function bodyOf(task: MapTask): Promise<Uint8Array> {
  if ('point' in task) return Buffer.from(JSON.stringify(await readLayerSeries(readAreas, task)));
  const { layer, stack, tile, form } = task;
  if (typeof form === 'string') return VECTOR_PAINTERS[form](readAreas, stack, tile);
  const look = { variable: LAYER_VARIABLES[layer], palette: paletteOf(layer) };
  return drawRasterTile(readAreas, stack, look, tileView(tile, form));
}

export default async function answer(task: MapTask): Promise<MapOutcome> {
  try {
    // Copied, because a view would take its whole shared buffer along.
    return new Uint8Array(await bodyOf(task));
  } catch (error) {
    if (error instanceof RunGone) return 'run-gone';
    if (isDatabaseUnavailable(error)) return 'database-unavailable';
    throw error;
  }
}
