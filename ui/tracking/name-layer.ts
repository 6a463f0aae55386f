import { MAP_FONTS } from '@/core/basemap/style';
import type { MapColors } from '@/theme/map';
import type { MapLayer } from '@/ui/map/engine/engine';

/** Writes each feature's `name` on whichever side has room, `offset` ems away. Earlier features win. */
export const nameLayer = (
  id: string,
  colors: MapColors,
  { size, offset }: { size: number; offset: number },
): MapLayer => ({
  id,
  type: 'symbol',
  filter: ['has', 'name'],
  layout: {
    'text-field': ['get', 'name'],
    'text-font': MAP_FONTS.bold,
    'text-size': size,
    'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
    'text-radial-offset': offset,
  },
  paint: { 'text-color': colors.city, 'text-halo-color': colors.halo, 'text-halo-width': 1.4 },
});
