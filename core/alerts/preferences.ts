import * as z from 'zod';
import { SEVERITIES, severitySchema, type Severity } from './severity';

export const ALERT_KINDS = ['precipitation', 'tropical', 'fire', 'air'] as const;
export const alertKindSchema = z.enum(ALERT_KINDS);
export type AlertKind = z.infer<typeof alertKindSchema>;

const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time such as 22:00');

/** What one place notifies about. Quiet hours are on the phone's clock. */
export const alertPrefsSchema = z.object({
  severities: z.array(severitySchema).max(SEVERITIES.length),
  kinds: z.array(alertKindSchema).max(ALERT_KINDS.length),
  quietStart: timeOfDay.nullable(),
  quietEnd: timeOfDay.nullable(),
});
export type AlertPrefs = z.infer<typeof alertPrefsSchema>;

export const DEFAULT_ALERT_PREFS: AlertPrefs = {
  severities: ['moderate', 'severe', 'extreme'],
  kinds: [...ALERT_KINDS],
  quietStart: null,
  quietEnd: null,
};

/** The switches that something follows. It ignores those that it leaves out. */
export interface Switches {
  kind?: AlertKind | null;
  severity?: Severity;
}

export const isWanted = (prefs: AlertPrefs, { kind, severity }: Switches): boolean =>
  (!kind || prefs.kinds.includes(kind)) && (!severity || prefs.severities.includes(severity));
