import { useQuery } from '@tanstack/react-query';
import type * as z from 'zod';
import { accuracySchema } from '@/core/forecast/accuracy';
import { historySchema } from '@/core/forecast/history';
import { sourceSeriesSchema } from '@/core/forecast/spread';
import type { Coordinates } from '@/core/geo';
import { useApp } from './app';
import { cachedQuery } from './cached-query';
import { FORECAST_FRESH_MS } from './forecast';

function useAtPlace<Data>(path: string, schema: z.ZodType<Data>, { lat, lon }: Coordinates, enabled = true) {
  const app = useApp();
  return useQuery({
    enabled,
    ...cachedQuery(app, {
      key: [path, lat, lon],
      schema,
      staleMs: FORECAST_FRESH_MS,
      fetch: () => app.services.api.get(`/v1/${path}`, { query: { lat, lon }, schema }),
    }),
  });
}

/** The last 48 hours. */
export const useHistory = (place: Coordinates, isWanted = true) =>
  useAtPlace('history', historySchema, place, isWanted);

/** Each source's own forecast. */
export const useSourceSeries = (place: Coordinates) =>
  useAtPlace('forecast/sources', sourceSeriesSchema, place);

/** How far off each source has lately been nearby. */
export const useAccuracy = (place: Coordinates) => useAtPlace('accuracy', accuracySchema, place);
