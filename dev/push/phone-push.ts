// SEED
import type { Api } from '@/services/api';
import type { PushService } from '@/services/push/push';

export const createStandInPush = (_api: Api): PushService => ({});
