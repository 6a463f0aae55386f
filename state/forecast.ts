import { useQuery } from '@tanstack/react-query';
import * as z from 'zod';
import { newerSnapshot } from '@/core/forecast/freshness';
import { snapshotSchema, type ForecastSnapshot } from '@/core/forecast/snapshot';
import type { Coordinates } from '@/core/geo';
import { MINUTE_MS } from '@/core/time';
import { useApp, type App } from './app';
import { cachedQuery, keptAnswer } from './cached-query';
import { nowStore } from './now';
import { placesStore } from './places';

export const FORECAST_FRESH_MS = 10 * MINUTE_MS;

const SUBJECT = 'forecast';

/** One from the background lacks the agencies' newest, so it is fetched again when someone looks. */
const keptSchema = snapshotSchema.extend({ background: z.boolean().optional() });

/** By position, so that the current location leaves its weather behind on a journey. */
export const forecastKey = ({ lat, lon }: Coordinates) => [SUBJECT, lat, lon];

const forecastQuery = (app: App, { lat, lon }: Coordinates) =>
  cachedQuery(app, {
    key: forecastKey({ lat, lon }),
    schema: keptSchema,
    staleMs: (kept) => (kept?.background && app.services.system.isInForeground() ? 0 : FORECAST_FRESH_MS),
    async fetch(kept) {
      const { api, clock, system } = app.services;
      // Only a person who is looking spends the agencies' request budgets.
      const background = system.isInForeground() ? undefined : true;
      const arrived = await api.get('/v1/forecast', {
        query: { lat, lon, background },
        schema: snapshotSchema,
      });
      return { ...newerSnapshot(kept, arrived, clock.now()), background };
    },
  });

/** `data` is the last good snapshot, also while `isError`. */
export const useForecast = (place: Coordinates) => useQuery(forecastQuery(useApp(), place));

/** The last good snapshot, with no request. */
export const keptSnapshot = (app: App, place: Coordinates): ForecastSnapshot | null =>
  keptAnswer(app, forecastQuery(app, place)) ?? null;

/** Fetches those older than ten minutes, with no screen needed. Resolves to whether all are now fresh. */
export async function refreshForecasts(
  app: App,
  places: Coordinates[] = placesStore(app).getState().places,
): Promise<boolean> {
  const results = await Promise.allSettled(
    places.map((place) => app.queries.fetchQuery(forecastQuery(app, place))),
  );
  return results.every(({ status }) => status === 'fulfilled');
}

/** While the app stays open, each minute renews the forecasts on screen that have aged, failed or lost a day. */
export function keepForecastsFresh(app: App): void {
  const hasLostADay = (snapshot?: ForecastSnapshot) =>
    Date.parse(snapshot?.daily[0]?.endsAt ?? '') <= app.services.clock.now();
  nowStore(app).subscribe(() => {
    if (!app.services.system.isInForeground()) return;
    void app.queries.refetchQueries(
      {
        queryKey: [SUBJECT],
        type: 'active',
        predicate: (query) =>
          query.state.status === 'error' ||
          query.isStaleByTime(FORECAST_FRESH_MS) ||
          hasLostADay(query.state.data as ForecastSnapshot | undefined),
      },
      { cancelRefetch: false },
    );
  });
}
