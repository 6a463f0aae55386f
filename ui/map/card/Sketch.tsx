import { useQueries } from '@tanstack/react-query';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { layOutTiles, WORLD_POINTS, type Picture } from '@/core/basemap/view';
import { useApp } from '@/state/app';
import { sketchQuery } from '@/state/map-data';
import { mapColors } from '@/theme/map';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';

const NAME = { width: 120, height: 16, pointsPerLetter: 6.5 };
/** Keeps names apart, and clear of the edges and the captions there. */
const CLEARANCE = { x: 14, y: 34 };

interface SketchProps {
  picture: Picture;
  /** `ground` goes under the weather and `lines` over it. */
  part: 'ground' | 'lines';
}

/** The base map drawn as SVG, for a picture too small to be worth starting MapLibre. */
export const Sketch = memo(function Sketch({ picture, part }: SketchProps) {
  const app = useApp();
  const colors = mapColors[useTheme().scheme];
  const { width, height } = picture;
  const placed = layOutTiles(picture);
  const tiles = useQueries({ queries: placed.map(({ address }) => sketchQuery(app, address)) }).flatMap(
    ({ data }, index) => {
      const { left, top, width: side } = placed[index]!.square;
      return data ? { ...data, left, top, scale: side / WORLD_POINTS } : [];
    },
  );

  const names: { name: string; x: number; y: number; reach: number }[] = [];
  const towns = tiles.flatMap(({ towns, left, top, scale }) =>
    towns.map((town) => ({ ...town, x: left + town.x * scale, y: top + town.y * scale })),
  );
  for (const { name, x, y: townY } of part === 'lines'
    ? towns.sort((a, b) => b.population - a.population)
    : []) {
    const reach = (name.length * NAME.pointsPerLetter) / 2 + CLEARANCE.x;
    const isUnderPin = Math.abs(x - width / 2) < reach && Math.abs(townY - height / 2) < NAME.height;
    const y = isUnderPin ? height / 2 + NAME.height : townY;
    const fits = x > reach && x < width - reach && y > CLEARANCE.y && y < height - CLEARANCE.y;
    const isFree = names.every(
      (other) => Math.abs(other.x - x) > reach + other.reach || Math.abs(other.y - y) > CLEARANCE.y,
    );
    if (fits && isFree) names.push({ name, x, y, reach });
  }

  return (
    <>
      {tiles.map(({ left, top, scale, land, lakes, counties, borders }) => (
        // A tile's shapes run past its edges, where its own picture cuts them off.
        <Svg
          key={`${left} ${top}`}
          width={scale * WORLD_POINTS}
          height={scale * WORLD_POINTS}
          viewBox={`0 0 ${WORLD_POINTS} ${WORLD_POINTS}`}
          style={[styles.tile, { left, top }]}
        >
          <G fill="none" fillRule="evenodd" strokeLinejoin="round">
            {part === 'ground' ? (
              <>
                <Path d={land} fill={colors.land} />
                <Path d={lakes} fill={colors.water} />
              </>
            ) : (
              <>
                <Path d={counties} stroke={colors.county} strokeWidth={0.7} />
                <Path d={land} stroke={colors.coast} strokeWidth={0.8} />
                <Path d={borders} stroke={colors.state} strokeWidth={1.3} />
              </>
            )}
          </G>
        </Svg>
      ))}
      {names.map(({ name, x, y }) => (
        <Text
          key={`${x} ${y}`}
          weight="semibold"
          align="center"
          numberOfLines={1}
          style={[
            styles.name,
            {
              left: x - NAME.width / 2,
              top: y - NAME.height / 2,
              color: colors.town,
              textShadowColor: colors.land,
            },
          ]}
        >
          {name}
        </Text>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
  name: {
    position: 'absolute',
    width: NAME.width,
    fontSize: 11,
    lineHeight: NAME.height,
    textShadowRadius: 3,
  },
});
