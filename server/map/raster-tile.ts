import { hasUnknown, UNKNOWN_LEVEL } from '@/server/grids/levels';
import { wordsOf } from '@/server/grids/pack';
import type { FrameRef, ReadAreas } from '@/server/grids/plane-reader';
import type { MapVariable } from '@/server/grids/variables';
import { composeWithCoverage, type Picture } from './compose';
import type { Palette } from './palette';
import { encodePng } from './png';
import type { View } from './view';

const HATCH_LINES = 32;

function colorIndices({ levels, kinds }: Picture, { indices: table }: Palette): Uint8Array {
  const indices = new Uint8Array(levels.length);
  if (kinds) {
    for (let at = 0; at < levels.length; at++) indices[at] = table[(kinds[at]! << 8) | levels[at]!]!;
    return indices;
  }
  const [from, to] = [wordsOf(levels), wordsOf(indices)];
  for (let at = 0; at < from.length; at++) {
    const four = from[at]!;
    to[at] =
      table[four & 255]! |
      (table[(four >> 8) & 255]! << 8) |
      (table[(four >> 16) & 255]! << 16) |
      (table[four >>> 24]! << 24);
  }
  return indices;
}

function hatch(indices: Uint8Array, coverage: Uint8Array, size: number, hatchIndex: number) {
  const spacing = size / HATCH_LINES;
  for (let y = 0; y < size; y++) {
    for (let stroke = 0; stroke < size / 256; stroke++) {
      for (let pixel = y * size + ((size - y + stroke) % spacing); pixel < (y + 1) * size; pixel += spacing) {
        if (coverage[pixel] === UNKNOWN_LEVEL) indices[pixel] = hatchIndex;
      }
    }
  }
}

export async function drawRasterTile(
  readAreas: ReadAreas,
  stack: FrameRef[],
  { variable, palette }: { variable: MapVariable; palette: Palette },
  view: View,
): Promise<Buffer> {
  const picture = await composeWithCoverage(readAreas, stack, variable, view);
  const indices = colorIndices(picture, palette);
  if (palette.hatchIndex && hasUnknown(picture.coverage)) {
    hatch(indices, picture.coverage, view.size, palette.hatchIndex);
  }
  return encodePng(indices, view.size, palette.chunks);
}
