import { crc32 } from 'node:zlib';
import type { Rgba } from '@/core/scales/scale';
import { deflateRuns } from '@/server/grids/deflate-runs';
import { subtractBytes, wordsOf } from '@/server/grids/pack';

const SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
const INDEXED_COLOUR = 3;
const UP_FILTER = 2;
const ZLIB_HEADER = [0x78, 0x01];
const ADLER_MODULUS = 65521;

const twoBytes = (value: number) => [value >> 8, value & 255];

export function chunk(type: string, ...parts: ArrayLike<number>[]): Buffer {
  const length = parts.reduce((sum, part) => sum + part.length, 0);
  const bytes = Buffer.allocUnsafe(length + 12);
  let at = bytes.writeUInt32BE(length) + bytes.write(type, 4, 'latin1');
  for (const part of parts) {
    bytes.set(part, at);
    at += part.length;
  }
  bytes.writeUInt32BE(crc32(bytes.subarray(4, at)), at);
  return bytes;
}

const END = chunk('IEND', []);

export const pngOf = (...chunks: Buffer[]): Buffer => Buffer.concat([SIGNATURE, ...chunks, END]);

/** The chunks that list a palette, to be made once for all its pictures. */
export function paletteChunks(colors: Rgba[]): Buffer {
  const alphas = colors.map(([, , , alpha]) => alpha);
  return Buffer.concat([
    chunk(
      'PLTE',
      colors.flatMap((color) => color.slice(0, 3)),
    ),
    chunk('tRNS', alphas.slice(0, alphas.findLastIndex((alpha) => alpha < 255) + 1)),
  ]);
}

const LARGEST_SIZE = 512;
const scratch = new Uint8Array(LARGEST_SIZE * (LARGEST_SIZE + 1));
const scratchView = new DataView(scratch.buffer);

const lookUpBytes = (table: Uint8Array, word: number) =>
  table[word & 255]! |
  (table[(word >> 8) & 255]! << 8) |
  (table[(word >> 16) & 255]! << 16) |
  (table[word >>> 24]! << 24);

/** The two sums of Adler-32, the checksum that ends a zlib stream. */
interface Checksum {
  sum: number;
  sumOfSums: number;
}

/**
 * Writes a line's difference from the one above, whose palette indices are in `above`.
 * Most pixels are like the one above, so colouring, filtering and summing share one pass that skips those.
 */
function filterLine(words: Int32Array, y: number, table: Uint8Array, above: Int32Array, checksum: Checksum) {
  const count = above.length | 0;
  const length = 4 * count + 1;
  const start = Math.imul(y, length);
  const first = Math.imul(y, count);
  let sum = UP_FILTER;
  let weighted = UP_FILTER * length;
  scratch[start] = UP_FILTER;
  for (let x = 0; x < count; x++) {
    const word = words[first + x]!;
    if (y > 0 && word === words[first + x - count]) continue;
    const indices = lookUpBytes(table, word);
    const change = subtractBytes(indices, above[x]!);
    above[x] = indices;
    scratchView.setInt32(start + 1 + (x << 2), change, true);
    const lastOne = change >>> 24;
    const lastTwo = lastOne + ((change >> 16) & 255);
    const lastThree = lastTwo + ((change >> 8) & 255);
    const allFour = lastThree + (change & 255);
    sum = (sum + allFour) | 0;
    weighted = (weighted + Math.imul(allFour, (count - x) << 2) - lastThree - lastTwo - lastOne) | 0;
  }
  checksum.sumOfSums = (checksum.sumOfSums + checksum.sum * length + weighted) % ADLER_MODULUS;
  checksum.sum = (checksum.sum + sum) % ADLER_MODULUS;
}

function imageData(pixels: Uint8Array, size: number, table: Uint8Array): Buffer {
  const lines = scratch.subarray(0, size * (size + 1)).fill(0);
  const [words, above, checksum] = [wordsOf(pixels), new Int32Array(size >> 2), { sum: 1, sumOfSums: 0 }];
  for (let y = 0; y < size; y++) filterLine(words, y, table, above, checksum);
  return chunk('IDAT', ZLIB_HEADER, deflateRuns(lines), twoBytes(checksum.sumOfSums), twoBytes(checksum.sum));
}

/** A square palette PNG. `indexTable` gives the palette index for each value of a pixel. */
export function encodePng(pixels: Uint8Array, size: number, indexTable: Uint8Array, palette: Buffer): Buffer {
  const side = [0, 0, ...twoBytes(size)];
  const header = chunk('IHDR', [...side, ...side, 8, INDEXED_COLOUR, 0, 0, 0]);
  return pngOf(header, palette, imageData(pixels, size, indexTable));
}
