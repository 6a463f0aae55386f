import type { MapEngine } from './engine';

export const loadEngine = async (): Promise<MapEngine> => (await import('./NativeEngine')).engine;
