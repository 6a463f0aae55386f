import { useQuery } from '@tanstack/react-query';
import {
  alertDetailSchema,
  alertShapesSchema,
  placeAlertsSchema,
  type PlaceAlerts,
} from '@/core/alerts/alert';
import type { Coordinates } from '@/core/geo';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { useApp, type App } from './app';
import { cachedQuery, keptAnswer } from './cached-query';

const SUBJECT = 'alerts';
const FRESH_MS = 15 * SECOND_MS;
const WHILE_SHOWN = { refetchInterval: MINUTE_MS, refetchOnWindowFocus: 'always' } as const;

/** By position, so that the current location leaves its alerts behind on a journey. */
export const alertsKey = ({ lat, lon }: Coordinates) => [SUBJECT, lat, lon];

export const alertsQuery = (app: App, { lat, lon }: Coordinates) =>
  cachedQuery(app, {
    key: alertsKey({ lat, lon }),
    schema: placeAlertsSchema,
    staleMs: FRESH_MS,
    fetch() {
      const { api, system } = app.services;
      const background = system.isInForeground() ? undefined : true;
      return api.get('/v1/alerts', { query: { lat, lon, background }, schema: placeAlertsSchema });
    },
  });

/** `data` is the last good answer, also while `isError`, and may hold alerts that have since ended. */
export const usePlaceAlerts = (place: Coordinates) =>
  useQuery({ ...alertsQuery(useApp(), place), ...WHILE_SHOWN, refetchOnMount: 'always' });

/** The last good answer, with no request. */
export const keptAlerts = (app: App, place: Coordinates): PlaceAlerts | null =>
  keptAnswer(app, alertsQuery(app, place)) ?? null;

/** One alert as it stands at a point. Until the server answers, or if it cannot, the place's list serves. */
export function useAlert(id: string, point: Coordinates | null) {
  const app = useApp();
  const query = { lat: point?.lat, lon: point?.lon };
  const { data, error, refetch, isFetching } = useQuery({
    ...WHILE_SHOWN,
    queryKey: [SUBJECT, id, query],
    queryFn: () =>
      app.services.api.get(`/v1/alerts/${encodeURIComponent(id)}`, { query, schema: alertDetailSchema }),
  });
  const listed = point ? keptAlerts(app, point)?.alerts.find((alert) => alert.id === id) : undefined;
  return { alert: data ?? listed, appliesHere: data?.appliesHere ?? null, error, refetch, isFetching };
}

export function useAlertShapes() {
  const { api } = useApp().services;
  return useQuery({
    ...WHILE_SHOWN,
    queryKey: [SUBJECT, 'shapes'],
    queryFn: () => api.get('/v1/map/alerts', { schema: alertShapesSchema }),
  });
}

/** Fetches again whatever is on screen. */
export const refreshAlerts = (app: App): Promise<void> =>
  app.queries.invalidateQueries({ queryKey: [SUBJECT] });
