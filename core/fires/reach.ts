import { bearingBetween, kmBetween, toRadians, wrapLongitude, type Coordinates } from '@/core/geo';
import { clamp } from '@/core/numbers';
import { unwrapPath } from '@/core/tracking/date-line';
import { boundsOf, type Bounds, type LonLat } from '@/core/shapes';
import type { FireReach, Perimeter } from './fire';

const EDGES_PER_STRETCH = 48;

/** Some neighbouring edges of one part of a perimeter. Most stretches are ruled out by their box alone. */
interface Stretch {
  part: number;
  corners: LonLat[];
  box: Bounds;
}

function stretchesOf({ geometry }: Perimeter, nearLon: number): Stretch[] {
  return geometry.coordinates.flatMap((rings, part) =>
    rings.flatMap((wrapped) => {
      const ring = unwrapPath(wrapped, nearLon);
      return Array.from({ length: Math.ceil((ring.length - 1) / EDGES_PER_STRETCH) }, (_, index) => {
        const corners = ring.slice(index * EDGES_PER_STRETCH, (index + 1) * EDGES_PER_STRETCH + 1);
        return { part, corners, box: boundsOf(corners) };
      });
    }),
  );
}

/** Counts crossings for each part alone, because the parts of real perimeters overlap. */
function isInside(stretches: Stretch[], lon: number, lat: number): boolean {
  let [inside, counting] = [false, 0];
  for (const { part, corners, box } of stretches) {
    if (part !== counting && inside) return true;
    counting = part;
    if (lat < box[1] || lat > box[3] || lon > box[2]) continue;
    for (let index = 1; index < corners.length; index++) {
      const [a, b] = [corners[index - 1]!, corners[index]!];
      if (a[1] > lat === b[1] > lat) continue;
      if (lon < a[0] + ((lat - a[1]) * (b[0] - a[0])) / (b[1] - a[1])) inside = !inside;
    }
  }
  return inside;
}

/** Compares distances on a flat map whose degrees of longitude are `squeeze` times as long. */
function nearestEdgePoint(stretches: Stretch[], lon: number, lat: number, squeeze: number): Coordinates {
  let [least, eastward, northward] = [Infinity, 0, 0];
  const consider = (x: number, y: number) => {
    if (x * x + y * y >= least) return;
    least = x * x + y * y;
    eastward = x;
    northward = y;
  };
  for (const { corners } of stretches) consider((corners[0]![0] - lon) * squeeze, corners[0]![1] - lat);
  for (const { corners, box } of stretches) {
    const gapX = Math.max(box[0] - lon, 0, lon - box[2]) * squeeze;
    const gapY = Math.max(box[1] - lat, 0, lat - box[3]);
    if (gapX * gapX + gapY * gapY >= least) continue;
    for (let index = 1; index < corners.length; index++) {
      const [a, b] = [corners[index - 1]!, corners[index]!];
      const [x, y] = [(a[0] - lon) * squeeze, a[1] - lat];
      const [dx, dy] = [(b[0] - a[0]) * squeeze, b[1] - a[1]];
      const share = clamp(-(x * dx + y * dy) / (dx * dx + dy * dy || 1), 0, 1);
      consider(x + share * dx, y + share * dy);
    }
  }
  return { lon: lon + eastward / squeeze, lat: lat + northward };
}

/** Prepares a fire for the question "how far is it, and which way?", asked of many places. */
export function reachOf(
  fire: Coordinates & { perimeter: Perimeter | null },
): (place: Coordinates) => FireReach {
  const stretches = fire.perimeter ? stretchesOf(fire.perimeter, fire.lon) : [];
  const toward = (place: Coordinates, point: Coordinates, measuredFrom: FireReach['measuredFrom']) => ({
    distanceKm: kmBetween(place, point),
    bearingDeg: bearingBetween(place, point),
    measuredFrom,
  });
  return (place) => {
    if (stretches.length === 0) return toward(place, fire, 'origin');
    const lon = fire.lon + wrapLongitude(place.lon - fire.lon);
    if (isInside(stretches, lon, place.lat)) return { ...toward(place, fire, 'perimeter'), distanceKm: 0 };
    const squeeze = Math.cos(toRadians((place.lat + fire.lat) / 2));
    return toward(place, nearestEdgePoint(stretches, lon, place.lat, squeeze), 'perimeter');
  };
}
