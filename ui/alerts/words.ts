import type { Alert } from '@/core/alerts/alert';
import { describePeriod } from '@/core/alerts/period';
import { formatMoment } from '@/core/format/time';
import { capitalize } from '@/core/format/words';
import { useApp } from '@/state/app';
import { useUnits } from '@/state/layout';
import { useNow } from '@/state/now';

/** A watch's severity is only what may come. */
export const ratingOf = ({ severity, level }: Pick<Alert, 'severity' | 'level'>): string =>
  level === 'watch' ? `May become ${severity}` : capitalize(severity);

export type AlertTimes = ReturnType<typeof useAlertTimes>;

/** Words for times in a place's zone, or in the phone's when there is no place. */
export function useAlertTimes(placeZone?: string) {
  const phoneZone = useApp().services.system.region().timeZone;
  const units = useUnits();
  const nowMs = useNow();
  const format = (timeMs: number) => formatMoment(timeMs, nowMs, placeZone ?? phoneZone, units);
  return {
    nowMs,
    moment: (iso: string) => format(Date.parse(iso)),
    period: ({ onset, expires }: { onset?: string; expires: string }) =>
      capitalize(describePeriod(onset ? Date.parse(onset) : nowMs, Date.parse(expires), nowMs, format)),
  };
}
