import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { refreshAlerts } from '@/state/alerts';
import { useApp } from '@/state/app';

const OWN_PATH = /^\/(\w|$)/;

/** Mounted once beside the navigator, to open what a tapped notification is about. */
export function NotificationRouter() {
  const app = useApp();
  useEffect(
    () =>
      app.services.push.onReceive(({ path, tapped }) => {
        void refreshAlerts(app);
        if (tapped && OWN_PATH.test(path)) router.push(path as Href);
      }),
    [app],
  );
  return null;
}
