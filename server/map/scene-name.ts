import type { FieldId } from '@/core/map/layers';
import type { Catalog } from '@/server/grids/catalog';
import { shortHash, timeStamp, type Frame } from '@/server/grids/frame';
import { PRODUCT_IDS } from '@/server/grids/products';
import { LAYER_VARIABLES } from './layer-variables';
import { paletteOf } from './palette';

const paletteHashes: Partial<Record<FieldId, string>> = {};

/**
 * Names all that a picture is made from: the run on top, the palette and each stored frame.
 * So a tile's address never changes its meaning, and any process can draw it.
 */
export function nameScene(layer: FieldId, stack: Frame[]): string {
  const palette = (paletteHashes[layer] ??= shortHash(paletteOf(layer).chunks).slice(0, 4));
  return `${timeStamp(stack[0]!.runAt)}-${palette}-${stack.map(({ id }) => id).join('.')}`;
}

/** Null unless the name is one that `nameScene` could give for frames that are still stored. */
export function findScene(catalog: Catalog, layer: FieldId, name: string): Frame[] | null {
  const named = (name.split('-')[2] ?? '').split('.').map((id) => catalog.steps.get(id));
  const stack = PRODUCT_IDS.flatMap(
    (product) =>
      named.find((step) => step?.product === product && step.planes.includes(LAYER_VARIABLES[layer])) ?? [],
  );
  return stack.length > 0 && nameScene(layer, stack) === name ? stack : null;
}
