import * as z from 'zod';
import type { App } from './app';
import { definePersistedStore, useAppStore } from './store';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  onboarded: z.boolean(),
  appearance: z.enum(APPEARANCES),
});

export type Appearance = z.infer<typeof settingsSchema>['appearance'];

export const settingsStore = definePersistedStore({
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  initial: () => ({ onboarded: false, appearance: 'system' as const }),
});

export const finishOnboarding = (app: App): void => settingsStore(app).setState({ onboarded: true });

export const setAppearance = (app: App, appearance: Appearance): void =>
  settingsStore(app).setState({ appearance });

export const useOnboarded = (): boolean => useAppStore(settingsStore, ({ onboarded }) => onboarded);

export const useAppearance = (): Appearance => useAppStore(settingsStore, ({ appearance }) => appearance);
