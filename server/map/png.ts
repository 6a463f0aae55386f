import { constants, crc32, deflateSync } from 'node:zlib';
import type { Rgba } from '@/core/scales/scale';
import { subtractBytes, wordsOf } from '@/server/grids/pack';

const SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
const INDEXED_COLOUR = 3;
const UP_FILTER = 2;

function chunk(type: string, data: ArrayLike<number>): Buffer {
  const bytes = Buffer.allocUnsafe(data.length + 12);
  bytes.writeUInt32BE(data.length);
  bytes.write(type, 4, 'latin1');
  bytes.set(data, 8);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), data.length + 8);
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

/** Weather changes little from one line to the next, so the differences are mostly runs of zero. */
function filterLines(indices: Uint8Array, size: number): Buffer {
  const lines = Buffer.allocUnsafe(size * (size + 1));
  const target = new DataView(lines.buffer, lines.byteOffset);
  const words = wordsOf(indices);
  const wordsALine = size >> 2;
  for (let word = 0, at = 0; word < words.length;) {
    lines[at++] = UP_FILTER;
    for (const end = word + wordsALine; word < end; word++, at += 4) {
      target.setInt32(
        at,
        subtractBytes(words[word]!, word < wordsALine ? 0 : words[word - wordsALine]!),
        true,
      );
    }
  }
  return lines;
}

/** A square PNG of palette indices. */
export function encodePng(indices: Uint8Array, size: number, palette: Buffer): Buffer {
  const header = [0, 0, size >> 8, size & 255, 0, 0, size >> 8, size & 255, 8, INDEXED_COLOUR, 0, 0, 0];
  const data = deflateSync(filterLines(indices, size), { strategy: constants.Z_RLE });
  return Buffer.concat([SIGNATURE, chunk('IHDR', header), palette, chunk('IDAT', data), END]);
}
