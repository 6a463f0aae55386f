import opentype, { type Font } from 'opentype.js';
import { PbfWriter } from 'pbf';
import { ARROW_GLYPH, MAP_FONTS } from '@/core/basemap/style';
import { glyphFileName } from '@/server/basemap/archive';
import { distanceField, flatten, type Ring } from './distance-field';
import { readPackaged } from './packages';

/** MapLibre's glyph format fixes the size, and measures each glyph's top from a line above the baseline. */
const FONT_SIZE = 24;
const TOP_LINE = 26;
const RANGE_SIZE = 256;

/** Centred on the middle of a line of text, so that it turns about itself. */
// prettier-ignore
const ARROW: Ring = [[8, -19], [13.5, -9], [9.1, -10.8], [9.1, 1], [6.9, 1], [6.9, -10.8], [2.5, -9]];
const ARROW_ADVANCE = 16;

interface Letter {
  code: number;
  outline: Ring[];
  advance: number;
}

const loadFigtree = (weight: string): Font =>
  opentype.parse(
    Uint8Array.from(readPackaged(`@expo-google-fonts/figtree/${weight}/Figtree_${weight}.ttf`)).buffer,
  );

const medium = loadFigtree('500Medium');

/** Drops only the accents that Figtree cannot draw, such as some Vietnamese ones. */
export function spellWithFont(name: string): string {
  const canDraw = (letter: string) => medium.charToGlyphIndex(letter) > 0 && !/\p{M}/u.test(letter);
  return [...name.normalize()]
    .map((letter) => (canDraw(letter) ? letter : [...letter.normalize('NFKD')].filter(canDraw).join('')))
    .join('');
}

function lettersOf(font: Font): Letter[] {
  const arrow = { code: ARROW_GLYPH.charCodeAt(0), outline: [ARROW], advance: ARROW_ADVANCE };
  const letters = Array.from({ length: font.glyphs.length }, (_, index) => font.glyphs.get(index)).flatMap(
    (glyph) =>
      glyph.unicodes.map((code) => ({
        code,
        outline: flatten(glyph.getPath(0, 0, FONT_SIZE).commands),
        advance: Math.round(((glyph.advanceWidth ?? 0) * FONT_SIZE) / font.unitsPerEm),
      })),
  );
  return [...letters.filter(({ code }) => code !== arrow.code), arrow];
}

function writeLetter({ code, outline, advance }: Letter, pbf: PbfWriter) {
  const { bitmap, width, height, left, top } = distanceField(outline);
  pbf.writeVarintField(1, code);
  if (width > 0) pbf.writeBytesField(2, bitmap);
  pbf.writeVarintField(3, width);
  pbf.writeVarintField(4, height);
  pbf.writeSVarintField(5, left);
  pbf.writeSVarintField(6, -top - TOP_LINE);
  pbf.writeVarintField(7, advance);
}

/** Each file's name and bytes: 256 codes of one font. */
export function drawGlyphFiles(): [string, Uint8Array][] {
  const fonts = [
    { name: MAP_FONTS.regular.join(), letters: lettersOf(medium) },
    { name: MAP_FONTS.bold.join(), letters: lettersOf(loadFigtree('700Bold')) },
  ];
  return fonts.flatMap(({ name, letters }) => {
    const rangeOf = ({ code }: Letter) => code - (code % RANGE_SIZE);
    return [...new Set(letters.map(rangeOf))].map((first): [string, Uint8Array] => {
      const writeStack = (members: Letter[], pbf: PbfWriter) => {
        pbf.writeStringField(1, name);
        pbf.writeStringField(2, `${first}-${first + RANGE_SIZE - 1}`);
        for (const letter of members) pbf.writeMessage(3, writeLetter, letter);
      };
      const file = new PbfWriter();
      file.writeMessage(
        1,
        writeStack,
        letters.filter((letter) => rangeOf(letter) === first),
      );
      return [glyphFileName(name, first), file.finish()];
    });
  });
}
