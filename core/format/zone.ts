import { DAY_MS, floorTo, MINUTE_MS } from '@/core/time';

/** An IANA zone, or minutes east of UTC for a caller whose zone rules are newer than the runtime's. */
export type Zone = string | number;

export interface LocalTime {
  /** "2026-06-27" */
  date: string;
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
}

const MOST_REMEMBERED = 2000;
const formatters = new Map<string, Intl.DateTimeFormat>();
const dayOffsetsMs = new Map<string, number>();

function remember<T>(memory: Map<string, T>, key: string, make: () => T): T {
  const known = memory.get(key);
  if (known !== undefined) return known;
  if (memory.size >= MOST_REMEMBERED) memory.clear();
  const made = make();
  memory.set(key, made);
  return made;
}

/** Zones that some phones know only by an older name, or by another with the same clock. */
const OLDER_NAMES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** A phone that knows a zone by neither name keeps its own clock, which beats a screen that cannot open. */
function formatterFor(timeZone: string | undefined): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch (error) {
    if (timeZone === undefined) throw error;
    return formatterFor(OLDER_NAMES[timeZone]);
  }
}

function askOffsetMs(timeMs: number, timeZone: string): number {
  const formatter = remember(formatters, timeZone, () => formatterFor(timeZone));
  const fields = formatter.format(timeMs).match(/\d+/g) ?? [];
  const [month = NaN, day, year = NaN, hour = NaN, minute] = fields.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) - floorTo(timeMs, MINUTE_MS);
}

/** Intl is slow on a phone, so it is asked once a day, and for each time only when the clocks change. */
function offsetMs(timeMs: number, zone: Zone): number {
  if (typeof zone === 'number') return zone * MINUTE_MS;
  const onDay = (dayMs: number) => remember(dayOffsetsMs, zone + dayMs, () => askOffsetMs(dayMs, zone));
  const dayMs = floorTo(timeMs, DAY_MS);
  const atStart = onDay(dayMs);
  return atStart === onDay(dayMs + DAY_MS) ? atStart : askOffsetMs(timeMs, zone);
}

/** What clocks and calendars read in a zone. */
export function localTime(timeMs: number, zone: Zone): LocalTime {
  const wall = new Date(timeMs + offsetMs(timeMs, zone));
  return {
    date: wall.toISOString().slice(0, 10),
    weekday: wall.getUTCDay(),
    hour: wall.getUTCHours(),
    minute: wall.getUTCMinutes(),
  };
}

export const localDate = (timeMs: number, zone: Zone): string => localTime(timeMs, zone).date;

export const daysBetween = (fromDate: string, toDate: string): number =>
  (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
