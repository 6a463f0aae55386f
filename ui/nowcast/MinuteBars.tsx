import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { MINUTES_AHEAD, WET_MM_HR } from '@/core/precipitation/minutes';
import { barHeight, STRENGTH_BANDS, wettestOfEach, type HourAhead } from '@/core/precipitation/summary';
import { colorAt } from '@/core/scales/scale';
import { SCALES } from '@/core/scales/scales';
import { radius } from '@/theme/metrics';
import { ChartText, useChartFontSize } from '@/ui/charts/ChartText';
import { textWidth } from '@/ui/charts/geometry';
import { useTheme } from '@/ui/primitives/theme';

/** A model cannot tell one minute from the next, so its bars do not pretend to. */
const MODEL_BAR_MINUTES = 15;
const NARROWEST_SLOT = 2.8;
const DRY_STUB = 3;
const UNKNOWN_WORDS = 'Unknown';

interface MinuteBarsProps {
  hour: HourAhead;
  width: number;
  /** Of the bars alone. */
  height: number;
  /** `times` puts the minutes underneath, and `bands` also names the strengths at the side. */
  labels?: 'times' | 'bands';
}

export function MinuteBars({ hour: { minutes, timing }, width, height, labels }: MinuteBarsProps) {
  const { palette } = useTheme();
  const fontSize = useChartFontSize();
  const left = labels === 'bands' ? textWidth('Moderate', fontSize) + 4 : 0;
  const slot = Math.max(1, width - left) / MINUTES_AHEAD;
  const x = (minute: number) => left + minute * slot;
  const barMinutes = timing.toTheMinute ? Math.ceil(NARROWEST_SLOT / slot) : MODEL_BAR_MINUTES;
  const gap = Math.min(3, slot * barMinutes * 0.26);
  const bars = wettestOfEach(barMinutes, minutes);
  const unknownFrom = Math.max(
    0,
    ...bars.filter(({ minute }) => minute.intensityMmHr !== null).map(({ to }) => to),
  );
  const unknownWidth = width - x(unknownFrom);
  const bandHeight = height / STRENGTH_BANDS.length;
  const tickMinutes = textWidth('60 min', fontSize) * 1.6 < 15 * slot ? [0, 15, 30, 45, 60] : [0, 30, 60];

  return (
    <View aria-hidden>
      <Svg width={width} height={height + (labels ? fontSize + 10 : 0)}>
        {labels === 'bands' &&
          STRENGTH_BANDS.map((word, band) => {
            const top = height - (band + 1) * bandHeight + 0.5;
            return (
              <G key={word}>
                <Line x2={width} y1={top} y2={top} stroke={palette.hairline} />
                <ChartText y={top + bandHeight / 2 + fontSize / 3} textAnchor="start">
                  {word}
                </ChartText>
              </G>
            );
          })}
        {bars.map(({ from, to, minute }) => {
          const [mmHr, kind] = [minute.intensityMmHr, minute.kind ?? 'rain'];
          if (mmHr === null) return null;
          const isWet = mmHr >= WET_MM_HR;
          const tall = isWet ? Math.max(2 * DRY_STUB, barHeight(kind, mmHr) * height) : DRY_STUB;
          const wide = x(to) - x(from) - gap;
          return (
            <Rect
              key={from}
              testID={isWet ? 'wet-bar' : 'dry-bar'}
              x={x(from) + gap / 2}
              y={height - tall}
              width={wide}
              height={tall}
              rx={Math.min(wide / 2, tall / 2, 4)}
              fill={isWet ? colorAt(SCALES[kind], mmHr) : palette.faint}
            />
          );
        })}
        {unknownWidth > textWidth(UNKNOWN_WORDS, fontSize) + radius.small && (
          <G>
            <Rect
              x={x(unknownFrom) + gap}
              width={unknownWidth - gap}
              height={height}
              rx={radius.small}
              fill={palette.well}
            />
            <ChartText x={width - unknownWidth / 2} y={height / 2 + fontSize / 3}>
              {UNKNOWN_WORDS}
            </ChartText>
          </G>
        )}
        {labels &&
          tickMinutes.map((minute) => (
            <ChartText
              key={minute}
              x={x(minute)}
              y={height + fontSize + 7}
              textAnchor={minute === 0 ? 'start' : minute === MINUTES_AHEAD ? 'end' : 'middle'}
            >
              {minute === 0 ? 'Now' : `${minute} min`}
            </ChartText>
          ))}
      </Svg>
    </View>
  );
}
