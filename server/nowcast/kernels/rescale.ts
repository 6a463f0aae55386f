import { clamp } from '@/core/numbers';
import { UNKNOWN_LEVEL } from '@/server/grids/levels';
import { mix, rasterOf, reshaped, type Levels, type Shape, type Surface } from './raster';
import { forEachSpan, type Box } from './tiles';

// Blurring flattens downpours and smears drizzle. Rescaling keeps the blurred pattern, but gives it back
// the area that the radar saw above each rate. It does so region by region, so that far storms play no part.

/** For each region, the radar cells at each level, and then the length of the echoes' outline. */
interface Census {
  regions: Shape;
  counts: Float32Array[];
}

/** Extra area for rain: a share of its own, but no more than a rim of so many radar cells. */
interface Widening {
  share: number;
  mostCells: number;
}

const OUTLINE = UNKNOWN_LEVEL + 1;
const BINS_PER_ROOT = 64;
const BIN_COUNT = 768;

const binOf = (root: number) => clamp((root * BINS_PER_ROOT) | 0, 0, BIN_COUNT - 1);

const blankCounts = ({ columns, rows }: Shape, bins: number) =>
  Array.from({ length: columns * rows }, () => new Float32Array(bins));

/** Adds in each region's neighbours, so that the rescaling changes gently from one to the next. */
function withNeighbours({ columns, rows }: Shape, counts: Float32Array[]): Float32Array[] {
  return counts.map((own, region) => {
    const pooled = new Float32Array(own.length);
    const [column, row] = [region % columns, Math.floor(region / columns)];
    for (let y = Math.max(row - 1, 0); y <= row + 1 && y < rows; y++) {
      for (let x = Math.max(column - 1, 0); x <= column + 1 && x < columns; x++) {
        const weight = (x === column ? 2 : 1) * (y === row ? 2 : 1);
        const neighbour = counts[y * columns + x]!;
        for (let bin = 0; bin < own.length; bin++) pooled[bin]! += weight * neighbour[bin]!;
      }
    }
    return pooled;
  });
}

export function countLevels(radar: Levels, boxes: Box[], regionStride: number): Census {
  const { columns, values } = radar;
  const regions = reshaped(radar, regionStride);
  const counts = blankCounts(regions, OUTLINE + 1);
  const shift = Math.log2(regionStride);
  forEachSpan(radar, boxes, (row, from, to) => {
    const firstRegion = (row >> shift) * regions.columns;
    for (let column = from, at = row * columns + from; column < to; column++, at++) {
      if (values[at] === 0 || values[at] === UNKNOWN_LEVEL) continue;
      const region = counts[firstRegion + (column >> shift)]!;
      region[values[at]!]!++;
      if (
        values[at - 1] === 0 ||
        values[at + 1] === 0 ||
        values[at - columns] === 0 ||
        values[at + columns] === 0
      )
        region[OUTLINE]!++;
    }
  });
  return { regions, counts: withNeighbours(regions, counts) };
}

function countRoots(roots: Surface, seen: Levels, boxes: Box[], regions: Shape): Float32Array[] {
  const { columns, stride, values } = roots;
  const counts = blankCounts(regions, BIN_COUNT);
  const shift = Math.log2(regions.stride / stride);
  forEachSpan(roots, boxes, (row, from, to) => {
    const firstRegion = (row >> shift) * regions.columns;
    for (let column = from, at = row * columns + from; column < to; column++, at++) {
      if (seen.values[at] !== UNKNOWN_LEVEL)
        counts[firstRegion + (column >> shift)]![binOf(values[at]!)]! += stride * stride;
    }
  });
  return withNeighbours(regions, counts);
}

/** For each bin of roots, the level of the same rank. The lowest bin stays dry. */
function matchRanks(
  rootCounts: Float32Array,
  levelCounts: Float32Array,
  { share, mostCells }: Widening,
): Uint8Array {
  const echoArea = levelCounts.subarray(0, OUTLINE).reduce((sum, count) => sum + count, 1);
  const widening = 1 + Math.min(share, (mostCells * levelCounts[OUTLINE]!) / echoArea);
  const levelOfBin = new Uint8Array(BIN_COUNT);
  let level = UNKNOWN_LEVEL;
  let areaFromLevel = 0;
  let areaAboveBin = 0;
  for (let bin = BIN_COUNT - 1; bin > 0; bin--) {
    const rank = areaAboveBin + rootCounts[bin]! / 2;
    while (level > 0 && areaFromLevel <= rank) areaFromLevel += levelCounts[--level]! * widening;
    levelOfBin[bin] = level;
    areaAboveBin += rootCounts[bin]!;
  }
  return levelOfBin;
}

/** Turns roots into levels. `seen` is the radar in cells of the same size; what it does not know stays unknown. */
export function rescale(
  roots: Surface,
  seen: Levels,
  boxes: Box[],
  census: Census,
  widening: Widening,
): Levels {
  const { columns, stride, values } = roots;
  const { regions } = census;
  const tables = countRoots(roots, seen, boxes, regions).map((counts, region) =>
    matchRanks(counts, census.counts[region]!, widening),
  );
  const levels = Uint8Array.from(seen.values);
  const scale = stride / regions.stride;
  forEachSpan(roots, boxes, (row, from, to) => {
    const down = clamp((row + 0.5) * scale - 0.5, 0, regions.rows - 1);
    const above = Math.floor(down) * regions.columns;
    const below = Math.ceil(down) * regions.columns;
    const shareBelow = down % 1;
    for (let column = from, at = row * columns + from; column < to; column++, at++) {
      if (levels[at] === UNKNOWN_LEVEL) continue;
      const bin = binOf(values[at]!);
      levels[at] = 0;
      if (bin === 0) continue;
      const across = clamp((column + 0.5) * scale - 0.5, 0, regions.columns - 1);
      const left = Math.floor(across);
      const right = Math.ceil(across);
      levels[at] =
        0.5 +
        mix(
          tables[above + left]![bin]!,
          tables[above + right]![bin]!,
          tables[below + left]![bin]!,
          tables[below + right]![bin]!,
          across - left,
          shareBelow,
        );
    }
  });
  return rasterOf(roots, levels);
}
