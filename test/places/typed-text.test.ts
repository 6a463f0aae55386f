import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { keysOf, oneTypoFrom, wordsOf } from '@/server/places/spelling';
import { readTypedPosition, writePosition } from '@/server/places/typed-coordinates';

describe('typed coordinates', () => {
  it.each([
    '39.75, -104.5',
    '39.75,-104.5',
    '39.75 -104.5',
    '(39.75, −104.5)',
    '39,75; -104,5',
    '39,75, -104,5',
    '39.75N 104.5W',
    '39.75°n, 104.5°w',
    'N 39.75 W 104.5',
    '104.5 W 39.75 N',
    `39°45'0"N 104°30'0"W`,
    '39°45′00″N, 104°30′00″W',
    '39º45’N104º30’W',
  ])('reads %s', (text) => {
    expect(readTypedPosition(text)).toEqual({ position: { lat: 39.75, lon: -104.5 } });
  });

  it.each([
    ['95, 10', 'Latitude'],
    ['10, 181', 'Longitude'],
    ['10 N 20 S', 'N or S'],
    [`10°61'N 20°E`, 'Minutes'],
  ])('names what is wrong with %s', (text, cause) => {
    expect(readTypedPosition(text).fault).toContain(cause);
  });

  it.each(['Denver', '02108', '02108-1234', '02108 1234', '29 Palms'])(
    'leaves %s to the other searches',
    (text) => {
      expect(readTypedPosition(text)).toBeNull();
    },
  );

  it('reads back any position that it writes', () => {
    const degrees = (limit) =>
      fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
    fc.assert(
      fc.property(fc.record({ lat: degrees(90), lon: degrees(180) }), (position) => {
        expect(readTypedPosition(writePosition(position))).toEqual({ position });
      }),
    );
  });
});

describe('search keys', () => {
  it('hold only letters and digits, whatever is typed', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        for (const key of keysOf(wordsOf(text))) expect(key).toMatch(/^[\p{L}\p{N}]*$/u);
      }),
    );
  });

  it('lead back to a name from any one typo in it', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[a-z]{3,12}$/), fc.nat(), (name, pick) => {
        const typos = oneTypoFrom(name);
        expect(oneTypoFrom(typos[pick % typos.length])).toContain(name);
      }),
    );
  });
});
