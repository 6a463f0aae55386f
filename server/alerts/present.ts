import type { Alert, AlertShapes, AlertSummary } from '@/core/alerts/alert';
import { worstFirst } from '@/core/alerts/severity';
import type { Polygons } from '@/core/shapes';
import { toIso } from '@/core/time';
import { dangerRank, sharesZone, type AlertEvent, type LogEntry, type Part } from './event';
import type { Piece } from './situation';

type Step = Alert['history'][number];

function stepOf(entry: LogEntry, previous: LogEntry | undefined): Omit<Step, 'at'> {
  if (!previous)
    return { change: 'issued', note: entry.role === 'opens' ? '' : 'First seen here as an update' };
  if (dangerRank(entry) > dangerRank(previous)) {
    const rating =
      entry.severity === previous.severity ? `Now a ${entry.level}` : `Now rated ${entry.severity}`;
    return { change: 'upgraded', note: entry.threat?.label ?? rating };
  }
  if (dangerRank(entry) < dangerRank(previous)) return { change: 'updated', note: 'Danger lowered' };
  if (entry.endsAt === previous.endsAt) return { change: 'updated', note: '' };
  return { change: 'updated', note: entry.endsAt > previous.endsAt ? 'Extended' : 'Ends sooner' };
}

const endOf = (event: AlertEvent, part: Part) => Math.min(event.endedAt ?? Infinity, part.endsAt);

/** What has happened to the event in this piece's area, oldest first. */
function historyOf({ event, part, zone }: Piece): Step[] {
  const here = { zones: zone ? [zone] : part.zones };
  const entries = event.log
    .filter((entry) => entry.role !== 'ends' && (here.zones.length === 0 || sharesZone(entry, here)))
    .sort((a, b) => a.sentAt - b.sentAt);
  const steps = entries
    .map((entry, index) => ({ at: toIso(entry.sentAt), ...stepOf(entry, entries[index - 1]) }))
    .filter((step, index, all) => step.change !== 'updated' || step.at !== all[index - 1]?.at);
  if (event.endedAt === null) return steps;
  const note = event.endedAt < part.endsAt ? 'Withdrawn early' : '';
  return [...steps, { at: toIso(endOf(event, part)), change: 'ended', note }];
}

export function areaOf(pieces: Piece[]): Polygons | null {
  const coordinates = pieces.flatMap(({ shape }) => shape?.drawn() ?? []);
  return coordinates.length > 0 ? { type: 'MultiPolygon', coordinates } : null;
}

export const summaryOf = ({ event, part }: Piece): AlertSummary => ({
  id: event.id,
  event: part.event,
  severity: part.severity,
  level: part.level,
  headline: part.headline,
  expires: toIso(endOf(event, part)),
});

export function alertOf(piece: Piece): Alert {
  const { kind, threat, description, instruction, areaName, sender, sentAt, onsetAt } = piece.part;
  return {
    ...summaryOf(piece),
    source: kind === 'tropical' || kind === 'fire' ? kind : 'weather',
    kind,
    threat: threat?.label ?? null,
    description,
    instruction,
    areaName,
    sender,
    sent: toIso(sentAt),
    onset: toIso(onsetAt),
    areaPolygon: piece.zone ? null : areaOf([piece]),
    history: historyOf(piece),
  };
}

/** A feature for each part. */
export function featuresOf(pieces: Piece[]): AlertShapes['features'] {
  const byPart = new Map<Part, [Piece, ...Piece[]]>();
  for (const piece of pieces) byPart.set(piece.part, [piece, ...(byPart.get(piece.part) ?? [])]);
  return [...byPart.values()]
    .flatMap((ofPart) => {
      const geometry = areaOf(ofPart);
      return geometry ? { type: 'Feature' as const, properties: summaryOf(ofPart[0]), geometry } : [];
    })
    .sort((a, b) => worstFirst(b.properties, a.properties));
}
