import { isLocated, NEARBY_FIRES_KM, type FireReach, type NearbyFire } from '@/core/fires/fire';
import { isLargeWildfire } from '@/core/fires/notable';
import type { FireOutlines, FireOverlay } from '@/core/fires/overlay';
import { reachOf } from '@/core/fires/reach';
import { KM_PER_DEGREE, kmBetween, wrapLongitude, type Coordinates } from '@/core/geo';
import { clamp, roundTo } from '@/core/numbers';
import type { Bounds, Polygons } from '@/core/shapes';
import { boundsOfPolygons } from '@/server/geometry/polygons';
import { simplifyOutline } from '@/server/sources/outlines';
import { summaryOf } from './record';
import type { Incident } from './source';
import type { FireRecord } from './tables';

export interface ActiveFire extends FireRecord {
  incident: Incident & Coordinates;
  bounds: Bounds;
  reachFrom(place: Coordinates): FireReach;
  /** Its perimeter on a wide map. */
  outline: Polygons | null;
}

/** About a pixel at zoom 6, after which the map asks for full detail. */
const OVERVIEW_TOLERANCE_DEG = 0.008;
const MOST_NEARBY = 8;

/** A fire made ready to be drawn and measured from. Null unless it is active and has a position. */
export function prepareFire(record: FireRecord): ActiveFire | null {
  const { active, incident, perimeter } = record;
  if (!active || !isLocated(incident)) return null;
  let reachFrom: ActiveFire['reachFrom'] | undefined;
  return {
    ...record,
    incident,
    bounds: boundsOfPolygons(perimeter?.geometry.coordinates ?? [[[[incident.lon, incident.lat]]]]),
    reachFrom: (place) => (reachFrom ??= reachOf({ ...incident, perimeter }))(place),
    outline: perimeter && simplifyOutline(perimeter.geometry, OVERVIEW_TOLERANCE_DEG),
  };
}

/** A cheap first test, which spares most places the walk round a fire's perimeter. */
function isBoxWithin([west, south, east, north]: Bounds, km: number, place: Coordinates): boolean {
  const lat = clamp(place.lat, south, north);
  if (Math.abs(place.lat - lat) * KM_PER_DEGREE > km) return false;
  return kmBetween(place, { lat, lon: clamp(west + wrapLongitude(place.lon - west), west, east) }) <= km;
}

export const isWithin = (fire: ActiveFire, km: number, place: Coordinates): boolean =>
  isBoxWithin(fire.bounds, km, place) && fire.reachFrom(place).distanceKm <= km;

export const overviewOf = (fires: ActiveFire[]): Omit<FireOverlay, 'checkedAt'> => ({
  fires: fires.map(({ incident: { id, name, kind, acres, lat, lon } }) => ({
    id,
    name,
    kind,
    acres,
    lat: roundTo(lat, 4),
    lon: roundTo(lon, 4),
  })),
  perimeters: fires.flatMap(({ id, outline }) => (outline?.coordinates.length ? { id, outline } : [])),
});

export const perimetersWithin = (fires: ActiveFire[], [west, south, east, north]: Bounds): FireOutlines =>
  fires
    .filter(
      ({ bounds }) => bounds[0] <= east && bounds[2] >= west && bounds[1] <= north && bounds[3] >= south,
    )
    .flatMap(({ id, perimeter }) => (perimeter ? { id, outline: perimeter.geometry } : []));

/**
 * The nearest fires, the nearest large wildfires (which a city's many small calls would crowd out),
 * and those asked for by id however far they are.
 */
export function firesNear(fires: ActiveFire[], place: Coordinates, alsoIds: string[]): NearbyFire[] {
  const measured = fires
    .filter(({ id, bounds }) => alsoIds.includes(id) || isBoxWithin(bounds, NEARBY_FIRES_KM, place))
    .map((fire) => ({ fire, reach: fire.reachFrom(place) }))
    .sort((a, b) => a.reach.distanceKm - b.reach.distanceKm);
  const near = measured.filter(({ reach }) => reach.distanceKm <= NEARBY_FIRES_KM);
  const large = near.filter(({ fire }) => isLargeWildfire(summaryOf(fire)));
  const chosen = new Set([...near.slice(0, MOST_NEARBY), ...large.slice(0, MOST_NEARBY)]);
  return measured
    .filter((each) => chosen.has(each) || alsoIds.includes(each.fire.id))
    .map(({ fire, reach }) => ({ ...summaryOf(fire), ...reach }));
}
