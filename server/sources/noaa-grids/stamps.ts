import { floorTo, HOUR_MS, toIso } from '@/core/time';

/** YYYYMMDD, in UTC like every NOAA file name. */
export const dayStamp = (timeMs: number): string => toIso(timeMs).slice(0, 10).replaceAll('-', '');

export const hourStamp = (timeMs: number): string => toIso(timeMs).slice(11, 13);

export interface Schedule {
  runsAt(utcHour: number): boolean;
  /** From a cycle's time to its first file, at the earliest. */
  delayMs: number;
  /** How old a cycle may be and still be worth reading. */
  lookBackMs: number;
}

/** The cycles that may have begun to appear, newest first. */
export function recentCycles({ runsAt, delayMs, lookBackMs }: Schedule, now: number): number[] {
  const cycles: number[] = [];
  for (let time = floorTo(now - delayMs, HOUR_MS); time >= now - lookBackMs; time -= HOUR_MS) {
    if (runsAt(new Date(time).getUTCHours())) cycles.push(time);
  }
  return cycles;
}

/** `first`, and each `step` after it up to `last`. */
export const countFrom = (first: number, last: number, step: number): number[] =>
  Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
