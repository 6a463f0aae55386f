import type { KnownValue, TimedValue, TimeSpan } from '@/core/cards/series';
import type { SpreadPoint } from '@/core/forecast/spread';
import type { ColorScale } from '@/core/scales/scale';
import type { Quantity } from '@/core/units/quantities';

interface ChartPoint extends TimedValue {
  /** A bar's own colour, and what the legend says that it means. */
  color?: string;
  colorMeans?: string;
}

export interface ChartSeries {
  name: string;
  quantity: Quantity;
  /** In base units and in order of time. A null breaks the line. */
  points: ChartPoint[];
  /** A bar covers the time from its point to the next. A wash lies faintly behind the rest. */
  shape: 'line' | 'area' | 'dashed' | 'wash' | 'bars';
  color: string | ColorScale;
}

export interface ChartMark extends KnownValue {
  text: string;
  below?: boolean;
}

export interface Chart extends TimeSpan {
  /** The first sets the axis. A percentage beside another quantity gets an axis of its own. */
  series: readonly [ChartSeries, ...ChartSeries[]];
  timeZone: string;
  /** Marks now, and dims what lies before it. */
  nowMs?: number;
  /** Base values that the axis always includes. */
  axisIncludes?: readonly number[];
  /** The least range that the axis spans, in base units. */
  axisSpan?: number;
  /** Keeps equal margins, so that charts above one another share their hours. */
  stacked?: boolean;
  /** Drawn behind the first series. */
  band?: SpreadPoint[];
  nights?: TimeSpan[];
  /** Hours that match the user's rules. */
  highlights?: TimeSpan[];
  /** Hours that call for protection from the sun. */
  cautions?: TimeSpan[];
  /** Labelled dots, such as a high and a low. */
  marks?: ChartMark[];
  /** A few more words under the cursor's reading. */
  noteAt?: (timeMs: number) => string | undefined;
}
