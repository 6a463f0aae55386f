// SEED
import type { Platform } from '@/server/platform/platform';

export interface Alerts {
  seed?: never;
}

export async function createAlerts(_platform: Platform, _needs: object): Promise<Alerts> {
  return {};
}
