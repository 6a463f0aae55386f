import { isLocated } from '@/core/fires/fire';
import { fireTitle } from '@/core/fires/words';
import { KM_PER_DEGREE, kmBetween, toRadians } from '@/core/geo';
import { hasPremium, namePlaces } from '@/core/push/registration';
import { DAY_MS, HOUR_MS } from '@/core/time';
import { isWithin, type ActiveFire } from '@/server/fires/active-fires';
import type { FireRecord } from '@/server/fires/tables';
import type { Area } from '@/server/geometry/area';
import type { Device } from '@/server/push/directory';
import type { Notice } from '@/server/push/notice';
import { wordNearness } from './fire-hazard';
import { nearestFirst } from './hazard';
import { messageAbout } from './review';

const NEW_FOR_MS = DAY_MS;
const NEAR_KM = 25;
/** Big counties log dozens of calls a day that come to nothing, so a small or unsized fire must be closer. */
const SMALL_ACRES = 10;
const SMALL_NEAR_KM = 10;
/** One fire can briefly have two ids. */
const SAME_FIRE_KM = 1;
const SAME_NAME_KM = 10;
const SAME_FIRE_WITHIN_MS = 2 * DAY_MS;
/** Under another name, it must also have begun about then: a new fire can start beside yesterday's. */
const SAME_START_MS = 3 * HOUR_MS;

export interface NewFire extends Area {
  fire: ActiveFire;
  /** The id under which it was first seen. */
  firstId: string;
  expiresAt: number;
}

const beganMs = ({ incident, firstSeenAt }: Pick<FireRecord, 'incident' | 'firstSeenAt'>) =>
  Math.min(firstSeenAt, incident.discoveredAt ? Date.parse(incident.discoveredAt) : Infinity);

/** Its twin may have left the list by now, so all kept records are looked through. */
function firstIdOf(fire: ActiveFire, kept: FireRecord[]): string {
  const twins = kept.filter(
    ({ incident, firstSeenAt }) =>
      fire.firstSeenAt - firstSeenAt <= SAME_FIRE_WITHIN_MS &&
      isLocated(incident) &&
      Math.abs(incident.lat - fire.incident.lat) * KM_PER_DEGREE <= SAME_NAME_KM &&
      (incident.name === fire.incident.name
        ? kmBetween(incident, fire.incident) <= SAME_NAME_KM
        : kmBetween(incident, fire.incident) <= SAME_FIRE_KM &&
          Math.abs(beganMs(fire) - beganMs({ incident, firstSeenAt })) <= SAME_START_MS),
  );
  return (twins.sort((a, b) => a.firstSeenAt - b.firstSeenAt || a.id.localeCompare(b.id))[0] ?? fire).id;
}

/** The wildfires discovered in the last day, each with the area that should hear of it. */
export function newFiresAmong(fires: ActiveFire[], kept: FireRecord[], nowMs: number): NewFire[] {
  const recent = fires
    .filter(({ incident }) => incident.kind === 'wildfire' && incident.containedPct !== 100)
    .filter((fire) => nowMs - beganMs(fire) < NEW_FOR_MS);

  return recent.map((fire) => {
    const withinKm = (fire.incident.acres ?? 0) < SMALL_ACRES ? SMALL_NEAR_KM : NEAR_KM;
    const [west, south, east, north] = fire.bounds;
    const latMargin = withinKm / KM_PER_DEGREE;
    const lonMargin = latMargin / Math.cos(toRadians(Math.abs(north) + latMargin));
    return {
      fire,
      firstId: firstIdOf(fire, kept),
      expiresAt: beganMs(fire) + NEW_FOR_MS,
      boxes: [[west - lonMargin, south - latMargin, east + lonMargin, north + latMargin]],
      contains: (place) => isWithin(fire, withinKm, place),
    };
  });
}

export const newFireNotices = (device: Device, newFires: NewFire[], nowMs: number): Notice[] =>
  newFires.flatMap(({ fire, firstId, expiresAt, contains }): Notice | [] => {
    const places = device.places.filter(contains);
    const hearsByTracking = hasPremium(device, nowMs) && device.trackedItems.some(({ id }) => id === fire.id);
    if (places.length === 0 || hearsByTracking) return [];
    return {
      device,
      places,
      key: `fire:${firstId}:new`,
      kind: 'fire',
      severity: 'severe',
      expiresAt,
      compose(told) {
        const nearest = nearestFirst(told, (place) => fire.reachFrom(place).distanceKm);
        return messageAbout({ id: fire.id, kind: 'fire' }, 'severe', {
          title: `New wildfire near ${namePlaces(nearest)}: ${fireTitle(fire.incident)}`,
          body: wordNearness(fire, nearest, device.units),
        });
      },
    };
  });
