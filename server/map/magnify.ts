import { clamp, lerp } from '@/core/numbers';
import type { Mesh } from './mesh';

/** From eight pixels a cell, straight lines between cells begin to show as facets. */
export const MOST_CELLS_TO_MAGNIFY = 1 / 8;

const ONE = 1 << 16;

/** Catmull-Rom: the curve through `b` and `c` that heads on to their neighbours. */
const cubic = (a: number, b: number, c: number, d: number, share: number) =>
  b + 0.5 * share * (c - a + share * (2 * a - 5 * b + 4 * c - d + share * (3 * (b - c) + d - a)));

const cubicAlong = (levels: Uint8Array, at: number, share: number) =>
  cubic(levels[at - 1]!, levels[at]!, levels[at + 1]!, levels[at + 2]!, share);

/** Held within the four cells around, so that the curve invents no rain and no new extreme. */
function curvedLevel(levels: Uint8Array, width: number, column: number, row: number): number {
  const at = (row | 0) * width + (column | 0);
  const across = column - (column | 0);
  const level = cubic(
    cubicAlong(levels, at - width, across),
    cubicAlong(levels, at, across),
    cubicAlong(levels, at + width, across),
    cubicAlong(levels, at + 2 * width, across),
    row - (row | 0),
  );
  const a = levels[at]!;
  const b = levels[at + 1]!;
  const c = levels[at + width]!;
  const d = levels[at + width + 1]!;
  return clamp(level, Math.min(a, b, c, d), Math.max(a, b, c, d));
}

/** Fixed-point levels at every `gap`th pixel of one line. */
function sampleKnots(levels: Uint8Array, mesh: Mesh, y: number, gap: number, knots: Int32Array) {
  const { patchSize, across, down, columns, rows, area } = mesh;
  const patchRow = Math.min(Math.floor(y / patchSize), down - 1);
  const lower = y / patchSize - patchRow;
  const onLine = (positions: Float64Array, corner: number) =>
    lerp(positions[corner]!, positions[corner + across + 1]!, lower);
  for (let knot = 0; knot < knots.length; knot++) {
    const patch = Math.min(Math.floor((knot * gap) / patchSize), across - 1);
    const share = (knot * gap) / patchSize - patch;
    const corner = patchRow * (across + 1) + patch;
    const column = lerp(onLine(columns, corner), onLine(columns, corner + 1), share);
    const row = lerp(onLine(rows, corner), onLine(rows, corner + 1), share);
    knots[knot] = (curvedLevel(levels, area.columns, column, row) + 0.5) * ONE;
  }
}

function fillBetween(
  upper: Int32Array,
  lower: Int32Array,
  gapBits: number,
  pixels: Uint8Array,
  start: number,
) {
  const gap = 1 << gapBits;
  let pixel = start;
  for (let line = 0; line < gap; line++) {
    let next = upper[0]! + (((lower[0]! - upper[0]!) * line) >> gapBits);
    for (let knot = 1; knot < upper.length; knot++) {
      let level = next;
      next = upper[knot]! + (((lower[knot]! - upper[knot]!) * line) >> gapBits);
      const step = (next - level) >> gapBits;
      for (const end = pixel + gap; pixel < end; pixel++, level = (level + step) | 0)
        pixels[pixel] = level >> 16;
    }
  }
}

/** Fills a view with curved contours: bicubic at knots a few pixels apart, and linear between them. */
export function magnify(levels: Uint8Array, mesh: Mesh, pixels: Uint8Array): Uint8Array {
  const size = mesh.across * mesh.patchSize;
  const gapBits = mesh.cellsPerPixel > 1 / 20 ? 2 : 3;
  const gap = 1 << gapBits;
  const [upper, lower] = [new Int32Array(size / gap + 1), new Int32Array(size / gap + 1)];
  sampleKnots(levels, mesh, 0, gap, lower);
  for (let y = 0; y < size; y += gap) {
    upper.set(lower);
    sampleKnots(levels, mesh, y + gap, gap, lower);
    fillBetween(upper, lower, gapBits, pixels, y * size);
  }
  return pixels;
}
