import { UNKNOWN_LEVEL } from './levels';

/** Planes are stored in square blocks of this many cells a side, at each depth of a pyramid. */
export const BLOCK_SIZE = 128;

export interface Extent {
  columns: number;
  rows: number;
}

/** One depth of a pyramid. Each of its cells covers 2^depth cells a side of the full grid. */
export interface Tier extends Extent {
  blocksAcross: number;
  blocksDown: number;
  /** The number of its first block, counting through all tiers. */
  firstBlock: number;
}

/** From the full grid down to a single block. */
export function tiersOf({ columns, rows }: Extent, firstBlock = 0): Tier[] {
  const [blocksAcross, blocksDown] = [Math.ceil(columns / BLOCK_SIZE), Math.ceil(rows / BLOCK_SIZE)];
  const tier = { columns, rows, blocksAcross, blocksDown, firstBlock };
  const blocks = blocksAcross * blocksDown;
  if (blocks <= 1) return [tier];
  const half = { columns: Math.ceil(columns / 2), rows: Math.ceil(rows / 2) };
  return [tier, ...tiersOf(half, firstBlock + blocks)];
}

/** Makes one level of four that differ. */
export type Merge = (a: number, b: number, c: number, d: number) => number;

/** The mean of the known levels. */
export const meanLevel: Merge = (a, b, c, d) => {
  const unknown = ((a + 1) >> 8) + ((b + 1) >> 8) + ((c + 1) >> 8) + ((d + 1) >> 8);
  const sum = a + b + c + d;
  return unknown === 0 ? (sum + 2) >> 2 : Math.round((sum - unknown * UNKNOWN_LEVEL) / (4 - unknown));
};

/** For codes, which have no mean: the highest known. Adding one wraps the unknown level round to 0. */
export const highestCode: Merge = (a, b, c, d) =>
  Math.max((a + 1) & 255, (b + 1) & 255, (c + 1) & 255, (d + 1) & 255) - 1;

export function halve(levels: Uint8Array, { columns, rows }: Extent, merge: Merge): Uint8Array {
  const half = new Uint8Array(Math.ceil(columns / 2) * Math.ceil(rows / 2));
  let target = 0;
  for (let row = 0; row < rows; row += 2) {
    const below = row + 1 < rows ? columns : 0;
    const last = (row + 1) * columns - 1;
    for (let left = row * columns; left <= last; left += 2) {
      const right = left < last ? left + 1 : left;
      const a = levels[left]!;
      const b = levels[right]!;
      const c = levels[left + below]!;
      const d = levels[right + below]!;
      half[target++] = ((a ^ b) | (a ^ c) | (a ^ d)) === 0 ? a : merge(a, b, c, d);
    }
  }
  return half;
}
