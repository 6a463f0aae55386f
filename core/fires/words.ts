import { compassWord } from '@/core/format/compass';
import { formatQuantity } from '@/core/format/quantity';
import type { Units } from '@/core/units/units';
import type { FireReach, FireSummary } from './fire';

/** "Seven Cabins Fire". A burn, a complex and a name that already says what it is stay as they are. */
export const fireTitle = ({ name, kind }: Pick<FireSummary, 'name' | 'kind'>): string =>
  kind !== 'wildfire' || /\b(fire|complex)\b/i.test(name) ? name : `${name} Fire`;

/** "28,750 acres, 46% contained" */
export function describeFire(
  fire: Pick<FireSummary, 'kind' | 'acres' | 'containedPct'>,
  units: Units,
): string {
  const size = fire.acres === null ? null : formatQuantity('area', fire.acres, units).text;
  if (fire.kind === 'prescribed') return size ? `Prescribed burn, ${size}` : 'Prescribed burn';
  const contained = fire.containedPct === null ? '' : `, ${Math.floor(fire.containedPct)}% contained`;
  return (size ?? 'Size not reported') + contained;
}

/** "12 mi northwest" */
export const describeReach = (
  { distanceKm, bearingDeg }: Omit<FireReach, 'measuredFrom'>,
  units: Units,
): string => `${formatQuantity('distance', distanceKm, units).text} ${compassWord(bearingDeg)}`;

export const EVACUATION_ADVICE = 'Follow local authorities for evacuation orders.';
