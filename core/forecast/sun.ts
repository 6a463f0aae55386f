import { getPosition, getTimes } from 'suncalc';
import type { Coordinates } from '@/core/geo';
import type { Sun } from './snapshot';

/** The apparent height of the sun's centre when its upper edge meets the horizon. */
const SUNRISE_ALTITUDE_DEG = -0.35;

export const isSunUp = ({ lat, lon }: Coordinates, timeMs: number): boolean =>
  getPosition(new Date(timeMs), lat, lon).altitude > SUNRISE_ALTITUDE_DEG;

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
