import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { refreshAlerts } from '@/state/alerts';
import { useApp, type App } from '@/state/app';
import { selectPlace } from '@/state/places';

const FORECAST_PATH = /^\/(?:\?place=([\w-]+))?$/;
const OWN_PATH = /^\/\w/;

function open(app: App, path: string) {
  const [isForecast, placeId] = FORECAST_PATH.exec(path) ?? [];
  if (placeId) selectPlace(app, placeId);
  if (isForecast) {
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  } else if (OWN_PATH.test(path)) router.navigate(path as Href);
}

/** Mounted once beside the navigator, to open what a tapped notification is about. */
export function NotificationRouter() {
  const app = useApp();
  useEffect(
    () =>
      app.services.push.onReceive(({ path, tapped }) => {
        void refreshAlerts(app);
        if (tapped) open(app, path);
      }),
    [app],
  );
  return null;
}
