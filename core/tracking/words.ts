import { compassWord } from '@/core/format/compass';
import { formatQuantity } from '@/core/format/quantity';
import type { Units } from '@/core/units/units';

/** "12 mi northwest" */
export const describeReach = (reach: { distanceKm: number; bearingDeg: number }, units: Units): string =>
  `${formatQuantity('distance', reach.distanceKm, units).text} ${compassWord(reach.bearingDeg)}`;
