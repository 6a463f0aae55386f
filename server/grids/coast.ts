import type { GridPosition } from './geometry';
import type { Extent } from './pyramid';

/** A landward code is an index here. The cell itself comes first, and diagonals last. */
// prettier-ignore
const NEIGHBOURS = [[0, 0], [1, 0], [-1, 0], [0, 1], [0, -1], [1, 1], [-1, 1], [1, -1], [-1, -1]] as const;
const DIAGONAL_PENALTY_M = 50;
/** Higher ground is a worse likeness of a shore than the sea is. */
const HIGHEST_SHORE_M = 300;

/**
 * For each sea cell beside land, which neighbour is most like its shore. People at a coast stand on land,
 * where the day warms and the night cools as they do not over the model's water.
 */
export function landwardCodes(land: Float32Array, terrainM: Float32Array, extent: Extent): Float32Array {
  const { columns, rows } = extent;
  const codes = new Float32Array(land.length);
  const steps = NEIGHBOURS.map(([across, down]) => down * columns + across);
  for (let row = 1; row < rows - 1; row++) {
    for (let cell = row * columns + 1; cell < (row + 1) * columns - 1; cell++) {
      if (land[cell]! >= 0.5) continue;
      let lowestM = HIGHEST_SHORE_M;
      for (let code = 1; code < steps.length; code++) {
        const neighbour = cell + steps[code]!;
        const heightM = terrainM[neighbour]! + (code > 4 ? DIAGONAL_PENALTY_M : 0);
        if (land[neighbour]! >= 0.5 && heightM < lowestM) {
          lowestM = heightM;
          codes[cell] = code;
        }
      }
    }
  }
  return codes;
}

export function landwardCell({ column, row }: GridPosition, code: number): GridPosition {
  const [across, down] = NEIGHBOURS[code] ?? NEIGHBOURS[0];
  return { column: column + across, row: row + down };
}
