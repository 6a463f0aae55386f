import type { AlertKind } from '@/core/alerts/preferences';
import type { Level, Severity } from '@/core/alerts/severity';
import type { Coordinates } from '@/core/geo';
import type { Polygon } from '@/server/geometry/polygons';

/** An agency's tag for unusual danger. Ranks run from 1 to 9. */
export interface Threat {
  rank: number;
  label: string;
}

/** One message from an agency. An event is made of many: updates, and parts for different areas. */
export interface Bulletin {
  id: string;
  /** The agency's name for the event, where it has one. */
  eventKey: string | null;
  /** The earlier bulletins that it replaces. */
  references: string[];
  /** One that ends does so only for its own zones. */
  role: 'opens' | 'continues' | 'ends';
  /** It may repeat an event of the same name in the same zones without naming that event. */
  mayBeReissue: boolean;
  event: string;
  severity: Severity;
  level: Level;
  kind: AlertKind | null;
  threat: Threat | null;
  headline: string;
  description: string;
  instruction: string | null;
  areaName: string;
  sender: string;
  sentAt: number;
  onsetAt: number;
  /** The hazard's end, or the message's expiry when the agency names no end. */
  endsAt: number;
  /** When there are polygons, they alone say where it applies. */
  polygons: Polygon[] | null;
  zones: string[];
}

export interface Listing {
  bulletins: Bulletin[];
  /** When the agency made the list, where it says. */
  issuedAt: number | null;
  /** Records that could not be read. */
  skipped: number;
}

export interface ZoneSource {
  outline(zone: string): Promise<Polygon[]>;
  /** The zones that hold a point, from a cached look-up. Null when there is none. */
  peek(point: Coordinates): Promise<string[] | null>;
  /** The same for a person who is waiting: it may ask the agency. */
  lookUp(point: Coordinates): Promise<string[] | null>;
}

export interface AlertSource {
  id: string;
  /** Whom to credit. */
  agency: string;
  pollEveryMs: number;
  covers(point: Coordinates): boolean;
  /** Everything that the agency lists now, without its tests. A failure is never an empty list. */
  list(): Promise<Listing>;
  /** For an agency that names zones in place of drawing polygons. */
  zones?: ZoneSource;
}
