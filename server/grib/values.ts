import { toLevels } from '@/server/grids/levels';
import { BitReader } from './bits';
import { MISSING_CODE, unpackComplex } from './complex-packing';
import type { GribMessage } from './messages';
import { unpackPng } from './png-packing';
import { ensure } from './section';

/** The packed integers. A value is (reference + code × 2^E) / 10^D. */
type Codes = Uint8Array | Uint16Array | Int32Array;

const PACKINGS = { simple: 0, complex: 2, differenced: 3, png: 41 };
const NO_BITMAP = 255;

function unpack({ representation, data }: GribMessage, count: number): Codes {
  const [packing, bits] = [representation.unsigned(10, 2), representation.unsigned(20)];
  if (packing === PACKINGS.complex || packing === PACKINGS.differenced) {
    return unpackComplex(representation, data, count);
  }
  if (bits === 0) return new Uint8Array(count);
  return packing === PACKINGS.png
    ? unpackPng(data.from(6), count)
    : new BitReader(data.from(6)).list(count, bits);
}

function spreadOverBitmap(present: Codes, bitmap: Uint8Array, cells: number): Int32Array {
  const codes = new Int32Array(cells);
  let used = 0;
  for (let cell = 0; cell < cells; cell++) {
    codes[cell] = bitmap[cell >> 3]! & (0x80 >> (cell & 7)) ? present[used++]! : MISSING_CODE;
  }
  ensure(used === present.length, `the bitmap marks ${used} values, not ${present.length}`);
  return codes;
}

/** A code for each cell, with every row from west to east. */
function readCodes(message: GribMessage): Codes {
  const { columns, rows } = message.geometry;
  const cells = columns * rows;
  const count = message.representation.unsigned(6, 4);
  const indicator = message.bitmap.unsigned(6);
  ensure(indicator === 0 || indicator === NO_BITMAP, `bitmap ${indicator} is not supported`);
  const bitmap = indicator === 0 ? message.bitmap.from(7) : undefined;
  ensure(bitmap ? count <= cells : count === cells, `there are ${count} values for ${cells} cells`);
  ensure(!bitmap || bitmap.length * 8 >= cells, 'the bitmap is shorter than the grid');

  const present = unpack(message, count);
  const codes = bitmap ? spreadOverBitmap(present, bitmap, cells) : present;
  if (message.alternatesRows) {
    for (let row = 1; row < rows; row += 2) codes.subarray(row * columns, (row + 1) * columns).reverse();
  }
  return codes;
}

function readScale({ representation }: GribMessage) {
  const packing = representation.unsigned(10, 2);
  ensure(Object.values(PACKINGS).includes(packing), `packing 5.${packing} is not supported`);
  const decimal = 10 ** representation.signed(18, 2);
  const scale = {
    base: representation.float(12) / decimal,
    step: 2 ** representation.signed(16, 2) / decimal,
  };
  ensure(Number.isFinite(scale.base + scale.step), 'the scale is not a finite number');
  return scale;
}

/** Each cell's value × `factor` + `offset`. NaN where the message has none. */
export function decodeValues(message: GribMessage, factor = 1, offset = 0): Float32Array {
  const scale = readScale(message);
  const base = scale.base * factor + offset;
  const step = scale.step * factor;
  const codes = readCodes(message);
  const values = new Float32Array(codes.length);
  for (let cell = 0; cell < codes.length; cell++) {
    values[cell] = codes[cell] === MISSING_CODE ? NaN : base + codes[cell]! * step;
  }
  return values;
}

/** A byte for each cell. Radar goes through a table of its codes, never taking 100 MB as floats. */
export function decodeLevels(message: GribMessage, levelOf: (value: number) => number): Uint8Array {
  const { base, step } = readScale(message);
  const isPlainPng =
    message.representation.unsigned(10, 2) === PACKINGS.png && message.bitmap.unsigned(6) === NO_BITMAP;
  if (!isPlainPng) return toLevels(decodeValues(message), levelOf);

  const codes = readCodes(message);
  const table = new Uint8Array(256 ** codes.BYTES_PER_ELEMENT).map((_, code) => levelOf(base + code * step));
  const levels = new Uint8Array(codes.length);
  for (let cell = 0; cell < codes.length; cell++) levels[cell] = table[codes[cell]!]!;
  return levels;
}
