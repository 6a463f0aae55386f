// SEED
import type { Platform } from '@/server/platform/platform';

export interface Places {
  seed?: never;
}

export async function createPlaces(_platform: Platform): Promise<Places> {
  return {};
}
