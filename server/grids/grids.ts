import type { Coordinates } from '@/core/geo';
import type { Platform } from '@/server/platform/platform';
import type { Frame } from './frame';
import type { Pack } from './pack';
import type { PackedFrame } from './packed-frame';
import type { ModelPrecipitation, PointSeries } from './point-series';
import type { ProductId, SeriesProductId } from './products';
import type { GridSources } from './source';
import type { MapVariable } from './variables';

export interface Grids {
  /** A product's frames in order of time, each from the newest run that has it. */
  frames(product: ProductId): Promise<Frame[]>;
  /** A whole plane, still compressed, to send to a thread and `unpackPlane` there. */
  readPlane(frame: Frame, variable: MapVariable): Promise<Pack>;
  /** Stores a run made here, all at once. It takes the place of the product's earlier runs. */
  publish(run: { product: ProductId; runAt: number; edition: string }, frames: PackedFrame[]): Promise<void>;
  /** Calls the listener in the process that ingested new frames, once for each batch of them. */
  onIngested(listener: (product: ProductId) => unknown): void;
  /** Reads every source now, in this process. */
  ingest(): Promise<void>;
  /** A place through time. A product is absent where it has no data. */
  seriesAt(
    point: Coordinates,
    products: SeriesProductId[],
  ): Promise<Partial<Record<SeriesProductId, PointSeries>>>;
  /** The finest model's precipitation at a place, from the frame at or before `from` to that at or after `to`. */
  modelPrecipitationAt(point: Coordinates, from: number, to: number): Promise<ModelPrecipitation[]>;
}

export async function createGrids(_platform: Platform, _needs: { sources: GridSources }): Promise<Grids> {
  return {
    frames: async () => [],
    readPlane: () => Promise.reject(new Error('No frame is stored')),
    publish: async () => undefined,
    onIngested: () => undefined,
    ingest: async () => undefined,
    seriesAt: async () => ({}),
    modelPrecipitationAt: async () => [],
  };
}
