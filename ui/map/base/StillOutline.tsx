import type { Position } from 'geojson';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { toWorld } from '@/core/basemap/view';
import type { Coordinates } from '@/core/geo';
import { mapColors } from '@/theme/map';
import { useTheme } from '@/ui/primitives/theme';
import { worldOutline } from './outline';

/** The picture's longer side spans a tenth of the world. */
const WORLD_UNITS = 10_000;
const VIEW_BOX = '-500 -500 1000 1000';

/** Stands in where no map can run: in a browser that is offline before its first map, or has no WebGL. */
export const StillOutline = memo(function StillOutline({ lat, lon, label }: Coordinates & { label: string }) {
  const colors = mapColors[useTheme().scheme];
  const { land, lakes, borders } = worldOutline();
  const middle = toWorld({ lat, lon });
  function place([pointLon = 0, pointLat = 0]: Position) {
    const { x, y } = toWorld({ lat: pointLat, lon: pointLon });
    return `${Math.round((x - middle.x) * WORLD_UNITS)} ${Math.round((y - middle.y) * WORLD_UNITS)}`;
  }
  const pathOf = (lines: Position[][]) => lines.map((line) => `M${line.map(place).join(' ')}`).join('');

  return (
    <View role="img" aria-label={label} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice">
        <Path
          d={pathOf(land.coordinates.flat())}
          fill={colors.land}
          stroke={colors.coast}
          fillRule="evenodd"
        />
        <Path d={pathOf(lakes.coordinates.flat())} fill={colors.water} stroke={colors.coast} />
        <Path d={pathOf(borders.coordinates)} fill="none" stroke={colors.state} strokeWidth={1.2} />
        <Circle r={9} fill={colors.pin} stroke={colors.pinRing} strokeWidth={3.5} />
      </Svg>
    </View>
  );
});
