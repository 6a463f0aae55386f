import { wrapLongitude, type Coordinates } from '@/core/geo';
import { roundTo } from '@/core/numbers';

/** A hundredth of a degree, about a kilometre: as fine as the radar, and finer than any model. */
export interface Cell extends Coordinates {
  key: string;
}

/** Positions in one cell share one forecast. */
export function forecastCell(point: Coordinates): Cell {
  const lat = roundTo(point.lat, 2);
  const lon = wrapLongitude(roundTo(point.lon, 2));
  return { lat, lon, key: `${lat},${lon}` };
}
