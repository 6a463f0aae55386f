import type { Clock } from '@/core/time';
import type { Atmosphere } from '@/dev/atmosphere/atmosphere';
import type { Controls } from '@/dev/controls/controls';
import type { Outages } from '@/dev/controls/outages';

/** What each sample source is made from. */
export interface StandInKit {
  clock: Clock;
  atmosphere: Atmosphere;
  controls: Controls;
  outages: Outages;
}
