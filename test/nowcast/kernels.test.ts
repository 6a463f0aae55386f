import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Coordinates } from '@/core/geo';
import { nextHourSchema } from '@/core/precipitation/minutes';
import { precipitationTiming } from '@/core/precipitation/timing';
import { MINUTE_MS } from '@/core/time';
import { forecastCell } from '@/server/forecast/cell';
import { createLocator } from '@/server/grids/geometry';
import type { PackedFrame } from '@/server/grids/packed-frame';
import { unpackPlane } from '@/server/grids/plane';
import { KIND_CODES, LADDERS } from '@/server/grids/variables';
import { FUTURE_LEADS_MIN } from '@/server/nowcast/history';
import { Trail } from '@/server/nowcast/kernels/trail';
import { radarHour } from '@/server/nowcast/radar-hour';
import { createScan } from '@/server/nowcast/scan';
import type { HeldRun } from '@/server/nowcast/store';
import { countFrom } from '@/server/sources/noaa-grids/stamps';
import { after, NOW } from './hours';
import {
  BAND,
  DRY,
  frameOf,
  gridAroundHome,
  HOME,
  MODEL_GRID,
  moving,
  nowcastOf,
  placeAt,
  SCATTERED,
  shower,
  together,
  type Weather,
} from './weather';

const minutesAt = (run: HeldRun, place = HOME) => radarHour(run, place, NOW)!.minutely;
const ratesAt = (run: HeldRun, place = HOME) =>
  minutesAt(run, place).map(({ intensityMmHr }) => intensityMmHr);
const firstWetMinute = (run: HeldRun, nowMs = NOW) =>
  (precipitationTiming(radarHour(run, HOME, nowMs)!, nowMs).startsAt! - nowMs) / MINUTE_MS;
const modelOf = (rates: Weather, kinds?: Weather) => {
  const frame = frameOf(MODEL_GRID, 0, rates, kinds);
  return new Map(FUTURE_LEADS_MIN.map((leadMin) => [leadMin, frame]));
};
const anyPlace = fc
  .tuple(fc.integer({ min: -140, max: 140 }), fc.integer({ min: -140, max: 140 }))
  .map((km) => placeAt(...km));

function readMap({ planes, geometry }: PackedFrame, variable: 'precipMmHr' | 'precipKind' = 'precipMmHr') {
  const levels = unpackPlane(planes[variable]!, geometry);
  return (place: Coordinates) => {
    const { column, row } = createLocator(geometry).cellAt(place)!;
    return LADDERS[variable].values[levels[row * geometry.columns + column]];
  };
}

describe('motion', () => {
  it('is found to within 3 km/h in any direction, up to the speed of the fastest storms', async () => {
    const kph = fc.integer({ min: -90, max: 90 });
    const spacing = fc.constantFrom([0, -10], [0, -10, -20, -30], [0, -6, -18], [0, -14]);
    await fc.assert(
      fc.asyncProperty(kph, kph, spacing, async (eastKph, northKph, minutes) => {
        fc.pre(eastKph !== 0 || northKph !== 0);
        const { run } = await nowcastOf(moving(SCATTERED, eastKph, northKph), { minutes });
        const { x, y } = new Trail(run.field.motion, 128, 128).followTo(30);
        expect(Math.hypot(2 * (128 - x) - eastKph, 2 * (y - 128) - northKph)).toBeLessThan(3);
      }),
      { numRuns: 12 },
    );
  });

  it('is told as a direction and a speed', async () => {
    const { run } = await nowcastOf(moving(shower(-20, -20, 18), 30, 30));
    const { motion } = nextHourSchema.parse(radarHour(run, HOME, NOW)).minutelyBasis;
    expect(motion).toEqual({ fromDeg: expect.closeTo(225, -1), speedKph: expect.closeTo(42, -0.5) });
  });
});

describe('the minutes at a place', () => {
  it('count from the present moment, not from the radar’s', async () => {
    const { run } = await nowcastOf(BAND);
    expect(Math.abs(firstWetMinute(run) - 20)).toBeLessThanOrEqual(3);
    expect(firstWetMinute(run, after(6))).toBe(firstWetMinute(run) - 6);
  });

  it('catch a small, fast shower that passes between two map frames', async () => {
    const { run, frames } = await nowcastOf(
      moving(together(shower(-20, 0, 3), shower(-25, 30, 14), shower(-10, -34, 12)), 80),
    );
    const wet = ratesAt(run).flatMap((rate, minute) => (rate ? minute : []));
    expect(wet).toContain(15);
    expect(wet.filter((minute) => minute <= 10 || minute >= 20)).toEqual([]);
    expect([readMap(frames[0])(HOME), readMap(frames[1])(HOME)]).toEqual([0, 0]);
  });

  it('grow less sure of an edge the later it comes', async () => {
    const { run } = await nowcastOf(moving(shower(-45, 0, 35), 60));
    const unsureMinutes = (place: Coordinates) =>
      minutesAt(run, place).filter(({ chancePct }) => chancePct! > 10 && chancePct! < 70).length;
    expect(unsureMinutes(placeAt(28, 0))).toBeGreaterThan(2 * unsureMinutes(HOME));
    expect(minutesAt(run)[0].chancePct).toBe(0);
    expect(minutesAt(run)[30].chancePct).toBeGreaterThan(90);
  });

  it('are dry all over a dry country', async () => {
    const { run, frames } = await nowcastOf(DRY);
    expect(ratesAt(run)).toEqual(Array(60).fill(0));
    expect(frames.map((frame) => readMap(frame)(HOME))).toEqual(Array(12).fill(0));
  });

  it('turn unknown when the weather comes from beyond coverage, and are refused where there is none', async () => {
    const showers = moving((x, y, minutes) => (Math.abs(y) > 20 ? SCATTERED(x, y, minutes) : 0), 60);
    const { run, frames } = await nowcastOf((x, y, minutes) => (x < -40 ? NaN : showers(x, y, minutes)));
    const rates = ratesAt(run);
    expect(rates.slice(0, 38)).toEqual(Array(38).fill(0));
    expect(rates.slice(43)).toEqual(Array(17).fill(null));
    expect([readMap(frames[2])(HOME), readMap(frames[4])(HOME)]).toEqual([0, NaN]);
    expect(radarHour(run, placeAt(-60, 0), NOW)).toBeNull();
    expect(radarHour(run, placeAt(500, 0), NOW)).toBeNull();
  });

  it('leave the ground downwind of coverage to the model, and so does the map', async () => {
    const showers = moving(SCATTERED, 60);
    const { run, frames } = await nowcastOf((x, y, minutes) => (x > 40 ? NaN : showers(x, y, minutes)));
    expect([radarHour(run, placeAt(60, 0), NOW), readMap(frames[5])(placeAt(60, 0))]).toEqual([null, NaN]);
  });

  it("are the same for a place as for its forecast's cell", async () => {
    const { run } = await nowcastOf(moving(SCATTERED, 60));
    fc.assert(
      fc.property(anyPlace, (place) => {
        expect(radarHour(run, place, NOW)).toEqual(radarHour(run, forecastCell(place), NOW));
      }),
    );
  });
});

describe('growth and decay', () => {
  it('part two showers that look alike now', async () => {
    const changing =
      (north: number, trend: number): Weather =>
      (x, y, minutes) =>
        shower(-20, north, 20, 6 + trend * minutes)(x, y, minutes);
    const { run } = await nowcastOf(moving(together(changing(50, 0.2), changing(-50, -0.3)), 40));
    expect(ratesAt(run, placeAt(0, 50))[30]).toBeGreaterThan(1.5 * ratesAt(run, placeAt(0, -50))[30]!);
  });

  it('leave steady, even rain as it is', async () => {
    const { run } = await nowcastOf(BAND);
    expect(ratesAt(run).slice(30)).toEqual(Array(30).fill(2));
  });

  it('owe nothing to storms at the other end of the country', async () => {
    const geometry = gridAroundHome(1024, 4);
    const local = moving(shower(-830, 800, 30), 40);
    const far = moving((x, y, minutes) => (x > 300 && y < -300 ? 10 * SCATTERED(x, y, minutes) : 0), -50, 30);
    const [alone, both] = [
      await nowcastOf(local, { geometry }),
      await nowcastOf(together(local, far), { geometry }),
    ];
    const place = placeAt(-790, 800);
    expect(Math.max(...(ratesAt(alone.run, place) as number[]))).toBeGreaterThan(2);
    expect(minutesAt(both.run, place)).toEqual(minutesAt(alone.run, place));
  });
});

describe('future radar', () => {
  it('shows what the minutes say', async () => {
    const { run, frames } = await nowcastOf(moving(SCATTERED, 35, -20), { model: modelOf(DRY) });
    const maps = frames.map((frame) => readMap(frame));
    const inland = fc.integer({ min: -70, max: 70 });
    fc.assert(
      fc.property(inland, inland, fc.integer({ min: 1, max: 5 }), (east, north, step) => {
        const place = placeAt(east, north);
        const rate = ratesAt(run, place)[10 * step]!;
        expect(Math.abs(maps[step - 1](place) - rate)).toBeLessThanOrEqual(0.15 + 0.15 * rate);
      }),
    );
  });

  it('keeps a shower that the model missed, and brings in the model’s own rain in the second hour', async () => {
    const { frames } = await nowcastOf(BAND, { model: modelOf((x) => (x > 90 ? 4 : 0)) });
    const inBand = frames.map((frame, step) => readMap(frame)(placeAt(-35 + 5 * step, 0)));
    const inModelRain = frames.map((frame) => readMap(frame)(placeAt(115, 0)));
    expect(inBand.slice(0, 6)).toEqual(Array(6).fill(2));
    expect(inBand[11]).toBeGreaterThan(0.1);
    expect(inBand[11]).toBeLessThan(1);
    expect(inModelRain.slice(0, 6)).toEqual(Array(6).fill(0));
    expect(inModelRain).toEqual(inModelRain.toSorted((a, b) => a - b));
    expect(inModelRain[11]).toBeGreaterThanOrEqual(2);
  });
});

describe('the kind', () => {
  const snowWhere =
    (rates: Weather, isCold: (north: number) => boolean): Weather =>
    (x, y, minutes) =>
      rates(x, y, minutes) > 0 && isCold(y) ? KIND_CODES.snow : KIND_CODES.rain;

  it('reaches dry ground ahead of the snow, on the map too', async () => {
    const { run, frames } = await nowcastOf(BAND, { kinds: snowWhere(BAND, (north) => north > -30) });
    expect([HOME, placeAt(0, -60)].map((place) => minutesAt(run, place)[40].kind)).toEqual(['snow', 'rain']);
    expect(minutesAt(run)[0].kind).toBeNull();
    expect(readMap(frames[3], 'precipKind')(HOME)).toBe(KIND_CODES.snow);
  });

  it('is mixed where the model has ice, which radar cannot flag', async () => {
    const iceStorm = modelOf(
      () => 1,
      () => KIND_CODES.mixed,
    );
    const { run } = await nowcastOf(BAND, { kinds: snowWhere(BAND, () => true), model: iceStorm });
    const kinds = countFrom(-80, 0, 5).map((east) => minutesAt(run, placeAt(east, 0))[0].kind);
    expect(new Set(kinds)).toEqual(new Set([null, 'mixed']));
  });

  it('comes from the model when the radar’s own is missing', async () => {
    const flurry = shower(40, 40, 20);
    const { run } = await nowcastOf(BAND, {
      model: modelOf(
        flurry,
        snowWhere(flurry, () => true),
      ),
    });
    expect(minutesAt(run)[40].kind).toBe('snow');
  });
});

describe('a scan of many places', () => {
  it('gives each the timing of its own minutes, however much it skips', async () => {
    const showers = moving(together(shower(-60, -30, 16), shower(-20, 40, 4), shower(30, -70, 9)), 85, 50);
    const { run } = await nowcastOf((x, y, minutes) => (x > 100 ? NaN : showers(x, y, minutes)));
    const nowMs = after(4);
    const scan = createScan([run], nowMs);
    const outlooks = new Set<string>();
    fc.assert(
      fc.property(anyPlace, (place) => {
        const hour = radarHour(run, place, nowMs);
        outlooks.add(scan.timingAt(place).outlook);
        expect(scan.timingAt(place)).toMatchObject(
          hour ? precipitationTiming(hour, nowMs) : { outlook: 'unknown' },
        );
      }),
      { numRuns: 1500 },
    );
    expect([...outlooks]).toEqual(expect.arrayContaining(['unknown', 'dry', 'starts', 'stops']));
  });
});
