import { KM_PER_DEGREE, toRadians, wrapLongitude, type Coordinates } from '@/core/geo';
import { lerp } from '@/core/numbers';
import { KPH_PER_KNOT } from '@/core/units/factors';
import { bell, noise, ramp } from './noise';
import type { Scenario } from './scenario';
import type { Flow } from './wind';

export interface Hurricane extends Coordinates {
  /** The highest sustained wind. */
  windKt: number;
  pressureMb: number;
}

/** What the hurricane adds to the air over a point. */
interface Vortex {
  /** From the eye. */
  eastKm: number;
  northKm: number;
  km: number;
  /** 1 where it has swept all other weather away. */
  reign: number;
  /** 0 to 1. */
  cloud: number;
  rainMmHr: number;
}

const LOOP_HOURS = 14 * 24;
const TURN_HOURS = 14;
const EYEWALL_KM = 38;
export const HURRICANE_REACH_KM = 800;
const AMBIENT_MB = 1015;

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
  const northKm = (lat - hurricane.lat) * KM_PER_DEGREE;
  if (Math.abs(northKm) > HURRICANE_REACH_KM) return null;
  const eastKm = wrapLongitude(lon - hurricane.lon) * KM_PER_DEGREE * Math.cos(toRadians(lat));
  const km = Math.max(0.1, Math.sqrt(eastKm * eastKm + northKm * northKm));
  if (km > HURRICANE_REACH_KM) return null;

  // The texture turns with the storm, and is drawn out along its spiral.
  const angle =
    Math.atan2(northKm, eastKm) - 2 * Math.PI * (hours / TURN_HOURS - Math.floor(hours / TURN_HOURS));
  const winding = Math.log(km / EYEWALL_KM + 0.4);
  const u = km * Math.cos(angle + 0.8 * winding);
  const v = km * Math.sin(angle + 0.8 * winding);
  const broad = noise(u / 150, v / 150, hours / 9);
  const texture =
    0.5 * broad + 0.42 * noise(u / 48, v / 48, hours / 4) + 0.26 * noise(u / 18, v / 18, hours / 2);
  const bands = 0.5 + 0.5 * Math.cos(3 * (angle + 2.7 * winding) + 2.2 * broad);
  const lopsided = 0.8 + (0.16 * (eastKm + northKm)) / km;
  const outsideEye = ramp(km, EYEWALL_KM * 0.35, EYEWALL_KM * 0.8);
  const vigour =
    0.38 * bell((km - EYEWALL_KM) / 20) +
    0.66 * ramp(km, 440, 0) +
    0.62 * bands * lopsided * ramp(km, 0, 280) * ramp(km, 740, 300) +
    0.36 * texture * ramp(km, 750, 450);
  const excess = vigour * outsideEye - 0.24;
  const power = Math.min(1.2, 0.25 + hurricane.windKt / 130);
  return {
    eastKm,
    northKm,
    km,
    reign: ramp(km, HURRICANE_REACH_KM, 380),
    cloud: outsideEye * ramp(vigour, 0.02, 0.42),
    rainMmHr: excess > 0 ? Math.min(90, 0.35 * power * Math.expm1(5.6 * excess)) : 0,
  };
}

/** The flow near the hurricane: Holland's pressure profile, and winds that spiral inward. */
export function flowWithin(vortex: Vortex, hurricane: Hurricane, outside: Flow): Flow {
  const { eastKm, northKm, km, reign } = vortex;
  const fade = ramp(km, HURRICANE_REACH_KM, 250);
  const profile = km < EYEWALL_KM ? (km / EYEWALL_KM) ** 1.5 : (EYEWALL_KM / km) ** 0.58;
  const speedKph = hurricane.windKt * KPH_PER_KNOT * profile * fade;
  const depth = fade * (1 - Math.exp(-((EYEWALL_KM / km) ** 1.15)));
  return {
    pressureMb: lerp(outside.pressureMb, hurricane.pressureMb, depth),
    eastKph: outside.eastKph * (1 - reign) - (speedKph * (0.94 * northKm + 0.34 * eastKm)) / km,
    northKph: outside.northKph * (1 - reign) + (speedKph * (0.94 * eastKm - 0.34 * northKm)) / km,
  };
}
