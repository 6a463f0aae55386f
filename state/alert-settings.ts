import * as z from 'zod';
import { alertPrefsSchema, DEFAULT_ALERT_PREFS, type AlertPrefs } from '@/core/alerts/preferences';
import { mutedEventSchema, REGISTRATION_LIMITS } from '@/core/push/registration';
import type { App } from './app';
import { placesStore } from './places';
import { definePersistedStore, useAppStore } from './store';

const alertSettingsSchema = z.object({
  /** Whether the server may keep this phone's places, to notify it. */
  consent: z.boolean(),
  /** For every place that has no choices of its own, new ones included. */
  usual: alertPrefsSchema,
  byPlace: z.array(z.object({ placeId: z.string(), prefs: alertPrefsSchema })),
  mutedEvents: z.array(mutedEventSchema),
});
type AlertSettings = z.infer<typeof alertSettingsSchema>;

export const alertSettingsStore = definePersistedStore({
  key: 'alerts',
  version: 1,
  schema: alertSettingsSchema,
  initial: () => ({ consent: false, usual: DEFAULT_ALERT_PREFS, byPlace: [], mutedEvents: [] }),
});

export const prefsIn = ({ usual, byPlace }: AlertSettings, placeId: string): AlertPrefs =>
  byPlace.find((entry) => entry.placeId === placeId)?.prefs ?? usual;

export function changePrefs(app: App, placeId: string, changes: Partial<AlertPrefs>): void {
  const { places } = placesStore(app).getState();
  const isOfAnotherPlace = (entry: { placeId: string }) =>
    entry.placeId !== placeId && places.some(({ id }) => id === entry.placeId);
  alertSettingsStore(app).setState((settings) => ({
    byPlace: [
      ...settings.byPlace.filter(isOfAnotherPlace),
      { placeId, prefs: { ...prefsIn(settings, placeId), ...changes } },
    ],
  }));
}

/** Returns how to undo it. */
export function copyPrefsToAllPlaces(app: App, placeId: string): () => void {
  const store = alertSettingsStore(app);
  const { usual, byPlace } = store.getState();
  store.setState((settings) => ({ usual: prefsIn(settings, placeId), byPlace: [] }));
  return () => store.setState({ usual, byPlace });
}

/** False when no more can be muted. */
export function setMuted(app: App, event: string, muted: boolean): boolean {
  const others = alertSettingsStore(app)
    .getState()
    .mutedEvents.filter((name) => name !== event);
  const fits = others.length < REGISTRATION_LIMITS.mutedEvents && mutedEventSchema.safeParse(event).success;
  if (muted && !fits) return false;
  alertSettingsStore(app).setState({ mutedEvents: muted ? [...others, event] : others });
  return true;
}

export const useAlertPrefs = (placeId: string): AlertPrefs =>
  useAppStore(alertSettingsStore, (settings) => prefsIn(settings, placeId));

export const useConsent = (): boolean => useAppStore(alertSettingsStore, ({ consent }) => consent);

export const useMutedEvents = (): string[] =>
  useAppStore(alertSettingsStore, ({ mutedEvents }) => mutedEvents);
