import { isKnown } from '@/core/cards/series';
import { clamp, lerp } from '@/core/numbers';
import { displayUnit, fromDisplay, toDisplay } from '@/core/units/quantities';
import type { Units } from '@/core/units/units';
import type { Chart, ChartSeries } from './chart';
import { timeTicks, valueTicks } from './ticks';

interface ChartSize {
  width: number;
  height: number;
  fontSize: number;
}

/** A figure's width in Figtree, near enough to keep labels apart. */
export const textWidth = (text: string, fontSize: number): number => text.length * fontSize * 0.6;

export const hasOwnAxis = (series: ChartSeries, { series: [main] }: Chart): boolean =>
  series.quantity === 'percent' && main.quantity !== 'percent';

function valueRange(chart: Chart): [low: number, high: number] {
  const isShown = ({ timeMs }: { timeMs: number }) => timeMs >= chart.fromMs && timeMs <= chart.toMs;
  const values = [
    ...chart.series
      .flatMap((series) => (hasOwnAxis(series, chart) ? [] : series.points))
      .filter(isShown)
      .filter(isKnown)
      .map(({ value }) => value),
    ...(chart.band ?? []).filter(isShown).flatMap(({ low, high }) => [low, high]),
    ...(chart.axisIncludes ?? []),
  ];
  if (values.length === 0) return [0, 1];
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, (chart.axisSpan ?? 0) - (high - low)) / 2;
  return [low - padding, high + padding];
}

/** Where everything on a chart falls. Axes are round in the user's units, and `y` takes base values. */
export function layOutChart(chart: Chart, units: Units, { width, height, fontSize }: ChartSize) {
  const { fromMs, toMs } = chart;
  const { quantity } = chart.series[0];
  const top = chart.marks?.length ? fontSize * 1.9 : fontSize * 0.7;
  const bottom = height - fontSize * 1.9;

  const [lowest, highest] = valueRange(chart);
  const shown = valueTicks(
    toDisplay(quantity, lowest, units),
    toDisplay(quantity, highest, units),
    clamp(Math.floor((bottom - top) / (fontSize * 2.2)), 2, 5),
  );
  const { suffix } = displayUnit(quantity, units);
  const decimals = Math.max(...shown.map((value) => String(value).split('.')[1]?.length ?? 0));
  const levels = shown.map((value) => ({
    value: fromDisplay(quantity, value, units),
    label: `${value.toFixed(value === 0 ? 0 : decimals)}${suffix.length === 1 ? suffix : ''}`,
  }));
  const [low, high] = [levels[0]?.value ?? 0, levels[levels.length - 1]?.value ?? 1];

  const hasPercentAxis = chart.series.some((series) => hasOwnAxis(series, chart));
  const marginFor = (label: string) => textWidth(label, fontSize) + 8;
  const left = Math.max(
    ...levels.map(({ label }) => marginFor(label)),
    chart.stacked ? marginFor('100%') : 0,
  );
  const right = width - (hasPercentAxis || chart.stacked ? marginFor('100%') : 2);
  const y = (value: number) => lerp(bottom, top, (value - low) / (high - low));
  const percentY = (percent: number) => lerp(bottom, top, percent / 100);

  return {
    size: { width, height, fontSize },
    plot: { left, right, top, bottom },
    axis: { low, high, levels, hasPercentAxis },
    times: timeTicks(chart, chart.timeZone, units, (right - left) / (fontSize * 4.2)),
    x: (timeMs: number) => lerp(left, right, clamp((timeMs - fromMs) / (toMs - fromMs), 0, 1)),
    /** Over bars, lines and the cursor pass through their middles. */
    toMiddleMs: barMs(chart.series[0]) / 2,
    y,
    percentY,
    yOf: (series: ChartSeries) => (hasOwnAxis(series, chart) ? percentY : y),
  };
}

export type Geometry = ReturnType<typeof layOutChart>;

export interface LaidOutChart {
  chart: Chart;
  geometry: Geometry;
}

/** How long each bar lasts; 0 for a line. */
export const barMs = ({ shape, points }: ChartSeries): number =>
  shape === 'bars' && points.length > 1
    ? Math.min(...points.slice(1).map((point, index) => point.timeMs - (points[index]?.timeMs ?? 0)))
    : 0;

export const pointsWithin = ({ fromMs, toMs }: Chart, series: ChartSeries) =>
  series.points.filter(
    ({ timeMs }) => timeMs >= fromMs && (series.shape === 'bars' ? timeMs < toMs : timeMs <= toMs),
  );
