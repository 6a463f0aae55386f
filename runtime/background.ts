// SEED
import type { App } from '@/state/app';

/** Called while the entry module loads, as the system requires of tasks. */
export function defineBackgroundTasks(_openApp: () => Promise<App>): void {}
