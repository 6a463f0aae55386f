import type { Coordinates } from '@/core/geo';
import type { Catalog } from './catalog';
import { createLocator } from './geometry';
import type { ReadAreas } from './plane-reader';
import type { ModelPrecipitation } from './point-series';
import { PRODUCTS } from './products';
import { readPoint } from './read-point';
import { framesByProduct, stackAt, timesOf } from './stacks';
import { spanning } from './windows';

/** Read from the map's own frames, so that the two agree. */
export async function readModelPrecipitation(
  readAreas: ReadAreas,
  catalog: Catalog,
  point: Coordinates,
  { from, to }: { from: number; to: number },
): Promise<ModelPrecipitation[]> {
  const models = framesByProduct(catalog, 'model', 'precipMmHr').filter((frames) =>
    createLocator(frames[0]!.geometry).cellAt(point),
  );
  const times = spanning(timesOf(models), from, to);
  const queries = times.map((time) => ({ stack: stackAt(models, time), variable: 'precipMmHr' as const }));
  return (await readPoint(readAreas, queries, point)).flatMap((found, index) => {
    if (!found) return [];
    const { frame, value, kind } = found;
    const source = PRODUCTS[frame.product].name;
    return { source, runAt: frame.runAt, time: times[index]!, rateMmHr: value, kind: kind ?? 'rain' };
  });
}
