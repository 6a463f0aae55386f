import { KM_PER_DEGREE, toRadians, wrapLongitude } from '@/core/geo';
import { bell, globeNoise, noise, ramp } from './noise';

/** How fast lows, and the rain in them, travel east: about 38 km/h at 40° of latitude. */
export const DRIFT_DEG_PER_HOUR = 0.45;

/** Eleven lows on the first track leave no moment without one over the United States. */
const STORM_TRACKS = [
  { lat: 41.5, count: 11 },
  { lat: 59, count: 7 },
  { lat: -44, count: 8 },
  { lat: -62, count: 6 },
];
const REACH_DEG = 27;

export interface Low {
  lat: number;
  lon: number;
  /** About 0.6 to 1.1. */
  strength: number;
  /** The cosine and sine of the angle by which its fronts have swung round. */
  swing: [number, number];
}

/** What the fronts do to the air over a point. */
interface Fronts {
  /** Broad, gentle ascent, which gives steady rain: 0 to about 1. */
  lift: number;
  /** Readiness for showers and thunderstorms: 0 to about 1. */
  unrest: number;
  warmthC: number;
}

export function lowsAt(hours: number): Low[] {
  return STORM_TRACKS.flatMap(({ lat, count }) =>
    Array.from({ length: count }, (_, index): Low => {
      const wander = (trait: number) => noise(index * 7.3 + 0.4, lat + trait * 11.7, hours / 110 + index / 3);
      const angle = 0.55 * wander(3);
      return {
        lat: lat + 8 * wander(0),
        lon: wrapLongitude((360 * index) / count + lat + hours * DRIFT_DEG_PER_HOUR + 5 * wander(1)),
        strength: 0.88 + 0.28 * wander(2),
        swing: [Math.cos(angle), Math.sin(angle)],
      };
    }),
  );
}

/** Sea-level pressure: the planet's belts, slow highs and the lows. */
export function pressureAmong(lows: Low[], hours: number, lat: number, lon: number): number {
  const fromEquator = Math.abs(lat);
  const narrowing = Math.cos(toRadians(lat));
  const highs = globeNoise(lat, lon - hours * DRIFT_DEG_PER_HOUR, hours / 90, 16);
  let pressureMb =
    1009 +
    15 * bell((fromEquator - 37) / 20) +
    5 * ramp(fromEquator, 55, 85) +
    (0.6 + 6 * ramp(fromEquator, 10, 50)) * narrowing * highs;
  for (const low of lows) {
    if (Math.abs(lat - low.lat) > REACH_DEG) continue;
    const east = wrapLongitude(lon - low.lon) * narrowing;
    const north = lat - low.lat;
    pressureMb -= low.strength * (18 * bell(east / 7.5, north / 8.5) + 7 * bell(east / 3.4, north / 3.4));
  }
  return pressureMb;
}

/** The comma of each low: a cold front trailing to the equator, a warm front ahead and a head wrapped behind. */
export function frontsAmong(lows: Low[], hours: number, lat: number, lon: number): Fronts {
  const fronts = { lift: 0, unrest: 0, warmthC: 0 };
  const carried = lon - hours * DRIFT_DEG_PER_HOUR;
  const bendEastKm =
    120 * globeNoise(lat, carried, hours / 40, 32) + 45 * globeNoise(lat, carried, hours / 14, 128);
  const bendNorthKm = 110 * globeNoise(lat, carried, hours / 30 + 50, 64);
  const kmPerLon = KM_PER_DEGREE * Math.cos(toRadians(lat));

  for (const { lat: lowLat, lon: lowLon, strength, swing } of lows) {
    if (Math.abs(lat - lowLat) > REACH_DEG) continue;
    const eastKm = wrapLongitude(lon - lowLon) * kmPerLon + bendEastKm;
    if (Math.abs(eastKm) > REACH_DEG * KM_PER_DEGREE) continue;
    const polewardKm = (lat - lowLat) * Math.sign(lowLat) * KM_PER_DEGREE + bendNorthKm;
    const x = eastKm * swing[0] + polewardKm * swing[1];
    const y = polewardKm * swing[0] - eastKm * swing[1];

    const aheadKm = x - (150 - 0.3 * y - (y * y) / 1900);
    const alongFront = ramp(y, 160, -120) * ramp(y, -1750, -850);
    const coldFront = alongFront * bell((aheadKm + 60) / 145);
    const warmFront = bell((x - 380) / 470, (y - 170 + 0.28 * (x - 380)) / 230);
    const head = bell((x + 170) / 330, (y - 210 - 0.5 * (x + 170)) / 170);
    fronts.lift += strength * (0.8 * coldFront + 0.95 * warmFront + 0.8 * head);

    const squallLine = alongFront * bell((aheadKm - 15) / 42);
    const warmSector = bell((aheadKm - 290) / 240, (y + 620) / 480);
    const coldPool = bell((x + 480) / 380, (y + 180) / 330);
    fronts.unrest += strength * (1.15 * squallLine + 0.72 * warmSector + 0.42 * coldPool);

    const sharpnessKm = 70 + 330 * (1 - alongFront);
    const side = aheadKm / Math.sqrt(aheadKm * aheadKm + sharpnessKm * sharpnessKm);
    fronts.warmthC += strength * (6.5 * side * bell(x / 950, (y + 450) / 800) - 2.5 * head);
  }
  return fronts;
}
