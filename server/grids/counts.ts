import { clamp } from '@/core/numbers';
import { squeeze, unsqueeze } from './pack';

const UNKNOWN_COUNT = -32768;
const LARGEST_COUNT = 32767;

export const unknownCounts = (length: number): Int16Array => new Int16Array(length).fill(UNKNOWN_COUNT);

/** Writes values as 16-bit counts of a unit. */
export function writeCounts(values: Float32Array, unit: number, counts: Int16Array): void {
  const perUnit = 1 / unit;
  for (let index = 0; index < values.length; index++) {
    const count = Math.floor(values[index]! * perUnit + 0.5);
    counts[index] = Number.isNaN(count) ? UNKNOWN_COUNT : clamp(count, -LARGEST_COUNT, LARGEST_COUNT);
  }
}

/** Dividing, unlike multiplying by 0.1, gives round decimals. */
export const valueOfCount = (count: number, unit: number): number | null =>
  count === UNKNOWN_COUNT ? null : count / (1 / unit);

/**
 * Compresses a table of counts whose lines are `width` long. It keeps only how each step along a line differs
 * from the same step of the line before, with the low bytes apart from the high ones, which are nearly all zero.
 */
export function squeezeCounts(counts: Int16Array, width: number): Buffer {
  const { length } = counts;
  const bytes = new Uint8Array(2 * length);
  let previous = 0;
  for (let index = 0; index < length; index++) {
    const rise = counts[index]! - (index < width ? 0 : counts[index - width]!);
    const surprise = ((rise - previous) << 16) >> 16;
    const folded = (surprise << 1) ^ (surprise >> 31);
    bytes[index] = folded;
    bytes[length + index] = folded >> 8;
    previous = rise;
  }
  return squeeze(bytes);
}

export function unsqueezeCounts(part: Uint8Array, length: number, width: number): Int16Array {
  const bytes = unsqueeze(part, 2 * length);
  const counts = new Int16Array(length);
  let rise = 0;
  for (let index = 0; index < length; index++) {
    const folded = bytes[index]! | (bytes[length + index]! << 8);
    rise = (rise + ((folded >> 1) ^ -(folded & 1))) | 0;
    counts[index] = rise + (index < width ? 0 : counts[index - width]!);
  }
  return counts;
}
