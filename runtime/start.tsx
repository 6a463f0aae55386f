import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Services } from '@/services/services';
import { createApp, type App } from '@/state/app';
import { watchConnection } from '@/state/connection';
import { keepForecastsFresh } from '@/state/forecast';
import { followLocation } from '@/state/location';
import { startLive } from '@/state/live-driver';
import { startTicking } from '@/state/now';
import { watchEntitlement } from '@/state/premium';
import { startPush } from '@/state/push';
import { startWidgets } from '@/state/widgets';
import { defineBackgroundTasks } from './background';
import { Root } from './Root';

/** What runs for as long as the app does, with or without a screen. */
const EFFECTS = [
  startTicking,
  watchConnection,
  followLocation,
  keepForecastsFresh,
  watchEntitlement,
  startPush,
  startWidgets,
  startLive,
];

/** Starts Petrel on the given services. Screens and background tasks share one app. */
export function startApp(services: Services): void {
  let opening: Promise<App> | undefined;
  const openApp = () =>
    (opening ??= createApp(services).then(
      (app) => {
        for (const start of EFFECTS) start(app);
        return app;
      },
      (error) => {
        // Storage that cannot be read must not pass for empty, or it would be overwritten.
        opening = undefined;
        throw error;
      },
    ));

  void preventAutoHideAsync();
  defineBackgroundTasks(openApp, services);
  registerRootComponent(() => <Root openApp={openApp} />);
}
