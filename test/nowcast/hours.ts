import {
  minutesFrom,
  UNKNOWN_MINUTE,
  type MinuteBasis,
  type NextHour,
  type PrecipitationKind,
} from '@/core/precipitation/minutes';
import { MINUTE_MS, toIso } from '@/core/time';

export const NOW = Date.parse('2026-06-10T14:00Z');
export const after = (minutes: number) => NOW + minutes * MINUTE_MS;

/** Runs of `[minutes, mm/h]`, one after another. */
export const runsOf = (...runs: [number, number | null][]) =>
  runs.flatMap(([count, rate]) => Array(count).fill(rate));

/** An hour fetched at NOW, which is dry after the given rates. */
export function hourOf(
  rates: (number | null)[],
  kind: PrecipitationKind = 'rain',
  basis: Partial<MinuteBasis> = {},
): NextHour {
  return {
    minutely: minutesFrom(NOW, (minute) => {
      const { [minute]: rate = 0 } = rates;
      return rate === null
        ? UNKNOWN_MINUTE
        : { intensityMmHr: rate, chancePct: rate > 0 ? 80 : 0, kind: rate > 0 ? kind : null };
    }),
    minutelyBasis: { source: 'radar', issuedAt: toIso(after(-3)), radarGap: null, motion: null, ...basis },
  };
}
