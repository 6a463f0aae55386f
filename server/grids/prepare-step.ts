import { landwardCodes } from './coast';
import { withDerived } from './derive';
import { fadeWeights } from './fade';
import { toLevels } from './levels';
import type { Pack } from './pack';
import { checkFit, packFrame, type PackedFrame } from './packed-frame';
import { packPlane } from './plane';
import { PRODUCTS, type ProductId } from './products';
import { stageFields } from './series-layout';
import type { GridStep } from './source';
import { LADDERS, MAP_VARIABLES, SERIES_UNITS, SERIES_VARIABLES, type SeriesVariable } from './variables';

/** A step in the forms that the store keeps. */
export interface PreparedStep extends PackedFrame {
  staged?: { variables: SeriesVariable[]; pack: Pack };
  ground?: Pack;
}

function packForMap(product: ProductId, validAt: number, step: GridStep): PackedFrame {
  const planes = { ...step.planes };
  for (const variable of MAP_VARIABLES) {
    const values = step.fields?.[variable];
    if (values) planes[variable] ??= toLevels(values, LADDERS[variable].levelOf);
  }
  const frame = packFrame(validAt, step.geometry, planes);
  const { fadeKm } = PRODUCTS[product];
  const [anyPlane] = Object.values(planes);
  if (fadeKm && anyPlane) {
    frame.planes.fade = packPlane(fadeWeights(anyPlane, step.geometry, fadeKm), step.geometry);
  }
  return frame;
}

function stageForSeries({ geometry, fields = {} }: GridStep): Pick<PreparedStep, 'staged' | 'ground'> {
  const variables = SERIES_VARIABLES.filter((variable) => fields[variable]);
  if (variables.length === 0) return {};
  const counted = variables.map((variable) => ({ values: fields[variable]!, unit: SERIES_UNITS[variable] }));
  const staged = { variables, pack: stageFields(counted, geometry) };
  const { terrainM, land } = fields;
  if (!terrainM) return { staged };
  const landward = land ? landwardCodes(land, terrainM, geometry) : new Float32Array(terrainM.length);
  const ground = [terrainM, landward].map((values) => ({ values, unit: 1 }));
  return { staged, ground: stageFields(ground, geometry) };
}

/** Heavy work, for a worker thread. */
export function prepareStep(
  product: ProductId,
  validAt: number,
  given: GridStep,
  onMap = true,
): PreparedStep {
  const { geometry, fields = {} } = given;
  for (const [variable, values] of Object.entries(fields)) checkFit(variable, values, geometry);
  const step = { ...given, fields: withDerived(fields, geometry) };
  return {
    ...(onMap ? packForMap(product, validAt, step) : { validAt, geometry, planes: {} }),
    ...(PRODUCTS[product].series && stageForSeries(step)),
  };
}
