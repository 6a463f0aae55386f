import type { Coordinates } from '@/core/geo';
import { roundTo } from '@/core/numbers';
import { HOUR_MS } from '@/core/time';
import { landwardCell } from './coast';
import { createLocator, type GridPosition } from './geometry';
import type { PointSeries, SeriesStep } from './point-series';
import type { ProductId } from './products';
import { readCell, type CellSeries } from './series-layout';
import type { ReadParts } from './shelves';
import type { StoredSeries } from './tables';
import { KINDS_BY_CODE } from './variables';
import { windFromDeg } from './wind';

interface Lookup {
  series: StoredSeries;
  cell: GridPosition;
}

/** What falls between a step and the next: from the run's totals, or else from the rates at both ends. */
function amountAfter({ steps }: StoredSeries, { valueAt }: CellSeries, index: number): number | null {
  const [step, next] = [steps[index]!, steps[index + 1]];
  if (!next) return null;
  const sameRunTotal = next.runAt === step.runAt ? valueAt('precipTotalMm', index) : null;
  const before = next.runAt === step.validAt ? 0 : sameRunTotal;
  const after = valueAt('precipTotalMm', index + 1);
  if (before !== null && after !== null) return roundTo(Math.max(0, after - before), 2);
  const [first, last] = [valueAt('precipMmHr', index), valueAt('precipMmHr', index + 1)];
  if (first === null || last === null) return null;
  return roundTo((((first + last) / 2) * (next.validAt - step.validAt)) / HOUR_MS, 2);
}

function stepsOf(series: StoredSeries, cell: CellSeries): SeriesStep[] {
  const { valueAt } = cell;
  const kindAt = (index: number) =>
    valueAt('precipMmHr', index) ? KINDS_BY_CODE[valueAt('precipKind', index) ?? -1] : undefined;
  return series.steps.map(({ validAt }, index) => {
    const next = series.steps[index + 1];
    const east = valueAt('windEastKph', index);
    const north = valueAt('windNorthKph', index);
    const hasWind = east !== null && north !== null;
    return {
      time: validAt,
      spanMs: next ? next.validAt - validAt : null,
      precipMm: amountAfter(series, cell, index),
      precipMmHr: valueAt('precipMmHr', index),
      precipKind: kindAt(index) ?? (next && kindAt(index + 1)) ?? null,
      precipNearbyPct: valueAt('precipNearbyPct', index),
      tempC: valueAt('tempC', index),
      dewC: valueAt('dewC', index),
      humidity: valueAt('humidity', index),
      cloud: valueAt('cloud', index),
      pressureMb: valueAt('pressureMb', index),
      windKph: hasWind ? roundTo(Math.sqrt(east * east + north * north), 1) : null,
      windDeg: hasWind ? windFromDeg(east, north) : null,
      gustKph: valueAt('gustKph', index),
      visKm: valueAt('visKm', index),
      uv: valueAt('uv', index),
      smokeUgM3: valueAt('smokeUgM3', index),
      pm25: valueAt('pm25', index),
      ozonePpb: valueAt('ozonePpb', index),
    };
  });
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
