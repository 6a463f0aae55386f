// SEED
import type { Controls } from '@/dev/controls/controls';
import type { Platform } from '@/server/platform/platform';
import type { PushSenders } from '@/server/push/sender';

export const createStandInSenders = (_platform: Platform, _controls: Controls): PushSenders => ({});
