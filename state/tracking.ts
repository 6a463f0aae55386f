// SEED
import type { TrackedItem } from '@/core/tracking/tracked-item';
import { defineStore } from './store';

export const trackingStore = defineStore(() => ({ items: [] as TrackedItem[] }));
