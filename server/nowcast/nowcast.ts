// SEED
import type { Platform } from '@/server/platform/platform';

export interface Nowcast {
  seed?: never;
}

export async function createNowcast(_platform: Platform, _needs: object): Promise<Nowcast> {
  return {};
}
