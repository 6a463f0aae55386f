// SEED
import type { Platform } from '@/server/platform/platform';

export interface Basemap {
  seed?: never;
}

export async function createBasemap(_platform: Platform): Promise<Basemap> {
  return {};
}
