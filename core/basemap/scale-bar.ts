import { toDisplay, unitLabel } from '@/core/units/quantities';
import type { Units } from '@/core/units/units';

/** The longest round distance, in the user's units, that fits so many points. */
export function scaleBar(kmPerPoint: number, mostPoints: number, units: Units) {
  const most = toDisplay('distance', kmPerPoint * mostPoints, units);
  const power = 10 ** Math.floor(Math.log10(most));
  const distance = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return { label: `${distance} ${unitLabel('distance', units)}`, points: (mostPoints * distance) / most };
}
