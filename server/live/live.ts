// SEED
import type { Platform } from '@/server/platform/platform';

export interface LivePrecipitation {
  seed?: never;
}

export async function createLivePrecipitation(
  _platform: Platform,
  _needs: object,
): Promise<LivePrecipitation> {
  return {};
}
