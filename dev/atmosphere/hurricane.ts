import { KM_PER_DEGREE, toRadians, wrapLongitude, type Coordinates } from '@/core/geo';
import { bell, noise, ramp } from './noise';
import type { Scenario } from './scenario';

export interface Hurricane extends Coordinates {
  /** The highest sustained wind. */
  windKt: number;
  pressureMb: number;
}

/** What the hurricane adds to the air over a point. */
export interface Vortex {
  pressureMb: number;
  eastKph: number;
  northKph: number;
  /** 1 where it has swept all other weather away. */
  reign: number;
  /** 0 to 1. */
  cloud: number;
  rainMmHr: number;
}

const KPH_PER_KNOT = 1.852;
const LOOP_HOURS = 14 * 24;
const EYEWALL_KM = 38;
const REACH_KM = 950;
export const AMBIENT_MB = 1015;

/** It circles clockwise between the Bahamas, the Carolinas and Bermuda, so it always has a past and a future. */
export function hurricaneIn({ hurricaneWindKt, hurricaneShift }: Scenario, hours: number): Hurricane {
  const turn = (-2 * Math.PI * hours) / LOOP_HOURS;
  const windKt = hurricaneWindKt ?? 104 + 16 * Math.sin(3 * turn);
  return {
    lat: 28.6 + 3.9 * Math.sin(turn) + 1.1 * Math.cos(turn) + hurricaneShift.lat,
    lon: wrapLongitude(-72.4 + 5.4 * Math.cos(turn) + 0.6 * Math.sin(turn) + hurricaneShift.lon),
    windKt,
    // Atkinson and Holliday's relation of wind to pressure.
    pressureMb: AMBIENT_MB - (windKt / 6.7) ** (1 / 0.644),
  };
}

export function vortexOf(hurricane: Hurricane, hours: number, lat: number, lon: number): Vortex | null {
  const y = (lat - hurricane.lat) * KM_PER_DEGREE;
  if (Math.abs(y) > REACH_KM) return null;
  const x = wrapLongitude(lon - hurricane.lon) * KM_PER_DEGREE * Math.cos(toRadians(lat));
  const km = Math.max(0.1, Math.sqrt(x * x + y * y));
  if (km > REACH_KM) return null;

  const fade = ramp(km, REACH_KM, 250);
  const profile = km < EYEWALL_KM ? (km / EYEWALL_KM) ** 1.5 : (EYEWALL_KM / km) ** 0.58;
  const speedKph = hurricane.windKt * KPH_PER_KNOT * profile * fade;

  // The texture turns with the storm, and is drawn out along its spiral.
  const spiral = Math.atan2(y, x) - hours * 0.45 + 1.9 * Math.log(km / EYEWALL_KM + 0.4);
  const grain = spiral - 0.9 * Math.log(km / EYEWALL_KM + 0.4);
  const [u, v] = [km * Math.cos(grain), km * Math.sin(grain)];
  const broad = noise(u / 150, v / 150, hours / 9);
  const texture =
    0.5 * broad + 0.42 * noise(u / 48, v / 48, hours / 4) + 0.26 * noise(u / 18, v / 18, hours / 2);
  const bands = (0.5 + 0.5 * Math.cos(3 * spiral + 1.6 * broad)) * (0.8 + 0.2 * Math.cos(spiral));
  const outsideEye = ramp(km, EYEWALL_KM * 0.35, EYEWALL_KM * 0.8);
  const vigour =
    0.38 * bell((km - EYEWALL_KM) / 20) +
    0.62 * bell(km / 210) +
    0.72 * bands * ramp(km, 30, 170) * ramp(km, 680, 220) +
    0.3 * texture * ramp(km, 750, 450);
  const power = Math.min(1.2, 0.25 + hurricane.windKt / 130);

  return {
    pressureMb: (hurricane.pressureMb - AMBIENT_MB) * (1 - Math.exp(-((EYEWALL_KM / km) ** 1.15))) * fade,
    eastKph: (speedKph * (-0.94 * y - 0.34 * x)) / km,
    northKph: (speedKph * (0.94 * x - 0.34 * y)) / km,
    reign: ramp(km, REACH_KM, 480),
    cloud: outsideEye * ramp(vigour, 0.02, 0.42),
    rainMmHr: Math.min(90, 0.35 * power * Math.expm1(5.6 * Math.max(0, vigour * outsideEye - 0.24))),
  };
}
