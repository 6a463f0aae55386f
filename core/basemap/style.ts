import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import * as z from 'zod';

/** The app draws at these depths of the base map, lowest first. Each is an empty layer of every style. */
export const DEPTHS = ['outline', 'weather', 'gaps', 'plumes', 'areas', 'lines', 'marks'] as const;
export type Depth = (typeof DEPTHS)[number];
export const depthLayerId = (depth: Depth): string => `depth-${depth}`;

/** Values for `text-font`. */
export const MAP_FONTS = { regular: ['Figtree Medium'], bold: ['Figtree Bold'] };

/** An arrow that points up, added to both fonts, so that the map needs no sprites. */
export const ARROW_GLYPH = '↑';

export const BASEMAP_PATH = '/v1/map/base';
export const GLYPHS_PATH = `${BASEMAP_PATH}/glyphs/{fontstack}/{range}.pbf`;

/** Copied into the web build, where the browser fetches them only with its first map. */
export const MAPLIBRE_FILES = { worker: '/maplibre-gl-worker.mjs', stylesheet: '/maplibre-gl.css' };

/** MapLibre checks the rest. */
export const styleSchema = z
  .looseObject({
    version: z.literal(8),
    name: z.string(),
    glyphs: z.string(),
    sources: z.record(z.string(), z.looseObject({ tiles: z.array(z.string()) })),
    layers: z.array(z.looseObject({ id: z.string() })),
  })
  .transform((style) => style as StyleSpecification);

/** The server names its parts by path, because it cannot know the address at which a phone reaches it. */
export function withAddresses(
  style: StyleSpecification,
  addressOf: (path: string) => string,
): StyleSpecification {
  const sources = Object.entries(style.sources).map(([id, source]) => [
    id,
    'tiles' in source ? { ...source, tiles: source.tiles?.map(addressOf) } : source,
  ]);
  return { ...style, glyphs: addressOf(style.glyphs ?? GLYPHS_PATH), sources: Object.fromEntries(sources) };
}

export const BASEMAP_CREDITS = [
  { subject: 'Coasts, water and roads', holder: '© OpenStreetMap contributors (ODbL)' },
  { subject: 'Borders', holder: 'Natural Earth and the US Census Bureau' },
  { subject: 'Towns', holder: 'GeoNames (CC BY 4.0)' },
];
