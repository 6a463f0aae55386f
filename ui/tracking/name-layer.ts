import { MAP_FONTS } from '@/core/basemap/style';
import type { MapColors } from '@/theme/map';
import type { MapLayer } from '@/ui/map/engine/engine';

interface Lettering {
  size: number;
  /** From its point, in ems. */
  offset: number;
  /** Each feature's `anchor` picks its side. Otherwise it takes whichever has room. */
  anchored?: boolean;
}

/** Writes each feature's `name` beside it. Earlier features win. */
export const nameLayer = (
  id: string,
  colors: MapColors,
  { size, offset, anchored }: Lettering,
): MapLayer => ({
  id,
  type: 'symbol',
  filter: ['has', 'name'],
  layout: {
    'text-field': ['get', 'name'],
    'text-font': MAP_FONTS.bold,
    'text-size': size,
    'text-radial-offset': offset,
    ...(anchored
      ? { 'text-anchor': ['get', 'anchor'] }
      : { 'text-variable-anchor': ['top', 'bottom', 'left', 'right'] }),
  },
  paint: { 'text-color': colors.city, 'text-halo-color': colors.halo, 'text-halo-width': 1.4 },
});
