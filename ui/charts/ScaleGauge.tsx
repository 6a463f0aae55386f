import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { clamp, lerp } from '@/core/numbers';
import { colorAt, type ColorScale } from '@/core/scales/scale';
import { radius } from '@/theme/metrics';
import { useTheme } from '@/ui/primitives/theme';

type Range = readonly [low: number, high: number];

const THICKNESS = 6;
const DOT = 12;

interface ScaleGaugeProps {
  scale: ColorScale;
  /** The values at the track's ends. */
  range: Range;
  /** The part that is coloured: by default all of it, and none when null. */
  filled?: Range | null;
  marker?: number | null;
}

/** A stretch of a colour scale on a track, with a dot at one value. */
export function ScaleGauge({ scale, range, filled = range, marker }: ScaleGaugeProps) {
  const { palette } = useTheme();
  const share = (value: number) => clamp((value - range[0]) / (range[1] - range[0] || 1), 0, 1);
  const percent = (part: number): DimensionValue => `${part * 100}%`;
  return (
    <View style={[styles.track, { backgroundColor: palette.well }]}>
      {filled && (
        <LinearGradient
          {...gradientOf(scale, filled)}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={[styles.fill, { left: percent(share(filled[0])), right: percent(1 - share(filled[1])) }]}
        />
      )}
      {marker != null && (
        <View style={styles.travel}>
          <View
            style={[
              styles.dot,
              { left: percent(share(marker)), backgroundColor: palette.heading, borderColor: palette.card },
            ]}
          />
        </View>
      )}
    </View>
  );
}

function gradientOf(scale: ColorScale, [low, high]: Range) {
  const inside = scale.stops.filter(({ value }) => value > low && value < high);
  const stops = inside.flatMap(({ value }) => {
    const values = scale.stepped ? [value - 1, value] : [value];
    // A category starts half a step early, where values first round up to it.
    const at = (lerp(values[0] ?? value, value, 0.5) - low) / (high - low);
    return values.map((each) => ({ at, color: colorAt(scale, each) }));
  });
  type AtLeastTwo<T> = [T, T, ...T[]];
  return {
    colors: [colorAt(scale, low)].concat(
      stops.map(({ color }) => color),
      colorAt(scale, high),
    ) as AtLeastTwo<string>,
    locations: [0].concat(
      stops.map(({ at }) => at),
      1,
    ) as AtLeastTwo<number>,
  };
}

const styles = StyleSheet.create({
  track: { height: THICKNESS, borderRadius: radius.pill, marginVertical: (DOT - THICKNESS) / 2 },
  fill: { position: 'absolute', top: 0, bottom: 0, minWidth: THICKNESS, borderRadius: radius.pill },
  travel: { marginHorizontal: THICKNESS / 2 },
  dot: {
    position: 'absolute',
    top: (THICKNESS - DOT) / 2,
    marginLeft: -DOT / 2,
    width: DOT,
    height: DOT,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
