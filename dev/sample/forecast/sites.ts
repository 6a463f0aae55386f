import type { Coordinates } from '@/core/geo';

export interface SampleSite extends Coordinates {
  id: string;
  name: string;
}

const TOWNS: [name: string, lat: number, lon: number][] = [
  ['Denver', 39.76, -104.95],
  ['Boulder', 40.04, -105.23],
  ['New York', 40.75, -73.98],
  ['Boston', 42.36, -71.02],
  ['Washington', 38.86, -77.04],
  ['Miami', 25.79, -80.23],
  ['Chicago', 41.87, -87.68],
  ['Houston', 29.72, -95.34],
  ['Phoenix', 33.43, -112.03],
  ['Los Angeles', 34.03, -118.28],
  ['San Francisco', 37.76, -122.43],
  ['Portland', 45.55, -122.64],
  ['Seattle', 47.57, -122.31],
  ['Honolulu', 21.32, -157.89],
  ['London', 51.5, -0.08],
  ['Oslo', 59.94, 10.72],
  ['Tokyo', 35.69, 139.74],
  ['Sydney', -33.89, 151.18],
];

/** Where the sample instruments stand. Anywhere else shows what a place without any looks like. */
export const SAMPLE_SITES: SampleSite[] = TOWNS.map(([name, lat, lon], index) => ({
  id: `SAMPLE${index + 1}`,
  name,
  lat,
  lon,
}));
