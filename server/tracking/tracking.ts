// SEED
import type { Platform } from '@/server/platform/platform';

export interface Tracking {
  seed?: never;
}

export async function createTracking(_platform: Platform, _needs: object): Promise<Tracking> {
  return {};
}
