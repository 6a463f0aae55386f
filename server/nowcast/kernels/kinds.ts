import { UNKNOWN_LEVEL } from '@/server/grids/levels';
import { KIND_CODES } from '@/server/grids/variables';
import { blankLevels, type Levels, type Position, type Shape } from './raster';

// The line between rain and snow follows the temperature, and hardly moves while echoes cross it.
// So the kind belongs to the ground: it is that of the nearest precipitation.

/** Where a radar or a model has precipitation, and of which kind. */
export interface KindReport {
  rates: Levels;
  kinds: Uint8Array;
  /** The one kind to take from it. */
  only?: number;
  /** Where its cell lies on the radar's grid. */
  positionOf(column: number, row: number): Position;
}

/** The code of the kind at each place. Where reports overlap, the first rules. Out of their reach it is rain. */
export function mapKinds(shape: Shape, reports: KindReport[], reachCells: number): Levels {
  const map = blankLevels(shape);
  map.values.fill(UNKNOWN_LEVEL);
  let frontier = reports.flatMap((report) => plant(map, report));
  if (frontier.every((cell) => map.values[cell] === KIND_CODES.rain)) return blankLevels(shape);
  for (let step = 0; step < reachCells; step++) frontier = spread(map, frontier);
  return { ...map, values: map.values.map((code) => (code === UNKNOWN_LEVEL ? KIND_CODES.rain : code)) };
}

/** Gives the cells that it filled. */
function plant(
  { columns, rows, stride, values }: Levels,
  { rates, kinds, only, positionOf }: KindReport,
): number[] {
  const filled: number[] = [];
  for (let at = 0; at < kinds.length; at++) {
    if (only !== undefined && kinds[at] !== only) continue;
    if (rates.values[at] === 0 || rates.values[at] === UNKNOWN_LEVEL || kinds[at] === UNKNOWN_LEVEL) continue;
    const { x, y } = positionOf(at % rates.columns, Math.floor(at / rates.columns));
    const [column, row] = [Math.floor(x / stride), Math.floor(y / stride)];
    const cell = row * columns + column;
    if (column < 0 || column >= columns || row < 0 || row >= rows || values[cell] !== UNKNOWN_LEVEL) continue;
    values[cell] = kinds[at]!;
    filled.push(cell);
  }
  return filled;
}

function spread({ columns, values }: Levels, frontier: number[]): number[] {
  const filled: number[] = [];
  function fill(cell: number, code: number) {
    if (values[cell] !== UNKNOWN_LEVEL) return;
    values[cell] = code;
    filled.push(cell);
  }
  for (const cell of frontier) {
    const code = values[cell]!;
    if (cell % columns > 0) fill(cell - 1, code);
    if (cell % columns < columns - 1) fill(cell + 1, code);
    if (cell >= columns) fill(cell - columns, code);
    if (cell + columns < values.length) fill(cell + columns, code);
  }
  return filled;
}

/** Repeats each cell to fill a finer grid. Codes have no values between them. */
export function enlarge({ columns, stride, values }: Levels, fine: Shape): Uint8Array {
  const enlarged = blankLevels(fine).values;
  for (let row = 0, start = 0; row < fine.rows; row++, start += fine.columns) {
    if (row % stride > 0) enlarged.copyWithin(start, start - fine.columns, start);
    else
      for (let column = 0; column < fine.columns; column++) {
        enlarged[start + column] = values[(row / stride) * columns + Math.floor(column / stride)]!;
      }
  }
  return enlarged;
}
