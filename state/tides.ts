import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import * as z from 'zod';
import { coordinatesSchema, kmBetween, type Coordinates } from '@/core/geo';
import type { Place } from '@/core/places/place';
import { toPoints, type TidePoint } from '@/core/tides/curve';
import { weekFrom } from '@/core/tides/days';
import { tideTableSchema, type TideDay, type TideTable } from '@/core/tides/prediction';
import { stationListSchema, tideStationSchema, type TideStation } from '@/core/tides/station';
import { DAY_MS, HOUR_MS } from '@/core/time';
import { useApp, type App } from './app';
import { cachedQuery } from './cached-query';
import { useNow } from './now';
import { placesStore } from './places';
import { definePersistedStore, useAppStore } from './store';

/** A choice made for the current location lapses once the phone is this far from where it was made. */
const CHOICE_HOLDS_KM = 25;
/** A day more than a week, so that a whole week is still there tomorrow without a connection. */
const DAYS_FETCHED = 8;

const choiceSchema = z.object({ placeId: z.string(), madeAt: coordinatesSchema, station: tideStationSchema });

export const tidesStore = definePersistedStore({
  key: 'tides',
  version: 1,
  schema: z.object({ choices: z.array(choiceSchema) }),
  initial: () => ({ choices: [] }),
});

export function chooseStation(app: App, place: Place, station: TideStation): void {
  const { places } = placesStore(app).getState();
  const isOtherPlace = (placeId: string) => placeId !== place.id && places.some(({ id }) => id === placeId);
  const choice = choiceSchema.parse({ placeId: place.id, madeAt: place, station });
  tidesStore(app).setState(({ choices }) => ({
    choices: [...choices.filter(({ placeId }) => isOtherPlace(placeId)), choice],
  }));
}

export const chosenStation = ({ choices }: { choices: z.infer<typeof choiceSchema>[] }, place: Place) =>
  choices.find(({ placeId, madeAt }) => placeId === place.id && kmBetween(madeAt, place) <= CHOICE_HOLDS_KM)
    ?.station;

/** The stations within reach of a place, and the one that it uses: its chosen one, or else the nearest. */
export function useStations(place: Place, enabled = true) {
  const app = useApp();
  const { lat, lon } = place;
  const nearby = useQuery({
    ...cachedQuery(app, {
      key: ['tide-stations', lat, lon],
      schema: stationListSchema,
      staleMs: 7 * DAY_MS,
      fetch: () =>
        app.services.api.get('/v1/tides/stations', { query: { lat, lon }, schema: stationListSchema }),
    }),
    enabled,
  });
  const chosen = useAppStore(tidesStore, (state) => chosenStation(state, place));
  return { nearby, station: chosen ?? nearby.data?.stations[0] };
}

export function useStationSearch(q: string, { lat, lon }: Coordinates) {
  const { api } = useApp().services;
  return useQuery({
    queryKey: ['tide-station-search', q, lat, lon],
    queryFn: ({ signal }) =>
      api.get('/v1/tides/stations', { query: { q, lat, lon }, schema: stationListSchema, signal }),
    enabled: q !== '',
    placeholderData: keepPreviousData,
  });
}

export interface Tides extends TideTable {
  place: Place;
  points: TidePoint[];
  today: TideDay;
  week: TideDay[];
}

type TidesState =
  | { status: 'loading' | 'no-station' }
  | { status: 'failed'; retry(): unknown }
  | { status: 'ready'; tides: Tides };

/** While not enabled it asks for nothing, and gives only what is stored. */
export function useTides(place: Place, enabled = true): TidesState {
  const app = useApp();
  const nowMs = useNow();
  const { nearby, station } = useStations(place, enabled);
  const id = station?.id ?? '';
  const table = useQuery({
    ...cachedQuery(app, {
      key: ['tides', id],
      schema: tideTableSchema,
      staleMs: 6 * HOUR_MS,
      fetch: () =>
        app.services.api.get(`/v1/tides/${id}`, { query: { days: DAYS_FETCHED }, schema: tideTableSchema }),
    }),
    enabled: enabled && Boolean(station),
  });
  const points = useMemo(() => toPoints(table.data?.predictions ?? []), [table.data]);

  const week = table.data ? weekFrom(table.data, nowMs) : [];
  if (table.data && week[0])
    return { status: 'ready', tides: { ...table.data, place, points, week, today: week[0] } };
  if (!station && nearby.data) return { status: 'no-station' };
  const awaited = station ? table : nearby;
  return awaited.isFetching ? { status: 'loading' } : { status: 'failed', retry: awaited.refetch };
}
