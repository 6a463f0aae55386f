import { hasUnknown, UNKNOWN_LEVEL } from '@/server/grids/levels';
import type { FrameRef, ReadAreas } from '@/server/grids/plane-reader';
import type { MapVariable } from '@/server/grids/variables';
import { composeWithCoverage, type Picture } from './compose';
import type { Palette } from './palette';
import { encodePng } from './png';
import type { View } from './view';

const HATCH_LINES = 32;

const UNCHANGED = new Uint8Array(256).map((_, index) => index);

function colorIndices({ levels, kinds }: Picture, table: Uint8Array): Uint8Array {
  const indices = new Uint8Array(levels.length);
  for (let at = 0; at < levels.length; at++)
    indices[at] = table[(kinds ? kinds[at]! << 8 : 0) | levels[at]!]!;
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
  const { indices: table, hatchIndex, chunks } = palette;
  const isHatched = hatchIndex !== undefined && hasUnknown(picture.coverage);
  if (!isHatched && !picture.kinds) return encodePng(picture.levels, view.size, table, chunks);
  const indices = colorIndices(picture, table);
  if (isHatched) hatch(indices, picture.coverage, view.size, hatchIndex);
  return encodePng(indices, view.size, UNCHANGED, chunks);
}
