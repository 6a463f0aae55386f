import { G, Line, Rect } from 'react-native-svg';
import type { TimeSpan } from '@/core/cards/series';
import { useTheme } from '@/ui/primitives/theme';
import { ChartText } from './ChartText';
import { textWidth, type LaidOutChart } from './geometry';

/** What lies behind a chart's data: nights, highlighted hours, the grid and its labels. */
export function Backdrop({ chart, geometry }: LaidOutChart) {
  const { palette } = useTheme();
  const { plot, axis, times, size, x, y, percentY } = geometry;
  const toBaseline = size.fontSize * 0.35;

  const shade = (spans: TimeSpan[] | undefined, fill: string, testID: string) =>
    spans
      ?.filter(({ fromMs, toMs }) => x(toMs) > x(fromMs))
      .map(({ fromMs, toMs }, index) => (
        <Rect
          key={index}
          testID={testID}
          x={x(fromMs)}
          width={x(toMs) - x(fromMs)}
          y={plot.top}
          height={plot.bottom - plot.top}
          fill={fill}
        />
      ));

  const percents = (axis.hasPercentAxis ? axis.levels : [])
    .map((_, index) => (100 * index) / (axis.levels.length - 1))
    .filter(Number.isInteger);

  const fittingLabels = times.filter(({ labelMs, label }) => {
    const half = textWidth(label, size.fontSize) / 2;
    return (
      labelMs >= chart.fromMs &&
      labelMs <= chart.toMs &&
      x(labelMs) >= half &&
      x(labelMs) + half <= size.width
    );
  });

  return (
    <G>
      {shade(chart.nights, palette.night, 'chart-night')}
      {shade(chart.cautions, palette.warningWash, 'chart-caution')}
      {shade(chart.highlights, palette.goodWash, 'chart-highlight')}
      <G stroke={palette.hairline}>
        {axis.levels.map(({ value }) => (
          <Line key={value} x1={plot.left} x2={plot.right} y1={y(value)} y2={y(value)} />
        ))}
        {times
          .filter(({ timeMs }) => timeMs > chart.fromMs && timeMs < chart.toMs)
          .map(({ timeMs }) => (
            <Line
              key={timeMs}
              x1={x(timeMs)}
              x2={x(timeMs)}
              y1={plot.top}
              y2={plot.bottom + 4}
              strokeDasharray="2 3"
            />
          ))}
      </G>
      {axis.levels.map(({ value, label }) => (
        <ChartText key={value} x={plot.left - 6} y={y(value) + toBaseline} textAnchor="end">
          {label}
        </ChartText>
      ))}
      {percents.map((percent) => (
        <ChartText key={percent} x={plot.right + 6} y={percentY(percent) + toBaseline} textAnchor="start">
          {`${percent}%`}
        </ChartText>
      ))}
      {fittingLabels.map(({ labelMs, label }) => (
        <ChartText key={labelMs} x={x(labelMs)} y={size.height - toBaseline}>
          {label}
        </ChartText>
      ))}
    </G>
  );
}
