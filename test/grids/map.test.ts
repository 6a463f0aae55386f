import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { kmBetween, toRadians, wrapLongitude, type Coordinates } from '@/core/geo';
import { FIELD_LAYER_IDS, type FieldId } from '@/core/map/layers';
import { mapManifestSchema, type MapManifest } from '@/core/map/manifest';
import { layerSeriesSchema } from '@/core/map/point-series';
import { rgbaAt } from '@/core/scales/scale';
import { SCALES } from '@/core/scales/scales';
import { HOUR_MS, MINUTE_MS, toIso } from '@/core/time';
import { latLonGrid, type GridGeometry } from '@/server/grids/geometry';
import { createGrids } from '@/server/grids/grids';
import { packFrame } from '@/server/grids/packed-frame';
import type { ProductId } from '@/server/grids/products';
import type { GridSource } from '@/server/grids/source';
import { KIND_CODES, type Variable } from '@/server/grids/variables';
import { createMapLayers } from '@/server/map/map';
import { scenesOf } from '@/server/map/timeline';
import type { Platform } from '@/server/platform/platform';
import { countFrom } from '@/server/sources/noaa-grids/stamps';
import { createTestPlatform, stoppedClock } from '@/test/support/platform';
import { lookAt, readPixels, tileOver, tilePosition } from './look';
import { coarseGlobe, coarseHrrrGrid, paint, type Weather } from './samples';

const NOON = Date.parse('2027-01-07T12:00Z');
const after = (minutes: number) => NOON + minutes * MINUTE_MS;
const DENVER = { lat: 39.74, lon: -104.99 };
const LONDON = { lat: 51.5, lon: -0.1 };
const ICELAND_LOW = { lat: 60, lon: -20 };
const SHOWER = { lat: 40, lon: -100 };
const radarGrid = latLonGrid({ west: -106, east: -94, south: 37, north: 43 }, 0.05);

function sourceOf(
  product: ProductId,
  geometry: GridGeometry,
  runs: number[][],
  weather: Partial<Record<Variable, Weather>>,
): GridSource {
  const fields = Object.fromEntries(
    Object.entries(weather).map(([name, value]) => [name, paint(geometry, value)]),
  );
  return {
    product,
    listRuns: async () => runs.map((minutes) => ({ runAt: after(minutes[0]), times: minutes.map(after) })),
    fetchStep: async () => ({ geometry, fields }),
  };
}

const sources = [
  // A round shower, whose eastern half is snow. Radar sees nothing east of 96 W.
  sourceOf('radar-conus', radarGrid, [[0], [-10], [-20]], {
    precipMmHr: (place) => (place.lon > -96 ? NaN : kmBetween(place, SHOWER) < 100 ? 5 : 0),
    precipKind: (place) => (place.lon > -100.01 && kmBetween(place, SHOWER) < 100 ? KIND_CODES.snow : 0),
  }),
  sourceOf('hrrr', coarseHrrrGrid, [countFrom(-120, 180, 60)], { tempC: 20, smokeUgM3: 0, precipMmHr: 0 }),
  sourceOf('gfs', coarseGlobe, [countFrom(-180, 1800, 180)], {
    tempC: ({ lon }) => (Math.abs(lon) < 20 ? 10 + lon : 10),
    humidity: 50,
    cloud: 50,
    pressureMb: (place) => Math.min(1015, 985 + kmBetween(place, ICELAND_LOW) / 50),
    precipMmHr: (place) => (kmBetween(place, LONDON) < 1500 ? 2 : 0),
    precipKind: KIND_CODES.mixed,
    // From 350° at 10 E and from 10° at 15 E.
    windEastKph: ({ lon }) => -20 * Math.sin(toRadians(lon <= 10 ? 350 : 10)),
    windNorthKph: -20 * Math.cos(toRadians(10)),
  }),
  sourceOf('gefs-aerosols', coarseGlobe, [[0]], { pm25: ({ lat }) => (lat > 45 ? 9.1 : 9) }),
];

let platform: Platform;
let grids;
let manifest: MapManifest;

const get = (url: string) => platform.api.inject(url);
const layerOf = (id: FieldId) => manifest.layers.find((layer) => layer.id === id)!;
const frameOf = (id: FieldId, minutes = 0) =>
  layerOf(id).frames.find(({ time }) => time === toIso(after(minutes)))!;
const tileAt = async (template: string, place: Coordinates, zoom: number) =>
  (await get(tileOver(template, place, zoom))).rawPayload;
const look = async (id: FieldId, place: Coordinates, zoom = 6, minutes = 0) =>
  lookAt(await tileAt(frameOf(id, minutes).tiles, place, zoom), place, zoom);

async function readingAt(id: FieldId, { lat, lon }: Coordinates) {
  const { readings } = layerSeriesSchema.parse(
    (await get(`/v1/map/layers/${id}/point?lat=${lat}&lon=${lon}`)).json(),
  );
  expect(readings.map(({ frameId }) => frameId)).toEqual(layerOf(id).frames.map((frame) => frame.id));
  return readings.find(({ time }) => time === toIso(NOON));
}

/** The colours along the line of a tile that runs through a place. */
async function lineThrough(id: FieldId, place: Coordinates, zoom: number) {
  const { size, at } = readPixels(await tileAt(frameOf(id).tiles, place, zoom));
  return Array.from({ length: size }, (_, x) => at(x, Math.floor((tilePosition(place, zoom).y % 1) * size)));
}

async function featuresAt(id: FieldId, sourceLayer: string, place: Coordinates, zoom: number) {
  const layer = new VectorTile(new PbfReader(await tileAt(frameOf(id).vectorTiles!, place, zoom))).layers[
    sourceLayer
  ];
  const { x, y } = tilePosition(place, zoom);
  return Array.from({ length: layer.length }, (_, at) =>
    layer.feature(at).toGeoJSON(Math.floor(x), Math.floor(y), zoom),
  );
}

const temperatureOf = (color: number[]) =>
  countFrom(-20, 40, 0.5).find((tempC) => `${rgbaAt(SCALES.temperature, tempC)}` === `${color}`)!;
const largestJump = (values: number[]) =>
  Math.max(...values.slice(1).map((value, at) => Math.abs(value - values[at])));
const likeColor = (color: number[]) => color.map((channel) => expect.closeTo(channel, -1));

beforeAll(async () => {
  // Far fewer than the tiles asked for below, which have an allowance of their own.
  const environment = { REQUESTS_PER_MINUTE: '100' };
  platform = await createTestPlatform({ clock: stoppedClock(after(3)), dataSet: 'official', environment });
  grids = await createGrids(platform, { sources: [{ name: 'test', everyMs: HOUR_MS, sources }] });
  await createMapLayers(platform, { grids });
  await grids.ingest();
  const precipMmHr = new Uint8Array(radarGrid.columns * radarGrid.rows);
  const ahead = [30, 60, 90].map((minutes) => packFrame(after(minutes), radarGrid, { precipMmHr }));
  await grids.publish({ product: 'nowcast-conus', runAt: NOON, edition: '' }, ahead);
  manifest = mapManifestSchema.parse((await get('/v1/map/layers')).json());
});
afterAll(() => platform.stop());

describe('the manifest', () => {
  const minutesOf = (time: string) => (Date.parse(time) - NOON) / MINUTE_MS;

  it("lists every layer, from two hours ago to a day ahead, with a legend from the cards' scales", () => {
    expect(manifest.layers.filter(({ frames }) => frames.length > 0).map(({ id }) => id)).toEqual(
      FIELD_LAYER_IDS,
    );
    const { frames, legend, credits } = layerOf('temperature');
    expect(frames.map(({ time }) => minutesOf(time))).toEqual([
      ...countFrom(-120, 180, 60),
      ...countFrom(360, 1620, 180),
    ]);
    expect(legend.ramps).toEqual([{ scale: 'temperature', stepped: false, stops: SCALES.temperature.stops }]);
    expect(credits).toEqual(['NOAA HRRR', 'NOAA GFS']);
  });

  it('takes precipitation from radar, then the nowcast, then the models, and calls only radar observed', () => {
    const frames = layerOf('precipitation').frames.map(
      ({ time, basis, source }) => `${minutesOf(time)} ${basis} ${source}`,
    );
    expect(frames.slice(0, 11)).toEqual([
      ...['-120 forecast HRRR', '-60 forecast HRRR'],
      ...['-20 observed Radar', '-10 observed Radar', '0 observed Radar'],
      ...['30 forecast Radar nowcast', '60 forecast Radar nowcast', '90 forecast Radar nowcast'],
      ...['120 forecast HRRR', '180 forecast HRRR', '360 forecast GFS'],
    ]);
  });

  it('turns to the models when the minutes do, once the nowcast is stale', async () => {
    const scenes = scenesOf(await grids.catalog.current(), 'precipitation', after(20));
    const ahead = scenes.filter(({ time }) => time > NOON && time <= after(120));
    expect(ahead.map(({ stack }) => stack[0].product)).toEqual(['hrrr', 'hrrr']);
  });
});

describe('a tile', () => {
  it('names its data set and run, comes in two sizes, and may be cached for good', async () => {
    const { tiles, denseTiles } = frameOf('temperature');
    expect(tiles).toContain('/official/temperature/20270107T1000Z-');
    const [plain, dense] = await Promise.all(
      [tiles, denseTiles].map((template) => get(tileOver(template, DENVER, 5))),
    );
    expect([plain, dense].map(({ rawPayload }) => readPixels(rawPayload).size)).toEqual([256, 512]);
    expect(dense.headers).toMatchObject({
      'content-type': 'image/png',
      'cache-control': expect.stringContaining('immutable'),
    });
  });

  it.each([
    [400, '{z}/{x}/{y}', '3/8/0'],
    [400, '{z}/{x}/{y}', '3/0/-1'],
    [400, '{z}/{x}/{y}', '15/0/0'],
    [400, '{z}/{x}/{y}', '3/1.5/x'],
    [400, '/256/', '/4096/'],
    [400, '/temperature/', '/pollen/'],
    [404, '/official/', '/sample/'],
    [404, '/temperature/', '/clouds/'],
    [404, '20270107T1000Z', '20270107T0900Z'],
    [404, '/256/', '0/256/'],
    [404, '256/{z}/{x}/{y}.png', 'vectors/0/0/0.mvt'],
  ])('answers %i when %s becomes %s', async (status, part, wrong) => {
    const reply = await get(tileOver(frameOf('temperature').tiles.replace(part, wrong), DENVER, 3));
    expect([reply.statusCode, reply.json().status]).toEqual([status, status]);
  });

  it.each([0, 2, 5, 9, 14])('shows the fine grid over the global one at zoom %i', async (zoom) => {
    expect(temperatureOf((await look('temperature', DENVER, zoom)).color)).toBe(20);
    for (const lon of [-179.9, 82.5, 179.9]) {
      expect(temperatureOf((await look('temperature', { lat: 40, lon }, zoom)).color)).toBe(10);
    }
  });

  it('has no seam where the fine grid ends', async () => {
    const temperatures = (await lineThrough('temperature', { lat: 35, lon: -125 }, 4)).map(temperatureOf);
    expect([temperatures[0], temperatures[255]]).toEqual([10, 20]);
    expect(largestJump(temperatures)).toBeLessThanOrEqual(1);
  });

  it.each([1, 5])("has no seam where the global grid's ends meet, at zoom %i", async (zoom) => {
    const [west, east] = await Promise.all(
      [-1, 1].map((lon) => lineThrough('temperature', { lat: 51.5, lon }, zoom)),
    );
    const temperatures = [...west.slice(-15), ...east.slice(0, 15)].map(temperatureOf);
    expect(temperatures[29] - temperatures[0]).toBeGreaterThanOrEqual(1);
    expect(largestJump(temperatures)).toBeLessThanOrEqual(1);
  });

  it('shades smoothly from one cell to the next at street zoom', async () => {
    const alphas = (await lineThrough('precipitation', { lat: 40, lon: -101.18 }, 11)).map(
      ([, , , alpha]) => alpha,
    );
    expect([alphas[0], alphas[255]]).toEqual([0, expect.closeTo(255, -1)]);
    expect(largestJump(alphas)).toBeLessThan(100);
  });

  it('is refused with a time to retry when too many wait, and served again afterwards', async () => {
    const address = (x: number) => frameOf('smoke').tiles.replace('{z}/{x}/{y}', `12/${x}/0`);
    const replies = await Promise.all(countFrom(0, 700, 1).map((x) => get(address(x))));
    expect(new Set(replies.map(({ statusCode }) => statusCode))).toEqual(new Set([200, 503]));
    expect(Number(replies[700].headers['retry-after'])).toBeGreaterThan(0);
    expect((await get(address(700))).statusCode).toBe(200);
  });
});

describe('precipitation', () => {
  it('is rain or snow between the two, never another kind or dry, and snow to its very edge', async () => {
    const [rain, snow] = [SCALES.rain, SCALES.snow].map((scale) => likeColor(rgbaAt(scale, 5)));
    const boundary = await lineThrough('precipitation', { lat: 40, lon: -100.025 }, 10);
    expect([...new Map(boundary.map((color) => [`${color}`, color])).values()]).toEqual([rain, snow]);
    expect(await readingAt('precipitation', { lat: 40, lon: -100.02 })).toMatchObject({
      value: 5,
      kind: 'snow',
    });

    const edge = (await lineThrough('precipitation', { lat: 40, lon: -98.83 }, 10)).filter(
      ([, , , alpha]) => alpha > 0,
    );
    expect(edge.at(-1)?.slice(0, 3)).toEqual(rgbaAt(SCALES.snow, 0.1).slice(0, 3));
  });

  it('is clear where radar sees none, and hatched where there is no radar', async () => {
    const blind = { lat: 40, lon: -95 };
    expect(await look('precipitation', DENVER)).toEqual({ color: [0, 0, 0, 0], isHatched: false });
    expect(await look('precipitation', blind)).toEqual({ color: [0, 0, 0, 0], isHatched: true });
    expect(await readingAt('precipitation', DENVER)).toMatchObject({
      value: 0,
      kind: null,
      basis: 'observed',
    });
    expect(await readingAt('precipitation', blind)).toMatchObject({
      value: 0,
      basis: 'forecast',
      source: 'HRRR',
    });
  });

  it('shows the model beneath that hatching, and without it in the forecast', async () => {
    const color = likeColor(rgbaAt(SCALES.mixed, 2));
    expect(await look('precipitation', LONDON)).toEqual({ color, isHatched: true });
    expect(await look('precipitation', LONDON, 6, 60)).toEqual({ color, isHatched: false });
  });
});

describe('the other layers', () => {
  it('show unknown smoke as unknown, and not as clean air', async () => {
    expect([await look('smoke', DENVER), await look('smoke', LONDON)]).toMatchObject([
      { isHatched: false },
      { isHatched: true },
    ]);
    expect([await readingAt('smoke', DENVER), await readingAt('smoke', LONDON)]).toMatchObject([
      { value: 0 },
      { value: null },
    ]);
  });

  it("colour air quality by the EPA's categories", async () => {
    expect([await readingAt('airQuality', DENVER), await readingAt('airQuality', LONDON)]).toMatchObject([
      { value: 50 },
      { value: 51 },
    ]);
    expect((await look('airQuality', LONDON)).color).toEqual(rgbaAt(SCALES.aqi, 51));
  });

  it('put the wind from the north, and not the south, between winds from 350° and 10°', async () => {
    const between = { lat: 45, lon: 12.5 };
    expect(await readingAt('wind', between)).toMatchObject({ value: 20, windDeg: 0 });
    const arrows = (await featuresAt('wind', 'arrows', between, 4)).map(({ properties }) => properties!);
    expect([arrows[0], arrows.at(-1)]).toEqual([
      { towardDeg: 170, speedKph: 20 },
      { towardDeg: 190, speedKph: 20 },
    ]);
    expect(arrows.filter(({ towardDeg }) => Math.abs(wrapLongitude(towardDeg - 180)) > 10)).toEqual([]);
  });

  it('draw labelled isobars where the pressure has their value', async () => {
    expect(await readingAt('pressure', DENVER)).toMatchObject({ value: 1015 });
    const isobars = await featuresAt('pressure', 'isobars', ICELAND_LOW, 2);
    expect(isobars.map(({ properties }) => properties?.pressureMb)).toEqual(
      expect.arrayContaining([996, 1000, 1004, 1008, 1012]),
    );
    const { geometry } = isobars.find(({ properties }) => properties?.pressureMb === 1004)!;
    const points =
      geometry.type === 'MultiLineString'
        ? geometry.coordinates.flat()
        : (geometry as GeoJSON.LineString).coordinates;
    expect(points.length).toBeGreaterThan(20);
    for (const [lon, lat] of points) expect(kmBetween({ lat, lon }, ICELAND_LOW)).toBeCloseTo(950, -2.2);
  });

  it('read only the frames within a span that is asked for', async () => {
    const span = `from=${toIso(NOON)}&to=${toIso(NOON)}`;
    const reply = await get(`/v1/map/layers/precipitation/point?lat=${DENVER.lat}&lon=${DENVER.lon}&${span}`);
    expect(reply.json().readings).toEqual([await readingAt('precipitation', DENVER)]);
  });

  it.each(['lat=91&lon=0', 'lat=&lon=0', 'lat=40', 'lat=40&lon=0&from=noon'])(
    'refuse the point %s',
    async (query) => {
      expect((await get(`/v1/map/layers/wind/point?${query}`)).statusCode).toBe(400);
    },
  );
});
