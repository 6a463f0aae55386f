import { router, useLocalSearchParams } from 'expo-router';
import type { Place } from '@/core/places/place';
import { useActivePlace, usePlace } from '@/state/places';

export const openTides = (place: Place): void =>
  router.push({ pathname: '/tides', params: { place: place.id } });

export const openStations = (place: Place): void =>
  router.push({ pathname: '/tides/stations', params: { place: place.id } });

/** The place that the screen's address names, or else the active one. */
export function useLinkedPlace(): Place | null {
  const { place: id } = useLocalSearchParams<{ place?: string }>();
  const active = useActivePlace();
  return usePlace(id ?? active?.id);
}
