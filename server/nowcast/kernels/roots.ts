import { LADDERS } from '@/server/grids/variables';
import { blankSurface, type Levels, type Surface } from './raster';
import { forEachSpan, type Box } from './tiles';

/** Working on a root of the rate stops one downpour from swamping its surroundings. The unknown level gives 0. */
export const ROOT_OF_LEVEL = LADDERS.precipMmHr.values.map((mmHr) => mmHr ** 0.4 || 0);

export function rootsOf(levels: Levels, boxes: Box[], power = 1): Surface {
  const table = ROOT_OF_LEVEL.map((root) => root ** power);
  const roots = blankSurface(levels);
  forEachSpan(levels, boxes, (row, from, to) => {
    const start = row * levels.columns;
    for (let at = start + from; at < start + to; at++) roots.values[at] = table[levels.values[at]!]!;
  });
  return roots;
}
