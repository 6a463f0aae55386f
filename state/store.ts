import * as z from 'zod';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { salvage } from '@/core/salvage';
import { definePerApp, useApp, type App } from './app';
import { parseJson } from './storage';

/** Gives an app's zustand store. Stores hold data only; actions are functions that take the app. */
type AppStore<State> = (app: App) => StoreApi<State>;

/** A store that starts afresh at each launch. */
export const defineStore = <State extends object>(initial: (app: App) => State): AppStore<State> =>
  definePerApp((app) => createStore(() => initial(app)));

interface Persistence<State> {
  key: string;
  version: number;
  schema: z.ZodType<State>;
  initial(app: App): NoInfer<State>;
  /** Reshapes what an earlier version stored. The schema checks the result. */
  migrate?(stored: unknown, storedVersion: number): unknown;
}

const envelopeSchema = z.object({ version: z.int(), state: z.unknown() });

function restore<State>(app: App, { key, version, schema, initial, migrate }: Persistence<State>): State {
  const stored = envelopeSchema.safeParse(parseJson(app.storage.read(key))).data;
  if (!stored) return initial(app);
  const state = migrate && stored.version < version ? migrate(stored.state, stored.version) : stored.state;
  return salvage(schema, state, initial(app));
}

/** A store that is saved at each change. Damage costs only the field or list item that it touches. */
export const definePersistedStore = <State extends object>(
  persistence: Persistence<State>,
): AppStore<State> =>
  definePerApp((app) => {
    const { key, version } = persistence;
    const store = createStore(() => restore(app, persistence));
    store.subscribe((state) => app.storage.write(key, JSON.stringify({ version, state })));
    return store;
  });

/** Redraws when the selection changes, compared shallowly: a selector may filter a list or build an object. */
export function useAppStore<State, Selection>(
  store: AppStore<State>,
  select: (state: State) => Selection,
): Selection {
  return useStore(store(useApp()), useShallow(select));
}
