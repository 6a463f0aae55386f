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

function chunk(type: string, ...parts: ArrayLike<number>[]): Buffer {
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

/**
 * Each line as its difference from the one above, with the Adler-32 checksum that ends a zlib stream.
 * Most pixels are like the one above, so colouring, filtering and summing share one pass that skips those.
 */
function filterLines(pixels: Uint8Array, size: number, indexTable: Uint8Array) {
  const lines = scratch.subarray(0, size * (size + 1)).fill(0);
  const { length } = lines;
  const words = wordsOf(pixels);
  const wordsALine = size >> 2;
  let sum = 1;
  let sumOfSums = length;
  for (let y = 0; y < size; y++) {
    lines[y * (size + 1)] = UP_FILTER;
    sum += UP_FILTER;
    sumOfSums += UP_FILTER * (length - y * (size + 1));
    for (let word = y * wordsALine, end = word + wordsALine; word < end; word++) {
      if (y > 0 && words[word] === words[word - wordsALine]) continue;
      const above = y > 0 ? lookUpBytes(indexTable, words[word - wordsALine]!) : 0;
      const change = subtractBytes(lookUpBytes(indexTable, words[word]!), above);
      const at = 4 * word + y + 1;
      scratchView.setInt32(at, change, true);
      const lastOne = change >>> 24;
      const lastTwo = lastOne + ((change >> 16) & 255);
      const lastThree = lastTwo + ((change >> 8) & 255);
      const allFour = lastThree + (change & 255);
      sum += allFour;
      sumOfSums += allFour * (length - at) - lastThree - lastTwo - lastOne;
    }
  }
  return { lines, checksum: [...twoBytes(sumOfSums % ADLER_MODULUS), ...twoBytes(sum % ADLER_MODULUS)] };
}

/** A square palette PNG. `indexTable` gives the palette index for each value of a pixel. */
export function encodePng(pixels: Uint8Array, size: number, indexTable: Uint8Array, palette: Buffer): Buffer {
  const side = [0, 0, ...twoBytes(size)];
  const header = chunk('IHDR', [...side, ...side, 8, INDEXED_COLOUR, 0, 0, 0]);
  const { lines, checksum } = filterLines(pixels, size, indexTable);
  return Buffer.concat([
    SIGNATURE,
    header,
    palette,
    chunk('IDAT', ZLIB_HEADER, deflateRuns(lines), checksum),
    END,
  ]);
}
