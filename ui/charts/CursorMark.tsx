import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import type { Geometry } from './geometry';
import type { ChartReading } from './reading';
import { seriesColor } from './SeriesDrawing';

const DOT = 12;
const MOST_TEXT_SCALE = 1.3;

interface CursorMarkProps {
  x: number;
  reading: ChartReading;
  geometry: Geometry;
}

/** The cursor's line and dots, with its reading on the side that the finger leaves clear. */
export function CursorMark({ x, reading, geometry: { plot, size, yOf } }: CursorMarkProps) {
  const { palette, shadows } = useTheme();
  const side = x > size.width / 2 ? { right: size.width - x + space.md } : { left: x + space.md };
  return (
    <View aria-hidden style={styles.layer}>
      <View
        style={[
          styles.line,
          { left: x - 0.75, top: plot.top, height: plot.bottom - plot.top, backgroundColor: palette.heading },
        ]}
      />
      {reading.values.map(({ series, value }) =>
        value === null ? null : (
          <View
            key={series.name}
            style={[
              styles.dot,
              { left: x - DOT / 2, top: yOf(series)(value) - DOT / 2 },
              { backgroundColor: seriesColor(series, value), borderColor: palette.card },
            ]}
          />
        ),
      )}
      <View
        testID="chart-reading"
        style={[styles.bubble, side, { backgroundColor: palette.chrome, boxShadow: shadows.floating }]}
      >
        <Text variant="caption" weight="semibold" maxScale={MOST_TEXT_SCALE}>
          {reading.time}
        </Text>
        {reading.values.map(({ series, text }) => (
          <Text
            key={series.name}
            variant="small"
            weight="bold"
            tone="heading"
            maxScale={MOST_TEXT_SCALE}
            tabular
          >
            {text}
            <Text variant="caption" maxScale={MOST_TEXT_SCALE}>{`  ${series.name}`}</Text>
          </Text>
        ))}
        {reading.notes.map((note) => (
          <Text key={note} variant="caption" maxScale={MOST_TEXT_SCALE}>
            {note}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: { position: 'absolute', width: 1.5 },
  dot: { position: 'absolute', width: DOT, height: DOT, borderRadius: radius.pill, borderWidth: 2 },
  bubble: {
    position: 'absolute',
    top: -space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
});
