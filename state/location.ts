import { kmBetween, type Coordinates } from '@/core/geo';
import { roundTo } from '@/core/numbers';
import { hasMoved, withPlace } from '@/core/places/place-list';
import { positionNameSchema } from '@/core/search';
import { floorTo, MINUTE_MS } from '@/core/time';
import type { LocationPermission } from '@/services/location/location';
import { alertsKey } from './alerts';
import { definePerApp, type App } from './app';
import { moveCached } from './cached-query';
import { onEachOpening } from './connection';
import { forecastKey } from './forecast';
import { nowStore } from './now';
import { deletePlace, newPlace, placesStore } from './places';
import { defineStore, useAppStore } from './store';

/** Fixed, so that its alert preferences outlast a spell with location turned off. */
const CURRENT_LOCATION_ID = '00000000-0000-4000-8000-000000000000';

const RELOCATE_EVERY_MS = 5 * MINUTE_MS;
/** About 10 metres. */
const POSITION_DECIMALS = 4;
/** After a shorter move, the last forecast and alerts stand until new ones arrive. */
const SAME_WEATHER_KM = 2;

interface LocationState {
  /** Null until the system has answered. */
  permission: LocationPermission | null;
  /** With `lost`, the current location stays where the phone last was. */
  fix: 'seeking' | 'found' | 'lost';
}

export const locationStore = defineStore<LocationState>(() => ({ permission: null, fix: 'seeking' }));

const attempts = definePerApp(() => ({ latest: 0 }));

const currentPlace = (app: App) =>
  placesStore(app)
    .getState()
    .places.find((place) => place.isCurrentLocation);

async function placeAt(app: App, { lat, lon }: Coordinates) {
  const position = { lat: roundTo(lat, POSITION_DECIMALS), lon: roundTo(lon, POSITION_DECIMALS) };
  const known = currentPlace(app);
  if (known && !hasMoved(known, position)) return known;
  const name = await app.services.api.get('/v1/places/nearest', {
    query: position,
    schema: positionNameSchema,
  });
  const id = known?.id ?? CURRENT_LOCATION_ID;
  return { ...newPlace(app, { ...name, ...position }), id, isCurrentLocation: true, order: 0 };
}

/** Moves the current location to the phone: position, name and zone together, or not at all. */
export async function locate(app: App): Promise<void> {
  const { location } = app.services;
  const store = locationStore(app);
  const attempt = ++attempts(app).latest;
  const isOvertaken = () => attempt !== attempts(app).latest;
  try {
    const permission = await location.permission();
    if (isOvertaken()) return;
    const known = currentPlace(app);
    store.setState(known ? { permission } : { permission, fix: 'seeking' });
    // A grant for one time has lapsed, which is no refusal.
    if (permission === 'unasked' && known) return store.setState({ fix: 'lost' });
    if (permission !== 'granted') return known && deletePlace(app, known.id);

    const place = await placeAt(app, await location.position());
    if (isOvertaken()) return;
    if (place !== known) {
      if (known && kmBetween(known, place) < SAME_WEATHER_KM)
        for (const keyOf of [forecastKey, alertsKey]) moveCached(app, keyOf(known), keyOf(place));
      placesStore(app).setState(({ places }) => ({ places: withPlace(places, place) }));
    }
    store.setState({ fix: 'found' });
  } catch {
    if (!isOvertaken()) store.setState({ fix: 'lost' });
  }
}

/** Resolves with the user's answer. If it is yes, the current location becomes active once it is found. */
export async function askForLocation(app: App): Promise<LocationPermission> {
  const permission = await app.services.location.requestPermission().catch(() => 'denied' as const);
  locationStore(app).setState({ permission });
  if (permission === 'granted') {
    placesStore(app).setState({ activeId: CURRENT_LOCATION_ID });
    void locate(app);
  }
  return permission;
}

/** Petrel reads the position only while it is on screen. */
export function followLocation(app: App): void {
  const locateIfOpen = () => app.services.system.isInForeground() && locate(app);
  onEachOpening(app, locateIfOpen);
  nowStore(app).subscribe(({ nowMs }, before) => {
    if (before.nowMs < floorTo(nowMs, RELOCATE_EVERY_MS)) void locateIfOpen();
  });
}

export const useLocation = (): LocationState => useAppStore(locationStore, (state) => state);
