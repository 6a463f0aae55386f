import { LEVELS, severityRank } from '@/core/alerts/severity';
import { HOUR_MS } from '@/core/time';
import type { Bulletin } from './source';

/** A bulletin that is in force, less any zones that later ones have taken from it. */
export interface Part extends Bulletin {
  /** The poll that first listed it. */
  seenAt: number;
  /** Good polls in a row that have not listed it. */
  missedPolls: number;
}

export type LogEntry = Pick<
  Bulletin,
  'id' | 'eventKey' | 'role' | 'sentAt' | 'endsAt' | 'severity' | 'level' | 'threat' | 'zones'
>;

/** One hazard, followed through all of an agency's messages about it. */
export interface AlertEvent {
  id: string;
  source: string;
  /** The agency's names for it. */
  keys: string[];
  /** Those in force or, once it has ended, the last that were. */
  parts: Part[];
  /** Every bulletin seen, in the order seen. */
  log: LogEntry[];
  /** Bulletins that were replaced or cancelled, and stay so even if a stale copy of the feed lists them. */
  retired: string[];
  endedAt: number | null;
  /** How often something in force was replaced or withdrawn, so that waiting pushes may be out of date. */
  retractions: number;
}

export const dangerRank = ({
  severity,
  level,
  threat,
}: Pick<Bulletin, 'severity' | 'level' | 'threat'>): number =>
  severityRank(severity) * 100 + LEVELS.indexOf(level) * 10 + (threat?.rank ?? 0);

/** A daily alert is often renewed a little after the last one has run out. */
export const REISSUE_GAP_MS = HOUR_MS;

export const sharesZone = (a: Pick<Bulletin, 'zones'>, b: Pick<Bulletin, 'zones'>): boolean =>
  a.zones.some((zone) => b.zones.includes(zone));
