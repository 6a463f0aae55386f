import { toDegrees, toRadians, wrapDegrees } from '@/core/geo';
import { createLocator, type GridGeometry } from './geometry';

/** The whole degrees from true north that a wind comes from. A calm has no direction. */
export const windFromDeg = (east: number, north: number): number | null =>
  east === 0 && north === 0 ? null : wrapDegrees(Math.round(toDegrees(Math.atan2(-east, -north))));

/** The grid's rotation changes by a tenth of a degree over this many cells of a 3 km grid. */
const CELLS_PER_ANGLE = 4;

/** Turns components that follow the grid's axes into east and north, in place. */
export function turnToTrueNorth(u: Float32Array, v: Float32Array, geometry: GridGeometry): void {
  const { columns, rows } = geometry;
  const { rotationDeg } = createLocator(geometry);
  for (let row = 0; row < rows; row++) {
    for (let first = 0; first < columns; first += CELLS_PER_ANGLE) {
      const end = Math.min(first + CELLS_PER_ANGLE, columns);
      const angle = toRadians(rotationDeg((first + end - 1) / 2, row));
      const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
      for (let cell = row * columns + first; cell < row * columns + end; cell++) {
        const along = u[cell]!;
        u[cell] = along * cos + v[cell]! * sin;
        v[cell] = v[cell]! * cos - along * sin;
      }
    }
  }
}
