import { getMoonIllumination, getMoonTimes, getPosition, getTimes } from 'suncalc';
import type { Coordinates } from '@/core/geo';
import { MOON_PHASES, type Sky } from './snapshot';

/** The apparent height of the sun's centre when its upper edge meets the horizon. */
const SUNRISE_ALTITUDE_DEG = -0.35;

export const isSunUp = ({ lat, lon }: Coordinates, timeMs: number): boolean =>
  getPosition(new Date(timeMs), lat, lon).altitude > SUNRISE_ALTITUDE_DEG;

const isoOrNull = (date: Date | null | undefined) => date?.toISOString() ?? null;

/** New, full and the quarters name only the day on which they happen. */
function moonPhaseOf(startMs: number, endMs: number): Sky['moonPhase'] {
  const quarterAt = (timeMs: number) => Math.floor(getMoonIllumination(new Date(timeMs)).phase * 4) % 4;
  const quarter = quarterAt(endMs);
  return MOON_PHASES[2 * quarter + (quarter === quarterAt(startMs) ? 1 : 0)] ?? 'New moon';
}

/** The sun and the moon on one calendar day at a place. */
export function skyOn(
  { lat, lon }: Coordinates,
  { startMs, endMs, utcOffsetMin }: { startMs: number; endMs: number; utcOffsetMin: number },
): Sky {
  const midday = new Date((startMs + endMs) / 2);
  // By the solar day, so that a sunset after midnight stays with its sunrise.
  const sun = getTimes(midday, lat, lon);
  const moon = getMoonTimes(midday, lat, lon, utcOffsetMin);
  const { fraction, phase, waxing } = getMoonIllumination(midday);
  return {
    dawn: isoOrNull(sun.dawn),
    sunrise: isoOrNull(sun.sunrise),
    solarNoon: sun.solarNoon.toISOString(),
    sunset: isoOrNull(sun.sunset),
    dusk: isoOrNull(sun.dusk),
    polar: (sun.alwaysUp && 'day') || (sun.alwaysDown && 'night') || null,
    moonrise: isoOrNull(moon.rise),
    moonset: isoOrNull(moon.set),
    moonPhase: moonPhaseOf(startMs, endMs),
    moonIllum: Math.round(fraction * 100),
    moonCycle: Math.floor(phase * 1000) / 1000,
    moonLitSide: waxing === lat >= 0 ? 'right' : 'left',
  };
}
