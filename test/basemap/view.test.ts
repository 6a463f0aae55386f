import fc from 'fast-check';
import { expect, it } from 'vitest';
import { boundsOfTile, isWithin, layOutTiles, tilesCovering } from '@/core/basemap/view';
import { wrapLongitude } from '@/core/geo';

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
