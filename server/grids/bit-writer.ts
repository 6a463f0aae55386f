export const MOST_BITS_A_WRITE = 24;

/** Writes bits lowest first, as deflate wants them. */
export class BitWriter {
  private length = 0;
  private pending = 0;
  private pendingBits = 0;

  constructor(private readonly output: DataView) {}

  write(value: number, bits: number): void {
    const word = this.pending | (value << this.pendingBits);
    const total = this.pendingBits + bits;
    this.output.setInt32(this.length, word, true);
    this.length += total >> 3;
    this.pending = word >> (total & ~7);
    this.pendingBits = total & 7;
  }

  finish(): Buffer {
    return Buffer.from(new Uint8Array(this.output.buffer, 0, this.length + Math.ceil(this.pendingBits / 8)));
  }
}
