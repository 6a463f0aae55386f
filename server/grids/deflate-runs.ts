import { canonicalCodes, codeLengths } from './huffman';

/*
 * Deflate (RFC 1951) for differences, which repeat only in runs. zlib's run-length mode gives the same sizes,
 * but setting it up and feeding its window byte by byte cost more than all the rest of drawing a tile.
 * A token is a byte, or RUN plus the number of times that the byte before it repeats.
 */

const END_OF_BLOCK = 256;
const RUN = 256;
const SHORTEST_RUN = 3;
const LONGEST_RUN = 258;
const SYMBOLS = 286;
const BLOCK_BYTES = 2 ** 19;
const HEADER_BYTES = 256;

/** Each token's symbol, and the bits after it that pick out a run's length. */
const SPELLINGS = Array.from({ length: RUN + LONGEST_RUN + 1 }, (_, token) => {
  const excess = token - RUN - SHORTEST_RUN;
  if (excess < 0) return { symbol: Math.min(token, END_OF_BLOCK), extra: 0, extraBits: 0 };
  if (token === RUN + LONGEST_RUN) return { symbol: SYMBOLS - 1, extra: 0, extraBits: 0 };
  const extraBits = Math.max(0, 29 - Math.clz32(excess));
  return { symbol: 257 + 4 * extraBits + (excess >> extraBits), extra: excess % (1 << extraBits), extraBits };
});

/** The code for the code lengths themselves is fixed: one bit for an unused symbol, five for any other. */
const LENGTH_CODE_BITS = Uint8Array.of(1, ...new Array<number>(16).fill(5), 0, 0);
const LENGTH_CODES = canonicalCodes(LENGTH_CODE_BITS);
const LENGTH_CODE_ORDER = [16, 17, 18, 0, 8, 7, 9, 6, 10, 5, 11, 4, 12, 3, 13, 2, 14, 1, 15];

const roomFor = (inputBytes: number) => new DataView(new ArrayBuffer(2 * inputBytes + HEADER_BYTES));

/** Room to work in, kept between calls. */
const tokens = new Uint16Array(BLOCK_BYTES + 1);
const tokenCounts = new Int32Array(SPELLINGS.length);
const symbolCounts = new Int32Array(SYMBOLS);
const tokenCodes = new Int32Array(SPELLINGS.length);
const tokenBits = new Uint8Array(SPELLINGS.length);
const usualOutput = roomFor(BLOCK_BYTES);

class BitWriter {
  private length = 0;
  private pending = 0;
  private pendingBits = 0;

  constructor(private readonly output: DataView) {}

  /** At most 24 bits. */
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

/** Fills `tokens` and `tokenCounts`, and gives the number of tokens. */
function tokenise(bytes: Uint8Array): number {
  const { length } = bytes;
  const view = new DataView(bytes.buffer, bytes.byteOffset, length);
  const lastWord = length - 4;
  let count = 0;
  tokenCounts.fill(0);
  for (let at = 0; at < length;) {
    const byte = bytes[at++]!;
    tokenCounts[(tokens[count++] = byte)]!++;
    const fourOfIt = Math.imul(byte, 0x01010101);
    let end = at;
    while (end <= lastWord && view.getInt32(end, true) === fourOfIt) end += 4;
    if (end === at) continue;
    while (end < length && bytes[end] === byte) end++;
    while (end - at >= SHORTEST_RUN) {
      const run = Math.min(end - at, LONGEST_RUN);
      tokenCounts[(tokens[count++] = RUN + run)]!++;
      at += run;
    }
  }
  tokenCounts[(tokens[count++] = END_OF_BLOCK)]!++;
  return count;
}

function writeHeader(writer: BitWriter, lengths: Uint8Array, isLast: boolean) {
  // A block with codes of its own, and a single distance: one byte back.
  writer.write(0b100 | Number(isLast), 3);
  writer.write(SYMBOLS - 257, 5);
  writer.write(0, 5);
  writer.write(LENGTH_CODE_ORDER.length - 4, 4);
  for (const length of LENGTH_CODE_ORDER) writer.write(LENGTH_CODE_BITS[length]!, 3);
  for (const length of lengths) writer.write(LENGTH_CODES[length]!, LENGTH_CODE_BITS[length]!);
  writer.write(LENGTH_CODES[1]!, LENGTH_CODE_BITS[1]!);
}

/** Fills `tokenCodes` and `tokenBits`, and gives the symbols' code lengths. */
function chooseCodes(): Uint8Array {
  symbolCounts.fill(0);
  for (let token = 0; token < SPELLINGS.length; token++)
    symbolCounts[SPELLINGS[token]!.symbol]! += tokenCounts[token]!;
  const lengths = codeLengths(symbolCounts);
  const codes = canonicalCodes(lengths);
  for (let token = 0; token < SPELLINGS.length; token++) {
    const { symbol, extra, extraBits } = SPELLINGS[token]!;
    const distanceBits = token > RUN ? 1 : 0;
    tokenCodes[token] = codes[symbol]! | (extra << lengths[symbol]!);
    tokenBits[token] = lengths[symbol]! + extraBits + distanceBits;
  }
  return lengths;
}

/** `bytes` must not be empty. */
export function deflateRuns(bytes: Uint8Array): Buffer {
  const writer = new BitWriter(bytes.length > BLOCK_BYTES ? roomFor(bytes.length) : usualOutput);
  for (let start = 0; start < bytes.length; start += BLOCK_BYTES) {
    const count = tokenise(bytes.subarray(start, start + BLOCK_BYTES));
    writeHeader(writer, chooseCodes(), start + BLOCK_BYTES >= bytes.length);
    for (let at = 0; at < count; at++) {
      const token = tokens[at]!;
      writer.write(tokenCodes[token]!, tokenBits[token]!);
    }
  }
  return writer.finish();
}
