import type { GridGeometry } from './geometry';
import type { ProductId } from './products';
import type { MapVariable } from './variables';

/** A stored step of a run. It is plain data, so it can be sent to a thread. */
export interface Frame {
  /** Short, and the same in every process. */
  id: string;
  runId: string;
  product: ProductId;
  edition: string;
  runAt: number;
  validAt: number;
  storedAt: number;
  geometry: GridGeometry;
  /** The variables that the map can read from it. */
  planes: MapVariable[];
}
