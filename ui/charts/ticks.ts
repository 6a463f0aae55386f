import type { TimeSpan } from '@/core/cards/series';
import { formatDate, formatHour, formatWeekday } from '@/core/format/time';
import { localDate, localTime } from '@/core/format/zone';
import { roundTo } from '@/core/numbers';
import { DAY_MS, floorTo, HOUR_MS, MINUTE_MS } from '@/core/time';
import type { Units } from '@/core/units/units';

/** Round values that reach from at or under `low` to at or over `high`, in at most `mostSteps` steps. */
export function valueTicks(low: number, high: number, mostSteps: number): number[] {
  const top = high > low ? high : low + 1;
  const magnitude = 10 ** Math.floor(Math.log10((top - low) / mostSteps));
  const ticksEvery = (step: number) => {
    const [first, last] = [Math.floor(low / step + 1e-9), Math.ceil(top / step - 1e-9)];
    return Array.from({ length: last - first + 1 }, (_, index) => roundTo((first + index) * step, 6));
  };
  const multiples = magnitude >= 10 ? [1, 2, 2.5, 3, 5, 10] : [1, 2, 3, 4, 5, 6, 10];
  const candidates = multiples.map((multiple) => ticksEvery(multiple * magnitude));
  return candidates.find((ticks) => ticks.length <= mostSteps + 1) ?? ticksEvery(20 * magnitude);
}

interface TimeTick {
  timeMs: number;
  /** Where the label is centred: on the hour, or in the middle of the day. */
  labelMs: number;
  label: string;
}

const STEP_MINUTES = [15, 30, 60, 120, 180, 360, 480, 720];
const DAYS_FROM_MS = 40 * HOUR_MS;
const DATES_FROM_MS = 10 * DAY_MS;

function midnightBefore(timeMs: number, zone: string): number {
  const { hour, minute } = localTime(timeMs, zone);
  return floorTo(timeMs, MINUTE_MS) - hour * HOUR_MS - minute * MINUTE_MS;
}

function dateTicks({ fromMs, toMs }: TimeSpan, zone: string, mostLabels: number): TimeTick[] {
  const stepMs = Math.ceil((toMs - fromMs) / DAY_MS / Math.max(1, mostLabels)) * DAY_MS;
  const firstNoonMs = midnightBefore(fromMs, zone) + 1.5 * DAY_MS;
  return Array.from({ length: Math.ceil((toMs - firstNoonMs) / stepMs) }, (_, index) => {
    const timeMs = firstNoonMs + index * stepMs;
    return { timeMs, labelMs: timeMs, label: formatDate(localDate(timeMs, zone)) };
  });
}

/** Round times on the place's clock; over days, its weekdays; over weeks, its dates. */
export function timeTicks(
  { fromMs, toMs }: TimeSpan,
  zone: string,
  units: Units,
  mostLabels: number,
): TimeTick[] {
  const spanMs = toMs - fromMs;
  if (spanMs >= DATES_FROM_MS) return dateTicks({ fromMs, toMs }, zone, mostLabels);
  const byDay = spanMs >= DAYS_FROM_MS;
  const stepMinutes = STEP_MINUTES.find((step) => spanMs / (step * MINUTE_MS) <= mostLabels) ?? 720;
  const weekdayLetters = spanMs / DAY_MS <= mostLabels * 1.8 ? 3 : 1;

  const ticks: TimeTick[] = [];
  const midnightMs = midnightBefore(fromMs, zone);
  for (let timeMs = midnightMs; timeMs <= toMs; timeMs += Math.min(stepMinutes * MINUTE_MS, HOUR_MS)) {
    const { date, hour, minute } = localTime(timeMs, zone);
    // Where the clocks change at midnight, a day can start at one o'clock.
    if (byDay && date !== localDate(timeMs - HOUR_MS, zone)) {
      ticks.push({
        timeMs,
        labelMs: timeMs + DAY_MS / 2,
        label: formatWeekday(date).slice(0, weekdayLetters),
      });
    } else if (!byDay && timeMs >= fromMs && (hour * 60 + minute) % stepMinutes === 0) {
      ticks.push({ timeMs, labelMs: timeMs, label: formatHour(timeMs, zone, units) });
    }
  }
  return ticks;
}
