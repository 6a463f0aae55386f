import type { Coordinates } from '@/core/geo';
import { landwardCell } from './coast';
import { createLocator, type GridPosition } from './geometry';
import type { PointSeries } from './point-series';
import type { ProductId } from './products';
import { readCell, type CellSeries } from './series-layout';
import { stepsOf } from './series-steps';
import type { ReadParts } from './shelves';
import type { StoredSeries } from './tables';

interface Lookup {
  series: StoredSeries;
  cell: GridPosition;
}

async function readCells(readParts: ReadParts, lookups: Lookup[]): Promise<CellSeries[]> {
  const chunks = await readParts(
    lookups.map(({ series: { runId, cellsPerChunk }, cell }) => ({
      runId,
      use: 'series',
      pack: String(cell.row),
      part: Math.floor(cell.column / cellsPerChunk),
    })),
  );
  return lookups.map(({ series, cell }, index) => readCell(series, chunks[index]!, cell.column));
}

/** A point's series from each product. `runs` are newest first, and older ones carry on where newer ones end. */
export async function readSeries(readParts: ReadParts, runs: StoredSeries[], point: Coordinates) {
  const lookups = runs.flatMap((series) => {
    const cell = createLocator(series.geometry).cellAt(point);
    return cell ? [{ series, cell }] : [];
  });
  const cells = await readCells(readParts, lookups);
  const ashore = lookups.flatMap(({ series, cell }, index) => {
    const code = cells[index]!.landwardCode;
    return code ? [{ series, cell: landwardCell(cell, code), index }] : [];
  });
  (await readCells(readParts, ashore)).forEach((cell, at) => (cells[ashore[at]!.index] = cell));

  const found: Partial<Record<ProductId, PointSeries>> = {};
  lookups.forEach(({ series }, index) => {
    const cell = cells[index]!;
    const joined = (found[series.product] ??= { runAt: series.runAt, terrainM: cell.terrainM, steps: [] });
    const newerEnd = joined.steps.at(-1);
    const steps = stepsOf(series, cell).filter(({ time }) => time >= (newerEnd?.time ?? -Infinity));
    if (newerEnd && steps[0]?.time === newerEnd.time) joined.steps.pop();
    joined.steps.push(...steps);
  });
  return found;
}
