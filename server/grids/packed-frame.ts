import type { GridGeometry } from './geometry';
import type { Pack } from './pack';
import { packPlane } from './plane';
import { highestCode, meanLevel } from './pyramid';
import { MAP_VARIABLES, type PlaneName, type Planes } from './variables';

/** A frame that is ready to store. */
export interface PackedFrame {
  validAt: number;
  geometry: GridGeometry;
  planes: Partial<Record<PlaneName, Pack>>;
}

export function checkFit(variable: string, cells: ArrayLike<number>, { columns, rows }: GridGeometry): void {
  if (cells.length !== columns * rows) {
    throw new RangeError(`${variable} does not fit a grid of ${columns} by ${rows}`);
  }
}

/** Heavy work, for a worker thread. */
export function packFrame(validAt: number, geometry: GridGeometry, planes: Planes): PackedFrame {
  const packed: PackedFrame['planes'] = {};
  for (const variable of MAP_VARIABLES) {
    const levels = planes[variable];
    if (!levels) continue;
    checkFit(variable, levels, geometry);
    packed[variable] = packPlane(levels, geometry, variable === 'precipKind' ? highestCode : meanLevel);
  }
  return { validAt, geometry, planes: packed };
}
