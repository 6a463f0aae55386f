// SEED
import type { Platform } from '@/server/platform/platform';
import type { PushSenders } from './sender';

export const createConfiguredSenders = (_platform: Platform): PushSenders => ({});
