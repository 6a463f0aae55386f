// SEED
import type { App } from './app';

/** Runs once at start, with or without a screen. */
export function startPush(_app: App): void {}

/** Onboarding's "Allow notifications". Resolves once the user has answered, and never rejects. */
export async function askForNotifications(_app: App): Promise<void> {}
