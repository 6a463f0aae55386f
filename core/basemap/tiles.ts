import * as z from 'zod';

/** The deepest zoom of the base map's tiles. The map enlarges them beyond it. */
export const BASEMAP_MAX_ZOOM = 8;

/** A town of this size is lettered in bold. */
export const CITY_POPULATION = 250_000;

export type BaseLayer =
  'sea' | 'land' | 'lakes' | 'rivers' | 'counties' | 'states' | 'countries' | 'regions' | 'towns';

const svgPath = z.string().describe('An SVG path in a square 512 wide');

/** A base tile in a form that needs no map engine. */
export const tileSketchSchema = z.object({
  land: svgPath,
  lakes: svgPath,
  counties: svgPath,
  borders: svgPath,
  towns: z.array(z.object({ name: z.string(), x: z.number(), y: z.number(), population: z.number() })),
});
export type TileSketch = z.infer<typeof tileSketchSchema>;
