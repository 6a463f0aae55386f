import type { MapEngine } from './engine';

/** MapLibre GL is a chunk of its own, which its React wrapper would otherwise ask for only afterwards. */
export async function loadEngine(): Promise<MapEngine> {
  const [{ engine }] = await Promise.all([import('./BrowserEngine'), import('maplibre-gl')]);
  return engine;
}
