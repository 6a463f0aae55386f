// SEED
export interface FireSources {
  seed?: never;
}
