import { cellWidthKm, type GridGeometry } from './geometry';
import { UNKNOWN_LEVEL } from './levels';

/** The weight at which a grid hides the one beneath. */
export const FULL_WEIGHT = 128;

/** Weights that rise from nothing, at a grid's edge or beside a gap in it, to full at `fadeKm` inside. */
export function fadeWeights(levels: Uint8Array, geometry: GridGeometry, fadeKm: number): Uint8Array {
  const { columns, rows } = geometry;
  const straight = Math.ceil((FULL_WEIGHT * cellWidthKm(geometry)) / fadeKm);
  const diagonal = Math.round(straight * Math.SQRT2);
  const weights = new Uint8Array(levels.length);
  for (let row = 1; row < rows - 1; row++)
    weights.fill(FULL_WEIGHT, row * columns + 1, (row + 1) * columns - 1);

  // A chamfer distance transform: one sweep from the first corner, and one back from the last.
  for (const step of [1, -1]) {
    const end = step > 0 ? levels.length : -1;
    for (let cell = step > 0 ? 0 : levels.length - 1; cell !== end; cell += step) {
      if (levels[cell] === UNKNOWN_LEVEL) weights[cell] = 0;
      if (weights[cell] === 0) continue;
      const behind = cell - step * columns;
      weights[cell] = Math.min(
        weights[cell]!,
        Math.min(weights[cell - step]!, weights[behind]!) + straight,
        Math.min(weights[behind - 1]!, weights[behind + 1]!) + diagonal,
      );
    }
  }
  return weights;
}

/** A fine grid's level over a coarse grid's. Either may be unknown. */
export function blendLevels(fine: number, coarse: number, weight: number): number {
  if (fine === UNKNOWN_LEVEL) return coarse;
  return coarse === UNKNOWN_LEVEL ? fine : coarse + (((fine - coarse) * weight + FULL_WEIGHT / 2) >> 7);
}

/** Kinds cannot be mixed: whether the fine grid brings more of the blend's precipitation, and so names it. */
export const fineNamesKind = (fine: number, coarse: number, weight: number): boolean =>
  fine !== UNKNOWN_LEVEL && (coarse === UNKNOWN_LEVEL || fine * weight >= coarse * (FULL_WEIGHT - weight));
