import { UNKNOWN_LEVEL } from '@/server/grids/levels';
import { blankLevels, reshaped, type Levels, type Shape } from './raster';

// Most of the country is dry most of the time. Tiles record where it is not, so that work goes only there.

export const HAS_DRY = 1;
const HAS_ECHO = 2;
export const HAS_UNKNOWN = 4;

/** A cell for each tile, holding the flags of what lies in it. */
export type Tiles = Levels;

/** In radar cells. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const EVERYWHERE: Box[] = [{ left: 0, top: 0, right: Infinity, bottom: Infinity }];

const FLAG_OF_LEVEL = new Uint8Array(256).fill(HAS_ECHO);
FLAG_OF_LEVEL[0] = HAS_DRY;
FLAG_OF_LEVEL[UNKNOWN_LEVEL] = HAS_UNKNOWN;

export function surveyTiles(levels: Levels, tileStride: number): Tiles {
  const { columns, rows, values } = levels;
  const tiles = blankLevels(reshaped(levels, tileStride));
  const side = tileStride / levels.stride;
  for (let row = 0; row < rows; row++) {
    const rowEnd = (row + 1) * columns;
    for (let at = row * columns, tile = Math.floor(row / side) * tiles.columns; at < rowEnd; tile++) {
      let flags = 0;
      for (const end = Math.min(at + side, rowEnd); at < end; at++) flags |= FLAG_OF_LEVEL[values[at]!]!;
      tiles.values[tile]! |= flags;
    }
  }
  // Tiles that overhang the grid hold some of the unknown beyond it.
  tiles.values.forEach((_, tile) => {
    const [right, bottom] = [(tile % tiles.columns) + 1, Math.floor(tile / tiles.columns) + 1];
    if (right * side > columns || bottom * side > rows) tiles.values[tile]! |= HAS_UNKNOWN;
  });
  return tiles;
}

/** The flags of every tile that comes within `margin` of the box. */
export function flagsAround({ columns, rows, stride, values }: Tiles, box: Box, margin: number): number {
  const left = Math.floor((box.left - margin) / stride);
  const right = Math.floor((box.right + margin) / stride);
  const top = Math.floor((box.top - margin) / stride);
  const bottom = Math.floor((box.bottom + margin) / stride);
  let flags = left < 0 || top < 0 || right >= columns || bottom >= rows ? HAS_UNKNOWN : 0;
  for (let row = Math.max(top, 0); row <= bottom && row < rows; row++) {
    for (let column = Math.max(left, 0); column <= right && column < columns; column++) {
      flags |= values[row * columns + column]!;
    }
  }
  return flags;
}

/** Boxes, which do not overlap, over all tiles within `reach` radar cells of one with an echo. */
export function boxesNearEcho({ columns, rows, stride, values }: Tiles, reach: number): Box[] {
  const radius = Math.ceil(reach / stride);
  const near = new Uint8Array(values.length);
  for (let tile = 0; tile < values.length; tile++) {
    if (!(values[tile]! & HAS_ECHO)) continue;
    const column = tile % columns;
    const row = (tile - column) / columns;
    const left = Math.max(column - radius, 0);
    const right = Math.min(column + radius, columns - 1);
    for (let y = Math.max(row - radius, 0); y <= row + radius && y < rows; y++) {
      for (let x = left; x <= right; x++) near[y * columns + x] = 1;
    }
  }

  const boxes: Box[] = [];
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      const first = column;
      while (column < columns && near[row * columns + column]) column++;
      if (column > first)
        boxes.push({
          left: first * stride,
          top: row * stride,
          right: column * stride,
          bottom: (row + 1) * stride,
        });
    }
  }
  return boxes;
}

/** Visits the cells in the boxes a row at a time: columns `from` up to, but without, `to`. */
export function forEachSpan(
  { columns, rows, stride }: Shape,
  boxes: Box[],
  visit: (row: number, from: number, to: number) => void,
): void {
  for (const { left, top, right, bottom } of boxes) {
    const to = Math.min(right / stride, columns) | 0;
    for (let row = (top / stride) | 0; row < bottom / stride && row < rows; row++)
      visit(row, (left / stride) | 0, to);
  }
}
