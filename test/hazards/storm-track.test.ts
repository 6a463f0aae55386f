import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { kmBetween, wrapLongitude } from '@/core/geo';
import { describeRank, strengthOf } from '@/core/storms/strength';
import { closestApproach, positionAt, trackAhead } from '@/core/storms/track';
import { formatStormWind } from '@/core/storms/words';
import { HOUR_MS, toIso } from '@/core/time';
import { cutAtDateLine } from '@/core/tracking/date-line';
import { KPH_PER_KNOT } from '@/core/units/factors';
import { US_UNITS } from '@/core/units/units';

const HILO = { lat: 19.72, lon: -155.09 };

/** A storm at the first position, forecast to reach each of the others twelve hours apart. */
function stormThrough(...positions) {
  const [{ time, ...now }, ...forecastTrack] = positions.map((position, index) => ({
    time: toIso(index * 12 * HOUR_MS),
    ...position,
    ...strengthOf('hurricane', 90),
  }));
  return { ...now, updatedAt: time, forecastTrack };
}

const lengthKm = (pieces) =>
  pieces
    .flatMap((piece) =>
      piece
        .slice(1)
        .map(([lon, lat], index) => kmBetween({ lon, lat }, { lon: piece[index][0], lat: piece[index][1] })),
    )
    .reduce((sum, km) => sum + km, 0);

describe("a storm's strength", () => {
  it.each([
    [63, 'Tropical storm'],
    [64, 'Category 1 hurricane'],
    [82, 'Category 1 hurricane'],
    [83, 'Category 2 hurricane'],
    [96, 'Category 3 hurricane'],
    [113, 'Category 4 hurricane'],
    [135, 'Category 4 hurricane'],
    [137, 'Category 5 hurricane'],
  ])('at %i knots is "%s"', (windKt, name) => {
    expect(describeRank(strengthOf('hurricane', windKt))).toBe(name);
  });

  it('has no category once it is post-tropical, however strong', () => {
    expect(strengthOf('post-tropical', 90).category).toBeNull();
  });
});

describe('a track across the date line', () => {
  const storm = stormThrough({ lat: 20, lon: 179 }, { lat: 20, lon: -179 });

  it('is drawn the short way, about 209 km long', () => {
    const pieces = cutAtDateLine(trackAhead(storm).map(({ lon, lat }) => [lon, lat]));
    expect(pieces.map((piece) => piece.map(([lon]) => lon))).toEqual([
      [179, 180],
      [-180, -179],
    ]);
    expect(lengthKm(pieces)).toBeCloseTo(209, 0);
  });

  it('comes nowhere near Hilo, which lies on the long way round', () => {
    expect(closestApproach(storm)(HILO).distanceKm).toBeGreaterThan(2400);
  });

  it('carries the storm over the line halfway, and nowhere outside its times', () => {
    expect(Math.abs(positionAt(trackAhead(storm), 6 * HOUR_MS).lon)).toBeCloseTo(180);
    expect(positionAt(trackAhead(storm), 13 * HOUR_MS)).toBeNull();
  });
});

describe('the closest approach', () => {
  it('can fall between two forecast points, and has a time', () => {
    const approach = closestApproach(stormThrough({ lat: 0, lon: -60 }, { lat: 0, lon: -68 }))({
      lat: 1,
      lon: -62,
    });
    expect(approach.distanceKm).toBeCloseTo(111.2, 1);
    expect(approach.timeMs / HOUR_MS).toBeCloseTo(3);
  });

  it('is the present distance for a storm that has no forecast or stands still', () => {
    const here = { lat: 20, lon: -150 };
    for (const storm of [stormThrough(here), stormThrough(here, here)])
      expect(closestApproach(storm)(HILO)).toMatchObject({
        distanceKm: expect.closeTo(kmBetween(here, HILO), 3),
        timeMs: 0,
      });
  });

  it('matches a walk along any track, anywhere on Earth', () => {
    const tenths = (most) => fc.integer({ min: -most * 10, max: most * 10 }).map((value) => value / 10);
    const step = fc.record({ lat: tenths(8), lon: tenths(8) });
    const anywhere = fc.record({ lat: tenths(55), lon: tenths(180) });
    fc.assert(
      fc.property(anywhere, fc.array(step, { minLength: 2, maxLength: 5 }), (middle, steps) => {
        const [place, ...positions] = steps.map(({ lat, lon }) => ({
          lat: middle.lat + lat,
          lon: wrapLongitude(middle.lon + lon),
        }));
        const storm = stormThrough(...positions);
        const walked = Array.from({ length: (positions.length - 1) * 120 + 1 }, (_, tenth) =>
          kmBetween(place, positionAt(trackAhead(storm), (tenth * HOUR_MS) / 10)),
        );
        const approach = closestApproach(storm)(place);
        expect(approach.distanceKm).toBeLessThanOrEqual(Math.min(...walked) + 0.01);
        expect(kmBetween(place, positionAt(trackAhead(storm), approach.timeMs))).toBeCloseTo(
          approach.distanceKm,
          1,
        );
      }),
    );
  });
});

it('cuts any path into pieces that stay on the map and never jump', () => {
  const position = fc.tuple(fc.integer({ min: -360, max: 360 }), fc.integer({ min: -80, max: 80 }));
  fc.assert(
    fc.property(fc.array(position), (path) =>
      cutAtDateLine(path).every((piece) =>
        piece.every(
          ([lon, lat], index) =>
            Math.abs(lon) <= 180 &&
            Math.abs(lat) <= 80 &&
            Math.abs(lon - (piece[index - 1]?.[0] ?? lon)) <= 180,
        ),
      ),
    ),
  );
});

it.each([
  [45, '50 mph'],
  [120, '140 mph'],
])('%i knots reads as in the advisory: %s', (knots, text) => {
  expect(formatStormWind({ windKph: knots * KPH_PER_KNOT }, US_UNITS).text).toBe(text);
});
