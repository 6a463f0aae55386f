import { WET_MM_HR, type Minute, type NextHour } from '@/core/precipitation/minutes';
import { DRY_MINUTES_TO_STOP } from '@/core/precipitation/timing';
import { floorTo, HOUR_MS, MINUTE_MS } from '@/core/time';
import { dryCode, wetCode } from './condition-codes';
import { conditionOf } from './conditions';
import type { Current, ForecastSnapshot } from './snapshot';

const isWet = ({ intensityMmHr }: Minute) => (intensityMmHr ?? 0) >= WET_MM_HR;

const radarMinutes = ({ minutely, minutelyBasis }: NextHour) =>
  minutelyBasis.source === 'radar' ? minutely.filter(({ intensityMmHr }) => intensityMmHr !== null) : [];

/** Of the first minutes, the last wet one, and whether it is followed by enough dry ones to be the rain's end. */
function lastFall(minutes: Minute[], count: number) {
  const index = minutes.slice(0, count).map(isWet).lastIndexOf(true);
  const dryAfter = minutes
    .slice(index + 1, index + 1 + DRY_MINUTES_TO_STOP)
    .filter((minute) => !isWet(minute));
  return { fall: minutes[index], hasStopped: index < count - 1 && dryAfter.length === DRY_MINUTES_TO_STOP };
}

/** The end of radar's minutes, or of their last hour if that hour is wet only for rain that they saw stop. */
export function radarSpeaksUntil(nextHour: NextHour): number {
  const minutes = radarMinutes(nextHour);
  const endMs = Date.parse(minutes[minutes.length - 1]?.time ?? '') + MINUTE_MS || 0;
  const { fall, hasStopped } = lastFall(minutes, minutes.length);
  return fall && hasStopped ? Math.max(endMs, floorTo(Date.parse(fall.time), HOUR_MS) + HOUR_MS) : endMs;
}

/** A later moment's condition, made wet or dry as the snapshot's radar minutes foresaw. */
export function codeByRadar(snapshot: ForecastSnapshot, moment: Current, atMs: number): number | null {
  if (atMs >= radarSpeaksUntil(snapshot)) return moment.condCode;
  const minutes = radarMinutes(snapshot);
  const { fall, hasStopped } = lastFall(
    minutes,
    minutes.filter(({ time }) => Date.parse(time) <= atMs).length,
  );
  const looksWet = conditionOf(moment.condCode)?.falls;
  if (fall && !hasStopped)
    return looksWet ? moment.condCode : wetCode(fall.kind ?? 'rain', fall.intensityMmHr ?? 0, null);
  // What a station saw beneath the radar's beam stands.
  return looksWet && (fall || moment !== snapshot.current) ? dryCode(moment, null) : moment.condCode;
}
