// SEED
import type { LiveService } from './live';

export const createDeviceLive = (): LiveService => ({});
