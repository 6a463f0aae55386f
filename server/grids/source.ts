import type { GridGeometry } from './geometry';
import type { ProductId } from './products';
import type { Fields, Planes } from './variables';

/**
 * A product at one time. `windKph`, `aqi` and `precipNearbyPct` are derived on the way in.
 * A variable that only the map reads may come as a plane of levels instead, to save memory.
 */
export interface GridStep {
  geometry: GridGeometry;
  fields?: Fields;
  planes?: Planes;
}

/** NOAA's GRIB2 messages, by the names of sources/noaa-grids. A worker thread decodes them. */
export interface EncodedStep {
  format: 'radar' | 'model';
  messages: Record<string, Uint8Array>;
}

/** A model's cycle, or one radar frame: a run of a single step. */
export interface OfferedRun {
  runAt: number;
  /** Changes when a source remakes its runs. Stored runs of other editions are then dropped. */
  edition?: string;
  /** The time of each step that it will have when whole, in order. */
  times: number[];
}

export interface GridSource {
  product: ProductId;
  /** A feed that answers, but whose newest run is older than this, is failing too. */
  overdueMs?: number;
  /** Recent runs, newest first, including any that may be under way. */
  listRuns(): Promise<OfferedRun[]>;
  /** Null while the step is not published. */
  fetchStep(run: OfferedRun, validAt: number): Promise<GridStep | EncodedStep | null>;
}

/** Sources that one job reads in turn. Feeds run side by side, so that radar never waits for a model. */
interface GridFeed {
  name: string;
  everyMs: number;
  sources: GridSource[];
}

export type GridSources = GridFeed[];
