// SEED
export interface AlertSource {
  seed?: never;
}
