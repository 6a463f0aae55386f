import type { Catalog } from './catalog';
import type { Frame } from './frame';
import { PRODUCT_IDS, PRODUCTS, type Product } from './products';
import type { MapVariable } from './variables';
import { nearestInTime } from './windows';

const productsInRole = (role: Product['role']) =>
  PRODUCT_IDS.filter((product) => PRODUCTS[product].role === role);

/** The frames of each product in a role that hold a variable, finest product first. */
export const framesByProduct = (catalog: Catalog, role: Product['role'], variable: MapVariable): Frame[][] =>
  productsInRole(role)
    .map((product) => catalog.frames(product).filter(({ planes }) => planes.includes(variable)))
    .filter((frames) => frames.length > 0);

/** Each product's frame for a time. Of two products from one model, only the finer is taken. */
export function stackAt(products: Frame[][], time: number): Frame[] {
  const stack = products.flatMap(
    (frames) =>
      nearestInTime(frames, ({ validAt }) => validAt, time, PRODUCTS[frames[0]!.product].reachMs) ?? [],
  );
  return stack.filter((frame) => !stack.some(({ product }) => PRODUCTS[product].refines === frame.product));
}

/** Every time at which any of the products has a frame, in order. */
export const timesOf = (products: Frame[][]): number[] =>
  [...new Set(products.flat().map(({ validAt }) => validAt))].sort((a, b) => a - b);
