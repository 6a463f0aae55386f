import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { prepareLargeJson } from '@/server/http/prepared-json';

const longList = Array.from({ length: 20_000 }, (_, index) => ({ name: `Cañón ${index}` }));

it('writes a large reply in pieces, exactly as JSON.stringify would at once', () =>
  fc.assert(
    fc.asyncProperty(fc.dictionary(fc.string(), fc.jsonValue()), async (fields) => {
      const { plain, gzipped } = await prepareLargeJson(fields);
      expect([`${plain}`, `${gunzipSync(gzipped)}`]).toEqual(Array(2).fill(JSON.stringify(fields)));
    }),
    { examples: [[{ fires: longList, none: [], checkedAt: null }]] },
  ));
