import Svg, { Rect } from 'react-native-svg';
import { METRIC_DISPLAY } from '@/core/cards/metric-display';
import { highest } from '@/core/cards/series';
import type { MetricId } from '@/core/forecast/metrics';
import type { TimedHour } from '@/core/forecast/timeline';
import { colorAt } from '@/core/scales/scale';
import { useTheme } from '@/ui/primitives/theme';
import { ChartText } from './ChartText';

const TALLEST = 22;
const SHORTEST = 2;
const LABEL_SIZE = 10.5;

/** A compact card's picture of the coming hours. An unknown hour has no bar at all. */
export function SparkBars({ hours, metric, width }: { hours: TimedHour[]; metric: MetricId; width: number }) {
  const { palette } = useTheme();
  const { scale, axisIncludes = [] } = METRIC_DISPLAY[metric];
  const peak = highest(hours, metric);
  if (!peak) return null;

  const top = Math.max(peak.value, ...axisIncludes);
  const slot = width / hours.length;
  const baseline = TALLEST + LABEL_SIZE + 2;
  return (
    <Svg aria-hidden width={width} height={baseline + 1}>
      {hours.map((hour, index) => {
        const value = hour[metric];
        if (value === null) return null;
        const height = SHORTEST + ((TALLEST - SHORTEST) * value) / top;
        const color = value > 0 && scale ? colorAt(scale, value) : palette.hairline;
        return (
          <Rect
            key={hour.timeMs}
            x={index * slot}
            y={TALLEST - height}
            width={slot * 0.72}
            height={height}
            rx={Math.min(2, slot / 4)}
            fill={metric === 'precipMm' && hour.snowMm ? palette.snow : color}
          />
        );
      })}
      <ChartText y={baseline} fontSize={LABEL_SIZE} textAnchor="start">
        Now
      </ChartText>
      <ChartText x={width - slot * 0.28} y={baseline} fontSize={LABEL_SIZE} textAnchor="end">
        {`+${hours.length} h`}
      </ChartText>
    </Svg>
  );
}
