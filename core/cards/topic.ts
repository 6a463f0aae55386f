import type { MetricId } from '@/core/forecast/metrics';
import type { SpreadFigure } from '@/core/forecast/spread';
import type { FormattedQuantity } from '@/core/format/quantity';
import { capitalize } from '@/core/format/words';
import { labelAt } from '@/core/scales/scale';
import { formatMetric, METRIC_DISPLAY } from './metric-display';
import { sayAround, type Outlook } from './outlook';
import type { highest } from './series';

export interface Headline {
  /** A quantity, or a few words such as a time or a name. */
  value: FormattedQuantity | string;
  /** What the figure means: "Moderate", "Next 24 hours". */
  caption?: string;
}

export interface Fact {
  label: string;
  value: FormattedQuantity | string;
  /** When, where or how it was found. */
  note?: string;
}

/** All that is said about one metric, on its card and in its detail view. */
export interface Topic {
  name: string;
  /** The first leads the chart. */
  charted: readonly [MetricId, ...MetricId[]];
  tabled: readonly MetricId[];
  /** What a day's figures are, in the seven-day table. */
  dayFigures: string;
  /** The figures on which a disagreement between sources is worth a sentence. */
  disputed: SpreadFigure[];
  about: string;
  headline(outlook: Outlook): Headline;
  sentence(outlook: Outlook): string;
  facts(outlook: Outlook): Fact[];
  /** What just happened, where that is worth a row even on a standard card. */
  past?(outlook: Outlook): Fact[];
}

export const currentValue = ({ current, units }: Outlook, metric: MetricId): FormattedQuantity =>
  formatMetric(metric, current?.[metric], units);

/** The colour scale's word for the present value. */
export function scaleWord({ current }: Outlook, metric: MetricId): string | undefined {
  const [value, { scale }] = [current?.[metric], METRIC_DISPLAY[metric]];
  return value == null ? undefined : scale && labelAt(scale, value);
}

export const currentFact = (label: string, outlook: Outlook, metric: MetricId): Fact => ({
  label,
  value: currentValue(outlook, metric),
});

/** The highest or lowest value of the next 24 hours, and when it comes. */
export function peakFact(label: string, outlook: Outlook, metric: MetricId, find: typeof highest): Fact {
  const peak = find(outlook.hourly, metric);
  const isFlat = outlook.hourly.every((hour) => hour[metric] === peak?.value);
  return {
    label,
    value: formatMetric(metric, peak?.value, outlook.units),
    note: peak && (isFlat ? 'All day and night' : capitalize(sayAround(outlook, peak.timeMs))),
  };
}
