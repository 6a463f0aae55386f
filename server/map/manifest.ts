import { OFFICIAL_DATA_SET } from '@/core/data-set';
import { FIELD_LAYER_IDS, MAP_FIELDS, type FieldId } from '@/core/map/layers';
import type { LayerManifest, MapFrame, MapManifest } from '@/core/map/manifest';
import { SCALES } from '@/core/scales/scales';
import { toIso } from '@/core/time';
import type { Catalog } from '@/server/grids/catalog';
import { isRadar, PRODUCTS, type ProductId } from '@/server/grids/products';
import { NO_DATA_HATCH } from '@/theme/weather-tiles';
import { nameScene } from './scene-name';
import { scenesOf, type Scene } from './timeline';

const SAMPLE = { name: 'Sample weather', credit: 'Sample weather' };

/** Weather that no agency issued is never credited to one. */
export const originOf = (dataSet: string, product: ProductId) =>
  dataSet === OFFICIAL_DATA_SET ? PRODUCTS[product] : SAMPLE;

export const basisOf = (frame: { product: ProductId } | undefined): MapFrame['basis'] =>
  frame && isRadar(frame) ? 'observed' : 'forecast';

function describeScene(dataSet: string, layer: FieldId, { time, stack }: Scene): MapFrame {
  const id = nameScene(layer, stack);
  const path = `/v1/map/tiles/${dataSet}/${layer}/${id}`;
  const { vectors } = MAP_FIELDS[layer];
  return {
    id,
    time: toIso(time),
    basis: basisOf(stack[0]),
    source: originOf(dataSet, stack[0]!.product).name,
    tiles: `${path}/256/{z}/{x}/{y}.png`,
    denseTiles: `${path}/512/{z}/{x}/{y}.png`,
    vectorTiles: vectors ? `${path}/vectors/{z}/{x}/{y}.mvt` : null,
  };
}

function describeLayer(dataSet: string, id: FieldId, scenes: Scene[]): LayerManifest {
  const credits = scenes.flatMap(({ stack }) =>
    stack.map(({ product }) => originOf(dataSet, product).credit),
  );
  return {
    id,
    frames: scenes.map((scene) => describeScene(dataSet, id, scene)),
    legend: {
      ramps: MAP_FIELDS[id].scales.map((scale) => ({
        scale,
        stepped: SCALES[scale].stepped,
        stops: [...SCALES[scale].stops],
      })),
      hatched: { color: NO_DATA_HATCH, label: id === 'precipitation' ? 'No radar' : 'No data' },
    },
    credits: [...new Set(credits)],
  };
}

export const buildManifest = (catalog: Catalog, dataSet: string, now: number): MapManifest => ({
  dataSet,
  generatedAt: toIso(now),
  layers: FIELD_LAYER_IDS.map((id) => describeLayer(dataSet, id, scenesOf(catalog, id, now))),
});
