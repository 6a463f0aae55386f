import type { Coordinates } from '@/core/geo';

/**
 * `denied` can be changed only in the system's settings; `undecided` can still be asked for.
 * So can `unasked`, which iOS also reports once a grant for one time has lapsed.
 */
export type LocationPermission = 'granted' | 'denied' | 'undecided' | 'unasked';

/** The phone's position, while the app is in use. */
export interface LocationService {
  permission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when there is no fix. */
  position(): Promise<Coordinates>;
}

export const FIX_TIMEOUT_MS = 10_000;
