import { floorTo, MINUTE_MS } from '@/core/time';
import type { AlertPrefs } from './preferences';

const MINUTES_A_DAY = 24 * 60;

type QuietHours = Pick<AlertPrefs, 'quietStart' | 'quietEnd'>;

export const minuteOfDay = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const wrapDay = (minutes: number) => ((minutes % MINUTES_A_DAY) + MINUTES_A_DAY) % MINUTES_A_DAY;

/** "22:00", for any count of minutes from midnight. */
export const timeOfDay = (minutes: number): string =>
  new Date(wrapDay(minutes) * MINUTE_MS).toISOString().slice(11, 16);

/** When the present quiet hours end, or null outside them. `minutesEastAt` gives the phone's UTC offset. */
export function quietUntil(
  { quietStart, quietEnd }: QuietHours,
  nowMs: number,
  minutesEastAt: (timeMs: number) => number,
): number | null {
  if (!quietStart || !quietEnd) return null;
  const start = minuteOfDay(quietStart);
  const length = wrapDay(minuteOfDay(quietEnd) - start);
  const elapsed = wrapDay(Math.floor(nowMs / MINUTE_MS) + minutesEastAt(nowMs) - start);
  if (elapsed >= length) return null;

  const minute = floorTo(nowMs, MINUTE_MS);
  const end = minute + (length - elapsed) * MINUTE_MS;
  // When clocks go forward in between, the end comes sooner. Too soon is harmless, as the caller asks again.
  const skippedMs = Math.max(0, minutesEastAt(end) - minutesEastAt(nowMs)) * MINUTE_MS;
  return Math.max(end - skippedMs, minute + MINUTE_MS);
}
