import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time';
import type { Units } from '@/core/units/units';
import { daysBetween, localDate, localTime, type Zone } from './zone';

type ClockStyle = Pick<Units, 'clock'>;
type Length = 'short' | 'long';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "3:05 PM" or "15:05" */
export function formatTime(timeMs: number, zone: Zone, { clock }: ClockStyle): string {
  const { hour, minute } = localTime(timeMs, zone);
  return clock === '24h'
    ? `${twoDigits(hour)}:${twoDigits(minute)}`
    : `${hour % 12 || 12}:${twoDigits(minute)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "3 PM" or "15:00". In a half-hour zone the minutes stay: "9:30 AM". */
export const formatHour = (timeMs: number, zone: Zone, style: ClockStyle): string =>
  formatTime(timeMs, zone, style).replace(':00 ', ' ');

/** "Sat" or "Saturday", for a calendar date such as "2026-06-27". */
export function formatWeekday(date: string, length: Length = 'short'): string {
  const name = WEEKDAYS[new Date(date).getUTCDay()] ?? '';
  return length === 'short' ? name.slice(0, 3) : name;
}

/** "Jun 27" */
export function formatDate(date: string): string {
  const day = new Date(date);
  return `${MONTHS[day.getUTCMonth()]} ${day.getUTCDate()}`;
}

/** "Today" or the weekday. The long form also says "Yesterday" and "Tomorrow". */
export function formatDay(date: string, today: string, length: Length = 'short'): string {
  const daysAhead = daysBetween(today, date);
  if (daysAhead === 0) return 'Today';
  if (length === 'long' && Math.abs(daysAhead) === 1) return daysAhead > 0 ? 'Tomorrow' : 'Yesterday';
  return formatWeekday(date, length);
}

/** "3:05 PM" today, "Sat 3:05 PM" within six days, and "Jun 27, 3:05 PM" beyond. */
export function formatMoment(timeMs: number, nowMs: number, zone: Zone, style: ClockStyle): string {
  const time = formatTime(timeMs, zone, style);
  const date = localDate(timeMs, zone);
  const daysAway = Math.abs(daysBetween(localDate(nowMs, zone), date));
  if (daysAway === 0) return time;
  return daysAway < 7 ? `${formatWeekday(date)} ${time}` : `${formatDate(date)}, ${time}`;
}

/** "45 min", "9 h 32 min" */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(Math.abs(durationMs) / MINUTE_MS);
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "just now", "12 min ago", "3 h ago", "2 days ago" */
export function formatAge(thenMs: number, nowMs: number): string {
  const ageMs = nowMs - thenMs;
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${Math.floor(ageMs / DAY_MS)} days ago`;
}
