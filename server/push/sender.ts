// SEED
export interface PushSenders {
  seed?: never;
}
