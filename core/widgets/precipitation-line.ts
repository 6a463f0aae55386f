import { conditionOf } from '@/core/forecast/conditions';
import { radarSpeaksUntil } from '@/core/forecast/radar-sky';
import type { ForecastSnapshot } from '@/core/forecast/snapshot';
import { hoursFrom, weatherAt } from '@/core/forecast/timeline';
import { formatHour, formatTime } from '@/core/format/time';
import { WET_MM_HR } from '@/core/precipitation/minutes';
import { KIND_NAMES } from '@/core/precipitation/sentences';
import { precipitationTiming } from '@/core/precipitation/timing';
import type { Units } from '@/core/units/units';

const HOURS_AHEAD = 12;
export const POSSIBLE_FROM_PCT = 30;
const LIKELY_FROM_PCT = 60;

function hourlyOutlook(snapshot: ForecastSnapshot, units: Units, atMs: number): string {
  const hours = hoursFrom(snapshot, atMs, HOURS_AHEAD);
  const wet = hours.find(
    ({ condCode, popPct, precipMm }) =>
      conditionOf(condCode)?.falls ??
      (popPct === null ? (precipMm ?? 0) >= WET_MM_HR : popPct >= POSSIBLE_FROM_PCT),
  );
  if (!wet) {
    const known = hours.filter(({ popPct, precipMm }) => popPct !== null || precipMm !== null);
    return known.length === HOURS_AHEAD ? `Dry for ${HOURS_AHEAD} hours` : 'Rain outlook unknown';
  }
  const subject = KIND_NAMES[conditionOf(wet.condCode)?.falls ?? (wet.snowMm ? 'snow' : 'rain')];
  const when = wet.timeMs <= atMs ? 'soon' : `at ${formatHour(wet.timeMs, snapshot.timeZone, units)}`;
  return `${subject} ${(wet.popPct ?? 0) >= LIKELY_FROM_PCT ? 'likely' : 'possible'} ${when}`;
}

/** Precipitation timing by the clock, which stays true however long a widget waits to be redrawn. */
export function precipitationLine(snapshot: ForecastSnapshot, units: Units, atMs: number): string {
  const { outlook, kind, changesAt, knownUntil, toTheMinute } = precipitationTiming(snapshot, atMs);
  if (!toTheMinute || !kind) {
    const falling = conditionOf(weatherAt(snapshot, atMs).current?.condCode ?? null)?.falls;
    if (falling) return `${KIND_NAMES[falling]} now`;
    if (kind) return `${KIND_NAMES[kind]} possible soon`;
    return hourlyOutlook(snapshot, units, Math.max(atMs, radarSpeaksUntil(snapshot)));
  }
  const time = formatTime(changesAt ?? knownUntil, snapshot.timeZone, units);
  return `${KIND_NAMES[kind]} ${changesAt === null ? 'past' : `${outlook} at`} ${time}`;
}

/** The instants at which radar changes that line. */
export function precipitationChanges(snapshot: ForecastSnapshot, fromMs: number): number[] {
  const { changesAt, knownUntil } = precipitationTiming(snapshot, fromMs);
  const next = changesAt ?? knownUntil;
  return next > fromMs ? [next, ...precipitationChanges(snapshot, next)] : [];
}
