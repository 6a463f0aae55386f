import { lerp, roundTo } from '@/core/numbers';
import {
  minutesFrom,
  UNKNOWN_MINUTE,
  unknownNextHour,
  WET_MM_HR,
  type MinuteBasis,
  type MinuteReading,
  type NextHour,
} from '@/core/precipitation/minutes';
import { toIso } from '@/core/time';
import type { ModelPrecipitation } from '@/server/grids/point-series';

/** Minutes read off the line between a model's steps. One run of a model gives no chance. */
export function modelHour(
  steps: ModelPrecipitation[],
  firstMinuteMs: number,
  radarGap: MinuteBasis['radarGap'],
): NextHour {
  const minutely = minutesFrom(firstMinuteMs, (_, timeMs) => readingAt(steps, timeMs));
  if (minutely.every(({ intensityMmHr }) => intensityMmHr === null))
    return unknownNextHour(firstMinuteMs, radarGap);
  const issuedAt = toIso(Math.max(...steps.map(({ runAt }) => runAt)));
  return { minutely, minutelyBasis: { source: 'model', issuedAt, radarGap, motion: null } };
}

function readingAt(steps: ModelPrecipitation[], timeMs: number): MinuteReading {
  const before = steps.findLast(({ time }) => time <= timeMs);
  const after = steps.find(({ time }) => time >= timeMs);
  if (!before || !after) return UNKNOWN_MINUTE;
  const share = before === after ? 0 : (timeMs - before.time) / (after.time - before.time);
  const rate = roundTo(lerp(before.rateMmHr, after.rateMmHr, share), 2);
  if (rate < WET_MM_HR) return { intensityMmHr: 0, chancePct: null, kind: null };
  const { kind } = before.rateMmHr * (1 - share) >= after.rateMmHr * share ? before : after;
  return { intensityMmHr: rate, chancePct: null, kind };
}
