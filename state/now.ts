import { createStore } from 'zustand';
import { floorTo, MINUTE_MS } from '@/core/time';
import { definePerApp, type App } from './app';
import { useAppStore } from './store';

export const nowStore = definePerApp(({ services }) => createStore(() => ({ nowMs: services.clock.now() })));

/** Ticks on each minute, and on a return to the foreground, since timers sleep in the background. */
export function startTicking(app: App): void {
  const { clock, system } = app.services;
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick() {
    clearTimeout(timer);
    nowStore(app).setState({ nowMs: clock.now() });
    if (system.isInForeground()) timer = setTimeout(tick, MINUTE_MS - (clock.now() % MINUTE_MS));
  }
  tick();
  system.onForegroundChange(tick);
}

/** The time, renewed each minute. With a step, it is rounded down and redraws only that often. */
export const useNow = (stepMs = 1): number => useAppStore(nowStore, ({ nowMs }) => floorTo(nowMs, stepMs));
