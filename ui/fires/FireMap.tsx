import { useMemo } from 'react';
import type { FireDetail } from '@/core/fires/fire';
import { kmBetween, type Coordinates } from '@/core/geo';
import { boundsOf } from '@/core/shapes';
import { unwrapPath } from '@/core/tracking/date-line';
import { usePlaces } from '@/state/places';
import { MiniMap } from '@/ui/map/MiniMap';
import { toLonLat } from '@/ui/tracking/features';
import { PlacePins } from '@/ui/tracking/PlacePins';
import { FireShapes } from './FireShapes';

/** Enough country round a fire to show a town or two. */
const MARGIN_DEG = { mapped: 0.12, unmapped: 0.25 };
/** A saved place this near is brought into view. */
const NEIGHBOUR_KM = 60;

export function FireMap({ fire }: { fire: FireDetail & Coordinates }) {
  const neighbours = usePlaces().filter((place) => kmBetween(place, fire) <= NEIGHBOUR_KM);
  const { lat, lon, perimeter } = fire;
  const shapes = useMemo(
    () => ({
      fires: [{ ...fire, name: 'Origin' }],
      perimeters: fire.perimeter ? [{ id: fire.id, outline: fire.perimeter.geometry }] : [],
    }),
    [fire],
  );
  const margin = perimeter ? MARGIN_DEG.mapped : MARGIN_DEG.unmapped;
  const bounds = boundsOf([
    [lon - margin, lat - margin],
    [lon + margin, lat + margin],
    ...unwrapPath([...(perimeter?.geometry.coordinates.flat(2) ?? []), ...neighbours.map(toLonLat)], lon),
  ]);
  return (
    <MiniMap
      bounds={bounds}
      label={`Map of ${fire.name}`}
      subject={fire.active ? { layer: 'smoke', overlay: 'fires' } : null}
    >
      <FireShapes {...shapes} />
      <PlacePins />
    </MiniMap>
  );
}
