import { floorTo, HOUR_MS } from '@/core/time';
import type { Bulletin, ZoneSource } from '@/server/alerts/source';
import { createArea } from '@/server/geometry/area';
import { polygonAround, sampleBulletin } from './bulletins';
import { FLOOD_WATCH, RED_FLAG, SMALL_CRAFT, WINTER_STORM, type Wording } from './wording';

const RENEWED_EVERY_MS = 6 * HOUR_MS;

const standing = (
  zone: string,
  wording: Wording,
  areaName: string,
  lat: number,
  lon: number,
  radiusKm: number,
) => ({
  zone,
  wording,
  areaName,
  outline: polygonAround({ lat, lon }, radiusKm),
});

const STANDING = [
  standing('forecast/elk-mountains', WINTER_STORM, 'Aspen and the Elk Mountains', 39.19, -106.82, 45),
  standing('fire/northern-sierra', RED_FLAG, 'Chico and the northern Sierra', 39.8, -121.5, 70),
  standing('county/jackson', FLOOD_WATCH, 'Greater Kansas City', 39.1, -94.58, 110),
  standing('forecast/nantucket-sound', SMALL_CRAFT, 'Nantucket Sound', 41.28, -70.1, 40),
];

/** A few alerts that are always in force, so that the map has some. Like most real ones, they name zones. */
export function standingBulletins(nowMs: number): Bulletin[] {
  const sentAt = floorTo(nowMs, RENEWED_EVERY_MS);
  return STANDING.map(({ zone, wording, areaName }) =>
    sampleBulletin(wording, {
      eventKey: zone,
      zones: [zone],
      areaName,
      sentAt,
      endsAt: sentAt + 3 * RENEWED_EVERY_MS,
    }),
  );
}

export const sampleZones: ZoneSource = {
  outline: async (name) => STANDING.flatMap(({ zone, outline }) => (zone === name ? outline : [])),
  peek: async () => null,
  lookUp: async (point) =>
    STANDING.filter(({ outline }) => createArea(outline).contains(point)).map(({ zone }) => zone),
};
