import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import type { Place } from '@/core/places/place';
import type { App } from '@/state/app';
import { selectPlace } from '@/state/places';

export function openPlace(app: App, { id }: Place): void {
  Keyboard.dismiss();
  selectPlace(app, id);
  router.navigate('/');
}
