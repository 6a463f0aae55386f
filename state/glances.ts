import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { isInForce } from '@/core/alerts/alert';
import { glanceAt, glancesSchema, type Glance } from '@/core/forecast/glance';
import type { Coordinates } from '@/core/geo';
import { MINUTES_REFRESH_MS } from '@/core/precipitation/minutes';
import { MINUTE_MS } from '@/core/time';
import { keptAlerts } from './alerts';
import { useApp } from './app';
import { FORECAST_FRESH_MS, keptSnapshot } from './forecast';
import { useNow } from './now';

const positionKey = ({ lat, lon }: Coordinates) => `${lat},${lon}`;

/** All the places from one request. Where that gives nothing fresh, what the phone has kept stands in. */
export function useGlances(places: Coordinates[], isShown: boolean) {
  const app = useApp();
  const nowMs = useNow();
  const { data, dataUpdatedAt, isError, isFetching } = useQuery({
    queryKey: ['glances', ...places.map(positionKey).sort()],
    async queryFn() {
      const body = { places: places.map(({ lat, lon }) => ({ lat, lon })) };
      const reply = await app.services.api.post('/v1/glance', { body, schema: glancesSchema });
      return Object.fromEntries(places.map((place, index) => [positionKey(place), reply.places[index]]));
    },
    enabled: isShown && places.length > 0,
    staleTime: MINUTE_MS,
    refetchInterval: MINUTES_REFRESH_MS,
    placeholderData: keepPreviousData,
  });
  const isFresh = nowMs - dataUpdatedAt < FORECAST_FRESH_MS;

  function glanceOf(place: Coordinates): Glance {
    const { weather, worstAlert, alertsAvailable = true } = data?.[positionKey(place)] ?? {};
    const alerts = [worstAlert, ...((!isFresh && keptAlerts(app, place)?.alerts) || [])];
    const served = isFresh ? weather : null;
    const kept = served ? null : keptSnapshot(app, place);
    return {
      weather: served ?? (kept && glanceAt(kept, nowMs)),
      worstAlert: alerts.find((alert) => alert && isInForce(alert, nowMs)) ?? null,
      alertsAvailable,
    };
  }
  return { glanceOf, isError, isFetching };
}
