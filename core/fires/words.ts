import { formatQuantity } from '@/core/format/quantity';
import { wrapLongitude } from '@/core/geo';
import type { Units } from '@/core/units/units';
import type { FireDetail, FireReach, FireSummary } from './fire';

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

const LIGHT_WIND_KPH = 5;
const DOWNWIND_WITHIN_DEG = 45;

/** Whether the wind at a fire blows toward a place: it then comes from the fire's side. Null when unknown. */
export function windToward({ bearingDeg }: FireReach, wind: FireDetail['wind']) {
  if (!wind) return null;
  if (wind.speedKph < LIGHT_WIND_KPH) return 'light';
  return Math.abs(wrapLongitude(wind.fromDeg - bearingDeg)) <= DOWNWIND_WITHIN_DEG ? 'toward' : 'elsewhere';
}

/** "Lincoln County, NM". Alaska and Louisiana have no counties. */
export function describeWhere({ county, state }: FireSummary): string {
  const hasCounties = state !== 'AK' && state !== 'LA';
  return [county && hasCounties ? `${county} County` : county, state].filter(Boolean).join(', ');
}

export const EVACUATION_ADVICE = 'Follow local authorities for evacuation orders.';
