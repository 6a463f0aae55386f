// SEED
import type { Platform } from '@/server/platform/platform';

export interface Storms {
  seed?: never;
}

export async function createStorms(_platform: Platform, _needs: object): Promise<Storms> {
  return {};
}
