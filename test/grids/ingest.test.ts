import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time';
import { latLonGrid } from '@/server/grids/geometry';
import { createGrids, type Grids } from '@/server/grids/grids';
import { packFrame } from '@/server/grids/packed-frame';
import { unpackPlane } from '@/server/grids/plane';
import type { ProductId } from '@/server/grids/products';
import { prune } from '@/server/grids/prune';
import { listShelves } from '@/server/grids/shelves';
import type { GridSource, OfferedRun } from '@/server/grids/source';
import type { Platform } from '@/server/platform/platform';
import { countFrom } from '@/server/sources/noaa-grids/stamps';
import { createTestPlatform, stoppedClock } from '@/test/support/platform';
import { paint } from './samples';

const geometry = latLonGrid({ west: -101, east: -99, south: 39, north: 41 }, 1);
const KANSAS = { lat: 40, lon: -100 };

/** Each step's temperature is its run's hour, which shows what a frame or a series came from. */
interface PublishedRun extends OfferedRun {
  product: ProductId;
  publishedUntil: number;
  brokenAt?: number;
}

const clock = stoppedClock('2027-01-07T00:00Z');
let midnight = clock.now();
let published: PublishedRun[];
let fetched: number[];
let platform: Platform;
let grids: Grids;

const at = (hour: number, minute = 0) => midnight + hour * HOUR_MS + minute * MINUTE_MS;
const hourOf = (time: number) => (time - midnight) / HOUR_MS;

const sourceOf = (product: ProductId): GridSource => ({
  product,
  overdueMs: product === 'radar-conus' ? 15 * MINUTE_MS : 4 * HOUR_MS,
  listRuns: async () => published.filter((run) => run.product === product).sort((a, b) => b.runAt - a.runAt),
  async fetchStep(offer, validAt) {
    const { publishedUntil, brokenAt, runAt } = offer as PublishedRun;
    if (validAt > publishedUntil) return null;
    fetched.push(validAt);
    const precipMmHr = paint(geometry, 1).subarray(validAt === brokenAt ? 1 : 0);
    return { geometry, fields: { tempC: paint(geometry, hourOf(runAt)), precipMmHr } };
  },
});
const sources = [
  { name: 'test', everyMs: HOUR_MS, sources: (['radar-conus', 'hrrr', 'gfs'] as const).map(sourceOf) },
];

const healthOf = async (product: ProductId) =>
  (await platform.feedHealth.list()).find(({ feed }) => feed === product);

function publishRun(hour: number, hours: number, details: Partial<PublishedRun> = {}) {
  const times = countFrom(at(hour + 1), at(hour + hours), HOUR_MS);
  published.push({ product: 'hrrr', runAt: at(hour), times, publishedUntil: Infinity, ...details });
  return published.at(-1)!;
}

function publishRadar(from: number, to: number) {
  for (const runAt of countFrom(from, to, 2 * MINUTE_MS)) {
    published.push({ product: 'radar-conus', runAt, times: [runAt], publishedUntil: Infinity });
  }
}

async function ingestAt(time: number) {
  clock.set(time);
  fetched = [];
  await grids.ingest();
}

/** The run behind each hour. */
const mapRuns = async () =>
  Object.fromEntries(
    (await grids.frames('hrrr')).map(({ validAt, runAt }) => [hourOf(validAt), hourOf(runAt)]),
  );
const seriesRuns = async (product: 'hrrr' | 'gfs' = 'hrrr') =>
  Object.fromEntries(
    (await grids.seriesAt(KANSAS, [product]))[product]!.steps.map(({ time, tempC }) => [hourOf(time), tempC]),
  );
const storedRuns = async () =>
  [...new Set((await listShelves(platform.db)).map(({ runId }) => /T(\d\d)/.exec(runId)![1]))].sort();

beforeAll(async () => {
  platform = await createTestPlatform({ clock });
  grids = await createGrids(platform, { sources });
});
afterAll(() => platform.stop());

beforeEach(async () => {
  published = [];
  clock.set((midnight += 10 * DAY_MS));
  await platform.jobs.runNow('tidy-grids');
});

describe('ingesting a model', () => {
  it('fetches the frames nearest now first, and nothing twice', async () => {
    publishRun(9, 6);
    await ingestAt(at(12, 10));
    expect(fetched.map(hourOf)).toEqual([12, 13, 11, 14, 10, 15]);
    await ingestAt(at(12, 15));
    expect(fetched).toEqual([]);
  });

  it('leaves the previous run serving where a late one has not arrived, and resumes after a restart', async () => {
    publishRun(10, 4);
    const late = publishRun(11, 4, { publishedUntil: at(12) });
    await ingestAt(at(12, 10));
    expect(await mapRuns()).toEqual({ 11: 10, 12: 11, 13: 10, 14: 10 });
    expect(await seriesRuns()).toEqual({ 11: 10, 12: 10, 13: 10, 14: 10 });

    late.publishedUntil = Infinity;
    fetched = [];
    const restarted = await createTestPlatform({ clock, environment: platform.environment });
    await (await createGrids(restarted, { sources })).ingest();
    await restarted.stop();
    await grids.catalog.reload();
    expect(fetched.map(hourOf)).toEqual([13, 14, 15]);
    expect(await seriesRuns()).toEqual({ 12: 11, 13: 11, 14: 11, 15: 11 });
  });

  it('continues the newest run with the newest long one, and skips the short ones between', async () => {
    publishRun(6, 10);
    for (const hour of [7, 8, 9, 10, 11]) publishRun(hour, 3);
    await ingestAt(at(12, 10));
    expect(await mapRuns()).toEqual({ 10: 9, 11: 10, 12: 11, 13: 11, 14: 11, 15: 6, 16: 6 });
    expect(await seriesRuns()).toMatchObject({ 12: 11, 13: 11, 15: 6, 16: 6 });
    expect(await storedRuns()).toEqual(['06', '09', '10', '11']);
  });

  it('shows nothing of a broken step, reports it, and still takes the others', async () => {
    publishRun(10, 4);
    publishRun(11, 3, { brokenAt: at(13) });
    await ingestAt(at(12, 10));
    expect(await mapRuns()).toEqual({ 11: 10, 12: 11, 13: 10, 14: 11 });
    expect(await healthOf('hrrr')).toMatchObject({
      lastSuccessAt: clock.now(),
      lastErrorAt: clock.now(),
      lastError: 'precipMmHr does not fit a grid of 3 by 3',
    });
  });

  it('counts as failing when a broken step leaves point forecasts no recent run', async () => {
    publishRun(6, 10);
    publishRun(11, 3, { brokenAt: at(13) });
    await ingestAt(at(12, 10));
    expect((await healthOf('hrrr')).lastSuccessAt).not.toBe(clock.now());
  });

  it('counts as failing when its newest run is overdue', async () => {
    publishRun(11, 10);
    await ingestAt(at(12));
    await ingestAt(at(15, 10));
    expect(await healthOf('hrrr')).toMatchObject({ lastSuccessAt: at(12), lastErrorAt: at(15, 10) });
  });

  it('reports a feed that has gone silent', async () => {
    publishRun(11, 3, { publishedUntil: 0 });
    await ingestAt(at(12, 10));
    expect(await healthOf('hrrr')).toMatchObject({
      lastErrorAt: clock.now(),
      lastError: 'No recent run has been published',
    });
  });

  it('drops a replaced run whole, once open maps have had time to move on', async () => {
    publishRun(6, 8);
    await ingestAt(at(12));
    publishRun(9, 8);
    await ingestAt(at(12, 5));
    expect(await storedRuns()).toEqual(['06', '09']);
    clock.set(at(12, 20));
    await platform.jobs.runNow('tidy-grids');
    expect(await storedRuns()).toEqual(['09']);
    expect((await listShelves(platform.db)).map(({ use }) => use)).toEqual(['map', 'series']);
    await ingestAt(at(12, 25));
    expect(fetched).toEqual([]);
  });

  it("carries the first hours of GFS's earlier runs into each new series", async () => {
    for (const hour of [0, 6, 12]) {
      publishRun(hour, 12, { product: 'gfs' });
      await ingestAt(at(hour + 4));
    }
    expect(Object.values(await seriesRuns('gfs'))).toEqual(
      [0, 6, 12, 12].flatMap((run) => Array(6).fill(run)),
    );
  });

  it('replaces all that is stored when a source changes its edition', async () => {
    publishRun(11, 3, { edition: 'calm' });
    await ingestAt(at(12));
    published = [];
    publishRun(10, 3, { edition: 'stormy' });
    await ingestAt(at(12));
    expect(await mapRuns()).toEqual({ 11: 10, 12: 10, 13: 10 });
    expect(await storedRuns()).toEqual(['10']);
  });

  it('gives up the oldest runs to stay within the cap on disk', async () => {
    publishRun(6, 10);
    publishRun(11, 3);
    await ingestAt(at(12));
    const usedBytes = (await listShelves(platform.db)).reduce((sum, { bytes }) => sum + bytes, 0);
    await prune(platform, usedBytes - 1);
    expect(await storedRuns()).toEqual(['11']);
    expect(await seriesRuns()).toEqual({ 12: 11, 13: 11, 14: 11 });
  });
});

describe('ingesting radar', () => {
  const agesInMinutes = (times: number[]) => times.map((time) => (clock.now() - time) / MINUTE_MS);

  it('starts with the frames that the nowcast needs, then takes one for each ten minutes', async () => {
    publishRadar(at(9), at(12, 4));
    await ingestAt(at(12, 4));
    expect(agesInMinutes(fetched)).toEqual([0, 10, 20, 30, ...countFrom(4, 124, 10)]);
  });

  it('thins frames as they age and drops them after two hours, never to fetch them again', async () => {
    publishRadar(at(10, 40), at(11, 4));
    await ingestAt(at(11, 4));
    publishRadar(at(12, 52), at(12, 52));
    await ingestAt(at(12, 52));
    expect(agesInMinutes((await grids.frames('radar-conus')).map(({ validAt }) => validAt))).toEqual([
      122, 112, 0,
    ]);
    await ingestAt(at(12, 53));
    expect(fetched).toEqual([]);
  });

  it('does not replace a stored frame that has left the listing', async () => {
    publishRadar(at(11), at(12));
    await ingestAt(at(12));
    published.shift();
    await ingestAt(at(12, 1));
    expect(fetched).toEqual([]);
  });

  it('reports a radar whose newest frame is overdue', async () => {
    publishRadar(at(12), at(12));
    await ingestAt(at(12, 30));
    expect(await healthOf('radar-conus')).toMatchObject({ lastErrorAt: clock.now() });
  });

  it('counts as working again once a good frame follows a broken one', async () => {
    publishRadar(at(12), at(12, 10));
    published.at(-1).brokenAt = at(12, 10);
    await ingestAt(at(12, 11));
    expect((await healthOf('radar-conus')).lastSuccessAt).not.toBe(clock.now());
    publishRadar(at(12, 12), at(12, 12));
    await ingestAt(at(12, 13));
    expect((await healthOf('radar-conus')).lastSuccessAt).toBe(clock.now());
  });
});

describe('publishing a nowcast', () => {
  it("shows only the last one's frames", async () => {
    clock.set(at(12));
    for (const [minute, level] of [
      [0, 7],
      [2, 8],
      [2, 9],
      [2, 8],
    ]) {
      const precipMmHr = new Uint8Array(9).fill(level);
      const frames = [10, 20].map((lead) => packFrame(at(12, minute + lead), geometry, { precipMmHr }));
      await grids.publish({ product: 'nowcast-conus', runAt: at(12, minute), edition: '' }, frames);
    }
    const frames = await grids.frames('nowcast-conus');
    expect(frames.map(({ validAt }) => validAt)).toEqual([at(12, 12), at(12, 22)]);
    expect(unpackPlane(await grids.readPlane(frames[0], 'precipMmHr'), geometry)[4]).toBe(8);
  });

  it('drops each run ten minutes after the next, however often they come', async () => {
    for (const runAt of countFrom(at(12), at(12, 30), 2 * MINUTE_MS)) {
      clock.set(runAt);
      const frame = packFrame(runAt + 2 * HOUR_MS, geometry, { precipMmHr: new Uint8Array(9) });
      await grids.publish({ product: 'nowcast-conus', runAt, edition: '' }, [frame]);
    }
    expect(await listShelves(platform.db)).toHaveLength(6);
  });
});
