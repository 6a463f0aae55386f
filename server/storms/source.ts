// SEED
export interface StormSource {
  seed?: never;
}
