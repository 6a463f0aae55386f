import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import type { Coordinates } from '@/core/geo';
import { layerSeriesSchema } from '@/core/map/point-series';
import { nextHourSchema } from '@/core/precipitation/minutes';
import { timingSentence } from '@/core/precipitation/sentences';
import { precipitationTiming } from '@/core/precipitation/timing';
import { DAY_MS, MINUTE_MS, toIso } from '@/core/time';
import type { GridGeometry } from '@/server/grids/geometry';
import { createGrids, type Grids } from '@/server/grids/grids';
import type { ProductId } from '@/server/grids/products';
import type { GridSource } from '@/server/grids/source';
import { createMapLayers } from '@/server/map/map';
import { pickHistory } from '@/server/nowcast/history';
import { NOWCAST_JOB } from '@/server/nowcast/job';
import { createNowcast, NOWCAST_UPDATED, type Nowcast } from '@/server/nowcast/nowcast';
import { radarMinutes } from '@/server/nowcast/radar-minutes';
import type { Platform } from '@/server/platform/platform';
import { createTestPlatform, stoppedClock } from '@/test/support/platform';
import { after, NOW } from './hours';
import { BAND, HOME, MODEL_GRID, paint, placeAt, RADAR_GRID, type Weather } from './weather';

describe('the frames that motion is taken from', () => {
  const pick = (minutes: number[]) =>
    pickHistory(minutes.map((minute) => ({ minute, validAt: after(minute) })))?.map(({ minute }) => minute);

  it('are ten minutes apart, in whatever order and however often they came', () => {
    const everyTwo = Array.from({ length: 21 }, (_, index) => 2 * index);
    fc.assert(
      fc.property(fc.shuffledSubarray([...everyTwo, ...everyTwo], { minLength: 42 }), (minutes) => {
        expect(pick(minutes)).toEqual([40, 30, 20, 10]);
      }),
    );
  });

  it('make do around missing ones, but not across a long outage', () => {
    expect(pick([40, 38, 32, 28, 8])).toEqual([40, 28, 8]);
    expect(pick([40, 38, 36, 10, 0])).toBeUndefined();
    expect(pick([])).toBeUndefined();
  });
});

describe('the nowcast on the grid store', () => {
  const BEYOND_RADAR = placeAt(250, 0);
  const clock = stoppedClock(NOW);
  /** The minute that each offered radar frame is stamped with, and the minute that it shows. */
  const radar = new Map<number, number>();
  const updates = vi.fn();
  let platform: Platform;
  let grids: Grids;
  let nowcast: Nowcast;
  let zeroMs = NOW;
  const at = (minutes: number) => zeroMs + minutes * MINUTE_MS;

  const source = (
    product: ProductId,
    geometry: GridGeometry,
    runs: () => number[][],
    weather: Weather,
  ): GridSource => ({
    product,
    listRuns: async () => runs().map((minutes) => ({ runAt: at(minutes[0]), times: minutes.map(at) })),
    fetchStep: async (_run, validAt) => ({
      geometry,
      fields: { precipMmHr: paint(geometry, weather, (validAt - zeroMs) / MINUTE_MS) },
    }),
  });

  async function deliver(...minutes: number[]) {
    for (const minute of minutes) if (!radar.has(minute)) radar.set(minute, minute);
    await grids.ingest();
    await platform.jobs.runNow(NOWCAST_JOB);
  }

  async function ask({ lat, lon }: Coordinates = HOME, { api } = platform) {
    const hour = nextHourSchema.parse((await api.inject(`/v1/minutes?lat=${lat}&lon=${lon}`)).json());
    return {
      ...hour.minutelyBasis,
      first: hour.minutely[0],
      sentence: timingSentence(precipitationTiming(hour, clock.now()), clock.now()),
    };
  }

  beforeAll(async () => {
    platform = await createTestPlatform({ clock });
    const sources = [
      source(
        'radar-conus',
        RADAR_GRID,
        () => [...radar.keys()].sort((a, b) => b - a).map((minute) => [minute]),
        (x, y, minute) => BAND(x, y, radar.get(minute)!),
      ),
      source(
        'hrrr',
        MODEL_GRID,
        () => [[-60, 0, 60, 120, 180]],
        (x, _, minute) => (x > 200 && minute > 0 ? 3 : 0),
      ),
    ];
    grids = await createGrids(platform, { sources: [{ name: 'test', everyMs: DAY_MS, sources }] });
    nowcast = await createNowcast(platform, { grids, source: radarMinutes });
    await createMapLayers(platform, { grids });
    platform.signals.on(NOWCAST_UPDATED, updates);
  });
  afterAll(() => platform.stop());

  // A day later, nothing of the test before is left.
  beforeEach(() => {
    clock.set((zeroMs += DAY_MS));
    radar.clear();
    updates.mockClear();
  });

  it('knows nothing before any data has come', async () => {
    expect(await ask()).toMatchObject({
      source: 'none',
      first: { intensityMmHr: null },
      sentence: 'Next hour unknown',
    });
  });

  it('lets radar outvote a dry model, on the map as in the minutes', async () => {
    await deliver(-24, -14, -4);
    expect(await ask()).toMatchObject({
      source: 'radar',
      issuedAt: toIso(at(-4)),
      first: { time: toIso(at(0)) },
      sentence: expect.stringMatching(/^Rain starts in (1[7-9]|2[0-3]) min$/),
    });
    const reply = await platform.api.inject(
      `/v1/map/layers/precipitation/point?lat=${HOME.lat}&lon=${HOME.lon}`,
    );
    const { readings } = layerSeriesSchema.parse(reply.json());
    const between = (from: number, to: number) =>
      new Set(
        readings
          .filter(({ time }) => time >= toIso(at(from)) && time <= toIso(at(to)))
          .map(({ value }) => value! >= 0.1),
      );
    expect([between(-10, 15), between(25, 70)]).toEqual([new Set([false]), new Set([true])]);
  });

  it('uses the model beyond radar, and says so', async () => {
    await deliver(-14, -4);
    expect(await ask(BEYOND_RADAR)).toMatchObject({
      source: 'model',
      radarGap: 'uncovered',
      sentence: 'Rain possible within the hour',
    });
    expect((await nowcast.scan()).timingAt(BEYOND_RADAR).outlook).toBe('unknown');
  });

  it('uses the model once radar is stale, until it returns', async () => {
    await deliver(-24, -14);
    clock.set(at(2));
    expect(await ask()).toMatchObject({
      source: 'model',
      radarGap: 'stale',
      sentence: 'Probably dry for the next hour',
    });
    expect((await nowcast.scan()).timingAt(HOME).outlook).toBe('unknown');
    await deliver(0);
    expect((await nowcast.scan()).timingAt(HOME).outlook).toBe('starts');
  });

  it('does not call one frame a forecast, and runs when an earlier one arrives late', async () => {
    await deliver(-4);
    expect((await ask()).source).toBe('model');
    await deliver(-14);
    expect(await ask()).toMatchObject({ source: 'radar', issuedAt: toIso(at(-4)) });
  });

  it('runs once for the newest frame, however many came and however often it is asked', async () => {
    await deliver(-16, -14, -12, -10, -8, -6, -4, -2);
    await Promise.all([deliver(-2), platform.jobs.runNow(NOWCAST_JOB)]);
    expect(updates).toHaveBeenCalledOnce();
    expect((await ask()).issuedAt).toBe(toIso(at(-2)));
  });

  it('does not take a picture sent again under a new time for rain that has stopped moving', async () => {
    await deliver(-22, -12);
    const before = await ask();
    radar.set(-2, -12);
    await deliver();
    expect(await ask()).toEqual({ ...before, source: 'radar' });
  });

  it('answers alike from a process that did not make the run', async () => {
    const other = await createTestPlatform({ clock, environment: platform.environment });
    try {
      await createNowcast(other, { grids: await createGrids(other, { sources: [] }), source: radarMinutes });
      expect((await ask(HOME, other)).source).toBe('none');
      await deliver(-14, -4);
      await vi.waitFor(async () => expect(await ask(HOME, other)).toEqual(await ask()), 10_000);
    } finally {
      await other.stop();
    }
  });

  it.each(['lat=91&lon=0', 'lat=&lon=0', 'lon=0'])('refuses the position "%s"', async (query) => {
    expect((await platform.api.inject(`/v1/minutes?${query}`)).statusCode).toBe(400);
  });
});
