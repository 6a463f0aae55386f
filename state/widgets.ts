// SEED
import type { App } from './app';

/** Runs once at start, with or without a screen. */
export function startWidgets(_app: App): void {}
