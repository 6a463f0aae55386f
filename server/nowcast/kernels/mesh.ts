import type { Extent } from '@/server/grids/pyramid';
import { reshaped } from './raster';
import type { Box } from './tiles';

export interface Position {
  x: number;
  y: number;
}

/** Where the corners of a frame's tiles lie in a source. Cells between corners are interpolated. */
export interface Mesh<Corner extends Position = Position> extends Extent {
  tileStride: number;
  /** Row by row. */
  corners: Corner[][];
}

export function meshOver<Corner extends Position>(
  { columns, rows }: Extent,
  tileStride: number,
  cornerAt: (x: number, y: number) => Corner,
): Mesh<Corner> {
  const tiles = reshaped({ columns, rows, stride: 1 }, tileStride);
  const corners = Array.from({ length: tiles.rows + 1 }, (_, row) =>
    Array.from({ length: tiles.columns + 1 }, (_, column) => cornerAt(column * tileStride, row * tileStride)),
  );
  return { columns, rows, tileStride, corners };
}

export const boxAround = (a: Position, b: Position, c: Position, d: Position): Box => ({
  left: Math.min(a.x, b.x, c.x, d.x),
  top: Math.min(a.y, b.y, c.y, d.y),
  right: Math.max(a.x, b.x, c.x, d.x),
  bottom: Math.max(a.y, b.y, c.y, d.y),
});
