import type { Coordinates } from '@/core/geo';

/** `denied` can be changed only in the system's settings; after `declined` the user can still be asked again. */
export type LocationPermission = 'granted' | 'denied' | 'declined' | 'undecided';

/** The phone's position, while the app is in use. */
export interface LocationService {
  permission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when there is no fix. */
  position(): Promise<Coordinates>;
}

export const FIX_TIMEOUT_MS = 10_000;
