import * as z from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const coordinatesSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** Any angle as 0 up to 360. */
export const wrapDegrees = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** Any longitude, or difference of angles, as -180 up to 180. */
export const wrapLongitude = (lon: number): number =>
  lon >= -180 && lon < 180 ? lon : wrapDegrees(lon + 180) - 180;

/** Great-circle distance, by the haversine formula. */
export function kmBetween(from: Coordinates, to: Coordinates): number {
  const halfChordSquared =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(halfChordSquared)));
}

/** The compass direction in which `to` lies, seen from `from`. */
export function bearingBetween(from: Coordinates, to: Coordinates): number {
  const [fromLat, toLat, deltaLon] = [toRadians(from.lat), toRadians(to.lat), toRadians(to.lon - from.lon)];
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return wrapDegrees(toDegrees(Math.atan2(east, north)));
}
