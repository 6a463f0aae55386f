import fc from 'fast-check';
import { expect, it } from 'vitest';
import { scaleBar } from '@/core/basemap/scale-bar';
import {
  boundsOfTile,
  fitted,
  isWithin,
  kmPerPoint,
  layOutTiles,
  parseBounds,
  shifted,
  tilesCovering,
} from '@/core/basemap/view';
import { kmBetween, wrapLongitude } from '@/core/geo';
import { METRIC_UNITS, US_UNITS } from '@/core/units/units';

const degrees = (limit: number) =>
  fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100 + 0.003);

it('covers every point in view with exactly one tile, across the date line too', () => {
  fc.assert(
    fc.property(degrees(70), degrees(360), degrees(9), degrees(9), fc.nat(7), (lat, lon, north, east, z) => {
      const tiles = tilesCovering([lon - 10, lat - 10, lon + 10, lat + 10], z);
      const point = { lat: lat + north, lon: wrapLongitude(lon + east) };
      expect(tiles.filter((tile) => isWithin(boundsOfTile(tile), point))).toHaveLength(1);
    }),
  );
});

it('fills a picture with tiles that meet edge to edge', () => {
  fc.assert(
    fc.property(degrees(75), degrees(179), fc.integer({ min: 100, max: 1100 }), (lat, lon, width) => {
      const overlap = (from: number, side: number, limit: number) =>
        Math.min(from + side, limit) - Math.max(from, 0);
      const areas = layOutTiles({ center: { lat, lon }, zoom: 5.6, width, height: 180 }).map(
        ({ square }) => overlap(square.left, square.width, width) * overlap(square.top, square.height, 180),
      );
      expect(areas.reduce((sum, area) => sum + area)).toBe(width * 180);
    }),
  );
});

it('fits a link’s bounds by their tighter side, and ignores ones that make no sense', () => {
  expect(fitted(boundsOfTile({ z: 5, x: 6, y: 12 }), 512, 256).zoom).toBeCloseTo(4);
  expect(parseBounds('170,10,190,30')).toEqual([170, 10, 190, 30]);
  for (const text of ['undefined', '1,2,3', '5,0,4,1', '0,0,1,91']) expect(parseBounds(text)).toBeUndefined();
});

it.each([
  [6, US_UNITS, '50 mi', 80.47],
  [13, METRIC_UNITS, '0.5 km', 0.5],
])('draws a scale bar as long as it says at zoom %d', (zoom, units, label, km) => {
  const center = { lat: 39.74, lon: -104.98 };
  const bar = scaleBar(kmPerPoint({ center, zoom }), 90, units);
  expect(bar.label).toBe(label);
  expect(kmBetween(center, shifted(center, bar.points, 0, zoom))).toBeCloseTo(km, 1);
});
