import { wrapLongitude, type Coordinates } from '@/core/geo';

/** A hundredth of a degree, about a kilometre: one of the radar's own cells, and finer than any model. */
export interface Cell extends Coordinates {
  key: string;
}

const PER_DEGREE = 100;
/** Keeps a position typed with two decimals from falling just short of its cell. */
const SLACK = 1e-6;
const NORTHERNMOST = 90 - 0.5 / PER_DEGREE;

const middleOf = (degrees: number) => (Math.floor(degrees * PER_DEGREE + SLACK) + 0.5) / PER_DEGREE;

export const cellMiddle = ({ lat, lon }: Coordinates): Coordinates => ({
  lat: Math.min(middleOf(lat), NORTHERNMOST),
  lon: wrapLongitude(middleOf(lon)),
});

/** Positions in one cell share one forecast. */
export function forecastCell(point: Coordinates): Cell {
  const { lat, lon } = cellMiddle(point);
  return { lat, lon, key: `${lat},${lon}` };
}
