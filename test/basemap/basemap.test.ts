import { mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { PbfReader } from 'pbf';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { BASEMAP_PATH, depthLayerId, DEPTHS } from '@/core/basemap/style';
import { fillTemplate, tilesCovering } from '@/core/basemap/view';
import { MINUTE_MS } from '@/core/time';
import { ensureBasemap } from '@/scripts/basemap/build';
import { spellWithFont } from '@/scripts/basemap/glyphs';
import { BASEMAP_FOLDER } from '@/server/basemap/archive';
import { createBasemap } from '@/server/basemap/basemap';
import { openRoads } from '@/server/basemap/roads';
import { createTestPlatform } from '@/test/support/platform';
import { archiveOfOneTile } from './pmtiles';

const platforms = [];
let scratch: string;
let get;

async function serve(environment = {}, folder = BASEMAP_FOLDER) {
  const platform = await createTestPlatform({
    environment: { ...platforms[0]?.environment, ...environment },
  });
  platforms.push(platform);
  await createBasemap(platform, folder);
  return (path: string) => platform.api.inject(path.startsWith('/v1') ? path : BASEMAP_PATH + path);
}

const tileAt = (lat: number, lon: number, z: number) => tilesCovering([lon, lat, lon, lat], z)[0];

function featuresIn({ rawPayload }, name: string, { z, x, y }) {
  const layer = new VectorTile(new PbfReader(rawPayload)).layers[name];
  return Array.from({ length: layer?.length ?? 0 }, (_, index) => layer.feature(index).toGeoJSON(x, y, z));
}

async function featuresAt(layer: string, lat: number, lon: number, z: number) {
  const address = tileAt(lat, lon, z);
  return featuresIn(await get(fillTemplate('/tiles/{z}/{x}/{y}', address)), layer, address);
}

beforeAll(async () => {
  scratch = await mkdtemp(join(tmpdir(), 'petrel-basemap-'));
  await ensureBasemap(console.log);
  get = await serve();
}, 10 * MINUTE_MS);

afterAll(async () => {
  for (const platform of platforms.reverse()) await platform.stop();
  await rm(scratch, { recursive: true });
});

describe('the base map', () => {
  it.each([
    ['Central Park', 'land', 40.78, -73.97, true],
    ['Lower New York Bay', 'land', 40.52, -74.05, false],
    ['Viti Levu', 'land', -17.8, 178, true],
    ['Chukotka, past the date line', 'land', 67, -177, true],
    ['the middle of the Pacific', 'sea', 10, -140, true],
    ['Lake Michigan', 'lakes', 43, -87, true],
  ])('puts %s on the right side of the shore', async (_name, layer, lat, lon, isInside) => {
    const shapes = await featuresAt(layer, lat, lon, 8);
    expect(shapes.some((shape) => booleanPointInPolygon([lon, lat], shape))).toBe(isInside);
  });

  it('adds counties and smaller towns as it comes closer', async () => {
    const townsAt = async (z) =>
      (await featuresAt('towns', 39.74, -104.99, z)).map(({ properties }) => properties.name);
    expect(await townsAt(3)).toContain('Denver');
    expect(await townsAt(3)).not.toContain('Golden');
    expect(await townsAt(8)).toContain('Golden');
    expect(await featuresAt('counties', 39.74, -104.99, 4)).toEqual([]);
    expect(await featuresAt('counties', 39.74, -104.99, 7)).not.toEqual([]);
  });

  it('sketches a tile for the Radar card, with its towns in their places', async () => {
    const sketch = (await get('/sketches/6/13/24')).json();
    expect(sketch.borders).toMatch(/^M[-\d. M]+$/);
    const { x, y } = sketch.towns.find(({ name }) => name === 'Denver');
    expect([Math.round(x), Math.round(y)]).toEqual([172, 148]);
  });

  it('has letters for Latin names, and answers for other scripts without refusing', async () => {
    expect((await get('/glyphs/Figtree%20Bold/0-255.pbf')).rawPayload.length).toBeGreaterThan(20_000);
    expect(await get('/glyphs/Figtree%20Bold/1024-1279.pbf')).toMatchObject({ statusCode: 200, body: '' });
    expect(['Zürich', 'Łódź', 'Hà Nội'].map(spellWithFont)).toEqual(['Zürich', 'Łódź', 'Hà Noi']);
  });

  it.each([
    '/tiles/9/0/0',
    '/tiles/2/4/0',
    '/tiles/2/0/-1',
    '/sketches/a/0/0',
    '/styles/sepia',
    '/glyphs/Arial/0-255.pbf',
    '/glyphs/Figtree%20Bold/stamp.json',
  ])('refuses %s', async (path) => {
    expect((await get(path)).statusCode).toBe(400);
  });

  it('is picked up by a running server when its build appears', async () => {
    const folder = join(scratch, 'late');
    const ask = await serve({}, folder);
    expect((await ask('/styles/light')).json().sources).toEqual({});
    expect((await ask('/tiles/0/0/0')).statusCode).toBe(503);
    await symlink(BASEMAP_FOLDER, folder);
    expect((await ask('/styles/light')).json().sources.base.attribution).toContain('OpenStreetMap');
    expect((await ask('/tiles/0/0/0')).statusCode).toBe(200);
  });
});

describe('an OpenStreetMap archive', () => {
  const address = tileAt(39.74, -104.99, 10);
  const highway = {
    type: 2,
    geometry: [
      [
        [0, 2000],
        [4096, 2100],
      ],
    ],
    tags: { kind: 'highway', name: 'I-70' },
  };

  async function writeArchive(layer: string) {
    const path = join(scratch, `${layer}.pmtiles`);
    const tile = fromGeojsonVt({ [layer]: { features: [highway] } });
    await writeFile(path, archiveOfOneTile(address, tile, layer, [-106, 39, -104, 41]));
    return path;
  }

  it('adds its roads to both styles, which stay valid and name no other server', async () => {
    const ask = await serve({ ROADS_PMTILES: await writeArchive('roads') });
    for (const scheme of ['light', 'dark']) {
      const reply = await ask(`/styles/${scheme}`);
      const style = reply.json();
      expect(validateStyleMin(style)).toEqual([]);
      expect(reply.body).not.toContain('://');
      expect(style.layers.map(({ id }) => id)).toEqual(
        expect.arrayContaining(['roads-highway', ...DEPTHS.map(depthLayerId)]),
      );

      const [template] = style.sources.roads.tiles;
      expect(featuresIn(await ask(fillTemplate(template, address)), 'roads', address)).toMatchObject([
        { properties: highway.tags },
      ]);
      expect((await ask(fillTemplate(template, { ...address, x: 0 }))).statusCode).toBe(204);
    }
    expect((await get('/styles/light')).body).not.toContain('roads');
  });

  it('stops the start, naming the setting, when it is missing, damaged or has no roads', async () => {
    const damaged = join(scratch, 'damaged.pmtiles');
    await expect(openRoads(damaged)).rejects.toThrow(/ROADS_PMTILES.*cannot be read/);
    await writeFile(damaged, 'not an archive');
    await expect(openRoads(damaged)).rejects.toThrow(/ROADS_PMTILES.*not a PMTiles archive/);
    await expect(openRoads(await writeArchive('buildings'))).rejects.toThrow(/no vector layer named "roads"/);
  });
});
