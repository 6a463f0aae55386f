import { BitWriter, MOST_BITS_A_WRITE } from './bit-writer';
import { canonicalCodes, codeLengths } from './huffman';

/*
 * Deflate (RFC 1951) for differences, which repeat only in runs. zlib's run-length mode is a little smaller,
 * but setting it up and feeding its window byte by byte cost more than all the rest of drawing a tile.
 * Runs are sought four bytes at a time.
 * A token is a byte, or RUN plus the number of times that the byte before it repeats.
 */

const END_OF_BLOCK = 256;
const RUN = 256;
const SHORTEST_RUN = 3;
const LONGEST_RUN = 256;
const RUN_LENGTH_BITS = 9;
const SYMBOLS = 285;
const BLOCK_BYTES = 2 ** 19;
const HEADER_BYTES = 256;

/** Each token's symbol, and the bits after it that pick out a run's length. */
const SPELLINGS = Array.from({ length: RUN + LONGEST_RUN + 1 }, (_, token) => {
  const excess = token - RUN - SHORTEST_RUN;
  if (excess < 0) return { symbol: Math.min(token, END_OF_BLOCK), extra: 0, extraBits: 0 };
  const extraBits = Math.max(0, 29 - Math.clz32(excess));
  return { symbol: 257 + 4 * extraBits + (excess >> extraBits), extra: excess % (1 << extraBits), extraBits };
});

/** The code for the code lengths themselves is fixed: one bit for an unused symbol, five for any other. */
const LENGTH_CODE_BITS = Uint8Array.of(1, ...new Array<number>(16).fill(5), 0, 0);
const LENGTH_CODES = canonicalCodes(LENGTH_CODE_BITS);
const LENGTH_CODE_ORDER = [16, 17, 18, 0, 8, 7, 9, 6, 10, 5, 11, 4, 12, 3, 13, 2, 14, 1, 15];

const roomFor = (inputBytes: number) => new DataView(new ArrayBuffer(2 * inputBytes + HEADER_BYTES));

/** Room to work in, kept between calls. */
const runs = new Int32Array(BLOCK_BYTES / 4);
const tokenCounts = new Int32Array(SPELLINGS.length);
const symbolCounts = new Int32Array(SYMBOLS);
const tokenCodes = new Int32Array(SPELLINGS.length);
const tokenBits = new Uint8Array(SPELLINGS.length);
const usualOutput = roomFor(BLOCK_BYTES);

/** Counts the tokens, and notes each run's start and length in `runs`. Gives the number of runs. */
function findRuns(input: DataView): number {
  const wordsEnd = input.byteLength & ~3;
  let count = 0;
  tokenCounts.fill(0);
  for (let at = 0; at < wordsEnd;) {
    const word = input.getInt32(at, true);
    tokenCounts[word & 255]!++;
    tokenCounts[(word >> 8) & 255]!++;
    tokenCounts[(word >> 16) & 255]!++;
    tokenCounts[word >>> 24]!++;
    at += 4;
    const fourOfLast = Math.imul(word >>> 24, 0x01010101);
    let end = at;
    while (end < wordsEnd && input.getInt32(end, true) === fourOfLast) end += 4;
    while (at < end) {
      const length = Math.min(end - at, LONGEST_RUN);
      runs[count++] = (at << RUN_LENGTH_BITS) | length;
      tokenCounts[RUN + length]!++;
      at += length;
    }
  }
  for (let at = wordsEnd; at < input.byteLength; at++) tokenCounts[input.getUint8(at)]!++;
  tokenCounts[END_OF_BLOCK] = 1;
  return count;
}

const writeToken = (writer: BitWriter, token: number) => writer.write(tokenCodes[token]!, tokenBits[token]!);

/** Four bytes' codes nearly always fit in one write. */
function writeBytes(writer: BitWriter, input: DataView, start: number, end: number) {
  let at = start;
  for (; at + 4 <= end; at += 4) {
    const word = input.getInt32(at, true);
    const one = tokenBits[word & 255]!;
    const two = one + tokenBits[(word >> 8) & 255]!;
    const three = two + tokenBits[(word >> 16) & 255]!;
    const four = three + tokenBits[word >>> 24]!;
    if (four > MOST_BITS_A_WRITE) {
      for (let byte = at; byte < at + 4; byte++) writeToken(writer, input.getUint8(byte));
      continue;
    }
    const firstPair = tokenCodes[word & 255]! | (tokenCodes[(word >> 8) & 255]! << one);
    writer.write(
      firstPair | (tokenCodes[(word >> 16) & 255]! << two) | (tokenCodes[word >>> 24]! << three),
      four,
    );
  }
  for (; at < end; at++) writeToken(writer, input.getUint8(at));
}

function writeBody(writer: BitWriter, input: DataView, runCount: number) {
  let at = 0;
  for (let index = 0; index < runCount; index++) {
    const start = runs[index]! >> RUN_LENGTH_BITS;
    const length = runs[index]! - (start << RUN_LENGTH_BITS);
    writeBytes(writer, input, at, start);
    writeToken(writer, RUN + length);
    at = start + length;
  }
  writeBytes(writer, input, at, input.byteLength);
  writeToken(writer, END_OF_BLOCK);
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
    const input = new DataView(
      bytes.buffer,
      bytes.byteOffset + start,
      Math.min(BLOCK_BYTES, bytes.length - start),
    );
    const runCount = findRuns(input);
    writeHeader(writer, chooseCodes(), start + BLOCK_BYTES >= bytes.length);
    writeBody(writer, input, runCount);
  }
  return writer.finish();
}
