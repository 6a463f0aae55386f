import { UNKNOWN_LEVEL } from '@/server/grids/levels';
import type { Extent } from '@/server/grids/pyramid';
import { flagsIn, levelThen, momentAt, type Moment, type RainField } from './field';
import { reshaped } from './raster';
import { HAS_DRY, HAS_UNKNOWN, type Box } from './tiles';
import { Trail } from './trail';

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

/** Draws a frame by looking each cell up in the source. Only tiles of mixed content are sampled. */
export function warp({ columns, rows, tileStride, corners }: Mesh, source: Moment): Uint8Array {
  const frame = new Uint8Array(columns * rows);
  const background = new Uint8Array(columns);
  const mixed: number[] = [];

  function sampleTile(upper: Position[], lower: Position[], tile: number, top: number, bottom: number) {
    const left = tile * tileStride;
    const width = Math.min(tileStride, columns - left);
    const [a, b, c, d] = [upper[tile]!, upper[tile + 1]!, lower[tile]!, lower[tile + 1]!];
    for (let row = top; row < bottom; row++) {
      const down = (row - top + 0.5) / tileStride;
      const startX = a.x + (c.x - a.x) * down;
      const startY = a.y + (c.y - a.y) * down;
      const stepX = (b.x + (d.x - b.x) * down - startX) / tileStride;
      const stepY = (b.y + (d.y - b.y) * down - startY) / tileStride;
      for (let cell = 0, at = row * columns + left; cell < width; cell++, at++) {
        const level = levelThen(source, startX + stepX * (cell + 0.5), startY + stepY * (cell + 0.5));
        frame[at] = level >= 0 ? level + 0.5 : UNKNOWN_LEVEL;
      }
    }
  }

  for (let band = 0; band < corners.length - 1; band++) {
    const [upper, lower] = [corners[band]!, corners[band + 1]!];
    const top = band * tileStride;
    const bottom = Math.min(top + tileStride, rows);
    background.fill(0);
    mixed.length = 0;
    for (let tile = 0; tile < upper.length - 1; tile++) {
      const box = boxAround(upper[tile]!, upper[tile + 1]!, lower[tile]!, lower[tile + 1]!);
      const flags = flagsIn(source, box);
      if (flags === HAS_UNKNOWN) background.fill(UNKNOWN_LEVEL, tile * tileStride, (tile + 1) * tileStride);
      else if (flags !== HAS_DRY) mixed.push(tile);
    }
    for (let row = top; row < bottom; row++) frame.set(background, row * columns);
    for (const tile of mixed) sampleTile(upper, lower, tile, top, bottom);
  }
  return frame;
}

/** The forecast on the radar's own grid at each lead time, which must rise. */
export function* futureFrames(field: RainField, leadsMin: number[]) {
  const { levels, tiles } = field.stages[0]!;
  const mesh = meshOver(levels, tiles.stride, (x, y) => new Trail(field.motion, x, y));
  for (const leadMin of leadsMin) {
    for (const row of mesh.corners) row.forEach((corner) => corner.followTo(leadMin));
    yield { leadMin, levels: warp(mesh, momentAt(field, leadMin)) };
  }
}
