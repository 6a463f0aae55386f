import { fromGeojsonVt, type Feature } from '@maplibre/vt-pbf';
import type { VectorKind } from '@/core/map/layers';

/** A vector tile's width in its own coordinates. */
export const EXTENT = 4096;

export const encodeVectorTile = (kind: VectorKind, features: Feature[]): Uint8Array =>
  fromGeojsonVt({ [kind]: { features } }, { version: 2, extent: EXTENT });
