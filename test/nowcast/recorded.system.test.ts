import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import type { Coordinates } from '@/core/geo';
import { layerSeriesSchema } from '@/core/map/point-series';
import { nextHourSchema, WET_MM_HR } from '@/core/precipitation/minutes';
import { precipitationTiming } from '@/core/precipitation/timing';
import { MINUTE_MS, toIso } from '@/core/time';
import { createLocator } from '@/server/grids/geometry';
import { LADDERS } from '@/server/grids/variables';
import { decodeNoaaStep } from '@/server/sources/noaa-grids/decode';
import { createWeatherlessDatabase } from '@/test/support/database';
import { startFeedMirror } from '@/test/support/feed-mirror';
import { recordedRadar } from '@/test/support/recorded-grids';
import { hasRecordings, readRecording } from '@/test/support/recordings';
import { startServerProcess } from '@/test/support/server-process';

const NEWEST_MINUTE = 12;
const LAST_MINUTE = 70;

/** Every fifth of a degree around the Great Lakes. */
const PLACES = Array.from({ length: 30 * 40 }, (_, index) => ({
  lat: 42.005 + Math.floor(index / 40) / 5,
  lon: -88.005 + (index % 40) / 5,
}));

/** For each place, the first recorded minute from the newest on at which it is wet. */
function observedStarts(): (number | undefined)[] {
  const starts: (number | undefined)[] = [];
  for (let minute = NEWEST_MINUTE; minute <= LAST_MINUTE; minute += 2) {
    const stamp = toIso(minute * MINUTE_MS)
      .slice(11, 19)
      .replaceAll(':', '');
    const rate = readRecording(`mrms/PrecipRate_00.00_20190610-${stamp}.grib2`);
    const { geometry, planes } = decodeNoaaStep({ format: 'radar', messages: { rate } });
    const { cellAt } = createLocator(geometry);
    PLACES.forEach((place, index) => {
      const { column, row } = cellAt(place)!;
      const level = planes!.precipMmHr![row * geometry.columns + column];
      if (LADDERS.precipMmHr.values[level] >= WET_MM_HR) starts[index] ??= minute;
    });
  }
  return starts;
}

describe.skipIf(!hasRecordings)('the production server on the recorded radar run', () => {
  const cleanUp: (() => Promise<unknown>)[] = [];
  const startedAt = Date.now();
  // Its clock stands still, so the server never sees the frames that it is judged by.
  const radar = recordedRadar({ newestMinute: NEWEST_MINUTE, clock: { now: () => startedAt } });
  let address: string;
  let starts: (number | undefined)[];

  const get = async (path: string, { lat, lon }: Coordinates) =>
    (await fetch(`${address}${path}?lat=${lat}&lon=${lon}`)).json();
  const hourAt = async (place: Coordinates) => nextHourSchema.parse(await get('/v1/minutes', place));

  beforeAll(() => void (starts = observedStarts()));

  beforeAll(async () => {
    const [mirror, database] = await Promise.all([
      startFeedMirror(radar.replay),
      createWeatherlessDatabase(),
    ]);
    cleanUp.push(mirror.close, database.drop);
    const server = await startServerProcess('production', {
      DATABASE_URL: database.url,
      FEED_MIRROR: mirror.url,
    });
    cleanUp.unshift(server.stop);
    address = server.address;
    await vi.waitFor(async () => expect((await hourAt(PLACES[0])).minutelyBasis.source).toBe('radar'), {
      timeout: 4 * MINUTE_MS,
      interval: 500,
    });
  });

  afterAll(async () => {
    for (const step of cleanUp) await step();
  });

  it('tells places ahead of the Great Lakes rain when it will start, close to when it did', async () => {
    const ahead = PLACES.flatMap((place, index) =>
      starts[index]! >= NEWEST_MINUTE + 10 ? { place, minute: starts[index]! } : [],
    );
    const errorsMin: number[] = [];
    for (const { place, minute } of ahead) {
      const { startsAt } = precipitationTiming(await hourAt(place), Date.now());
      if (startsAt !== null) errorsMin.push(Math.abs(startsAt - radar.timeOf(minute)) / MINUTE_MS);
    }
    expect(ahead.length).toBeGreaterThan(50);
    expect(errorsMin.length / ahead.length).toBeGreaterThan(0.6);
    expect(errorsMin.sort((a, b) => a - b)[errorsMin.length >> 1]).toBeLessThanOrEqual(8);
  });

  it('tells places that stayed dry that they will', async () => {
    const stayedDry = PLACES.filter((_, index) => index % 3 === 0 && starts[index] === undefined);
    const outlooks: string[] = [];
    for (const place of stayedDry)
      outlooks.push(precipitationTiming(await hourAt(place), Date.now()).outlook);
    expect(outlooks.filter((outlook) => outlook === 'dry').length / stayedDry.length).toBeGreaterThan(0.8);
  });

  it('draws two hours of future radar that agree with the minutes', async () => {
    const place = { lat: 46.675, lon: -85.235 };
    const { minutely } = await hourAt(place);
    const { readings } = layerSeriesSchema.parse(await get('/v1/map/layers/precipitation/point', place));
    const pairs = readings.flatMap(({ time, value }) => {
      const minute = minutely.find((each) => each.time === time);
      return minute ? { onMap: value!, inMinutes: minute.intensityMmHr! } : [];
    });
    expect(readings.at(-1)!.time).toBe(toIso(radar.timeOf(NEWEST_MINUTE + 120)));
    expect(pairs.filter(({ onMap }) => onMap > 0).length).toBeGreaterThanOrEqual(4);
    for (const { onMap, inMinutes } of pairs)
      expect(Math.abs(onMap - inMinutes)).toBeLessThan(0.1 + 0.1 * inMinutes);
  });
});
