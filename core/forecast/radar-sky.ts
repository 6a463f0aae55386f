import { WET_MM_HR, type Minute, type NextHour } from '@/core/precipitation/minutes';
import { floorTo, HOUR_MS, MINUTE_MS } from '@/core/time';
import { dryCode, wetCode } from './condition-codes';
import { conditionOf } from './conditions';
import type { Current, ForecastSnapshot } from './snapshot';

const isWet = ({ intensityMmHr }: Minute) => (intensityMmHr ?? 0) >= WET_MM_HR;

const radarMinutes = ({ minutely, minutelyBasis }: NextHour) =>
  minutelyBasis.source === 'radar' ? minutely.filter(({ intensityMmHr }) => intensityMmHr !== null) : [];

/** The end of radar's minutes, or of their last hour if that hour is wet only for rain that they saw stop. */
export function radarSpeaksUntil(nextHour: NextHour): number {
  const minutes = radarMinutes(nextHour);
  const last = minutes[minutes.length - 1];
  if (!last) return 0;
  const hourMs = floorTo(Date.parse(last.time), HOUR_MS);
  const sawItStop =
    !isWet(last) && minutes.some((minute) => isWet(minute) && Date.parse(minute.time) >= hourMs);
  return sawItStop ? hourMs + HOUR_MS : Date.parse(last.time) + MINUTE_MS;
}

/** A later moment's condition, made wet or dry as the snapshot's radar minutes foresaw. */
export function codeByRadar(snapshot: ForecastSnapshot, moment: Current, atMs: number): number | null {
  const gone = radarMinutes(snapshot).filter(({ time }) => Date.parse(time) <= atMs);
  const minute = gone[gone.length - 1];
  if (!minute || atMs >= radarSpeaksUntil(snapshot)) return moment.condCode;
  const looksWet = Boolean(conditionOf(moment.condCode)?.falls);
  if (isWet(minute) === looksWet) return moment.condCode;
  if (!looksWet) return wetCode(minute.kind ?? 'rain', minute.intensityMmHr ?? 0, null);
  // What a station saw beneath the radar's beam stands.
  return moment === snapshot.current && !gone.some(isWet) ? moment.condCode : dryCode(moment, null);
}
