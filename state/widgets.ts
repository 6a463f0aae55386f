import * as z from 'zod';
import { OFFICIAL_DATA_SET } from '@/core/data-set';
import { placeOrFirst } from '@/core/places/place-list';
import { WIDGET_KINDS, type WidgetContent } from '@/core/widgets/payload';
import { widgetPayload } from '@/core/widgets/timeline';
import type { WidgetWeather } from '@/core/widgets/weather-view';
import { alertsQuery, keptAlerts } from './alerts';
import type { App } from './app';
import { onEachOpening } from './connection';
import { keptSnapshot, refreshForecasts } from './forecast';
import { layoutStore } from './layout';
import { placesStore } from './places';
import { canUseNow, premiumStore } from './premium';
import { definePersistedStore, defineStore, useAppStore } from './store';

/** Changes come in bursts, and the first screen is drawn before the widgets are. */
const SETTLE_MS = 300;

const widgetChoicesSchema = z.object({
  /** Null follows the first place. */
  placeId: z.string().nullable(),
  /** The one kind that works without Premium. */
  freeKind: z.enum(WIDGET_KINDS),
});
type WidgetChoices = z.infer<typeof widgetChoicesSchema>;

const choicesStore = definePersistedStore({
  key: 'widgets',
  version: 1,
  schema: widgetChoicesSchema,
  initial: () => ({ placeId: null, freeKind: 'small' as const }),
});

const publishedStore = defineStore<{ payload: WidgetContent | null }>(() => ({ payload: null }));

const widgetPlace = (app: App) =>
  placeOrFirst(placesStore(app).getState().places, choicesStore(app).getState().placeId);

function keptWeather(app: App): WidgetWeather | null {
  const place = widgetPlace(app);
  const snapshot = place && keptSnapshot(app, place);
  if (!place || !snapshot) return null;
  const alerts = keptAlerts(app, place)?.alerts ?? [];
  return {
    place,
    snapshot,
    alerts: alerts.map(({ event, expires }) => ({ event, endsAt: Date.parse(expires) })),
    units: layoutStore(app).getState().units,
    isSample: app.services.dataSet !== OFFICIAL_DATA_SET,
  };
}

/** From what the phone already holds, with no request. */
export function currentWidgetContent(app: App): WidgetContent {
  const unlocked = canUseNow(app, 'all-widgets') ? WIDGET_KINDS : [choicesStore(app).getState().freeKind];
  return widgetPayload(keptWeather(app), unlocked, app.services.clock.now());
}

async function publishWidgets(app: App): Promise<void> {
  const payload = currentWidgetContent(app);
  publishedStore(app).setState({ payload });
  await app.services.widgets.publish(payload);
}

async function fetchWidgetWeather(app: App): Promise<void> {
  const place = widgetPlace(app);
  if (place)
    await Promise.all([refreshForecasts(app, [place]), app.queries.prefetchQuery(alertsQuery(app, place))]);
}

export async function refreshWidgets(app: App): Promise<void> {
  await fetchWidgetWeather(app);
  await publishWidgets(app);
}

/** Keeps the widgets in step with the weather, the places, the units and Premium. */
export function startWidgets(app: App): void {
  let pending: ReturnType<typeof setTimeout> | undefined;
  const publishSoon = () => {
    clearTimeout(pending);
    pending = setTimeout(() => void publishWidgets(app), SETTLE_MS);
  };
  const follow = () => {
    publishSoon();
    void fetchWidgetWeather(app);
  };
  for (const store of [layoutStore, premiumStore]) store(app).subscribe(publishSoon);
  for (const store of [choicesStore, placesStore]) store(app).subscribe(follow);
  app.queries
    .getQueryCache()
    .subscribe(
      (event) =>
        event.type === 'updated' &&
        event.action.type === 'success' &&
        isWidgetQuery(app, event.query.queryKey) &&
        publishSoon(),
    );
  onEachOpening(app, follow);
}

function isWidgetQuery(app: App, [, lat, lon]: readonly unknown[]): boolean {
  const place = widgetPlace(app);
  return place !== undefined && place.lat === lat && place.lon === lon;
}

export const chooseForWidgets = (app: App, choice: Partial<WidgetChoices>): void =>
  choicesStore(app).setState(choice);

export const useWidgetChoices = (): WidgetChoices => useAppStore(choicesStore, (choices) => choices);

/** What the widgets were last given. */
export const useWidgetContent = (): WidgetContent | null =>
  useAppStore(publishedStore, ({ payload }) => payload);
