// SEED
import type { Platform } from '@/server/platform/platform';

export interface Push {
  seed?: never;
}

export async function createPush(_platform: Platform, _needs: object): Promise<Push> {
  return {};
}
