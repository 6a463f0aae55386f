import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { MAP_FIELDS, fieldLayerIdSchema } from '@/core/map/layers';
import type { Grids } from '@/server/grids/grids';
import { tileRateLimit } from '@/server/http/api';
import { Problem } from '@/server/http/problem';
import type { Platform } from '@/server/platform/platform';
import type { TileRequest } from './map-tiles.worker';
import { unknownFrame, type Paint } from './painter';
import { findScene } from './scene-name';
import { tileAddressSchema } from './tile-address';

const TILE_CACHE_BYTES = 64 * 2 ** 20;
const ENTRY_OVERHEAD_BYTES = 700;
const SCENE_PATH = '/v1/map/tiles/:dataSet/:layer/:frame';

const tileParams = tileAddressSchema.safeExtend({
  dataSet: z.string(),
  layer: fieldLayerIdSchema,
  frame: z.string(),
});
const rasterParams = tileParams.safeExtend({ size: z.enum(['256', '512']) });

export function serveTiles(platform: Platform, { catalog }: Grids, paint: Paint) {
  const { api, settings } = platform;
  const tiles = new LRUCache<string, Uint8Array, TileRequest>({
    maxSize: TILE_CACHE_BYTES,
    sizeCalculation: (tile) => tile.length + ENTRY_OVERHEAD_BYTES,
    fetchMethod: (_key, _stale, { context }) => paint(context),
    ignoreFetchAbort: true,
  });

  async function sendTile(
    reply: FastifyReply,
    params: z.output<typeof tileParams>,
    form: TileRequest['form'],
  ) {
    const { dataSet, layer, frame, ...tile } = params;
    if (dataSet !== platform.dataSet) throw unknownFrame();
    const stack =
      findScene(await catalog.current(), layer, frame) ?? findScene(await catalog.reload(), layer, frame);
    if (!stack) throw unknownFrame();
    const key = [layer, frame, form, tile.z, tile.x, tile.y].join('/');
    const body = await tiles.forceFetch(key, { context: { layer, stack, tile, form } });
    return reply
      .type(typeof form === 'number' ? 'image/png' : 'application/vnd.mapbox-vector-tile')
      .header('cache-control', 'public, max-age=86400, immutable')
      .send(body);
  }

  const options = { config: tileRateLimit(settings), compress: false } as const;
  api.get(
    `${SCENE_PATH}/:size/:z/:x/:y.png`,
    { ...options, schema: { summary: "A tile of a layer's frame", params: rasterParams } },
    ({ params }, reply) => sendTile(reply, params, Number(params.size)),
  );
  api.get(
    `${SCENE_PATH}/vectors/:z/:x/:y.mvt`,
    { ...options, schema: { summary: "A frame's wind arrows or isobars", params: tileParams } },
    ({ params }, reply) => {
      const { vectors } = MAP_FIELDS[params.layer];
      if (!vectors) throw new Problem(404, `The ${params.layer} layer has no vector tiles.`);
      return sendTile(reply, params, vectors);
    },
  );
}
