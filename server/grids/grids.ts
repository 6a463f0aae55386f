// SEED
import type { Platform } from '@/server/platform/platform';

export interface Grids {
  seed?: never;
}

export async function createGrids(_platform: Platform, _needs: object): Promise<Grids> {
  return {};
}
