import type { Position } from 'geojson';
import { WORLD_POINTS } from '@/core/basemap/view';
import { toRadians, wrapLongitude } from '@/core/geo';

/** A ring's centroid, and the side of a square that looks as large, as a share of the world's width. */
export function measureRing(ring: Position[]): { centre: Position; size: number } {
  const [originLon = 0, originLat = 0] = ring[0] ?? [];
  let [x, y, doubleArea, sumX, sumY] = [0, 0, 0, 0, 0];
  for (const [lon = 0, lat = 0] of ring) {
    const nextX = x + wrapLongitude(lon - originLon - x);
    const nextY = lat - originLat;
    const cross = x * nextY - nextX * y;
    doubleArea += cross;
    sumX += (x + nextX) * cross;
    sumY += (y + nextY) * cross;
    x = nextX;
    y = nextY;
  }
  if (doubleArea === 0) return { centre: [originLon, originLat], size: 0 };
  const lat = originLat + sumY / (3 * doubleArea);
  const stretch = 1 / Math.max(0.1, Math.cos(toRadians(lat)));
  return {
    centre: [wrapLongitude(originLon + sumX / (3 * doubleArea)), lat],
    size: Math.sqrt((Math.abs(doubleArea) / 2) * stretch) / 360,
  };
}

/** The first zoom at which something of this size is `points` across. */
export const zoomAtWhich = (size: number, points: number): number =>
  Math.ceil(Math.log2(points / (size * WORLD_POINTS)));
