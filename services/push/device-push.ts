// SEED
import type { Api } from '@/services/api';
import type { PushService } from './push';

export const createDevicePush = (_api: Api): PushService => ({});
