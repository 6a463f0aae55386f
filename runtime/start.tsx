// SEED
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { Services } from '@/services/services';

const routes = require.context('../app');

export function startApp(_services: Services): void {
  registerRootComponent(() => <ExpoRoot context={routes} />);
}
