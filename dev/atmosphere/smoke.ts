import { KM_PER_DEGREE, toRadians, type Coordinates } from '@/core/geo';
import { lerp } from '@/core/numbers';
import { lowsAt } from './lows';
import { bell, globeNoise, ramp } from './noise';
import { flowAmong } from './wind';

export interface BurningFire extends Coordinates {
  id: string;
  name: string;
  /** The state's postal code. */
  state: string;
  acres: number;
}

export const FIRES: readonly BurningFire[] = [
  { id: 'granite-creek', name: 'Granite Creek', state: 'CA', lat: 39.86, lon: -121.12, acres: 84_300 },
  { id: 'sawtooth-ridge', name: 'Sawtooth Ridge', state: 'CA', lat: 34.42, lon: -118.05, acres: 12_650 },
  { id: 'cinder-butte', name: 'Cinder Butte', state: 'OR', lat: 43.72, lon: -121.98, acres: 41_900 },
  { id: 'elk-hollow', name: 'Elk Hollow', state: 'CO', lat: 39.98, lon: -105.74, acres: 6_420 },
];

const REACH_KM = 1100;
const WESTERLY_ALOFT_KPH = 22;

/** A plume heads with the present wind near its fire, and with the earlier wind further out. Radians from east. */
export interface Plume {
  fire: BurningFire;
  nearHeading: number;
  farHeading: number;
}

export function plumesAt(hours: number): Plume[] {
  const [near, far] = [2, 14].map((hoursAgo) => {
    const lows = lowsAt(hours - hoursAgo);
    return FIRES.map(({ lat, lon }) => {
      const { eastKph, northKph } = flowAmong(lows, hours - hoursAgo, lat, lon, 1);
      return Math.atan2(northKph, Math.max(4, eastKph + WESTERLY_ALOFT_KPH));
    });
  });
  return FIRES.map((fire, index) => ({ fire, nearHeading: near![index]!, farHeading: far![index]! }));
}

export const withinReachOfSmoke = (lat: number, lon: number): boolean =>
  lat > 24 && lat < 54 && lon > -137 && lon < -91;

/** Smoke near the ground, in µg/m³. */
export function smokeFrom(plumes: Plume[], hours: number, lat: number, lon: number): number {
  const kmPerLon = KM_PER_DEGREE * Math.cos(toRadians(lat));
  const carried = lon - hours * 0.25;
  const meander = 0.3 * globeNoise(lat, carried, hours / 16, 128);
  let density = 0;
  for (const { fire, nearHeading, farHeading } of plumes) {
    const x = (lon - fire.lon) * kmPerLon;
    const y = (lat - fire.lat) * KM_PER_DEGREE;
    const km = Math.sqrt(x * x + y * y);
    if (km > REACH_KM) continue;
    const heading = lerp(nearHeading, farHeading, ramp(km, 0, 700)) + meander * ramp(km, 0, 150);
    const asideKm = km * (Math.atan2(y, x) - heading);
    const widthKm = 13 + 0.2 * km;
    density += ((Math.sqrt(fire.acres) * 17) / widthKm) * bell(asideKm / widthKm) * ramp(km, REACH_KM, 150);
  }
  if (density === 0) return 0;
  const billows =
    0.6 * globeNoise(lat, carried, hours / 8, 256) + 0.4 * globeNoise(lat, carried, hours / 4, 1024);
  return density * Math.exp(billows);
}
