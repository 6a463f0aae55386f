import * as z from 'zod';
import { liveRegistrationSchema, NO_LIVE_ACTIVITY } from '@/core/push/registration';
import type { App } from './app';
import { definePersistedStore, useAppStore } from './store';

export const liveStore = definePersistedStore({
  key: 'live',
  version: 1,
  schema: liveRegistrationSchema.extend({
    /** This spell of rain has had its activity: one that the user dismissed is not started again before then. */
    shownUntil: z.number(),
  }),
  initial: () => ({ ...NO_LIVE_ACTIVITY, enabled: true, shownUntil: 0 }),
});

export const setLiveEnabled = (app: App, enabled: boolean): void =>
  liveStore(app).setState({ enabled, shownUntil: 0 });

export const useLiveEnabled = (): boolean => useAppStore(liveStore, ({ enabled }) => enabled);
