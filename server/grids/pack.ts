import { constants, inflateRawSync } from 'node:zlib';
import { deflateRuns } from './deflate-runs';

/** Parts laid end to end, so that one can be read without the rest. */
export interface Pack {
  /** Where each part starts, and lastly where they end. */
  offsets: number[];
  data: Uint8Array;
}

export function joinParts(parts: Uint8Array[]): Pack {
  let end = 0;
  return { offsets: [0, ...parts.map((part) => (end += part.length))], data: Buffer.concat(parts) };
}

export const partOf = ({ offsets, data }: Pack, index: number): Uint8Array =>
  data.subarray(offsets[index], offsets[index + 1]);

/** The store's compression, which suits differences. */
export const squeeze = deflateRuns;

export const unsqueeze = (part: Uint8Array, length: number): Buffer =>
  inflateRawSync(part, { chunkSize: Math.max(length + 1, constants.Z_MIN_CHUNK) });

const LOW_BITS = 0x7f7f7f7f;
const HIGH_BITS = ~LOW_BITS;

/** Subtracts the four bytes of one word from those of another, each modulo 256. */
export const subtractBytes = (a: number, b: number): number =>
  ((a | HIGH_BITS) - (b & LOW_BITS)) ^ ((a ^ ~b) & HIGH_BITS);

export const addBytes = (a: number, b: number): number =>
  ((a & LOW_BITS) + (b & LOW_BITS)) ^ ((a ^ b) & HIGH_BITS);

export const wordsOf = (bytes: Uint8Array): Int32Array =>
  new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
