// SEED
export interface ForecastSources {
  seed?: never;
}
