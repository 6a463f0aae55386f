import { clamp, lerp } from '@/core/numbers';
import { wordsOf } from '@/server/grids/pack';
import type { Mesh } from './mesh';

/** From seven pixels a cell, straight lines between cells begin to show as facets. */
export const MOST_CELLS_TO_MAGNIFY = 1 / 7;

const ONE = 1 << 16;

/** Catmull-Rom: the curve through `b` and `c` that heads on to their neighbours. */
const cubic = (a: number, b: number, c: number, d: number, share: number) =>
  b + 0.5 * share * (c - a + share * (2 * a - 5 * b + 4 * c - d + share * (3 * (b - c) + d - a)));

const cubicAlong = (levels: Uint8Array, at: number, share: number) =>
  cubic(levels[at - 1]!, levels[at]!, levels[at + 1]!, levels[at + 2]!, share);

/** Held within the four cells around, so that the curve invents no rain and no new extreme. */
function curvedLevel(levels: Uint8Array, width: number, column: number, row: number): number {
  const at = (row | 0) * width + (column | 0);
  const a = levels[at]!;
  const b = levels[at + 1]!;
  const c = levels[at + width]!;
  const d = levels[at + width + 1]!;
  if (a === b && a === c && a === d) return a;
  const across = column - (column | 0);
  const level = cubic(
    cubicAlong(levels, at - width, across),
    cubicAlong(levels, at, across),
    cubicAlong(levels, at + width, across),
    cubicAlong(levels, at + 2 * width, across),
    row - (row | 0),
  );
  return clamp(level, Math.min(a, b, c, d), Math.max(a, b, c, d));
}

/** Fixed-point levels at every `gap`th pixel of one line. */
function sampleKnots(levels: Uint8Array, mesh: Mesh, y: number, gap: number, knots: Int32Array) {
  const { patchSize, across, down, columns, rows } = mesh;
  const width = mesh.area.columns | 0;
  const patchRow = Math.min(Math.floor(y / patchSize), down - 1);
  const share = y / patchSize - patchRow;
  const knotsAPatch = (patchSize / gap) | 0;
  for (let patch = 0, knot = 0; patch < across; patch++) {
    const corner = patchRow * (across + 1) + patch;
    const below = corner + across + 1;
    let column = lerp(columns[corner]!, columns[below]!, share);
    let row = lerp(rows[corner]!, rows[below]!, share);
    const columnStep = (lerp(columns[corner + 1]!, columns[below + 1]!, share) - column) / knotsAPatch;
    const rowStep = (lerp(rows[corner + 1]!, rows[below + 1]!, share) - row) / knotsAPatch;
    const end = patch === across - 1 ? knots.length : knot + knotsAPatch;
    for (; knot < end; knot++, column += columnStep, row += rowStep) {
      knots[knot] = (curvedLevel(levels, width, column, row) + 0.5) * ONE;
    }
  }
}

function fillBetween(
  upper: Int32Array,
  lower: Int32Array,
  gapBits: number,
  words: Int32Array,
  start: number,
) {
  const gap = 1 << gapBits;
  let word = start >> 2;
  for (let line = 0; line < gap; line++) {
    let next = upper[0]! + (Math.imul(lower[0]! - upper[0]!, line) >> gapBits);
    for (let knot = 1; knot < upper.length; knot++) {
      let first = next;
      next = upper[knot]! + (Math.imul(lower[knot]! - upper[knot]!, line) >> gapBits);
      const step = (next - first) >> gapBits;
      for (let pixel = 0; pixel < gap; pixel += 4) {
        const second = (first + step) | 0;
        const third = (second + step) | 0;
        const fourth = (third + step) | 0;
        words[word++] =
          (first >> 16) | ((second >> 16) << 8) | ((third >> 16) << 16) | ((fourth >> 16) << 24);
        first = (fourth + step) | 0;
      }
    }
  }
}

/** Fills a view with curved contours: bicubic at knots a few pixels apart, and linear between them. */
export function magnify(levels: Uint8Array, mesh: Mesh, pixels: Uint8Array): Uint8Array {
  const size = mesh.across * mesh.patchSize;
  const gapBits = mesh.cellsPerPixel > 1 / 20 ? 2 : 3;
  const gap = 1 << gapBits;
  const [upper, lower] = [new Int32Array(size / gap + 1), new Int32Array(size / gap + 1)];
  const words = wordsOf(pixels);
  sampleKnots(levels, mesh, 0, gap, lower);
  for (let y = 0; y < size; y += gap) {
    upper.set(lower);
    sampleKnots(levels, mesh, y + gap, gap, lower);
    fillBetween(upper, lower, gapBits, words, y * size);
  }
  return pixels;
}
