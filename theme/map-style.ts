import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  VectorSourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { depthLayerId, GLYPHS_PATH, MAP_FONTS, type Depth } from '@/core/basemap/style';
import { CITY_POPULATION, type BaseLayer } from '@/core/basemap/tiles';
import { mapColors, type MapColors } from './map';
import type { Scheme } from './palette';

export interface StyleSources {
  base?: VectorSourceSpecification;
  /** In the Protomaps basemap's schema. */
  roads?: VectorSourceSpecification;
}

const depth = (name: Depth): LayerSpecification => ({
  id: depthLayerId(name),
  type: 'background',
  layout: { visibility: 'none' },
});

const base = (layer: BaseLayer, id: string = layer) => ({ id, source: 'base', 'source-layer': layer });

/** Pairs of a zoom and the size there. */
const byZoom = (...stops: (number | ExpressionSpecification)[]) =>
  ['interpolate', ['linear'], ['zoom'], ...stops] as ExpressionSpecification;

const line = (color: string, width: ExpressionSpecification) =>
  ({
    type: 'line',
    layout: { 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  }) satisfies Partial<LineLayerSpecification>;

const lettering = (colors: MapColors, color: string | ExpressionSpecification) => ({
  'text-color': color,
  'text-halo-color': colors.halo,
  'text-halo-width': 1.5,
});

const roads = (kind: string, minzoom: number) => ({
  id: `roads-${kind}`,
  source: 'roads',
  'source-layer': 'roads',
  minzoom,
  filter: ['==', ['get', 'kind'], kind] as ExpressionSpecification,
});

function layersIn(colors: MapColors): LayerSpecification[] {
  const isCity: ExpressionSpecification = ['>=', ['get', 'population'], CITY_POPULATION];
  return [
    { id: 'background', type: 'background', paint: { 'background-color': colors.water } },
    depth('outline'),
    // Each tile that arrives hides its square of the app's coarse outline.
    { ...base('sea'), type: 'fill', paint: { 'fill-color': colors.water, 'fill-antialias': false } },
    { ...base('land'), type: 'fill', paint: { 'fill-color': colors.land } },
    { ...base('lakes'), type: 'fill', paint: { 'fill-color': colors.water } },
    { ...base('rivers'), type: 'fill', paint: { 'fill-color': colors.water } },
    depth('weather'),
    depth('gaps'),
    { ...base('land', 'coast'), ...line(colors.coast, byZoom(2, 0.5, 9, 0.9)) },
    { ...base('lakes', 'shores'), filter: ['has', 'great'], ...line(colors.coast, byZoom(2, 0.5, 9, 0.9)) },
    { ...base('counties'), minzoom: 6, ...line(colors.county, byZoom(6, 0.5, 10, 1.2)) },
    { ...roads('minor_road', 12), ...line(colors.road, byZoom(12, 0.5, 14, 1.4)) },
    { ...roads('major_road', 8), ...line(colors.road, byZoom(8, 0.6, 13, 2.2)) },
    { ...roads('highway', 5), ...line(colors.highway, byZoom(5, 0.5, 9, 1.3, 13, 3)) },
    { ...base('states'), ...line(colors.state, byZoom(2, 0.5, 8, 1.4)) },
    { ...base('countries'), ...line(colors.country, byZoom(1, 0.5, 8, 1.8)) },
    depth('plumes'),
    depth('areas'),
    depth('lines'),
    {
      ...roads('major_road', 11.5),
      id: 'road-names',
      type: 'symbol',
      layout: {
        'symbol-placement': 'line',
        'text-field': ['coalesce', ['get', 'name:en'], ['get', 'name']],
        'text-font': MAP_FONTS.regular,
        'text-size': 11,
      },
      paint: lettering(colors, colors.town),
    },
    {
      ...base('regions'),
      type: 'symbol',
      maxzoom: 6,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': MAP_FONTS.bold,
        'text-size': byZoom(2, 9, 6, 12),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.12,
        'text-max-width': 7,
      },
      paint: { 'text-color': colors.region },
    },
    {
      ...base('towns'),
      type: 'symbol',
      layout: {
        // A dot on the town and its name below, where a pin leaves it clear.
        'text-field': ['concat', '•\n', ['get', 'name']],
        'text-anchor': 'top',
        'text-offset': [0, -0.6],
        'text-line-height': 1.15,
        'text-font': ['case', isCity, ['literal', MAP_FONTS.bold], ['literal', MAP_FONTS.regular]],
        'text-size': byZoom(3, 11, 9, ['case', isCity, 15, 12.5]),
        'text-max-width': 8,
        'text-padding': 5,
        'symbol-sort-key': ['-', ['get', 'population']],
      },
      paint: lettering(colors, ['case', isCity, colors.city, colors.town]),
    },
    depth('marks'),
  ];
}

/** A quiet map on which only the weather has colour. Layers whose source is absent are left out. */
export function mapStyle(scheme: Scheme, sources: StyleSources): StyleSpecification {
  return {
    version: 8,
    name: ['Petrel', scheme, ...Object.keys(sources)].join(' '),
    glyphs: GLYPHS_PATH,
    // A step of the timeline is a cut: a fade would dim the weather between frames.
    transition: { duration: 0, delay: 0 },
    sources: { ...sources },
    layers: layersIn(mapColors[scheme]).filter((layer) => !('source' in layer) || layer.source in sources),
  };
}
