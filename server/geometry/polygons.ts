import { simplify } from '@turf/simplify';
import * as z from 'zod';
import { roundTo } from '@/core/numbers';
import { boundsOf, type Bounds, type LonLat } from '@/core/shapes';

/** An outer ring and then its holes, each closed. Across the date line, longitudes run on past 180. */
export type Polygon = LonLat[][];

const FEWEST_RING_POINTS = 4;

function tidyRing(ring: LonLat[], nearLon: number): LonLat[] {
  let previous = nearLon;
  const points = ring.map(([lon, lat]): LonLat => {
    previous = lon + 360 * Math.round((previous - lon) / 360);
    return [previous, lat];
  });
  const [first, last] = [points[0], points.at(-1)];
  return first && String(first) !== String(last) ? [...points, first] : points;
}

/** Closes rings, joins them up across the date line, and drops those too short to enclose anything. */
export const tidyPolygons = (polygons: Polygon[]): Polygon[] =>
  polygons
    .map((rings) => rings.map((ring) => tidyRing(ring, rings[0]?.[0]?.[0] ?? 0)))
    .filter(([outer = []]) => outer.length >= FEWEST_RING_POINTS)
    .map((rings) => rings.filter((ring) => ring.length >= FEWEST_RING_POINTS));

const isWithin = (degrees: unknown, limit: number) =>
  typeof degrees === 'number' && Math.abs(degrees) <= limit;
const isPosition = (given: unknown) =>
  Array.isArray(given) && isWithin(given[0], 360) && isWithin(given[1], 90);

// A schema for each position would cost more than all the rest of reading a feed.
const rings = z.array(
  z.custom<LonLat[]>((ring) => Array.isArray(ring) && ring.every(isPosition), 'is not a list of positions'),
);

/** Reads any GeoJSON geometry as the polygons in it. */
export const polygonsOfGeometry: z.ZodType<Polygon[]> = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: rings }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings) }),
    z.object({
      type: z.literal('GeometryCollection'),
      geometries: z.array(z.lazy(() => polygonsOfGeometry)),
    }),
    z.object({ type: z.enum(['Point', 'MultiPoint', 'LineString', 'MultiLineString']) }),
  ])
  .transform((geometry) => {
    if (geometry.type === 'Polygon') return tidyPolygons([geometry.coordinates]);
    if (geometry.type === 'MultiPolygon') return tidyPolygons(geometry.coordinates);
    return geometry.type === 'GeometryCollection' ? geometry.geometries.flat() : [];
  });

export const boundsOfPolygons = (polygons: Polygon[]): Bounds =>
  boundsOf(
    polygons
      .flat()
      .map(boundsOf)
      .flatMap(([west, south, east, north]): LonLat[] => [
        [west, south],
        [east, north],
      ]),
  );

const DRAWN_DECIMALS = 3;
/** A ring keeps this much detail across its own width, so a town and a state both keep their shape. */
const STEPS_ACROSS = 150;
const FINEST_DEGREES = 0.002;

function widthOf(ring: LonLat[]): number {
  const [west, south, east, north] = boundsOf(ring);
  return Math.max(east - west, north - south);
}

function drawnRing(ring: LonLat[]): LonLat[] {
  const tolerance = Math.max(FINEST_DEGREES, widthOf(ring) / STEPS_ACROSS);
  let points = ring;
  try {
    points =
      simplify({ type: 'Polygon' as const, coordinates: [ring] }, { tolerance }).coordinates[0] ?? ring;
  } catch {
    // A ring that folds onto a line cannot be simplified, and is drawn as it came.
  }
  return points.map(([lon, lat]) => [roundTo(lon, DRAWN_DECIMALS), roundTo(lat, DRAWN_DECIMALS)]);
}

/** Fewer points, for a map. Matching never uses these. */
export const simplifyForDrawing = (polygons: Polygon[]): Polygon[] =>
  polygons
    .filter(([outer = []], index) => index === 0 || widthOf(outer) > FINEST_DEGREES * 2)
    .map((polygon) => polygon.map(drawnRing));
