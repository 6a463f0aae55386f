import type { AlertKind } from '@/core/alerts/preferences';
import { severitySchema, type Level, type Severity } from '@/core/alerts/severity';

const LEVEL_WORDS: [RegExp, Level][] = [
  [/warning|emergency|evacuation/i, 'warning'],
  [/watch/i, 'watch'],
  [/statement|outlook|forecast|message/i, 'statement'],
];

const KIND_WORDS: [RegExp, AlertKind][] = [
  [/air quality|air stagnation|smoke|smog/i, 'air'],
  // Hurricane Force Wind Warnings are for storms that are not tropical.
  [/hurricane(?! force)|typhoon|tropical|storm surge/i, 'tropical'],
  [/fire|red flag/i, 'fire'],
];

const UNRATED: Record<Level, Severity> = {
  warning: 'severe',
  watch: 'moderate',
  advisory: 'moderate',
  statement: 'minor',
};

/** Civil authorities' orders reach the NWS unrated, and must pass quiet hours. */
const ORDER_TO_ACT = /evacuation immediate|shelter in place/i;

const firstMatch = <T>(words: [RegExp, T][], event: string) =>
  words.find(([pattern]) => pattern.test(event))?.[1];

/** Keeps the agency's severity. Where it gives none, or "Unknown", the event's name decides. */
export function classify(event: string, agencySeverity?: string | null, agencyLevel?: Level) {
  const level = agencyLevel ?? firstMatch(LEVEL_WORDS, event) ?? 'advisory';
  const byName = ORDER_TO_ACT.test(event) ? 'extreme' : UNRATED[level];
  const severity = severitySchema.safeParse(agencySeverity?.toLowerCase()).data ?? byName;
  return { event, level, severity, kind: firstMatch(KIND_WORDS, event) ?? null };
}
