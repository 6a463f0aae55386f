import { isInForce } from '@/core/alerts/alert';
import type { Place } from '@/core/places/place';
import { usePlaceAlerts } from '@/state/alerts';
import { useOnline } from '@/state/connection';
import { useAlertTimes } from './words';

/** A place's alerts in force, and whether their absence would mean anything. */
export function useAlertCoverage(place: Place) {
  const { data, isError } = usePlaceAlerts(place);
  const isOnline = useOnline();
  const times = useAlertTimes(place.timeZone);
  const isDown = isError || !isOnline || data?.available === false;
  const state = data?.covered === false ? 'uncovered' : isDown ? 'unavailable' : data ? 'current' : 'loading';
  return {
    times,
    state,
    alerts: data?.alerts.filter((alert) => isInForce(alert, times.nowMs)) ?? [],
    agency: data?.agency ?? null,
    lastChecked: data?.checkedAt ? times.moment(data.checkedAt) : null,
  } as const;
}
