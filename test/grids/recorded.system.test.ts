import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { FIELD_LAYER_IDS } from '@/core/map/layers';
import { mapManifestSchema } from '@/core/map/manifest';
import { layerSeriesSchema } from '@/core/map/point-series';
import { MINUTE_MS, toIso } from '@/core/time';
import { createThrowawayDatabase } from '@/test/support/database';
import { startFeedMirror } from '@/test/support/feed-mirror';
import { recordedModels, recordedRadar } from '@/test/support/recorded-grids';
import { hasRecordings } from '@/test/support/recordings';
import { startServerProcess } from '@/test/support/server-process';
import { lookAt, tileOver } from './look';

const BIRMINGHAM_STORM = { lat: 33.085, lon: -86.285 };
const LAKE_SUPERIOR_SHORE = { lat: 46.675, lon: -85.235 };
const DENVER = { lat: 39.74, lon: -104.99 };
const MID_ATLANTIC = { lat: 30, lon: -62 };

describe.skipIf(!hasRecordings)('the production server on recorded radar and models', () => {
  const cleanUp: (() => Promise<unknown>)[] = [];
  let addresses: string[];
  let newestRadar: string;

  const get = async (path: string, server = 0) =>
    Buffer.from(await (await fetch(addresses[server] + path)).arrayBuffer());
  const layers = async (server = 0) =>
    mapManifestSchema.parse(JSON.parse(`${await get('/v1/map/layers', server)}`)).layers;

  beforeAll(async () => {
    const radar = recordedRadar({ newestMinute: 2 });
    const { hrrr, gfs, aqm, gefsAerosols } = recordedModels({ until: Date.now() });
    newestRadar = toIso(radar.timeOf(2));
    const [mirror, database] = await Promise.all([
      startFeedMirror(radar.replay, hrrr, gfs, aqm, gefsAerosols),
      createThrowawayDatabase(),
    ]);
    cleanUp.push(mirror.close, database.drop);
    const [worker, ...apis] = await Promise.all(
      ['worker', 'api', 'api'].map((ROLE) =>
        startServerProcess('production', { ROLE, DATABASE_URL: database.url, FEED_MIRROR: mirror.url }),
      ),
    );
    cleanUp.unshift(worker.stop, ...apis.map(({ stop }) => stop));
    addresses = apis.map(({ address }) => address);
    await vi.waitFor(
      async () => {
        const { feeds } = JSON.parse(`${await get('/health')}`);
        for (const feed of ['radar-conus', 'hrrr', 'gfs', 'aqm', 'gefs-aerosols']) {
          expect(feeds).toContainEqual(expect.objectContaining({ feed, lastError: null }));
        }
      },
      { timeout: 4 * MINUTE_MS, interval: 500 },
    );
    await worker.stop();
  });

  afterAll(async () => {
    for (const step of cleanUp) await step();
  });

  it('draws the rain where it fell, leaves dry country clear and hatches the ocean beyond radar', async () => {
    const frame = (await layers())[0].frames.find(({ time }) => time === newestRadar)!;
    expect(frame).toMatchObject({ basis: 'observed', source: 'Radar' });
    const look = async (place: typeof DENVER) => lookAt(await get(tileOver(frame.tiles, place, 8)), place, 8);
    expect((await look(BIRMINGHAM_STORM)).color[3]).toBe(255);
    expect((await look(LAKE_SUPERIOR_SHORE)).color[3]).toBeGreaterThan(100);
    expect(await look(DENVER)).toEqual({ color: [0, 0, 0, 0], isHatched: false });
    expect(await look(MID_ATLANTIC)).toMatchObject({ isHatched: true });
  });

  it("gives Denver's pressure at sea level, from the finer model", async () => {
    const reply = await get(`/v1/map/layers/pressure/point?lat=${DENVER.lat}&lon=${DENVER.lon}`);
    const [reading] = layerSeriesSchema.parse(JSON.parse(`${reply}`)).readings;
    expect(reading).toMatchObject({ source: 'HRRR', value: expect.closeTo(1015, -1.3) });
  });

  it('serves the same frames and the same bytes from two processes that share only the database', async () => {
    const served = await layers(0);
    expect(await layers(1)).toEqual(served);
    expect(served.filter(({ frames }) => frames.length > 0).map(({ id }) => id)).toEqual(FIELD_LAYER_IDS);
    for (const { tiles, denseTiles, vectorTiles } of served.map(({ frames }) => frames.at(-1)!)) {
      for (const template of [tiles, denseTiles, vectorTiles ?? tiles]) {
        const path = tileOver(template, LAKE_SUPERIOR_SHORE, 3);
        const [first, second] = await Promise.all([get(path, 0), get(path, 1)]);
        expect(first.length, path).toBeGreaterThan(500);
        expect(second.equals(first), path).toBe(true);
      }
    }
  });
});
