import * as z from 'zod';
import { fieldLayerIdSchema } from '@/core/map/layers';
import { mapManifestSchema } from '@/core/map/manifest';
import { layerSeriesSchema } from '@/core/map/point-series';
import { floorTo, MINUTE_MS } from '@/core/time';
import type { Catalog } from '@/server/grids/catalog';
import type { Grids } from '@/server/grids/grids';
import { prepareJson, sendPrepared, type PreparedJson } from '@/server/http/prepared-json';
import { instantQuery, pointQuery } from '@/server/http/query';
import type { Platform } from '@/server/platform/platform';
import { buildManifest } from './manifest';
import { createPainter } from './painter';
import { serveTiles } from './tile-routes';
import { scenesOf } from './timeline';

/** Serves the weather layers: their manifest, their tiles, and their values at a point. */
export async function createMapLayers(platform: Platform, { grids }: { grids: Grids }): Promise<void> {
  const { api, clock, dataSet } = platform;
  const paint = createPainter(platform);
  serveTiles(platform, grids, paint);

  let manifest: { catalog: Catalog; minute: number; body: PreparedJson } | undefined;
  api.get(
    '/v1/map/layers',
    {
      compress: false,
      schema: { summary: 'Every layer, with its frames and legend', response: { 200: mapManifestSchema } },
    },
    async (_request, reply) => {
      const catalog = await grids.catalog.current();
      const minute = floorTo(clock.now(), MINUTE_MS);
      if (manifest?.catalog !== catalog || manifest.minute !== minute) {
        manifest = { catalog, minute, body: prepareJson(buildManifest(catalog, dataSet, clock.now())) };
      }
      return sendPrepared(reply.header('cache-control', 'no-cache'), manifest.body);
    },
  );

  api.get(
    '/v1/map/layers/:layer/point',
    {
      schema: {
        summary: "A layer's values at a point, one for each frame within a span",
        params: z.object({ layer: fieldLayerIdSchema }),
        querystring: pointQuery.extend({ from: instantQuery.optional(), to: instantQuery.optional() }),
        response: { 200: layerSeriesSchema },
      },
    },
    async ({ params: { layer }, query: { from = 0, to = Infinity, ...point } }) => {
      const scenes = scenesOf(await grids.catalog.current(), layer, clock.now()).filter(
        ({ time }) => time >= from && time <= to,
      );
      return paint({ dataSet, layer, scenes, point });
    },
  );
}
