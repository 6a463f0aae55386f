import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type * as z from 'zod';
import { fireDetailSchema, nearbyFiresSchema } from '@/core/fires/fire';
import { finePerimetersSchema, fireOverlaySchema } from '@/core/fires/overlay';
import { observedSmokeSchema } from '@/core/fires/smoke';
import type { Coordinates } from '@/core/geo';
import type { Bounds } from '@/core/shapes';
import { definePerApp, useApp } from './app';
import { trackingStore } from './tracking';
import { detailQuery, hazardQuery, HAZARDS_FRESH_MS } from './tracking-queries';

const NEARBY_KEY = ['fires', 'near'];

/** They are no part of the query's key, so that what is stored for a place stays readable when they change. */
const trackedFireIds = definePerApp((app) => {
  const store = trackingStore(app);
  store.subscribe(({ items }, before) => {
    if (items.length !== before.items.length) void app.queries.invalidateQueries({ queryKey: NEARBY_KEY });
  });
  return () => store.getState().items.flatMap(({ kind, id }) => (kind === 'fire' ? id : []));
});

/** The fires near a place, and the tracked ones however far. */
export function useNearbyFires({ lat, lon }: Coordinates) {
  const app = useApp();
  return useQuery(
    hazardQuery(app, [...NEARBY_KEY, lat, lon], nearbyFiresSchema, () => {
      const query = { lat, lon, include: trackedFireIds(app)().join() || undefined };
      return app.services.api.get('/v1/fires/near', { query, schema: nearbyFiresSchema });
    }),
  );
}

export const useFire = (id: string) => useQuery(detailQuery(useApp(), 'fires', id, fireDetailSchema));

function useOverlay<Data>(path: string, schema: z.ZodType<Data>) {
  const { api } = useApp().services;
  return useQuery({
    queryKey: [path],
    queryFn: ({ signal }) => api.get(path, { schema, signal }),
    refetchInterval: HAZARDS_FRESH_MS,
  });
}

export const useFireOverlay = () => useOverlay('/v1/map/fires', fireOverlaySchema);

export const useObservedSmoke = () => useOverlay('/v1/map/observed-smoke', observedSmokeSchema);

/** `checkedAt` is the overlay's, so that fine perimeters are never older than the coarse ones they replace. */
export function useFinePerimeters(box: Bounds | null, checkedAt: string | undefined) {
  const { api } = useApp().services;
  const [west, south, east, north] = box ?? [];
  const request = { query: { west, south, east, north }, schema: finePerimetersSchema };
  return useQuery({
    queryKey: ['fire-perimeters', box, checkedAt],
    queryFn:
      box && checkedAt
        ? ({ signal }) => api.get('/v1/map/fire-perimeters', { ...request, signal })
        : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  }).data?.perimeters;
}
