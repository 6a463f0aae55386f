import { constants, inflateSync } from 'node:zlib';
import { addBytes, wordsOf } from '@/server/grids/pack';
import { ensure } from './section';

const SIGNATURE_BYTES = 8;
/** A chunk's length, type and checksum. */
const CHUNK_FRAME_BYTES = 12;
const DEFLATE_BEST_RATIO = 1032;

function chunksOf(png: Buffer, type: string): Buffer[] {
  const found: Buffer[] = [];
  for (let at = SIGNATURE_BYTES; at + CHUNK_FRAME_BYTES <= png.length;) {
    const length = png.readUInt32BE(at);
    if (png.toString('latin1', at + 4, at + 8) === type) found.push(png.subarray(at + 8, at + 8 + length));
    at += length + CHUNK_FRAME_BYTES;
  }
  return found;
}

function inflateExactly(stream: Buffer, length: number): Buffer {
  ensure(length <= stream.length * DEFLATE_BEST_RATIO, 'the PNG is shorter than its header says');
  try {
    const chunkSize = Math.max(length + 1, constants.Z_MIN_CHUNK);
    const bytes = inflateSync(stream, { chunkSize, maxOutputLength: length });
    ensure(bytes.length === length, 'too short');
    return bytes;
  } catch {
    ensure(false, "the PNG's data is corrupt");
  }
}

function undoSub(row: Uint8Array, step: number) {
  for (let start = 0; start < step; start++) {
    for (let at = start, left = 0; at < row.length; at += step) row[at] = left = (row[at]! + left) & 255;
  }
}

function undoUp(row: Int32Array, above: Int32Array) {
  for (let at = 0; at < row.length; at++) row[at] = addBytes(row[at]!, above[at]!);
}

function undoAverage(row: Uint8Array, above: Uint8Array, step: number) {
  for (let at = 0; at < row.length; at++) row[at]! += ((at < step ? 0 : row[at - step]!) + above[at]!) >> 1;
}

function paeth(left: number, up: number, corner: number): number {
  const toLeft = Math.abs(up - corner);
  const toUp = Math.abs(left - corner);
  const toCorner = Math.abs(left + up - 2 * corner);
  if (toLeft <= toUp && toLeft <= toCorner) return left;
  return toUp <= toCorner ? up : corner;
}

function undoPaeth(row: Uint8Array, above: Uint8Array, step: number) {
  for (let start = 0; start < step; start++) {
    for (let at = start, left = 0, corner = 0; at < row.length; at += step) {
      const up = above[at]!;
      row[at] = left = (row[at]! + (up === corner ? left : paeth(left, up, corner))) & 255;
      corner = up;
    }
  }
}

function unfilter(filter: number, row: Uint8Array, above: Uint8Array, step: number) {
  if (filter === 1) undoSub(row, step);
  else if (filter === 2) undoUp(wordsOf(row), wordsOf(above));
  else if (filter === 3) undoAverage(row, above, step);
  else if (filter === 4) undoPaeth(row, above, step);
  else ensure(filter === 0, `PNG filter ${filter} does not exist`);
}

/** Template 5.41: the values are the pixels of a grey PNG of 8 or 16 bits. */
export function unpackPng(png: Buffer, count: number): Uint8Array | Uint16Array {
  const [header] = chunksOf(png, 'IHDR');
  ensure(header?.length === 13, 'the PNG has no header');
  const [width, height, step] = [header.readUInt32BE(0), header.readUInt32BE(4), header[8]! / 8];
  ensure(
    (step === 1 || step === 2) && header.readUInt32BE(9) === 0,
    'only grey PNG of 8 or 16 bits is supported',
  );
  ensure(width * height === count, `the PNG holds ${width * height} values, not ${count}`);

  const rowBytes = width * step;
  const bytes = inflateExactly(Buffer.concat(chunksOf(png, 'IDAT')), height * (rowBytes + 1));
  // Rows are worked on where they are aligned for whole words, then put back without their filter bytes.
  let [row, above] = [new Uint8Array((rowBytes + 3) & ~3), new Uint8Array((rowBytes + 3) & ~3)];
  for (let y = 0; y < height; y++) {
    const start = y * (rowBytes + 1);
    row.set(bytes.subarray(start + 1, start + 1 + rowBytes));
    unfilter(bytes[start]!, row, above, step);
    bytes.set(row.subarray(0, rowBytes), y * rowBytes);
    [row, above] = [above, row];
  }
  if (step === 1) return new Uint8Array(bytes.buffer, bytes.byteOffset, count);
  bytes.subarray(0, 2 * count).swap16();
  return new Uint16Array(bytes.buffer, bytes.byteOffset, count);
}
