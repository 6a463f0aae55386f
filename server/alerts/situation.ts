import Flatbush from 'flatbush';
import type { Coordinates } from '@/core/geo';
import { createArea, type Area } from '@/server/geometry/area';
import { simplifyForDrawing, type Polygon } from '@/server/geometry/polygons';
import { dangerRank, type AlertEvent, type Part } from './event';
import { newsRank } from './news-rank';

export interface Shape extends Area {
  drawn(): Polygon[];
}

export const shapeOf = (polygons: Polygon[], drawn?: Polygon[]): Shape => ({
  ...createArea(polygons),
  drawn: () => (drawn ??= simplifyForDrawing(polygons)),
});

/** A part's polygons, or one of its zones. */
export interface Piece {
  event: AlertEvent;
  part: Part;
  zone: string | null;
  /** Null for a zone whose outline has not arrived. */
  shape: Shape | null;
  newsRank: number;
}

const ownShapes = new WeakMap<Polygon[], Shape>();

function piecesOf(event: AlertEvent, outlines: Map<string, Shape>): Piece[] {
  return event.parts.flatMap((part): Piece[] => {
    if (!part.polygons)
      return part.zones.map((zone) => ({
        event,
        part,
        zone,
        shape: outlines.get(zone) ?? null,
        newsRank: newsRank(event, part, [zone]),
      }));
    const shape = ownShapes.get(part.polygons) ?? shapeOf(part.polygons);
    ownShapes.set(part.polygons, shape);
    return [{ event, part, zone: null, shape, newsRank: newsRank(event, part, part.zones) }];
  });
}

const mostDangerousFirst = ({ part: a }: Piece, { part: b }: Piece) =>
  dangerRank(b) - dangerRank(a) || b.sentAt - a.sentAt;

export const covers = ({ zone, shape }: Piece, point: Coordinates, zones: string[] = []): boolean =>
  (zone !== null && zones.includes(zone)) || (shape?.contains(point) ?? false);

function spatialIndex(pieces: Piece[]): (point: Coordinates) => Piece[] {
  const entries = pieces.flatMap((piece) => piece.shape?.boxes.map((box) => ({ piece, box })) ?? []);
  if (entries.length === 0) return () => [];
  const index = new Flatbush(entries.length);
  for (const { box } of entries) index.add(...box);
  index.finish();
  return ({ lat, lon }) =>
    [lon, lon < 0 ? lon + 360 : lon - 360]
      .flatMap((x) => index.search(x, lat, x, lat))
      .map((at) => entries[at]!.piece);
}

/** All events and where they apply, as of one reading of the database. */
export class Situation {
  /** Of events that have not ended, most dangerous first. */
  readonly pieces: Piece[];
  /** The sources with an alert for a zone whose outline has not arrived. */
  readonly lacksOutlines = new Set<string>();
  private readonly byEvent = new Map<string, Piece[]>();
  private readonly byZone = new Map<string, Piece[]>();
  private piecesNear?: (point: Coordinates) => Piece[];

  constructor(
    readonly events: AlertEvent[],
    outlines: Map<string, Shape>,
  ) {
    for (const event of events)
      this.byEvent.set(event.id, piecesOf(event, outlines).sort(mostDangerousFirst));
    this.pieces = [...this.byEvent.values()]
      .flat()
      .filter(({ event }) => event.endedAt === null)
      .sort(mostDangerousFirst);
    for (const piece of this.pieces) {
      if (!piece.shape) this.lacksOutlines.add(piece.event.source);
      if (piece.zone) this.byZone.set(piece.zone, [...(this.byZone.get(piece.zone) ?? []), piece]);
    }
  }

  /** Most dangerous first; for an ended event, those that were last in force. */
  piecesOf(eventId: string): Piece[] {
    return this.byEvent.get(eventId) ?? [];
  }

  /** For each event in force at a point, its most dangerous piece there. */
  at(point: Coordinates, nowMs: number, zones: string[] = []): Piece[] {
    this.piecesNear ??= spatialIndex(this.pieces);
    const seen = new Set<AlertEvent>();
    return [...this.piecesNear(point), ...zones.flatMap((zone) => this.byZone.get(zone) ?? [])]
      .filter((piece) => piece.part.endsAt > nowMs && covers(piece, point, zones))
      .sort(mostDangerousFirst)
      .filter(({ event }) => !seen.has(event) && seen.add(event));
  }
}
