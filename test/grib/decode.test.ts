import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readMessages } from '@/server/grib/messages';
import { GribError } from '@/server/grib/section';
import { decodeLevels, decodeValues } from '@/server/grib/values';
import { latLonGrid } from '@/server/grids/geometry';
import { coarseHrrrGrid } from '@/test/grids/samples';
import { patchGrib, writeGrib, type SampleField } from '@/test/support/grib-writer';

const geometry = latLonGrid({ west: -100, east: -94, south: 40, north: 45 }, 1);
const values = Array.from({ length: 42 }, (_, cell) =>
  cell < 10 ? -3 : ((cell * cell * 37) % 900) / 2 - 50,
);
const gappy = values.map((value, cell) => (cell % 11 === 0 || (cell >= 20 && cell < 25) ? NaN : value));
const sample = (details: Partial<SampleField> = {}) => writeGrib({ geometry, values, ...details });
const decodeAll = (file: Uint8Array) => readMessages(file).map((message) => [...decodeValues(message)]);
const roughly = (numbers: number[]) =>
  numbers.map((value) => (Number.isNaN(value) ? NaN : expect.closeTo(value, 4)));

describe('reading GRIB2', () => {
  it.each(['simple', 'complex', 'differenced'] as const)(
    'undoes %s packing, with and without gaps',
    (packing) => {
      expect(decodeAll(sample({ packing }))).toEqual([roughly(values)]);
      expect(decodeAll(sample({ packing, values: gappy }))).toEqual([roughly(gappy)]);
    },
  );

  it.each([0, 1, 2, 3, 4])('undoes PNG packing with line filter %i', (pngFilter) => {
    expect(decodeAll(sample({ packing: 'png', pngFilter }))).toEqual([roughly(values)]);
  });

  it.each(['simple', 'png'] as const)('turns %s packing straight into levels', (packing) => {
    const levelOf = (value: number) => (value > 0 ? 1 : 0);
    expect([...decodeLevels(readMessages(sample({ packing }))[0], levelOf)]).toEqual(values.map(levelOf));
  });

  it('fills a field of zero bits a value with its reference value', () => {
    const constant = patchGrib(sample({ values: values.map(() => 7.5) }), 5, [20, 1, 0]);
    expect(decodeAll(constant)).toEqual([values.map(() => 7.5)]);
  });

  it('reads each message of a gzipped file, with its times and its grid', () => {
    const lambert = {
      geometry: coarseHrrrGrid,
      values: new Float32Array(coarseHrrrGrid.columns * coarseHrrrGrid.rows),
    };
    const messages = readMessages(gzipSync(Buffer.concat([sample({ leadHours: 6 }), sample(lambert)])));
    expect(messages).toMatchObject([
      {
        geometry,
        referenceTime: Date.parse('2027-01-07T12:00Z'),
        leadMs: 6 * 3600e3,
        windsFollowGrid: false,
      },
      {
        geometry: { projection: coarseHrrrGrid.projection, rowStep: coarseHrrrGrid.rowStep },
        windsFollowGrid: true,
      },
    ]);
  });

  it.each([
    ['a web page', Buffer.from('<html>Service unavailable</html>'), 'does not start with GRIB'],
    ['an empty reply', Buffer.alloc(0), 'does not start with GRIB'],
    ['a message cut short', sample().subarray(0, 150), 'cut short, at 150 of'],
    ['a gzip file cut short', gzipSync(sample()).subarray(0, 90), 'gzip wrapping'],
    [
      'a lost end mark',
      Buffer.concat([sample().subarray(0, -1), Buffer.from('8')]),
      'does not end with 7777',
    ],
    ['the first edition', sample().fill(1, 7, 8), 'edition 1 is not supported'],
    ['an absurd length', sample().fill(0xff, 8, 16), 'bytes is too large'],
    ['an absurd grid', patchGrib(sample(), 3, [31, 4, 2e9]), '2000000000 by 6 is too large'],
    ['a Gaussian grid', patchGrib(sample(), 3, [13, 2, 40]), 'grid template 3.40 is not supported'],
    ['rows that run west', patchGrib(sample(), 3, [72, 1, 128]), 'scanning mode 128 is not supported'],
    ['JPEG 2000 packing', patchGrib(sample(), 5, [10, 2, 40]), 'packing 5.40 is not supported'],
    [
      'more groups than values',
      patchGrib(sample({ packing: 'complex' }), 5, [32, 4, 4e9]),
      'more groups than values',
    ],
  ])('refuses %s, and says why', (_, file, reason) => {
    expect(() => decodeAll(file)).toThrow(reason);
  });

  it.each(['simple', 'differenced', 'png'] as const)(
    'allocates nothing large for a small message in %s packing that claims 30 million cells',
    (packing) => {
      const claims = [[3, 7, 30e6], [3, 31, 6000], [3, 35, 5000], [5, 6, 30e6]]; // prettier-ignore
      const file = claims.reduce(
        (bytes, [section, octet, value]) => patchGrib(bytes, section, [octet, 4, value]),
        sample({ packing }),
      );
      const before = process.memoryUsage().arrayBuffers;
      expect(() => decodeAll(file)).toThrow(GribError);
      expect(process.memoryUsage().arrayBuffers - before).toBeLessThan(1e6);
    },
  );

  it('answers any damage with a clear error or a field of the right size, in little memory', () => {
    const originals = [
      sample({ values: gappy }),
      sample({ packing: 'complex', values: gappy }),
      sample({ packing: 'differenced' }),
      sample({ packing: 'png', pngFilter: 4 }),
      gzipSync(sample()),
    ];
    const byte = fc.oneof(fc.constantFrom(0, 1, 0x7f, 0x80, 0xff), fc.nat(255));
    const damage = fc.array(fc.tuple(fc.noBias(fc.nat(9999)), byte), { minLength: 1, maxLength: 4 });
    const cut = fc.oneof({ arbitrary: fc.constant(Infinity), weight: 9 }, fc.nat(400));
    const property = fc.property(fc.constantFrom(...originals), damage, cut, (original, changes, length) => {
      const file = Buffer.from(original);
      for (const [place, value] of changes) file[place % file.length] = value;
      const before = process.memoryUsage().arrayBuffers;
      try {
        expect(decodeAll(file.subarray(0, length))[0]).toHaveLength(values.length);
      } catch (error) {
        if (!(error instanceof GribError)) throw error;
      }
      expect(process.memoryUsage().arrayBuffers - before).toBeLessThan(1e6);
    });
    fc.assert(property, { numRuns: 5000 });
  });
});
