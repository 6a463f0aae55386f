import { area, curveMonotoneX } from 'd3-shape';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import type { SpreadPoint } from '@/core/forecast/spread';
import { clamp } from '@/core/numbers';
import { useTheme } from '@/ui/primitives/theme';
import { Backdrop } from './Backdrop';
import type { ChartMark } from './chart';
import { ChartText } from './ChartText';
import { textWidth, type LaidOutChart } from './geometry';
import { seriesColor, SeriesDrawing } from './SeriesDrawing';

export const BAND_OPACITY = 0.24;

function Mark({ chart, geometry: { size, plot, x, y }, mark }: LaidOutChart & { mark: ChartMark }) {
  const { palette } = useTheme();
  const { timeMs, value, text, below } = mark;
  const half = textWidth(text, size.fontSize) / 2;
  const underDot = y(value) + size.fontSize + 5;
  const label = {
    x: clamp(x(timeMs), plot.left + half, plot.right - half),
    y: below && underDot <= plot.bottom ? underDot : y(value) - 9,
    tone: 'heading',
    weight: 'bold',
  } as const;
  return (
    <G>
      <ChartText {...label} stroke={palette.card} strokeWidth={3} strokeLinejoin="round" opacity={0.85}>
        {text}
      </ChartText>
      <ChartText {...label}>{text}</ChartText>
      <Circle
        cx={x(timeMs)}
        cy={y(value)}
        r={3.5}
        fill={palette.card}
        stroke={seriesColor(chart.series[0], value)}
        strokeWidth={2.25}
      />
    </G>
  );
}

/** The still part of a chart, which the cursor never redraws. */
export function Plot({ chart, geometry }: LaidOutChart) {
  const { palette } = useTheme();
  const { size, plot, x, y, toMiddleMs } = geometry;
  const { fromMs, toMs, nowMs } = chart;
  const isShown = ({ timeMs }: { timeMs: number }) => timeMs >= fromMs && timeMs <= toMs;
  const backToFront = [...chart.series].sort(
    (one, other) => Number(other.shape === 'wash') - Number(one.shape === 'wash'),
  );
  const bandPath = area<SpreadPoint>()
    .x(({ timeMs }) => x(timeMs + toMiddleMs))
    .y0(({ low }) => y(low))
    .y1(({ high }) => y(high))
    .curve(curveMonotoneX)(chart.band?.filter(isShown) ?? []);

  return (
    <Svg width={size.width} height={size.height}>
      <Backdrop chart={chart} geometry={geometry} />
      {bandPath && <Path testID="chart-spread" d={bandPath} fill={palette.outline} opacity={BAND_OPACITY} />}
      {backToFront.map((series) => (
        <SeriesDrawing key={series.name} chart={chart} geometry={geometry} series={series} />
      ))}
      {chart.highlights?.map((span, index) => (
        <Line
          key={index}
          x1={x(span.fromMs)}
          x2={x(span.toMs)}
          y1={plot.bottom + 1.5}
          y2={plot.bottom + 1.5}
          stroke={palette.good}
          strokeWidth={3}
        />
      ))}
      {nowMs !== undefined && isShown({ timeMs: nowMs }) && (
        <G>
          <Rect
            x={plot.left - 2}
            width={x(nowMs) - plot.left + 2}
            height={plot.bottom + 3}
            fill={palette.card}
            opacity={nowMs - fromMs > toMs - nowMs ? 0.2 : 0.42}
          />
          <Line x1={x(nowMs)} x2={x(nowMs)} y1={plot.top} y2={plot.bottom} stroke={palette.outline} />
          <Circle cx={x(nowMs)} cy={plot.top} r={2.5} fill={palette.outline} />
        </G>
      )}
      {chart.marks?.filter(isShown).map((mark) => (
        <Mark key={mark.timeMs} chart={chart} geometry={geometry} mark={mark} />
      ))}
    </Svg>
  );
}
