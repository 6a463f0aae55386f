import type { LiveService } from './live';

/** A browser has no Lock Screen. */
export const createDeviceLive = (): LiveService => ({
  isShowing: () => false,
  show: async () => {},
  end: async () => {},
  onTokens: () => {},
});
