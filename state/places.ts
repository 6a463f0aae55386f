import * as z from 'zod';
import { placeSchema, type Locality, type Place } from '@/core/places/place';
import { placeOrFirst, refusalToSave, withoutPlace, withPlace, type Refusal } from '@/core/places/place-list';
import { toIso } from '@/core/time';
import type { App } from './app';
import { definePersistedStore, useAppStore } from './store';

const placesSchema = z.object({
  /** In the user's order, after the current location if that is allowed. */
  places: z.array(placeSchema),
  activeId: z.string().nullable(),
});

type PlacesState = z.infer<typeof placesSchema>;

export const placesStore = definePersistedStore({
  key: 'places',
  version: 1,
  schema: placesSchema,
  initial: () => ({ places: [], activeId: null }),
});

export const activePlaceIn = ({ places, activeId }: PlacesState): Place | null =>
  placeOrFirst(places, activeId) ?? null;

export const selectPlace = (app: App, id: string): void => placesStore(app).setState({ activeId: id });

export function newPlace(app: App, locality: Locality): Place {
  const { system, clock } = app.services;
  return placeSchema.parse({
    ...locality,
    id: system.newId(),
    isCurrentLocation: false,
    order: placesStore(app).getState().places.length,
    createdAt: toIso(clock.now()),
  });
}

const firstSavedOrder = (places: Place[]) => (places[0]?.isCurrentLocation ? 1 : 0);

/** Saves a new place, or puts a deleted one back where it stood. Returns why not, if refused. */
export function savePlace(app: App, place: Place): Refusal | null {
  const { places } = placesStore(app).getState();
  const refusal = refusalToSave(places, place);
  if (!refusal)
    placesStore(app).setState({
      places: withPlace(places, { ...place, order: Math.max(firstSavedOrder(places), place.order) }),
    });
  return refusal;
}

export const deletePlace = (app: App, id: string): void =>
  placesStore(app).setState(({ places }) => ({ places: withoutPlace(places, id) }));

/** `savedIndex` counts the saved places alone. */
export const movePlace = (app: App, place: Place, savedIndex: number): void =>
  placesStore(app).setState(({ places }) => ({
    places: withPlace(places, { ...place, order: firstSavedOrder(places) + savedIndex }),
  }));

export const usePlaces = (): Place[] => useAppStore(placesStore, ({ places }) => places);

export const useActivePlace = (): Place | null => useAppStore(placesStore, activePlaceIn);

export const usePlace = (id: string | undefined): Place | null =>
  useAppStore(placesStore, ({ places }) => places.find((place) => place.id === id) ?? null);
