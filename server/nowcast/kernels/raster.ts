import { UNKNOWN_LEVEL } from '@/server/grids/levels';
import { halve, meanLevel, type Extent, type Merge } from '@/server/grids/pyramid';

/** In radar cells from the grid's corner, on any raster: the first radar cell's centre is (0.5, 0.5). */
export interface Position {
  x: number;
  y: number;
}

/** The radar's grid or a coarser copy. */
interface Raster<Values> extends Extent {
  /** Radar cells along each side of a cell. */
  stride: number;
  values: Values;
}

export type Levels = Raster<Uint8Array>;
export type Surface = Raster<Float32Array>;
export type Shape = Omit<Raster<unknown>, 'values'>;

export const rasterOf = <Values>({ columns, rows, stride }: Shape, values: Values): Raster<Values> => ({
  columns,
  rows,
  stride,
  values,
});
export const blankSurface = (shape: Shape): Surface =>
  rasterOf(shape, new Float32Array(shape.columns * shape.rows));
export const blankLevels = (shape: Shape): Levels =>
  rasterOf(shape, new Uint8Array(shape.columns * shape.rows));

/** The same ground in cells of another size. */
export const reshaped = ({ columns, rows, stride }: Shape, newStride: number): Shape => ({
  columns: Math.ceil((columns * stride) / newStride) | 0,
  rows: Math.ceil((rows * stride) / newStride) | 0,
  stride: newStride,
});

/** The power of two whose cells come nearest to the size. */
export const strideFor = (km: number, kmPerCell: number): number =>
  1 << Math.max(0, Math.round(Math.log2(km / kmPerCell)));

/** Gives the copy with a stride, making each only once. */
export type Pyramid = (stride: number) => Levels;

export function pyramidOf(finest: Levels, merge: Merge = meanLevel): Pyramid {
  let coarser: Pyramid | undefined;
  return (stride) => {
    if (stride <= finest.stride) return finest;
    coarser ??= pyramidOf(
      rasterOf(reshaped(finest, finest.stride * 2), halve(finest.values, finest, merge)),
      merge,
    );
    return coarser(stride);
  };
}

/** Bilinear. Beyond the edge, the edge's value holds. */
export function valueAt({ columns, rows, stride, values }: Surface, x: number, y: number): number {
  const across = Math.min(Math.max(x / stride - 0.5, 0), columns - 1);
  const down = Math.min(Math.max(y / stride - 0.5, 0), rows - 1);
  const column = across | 0;
  const row = down | 0;
  const at = row * columns + column;
  const right = column < columns - 1 ? 1 : 0;
  const below = row < rows - 1 ? at + columns : at;
  return mix(
    values[at]!,
    values[at + right]!,
    values[below]!,
    values[below + right]!,
    across - column,
    down - row,
  );
}

/** Bilinear, but the nearest level beside an unknown one. NaN where unknown, as it is beyond the edge. */
export function levelAt(levels: Levels, x: number, y: number): number {
  const { columns, rows, stride, values } = levels;
  const across = x / stride - 0.5;
  const down = y / stride - 0.5;
  if (across >= 0 && down >= 0 && across < columns - 1 && down < rows - 1) {
    const column = across | 0;
    const row = down | 0;
    const at = row * columns + column;
    const a = values[at]!;
    const b = values[at + 1]!;
    const c = values[at + columns]!;
    const d = values[at + columns + 1]!;
    if (a !== UNKNOWN_LEVEL && b !== UNKNOWN_LEVEL && c !== UNKNOWN_LEVEL && d !== UNKNOWN_LEVEL)
      return mix(a, b, c, d, across - column, down - row);
  }
  const nearest = nearestLevel(levels, x, y);
  return nearest === UNKNOWN_LEVEL ? NaN : nearest;
}

export function nearestLevel({ columns, rows, stride, values }: Levels, x: number, y: number): number {
  const column = Math.floor(x / stride);
  const row = Math.floor(y / stride);
  return column >= 0 && row >= 0 && column < columns && row < rows
    ? values[row * columns + column]!
    : UNKNOWN_LEVEL;
}

/** Between the corners of a square, given row by row. */
export function mix(a: number, b: number, c: number, d: number, across: number, down: number): number {
  const upper = a + (b - a) * across;
  return upper + (c + (d - c) * across - upper) * down;
}
