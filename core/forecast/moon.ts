import { getMoonIllumination, getMoonPosition } from 'suncalc';
import { EARTH_RADIUS_KM, KM_PER_DEGREE, kmBetween, toDegrees, type Coordinates } from '@/core/geo';
import { floorTo, MINUTE_MS, SECOND_MS, toIso } from '@/core/time';
import { MOON_PHASES, type Moon } from './snapshot';

/** What is true of the moon for everyone at one time. */
interface Ephemeris {
  overhead: Coordinates;
  /** Within this distance of `overhead`, the moon is up. */
  horizonKm: number;
  cycle: number;
  litShare: number;
}

const REFRACTION_DEG = 34 / 60;
/** Every time zone's midnight falls on such a step. */
const STEP_MS = 15 * MINUTE_MS;
/** The point beneath the moon moves less than this in a step. */
const MOST_KM_A_STEP = 420;
const MOST_REMEMBERED = 4000;
const ephemerides = new Map<number, Ephemeris>();

function workOutEphemeris(date: Date): Ephemeris {
  // Azimuths are free of refraction and parallax: from the pole one gives the longitude that the moon
  // stands over, and from the equator a quarter turn west of there, the latitude.
  const { azimuth, distance } = getMoonPosition(date, 90, 0);
  const lon = 180 - azimuth;
  const lat = 90 - getMoonPosition(date, 0, lon - 90).azimuth;
  // Meeus's altitude of moonrise: 0.7275 of the parallax, less refraction.
  const risesAtDeg = 0.7275 * toDegrees(Math.asin(EARTH_RADIUS_KM / distance)) - REFRACTION_DEG;
  const { phase, fraction } = getMoonIllumination(date);
  return {
    overhead: { lat, lon },
    horizonKm: (90 - risesAtDeg) * KM_PER_DEGREE,
    cycle: phase,
    litShare: fraction,
  };
}

/** Shared by all places, since SunCalc's own moonrises for one week cost more than blending the forecast. */
function ephemerisAt(timeMs: number): Ephemeris {
  let ephemeris = ephemerides.get(timeMs / STEP_MS);
  if (!ephemeris) {
    if (ephemerides.size >= MOST_REMEMBERED) ephemerides.clear();
    ephemeris = workOutEphemeris(new Date(timeMs));
    ephemerides.set(timeMs / STEP_MS, ephemeris);
  }
  return ephemeris;
}

/** Positive while the moon is up. */
function clearanceKm(point: Coordinates, timeMs: number): number {
  const { overhead, horizonKm } = ephemerisAt(timeMs);
  return horizonKm - kmBetween(point, overhead);
}

function crossings(point: Coordinates, startMs: number, endMs: number) {
  const found: Pick<Moon, 'moonrise' | 'moonset'> = { moonrise: null, moonset: null };
  let before = clearanceKm(point, startMs);
  for (let timeMs = startMs, steps = 1; timeMs < endMs; timeMs += steps * STEP_MS) {
    steps = Math.floor(Math.abs(before) / MOST_KM_A_STEP) || 1;
    const after = clearanceKm(point, timeMs + steps * STEP_MS);
    if (before > 0 !== after > 0) {
      const crossedAt = timeMs + (STEP_MS * before) / (before - after);
      found[after > 0 ? 'moonrise' : 'moonset'] ??= toIso(floorTo(crossedAt, SECOND_MS));
    }
    before = after;
  }
  return found;
}

const quarterAt = (timeMs: number) => Math.floor(ephemerisAt(timeMs).cycle * 4) % 4;

/** The moon on one calendar day at a place. New, full and the quarters name only the day on which they happen. */
export function moonOn(point: Coordinates, startMs: number, endMs: number): Moon {
  const { cycle, litShare } = ephemerisAt((startMs + endMs) / 2);
  const quarter = quarterAt(endMs);
  const isWaxing = cycle < 0.5;
  return {
    ...crossings(point, startMs, endMs),
    moonPhase: MOON_PHASES[2 * quarter + (quarter === quarterAt(startMs) ? 1 : 0)] ?? 'New moon',
    moonIllum: Math.round(litShare * 100),
    moonCycle: Math.floor(cycle * 1000) / 1000,
    moonLitSide: isWaxing === point.lat >= 0 ? 'right' : 'left',
  };
}
