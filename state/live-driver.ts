import { quietUntil } from '@/core/alerts/quiet-hours';
import { liveContent, type LiveContent } from '@/core/live/content';
import { readLiveData } from '@/core/live/data-message';
import { liveVerdict, LONGEST_ACTIVITY_MS } from '@/core/live/verdict';
import type { Place } from '@/core/places/place';
import type { NextHour } from '@/core/precipitation/minutes';
import { precipitationTiming } from '@/core/precipitation/timing';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { alertSettingsStore, prefsIn } from './alert-settings';
import { definePerApp, type App } from './app';
import { layoutStore } from './layout';
import { liveStore } from './live';
import { minutesQuery } from './minutes';
import { nowStore } from './now';
import { activePlaceIn, placesStore } from './places';
import { canUseNow, premiumStore } from './premium';
import { pushStore } from './push';

const MAY_BE_PUSHED_TO = ['on', 'checking'];
/** Where the server can start one it goes first, so that the two never both do. It looks every minute. */
const WAIT_FOR_SERVER_MS = 3 * MINUTE_MS;

/** Since when the open app has seen rain due. */
const wetSince = definePerApp((): { ms?: number } => ({}));

const isWanted = (app: App) => liveStore(app).getState().enabled && canUseNow(app, 'live-precipitation');

function mayStartHere(app: App, place: Place, nowMs: number): boolean {
  if (!app.services.system.isInForeground()) return false;
  const { startToken, shownUntil } = liveStore(app).getState();
  const serverCanStart = startToken !== null && MAY_BE_PUSHED_TO.includes(pushStore(app).getState().status);
  // With no dry hour seen since the last one, only the server knows whether this is a new shower.
  if (serverCanStart && nowMs < shownUntil + LONGEST_ACTIVITY_MS) return false;
  if (serverCanStart && nowMs - (wetSince(app).ms ??= nowMs) < WAIT_FOR_SERVER_MS) return false;
  const prefs = prefsIn(alertSettingsStore(app).getState(), place.id);
  return quietUntil(prefs, nowMs, (timeMs) => -new Date(timeMs).getTimezoneOffset()) === null;
}

/** One that is gone while it should still be there was dismissed, and stays away for this shower. */
async function showUnlessDismissed(app: App, content: LiveContent): Promise<void> {
  const { live, clock, system } = app.services;
  if (live.isShowing() || clock.now() >= liveStore(app).getState().shownUntil) await live.show(content);
  // Android removes a stale one itself.
  liveStore(app).setState({
    shownUntil: system.platform === 'android' ? content.staleAt : content.madeAt + HOUR_MS,
  });
}

function end(app: App): Promise<void> {
  wetSince(app).ms = undefined;
  if (liveStore(app).getState().shownUntil > 0) liveStore(app).setState({ shownUntil: 0 });
  return app.services.live.end();
}

/** Whether one is showing, or has shown since the last dry hour that the phone saw. */
export const isFollowingRain = (app: App): boolean =>
  app.services.live.isShowing() || liveStore(app).getState().shownUntil > 0;

/** Brings live precipitation in line with the active place's next hour. */
export async function refreshLive(app: App): Promise<void> {
  const { live, clock, system } = app.services;
  const place = activePlaceIn(placesStore(app).getState());
  if (!place || !isWanted(app)) return end(app);

  const verdictOn = (hour: NextHour) => liveVerdict(precipitationTiming(hour, clock.now()), clock.now());
  let nextHour = await app.queries.fetchQuery(minutesQuery(app, place));
  // The server may have started it on newer radar than the phone holds.
  if (verdictOn(nextHour) === 'end' && live.isShowing())
    nextHour = await app.queries.fetchQuery({ ...minutesQuery(app, place), staleTime: 0 });
  const [verdict, nowMs] = [verdictOn(nextHour), clock.now()];
  if (verdict === 'end') return end(app);
  if (verdict === 'show' && (live.isShowing() || mayStartHere(app, place, nowMs))) {
    const reader = { place, zone: system.region().timeZone, units: layoutStore(app).getState().units };
    await showUnlessDismissed(app, liveContent(nextHour, reader, nowMs));
  }
}

/** Follows the rain while the app is open. A failure leaves what is showing to go stale by itself. */
export function startLive(app: App): void {
  let running = Promise.resolve();
  const refresh = () => {
    if (app.services.system.isInForeground()) running = running.then(() => refreshLive(app)).catch(() => {});
  };
  app.services.live.onTokens((tokens) =>
    liveStore(app).setState({
      ...tokens,
      ...(tokens.activityToken && { shownUntil: app.services.clock.now() + HOUR_MS }),
    }),
  );
  liveStore(app).subscribe(({ enabled }, before) => enabled !== before.enabled && refresh());
  for (const store of [nowStore, placesStore, premiumStore, pushStore]) store(app).subscribe(refresh);
  refresh();
}

/** Draws what the server pushed while the app was closed. */
export async function applyLivePush(app: App, data: Record<string, unknown>): Promise<void> {
  const content = readLiveData(data);
  if (content === undefined) return;
  await (content && isWanted(app) ? showUnlessDismissed(app, content) : end(app));
}
