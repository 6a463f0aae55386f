// SEED
export type PushService = object;
