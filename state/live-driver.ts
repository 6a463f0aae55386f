import { quietUntil } from '@/core/alerts/quiet-hours';
import { liveContent } from '@/core/live/content';
import { readLiveData } from '@/core/live/data-message';
import { liveVerdict } from '@/core/live/verdict';
import type { Place } from '@/core/places/place';
import { precipitationTiming } from '@/core/precipitation/timing';
import { alertSettingsStore, prefsIn } from './alert-settings';
import type { App } from './app';
import { layoutStore } from './layout';
import { liveStore } from './live';
import { minutesQuery } from './minutes';
import { nowStore } from './now';
import { activePlaceIn, placesStore } from './places';
import { canUseNow, premiumStore } from './premium';
import { pushStore } from './push';

const MAY_BE_PUSHED_TO = ['on', 'checking'];

const isWanted = (app: App) => liveStore(app).getState().enabled && canUseNow(app, 'live-precipitation');

function mayStartHere(app: App, place: Place, nowMs: number): boolean {
  const { startToken, shownUntil } = liveStore(app).getState();
  // Where the server can start one, it alone does, so that the two never both start one.
  if (startToken !== null && MAY_BE_PUSHED_TO.includes(pushStore(app).getState().status)) return false;
  return (
    nowMs >= shownUntil &&
    quietUntil(
      prefsIn(alertSettingsStore(app).getState(), place.id),
      nowMs,
      (timeMs) => -new Date(timeMs).getTimezoneOffset(),
    ) === null
  );
}

/** Brings live precipitation in line with the active place's next hour. */
export async function refreshLive(app: App): Promise<void> {
  const { live, clock, system } = app.services;
  const place = activePlaceIn(placesStore(app).getState());
  if (!place || !isWanted(app)) return live.end();

  const nextHour = await app.queries.fetchQuery(minutesQuery(app, place));
  const nowMs = clock.now();
  const timing = precipitationTiming(nextHour, nowMs);
  const verdict = liveVerdict(timing);
  const { shownUntil } = liveStore(app).getState();
  if (verdict === 'end') {
    if (shownUntil > 0) liveStore(app).setState({ shownUntil: 0 });
    return live.end();
  }
  if (verdict === 'leave') return;

  const shows = live.isShowing() || mayStartHere(app, place, nowMs);
  if (shows)
    await live.show(
      liveContent(
        nextHour,
        { place, zone: system.region().timeZone, units: layoutStore(app).getState().units },
        nowMs,
      ),
    );
  if (shows || nowMs < shownUntil) liveStore(app).setState({ shownUntil: timing.knownUntil });
}

/** Follows the rain while the app is open. A failure leaves what is showing to go stale by itself. */
export function startLive(app: App): void {
  let running = Promise.resolve();
  const refresh = () => {
    if (app.services.system.isInForeground()) running = running.then(() => refreshLive(app)).catch(() => {});
  };
  app.services.live.onTokens(liveStore(app).setState);
  liveStore(app).subscribe(({ enabled }, before) => enabled !== before.enabled && refresh());
  for (const store of [nowStore, placesStore, premiumStore, pushStore]) store(app).subscribe(refresh);
  refresh();
}

/** Draws what the server pushed while the app was closed. */
export async function applyLivePush(app: App, data: Record<string, unknown>): Promise<void> {
  const content = readLiveData(data);
  if (content === undefined) return;
  await (content && isWanted(app) ? app.services.live.show(content) : app.services.live.end());
}
