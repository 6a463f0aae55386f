import type { Coordinates } from '@/core/geo';
import { FIX_TIMEOUT_MS, type LocationService } from './location';

const position = () =>
  new Promise<Coordinates>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      reject,
      { timeout: FIX_TIMEOUT_MS },
    ),
  );

/** The browser's own API: expo-location's web side accepts a cached position of any age. */
export const deviceLocation: LocationService = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undecided' : state;
  },
  // A browser asks only when a position is wanted.
  requestPermission: () =>
    position().then(
      () => 'granted',
      (error: GeolocationPositionError) => (error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
    ),
  position,
};
