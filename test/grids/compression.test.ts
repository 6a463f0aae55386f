import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { squeezeCounts, unsqueezeCounts } from '@/server/grids/counts';
import { deflateRuns } from '@/server/grids/deflate-runs';
import { UNKNOWN_LEVEL } from '@/server/grids/levels';
import { packPlane, unpackPlane } from '@/server/grids/plane';
import { halve, highestCode, meanLevel } from '@/server/grids/pyramid';
import { LADDERS } from '@/server/grids/variables';

const survivesDeflate = (bytes: Uint8Array) => inflateRawSync(deflateRuns(bytes)).equals(bytes);
const runsOf = (runs: [byte: number, length: number][]) =>
  Buffer.concat(runs.map(([byte, length]) => Buffer.alloc(length, byte)));
const noise = (length: number) =>
  new Uint8Array(length).map((_, at) => Math.imul(at, at * 0x9e3779b1) >>> 24);

describe('run-length deflate', () => {
  it('is undone by zlib, for runs of any length', () => {
    const run = fc.tuple(
      fc.nat(255),
      fc.oneof(fc.integer({ min: 1, max: 6 }), fc.integer({ min: 1, max: 800 })),
    );
    fc.assert(
      fc.property(fc.array(run, { minLength: 1, maxLength: 60 }), (runs) => survivesDeflate(runsOf(runs))),
    );
    expect(survivesDeflate(runsOf(Array.from({ length: 600 }, (_, at) => [at % 2, at + 1])))).toBe(true);
  });

  it('keeps its codes within 15 bits when counts grow as the Fibonacci numbers do', () => {
    const counts = [1, 1];
    while (counts.length < 24) counts.push(counts.at(-1)! + counts.at(-2)!);
    const bytes = counts.flatMap((count, byte) => Array.from({ length: count }, () => [byte, 255]).flat());
    expect(survivesDeflate(Uint8Array.from(bytes))).toBe(true);
  });

  it('splits a large input into blocks', () => {
    expect(survivesDeflate(noise(1_200_000))).toBe(true);
  });

  it("is about as small as zlib's own run-length mode", () => {
    const differences = noise(60_000).map((byte, at) => (at % 900 < 300 ? byte % 5 : 0));
    const zlibBytes = deflateRawSync(differences, { strategy: constants.Z_RLE }).length;
    expect(deflateRuns(differences).length).toBeLessThan(zlibBytes * 1.1);
  });
});

describe('stored planes', () => {
  it('come back cell for cell, whatever their size', () => {
    const side = fc.integer({ min: 1, max: 300 });
    const property = fc.property(side, side, (columns, rows) => {
      const levels = noise(columns * rows).fill(0, 0, (columns * rows) >> 1);
      return Buffer.from(unpackPlane(packPlane(levels, { columns, rows }), { columns, rows })).equals(levels);
    });
    fc.assert(property, { numRuns: 30 });
  });

  it('shrink without taking an unknown cell for a value, or averaging codes', () => {
    const shrink = (cells: number[], merge = meanLevel) =>
      halve(Uint8Array.from(cells), { columns: 2, rows: 2 }, merge)[0];
    expect(shrink([10, 20, 30, 40])).toBe(25);
    expect(shrink([10, 20, UNKNOWN_LEVEL, UNKNOWN_LEVEL])).toBe(15);
    expect(shrink(Array(4).fill(UNKNOWN_LEVEL))).toBe(UNKNOWN_LEVEL);
    expect(shrink([0, 2, 0, UNKNOWN_LEVEL], highestCode)).toBe(2);
  });

  it('keep rain rates within 3%, and the thresholds of rain exactly', () => {
    const { values, levelOf } = LADDERS.precipMmHr;
    const rate = fc.double({ min: 0.1, max: 220, noNaN: true });
    fc.assert(fc.property(rate, (mmHr) => Math.abs(values[levelOf(mmHr)] / mmHr - 1) < 0.03));
    expect([0, 0.1, 1, 2.5, 5, 999, NaN].map((mmHr) => values[levelOf(mmHr)])).toEqual([
      0,
      0.1,
      1,
      2.5,
      5,
      220,
      NaN,
    ]);
  });
});

describe('stored counts', () => {
  it('come back exactly, even across the whole 16-bit range', () => {
    const property = fc.property(
      fc.int16Array({ minLength: 1, maxLength: 200 }),
      fc.integer({ min: 1, max: 20 }),
      (counts, width) => {
        expect(unsqueezeCounts(squeezeCounts(counts, width), counts.length, width)).toEqual(counts);
      },
    );
    fc.assert(property);
  });
});
