import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useApp } from '@/state/app';
import { selectPlace, usePlace } from '@/state/places';

/** Where a tap on a widget or the Live Activity arrives: it opens that place's forecast. */
export function PlaceLink() {
  const app = useApp();
  const place = usePlace(useLocalSearchParams<{ id: string }>().id);
  useFocusEffect(
    useCallback(() => {
      if (place) selectPlace(app, place.id);
      router.dismissTo('/');
    }, [app, place]),
  );
  return null;
}
