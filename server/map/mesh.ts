import { LRUCache } from 'lru-cache';
import { clamp } from '@/core/numbers';
import { boundsOf, circlesTheEarth, createLocator, type GridGeometry } from '@/server/grids/geometry';
import type { Area } from '@/server/grids/plane';
import type { FrameRef } from '@/server/grids/plane-reader';
import { tiersOf } from '@/server/grids/pyramid';
import { latOfPixel, lonOfPixel, pixelOfLat, pixelOfLon, type View } from './view';

/**
 * Where a view's pixels fall on a grid. Only the corners of square patches are projected;
 * within a patch, straight lines between them stray by less than half a pixel.
 */
export interface Mesh {
  /** The first pixel of the first patch. Patches that the grid does not reach are left out. */
  left: number;
  top: number;
  patchSize: number;
  across: number;
  down: number;
  /** Each corner's position within `area`, row by row. */
  columns: Float64Array;
  rows: Float64Array;
  /** The depth of the pyramid whose cells are nearest in size to the pixels. */
  depth: number;
  cellsPerPixel: number;
  area: Area;
}

const PATCHES = 16;
/** Cells read beyond the pixels on each side, for the cubic filter. */
const APRON = 2;
/** A grid that shrinks more than this even at the top of its pyramid is too small to see. */
const MOST_CELLS_PER_PIXEL = 16;

function survey(geometry: GridGeometry) {
  const wraps = circlesTheEarth(geometry);
  // A tier that was rounded up would not meet itself at the seam.
  const tiers = tiersOf(geometry).filter((_, depth) => !wraps || geometry.columns % 2 ** depth === 0);
  return { ...createLocator(geometry), bounds: boundsOf(geometry), wraps, deepest: tiers.length - 1 };
}

const surveys = new LRUCache<string, ReturnType<typeof survey>, GridGeometry>({
  max: 500,
  memoMethod: (_id, _stale, { context }) => survey(context),
});

/** The first patch between two pixels, and how many there are. */
function patchesBetween(from: number, to: number, patchSize: number): [first: number, count: number] {
  const first = clamp(Math.floor(from / patchSize), 0, PATCHES);
  return [first, clamp(Math.ceil((to + 1) / patchSize), 0, PATCHES) - first];
}

/** Rescales positions to a depth and makes them count from the first cell needed. */
function rebase(positions: Float64Array, depth: number): [first: number, count: number] {
  const scale = 2 ** -depth;
  let [least, most] = [Infinity, -Infinity];
  for (let at = 0; at < positions.length; at++) {
    const position = (positions[at] = (positions[at]! + 0.5) * scale - 0.5);
    least = Math.min(least, position);
    most = Math.max(most, position);
  }
  const first = Math.floor(least) - APRON;
  for (let at = 0; at < positions.length; at++) positions[at]! -= first;
  return [first, Math.ceil(most) + APRON - first + 1];
}

/** Null when the grid does not show in the view. */
export function meshOver({ id, geometry }: FrameRef, view: View): Mesh | null {
  const { positionOf, nearLon, bounds, wraps, deepest } = surveys.memo(id, { context: geometry });
  const middleLon = lonOfPixel(view, view.size / 2);
  const lap = nearLon(middleLon) - middleLon;
  const patchSize = view.size / PATCHES;
  const [left, across] = wraps
    ? [0, PATCHES]
    : patchesBetween(pixelOfLon(view, bounds.west - lap), pixelOfLon(view, bounds.east - lap), patchSize);
  const [top, down] = patchesBetween(
    pixelOfLat(view, bounds.north),
    pixelOfLat(view, bounds.south),
    patchSize,
  );
  if (across <= 0 || down <= 0) return null;

  const columns = new Float64Array((across + 1) * (down + 1));
  const rows = new Float64Array(columns.length);
  for (let y = 0, corner = 0; y <= down; y++) {
    const lat = latOfPixel(view, (top + y) * patchSize);
    for (let x = 0; x <= across; x++, corner++) {
      const { column, row } = positionOf(lat, lonOfPixel(view, (left + x) * patchSize) + lap);
      columns[corner] = column;
      rows[corner] = row;
    }
  }

  const middle = (down >> 1) * (across + 1);
  const patchCells = Math.hypot(columns[middle + 1]! - columns[middle]!, rows[middle + 1]! - rows[middle]!);
  const depth = clamp(Math.round(Math.log2(patchCells / patchSize)), 0, deepest);
  const cellsPerPixel = patchCells / patchSize / 2 ** depth;
  if (cellsPerPixel > MOST_CELLS_PER_PIXEL) return null;
  const [firstColumn, width] = rebase(columns, depth);
  const [firstRow, height] = rebase(rows, depth);
  const area = { left: firstColumn, top: firstRow, columns: width, rows: height };
  return {
    left: left * patchSize,
    top: top * patchSize,
    patchSize,
    across,
    down,
    columns,
    rows,
    depth,
    cellsPerPixel,
    area,
  };
}
