import { clamp } from '@/core/numbers';
import { squeezeCounts, unknownCounts, unsqueezeCounts, valueOfCount, writeCounts } from './counts';
import { joinParts, type Pack } from './pack';
import type { Extent } from './pyramid';
import type { StoredSeries } from './tables';
import { SERIES_UNITS, type SeriesVariable } from './variables';

/*
 * Models arrive a time step at once, and forecasts read a place at once. So each step is first staged in
 * bands of a few rows; when the run is whole, each band is read across all steps and rewritten as chunks of
 * a few neighbouring cells through time. Memory never holds more than a band.
 */

export const BAND_ROWS = 4;
const CHUNK_COUNTS = 8192;
/** Each cell's terrain height and landward code, which follow its series. */
const GROUND_COUNTS = 2;

export type SeriesLayout = Pick<StoredSeries, 'geometry' | 'variables' | 'steps' | 'cellsPerChunk'>;

export const bandCount = ({ rows }: Extent): number => Math.ceil(rows / BAND_ROWS);

export const cellsPerChunk = (steps: number, variables: number): number =>
  clamp(Math.round(CHUNK_COUNTS / (steps * variables)), 4, 64);

/** A part for each band, holding that band of every field. */
export function stageFields(fields: { values: Float32Array; unit: number }[], extent: Extent): Pack {
  const bandCells = BAND_ROWS * extent.columns;
  const parts = Array.from({ length: bandCount(extent) }, (_, band) => {
    const counts = new Int16Array(fields.length * bandCells);
    fields.forEach(({ values, unit }, index) => {
      const inBand = values.subarray(band * bandCells, (band + 1) * bandCells);
      writeCounts(inBand, unit, counts.subarray(index * bandCells));
    });
    return squeezeCounts(counts, extent.columns);
  });
  return joinParts(parts);
}

function unstageBand(part: Uint8Array, fieldCount: number, { columns }: Extent): Int16Array[] {
  const bandCells = BAND_ROWS * columns;
  const counts = unsqueezeCounts(part, fieldCount * bandCells, columns);
  return Array.from({ length: fieldCount }, (_, index) => counts.subarray(index * bandCells));
}

const chunkLength = ({ variables, steps, cellsPerChunk: cells }: SeriesLayout) =>
  cells * (variables.length * steps.length + GROUND_COUNTS);

/** Lists, for each of `lines`, each cell from `first` on through that line's steps. */
function gather(lines: Int16Array[][], first: number, last: number, layout: SeriesLayout): Int16Array {
  const counts = new Int16Array(chunkLength(layout));
  let start = 0;
  for (const steps of lines) {
    for (let step = 0; step < steps.length; step++) {
      const band = steps[step]!;
      for (let cell = first, at = start + step; cell <= last; cell++, at += steps.length) {
        counts[at] = band[cell]!;
      }
    }
    start += layout.cellsPerChunk * steps.length;
  }
  return counts;
}

/** One band of every step, as a pack for each of its rows with a part for each chunk. */
export function chunkBand(
  layout: SeriesLayout,
  staged: { part: Uint8Array; variables: SeriesVariable[] }[],
  groundPart: Uint8Array | undefined,
): Pack[] {
  const { geometry } = layout;
  const { columns } = geometry;
  const unknown = unknownCounts(BAND_ROWS * columns);
  const steps = staged.map(({ part, variables }) => ({
    variables,
    fields: unstageBand(part, variables.length, geometry),
  }));
  const ground = groundPart ? unstageBand(groundPart, GROUND_COUNTS, geometry) : [unknown, unknown];
  const lines = [
    ...layout.variables.map((variable) =>
      steps.map(({ variables, fields }) => fields[variables.indexOf(variable)] ?? unknown),
    ),
    ...ground.map((field) => [field]),
  ];
  return Array.from({ length: BAND_ROWS }, (_, row) => {
    const parts: Uint8Array[] = [];
    const end = (row + 1) * columns;
    for (let first = row * columns; first < end; first += layout.cellsPerChunk) {
      const last = Math.min(first + layout.cellsPerChunk, end) - 1;
      parts.push(squeezeCounts(gather(lines, first, last, layout), steps.length));
    }
    return joinParts(parts);
  });
}

export interface CellSeries {
  terrainM: number | null;
  landwardCode: number | null;
  valueAt(variable: SeriesVariable, step: number): number | null;
}

/** The series of the cell in a column, from the chunk that holds it. */
export function readCell(layout: SeriesLayout, chunk: Uint8Array, column: number): CellSeries {
  const { variables, steps, cellsPerChunk: cells } = layout;
  const counts = unsqueezeCounts(chunk, chunkLength(layout), steps.length);
  const cell = column % cells;
  const ground = counts.length - GROUND_COUNTS * cells + cell;
  return {
    terrainM: valueOfCount(counts[ground]!, 1),
    landwardCode: valueOfCount(counts[ground + cells]!, 1),
    valueAt(variable, step) {
      const line = variables.indexOf(variable);
      if (line < 0) return null;
      return valueOfCount(counts[(line * cells + cell) * steps.length + step]!, SERIES_UNITS[variable]);
    },
  };
}
