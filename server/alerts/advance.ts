import { sharesZone, type AlertEvent, type LogEntry, type Part } from './event';
import { sortIntoEvents } from './identify';
import type { Bulletin } from './source';

/** A feed flaps, so an alert that merely vanishes ends only after this many good polls without it. */
const POLLS_TO_VANISH = 3;

export interface Poll {
  source: string;
  bulletins: Bulletin[];
  at: number;
  /** False for a list that is out of date or largely unreadable, from which an alert's absence tells nothing. */
  isGood: boolean;
  /** When the agency made the list. A cache may answer with one from before an alert was sent. */
  issuedAt: number | null;
}

const replaces = (later: Bulletin, earlier: Bulletin) => later.references.includes(earlier.id);

/** What is left of a part after a later bulletin. */
function remainder(part: Part, later: Bulletin): Part | null {
  const speaksOfIt = later.eventKey === part.eventKey || later.mayBeReissue;
  if (!replaces(later, part) && (later.sentAt <= part.sentAt || !speaksOfIt)) return part;
  if (part.zones.length === 0 || later.zones.length === 0) {
    return replaces(later, part) || later.eventKey !== null ? null : part;
  }
  const redraws =
    part.polygons && later.role !== 'ends' && (replaces(later, part) || sharesZone(later, part));
  const zones = redraws ? [] : part.zones.filter((zone) => !later.zones.includes(zone));
  if (zones.length === part.zones.length) return part;
  return zones.length > 0 ? { ...part, zones } : null;
}

const logEntry = ({
  id,
  eventKey,
  role,
  sentAt,
  endsAt,
  severity,
  level,
  threat,
  zones,
}: Bulletin): LogEntry => ({
  id,
  eventKey,
  role,
  sentAt,
  endsAt,
  severity,
  level,
  threat,
  zones,
});

/** The event after a poll. It is the same object when nothing has changed. */
function advance(event: AlertEvent, listed: Bulletin[], poll: Poll): AlertEvent {
  const before = event.endedAt === null ? event.parts : [];
  // The NWS goes on listing bulletins that it has replaced.
  const current = listed.filter(
    (bulletin) =>
      bulletin.role !== 'ends' && !listed.some((other) => other.role !== 'ends' && replaces(other, bulletin)),
  );
  const arrived = current
    .filter(({ id }) => !before.some((part) => part.id === id) && !event.retired.includes(id))
    .map((bulletin): Part => ({ ...bulletin, seenAt: poll.at, missedPolls: 0 }));
  const unseen = listed.filter(({ id }) => !event.log.some((entry) => entry.id === id));
  const retired = unseen.filter((bulletin) => !current.includes(bulletin)).map(({ id }) => id);

  const parts: Part[] = [];
  for (const part of [...before, ...arrived]) {
    const laterOnes = arrived.includes(part) ? [...listed, ...before] : unseen;
    const left = laterOnes.reduce<Part | null>((rest, later) => rest && remainder(rest, later), part);
    const wouldListIt = poll.isGood && (poll.issuedAt ?? Infinity) >= part.sentAt;
    const missedPolls = current.some(({ id }) => id === part.id) ? 0 : part.missedPolls + Number(wouldListIt);
    if (!left) retired.push(part.id);
    else if (missedPolls < POLLS_TO_VANISH && left.endsAt > poll.at) {
      parts.push(missedPolls === left.missedPolls ? left : { ...left, missedPolls });
    }
  }

  const sameParts = parts.length === before.length && parts.every((part, index) => part === before[index]);
  if (sameParts && unseen.length === 0) return event;
  const isWhole = (old: Part) =>
    parts.some(({ id, zones }) => id === old.id && zones.length === old.zones.length);
  return {
    ...event,
    keys: [...new Set([...event.keys, ...unseen.flatMap(({ eventKey }) => eventKey ?? [])])],
    parts: parts.length > 0 ? parts : event.parts,
    log: [...event.log, ...unseen.map(logEntry)],
    retired: [...event.retired, ...retired],
    endedAt: parts.length > 0 ? null : (event.endedAt ?? poll.at),
    retractions: event.retractions + Number(!before.every(isWhole)),
  };
}

/** The events that a poll has made or changed. */
export const changedEvents = (known: AlertEvent[], poll: Poll): AlertEvent[] =>
  [...sortIntoEvents(poll.source, known, poll.bulletins)].flatMap(([event, listed]) => {
    const next = advance(event, listed, poll);
    return next === event ? [] : next;
  });
