import { getMoonIllumination, getMoonTimes, getPosition, getTimes } from 'suncalc';
import type { Coordinates } from '@/core/geo';
import { MOON_PHASES, type Moon, type Sun } from './snapshot';

/** The apparent height of the sun's centre when its upper edge meets the horizon. */
const SUNRISE_ALTITUDE_DEG = -0.35;

export const isSunUp = ({ lat, lon }: Coordinates, timeMs: number): boolean =>
  getPosition(new Date(timeMs), lat, lon).altitude > SUNRISE_ALTITUDE_DEG;

const isoOrNull = (date: Date | null | undefined) => date?.toISOString() ?? null;

/** New, full and the quarters name only the day on which they happen. */
function moonPhaseOf(startMs: number, endMs: number): Moon['moonPhase'] {
  const quarterAt = (timeMs: number) => Math.floor(getMoonIllumination(new Date(timeMs)).phase * 4) % 4;
  const quarter = quarterAt(endMs);
  return MOON_PHASES[2 * quarter + (quarter === quarterAt(startMs) ? 1 : 0)] ?? 'New moon';
}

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

/** The moon on one calendar day at a place. */
export function moonOn(
  { lat, lon }: Coordinates,
  startMs: number,
  endMs: number,
  utcOffsetMin: number,
): Moon {
  const midday = new Date((startMs + endMs) / 2);
  const { rise, set } = getMoonTimes(midday, lat, lon, utcOffsetMin);
  const { fraction, phase, waxing } = getMoonIllumination(midday);
  return {
    moonrise: isoOrNull(rise),
    moonset: isoOrNull(set),
    moonPhase: moonPhaseOf(startMs, endMs),
    moonIllum: Math.round(fraction * 100),
    moonCycle: Math.floor(phase * 1000) / 1000,
    moonLitSide: waxing === lat >= 0 ? 'right' : 'left',
  };
}
