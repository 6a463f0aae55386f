import type { Coordinates } from '@/core/geo';
import { boundsOf, type Bounds, type LonLat } from '@/core/shapes';
import type { Polygon } from './polygons';

/** Polygons made ready to be asked about very many points. */
export interface Area {
  boxes: Bounds[];
  contains(point: Coordinates): boolean;
}

const EDGES_A_SLAB = 8;

/** Even-odd ray casting over only the edges at the point's latitude: an outline can have 90,000. */
function ringTest(ring: LonLat[]) {
  const [, south, , north] = boundsOf(ring);
  const count = Math.ceil(ring.length / EDGES_A_SLAB);
  const slabOf = (lat: number) => Math.floor(((lat - south) / (north - south || 1)) * count);
  const slabs = Array.from({ length: count + 1 }, (): number[] => []);
  for (let edge = 1; edge < ring.length; edge++) {
    const [from, to] = [slabOf(ring[edge - 1]![1]), slabOf(ring[edge]![1])];
    for (let slab = Math.min(from, to); slab <= Math.max(from, to); slab++) slabs[slab]!.push(edge);
  }

  return (lon: number, lat: number) => {
    let inside = false;
    for (const edge of slabs[slabOf(lat)] ?? []) {
      const from = ring[edge - 1]!;
      const to = ring[edge]!;
      if (from[1] > lat === to[1] > lat) continue;
      if (lon < from[0] + ((to[0] - from[0]) * (lat - from[1])) / (to[1] - from[1])) inside = !inside;
    }
    return inside;
  };
}

function polygonTest(rings: Polygon, [west, south, east, north]: Bounds) {
  let tests: ReturnType<typeof ringTest>[] | undefined;
  return ({ lat, lon }: Coordinates) => {
    if (lat < south || lat > north) return false;
    const turned = lon < west ? lon + 360 : lon > east ? lon - 360 : lon;
    if (turned < west || turned > east) return false;
    tests ??= rings.map(ringTest);
    return tests.every((isInside, ring) => isInside(turned, lat) === (ring === 0));
  };
}

export function createArea(polygons: Polygon[]): Area {
  const boxes = polygons.map(([outer = []]) => boundsOf(outer));
  const tests = polygons.map((rings, index) => polygonTest(rings, boxes[index]!));
  return { boxes, contains: (point) => tests.some((isInside) => isInside(point)) };
}
