import { isUniform, UNKNOWN_LEVEL } from './levels';
import { addBytes, joinParts, partOf, squeeze, subtractBytes, unsqueeze, wordsOf, type Pack } from './pack';
import { BLOCK_SIZE, halve, meanLevel, tiersOf, type Extent, type Tier } from './pyramid';

/** A square of levels, or the one level that fills it. */
export type Block = Uint8Array | number;

/** A rectangle of cells. */
export interface Area extends Extent {
  left: number;
  top: number;
}

const BLOCK_BYTES = BLOCK_SIZE * BLOCK_SIZE;
const WORDS_A_ROW = BLOCK_SIZE / 4;

/** Each row is stored as its difference from the row above. This overwrites the block. */
function encodeBlock(block: Uint8Array): Uint8Array {
  if (isUniform(block)) return Uint8Array.of(block[0]!);
  const words = wordsOf(block);
  for (let at = words.length - 1; at >= WORDS_A_ROW; at--) {
    words[at] = subtractBytes(words[at]!, words[at - WORDS_A_ROW]!);
  }
  return squeeze(block);
}

export function decodeBlock(part: Uint8Array): Block {
  if (part.length === 1) return part[0]!;
  const words = wordsOf(unsqueeze(part, BLOCK_BYTES));
  for (let at = WORDS_A_ROW; at < words.length; at++) {
    words[at] = addBytes(words[at]!, words[at - WORDS_A_ROW]!);
  }
  return new Uint8Array(words.buffer, words.byteOffset, BLOCK_BYTES);
}

/** Blocks at the grid's edge repeat its last row and column. */
function encodeTier(levels: Uint8Array, { columns, rows }: Extent): Uint8Array[] {
  const parts: Uint8Array[] = [];
  const block = new Uint8Array(BLOCK_BYTES);
  for (let top = 0; top < rows; top += BLOCK_SIZE) {
    for (let left = 0; left < columns; left += BLOCK_SIZE) {
      const width = Math.min(BLOCK_SIZE, columns - left);
      for (let row = 0, to = 0; row < BLOCK_SIZE; row++, to += BLOCK_SIZE) {
        const from = Math.min(top + row, rows - 1) * columns + left;
        block.set(levels.subarray(from, from + width), to);
        if (width < BLOCK_SIZE) block.fill(levels[from + width - 1]!, to + width, to + BLOCK_SIZE);
      }
      parts.push(encodeBlock(block));
    }
  }
  return parts;
}

/** Compresses a plane and its pyramid, a part for each block. */
export function packPlane(levels: Uint8Array, extent: Extent, merge = meanLevel): Pack {
  const tiers = tiersOf(extent);
  let current = levels;
  return joinParts(
    tiers.flatMap((tier, depth) => {
      if (depth > 0) current = halve(current, tiers[depth - 1]!, merge);
      return encodeTier(current, tier);
    }),
  );
}

/** A block's number in its pack, and the cells that it covers. */
interface BlockPlace extends Area {
  part: number;
}

/** The blocks under an area. On a grid that wraps, the area may run past either side. */
export function blocksUnder(tier: Tier, area: Area, wraps = false): BlockPlace[] {
  const places: BlockPlace[] = [];
  const bottom = Math.min(area.top + area.rows, tier.rows);
  const right = wraps ? area.left + area.columns : Math.min(area.left + area.columns, tier.columns);
  for (let down = Math.floor(Math.max(area.top, 0) / BLOCK_SIZE); down * BLOCK_SIZE < bottom; down++) {
    const top = down * BLOCK_SIZE;
    const rows = Math.min(BLOCK_SIZE, tier.rows - top);
    for (let column = wraps ? area.left : Math.max(area.left, 0); column < right;) {
      const lap = Math.floor(column / tier.columns) * tier.columns;
      const across = Math.floor((column - lap) / BLOCK_SIZE);
      const left = lap + across * BLOCK_SIZE;
      const columns = Math.min(BLOCK_SIZE, tier.columns - across * BLOCK_SIZE);
      places.push({ part: tier.firstBlock + down * tier.blocksAcross + across, left, top, columns, rows });
      column = left + columns;
    }
  }
  return places;
}

/** The levels of an area, row by row. Cells that no block covers are unknown. */
export function assemble(area: Area, places: BlockPlace[], blockAt: (index: number) => Block): Uint8Array {
  const levels = new Uint8Array(area.columns * area.rows).fill(UNKNOWN_LEVEL);
  places.forEach((place, index) => {
    const block = blockAt(index);
    const left = Math.max(place.left, area.left);
    const width = Math.min(place.left + place.columns, area.left + area.columns) - left;
    const bottom = Math.min(place.top + place.rows, area.top + area.rows);
    for (let row = Math.max(place.top, area.top); row < bottom; row++) {
      const to = (row - area.top) * area.columns + left - area.left;
      const from = (row - place.top) * BLOCK_SIZE + left - place.left;
      if (typeof block === 'number') levels.fill(block, to, to + width);
      else levels.set(block.subarray(from, from + width), to);
    }
  });
  return levels;
}

/** A whole plane's levels. Each step of `depth` halves its columns and rows, rounding up. */
export function unpackPlane(pack: Pack, extent: Extent, depth = 0): Uint8Array {
  const tier = tiersOf(extent)[depth];
  if (!tier) throw new RangeError(`The plane has no depth ${depth}`);
  const area = { left: 0, top: 0, columns: tier.columns, rows: tier.rows };
  const places = blocksUnder(tier, area);
  return assemble(area, places, (index) => decodeBlock(partOf(pack, places[index]!.part)));
}
