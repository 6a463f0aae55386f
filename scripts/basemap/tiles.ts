import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { BASEMAP_MAX_ZOOM, type BaseLayer } from '@/core/basemap/tiles';
import { entryOffset, INDEX_BYTES } from '@/server/basemap/archive';

export interface LayerRecipe {
  name: BaseLayer;
  /** A feature with a `minZoom` property is left out of shallower tiles. */
  features(): Feature[] | Promise<Feature[]>;
  /** How far past a tile's edge its shapes run, so that no stroke ends in view. Labels need none. */
  buffer?: number;
}

/** About 19 m a unit in the deepest tiles, which the map enlarges 32 times. */
const EXTENT = 8192;
const TOLERANCE = 9;
/** Open sea and empty land are this small, and are stored once each. */
const SHARED_UP_TO_BYTES = 128;

async function cutLayer({ name, features, buffer = 64 }: LayerRecipe, parts: Map<number, Uint8Array[]>) {
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features: await features() },
    { maxZoom: BASEMAP_MAX_ZOOM, extent: EXTENT, tolerance: TOLERANCE, buffer },
  );
  function descend(z: number, x: number, y: number) {
    const all = index.getTile(z, x, y)?.features;
    if (!all) return;
    const shown = all.flatMap((feature) => {
      const { minZoom = 0, ...tags } = feature.tags ?? {};
      return z >= Number(minZoom) ? { ...feature, tags } : [];
    });
    if (shown.length > 0) {
      const entry = entryOffset({ z, x, y });
      const encoded = fromGeojsonVt({ [name]: { features: shown } }, { version: 2, extent: EXTENT });
      parts.set(entry, [...(parts.get(entry) ?? []), Buffer.from(encoded)]);
    }
    if (z === BASEMAP_MAX_ZOOM) return;
    for (let child = 0; child < 4; child++) descend(z + 1, 2 * x + (child & 1), 2 * y + (child >> 1));
  }
  descend(0, 0, 0);
}

/** The archive's tile file. Layers are cut one at a time to save memory: joined end to end, they are a tile. */
export async function cutTiles(layers: LayerRecipe[], report: (progress: string) => void): Promise<Buffer> {
  const parts = new Map<number, Uint8Array[]>();
  for (const [position, layer] of layers.entries()) {
    report(`${layer.name} (${position + 1} of ${layers.length})`);
    await cutLayer(layer, parts);
  }

  const index = Buffer.alloc(INDEX_BYTES);
  const stored: Buffer[] = [index];
  const shared = new Map<string, { offset: number; length: number }>();
  let end = INDEX_BYTES;
  for (const [entry, encodedLayers] of parts) {
    const tile = Buffer.concat(encodedLayers);
    const key = tile.length <= SHARED_UP_TO_BYTES ? tile.toString('base64') : `entry ${entry}`;
    let span = shared.get(key);
    if (!span) {
      const gzipped = Buffer.from(gzipSync(tile));
      shared.set(key, (span = { offset: end, length: gzipped.length }));
      stored.push(gzipped);
      end += gzipped.length;
    }
    index.writeUInt32LE(span.offset, entry);
    index.writeUInt32LE(span.length, entry + 4);
  }
  return Buffer.concat(stored);
}
