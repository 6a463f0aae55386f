import type { ForecastSnapshot } from '@/core/forecast/snapshot';
import type { Coordinates } from '@/core/geo';
import { Problem } from '@/server/http/problem';
import type { Platform } from '@/server/platform/platform';

export interface Forecasts {
  /** For a person who is looking: may spend the point APIs' budget. Fails when nothing is known. */
  forPerson(point: Coordinates): Promise<ForecastSnapshot>;
  /** For background work: reads only caches and our own grids. Null when they hold nothing. */
  fromCaches(point: Coordinates): Promise<ForecastSnapshot | null>;
}

export async function createForecasts(_platform: Platform, _needs: object): Promise<Forecasts> {
  return {
    forPerson: () => Promise.reject(new Problem(503, 'No forecast source has answered for this place yet.')),
    fromCaches: async () => null,
  };
}
