import { StyleSheet, View } from 'react-native';
import { sayValue } from '@/core/cards/outlook';
import { dayValue } from '@/core/cards/series';
import { speakDay } from '@/core/cards/spoken';
import type { Day } from '@/core/forecast/snapshot';
import { formatDay } from '@/core/format/time';
import { LISTED_METRICS, type ListedMetric } from '@/core/layout/layout';
import { SCALES } from '@/core/scales/scales';
import { space } from '@/theme/metrics';
import { ScaleGauge } from '@/ui/charts/ScaleGauge';
import { openDay } from '@/ui/detail/links';
import { DayGlyph } from '@/ui/glyphs/WeatherGlyph';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { Touchable } from '@/ui/primitives/Touchable';
import type { PlaceWeather } from './definition';
import { Reading } from './Reading';

/** A day's low and high, on one scale for the whole week. */
function TemperatureRange({ outlook, day }: Pick<PlaceWeather, 'outlook'> & { day: Day }) {
  const { textScale, isLargeText } = useTheme();
  const nowC = outlook.current?.tempC;
  const week = [nowC, ...outlook.daily.flatMap(({ minC, maxC }) => [minC, maxC])].flatMap((c) => c ?? []);
  const longest = Math.max(...week.map((celsius) => sayValue(outlook, 'tempC', celsius).length), 3);
  const figure = { width: (longest * 10 - 1) * textScale };
  const ends = [day.minC, day.maxC].flatMap((celsius) => celsius ?? []);
  return (
    <View style={[styles.range, isLargeText && styles.ownLine]}>
      <Text weight="medium" tone="muted" align="right" tabular style={figure}>
        {sayValue(outlook, 'tempC', day.minC)}
      </Text>
      <View style={styles.bar}>
        <ScaleGauge
          scale={SCALES.temperature}
          range={[Math.min(...week), Math.max(...week)]}
          filled={ends.length > 0 ? [Math.min(...ends), Math.max(...ends)] : null}
          marker={day.date === outlook.today ? nowC : null}
        />
      </View>
      <Text weight="bold" tone="heading" align="right" tabular style={figure}>
        {sayValue(outlook, 'tempC', day.maxC)}
      </Text>
    </View>
  );
}

export function DayRows({ place, outlook, metrics }: PlaceWeather & { metrics: ListedMetric[] }) {
  const { palette, textScale, isLargeText } = useTheme();
  const { daily, today, units } = outlook;
  const hasRange = metrics.includes('tempC');
  const further = metrics.filter((metric) => metric !== 'tempC' && metric !== 'popPct');
  const spoken = LISTED_METRICS.filter((metric) => [...metrics, 'tempC', 'windKph'].includes(metric));
  const nameWidth = 49 * textScale;
  const reading = (day: Day, metric: ListedMetric) => (
    <Reading key={metric} metric={metric} read={(one) => dayValue(day, one)} units={units} />
  );

  return (
    <View style={styles.rows}>
      {daily.map((day) => (
        <Touchable
          key={day.date}
          testID="day"
          aria-label={speakDay(outlook, day, spoken)}
          onPress={() => openDay(place, day.date)}
          style={[styles.row, { borderColor: palette.hairline }]}
        >
          <Text weight="semibold" tone="heading" style={{ width: nameWidth }}>
            {formatDay(day.date, today)}
          </Text>
          <DayGlyph day={day} size={30} />
          {metrics.includes('popPct') && (
            <View style={{ width: 46 * textScale }}>{reading(day, 'popPct')}</View>
          )}
          {hasRange && <TemperatureRange outlook={outlook} day={day} />}
          {further.length > 0 && (
            <View
              style={[
                styles.further,
                (hasRange || isLargeText) && styles.ownLine,
                hasRange && !isLargeText && { paddingLeft: nameWidth + space.sm },
              ]}
            >
              {further.map((metric) => reading(day, metric))}
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginBottom: -space.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 5,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  range: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { flex: 1, marginLeft: 2 },
  further: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  ownLine: { flexBasis: '100%' },
});
