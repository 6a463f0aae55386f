import { formatQuantity } from '@/core/format/quantity';
import { formatTime } from '@/core/format/time';
import type { Units } from '@/core/units/units';
import type { TidePoint } from './curve';
import { spanOf } from './days';
import type { TideDay } from './prediction';
import { STATION_REACH_KM, type TideStation } from './station';

export const turnName = ({ type }: TidePoint): string => (type === 'H' ? 'High' : 'Low');

/** "Low at 9:56 PM", "High at 4:12 AM tomorrow". Only the first after today says so. */
export function describeTurns(
  turns: TidePoint[],
  today: TideDay,
  { timeZone }: TideStation,
  units: Units,
): string[] {
  const firstTomorrow = turns.find(({ timeMs }) => timeMs >= spanOf(today).toMs);
  return turns.map(
    (turn) =>
      `${turnName(turn)} at ${formatTime(turn.timeMs, timeZone, units)}${turn === firstTomorrow ? ' tomorrow' : ''}`,
  );
}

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
