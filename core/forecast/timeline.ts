import { roundTo } from '@/core/numbers';
import { HOUR_MS, MINUTE_MS, toIso } from '@/core/time';
import { between, byMetric, tidy } from './metrics';
import { codeByRadar } from './radar-sky';
import type { Current, Day, ForecastSnapshot, Hour, HourColumns } from './snapshot';

export type TimedHour = Hour & { timeMs: number };

/** For this long a snapshot's own "now" stands, with its station and its radar-fed sky. */
const CURRENT_STANDS_MS = 15 * MINUTE_MS;

export function hourOfColumns(columns: HourColumns, index: number): Hour {
  return {
    time: toIso(Date.parse(columns.startsAt) + index * HOUR_MS),
    ...byMetric((metric) => columns[metric][index] ?? null),
    condCode: columns.condCode[index] ?? null,
    isDay: columns.isDay[index] === 1,
  };
}

const unpacked = new WeakMap<HourColumns, TimedHour[]>();

/** Every hour that the snapshot holds. The same snapshot always gives the same array. */
export function hoursOf({ week }: Pick<ForecastSnapshot, 'week'>): TimedHour[] {
  let hours = unpacked.get(week);
  if (!hours) {
    const startMs = Date.parse(week.startsAt);
    hours = week.isDay.map((_, index) => ({
      ...hourOfColumns(week, index),
      timeMs: startMs + index * HOUR_MS,
    }));
    unpacked.set(week, hours);
  }
  return hours;
}

/** From the hour under way; fewer than `count` when the snapshot runs out. */
export const hoursFrom = (snapshot: ForecastSnapshot, nowMs: number, count = 24): TimedHour[] =>
  hoursOf(snapshot)
    .filter(({ timeMs }) => timeMs + HOUR_MS > nowMs)
    .slice(0, count);

/** The hours that start within a day: 23 or 25 when the clocks change. */
export function hoursOfDay(snapshot: ForecastSnapshot, day: Day): TimedHour[] {
  const [startMs, endMs] = [Date.parse(day.startsAt), Date.parse(day.endsAt)];
  return hoursOf(snapshot).filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs);
}

/** Today at the place, and the days after it. */
export const daysFrom = (snapshot: ForecastSnapshot, nowMs: number): Day[] =>
  snapshot.daily.filter((day) => Date.parse(day.endsAt) > nowMs);

function isDaylight(
  snapshot: ForecastSnapshot,
  hour: Pick<TimedHour, 'timeMs' | 'isDay'>,
  nowMs: number,
): boolean {
  const hasPassed = (event: string | null) =>
    event !== null && Date.parse(event) > hour.timeMs && Date.parse(event) <= nowMs;
  if (snapshot.daily.some(({ sunset }) => hasPassed(sunset))) return false;
  return snapshot.daily.some(({ sunrise }) => hasPassed(sunrise)) || hour.isDay;
}

function betweenHours(snapshot: ForecastSnapshot, nowMs: number): Current | null {
  const madeAtMs = Date.parse(snapshot.current.time);
  const hours = hoursOf(snapshot);
  const index = Math.floor((nowMs - Date.parse(snapshot.week.startsAt)) / HOUR_MS);
  const [hour, next] = [hours[index], hours[index + 1]];
  if (!hour) return null;

  const from = madeAtMs > hour.timeMs ? { ...snapshot.current, timeMs: madeAtMs } : hour;
  const share = (nowMs - from.timeMs) / (hour.timeMs + HOUR_MS - from.timeMs);
  const earlierMb = hours[index - 3]?.pressureMb ?? null;
  return {
    time: toIso(nowMs),
    ...byMetric((metric) => tidy(metric, between(metric, from[metric], next?.[metric] ?? null, share))),
    condCode: hour.condCode,
    isDay: isDaylight(snapshot, hour, nowMs),
    pressureTrendMb:
      hour.pressureMb === null || earlierMb === null ? null : roundTo(hour.pressureMb - earlierMb, 1),
    basis: 'modelled',
    station: null,
  };
}

/** "Now" from a snapshot of any age: what it forecast for this minute. Null once it has run out. */
export function currentAt(snapshot: ForecastSnapshot, nowMs: number): Current | null {
  const ageMs = nowMs - Date.parse(snapshot.current.time);
  if (ageMs < MINUTE_MS) return snapshot.current;
  const moment = ageMs < CURRENT_STANDS_MS ? snapshot.current : betweenHours(snapshot, nowMs);
  if (!moment) return null;
  const isDay = isDaylight(snapshot, { timeMs: Date.parse(moment.time), isDay: moment.isDay }, nowMs);
  return { ...moment, isDay, condCode: codeByRadar(snapshot, moment, nowMs) };
}

/** What screens and widgets show at `nowMs`, however long ago the snapshot was fetched. */
export const weatherAt = (snapshot: ForecastSnapshot, nowMs: number) => ({
  current: currentAt(snapshot, nowMs),
  hourly: hoursFrom(snapshot, nowMs),
  daily: daysFrom(snapshot, nowMs),
});
export type WeatherAt = ReturnType<typeof weatherAt>;
