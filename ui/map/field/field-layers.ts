import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { ARROW_GLYPH, MAP_FONTS } from '@/core/basemap/style';
import type { FieldId, VectorKind } from '@/core/map/layers';
import { displayUnit, toDisplay } from '@/core/units/quantities';
import type { Units } from '@/core/units/units';
import { mapColors } from '@/theme/map';
import type { Scheme } from '@/theme/palette';
import type { MapLayer } from '@/ui/map/engine/engine';

/** A field that covers everything lets more of the map through. */
export const FIELD_OPACITY: Record<FieldId, number> = {
  precipitation: 0.92,
  wind: 0.8,
  temperature: 0.72,
  airQuality: 0.66,
  smoke: 0.9,
  humidity: 0.68,
  pressure: 0.62,
  clouds: 0.85,
};

interface FrameLook {
  id: string;
  /** A hidden frame stays on the map at no opacity, which keeps its tiles loaded. */
  visible: boolean;
  scheme: Scheme;
  units: Units;
}

export const rasterLayer = ({ id, visible }: FrameLook, field: FieldId): MapLayer => ({
  id: `${id}-colours`,
  type: 'raster',
  paint: {
    'raster-opacity': visible ? FIELD_OPACITY[field] : 0,
    'raster-opacity-transition': { duration: 0, delay: 0 },
    'raster-fade-duration': 0,
  },
});

export const gapLayer = ({ id, visible, scheme }: FrameLook): MapLayer => ({
  id: `${id}-gaps`,
  type: 'fill',
  paint: { 'fill-color': mapColors[scheme].gap, 'fill-opacity': Number(visible), 'fill-antialias': false },
});

const arrows = ({ id, visible, scheme }: FrameLook): MapLayer[] => [
  {
    id: `${id}-arrows`,
    type: 'symbol',
    'source-layer': 'arrows',
    layout: {
      // Air this still has no direction worth showing.
      'text-field': ['case', ['<', ['get', 'speedKph'], 2], '•', ARROW_GLYPH],
      'text-font': MAP_FONTS.bold,
      'text-size': ['interpolate', ['linear'], ['get', 'speedKph'], 2, 13, 30, 22, 100, 30],
      'text-rotate': ['get', 'towardDeg'],
      'text-rotation-alignment': 'map',
      'text-allow-overlap': true,
      'text-ignore-placement': true,
    },
    paint: { 'text-color': mapColors[scheme].ink, 'text-opacity': Number(visible) },
  },
];

/** Spelled out, because MapLibre on iOS throws on `number-format`. */
function withDecimals(value: ExpressionSpecification, decimals: number): ExpressionSpecification {
  const scale = 10 ** decimals;
  const scaled: ExpressionSpecification = ['round', ['*', value, scale]];
  if (decimals === 0) return ['to-string', scaled];
  const digits = Array.from({ length: decimals }, (_, place): ExpressionSpecification => [
    'to-string',
    ['%', ['floor', ['/', scaled, scale / 10 ** (place + 1)]], 10],
  ]);
  return ['concat', ['to-string', ['floor', ['/', scaled, scale]]], '.', ...digits];
}

function isobars({ id, visible, scheme, units }: FrameLook): MapLayer[] {
  const { ink, halo, city } = mapColors[scheme];
  const { decimals } = displayUnit('pressure', units);
  const shown: ExpressionSpecification = ['*', ['get', 'pressureMb'], toDisplay('pressure', 1, units)];
  return [
    {
      id: `${id}-isobars`,
      type: 'line',
      'source-layer': 'isobars',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': ink, 'line-width': 1.1, 'line-opacity': Number(visible) },
    },
    {
      id: `${id}-pressures`,
      type: 'symbol',
      'source-layer': 'isobars',
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 260,
        'text-field': withDecimals(shown, decimals),
        'text-font': MAP_FONTS.bold,
        'text-size': 11.5,
        // Or the labels of hidden frames would crowd out those of the visible one.
        'text-ignore-placement': !visible,
      },
      paint: {
        'text-color': city,
        'text-halo-color': halo,
        'text-halo-width': 2,
        'text-opacity': Number(visible),
      },
    },
  ];
}

export const VECTOR_LAYERS: Record<VectorKind, (look: FrameLook) => MapLayer[]> = { arrows, isobars };
