import { blankSurface, reshaped, valueAt, type Surface } from './raster';
import { EVERYWHERE, forEachSpan } from './tiles';

const SIGMAS_KEPT = 2.5;

/** From the middle outward. */
function gaussianWeights(sigma: number): Float64Array {
  const length = Math.round(sigma * SIGMAS_KEPT) + 1;
  const weights = Float64Array.from({ length }, (_, offset) =>
    offset === 0 ? 1 : Math.exp(-((offset / sigma) ** 2) / 2),
  );
  const total = 2 * weights.reduce((sum, weight) => sum + weight) - 1;
  return weights.map((weight) => weight / total);
}

/** A Gaussian blur, with `sigma` in radar cells. Outside the boxes the result is 0. */
export function blur(surface: Surface, sigma: number, boxes = EVERYWHERE): Surface {
  const { columns } = surface;
  const weights = gaussianWeights(sigma / surface.stride);
  const radius = weights.length - 1;
  const blurred = blankSurface(surface);
  // One row blurred vertically, with its end values repeated `radius` times on both sides.
  const line = new Float64Array(columns + 2 * radius);
  forEachSpan(surface, boxes, (row, from, to) => {
    const left = Math.max(from - radius, 0);
    const right = Math.min(to + radius, columns);
    blurDown(surface, weights, row, left, right, line);
    if (left === 0) line.fill(line[radius]!, 0, radius);
    if (right === columns) line.fill(line[columns + radius - 1]!, columns + radius);
    blurAcross(line, weights, row, from, to, blurred);
  });
  return blurred;
}

function blurDown(
  { columns, rows, values }: Surface,
  weights: Float64Array,
  row: number,
  from: number,
  to: number,
  line: Float64Array,
) {
  const radius = weights.length - 1;
  const ownWeight = weights[0]!;
  for (let column = from; column < to; column++)
    line[column + radius] = ownWeight * values[row * columns + column]!;
  for (let offset = 1; offset <= radius; offset++) {
    const weight = weights[offset]!;
    const above = Math.max(row - offset, 0) * columns;
    const below = Math.min(row + offset, rows - 1) * columns;
    for (let column = from; column < to; column++) {
      line[column + radius]! += weight * (values[above + column]! + values[below + column]!);
    }
  }
}

function blurAcross(
  line: Float64Array,
  weights: Float64Array,
  row: number,
  from: number,
  to: number,
  { columns, values }: Surface,
) {
  const radius = weights.length - 1;
  for (let column = from; column < to; column++) {
    const middle = column + radius;
    let sum = weights[0]! * line[middle]!;
    for (let offset = 1; offset <= radius; offset++) {
      sum += weights[offset]! * (line[middle - offset]! + line[middle + offset]!);
    }
    values[row * columns + column] = sum;
  }
}

/** The mean of each two by two cells. */
export function shrink(surface: Surface): Surface {
  const { columns, rows, values } = surface;
  const half = blankSurface(reshaped(surface, surface.stride * 2));
  for (let row = 0, at = 0; row < rows; row++) {
    const start = (row >> 1) * half.columns;
    for (let column = 0; column < columns; column++) half.values[start + (column >> 1)]! += values[at++]! / 4;
  }
  return half;
}

/** Adds a multiple of another surface, whose cells may be of any size. */
export function addTo(target: Surface, other: Surface, weight: number, boxes = EVERYWHERE): void {
  const { columns, stride, values } = target;
  forEachSpan(target, boxes, (row, from, to) => {
    for (let column = from; column < to; column++) {
      values[row * columns + column]! +=
        weight * valueAt(other, (column + 0.5) * stride, (row + 0.5) * stride);
    }
  });
}
