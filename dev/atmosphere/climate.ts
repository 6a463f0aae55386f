import { toRadians } from '@/core/geo';
import { DAY_MS } from '@/core/time';
import type { Ground } from './ground';
import { bell } from './noise';

const YEAR_DAYS = 365.2425;
const JUNE_SOLSTICE_DAY = 171.5;
const WARMEST_DAY = 203;
const WARMEST_HOUR = 15;
const COOLING_C_PER_M = 0.0042;

const wave = (turns: number) => Math.cos(2 * Math.PI * (turns - Math.round(turns)));

const yearWave = (timeMs: number, peakDay: number) => wave((timeMs / DAY_MS - peakDay) / YEAR_DAYS);

const dayWave = (timeMs: number, lon: number, peakHour: number) =>
  wave(timeMs / DAY_MS + lon / 360 - peakHour / 24);

/** 1 in mid-afternoon and -1 before dawn, by the sun. */
export const afternoonAt = (timeMs: number, lon: number): number => dayWave(timeMs, lon, WARMEST_HOUR);

/** The sine of the sun's height: negative at night. */
export function sunHeightAt(timeMs: number, lat: number, lon: number): number {
  const declination = toRadians(23.44) * yearWave(timeMs, JUNE_SOLSTICE_DAY);
  return (
    Math.sin(toRadians(lat)) * Math.sin(declination) +
    Math.cos(toRadians(lat)) * Math.cos(declination) * dayWave(timeMs, lon, 12)
  );
}

/** The day's mean temperature that is usual for the place and the season. */
export function usualTempC(timeMs: number, lat: number, lon: number, ground: Ground): number {
  const poleward = Math.sin(toRadians(lat));
  const gulfStream = bell((lat - 61) / 15, (lon - 5) / 32);
  const yearMean = 27.3 - 45 * Math.abs(poleward * poleward * poleward) + 8.5 * gulfStream;
  const swing = poleward * (6.5 + 15 * ground.inland) * (1 - 0.35 * gulfStream);
  return (
    yearMean +
    swing * yearWave(timeMs, WARMEST_DAY) +
    3.5 * ground.arid -
    2.5 * ground.inland * Math.abs(poleward) -
    COOLING_C_PER_M * ground.elevationM
  );
}
