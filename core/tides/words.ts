import { formatQuantity } from '@/core/format/quantity';
import { formatTime } from '@/core/format/time';
import type { Units } from '@/core/units/units';
import type { TidePoint } from './curve';
import type { TideDay } from './prediction';
import { STATION_REACH_KM, type TideStation } from './station';

export const turnName = ({ type }: TidePoint): string => (type === 'H' ? 'High' : 'Low');

/** "High at 4:12 PM" */
export const describeTurn = (turn: TidePoint, { timeZone }: TideStation, units: Units): string =>
  `${turnName(turn)} at ${formatTime(turn.timeMs, timeZone, units)}`;

/** "7:13 AM to 4:28 PM" */
export function describeDaylight(
  { polar, sunrise, sunset }: TideDay,
  { timeZone }: TideStation,
  units: Units,
): string {
  if (!sunrise || !sunset) return polar === 'night' ? 'Sun down all day' : 'Sun up all day';
  return [sunrise, sunset].map((time) => formatTime(Date.parse(time), timeZone, units)).join(' to ');
}

export const noStationSentence = (units: Units): string =>
  `No station nearby within ${formatQuantity('distance', STATION_REACH_KM, units).text}`;
