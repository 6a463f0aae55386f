import { minutesFrom } from '@/core/precipitation/minutes';
import { MINUTE_MS, toIso } from '@/core/time';

/** Radar's next hour at `nowMs`, given showers as [from, to] in minutes after `startMs`. */
export const hourWithShowers = (startMs, showers, nowMs = startMs) => ({
  minutely: minutesFrom(nowMs, (_index, timeMs) => {
    const minute = (timeMs - startMs) / MINUTE_MS;
    const isWet = showers.some(([from, to]) => minute >= from && minute < to);
    return { intensityMmHr: isWet ? 3 : 0, chancePct: isWet ? 90 : 0, kind: isWet ? 'rain' : null };
  }),
  minutelyBasis: { source: 'radar', issuedAt: toIso(nowMs), radarGap: null, motion: null },
});
