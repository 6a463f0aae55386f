import type { Accuracy, Score, ScoredMetric } from '@/core/forecast/accuracy';
import { formatQuantity, type FormattedQuantity } from '@/core/format/quantity';
import type { Units } from '@/core/units/units';

/** With fewer reports than this, a score says little. */
const FEW_REPORTS = 24;

/** The spans of lead time that have any score, shortest first. */
export function leadSpans({ sources }: Accuracy): Score['leadHours'][] {
  const spans = sources.flatMap(({ scores }) => scores.map(({ leadHours }) => leadHours));
  return [...new Map(spans)].sort(([one], [other]) => one - other);
}

export const nameLeadSpan = ([from, to]: Score['leadHours']): string =>
  from >= 24 && from % 24 === 0 && to % 24 === 0 ? `${from / 24}–${to / 24} days` : `${from}–${to} h`;

/** The sources that were scored on a metric at one lead time, closest first. */
export const rankSources = ({ sources }: Accuracy, metric: ScoredMetric, leadFromHours: number) =>
  sources
    .flatMap(({ id, name, scores }) =>
      scores
        .filter((score) => score.metric === metric && score.leadHours[0] === leadFromHours)
        .map((score) => ({ id, name, ...score })),
    )
    .sort((one, other) => one.meanError - other.meanError);

export const formatError = (metric: ScoredMetric, size: number, units: Units): FormattedQuantity =>
  formatQuantity(metric === 'windKph' ? 'wind' : 'temperatureChange', size, units, { decimals: 1 });

/** "Runs 1.2° high · 340 reports". A lean is named only when it makes up half of the error. */
export function describeScore({ metric, meanError, bias, reports }: Score, units: Units): string {
  const lean = `Runs ${formatError(metric, Math.abs(bias), units).text} ${bias > 0 ? 'high' : 'low'}`;
  const count = `${reports} ${reports === 1 ? 'report' : 'reports'}${reports < FEW_REPORTS ? ' so far' : ''}`;
  return Math.abs(bias) > meanError / 2 ? `${lean} · ${count}` : count;
}
