import { focusManager, onlineManager } from '@tanstack/react-query';
import type { App } from './app';
import { defineStore, useAppStore } from './store';

const connectionStore = defineStore(() => ({ online: true }));

/** Stale queries are fetched again when the app returns to the foreground or the network comes back. */
export function watchConnection(app: App): void {
  const { system } = app.services;
  system.onForegroundChange((inForeground) => focusManager.setFocused(inForeground));
  system.onNetworkChange((online) => {
    connectionStore(app).setState({ online });
    onlineManager.setOnline(online);
  });
}

/** Runs a task now, at each return to the foreground and when the network comes back. */
export function onEachOpening(app: App, task: () => unknown): void {
  task();
  app.services.system.onForegroundChange((inForeground) => inForeground && task());
  connectionStore(app).subscribe(({ online }, before) => online && !before.online && task());
}

/** Whether the phone has a network. The server may still be out of reach, which a query's error tells. */
export const useOnline = (): boolean => useAppStore(connectionStore, ({ online }) => online);
