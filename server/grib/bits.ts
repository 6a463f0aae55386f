import { ensure } from './section';

const WIDEST_BITS = 31;

/** Reads runs of unsigned integers of any width, most significant bit first. */
export class BitReader {
  private readonly view: DataView;
  private position = 0;

  constructor(private readonly bytes: Uint8Array) {
    // Padded, so that the last integers can be read a whole word at a time too.
    const padded = new Uint8Array(bytes.length + 5);
    padded.set(bytes);
    this.view = new DataView(padded.buffer);
  }

  expect(bits: number): void {
    ensure(this.position + bits <= this.bytes.length * 8, 'the data is shorter than its header says');
  }

  /** Fills `target` from `start` up to `end` with integers of `width` bits, adding `base` to each. */
  fill(target: Int32Array, start: number, end: number, width: number, base = 0): void {
    ensure(width <= WIDEST_BITS, 'values are wider than 31 bits');
    const { view } = this;
    let { position } = this;
    if (width === 0) for (let index = start; index < end; index++) target[index] = base;
    else {
      for (let index = start; index < end; index++, position += width) {
        const byte = position >>> 3;
        const skip = position & 7;
        const word = (view.getInt32(byte) << skip) | (view.getUint8(byte + 4) >> (8 - skip));
        target[index] = base + (word >>> (32 - width));
      }
    }
    this.position = position;
  }

  /** A list that is padded to a whole byte. */
  list(count: number, width: number): Int32Array {
    this.expect(count * width);
    const values = new Int32Array(count);
    this.fill(values, 0, count, width);
    this.position = (this.position + 7) & ~7;
    return values;
  }
}
