// SEED
import type { Platform } from '@/server/platform/platform';

export interface Tides {
  seed?: never;
}

export async function createTides(_platform: Platform, _needs: object): Promise<Tides> {
  return {};
}
