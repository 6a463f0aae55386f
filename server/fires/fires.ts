// SEED
import type { Platform } from '@/server/platform/platform';

export interface Fires {
  seed?: never;
}

export async function createFires(_platform: Platform, _needs: object): Promise<Fires> {
  return {};
}
