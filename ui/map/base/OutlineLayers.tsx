import { memo } from 'react';
import { mapColors } from '@/theme/map';
import { MapShapes } from '@/ui/map/MapShapes';
import { useTheme } from '@/ui/primitives/theme';
import { worldOutline } from './outline';

/** Lies under the base map's tiles, and so shows wherever one is missing. */
export const OutlineLayers = memo(function OutlineLayers() {
  const colors = mapColors[useTheme().scheme];
  const { land, lakes, borders } = worldOutline();
  const area = (id: string, color: string) => ({
    id,
    layers: [
      { id, type: 'fill' as const, paint: { 'fill-color': color, 'fill-outline-color': colors.coast } },
    ],
  });
  return (
    <>
      <MapShapes depth="outline" data={land} {...area('outline-land', colors.land)} />
      <MapShapes depth="outline" data={lakes} {...area('outline-lakes', colors.water)} />
      <MapShapes
        id="outline-borders"
        depth="outline"
        data={borders}
        layers={[{ id: 'outline-borders', type: 'line', paint: { 'line-color': colors.state } }]}
      />
    </>
  );
});
