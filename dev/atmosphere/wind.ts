import { KM_PER_DEGREE, toRadians } from '@/core/geo';
import { pressureAmong, type Low } from './lows';

export interface Flow {
  pressureMb: number;
  eastKph: number;
  northKph: number;
}

const STEP_DEG = 0.25;
const AIR_KG_M3 = 1.2;
const EARTH_SPIN_PER_S = 7.292e-5;

/** The pressure, and the surface wind at which its gradient, the Earth's spin and friction balance. */
export function flowAmong(lows: Low[], hours: number, lat: number, lon: number, land: number): Flow {
  const here = pressureAmong(lows, hours, lat, lon);
  const pushPerMb = -100 / (AIR_KG_M3 * STEP_DEG * KM_PER_DEGREE * 1000);
  const narrowing = Math.max(0.1, Math.cos(toRadians(lat)));
  const pushEast = (pushPerMb * (pressureAmong(lows, hours, lat, lon + STEP_DEG) - here)) / narrowing;
  const pushNorth = pushPerMb * (pressureAmong(lows, hours, lat + STEP_DEG, lon) - here);

  const spin = 2 * EARTH_SPIN_PER_S * Math.sin(toRadians(lat));
  const friction = (2.5 + 3 * land) * 1e-5;
  const toSurfaceKph = (3.6 * (0.68 - 0.26 * land)) / (spin * spin + friction * friction);
  return {
    pressureMb: here,
    eastKph: toSurfaceKph * (friction * pushEast + spin * pushNorth),
    northKph: toSurfaceKph * (friction * pushNorth - spin * pushEast),
  };
}
