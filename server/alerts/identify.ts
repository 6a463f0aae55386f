import { hash } from 'node:crypto';
import { REISSUE_GAP_MS, sharesZone, type AlertEvent } from './event';
import type { Bulletin } from './source';

const newEvent = (source: string, first: Bulletin): AlertEvent => ({
  id: `${source}-${hash('sha1', first.id).slice(0, 16)}`,
  source,
  keys: [],
  parts: [],
  log: [],
  retired: [],
  endedAt: null,
  retractions: 0,
});

/** Agencies reuse event numbers, as at the new year. */
const reusesKeyOf = (event: AlertEvent, bulletin: Bulletin) =>
  bulletin.role === 'opens' &&
  event.endedAt !== null &&
  event.log.every(({ sentAt }) => sentAt < bulletin.sentAt) &&
  (event.retired.length === event.log.length || event.log.every(({ endsAt }) => endsAt <= bulletin.sentAt));

function isReissueOf(earlier: Bulletin, bulletin: Bulletin, listed: Bulletin[]): boolean {
  if (earlier.event !== bulletin.event || earlier.endsAt + REISSUE_GAP_MS < bulletin.sentAt) return false;
  const followsIt =
    bulletin.eventKey !== null && earlier.endsAt > bulletin.sentAt && bulletin.onsetAt >= earlier.endsAt;
  if (followsIt || !sharesZone(earlier, bulletin)) return false;
  if (bulletin.eventKey !== null) return bulletin.mayBeReissue;
  // One name covers many hazards, so new words replace neither a storm's own outline nor a longer alert in force.
  const standsApart =
    earlier.polygons || (bulletin.endsAt < earlier.endsAt && listed.some(({ id }) => id === earlier.id));
  return (bulletin.mayBeReissue && !standsApart) || earlier.description === bulletin.description;
}

function sharesOutline(a: Bulletin, b: Bulletin): boolean {
  const corners = new Set(a.polygons?.flat(2).map(String));
  return b.polygons?.flat(2).some((corner) => corners.has(String(corner))) ?? false;
}

/** Sorts a feed's bulletins by the event that each is about. Every known event has an entry. */
export function sortIntoEvents(
  source: string,
  known: AlertEvent[],
  bulletins: Bulletin[],
): Map<AlertEvent, Bulletin[]> {
  const listed = new Map(known.map((event): [AlertEvent, Bulletin[]] => [event, []]));
  const byBulletin = new Map<string, AlertEvent>();
  const byKey = new Map<string, AlertEvent>();
  for (const event of known.toSorted((a, b) => (a.log[0]?.sentAt ?? 0) - (b.log[0]?.sentAt ?? 0))) {
    for (const { id } of event.log) byBulletin.set(id, event);
    for (const key of event.keys) byKey.set(key, event);
  }

  function named(bulletin: Bulletin) {
    // With a key of its own, a warning is apart from the watch that it refers to.
    if (bulletin.eventKey === null) return bulletin.references.map((id) => byBulletin.get(id)).find(Boolean);
    const event = byKey.get(bulletin.eventKey);
    return event && !reusesKeyOf(event, bulletin) ? event : undefined;
  }

  function reissued(bulletin: Bulletin) {
    if (bulletin.eventKey !== null && !bulletin.mayBeReissue) return undefined;
    for (const [event, others] of listed) {
      if ((event.endedAt ?? Infinity) + REISSUE_GAP_MS < bulletin.sentAt) continue;
      if ([...event.parts, ...others].some((earlier) => isReissueOf(earlier, bulletin, bulletins)))
        return event;
    }
    return undefined;
  }

  /** An update names only the message before it, which may have come and gone between two polls. */
  function continuedBy(update: Bulletin) {
    if (update.eventKey !== null || update.role !== 'continues') return undefined;
    const isReplaced = (part: Bulletin) =>
      part.event === update.event &&
      !bulletins.some(({ id }) => id === part.id) &&
      sharesOutline(part, update);
    return known.find(({ endedAt, parts }) => endedAt === null && parts.some(isReplaced));
  }

  const oldestFirst = bulletins.toSorted(
    (a, b) =>
      a.sentAt - b.sentAt ||
      Number(b.mayBeReissue) - Number(a.mayBeReissue) ||
      Number(!a.zones.length) - Number(!b.zones.length),
  );
  for (const bulletin of oldestFirst) {
    const event =
      byBulletin.get(bulletin.id) ??
      named(bulletin) ??
      reissued(bulletin) ??
      continuedBy(bulletin) ??
      newEvent(source, bulletin);
    const others = listed.get(event) ?? [];
    if (!others.some(({ id }) => id === bulletin.id)) listed.set(event, [...others, bulletin]);
    byBulletin.set(bulletin.id, event);
    if (bulletin.eventKey !== null) byKey.set(bulletin.eventKey, event);
  }
  return listed;
}

/** The other events that this one's newest bulletins replace too, as when the DWD merges two warnings. */
export function absorbedBy(event: AlertEvent, known: AlertEvent[], polledAt: number): AlertEvent[] {
  const merging = event.parts.filter(
    ({ seenAt, eventKey, references }) => seenAt === polledAt && eventKey === null && references.length > 1,
  );
  const isMerged = (part: Bulletin) =>
    merging.some((update) => update.event === part.event && update.references.includes(part.id));
  return merging.length > 0 ? known.filter(({ id, parts }) => id !== event.id && parts.some(isMerged)) : [];
}
