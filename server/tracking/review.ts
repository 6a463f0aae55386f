import type { Severity } from '@/core/alerts/severity';
import type { AlertMessage } from '@/core/push/message';
import { hasPremium } from '@/core/push/registration';
import { DAY_MS } from '@/core/time';
import { pathOf, type TrackedItem } from '@/core/tracking/tracked-item';
import type { Device } from '@/server/push/directory';
import type { Notice } from '@/server/push/notice';
import { nearestFirst, type Hazard, type Wording } from './hazard';
import type { Crossing } from './tables';

/** For this long it is offered on each pass, so that it outlasts quiet hours. The push record sends it once. */
const NEWS_FOR_MS = DAY_MS;
/** A hazard must draw back this far before it can cross again, so a track that wavers on the line tells once. */
const LEAVING_FACTOR = 1.05;
const ALERT_KINDS = { hurricane: 'tropical', fire: 'fire' } as const;

export interface Pass {
  hazards: Map<string, Hazard>;
  nowMs: number;
  /** Given to the crossings that this pass finds. */
  ticket: string;
}

export const messageAbout = (
  hazard: Pick<Hazard, 'id' | 'kind'>,
  severity: Severity,
  wording: Wording,
): AlertMessage => ({
  type: 'alert',
  ...wording,
  severity,
  path: pathOf(hazard),
});

function crossingsOf(device: Device, item: TrackedItem, hazard: Hazard, known: Crossing[], pass: Pass) {
  return device.places.flatMap((place): Crossing | [] => {
    const crossing = known.find(({ placeId }) => placeId === place.id);
    if (!hazard.isWithin(item.thresholdKm * (crossing ? LEAVING_FACTOR : 1), place)) return [];
    return crossing ?? { hazardId: item.id, placeId: place.id, ticket: pass.ticket, atMs: pass.nowMs };
  });
}

function crossingNotices(device: Device, hazard: Hazard, crossings: Crossing[], nowMs: number): Notice[] {
  const recent = crossings.filter(({ atMs }) => nowMs - atMs < NEWS_FOR_MS);
  return [...new Map(recent.map(({ ticket, atMs }) => [ticket, atMs]))].map(([ticket, atMs]) => ({
    device,
    places: device.places.filter(({ id }) =>
      recent.some((one) => one.ticket === ticket && one.placeId === id),
    ),
    key: `${hazard.kind}:${hazard.id}:near:${ticket}`,
    kind: ALERT_KINDS[hazard.kind],
    severity: 'severe',
    expiresAt: atMs + NEWS_FOR_MS,
    compose: (places) =>
      messageAbout(hazard, 'severe', hazard.wordCrossing(nearestFirst(places, hazard.kmFrom), device)),
  }));
}

/** A change of status concerns no one place, so it follows the preferences of the nearest. */
function changeNotices(device: Device, item: TrackedItem, hazard: Hazard, nowMs: number): Notice[] {
  const { change } = hazard;
  if (!change || nowMs - change.atMs >= NEWS_FOR_MS || change.atMs <= Date.parse(item.addedAt)) return [];
  const notice: Notice = {
    device,
    places: nearestFirst(device.places, hazard.kmFrom).slice(0, 1),
    key: `${hazard.kind}:${hazard.id}:status`,
    rank: change.count,
    oncePerDevice: true,
    kind: ALERT_KINDS[hazard.kind],
    severity: 'moderate',
    expiresAt: change.atMs + NEWS_FOR_MS,
    compose: ([nearest]) => messageAbout(hazard, 'moderate', change.word(nearest, device)),
  };
  return [notice];
}

/** The tracking rules for one phone: which crossings stand now, and what it may need to hear. */
export function reviewDevice(device: Device, before: Crossing[], pass: Pass) {
  const crossings: Crossing[] = [];
  const notices: Notice[] = [];
  const isPremium = hasPremium(device, pass.nowMs);
  for (const item of device.trackedItems) {
    const known = before.filter(({ hazardId }) => hazardId === item.id);
    const hazard = pass.hazards.get(item.id);
    if (!hazard || !item.alertOn || !isPremium) {
      crossings.push(...known);
      continue;
    }
    const standing = crossingsOf(device, item, hazard, known, pass);
    crossings.push(...standing);
    notices.push(...changeNotices(device, item, hazard, pass.nowMs));
    if (standing.length > 0) notices.push(...crossingNotices(device, hazard, standing, pass.nowMs));
  }
  return { crossings, notices };
}
