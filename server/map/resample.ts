import { hasUnknown, interpolateLevels, isUniform, UNKNOWN_LEVEL } from '@/server/grids/levels';
import { magnify, MOST_CELLS_TO_MAGNIFY } from './magnify';
import type { Mesh } from './mesh';

/** Positions are fixed-point numbers with 16 bits of fraction. */
const ONE = 1 << 16;
const LEFT_CELLS = 0x00ff00ff;
const EACH_BYTE = 0x01010101;

interface Canvas {
  mesh: Mesh;
  levels: Uint8Array;
  /** The same levels, to be read several at a time. */
  cells: DataView;
  pixels: DataView;
  size: number;
}

/** The one level under a patch, or -1 if it has several. Most patches of most tiles are dry. */
function soleLevel({ mesh, cells }: Canvas, corner: number): number {
  const { columns, rows } = mesh;
  const width = mesh.area.columns | 0;
  const below = corner + mesh.across + 1;
  const left = Math.min(columns[corner]!, columns[corner + 1]!, columns[below]!, columns[below + 1]!) | 0;
  const right =
    (Math.max(columns[corner]!, columns[corner + 1]!, columns[below]!, columns[below + 1]!) | 0) + 1;
  const top = Math.min(rows[corner]!, rows[corner + 1]!, rows[below]!, rows[below + 1]!) | 0;
  const bottom = (Math.max(rows[corner]!, rows[corner + 1]!, rows[below]!, rows[below + 1]!) | 0) + 1;
  const level = cells.getUint8(top * width + left);
  const fourOfIt = Math.imul(level, EACH_BYTE);
  for (let start = top * width; start <= bottom * width; start += width) {
    for (let cell = start + left; cell <= start + right; cell += 4) {
      if (cells.getInt32(cell, true) !== fourOfIt) return -1;
    }
  }
  return level;
}

function fillPatch({ mesh: { patchSize }, pixels, size }: Canvas, first: number, level: number) {
  const fourOfIt = Math.imul(level, EACH_BYTE);
  for (let start = first; start < first + patchSize * size; start += size) {
    for (let pixel = start; pixel < start + patchSize; pixel += 4) pixels.setInt32(pixel, fourOfIt, true);
  }
}

/** Bilinear. The four cells round a pixel are the bytes of one word, and are weighed two at a time. */
function samplePatch({ mesh, levels, cells, pixels, size }: Canvas, first: number, corner: number) {
  const { columns, rows } = mesh;
  const patchSize = mesh.patchSize | 0;
  const width = mesh.area.columns | 0;
  const below = corner + mesh.across + 1;
  const perPixel = ONE / patchSize;
  const columnAcross = (columns[corner + 1]! - columns[corner]!) * perPixel;
  const columnDown = (columns[below]! - columns[corner]!) * perPixel;
  const columnTwist = ((columns[below + 1]! - columns[below]!) * perPixel - columnAcross) / patchSize;
  const rowAcross = (rows[corner + 1]! - rows[corner]!) * perPixel;
  const rowDown = (rows[below]! - rows[corner]!) * perPixel;
  const rowTwist = ((rows[below + 1]! - rows[below]!) * perPixel - rowAcross) / patchSize;
  const firstColumn = columns[corner]! * ONE;
  const firstRow = rows[corner]! * ONE;

  for (let line = 0; line < patchSize; line++) {
    let column = (firstColumn + line * columnDown) | 0;
    let row = (firstRow + line * rowDown) | 0;
    const columnStep = (columnAcross + line * columnTwist) | 0;
    const rowStep = (rowAcross + line * rowTwist) | 0;
    for (let pixel = (first + line * size) | 0, end = (pixel + patchSize) | 0; pixel < end; pixel++) {
      const cell = (Math.imul(row >> 16, width) + (column >> 16)) | 0;
      const four = cells.getUint16(cell, true) | (cells.getUint16((cell + width) | 0, true) << 16);
      const across = (column >> 8) & 255;
      const down = (row >> 8) & 255;
      column = (column + columnStep) | 0;
      row = (row + rowStep) | 0;
      const unknownBytes = (~four - EACH_BYTE) & four & (EACH_BYTE << 7);
      if (unknownBytes !== 0) {
        pixels.setUint8(pixel, interpolateLevels(levels, cell, width, across / 256, down / 256));
        continue;
      }
      const two =
        (Math.imul(four & LEFT_CELLS, 256 - across) + Math.imul((four >> 8) & LEFT_CELLS, across)) | 0;
      pixels.setUint8(
        pixel,
        (Math.imul(two & 0xffff, 256 - down) + Math.imul(two >>> 16, down) + (ONE >> 1)) >> 16,
      );
    }
  }
}

/** The level at each pixel of a view, from the levels of its mesh's area. */
export function resample(levels: Uint8Array, mesh: Mesh, size: number): Uint8Array {
  const { left, top, across, down, patchSize } = mesh;
  const pixels = new Uint8Array(size * size);
  const background = across * down * patchSize ** 2 < pixels.length ? UNKNOWN_LEVEL : 0;
  if (background === UNKNOWN_LEVEL) pixels.fill(UNKNOWN_LEVEL);
  else if (isUniform(levels)) return pixels.fill(levels[0]!);
  else if (mesh.cellsPerPixel <= MOST_CELLS_TO_MAGNIFY && !hasUnknown(levels))
    return magnify(levels, mesh, pixels);

  const canvas = {
    mesh,
    levels,
    cells: new DataView(levels.buffer),
    pixels: new DataView(pixels.buffer),
    size,
  };
  for (let y = 0; y < down; y++) {
    for (let x = 0; x < across; x++) {
      const corner = y * (across + 1) + x;
      const first = (top + y * patchSize) * size + left + x * patchSize;
      const level = patchSize % 4 === 0 ? soleLevel(canvas, corner) : -1;
      if (level < 0) samplePatch(canvas, first, corner);
      else if (level !== background) fillPatch(canvas, first, level);
    }
  }
  return pixels;
}
