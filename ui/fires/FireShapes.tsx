import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature } from 'geojson';
import { useMemo } from 'react';
import { isWildfire } from '@/core/fires/notable';
import type { FireOverlay } from '@/core/fires/overlay';
import { fireColors } from '@/theme/hazards';
import { mapColors, type MapColors } from '@/theme/map';
import type { MapLayer } from '@/ui/map/engine/engine';
import { MapShapes } from '@/ui/map/MapShapes';
import { useTheme } from '@/ui/primitives/theme';
import { collection, feature, pointFeature } from '@/ui/tracking/features';
import { openHazard } from '@/ui/tracking/links';
import { nameLayer } from '@/ui/tracking/name-layer';

const ifWild = (wild: string, prescribed: string): ExpressionSpecification => [
  'case',
  ['get', 'wild'],
  wild,
  prescribed,
];
const FIRE_COLOR = ifWild(fireColors.wild, fireColors.prescribed);

const edge = (id: string, color: string | ExpressionSpecification, width: number): MapLayer => ({
  id,
  type: 'line',
  layout: { 'line-join': 'round' },
  paint: { 'line-color': color, 'line-width': width },
});

const PERIMETER_LAYERS: MapLayer[] = [
  { id: 'fire-areas', type: 'fill', paint: { 'fill-color': FIRE_COLOR, 'fill-opacity': 0.3 } },
  // Dense smoke is nearly the fire's own colour.
  edge('fire-edge-halos', fireColors.ink, 3.75),
  edge('fire-edges', FIRE_COLOR, 2),
];

/** A wildfire is a dot and a prescribed burn a ring. Close in, the perimeter shows the size and the dot the origin. */
const originLayers = (colors: MapColors): MapLayer[] => [
  {
    id: 'fire-origins',
    type: 'circle',
    paint: {
      'circle-radius': [
        'interpolate',
        ['linear'],
        ['zoom'],
        2,
        ['*', 0.6, ['get', 'radius']],
        6,
        ['get', 'radius'],
        8.5,
        5,
      ],
      'circle-color': ifWild(fireColors.wild, colors.pinRing),
      'circle-stroke-color': ifWild(colors.pinRing, fireColors.prescribed),
      'circle-stroke-width': ['case', ['get', 'wild'], 1.25, 2],
    },
  },
  {
    ...nameLayer('fire-names', colors, { size: 12, offset: 1.15 }),
    minzoom: 3.5,
    filter: ['>=', ['zoom'], ['get', 'namedFromZoom']],
  },
];

/** Each tenfold of area adds the same step to the dot, and names it from one zoom further out. */
function prominenceOf(acres: number | null) {
  const tenfolds = Math.log10(Math.max(1, (acres ?? 0) / 5));
  return { radius: 3.5 + 2 * tenfolds, namedFromZoom: 6.5 - tenfolds };
}

const openPressed = ([pressed]: Feature[]) => pressed && openHazard('fire', pressed.properties?.id);

export function FireShapes({
  fires,
  perimeters,
  pressable,
}: Omit<FireOverlay, 'checkedAt'> & { pressable?: boolean }) {
  const { scheme } = useTheme();
  const layers = useMemo(() => originLayers(mapColors[scheme]), [scheme]);
  const origins = useMemo(
    () =>
      collection(
        // The largest come first, so that they win their names and the smallest lie on top.
        [...fires]
          .sort((a, b) => (b.acres ?? 0) - (a.acres ?? 0))
          .map((fire) =>
            pointFeature(fire, {
              id: fire.id,
              name: fire.name,
              wild: isWildfire(fire),
              ...prominenceOf(fire.acres),
            }),
          ),
      ),
    [fires],
  );
  const areas = useMemo(() => {
    const wildIds = new Set(fires.filter(isWildfire).map(({ id }) => id));
    return collection(perimeters.map(({ id, outline }) => feature(outline, { id, wild: wildIds.has(id) })));
  }, [fires, perimeters]);

  const onPress = pressable ? openPressed : undefined;
  return (
    <>
      <MapShapes
        id="fire-perimeters"
        data={areas}
        layers={PERIMETER_LAYERS}
        depth="lines"
        onPress={onPress}
      />
      <MapShapes id="fires" data={origins} layers={layers} depth="marks" onPress={onPress} />
    </>
  );
}
