import { LRUCache } from 'lru-cache';
import moment from 'moment-timezone';
import type { Moon, Sky } from '@/core/forecast/snapshot';
import { moonOn, sunOn } from '@/core/forecast/sun-and-moon';
import type { Coordinates } from '@/core/geo';
import { DAY_MS, floorTo, MINUTE_MS, toIso } from '@/core/time';
import type { Span } from './series';

export interface CalendarDay extends Span {
  date: string;
  sky: Sky;
}

const MOON_CELL_DEG = 0.5;
const MOON_BYTES = 400;
const moons = new LRUCache<string, Moon>({ maxSize: 16 * 2 ** 20, sizeCalculation: () => MOON_BYTES });

/** A week of moonrises costs as much as the blend, so neighbours share them, to within about two minutes. */
function moonNear(point: Coordinates, { startMs, endMs }: Span, utcOffsetMin: number): Moon {
  const lat = floorTo(point.lat, MOON_CELL_DEG) + MOON_CELL_DEG / 2;
  const lon = floorTo(point.lon, MOON_CELL_DEG) + MOON_CELL_DEG / 2;
  const key = `${lat},${lon},${startMs}`;
  const moon = moons.get(key) ?? moonOn({ lat, lon }, startMs, endMs, utcOffsetMin);
  moons.set(key, moon);
  return moon;
}

/** Days at a place from today on, cut by moment-timezone's rules, which are newer than Node's. */
export function calendarDays(
  point: Coordinates,
  timeZone: string,
  nowMs: number,
  count: number,
): CalendarDay[] {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new Error(`The time zone ${timeZone} is unknown: update moment-timezone`);
  // A zone counts its minutes westward, and `parse` takes a wall-clock time written as if it were UTC.
  const todayOnWall = floorTo(nowMs - zone.utcOffset(nowMs) * MINUTE_MS, DAY_MS);
  const instantOf = (wallMs: number) => wallMs + zone.parse(wallMs) * MINUTE_MS;

  return Array.from({ length: count }, (_, index) => {
    const wallMs = todayOnWall + index * DAY_MS;
    const span = { startMs: instantOf(wallMs), endMs: instantOf(wallMs + DAY_MS) };
    const sun = sunOn(point, (span.startMs + span.endMs) / 2);
    const moon = moonNear(point, span, -zone.utcOffset(span.startMs));
    return { ...span, date: toIso(wallMs).slice(0, 10), sky: { ...sun, ...moon } };
  });
}
