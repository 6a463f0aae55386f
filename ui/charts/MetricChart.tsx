import { METRIC_DISPLAY } from '@/core/cards/metric-display';
import { sayValue, type Outlook } from '@/core/cards/outlook';
import { highest, lowest, type TimeSpan } from '@/core/cards/series';
import {
  basisOf,
  hoursWithin,
  nightsOf,
  spanAround,
  spanOfDay,
  type TimelineHour,
} from '@/core/cards/timeline';
import { METRICS, type MetricId } from '@/core/forecast/metrics';
import { hoursOf } from '@/core/forecast/timeline';

import { DAY_MS } from '@/core/time';
import type { ColorName, Palette } from '@/theme/palette';
import { useTheme } from '@/ui/primitives/theme';
import type { ChartMark, ChartSeries } from './chart';
import { TimeChart, type TimeChartProps } from './TimeChart';

/** For metrics without a colour scale. */
const PLAIN_COLORS: Partial<Record<MetricId, ColorName>> = { popPct: 'rain', snowMm: 'snow' };

function toSeries(hours: TimelineHour[], metric: MetricId, leads: boolean, palette: Palette): ChartSeries {
  const { label, quantity, scale, bars } = METRIC_DISPLAY[metric];
  return {
    name: metric === 'precipMm' && hours.some(({ snowMm }) => snowMm) ? 'Water' : label,
    quantity,
    points: hours.map((hour) => ({
      timeMs: hour.timeMs,
      value: hour[metric],
      ...(metric === 'precipMm' && hour.snowMm ? { color: palette.snow, colorMeans: 'Falling as snow' } : {}),
    })),
    shape: leads ? (bars ? 'bars' : 'area') : metric === 'popPct' ? 'wash' : 'dashed',
    color: (leads && scale) || palette[PLAIN_COLORS[metric] ?? 'muted'],
  };
}

/** The extremes that matter for a metric; over a week of temperatures, each day's high. */
function marksOf(outlook: Outlook, hours: TimelineHour[], metric: MetricId, span: TimeSpan): ChartMark[] {
  const { bars, axisSpan, quantity } = METRIC_DISPLAY[metric];
  // A chart of the next 24 hours may lead in from the past, but its extremes are those to come.
  const coming = spanAround(outlook.nowMs, 0, 24);
  const shown = hoursWithin(hours, span.toMs === coming.toMs ? coming : span);
  const [high, low] = [highest(shown, metric), lowest(shown, metric)];
  const say = (value: number) => sayValue(outlook, metric, value);
  if (bars || !high || !low || say(high.value) === say(low.value)) return [];

  const isDaily = quantity === 'temperature' && span.toMs - span.fromMs > 3 * DAY_MS;
  const highs = isDaily
    ? outlook.daily.flatMap((day) => highest(hoursWithin(shown, spanOfDay(day)), metric) ?? [])
    : [high];
  const apart = highs.filter((mark, index) => mark.timeMs - (highs[index - 1]?.timeMs ?? 0) > DAY_MS * 0.6);
  const marks = metric === 'visKm' ? [low] : [...apart, ...(axisSpan ? [{ ...low, below: true }] : [])];
  return marks.map((mark) => ({
    ...mark,
    text: say(mark.value),
  }));
}

export type ChartedMetrics = readonly [MetricId, ...MetricId[]];

interface MetricChartProps extends Pick<
  TimeChartProps,
  'height' | 'stacked' | 'band' | 'highlights' | 'cautions'
> {
  outlook: Outlook;
  metrics: ChartedMetrics;
  /** By default, the next 24 hours. */
  span?: TimeSpan;
  /** By default, the snapshot's. */
  hours?: TimelineHour[];
  /** A card's picture: no cursor, and a legend only where it has two things to tell apart. */
  still?: boolean;
}

/** The forecast's metrics as a chart, each drawn as the metric table says. */
export function MetricChart({
  outlook,
  metrics: [lead, ...others],
  span = spanAround(outlook.nowMs, 0, 24),
  hours = hoursOf(outlook.snapshot),
  still = false,
  ...rest
}: MetricChartProps) {
  const { palette } = useTheme();
  const { axisIncludes, axisSpan } = METRIC_DISPLAY[lead];
  const inView = hoursWithin(hours, { ...span, toMs: span.toMs + 1 });
  const startsEarlier = span.fromMs < spanAround(outlook.nowMs, 0, 0).fromMs;
  return (
    <TimeChart
      label={`${METRICS[lead].name} chart`}
      series={[
        toSeries(inView, lead, true, palette),
        ...others.map((other) => toSeries(inView, other, false, palette)),
      ]}
      timeZone={outlook.timeZone}
      nowMs={startsEarlier ? outlook.nowMs : undefined}
      axisIncludes={axisIncludes}
      axisSpan={axisSpan}
      nights={nightsOf(inView, outlook.snapshot.daily)}
      marks={marksOf(outlook, hours, others.includes('gustKph') ? 'gustKph' : lead, span)}
      noteAt={(timeMs) =>
        inView.filter((hour) => hour.timeMs === timeMs).map((hour) => basisOf(hour, lead))[0]
      }
      cursor={!still}
      legend={!still || others.length > 0}
      {...span}
      {...rest}
    />
  );
}
