import { wrapLongitude } from '@/core/geo';
import { lerp } from '@/core/numbers';
import type { LonLat } from '@/core/shapes';

/** The same path without jumps of 360°, starting within half a turn of `nearLon`. */
export function unwrapPath(path: LonLat[], nearLon: number): LonLat[] {
  let last = nearLon;
  return path.map(([lon, lat]) => [(last = lon - 360 * Math.round((lon - last) / 360)), lat]);
}

/** A path as pieces within ±180°, so that a map never draws it the long way round the world. */
export function cutAtDateLine(path: LonLat[]): LonLat[][] {
  let piece: LonLat[] = [];
  const pieces = [piece];
  for (const [anyLon, lat] of path) {
    const lon = wrapLongitude(anyLon);
    const [lastLon, lastLat] = piece.at(-1) ?? [lon, lat];
    if (Math.abs(lon - lastLon) > 180) {
      const edge = 180 * Math.sign(lastLon);
      const crossingLat = lerp(lastLat, lat, (edge - lastLon) / wrapLongitude(lon - lastLon));
      piece.push([edge, crossingLat]);
      pieces.push((piece = [[-edge, crossingLat]]));
    }
    piece.push([lon, lat]);
  }
  return pieces.filter(({ length }) => length > 1);
}
