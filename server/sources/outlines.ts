import { simplify } from '@turf/simplify';
import { roundTo } from '@/core/numbers';
import type { LonLat, Polygons } from '@/core/shapes';
import { polygonsOfGeometry, tidyPolygons } from '@/server/geometry/polygons';

/** An agency's geometry, less its broken rings. Crossing edges are left as they are. */
export const outlineSchema = polygonsOfGeometry
  .refine((polygons) => polygons.length > 0, 'has no usable ring')
  .transform((coordinates): Polygons => ({ type: 'MultiPolygon', coordinates }));

/** An outline that strays at most about `toleranceDeg` from this one. Smaller parts vanish. */
export function simplifyOutline({ coordinates }: Polygons, toleranceDeg: number): Polygons {
  const decimals = Math.ceil(-Math.log10(toleranceDeg / 2));
  // As a line, since Turf refuses the degenerate rings of real perimeters.
  const simplifyRing = (ring: LonLat[]) =>
    simplify(
      { type: 'LineString' as const, coordinates: [...ring] },
      { tolerance: toleranceDeg, mutate: true },
    ).coordinates.map(([lon, lat]): LonLat => [roundTo(lon, decimals), roundTo(lat, decimals)]);
  return {
    type: 'MultiPolygon',
    coordinates: tidyPolygons(coordinates.map((rings) => rings.map(simplifyRing))),
  };
}
