import { wrapLongitude, type Coordinates } from '@/core/geo';
import { createLocator, latLonGrid, type GridGeometry } from '@/server/grids/geometry';

/** HRRR's projection and area, in cells of 60 km. */
export const coarseHrrrGrid: GridGeometry = {
  projection: { kind: 'lambert', radiusM: 6371229, trueLats: [38.5, 38.5], centreLon: -97.5 },
  columns: 90,
  rows: 53,
  first: { lat: 21.138123, lon: -122.719528 },
  columnStep: 60_000,
  rowStep: 60_000,
};

export const coarseGlobe = latLonGrid({ west: 0, east: 360, south: -90, north: 90 }, 5);

export type Weather = number | ((place: Coordinates) => number);

export function paint(geometry: GridGeometry, weather: Weather): Float32Array {
  const values = new Float32Array(geometry.columns * geometry.rows);
  if (typeof weather === 'number') return values.fill(weather);
  const { placeOf } = createLocator(geometry);
  return values.map((_, cell) => {
    const { lat, lon } = placeOf(cell % geometry.columns, Math.floor(cell / geometry.columns));
    return weather({ lat, lon: wrapLongitude(lon) });
  });
}
