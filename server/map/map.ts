// SEED
import type { Platform } from '@/server/platform/platform';

export interface MapLayers {
  seed?: never;
}

export async function createMapLayers(_platform: Platform, _needs: object): Promise<MapLayers> {
  return {};
}
