import { hasUnknown, interpolateLevels, isUniform, UNKNOWN_LEVEL } from '@/server/grids/levels';
import { magnify, MOST_CELLS_TO_MAGNIFY } from './magnify';
import type { Mesh } from './mesh';

/** Positions are fixed-point numbers with 16 bits of fraction. */
const ONE = 1 << 16;

function fillPatch(
  levels: Uint8Array,
  mesh: Mesh,
  corner: number,
  pixels: Uint8Array,
  start: number,
  size: number,
) {
  const { columns, rows, patchSize } = mesh;
  const width = mesh.area.columns | 0;
  const below = corner + mesh.across + 1;
  const along = (positions: Float64Array, side: number, share: number) =>
    (positions[corner + side]! + (positions[below + side]! - positions[corner + side]!) * share) * ONE;

  for (let line = 0; line < patchSize; line++) {
    const share = line / patchSize;
    let column = along(columns, 0, share) | 0;
    let row = along(rows, 0, share) | 0;
    const columnStep = ((along(columns, 1, share) - column) / patchSize) | 0;
    const rowStep = ((along(rows, 1, share) - row) / patchSize) | 0;
    const first = (start + line * size) | 0;
    const end = (first + patchSize) | 0;
    for (
      let pixel = first;
      pixel < end;
      pixel++, column = (column + columnStep) | 0, row = (row + rowStep) | 0
    ) {
      const cell = (Math.imul(row >> 16, width) + (column >> 16)) | 0;
      const a = levels[cell]!;
      const b = levels[cell + 1]!;
      const c = levels[cell + width]!;
      const d = levels[cell + width + 1]!;
      const across = (column >> 8) & 255;
      const down = (row >> 8) & 255;
      // Only the unknown level carries into the ninth bit.
      if (((a + 1) | (b + 1) | (c + 1) | (d + 1)) > UNKNOWN_LEVEL) {
        pixels[pixel] =
          (a & b & c & d) === UNKNOWN_LEVEL
            ? a
            : interpolateLevels(levels, cell, width, across / 256, down / 256);
      } else {
        const upper = (a << 8) + Math.imul(b - a, across);
        const lower = (c << 8) + Math.imul(d - c, across);
        pixels[pixel] = ((upper << 8) + Math.imul(lower - upper, down) + ONE / 2) >> 16;
      }
    }
  }
}

/** The level at each pixel of a view, from the levels of its mesh's area. */
export function resample(levels: Uint8Array, mesh: Mesh, size: number): Uint8Array {
  const { left, top, across, down, patchSize } = mesh;
  const pixels = new Uint8Array(size * size);
  if (across * down * patchSize ** 2 < pixels.length) pixels.fill(UNKNOWN_LEVEL);
  else if (isUniform(levels)) return pixels.fill(levels[0]!);
  else if (mesh.cellsPerPixel <= MOST_CELLS_TO_MAGNIFY && !hasUnknown(levels))
    return magnify(levels, mesh, pixels);

  for (let y = 0; y < down; y++) {
    for (let x = 0; x < across; x++) {
      const start = (top + y * patchSize) * size + left + x * patchSize;
      fillPatch(levels, mesh, y * (across + 1) + x, pixels, start, size);
    }
  }
  return pixels;
}
