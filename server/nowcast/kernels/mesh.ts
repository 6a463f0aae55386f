import type { Extent } from '@/server/grids/pyramid';
import { reshaped, type Position } from './raster';
import type { Box } from './tiles';

/** Where the corners of a frame's tiles lie in a source. Cells between corners are interpolated. */
export interface Mesh {
  frame: Extent;
  tileStride: number;
  cornersAcross: number;
  /** Row by row. A tile is known by its top left corner. */
  xs: Float64Array;
  ys: Float64Array;
}

/** Each corner lies where it is in the frame. */
export function flatMesh({ columns, rows }: Extent, tileStride: number): Mesh {
  const tiles = reshaped({ columns, rows, stride: 1 }, tileStride);
  const cornersAcross = tiles.columns + 1;
  const corners = new Float64Array(cornersAcross * (tiles.rows + 1));
  return {
    frame: { columns, rows },
    tileStride,
    cornersAcross,
    xs: corners.map((_, corner) => (corner % cornersAcross) * tileStride),
    ys: corners.map((_, corner) => Math.floor(corner / cornersAcross) * tileStride),
  };
}

export function moveMesh(mesh: Mesh, move: (x: number, y: number) => Position): Mesh {
  const [xs, ys] = [mesh.xs.slice(), mesh.ys.slice()];
  for (let corner = 0; corner < xs.length; corner++) {
    const { x, y } = move(xs[corner]!, ys[corner]!);
    xs[corner] = x;
    ys[corner] = y;
  }
  // Spelt out, since a spread would give V8 a new shape and undo the optimised kernels.
  return { frame: mesh.frame, tileStride: mesh.tileStride, cornersAcross: mesh.cornersAcross, xs, ys };
}

export function boxOfTile({ xs, ys, cornersAcross }: Mesh, tile: number): Box {
  const below = tile + cornersAcross;
  return {
    left: Math.min(xs[tile]!, xs[tile + 1]!, xs[below]!, xs[below + 1]!),
    top: Math.min(ys[tile]!, ys[tile + 1]!, ys[below]!, ys[below + 1]!),
    right: Math.max(xs[tile]!, xs[tile + 1]!, xs[below]!, xs[below + 1]!),
    bottom: Math.max(ys[tile]!, ys[tile + 1]!, ys[below]!, ys[below + 1]!),
  };
}
