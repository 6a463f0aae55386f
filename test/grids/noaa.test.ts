import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { toRadians } from '@/core/geo';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { latLonGrid, type GridGeometry } from '@/server/grids/geometry';
import { createGrids, type Grids } from '@/server/grids/grids';
import { gridFeedChecks, officialGridSources } from '@/server/grids/official';
import type { ProductId, SeriesProductId } from '@/server/grids/products';
import type { EncodedStep } from '@/server/grids/source';
import { KINDS_BY_CODE, LADDERS } from '@/server/grids/variables';
import type { Platform } from '@/server/platform/platform';
import { decodeNoaaStep } from '@/server/sources/noaa-grids/decode';
import { modelSource } from '@/server/sources/noaa-grids/model-source';
import { GFS, HRRR, HRRR_QUARTER_HOURS } from '@/server/sources/noaa-grids/models';
import { countFrom } from '@/server/sources/noaa-grids/stamps';
import { startFeedMirror, type Replay } from '@/test/support/feed-mirror';
import { writeGrib } from '@/test/support/grib-writer';
import { modelFiles, radarBucket, timed, type ModelFields } from '@/test/support/noaa-mirror';
import { createTestPlatform, stoppedClock } from '@/test/support/platform';
import { coarseGlobe, coarseHrrrGrid, paint, type Weather } from './samples';

const RUN_AT = Date.parse('2027-01-07T12:00Z');
const clock = stoppedClock(RUN_AT + 3.75 * HOUR_MS);
const DENVER = { lat: 39.74, lon: -104.99 };
const LONDON = { lat: 51.5, lon: -0.1 };

const fieldsOn = (geometry: GridGeometry, weather: Record<string, Weather>, decimals = 1): ModelFields =>
  Object.fromEntries(
    Object.entries(weather).map(([name, value]) => [
      name,
      writeGrib({ geometry, values: paint(geometry, value), decimals }),
    ]),
  );

/** 10 m/s from 237° along the grid, and 1.8 mm/h: snow in the north, then sleet, then rain. */
const surfaceOn = (geometry: GridGeometry) => ({
  ...fieldsOn(geometry, {
    'PRES:surface': 83_500,
    'HGT:surface': ({ lon }) => (lon < -124 ? 0 : lon < -120 ? 20 : 1600),
    'TMP:2 m above ground': ({ lon }) => (lon < -124 ? 283.15 : 293.15),
    'DPT:2 m above ground': 273.15,
    'RH:2 m above ground': 26,
    'SPFH:2 m above ground': 0,
    'UGRD:10 m above ground': -10 * Math.sin(toRadians(237)),
    'VGRD:10 m above ground': -10 * Math.cos(toRadians(237)),
    'GUST:surface': 15,
    'VIS:surface': 24_000,
    'TCDC:entire atmosphere': 0,
    'CSNOW:surface': ({ lat }) => Number(lat > 45),
    'CICEP:surface': ({ lat }) => Number(lat > 42 && lat <= 45),
    'CRAIN:surface': ({ lat }) => Number(lat <= 42),
    'LAND:surface': ({ lon }) => Number(lon >= -124),
  }),
  ...fieldsOn(geometry, { 'PRATE:surface': 0.0005, 'MASSDEN:8 m above ground': 4e-8 }, 9),
});

const hrrrSurface = {
  ...surfaceOn(coarseHrrrGrid),
  ...fieldsOn(coarseHrrrGrid, { 'MSLMA:mean sea level': 101_500 }),
};
const gfsSurface = {
  ...surfaceOn(coarseGlobe),
  ...fieldsOn(coarseGlobe, { 'PRMSL:mean sea level': 101_500 }),
};
const ofTheRun = (fieldsAt: (lead: number) => ModelFields) => (runAt: number, lead: number) =>
  runAt === RUN_AT ? fieldsAt(lead) : undefined;
const hrrrStep = ofTheRun((lead) => timed(hrrrSurface, `${lead} hour fcst`));
const bucketStart = (lead: number) => 6 * Math.floor((lead - 1) / 6);

async function withMirror<T>(
  replays: Replay[],
  work: (mirror: Awaited<ReturnType<typeof startFeedMirror>>) => Promise<T>,
) {
  const mirror = await startFeedMirror(...replays);
  return work(mirror).finally(mirror.close);
}

/** Fetches and decodes one step of the product's run, as ingest does. */
const stepFrom = (replays: Replay[], product: ProductId, validAt: number, runAt = RUN_AT) =>
  withMirror(replays, async ({ fetcher, requests }) => {
    const source = officialGridSources(fetcher, clock)
      .flatMap(({ sources }) => sources)
      .find((each) => each.product === product)!;
    const step = await source.fetchStep({ runAt, times: [] }, validAt);
    return { requests, step: step && decodeNoaaStep(step as EncodedStep) };
  });

describe("NOAA's models, from the feed to a place", () => {
  let platform: Platform;
  let grids: Grids;
  const seriesAt = async (point: typeof DENVER, product: SeriesProductId) =>
    (await grids.seriesAt(point, [product]))[product]!;

  beforeAll(async () => {
    const replays = [
      modelFiles('hrrr', hrrrStep),
      modelFiles(
        'hrrr-15min',
        ofTheRun(() => ({
          ...timed(hrrrSurface, '225 min fcst'),
          ...timed({ ...hrrrSurface, ...fieldsOn(coarseHrrrGrid, { 'PRATE:surface': 0 }) }, '240 min fcst'),
        })),
      ),
      modelFiles(
        'gfs',
        ofTheRun((lead) => ({
          ...fieldsOn(coarseGlobe, {
            [`PRATE:surface:${bucketStart(lead)}-${lead} hour ave fcst`]: 9,
            [`APCP:surface:${bucketStart(lead)}-${lead} hour acc fcst`]: lead ** 2 - bucketStart(lead) ** 2,
            [`APCP:surface:0-${lead} hour acc fcst`]: lead ** 2,
          }),
          ...timed(gfsSurface, `${lead} hour fcst`),
        })),
      ),
      // The UV index rises by one each hour, so its mean since the bucket's start lags behind it.
      modelFiles(
        'gfs-uv',
        ofTheRun((lead) =>
          fieldsOn(
            coarseGlobe,
            {
              [`DUVB:surface:${bucketStart(lead)}-${lead} hour ave fcst`]:
                (bucketStart(lead) + lead) / 2 / 0.47,
            },
            3,
          ),
        ),
      ),
    ];
    platform = await createTestPlatform({ clock });
    await withMirror(replays, async ({ fetcher }) => {
      const shortened = [
        { ...HRRR, leadHours: () => countFrom(1, 5, 1) },
        { ...HRRR_QUARTER_HOURS, leadHours: () => [3.75, 4] },
        { ...GFS, leadHours: () => [...countFrom(1, 9, 1), 12] },
      ];
      const sources = shortened.map((model) => modelSource(model, fetcher, clock));
      grids = await createGrids(platform, { sources: [{ name: 'models', everyMs: HOUR_MS, sources }] });
      await grids.ingest();
    });
  });
  afterAll(() => platform.stop());

  it.each(['hrrr', 'gfs'] as const)(
    'gives %s in our units, with pressure at sea level even in Denver',
    async (product) => {
      const { runAt, terrainM, steps } = await seriesAt(DENVER, product);
      expect({ runAt, terrainM }).toEqual({ runAt: RUN_AT, terrainM: 1600 });
      // prettier-ignore
      expect(steps[0]).toMatchObject({
      time: RUN_AT + HOUR_MS, pressureMb: 1015, tempC: expect.closeTo(20, 0), dewC: expect.closeTo(0, 0), humidity: 26,
      cloud: 0, gustKph: 54, visKm: 24, precipMmHr: 1.8, precipNearbyPct: 100, pm25: null,
      smokeUgM3: product === 'hrrr' ? 40 : null,
    });
    },
  );

  it("turns HRRR's wind to true north without changing its speed, and leaves GFS's alone", async () => {
    const nevada = { lat: 38.5, lon: -118 };
    const [[hrrr], [gfs]] = [(await seriesAt(nevada, 'hrrr')).steps, (await seriesAt(nevada, 'gfs')).steps];
    expect(hrrr).toMatchObject({ windDeg: expect.closeTo(224, -0.5), windKph: expect.closeTo(36, 0) });
    expect(gfs).toMatchObject({ windDeg: 237, windKph: expect.closeTo(36, 0) });
  });

  it('gives each span the water that falls after its time, from run totals and not six-hour buckets', async () => {
    const { steps } = await seriesAt(LONDON, 'gfs');
    expect(steps.map(({ precipMm }) => precipMm)).toEqual([3, 5, 7, 9, 11, 13, 15, 17, 63, null]);
    expect(steps.at(-2)?.spanMs).toBe(3 * HOUR_MS);
  });

  it("undoes GFS's six-hour averaging of UV", async () => {
    const { steps } = await seriesAt(LONDON, 'gfs');
    expect(steps.slice(0, 8).map(({ uv }) => uv)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  it('tells rain, sleet and snow apart', async () => {
    const kinds = [40, 43.5, 47].map(
      async (lat) => (await seriesAt({ lat, lon: -100 }, 'hrrr')).steps[0].precipKind,
    );
    expect(await Promise.all(kinds)).toEqual(['rain', 'mixed', 'snow']);
  });

  it('reads a shore from the land beside it, the open sea as it is, and nothing beyond the grid', async () => {
    const heights = [-124.4, -127].map(async (lon) => (await seriesAt({ lat: 42, lon }, 'hrrr')).terrainM);
    expect(await Promise.all(heights)).toEqual([20, 0]);
    expect(Object.keys(await grids.seriesAt(LONDON, ['hrrr', 'gfs', 'aqm']))).toEqual(['gfs']);
  });

  it('gives precipitation by the quarter hour where HRRR has it, and from GFS elsewhere', async () => {
    const ratesAt = async (point: typeof DENVER) =>
      (await grids.modelPrecipitationAt(point, clock.now(), clock.now() + HOUR_MS)).map(
        ({ source, time, rateMmHr }) => `${source} +${(time - RUN_AT) / HOUR_MS} h: ${rateMmHr}`,
      );
    expect(await ratesAt(DENVER)).toEqual(['HRRR +3.75 h: 1.8', 'HRRR +4 h: 0', 'HRRR +5 h: 1.8']);
    expect(await ratesAt(LONDON)).toEqual(['GFS +3 h: 1.8', 'GFS +4 h: 1.8', 'GFS +5 h: 1.8']);
  });
});

describe("fetching a model's step", () => {
  const validAt = RUN_AT + 2 * HOUR_MS;

  it('asks only for the byte ranges of the wanted fields, merging neighbours', async () => {
    const { requests } = await stepFrom([modelFiles('hrrr', hrrrStep)], 'hrrr', validAt);
    const size = hrrrSurface['GUST:surface'].length;
    expect(requests.map(({ headers }) => headers.range)).toEqual([
      undefined,
      `bytes=${2 * size}-${5 * size - 1}`,
      `bytes=${6 * size}-${14 * size - 1}`,
      `bytes=${15 * size}-`,
    ]);
  });

  it("falls back on the agency's own server when the bucket fails", async () => {
    const failingBucket: Replay = ({ url }) => (url.host.includes('amazonaws') ? { status: 503 } : undefined);
    const { step } = await stepFrom([failingBucket, modelFiles('hrrr-on-nomads', hrrrStep)], 'hrrr', validAt);
    expect(step?.fields?.pressureMb?.[0]).toBe(1015);
    await expect(stepFrom([failingBucket], 'hrrr', validAt)).rejects.toThrow('answered 503');
    expect((await stepFrom([], 'hrrr', validAt)).step).toBeNull();
  });

  it('refuses a step that lacks a field or whose bytes are cut short', async () => {
    const { 'GUST:surface': gust, ...others } = hrrrSurface;
    const fetching = (fields: ModelFields) =>
      stepFrom([modelFiles('hrrr', () => timed(fields, '2 hour fcst'))], 'hrrr', validAt);
    await expect(fetching(others)).rejects.toThrow('the inventory lacks gustKph');
    await expect(fetching({ ...others, 'GUST:surface': gust.subarray(0, 500) })).rejects.toThrow('cut short');
  });

  it("picks an hour out of AQM's files, bias-corrected or not, once both are out", async () => {
    const hours = (first: number) => () => ({
      ...[0, 1, 2].map((leadHours) =>
        writeGrib({ geometry: coarseGlobe, values: paint(coarseGlobe, first + leadHours), leadHours }),
      ),
    });
    const { step } = await stepFrom(
      [modelFiles('aqm-pm25', hours(10)), modelFiles('aqm-ozone', hours(50))],
      'aqm',
      validAt,
    );
    expect([step?.fields?.pm25?.[0], step?.fields?.ozonePpb?.[0]]).toEqual([12, 52]);
    expect((await stepFrom([modelFiles('aqm-pm25', hours(10))], 'aqm', validAt)).step).toBeNull();
  });

  it("takes GEFS-Aerosols' total of fine particles, and not its dust", async () => {
    const fields = fieldsOn(coarseGlobe, {
      'PMTF:surface:3 hour fcst:aerosol=Dust dry:aerosol_size <2.5e-06': 1,
      'PMTF:surface:3 hour fcst:aerosol=Total aerosol:aerosol_size <2.5e-06': 8,
    });
    const { step } = await stepFrom(
      [modelFiles('gefs-aerosols', () => fields)],
      'gefs-aerosols',
      RUN_AT + 3 * HOUR_MS,
    );
    expect(step?.fields?.pm25?.[0]).toBe(8);
  });
});

describe('MRMS', () => {
  const geometry = latLonGrid({ west: -150, east: -149.98, south: 61, north: 61.01 }, 0.01);
  const mosaic = (values: number[]) => () => writeGrib({ geometry, values, packing: 'png' });
  const frameAt = (time: number) => ({
    time,
    rate: mosaic([0, -3, 865, 0, 2, 120]),
    flag: mosaic([0, -3, 7, 6, 3, 96]),
  });

  it('tells no coverage from dry, caps a hail core, and leaves an echo aloft dry', async () => {
    const { step } = await stepFrom([radarBucket(() => [frameAt(RUN_AT)], 'ALASKA')], 'radar-alaska', RUN_AT);
    const { precipMmHr = [], precipKind = [] } = step?.planes ?? {};
    expect([...precipMmHr].map((level) => LADDERS.precipMmHr.values[level])).toEqual([0, NaN, 75, 0, 2, 120]);
    expect([...precipKind].map((code) => KINDS_BY_CODE[code])).toEqual([
      'rain',
      'rain',
      'rain',
      'rain',
      'snow',
      'rain',
    ]);
  });

  it("lists recent frames across midnight, from the agency's page if the bucket fails or stalls", async () => {
    const midnight = Date.parse('2027-01-08T00:00Z');
    const times = [2, 0, -2].map((minute) => midnight + minute * MINUTE_MS);
    const page = ['20270107-120000', '20270107-235800', '20270108-000000', '20270108-000200']
      .map((stamp) => `<a href="MRMS_PrecipRate_00.00_${stamp}.grib2.gz">`)
      .join('');
    const server: Replay = ({ url }) =>
      url.href === 'https://mrms.ncep.noaa.gov/2D/PrecipRate/' ? { body: page } : { status: 500 };
    const stalled = radarBucket(() => [frameAt(RUN_AT)]);
    for (const replays of [
      [radarBucket(() => [...times, RUN_AT].map(frameAt))],
      [server],
      [stalled, server],
    ]) {
      const runs = await withMirror(replays, ({ fetcher }) =>
        officialGridSources(fetcher, stoppedClock(midnight + 5 * MINUTE_MS))[0].sources[0].listRuns(),
      );
      expect(runs.map(({ runAt }) => runAt)).toEqual(times);
    }
  });

  it("waits a few minutes for a frame's late flags, but not for ever", async () => {
    const time = RUN_AT + 2 * MINUTE_MS;
    const now = stoppedClock(time + 3 * MINUTE_MS);
    const frames = [frameAt(RUN_AT), { ...frameAt(time), flag: undefined }];
    await withMirror([radarBucket(() => frames)], async ({ fetcher }) => {
      const [radar] = officialGridSources(fetcher, now)[0].sources;
      const fetchAt = (runAt: number) => radar.fetchStep({ runAt, times: [runAt] }, runAt);
      await fetchAt(RUN_AT);
      expect(await fetchAt(time)).toBeNull();
      now.advance(3 * MINUTE_MS);
      expect(await fetchAt(time)).toMatchObject({ format: 'radar' });
    });
  });

  it('has a line in check-feeds, like every other product', async () => {
    const time = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
    await withMirror([radarBucket(() => [frameAt(time)])], async ({ fetcher }) => {
      const [radar, ...silent] = gridFeedChecks(fetcher);
      expect(await radar.run()).toEqual({ issuedAt: time, records: 2 });
      // prettier-ignore
      expect(silent.map(({ name }) => name)).toEqual([
        'radar-alaska', 'radar-hawaii', 'radar-caribbean', 'hrrr', 'hrrr-15min', 'gfs', 'gefs-aerosols', 'aqm',
      ]);
      for (const check of silent)
        await expect(check.run()).rejects.toThrow('No recent run has been published');
    });
  });
});
