import { getPosition, getTimes } from 'suncalc';
import type { Coordinates } from '@/core/geo';
import { HOUR_MS } from '@/core/time';
import type { Sun } from './snapshot';

/** The apparent height of the sun's centre when its upper edge meets the horizon. */
const SUNRISE_ALTITUDE_DEG = -0.35;

const MOST_DEG_AN_HOUR = 16;

/** Of its upper edge. */
export const sunHeightDeg = ({ lat, lon }: Coordinates, timeMs: number) =>
  getPosition(new Date(timeMs), lat, lon).altitude - SUNRISE_ALTITUDE_DEG;

export const isSunUp = (point: Coordinates, timeMs: number): boolean => sunHeightDeg(point, timeMs) > 0;

/** The same for many times in order. The sun is not looked for again until it could have reached the horizon. */
export function isSunUpAtEach(point: Coordinates, timesMs: number[]): boolean[] {
  let [clearance, holdsUntil] = [0, -Infinity];
  return timesMs.map((timeMs) => {
    if (timeMs >= holdsUntil) {
      clearance = sunHeightDeg(point, timeMs);
      holdsUntil = timeMs + (Math.abs(clearance) / MOST_DEG_AN_HOUR) * HOUR_MS;
    }
    return clearance > 0;
  });
}

const isoOrNull = (date: Date | null | undefined) => date?.toISOString() ?? null;

/** By the solar day around `middayMs`, so that a sunset after midnight stays with its sunrise. */
export function sunOn({ lat, lon }: Coordinates, middayMs: number): Sun {
  const sun = getTimes(new Date(middayMs), lat, lon);
  return {
    dawn: isoOrNull(sun.dawn),
    sunrise: isoOrNull(sun.sunrise),
    solarNoon: sun.solarNoon.toISOString(),
    sunset: isoOrNull(sun.sunset),
    dusk: isoOrNull(sun.dusk),
    polar: (sun.alwaysUp && 'day') || (sun.alwaysDown && 'night') || null,
  };
}
