import { createExpression } from '@maplibre/maplibre-gl-style-spec';
import { expect, it } from 'vitest';
import { METRIC_UNITS, US_UNITS } from '@/core/units/units';
import { VECTOR_LAYERS } from '@/ui/map/field/field-layers';

it.each([
  [1016, '1016', METRIC_UNITS],
  [1016, '30.00', US_UNITS],
  [1015, '29.97', US_UNITS],
  [984, '29.06', US_UNITS],
])('labels the isobar of %i mb as %s', (pressureMb, label, units) => {
  const [, { layout }] = VECTOR_LAYERS.isobars({ id: 'frame', scheme: 'light', visible: true, units });
  const { value: text } = createExpression(layout['text-field'], 'text-field');
  expect(text.evaluate({ zoom: 4 }, { properties: { pressureMb } })).toBe(label);
});
