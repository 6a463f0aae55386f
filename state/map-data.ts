import { queryOptions, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { BASEMAP_PATH, styleSchema } from '@/core/basemap/style';
import { tileSketchSchema } from '@/core/basemap/tiles';
import type { TileAddress } from '@/core/basemap/view';
import type { Coordinates } from '@/core/geo';
import type { FieldId } from '@/core/map/layers';
import { mapManifestSchema, type LayerManifest } from '@/core/map/manifest';
import { layerSeriesSchema } from '@/core/map/point-series';
import { positionNameSchema } from '@/core/search';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';
import type { TimedReading } from '@/core/timeline/reading';
import { useApp, type App } from './app';
import { useNow } from './now';

const RETRY_MS = 10 * SECOND_MS;
/** An older list names frames that the server has dropped, and would pass old radar off as the newest. */
const MANIFEST_LASTS_MS = 10 * MINUTE_MS;
const NO_READINGS: TimedReading[] = [];

const untilItWorks = ({ state }: { state: { status: string } }) => state.status === 'error' && RETRY_MS;

export function useInForeground(): boolean {
  const { system } = useApp().services;
  return useSyncExternalStore(system.onForegroundChange, system.isInForeground);
}

/** A field's frames and legend, renewed each minute while `enabled`. */
export function useMapField(field: FieldId, enabled: boolean) {
  const { api } = useApp().services;
  const { data, dataUpdatedAt, errorUpdatedAt, refetch } = useQuery({
    queryKey: ['map', 'layers'],
    queryFn: () => api.get('/v1/map/layers', { schema: mapManifestSchema }),
    enabled,
    staleTime: MINUTE_MS / 2,
    refetchInterval: (query) => untilItWorks(query) || MINUTE_MS,
  });
  const isOutdated = useNow() - dataUpdatedAt > MANIFEST_LASTS_MS;
  return {
    layer: isOutdated ? undefined : data?.layers.find(({ id }) => id === field),
    hasFailed: errorUpdatedAt > dataUpdatedAt,
    retry: refetch,
  };
}

/** A layer's value at a point in each of the frames given. Empty while unknown. */
export function useReadings(layer: LayerManifest | undefined, point: Coordinates | null): TimedReading[] {
  const { api } = useApp().services;
  const frames = layer?.frames ?? [];
  const subject = `${layer?.id} ${point?.lat} ${point?.lon}`;
  const { data } = useQuery<TimedReading[]>({
    queryKey: ['map', 'readings', subject, frames.map(({ id }) => id).join()],
    async queryFn({ signal }) {
      const query = {
        lat: point?.lat,
        lon: point?.lon,
        from: frames[0]?.time,
        to: frames[frames.length - 1]?.time,
      };
      const series = await api.get(`/v1/map/layers/${layer?.id}/point`, {
        query,
        signal,
        schema: layerSeriesSchema,
      });
      return series.readings.map((reading) => ({ ...reading, timeMs: Date.parse(reading.time) }));
    },
    enabled: frames.length > 0 && point !== null,
    staleTime: Infinity,
    gcTime: MINUTE_MS,
    refetchInterval: untilItWorks,
    // New frames keep the old curve until theirs arrives. Another layer or place does not.
    placeholderData: (earlier, query) => (query?.queryKey[2] === subject ? earlier : undefined),
  });
  return data ?? NO_READINGS;
}

/** A server that is still building its base map gives a style without tiles, and is asked again. */
export const baseStyleQuery = ({ services }: App, scheme: string) =>
  queryOptions({
    queryKey: ['map', 'style', scheme],
    queryFn: () => services.api.get(`${BASEMAP_PATH}/styles/${scheme}`, { schema: styleSchema }),
    staleTime: HOUR_MS,
    gcTime: Infinity,
    refetchInterval: ({ state }) => !state.data?.sources.base && RETRY_MS,
  });

export const sketchQuery = ({ services }: App, { z, x, y }: TileAddress) =>
  queryOptions({
    queryKey: ['map', 'sketch', z, x, y],
    queryFn: () => services.api.get(`${BASEMAP_PATH}/sketches/${z}/${x}/${y}`, { schema: tileSketchSchema }),
    staleTime: Infinity,
    refetchInterval: untilItWorks,
  });

/** The nearest town and the time zone of a tapped spot. */
export const spotNameQuery = ({ services }: App, { lat, lon }: Coordinates) =>
  queryOptions({
    queryKey: ['map', 'spot', lat, lon],
    queryFn: () =>
      services.api.get('/v1/places/nearest', { query: { lat, lon }, schema: positionNameSchema }),
    staleTime: Infinity,
    gcTime: MINUTE_MS,
  });
