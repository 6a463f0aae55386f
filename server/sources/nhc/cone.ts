import { bboxClip } from '@turf/bbox-clip';
import { unwrapPath } from '@/core/tracking/date-line';
import type { LonLat, Polygons } from '@/core/shapes';
import { outlineSchema, simplifyOutline } from '@/server/sources/outlines';

/** About 500 m, which leaves a tenth of the Center's points. */
const TOLERANCE_DEG = 0.005;

/** The first readable cone among some features, cut at the date line. */
export function coneAmong(features: { geometry?: unknown }[]): Polygons | null {
  const cone = features.map(({ geometry }) => outlineSchema.safeParse(geometry).data).find(Boolean);
  if (!cone) return null;
  const coordinates = cone.coordinates.flatMap(([outer = []]) =>
    [-360, 0, 360].map((shift) => {
      const ring = unwrapPath(outer, 0).map(([lon, lat]): LonLat => [lon + shift, lat]);
      return bboxClip({ type: 'Polygon', coordinates: [ring] }, [-180, -90, 180, 90]).geometry.coordinates;
    }),
  );
  return simplifyOutline(outlineSchema.parse({ type: 'MultiPolygon', coordinates }), TOLERANCE_DEG);
}
