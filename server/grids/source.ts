// SEED
export interface GridSources {
  seed?: never;
}
