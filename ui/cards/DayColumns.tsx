import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import { formatMetric, METRIC_DISPLAY } from '@/core/cards/metric-display';
import type { Outlook } from '@/core/cards/outlook';
import { dayLow, dayValue } from '@/core/cards/series';
import { speakDay } from '@/core/cards/spoken';
import { METRICS } from '@/core/forecast/metrics';
import { formatWeekday } from '@/core/format/time';
import type { ListedMetric } from '@/core/layout/layout';
import { lerp } from '@/core/numbers';
import { colorAt } from '@/core/scales/scale';
import { unitLabel } from '@/core/units/quantities';
import { space } from '@/theme/metrics';
import { ChartText, useChartFontSize } from '@/ui/charts/ChartText';
import { textWidth } from '@/ui/charts/geometry';
import { DayGlyph } from '@/ui/glyphs/WeatherGlyph';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { spokenAs } from './spoken';

const WIDEST_FIGURE = '30.00';
const BAR = 10;
const TALL_ROW = 124;
const SHORT_ROW = 56;
const GRADIENT_OFFSETS = [0, 0.2, 0.4, 0.6, 0.8, 1];

interface ColumnsProps {
  outlook: Outlook;
  width: number;
}

/** A bar for each day: from its low to its high where it has both, and otherwise up from the floor. */
function Bars({
  outlook: { daily, units },
  metric,
  width,
  height,
}: ColumnsProps & { metric: ListedMetric; height: number }) {
  const { palette } = useTheme();
  const id = useId();
  const fontSize = Math.min(useChartFontSize() + 1, width / daily.length / textWidth(WIDEST_FIGURE, 1));
  const { scale, axisIncludes = [], axisSpan = 0 } = METRIC_DISPLAY[metric];
  const days = daily.map((day) => ({
    date: day.date,
    high: dayValue(day, metric),
    low: dayLow(day, metric),
  }));
  const hasLows = days.some(({ low }) => low !== undefined);
  const values = [...days.flatMap(({ high, low }) => [high ?? [], low ?? []].flat()), ...axisIncludes];
  const ceiling = values.length > 0 ? Math.max(...values) : 1;
  const floor = Math.min(...values, ceiling - 1) - (hasLows ? 0 : axisSpan);
  const [top, bottom] = [fontSize + 6, hasLows ? height - fontSize - 6 : height];
  const y = (value: number) => lerp(bottom, top, (value - floor) / (ceiling - floor));
  // The rain scale is of rates, so a day's total takes no colour from it.
  const colorOf = (value: number) => (scale && metric !== 'precipMm' ? colorAt(scale, value) : palette.rain);
  const say = (value: number | null) => {
    const { number, suffix } = formatMetric(metric, value, units);
    return suffix.length === 1 ? number + suffix : number;
  };

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={bottom} y2={top}>
          {GRADIENT_OFFSETS.map((offset) => (
            <Stop key={offset} offset={offset} stopColor={colorOf(lerp(floor, ceiling, offset))} />
          ))}
        </LinearGradient>
      </Defs>
      {days.map(({ date, high, low }, index) => {
        const x = ((index + 0.5) * width) / days.length;
        const barBottom = hasLows ? y(low ?? high ?? floor) : bottom;
        const barTop = Math.min(y(high ?? low ?? floor), barBottom - 2);
        const fill =
          !hasLows && high === 0 ? palette.hairline : scale?.stepped ? colorOf(high ?? 0) : `url(#${id})`;
        return (
          <G key={date}>
            {(high ?? low ?? null) !== null && (
              <Rect
                x={x - BAR / 2}
                y={barTop}
                width={BAR}
                height={barBottom - barTop}
                rx={Math.min(BAR, barBottom - barTop) / 2}
                fill={fill}
              />
            )}
            <ChartText x={x} y={barTop - 6} fontSize={fontSize} tone="heading" weight="bold">
              {say(high)}
            </ChartText>
            {low !== undefined && (
              <ChartText x={x} y={barBottom + fontSize + 3} fontSize={fontSize}>
                {say(low)}
              </ChartText>
            )}
          </G>
        );
      })}
    </Svg>
  );
}

interface DayColumnsProps extends ColumnsProps {
  metrics: ListedMetric[];
  /** Of the first metric's bars. */
  leadHeight?: number;
}

/** The week as a chart: days across, and a row of bars for each metric. */
export function DayColumns({ metrics, leadHeight = TALL_ROW, ...columns }: DayColumnsProps) {
  const { outlook } = columns;
  const { palette } = useTheme();
  const hasSnow = outlook.daily.some(({ snowMm }) => snowMm);
  const nameOf = (metric: ListedMetric) =>
    metric === 'precipMm' && hasSnow ? 'Rain and melted snow' : METRICS[metric].name;
  return (
    <View style={styles.chart}>
      <View style={styles.days}>
        {outlook.daily.map((day) => (
          <View key={day.date} style={styles.day} {...spokenAs(speakDay(outlook, day, metrics))}>
            <Text
              variant="caption"
              weight="bold"
              tone={day.date === outlook.today ? 'accent' : 'muted'}
              maxScale={1.2}
            >
              {formatWeekday(day.date)}
            </Text>
            <DayGlyph day={day} size={30} />
          </View>
        ))}
      </View>
      {metrics.map((metric, index) => (
        <View key={metric} aria-hidden style={[styles.metric, { borderColor: palette.hairline }]}>
          <Text variant="caption" maxScale={1.5}>
            {[nameOf(metric), unitLabel(METRIC_DISPLAY[metric].quantity, outlook.units)]
              .filter(Boolean)
              .join(', ')}
          </Text>
          <Bars
            {...columns}
            metric={metric}
            height={index === 0 ? leadHeight : metric === 'feelsC' ? TALL_ROW : SHORT_ROW}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  metric: { gap: 2, paddingTop: space.sm, borderTopWidth: StyleSheet.hairlineWidth },
});
