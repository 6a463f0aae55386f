import type { Perimeter } from '@/core/fires/fire';
import { reachOf } from '@/core/fires/reach';
import { bearingBetween, KM_PER_DEGREE, toRadians, type Coordinates } from '@/core/geo';
import { roundTo } from '@/core/numbers';
import type { LonLat } from '@/core/shapes';
import { DAY_MS, floorTo, HOUR_MS, toIso } from '@/core/time';
import { noise } from '@/dev/atmosphere/noise';
import type { BurningFire } from '@/dev/atmosphere/smoke';
import type { Incident } from '@/server/fires/source';

export type SampleFire = Incident & Coordinates;

const KM2_PER_ACRE = 0.004047;
const CORNERS = 180;
/** Crews map only the larger fires. */
const MAPPED_FROM_ACRES = 300;

const DETAILS: Record<string, Partial<SampleFire>> = {
  'granite-creek': { county: 'Plumas', containedPct: 35, personnel: 2140, cause: 'Natural' },
  'sawtooth-ridge': { county: 'Los Angeles', containedPct: 60, personnel: 890, cause: 'Human' },
  'cinder-butte': { county: 'Deschutes', containedPct: 20, personnel: 1265, cause: 'Natural' },
  'elk-hollow': { county: 'Grand', containedPct: 15, personnel: 410, cause: 'Undetermined' },
  'quarry-road': { county: 'Larimer' },
  'pine-flat': { county: 'Jefferson', kind: 'prescribed' },
};

/** Too small for their smoke to show in the sample atmosphere. */
const SMALL_FIRES: BurningFire[] = [
  { id: 'quarry-road', name: 'Quarry Road', state: 'CO', lat: 40.62, lon: -105.31, acres: 38 },
  { id: 'pine-flat', name: 'Pine Flat RX', state: 'CO', lat: 39.36, lon: -105.33, acres: 120 },
];

export const newIncident = (fire: Omit<BurningFire, 'state'>, nowMs: number): SampleFire => ({
  kind: 'wildfire',
  containedPct: null,
  state: null,
  county: null,
  cause: null,
  personnel: null,
  discoveredAt: toIso(nowMs),
  updatedAt: toIso(nowMs),
  ...fire,
});

export const usualIncidents = (smoking: readonly BurningFire[], nowMs: number): SampleFire[] =>
  [...smoking, ...SMALL_FIRES].map((fire) => ({
    ...newIncident(fire, floorTo(nowMs - HOUR_MS, HOUR_MS)),
    ...DETAILS[fire.id],
    discoveredAt: toIso(floorTo(nowMs, HOUR_MS) - 6.3 * DAY_MS),
  }));

/** A fire as it was reported some days ago. */
export function asItWas(incident: SampleFire, daysAgo: number): SampleFire {
  if (daysAgo === 0) return incident;
  const { acres, containedPct, updatedAt } = incident;
  return {
    ...incident,
    acres: acres && Math.round(acres / (1 + Math.exp(daysAgo - 3.2))),
    containedPct: containedPct && Math.max(0, Math.round(containedPct * (1 - daysAgo / 4))),
    updatedAt: updatedAt && toIso(Date.parse(updatedAt) - daysAgo * DAY_MS),
  };
}

function stepFrom({ lat, lon }: Coordinates, bearingRad: number, km: number): Coordinates {
  const degrees = km / KM_PER_DEGREE;
  return {
    lat: roundTo(lat + degrees * Math.cos(bearingRad), 4),
    lon: roundTo(lon + (degrees * Math.sin(bearingRad)) / Math.cos(toRadians(lat)), 4),
  };
}

/** A ragged outline of about the fire's area, drawn out to the northeast of its origin. */
export function perimeterOf(incident: SampleFire): Perimeter | null {
  const { acres, name, updatedAt } = incident;
  if (acres === null || acres < MAPPED_FROM_ACRES) return null;
  const radiusKm = Math.sqrt((acres * KM2_PER_ACRE) / Math.PI);
  const ring = Array.from({ length: CORNERS + 1 }, (_, corner): LonLat => {
    const bearing = (2 * Math.PI * (corner % CORNERS)) / CORNERS;
    const rough = (scale: number) => noise(Math.sin(bearing) * scale, Math.cos(bearing) * scale, name.length);
    const stretch = 0.45 * Math.cos(bearing - 1) + 0.3 * rough(1.6) + 0.14 * rough(5) + 0.06 * rough(14);
    const { lat, lon } = stepFrom(incident, bearing, 0.9 * radiusKm * Math.exp(stretch));
    return [lon, lat];
  });
  return {
    geometry: { type: 'MultiPolygon', coordinates: [[ring]] },
    mappedAt: updatedAt,
    mappedAcres: acres,
  };
}

/** Slides a fire along the line from a place until its nearest edge is `km` away. */
export function movedTo(incident: SampleFire, place: Coordinates, km: number): SampleFire {
  const bearing = toRadians(bearingBetween(place, incident));
  let [moved, originKm] = [incident, km + 50];
  for (let tries = 0; tries < 8; tries++) {
    moved = { ...incident, ...stepFrom(place, bearing, originKm) };
    originKm += km - reachOf({ ...moved, perimeter: perimeterOf(moved) })(place).distanceKm;
  }
  return moved;
}
