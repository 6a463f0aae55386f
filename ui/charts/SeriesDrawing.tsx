import { area, curveMonotoneX, line } from 'd3-shape';
import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { isKnown, type TimedValue } from '@/core/cards/series';
import { lerp } from '@/core/numbers';
import { colorAt } from '@/core/scales/scale';
import { useTheme } from '@/ui/primitives/theme';
import type { ChartSeries } from './chart';
import { barMs, hasOwnAxis, pointsWithin, type LaidOutChart } from './geometry';

type ShapeProps = LaidOutChart & { series: ChartSeries };

const GRADIENT_OFFSETS = Array.from({ length: 13 }, (_, index) => index / 12);
const SHORTEST_BAR = 2;

export const seriesColor = ({ color }: Pick<ChartSeries, 'color'>, value: number): string =>
  typeof color === 'string' ? color : colorAt(color, value);

function Bars({ chart, geometry: { x, yOf, plot }, series }: ShapeProps) {
  const { palette } = useTheme();
  const y = yOf(series);
  const slot = x(chart.fromMs + barMs(series)) - plot.left;
  const width = slot > 3 ? slot * 0.74 : slot;
  return pointsWithin(chart, series)
    .filter(isKnown)
    .filter(({ value }) => value > 0)
    .map(({ timeMs, value, color }) => {
      const height = Math.max(SHORTEST_BAR, plot.bottom - y(value));
      return (
        <Rect
          key={timeMs}
          x={x(timeMs) + (slot - width) / 2}
          y={plot.bottom - height}
          width={width}
          height={height}
          rx={Math.min(3, width / 3)}
          fill={color ?? seriesColor(series, value)}
          stroke={slot > 3 ? palette.hairline : undefined}
        />
      );
    });
}

function Curve({ chart, geometry: { x, yOf, plot, axis, toMiddleMs }, series }: ShapeProps) {
  const id = useId();
  const y = yOf(series);

  const points = pointsWithin(chart, series).filter(({ timeMs }) => timeMs + toMiddleMs <= chart.toMs);
  const pointX = ({ timeMs }: TimedValue) => x(timeMs + toMiddleMs);
  const pointY = ({ value }: TimedValue) => y(value ?? NaN);
  const [low, high] = hasOwnAxis(series, chart) ? [0, 100] : [axis.low, axis.high];
  const paint = typeof series.color === 'string' ? series.color : `url(#${id})`;
  const [isDashed, isWash] = [series.shape === 'dashed', series.shape === 'wash'];

  const gradient = (gradientId: string, opacityAt: (offset: number) => number) => (
    <LinearGradient
      id={gradientId}
      gradientUnits="userSpaceOnUse"
      x1={0}
      x2={0}
      y1={plot.bottom}
      y2={plot.top}
    >
      {GRADIENT_OFFSETS.map((offset) => (
        <Stop
          key={offset}
          offset={offset}
          stopColor={seriesColor(series, lerp(low, high, offset))}
          stopOpacity={opacityAt(offset)}
        />
      ))}
    </LinearGradient>
  );

  return (
    <G>
      <Defs>
        {typeof series.color !== 'string' && gradient(id, () => 1)}
        {series.shape === 'area' &&
          gradient(`${id}fill`, (offset) => lerp(0.03, chart.band?.length ? 0.2 : 0.42, offset))}
      </Defs>
      {(series.shape === 'area' || isWash) && (
        <Path
          d={area(pointX, plot.bottom, pointY).defined(isKnown).curve(curveMonotoneX)(points) ?? ''}
          fill={isWash ? paint : `url(#${id}fill)`}
          fillOpacity={isWash ? 0.1 : 1}
        />
      )}
      <Path
        d={line(pointX, pointY).defined(isKnown).curve(curveMonotoneX)(points) ?? ''}
        fill="none"
        stroke={paint}
        strokeWidth={isDashed || isWash ? 1.5 : 2.75}
        strokeOpacity={isWash ? 0.55 : 1}
        strokeDasharray={isDashed ? '3 4' : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

export function SeriesDrawing(props: ShapeProps) {
  return props.series.shape === 'bars' ? <Bars {...props} /> : <Curve {...props} />;
}
