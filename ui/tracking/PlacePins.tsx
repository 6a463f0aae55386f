import { useMemo } from 'react';
import { usePlaces } from '@/state/places';
import { mapColors } from '@/theme/map';
import type { MapLayer } from '@/ui/map/engine/engine';
import { MapShapes } from '@/ui/map/MapShapes';
import { useTheme } from '@/ui/primitives/theme';
import { collection, pointFeature } from './features';
import { nameLayer } from './name-layer';

/** The saved places, on a storm's or a fire's map. */
export function PlacePins() {
  const places = usePlaces();
  const colors = mapColors[useTheme().scheme];
  const data = useMemo(
    () => collection(places.map((place) => pointFeature(place, { name: place.name }))),
    [places],
  );
  const layers = useMemo(
    (): MapLayer[] => [
      {
        id: 'saved-pins',
        type: 'circle',
        paint: {
          'circle-radius': 5,
          'circle-color': colors.pin,
          'circle-stroke-color': colors.pinRing,
          'circle-stroke-width': 2,
        },
      },
      nameLayer('saved-names', colors, { size: 12.5, offset: 0.8 }),
    ],
    [colors],
  );
  return <MapShapes id="saved-places" data={data} layers={layers} depth="marks" />;
}
