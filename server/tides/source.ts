// SEED
export interface TideSource {
  seed?: never;
}
