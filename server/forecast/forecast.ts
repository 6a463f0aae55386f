// SEED
import type { Platform } from '@/server/platform/platform';

export interface Forecasts {
  seed?: never;
}

export async function createForecasts(_platform: Platform, _needs: object): Promise<Forecasts> {
  return {};
}
