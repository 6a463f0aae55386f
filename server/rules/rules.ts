// SEED
import type { Platform } from '@/server/platform/platform';

export interface Rules {
  seed?: never;
}

export async function createRules(_platform: Platform, _needs: object): Promise<Rules> {
  return {};
}
