import type { App } from './app';
import { refreshForecasts } from './forecast';
import { isFollowingRain, refreshLive } from './live-driver';
import { verifyEntitlement } from './premium';
import { updateRegistration } from './push';
import { refreshWidgets } from './widgets';

/** Needs no screen and reads no position. Resolves to whether every forecast is fresh. */
export async function refreshInBackground(app: App): Promise<boolean> {
  const [areFresh] = await Promise.all([refreshForecasts(app), verifyEntitlement(app)]);
  await refreshWidgets(app);
  await Promise.allSettled([updateRegistration(app), isFollowingRain(app) && refreshLive(app)]);
  await app.storage.settled();
  return areFresh;
}
