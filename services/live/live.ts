// SEED
export type LiveService = object;
