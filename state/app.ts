import { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { Services } from '@/services/services';
import { openStorage, type AppStorage } from './storage';

/** One running app. Stores and queries hang from it, so they work with no screen mounted. */
export interface App {
  services: Services;
  storage: AppStorage;
  queries: QueryClient;
}

export async function createApp(services: Services): Promise<App> {
  return {
    services,
    storage: await openStorage(services.storage, services.dataSet),
    // Offline, a request fails at once and its screen says so, where by default it would wait in silence.
    queries: new QueryClient({
      defaultOptions: {
        queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
        mutations: { networkMode: 'always' },
      },
    }),
  };
}

/** Declares something that each app has one of, made when first asked for. */
export function definePerApp<T extends object>(create: (app: App) => T): (app: App) => T {
  const made = new WeakMap<App, T>();
  return (app) => {
    const value = made.get(app) ?? create(app);
    made.set(app, value);
    return value;
  };
}

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('This screen was drawn outside startApp.');
  return app;
}
