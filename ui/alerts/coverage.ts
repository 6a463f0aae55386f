import { isInForce } from '@/core/alerts/alert';
import type { Place } from '@/core/places/place';
import { MINUTE_MS } from '@/core/time';
import { usePlaceAlerts } from '@/state/alerts';
import { useOnline } from '@/state/connection';
import { useAlertTimes } from './words';

/** They are asked for every minute. */
const RECENT_MS = 3 * MINUTE_MS;

/** A place's alerts in force, and whether their absence would mean anything. */
export function useAlertCoverage(place: Place) {
  const { data, dataUpdatedAt, errorUpdatedAt } = usePlaceAlerts(place);
  const isOnline = useOnline();
  const times = useAlertTimes(place.timeZone);
  const isRecent = times.nowMs - dataUpdatedAt < RECENT_MS;
  const isDown = errorUpdatedAt > dataUpdatedAt || !isOnline || data?.available === false;
  const state =
    data?.covered === false ? 'uncovered' : isDown ? 'unavailable' : isRecent ? 'current' : 'loading';
  return {
    times,
    state,
    alerts: data?.alerts.filter((alert) => isInForce(alert, times.nowMs)) ?? [],
    agency: data?.agency ?? null,
    lastChecked: data?.checkedAt ? times.moment(data.checkedAt) : null,
  } as const;
}
