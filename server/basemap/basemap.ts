import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { BASEMAP_CREDITS, BASEMAP_PATH, MAP_FONTS } from '@/core/basemap/style';
import { BASEMAP_MAX_ZOOM, tileSketchSchema } from '@/core/basemap/tiles';
import { tileRateLimit } from '@/server/http/api';
import { preparedBytes, prepareJson, sendPrepared, type PreparedJson } from '@/server/http/prepared-json';
import { Problem } from '@/server/http/problem';
import { tileAddressSchema } from '@/server/map/tile-address';
import type { Platform } from '@/server/platform/platform';
import { readSettings } from '@/server/platform/settings';
import { mapStyle, type StyleSources } from '@/theme/map-style';
import { BASEMAP_FOLDER, openArchive, type Archive } from './archive';
import { openRoads } from './roads';
import { sketchOf } from './sketch';

const settingsSchema = z.object({ ROADS_PMTILES: z.string().optional() });

const FOR_EVER = 'public, max-age=31536000, immutable';
const FOR_A_WEEK = 'public, max-age=604800';
const SKETCH_CACHE_BYTES = 8_000_000;

const tileParams = (maxZoom: number) =>
  tileAddressSchema.refine((tile) => tile.z <= maxZoom, { path: ['z'], error: `must be at most ${maxZoom}` });

async function sendVectorTile(reply: FastifyReply, gzipped: Buffer) {
  reply
    .type('application/vnd.mapbox-vector-tile')
    .headers({ 'cache-control': FOR_EVER, vary: 'accept-encoding' });
  if (!reply.request.headers['accept-encoding']?.includes('gzip')) return promisify(gunzip)(gzipped);
  reply.header('content-encoding', 'gzip');
  return gzipped;
}

/** Serves the base map's styles, tiles and glyphs, starting as soon as its build appears in the folder. */
export async function createBasemap(platform: Platform, folder = BASEMAP_FOLDER): Promise<void> {
  const { api } = platform;
  const { ROADS_PMTILES } = readSettings(settingsSchema, platform.environment);
  const roads = ROADS_PMTILES ? await openRoads(ROADS_PMTILES) : null;

  let opened: Promise<Archive | null> = Promise.resolve(null);
  const archiveIfBuilt = () =>
    (opened = opened.catch(() => null).then((found) => found ?? openArchive(folder)));
  async function archive(): Promise<Archive> {
    const found = await archiveIfBuilt();
    if (!found) throw new Problem(503, 'The base map is not built yet.');
    return found;
  }
  platform.onStop(() => Promise.allSettled([roads?.close(), opened.then((found) => found?.close())]));

  const part = { config: tileRateLimit(platform.settings), compress: false as const };

  api.get(
    `${BASEMAP_PATH}/styles/:scheme`,
    {
      schema: {
        summary: 'A MapLibre style, whose addresses are paths on this server',
        params: z.object({ scheme: z.enum(['light', 'dark']) }),
      },
    },
    async ({ params }, reply) => {
      const sources: StyleSources = {};
      const built = await archiveIfBuilt();
      if (built)
        sources.base = {
          type: 'vector',
          tiles: [`${BASEMAP_PATH}/tiles/{z}/{x}/{y}?edition=${built.edition}`],
          maxzoom: BASEMAP_MAX_ZOOM,
          attribution: BASEMAP_CREDITS.map(({ holder }) => holder).join(', '),
        };
      if (built && roads) {
        const { minZoom, maxZoom, minLon, minLat, maxLon, maxLat } = roads.header;
        sources.roads = {
          type: 'vector',
          tiles: [`${BASEMAP_PATH}/roads/{z}/{x}/{y}?edition=${roads.edition}`],
          minzoom: minZoom,
          maxzoom: maxZoom,
          bounds: [minLon, minLat, maxLon, maxLat],
        };
      }
      reply.header('cache-control', 'no-cache');
      return mapStyle(params.scheme, sources);
    },
  );

  api.get(
    `${BASEMAP_PATH}/tiles/:z/:x/:y`,
    {
      ...part,
      schema: { summary: 'Coasts, water, borders and towns', params: tileParams(BASEMAP_MAX_ZOOM) },
    },
    async ({ params }, reply) => sendVectorTile(reply, await (await archive()).gzippedTile(params)),
  );

  if (roads)
    api.get(
      `${BASEMAP_PATH}/roads/:z/:x/:y`,
      { ...part, schema: { summary: "The operator's road tiles", params: tileParams(roads.header.maxZoom) } },
      async ({ params }, reply) => {
        const tile = await roads.tile(params);
        if (tile) return sendVectorTile(reply, await promisify(gzip)(tile));
        return reply.code(204).header('cache-control', FOR_EVER).send();
      },
    );

  api.get(
    `${BASEMAP_PATH}/glyphs/:font/:range`,
    {
      config: part.config,
      schema: {
        summary: '256 letters of a font, for the labels of the map',
        params: z.object({
          font: z.enum(Object.values(MAP_FONTS).flat()),
          range: z.string().regex(/^\d{1,6}-\d{1,6}\.pbf$/, 'must look like 0-255.pbf'),
        }),
      },
    },
    async ({ params }, reply) => {
      const glyphs = await (await archive()).glyphs(params.font, parseInt(params.range, 10));
      return reply.type('application/octet-stream').header('cache-control', FOR_A_WEEK).send(glyphs);
    },
  );

  const sketches = new LRUCache<string, PreparedJson>({
    maxSize: SKETCH_CACHE_BYTES,
    sizeCalculation: preparedBytes,
  });
  api.get(
    `${BASEMAP_PATH}/sketches/:z/:x/:y`,
    {
      ...part,
      schema: {
        summary: 'A base tile as SVG paths',
        params: tileParams(BASEMAP_MAX_ZOOM),
        response: { 200: tileSketchSchema },
      },
    },
    async ({ params }, reply) => {
      const key = `${params.z}/${params.x}/${params.y}`;
      let sketch = sketches.get(key);
      if (!sketch) {
        const gzipped = await (await archive()).gzippedTile(params);
        sketches.set(key, (sketch = prepareJson(sketchOf(await promisify(gunzip)(gzipped)))));
      }
      return sendPrepared(reply.header('cache-control', FOR_A_WEEK), sketch);
    },
  );
}
