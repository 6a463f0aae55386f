// SEED
import type { Controls } from '@/dev/controls/controls';
import type { Platform } from '@/server/platform/platform';

export function serveStandInStore(_platform: Platform, _controls: Controls): void {}
