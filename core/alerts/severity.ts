import * as z from 'zod';

/** From least to most dangerous. */
export const SEVERITIES = ['minor', 'moderate', 'severe', 'extreme'] as const;
export const severitySchema = z.enum(SEVERITIES);
export type Severity = z.infer<typeof severitySchema>;

export const severityRank = (severity: Severity): number => SEVERITIES.indexOf(severity);

/** Whether a notification should break through Focus. */
export const isTimeSensitive = (severity: Severity): boolean =>
  severityRank(severity) >= severityRank('severe');

/** How sure the agency is that the hazard is coming, from least to most. It is apart from severity. */
export const LEVELS = ['statement', 'advisory', 'watch', 'warning'] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

interface Rated {
  severity: Severity;
  level: Level;
}

/** A watch says "may", so it stands just below a warning of the next lower severity. */
const prominence = ({ severity, level }: Rated) =>
  (severityRank(severity) - (level === 'watch' ? 1 : 0)) * LEVELS.length + LEVELS.indexOf(level);

export const worstFirst = (a: Rated, b: Rated): number => prominence(b) - prominence(a);
