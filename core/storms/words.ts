import { compassWord } from '@/core/format/compass';
import { DASH, formatQuantity } from '@/core/format/quantity';
import { formatHour, formatWeekday } from '@/core/format/time';
import { localDate, type Zone } from '@/core/format/zone';
import type { Coordinates } from '@/core/geo';
import { floorTo, HOUR_MS } from '@/core/time';
import { fromDisplay, toDisplay } from '@/core/units/quantities';
import type { Units } from '@/core/units/units';
import type { StormSummary } from './storm';
import { describeRank, type Rank, type Strength } from './strength';

/** "4", "TS", "TD", or "L" for any other low. */
export function rankMark({ classification, category }: Rank): string {
  if (classification === 'hurricane') return String(category ?? 'H');
  if (classification.endsWith('storm')) return 'TS';
  return classification.endsWith('depression') ? 'TD' : 'L';
}

/** Where the name beside it already says "Hurricane". */
export const shortRank = (rank: Rank): string =>
  rank.category ? `Category ${rank.category}` : describeRank(rank);

/** Advisories give mph and km/h to the nearest five. */
export function advisoryWindKph({ windKph }: Strength, units: Units): number | null {
  if (windKph === null || units.wind === 'ms') return windKph;
  return fromDisplay('wind', 5 * Math.round(toDisplay('wind', windKph, units) / 5), units);
}

export const formatStormWind = (strength: Strength, units: Units) =>
  formatQuantity('wind', advisoryWindKph(strength, units), units);

/** "Category 4, 140 mph winds" */
export const describeStrength = (strength: Strength, units: Units): string =>
  strength.windKph === null
    ? shortRank(strength)
    : `${shortRank(strength)}, ${formatStormWind(strength, units).text} winds`;

/** "northwest at 10 mph" */
export function describeMovement({ movementDeg, movementKph }: StormSummary, units: Units): string {
  if (movementKph === 0) return 'stationary';
  if (movementKph === null || movementDeg === null) return DASH;
  return `${compassWord(movementDeg)} at ${formatQuantity('wind', movementKph, units).text}`;
}

/** "Sat 2 PM". A track is not good to the minute. */
export function formatTrackTime(timeMs: number, zone: Zone, units: Units): string {
  const hourMs = floorTo(timeMs + HOUR_MS / 2, HOUR_MS);
  return `${formatWeekday(localDate(hourMs, zone))} ${formatHour(hourMs, zone, units)}`;
}

export const COVERED_OCEANS = 'the North Atlantic and the eastern and central North Pacific';

/** The waters whose storms could reach a place, if the National Hurricane Center does not cover them. */
export function uncoveredWaters({ lat, lon }: Coordinates): string | null {
  if (lat < 0) return 'the Southern Hemisphere';
  if (lon >= 100) return 'the western Pacific';
  return lon >= 35 && lat < 35 ? 'the Indian Ocean' : null;
}
