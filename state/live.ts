// SEED
import { NO_LIVE_ACTIVITY } from '@/core/push/registration';
import { defineStore } from './store';

export const liveStore = defineStore(() => NO_LIVE_ACTIVITY);
