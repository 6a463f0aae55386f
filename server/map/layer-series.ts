import type { Coordinates } from '@/core/geo';
import type { FieldId } from '@/core/map/layers';
import type { LayerSeries } from '@/core/map/point-series';
import { toIso } from '@/core/time';
import type { ReadAreas } from '@/server/grids/plane-reader';
import { readPoint } from '@/server/grids/read-point';
import type { MapVariable } from '@/server/grids/variables';
import { windFromDeg } from '@/server/grids/wind';
import { LAYER_VARIABLES } from './layer-variables';
import { basisOf, originOf } from './manifest';
import { nameScene } from './scene-name';
import type { Scene } from './timeline';

export interface SeriesRequest {
  dataSet: string;
  layer: FieldId;
  scenes: Scene[];
  point: Coordinates;
}

export async function readLayerSeries(readAreas: ReadAreas, request: SeriesRequest): Promise<LayerSeries> {
  const { dataSet, layer, scenes, point } = request;
  const read = (variable: MapVariable) =>
    readPoint(
      readAreas,
      scenes.map(({ stack }) => ({ stack, variable })),
      point,
    );
  const components: MapVariable[] = layer === 'wind' ? ['windEastKph', 'windNorthKph'] : [];
  const [values, easts, norths] = await Promise.all([LAYER_VARIABLES[layer], ...components].map(read));
  const readings = scenes.map(({ time, stack }, index) => {
    const [found, east, north] = [values?.[index], easts?.[index], norths?.[index]];
    return {
      frameId: nameScene(layer, stack),
      time: toIso(time),
      value: found?.value ?? null,
      basis: basisOf(found?.frame),
      source: found ? originOf(dataSet, found.frame.product).name : null,
      kind: found?.kind ?? null,
      windDeg: east && north ? windFromDeg(east.value, north.value) : null,
    };
  });
  return { layer, readings };
}
