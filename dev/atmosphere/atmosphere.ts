// SEED
import type { Clock } from '@/core/time';
import type { Controls } from '@/dev/controls/controls';

export interface Atmosphere {
  seed?: never;
}

export const createAtmosphere = (_clock: Clock, _controls: Controls): Atmosphere => ({});
