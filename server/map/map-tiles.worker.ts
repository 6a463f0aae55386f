import type { FieldId, VectorKind } from '@/core/map/layers';
import type { LayerSeries } from '@/core/map/point-series';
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
  layer: FieldId;
  stack: FrameRef[];
  tile: TileAddress;
  /** A PNG's size in pixels, or the kind of vector tile. */
  form: number | VectorKind;
}

export type MapTask = TileRequest | SeriesRequest;

export type BodyOf<Task extends MapTask> = Task extends TileRequest ? Uint8Array : LayerSeries;

/** A reply's body, or why there is none. An error would lose its class on the way out of the thread. */
export type MapOutcome = BodyOf<MapTask> | 'run-gone' | 'database-unavailable';

const BLOCK_CACHE_BYTES = 40 * 2 ** 20;
const VECTOR_PAINTERS = { arrows: drawArrows, isobars: drawIsobars };

const db = openThreadDatabase(2);
const readAreas = createPlaneReader((addresses) => readParts(db, addresses), BLOCK_CACHE_BYTES);

function draw({ layer, stack, tile, form }: TileRequest): Promise<Uint8Array> {
  if (typeof form === 'string') return VECTOR_PAINTERS[form](readAreas, stack, tile);
  const look = { variable: LAYER_VARIABLES[layer], palette: paletteOf(layer) };
  return drawRasterTile(readAreas, stack, look, tileView(tile, form));
}

export default async function answer(task: MapTask): Promise<MapOutcome> {
  try {
    if ('point' in task) return await readLayerSeries(readAreas, task);
    // Copied, because a view would take its whole shared buffer along.
    return new Uint8Array(await draw(task));
  } catch (error) {
    if (error instanceof RunGone) return 'run-gone';
    if (isDatabaseUnavailable(error)) return 'database-unavailable';
    throw error;
  }
}
