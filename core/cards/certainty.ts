import { HISTORY_HOURS, type History } from '@/core/forecast/history';
import type { MetricId } from '@/core/forecast/metrics';
import type { Day } from '@/core/forecast/snapshot';
import { firstDisagreement, type SpreadFigure } from '@/core/forecast/spread';
import type { TimedHour } from '@/core/forecast/timeline';
import { formatHour } from '@/core/format/time';
import { localDate } from '@/core/format/zone';
import { sayDay, sayValue, type Outlook } from './outlook';
import { isKnown, seriesOf } from './series';
import { basisOf, type TimelineHour } from './timeline';

const FIGURES: Record<SpreadFigure, { name: string; metric: MetricId }> = {
  maxC: { name: 'the high', metric: 'tempC' },
  minC: { name: 'the low', metric: 'tempC' },
  precipMm: { name: 'how much will fall', metric: 'precipMm' },
  windKph: { name: 'the wind', metric: 'windKph' },
};

/** Null while the sources agree well enough to plan on. */
export function disagreementSentence(outlook: Outlook, days: Day[], figures?: SpreadFigure[]): string | null {
  const found = firstDisagreement(days, figures);
  if (!found) return null;
  const { name, metric } = FIGURES[found.figure];
  const range = `${sayValue(outlook, metric, found.low)} to ${sayValue(outlook, metric, found.high)}`;
  return `Sources disagree about ${name} ${sayDay(outlook, found.day.date)}: from ${range}.`;
}

/** Null when a metric is forecast through the last of these hours. */
export function shortForecastSentence(outlook: Outlook, hours: TimedHour[], metric: MetricId): string | null {
  const last = seriesOf(hours, metric).filter(isKnown).pop();
  if (!last) return 'No source has a forecast for this time.';
  if (last.timeMs === hours[hours.length - 1]?.timeMs) return null;
  const { timeZone, units } = outlook;
  const day = sayDay(outlook, localDate(last.timeMs, timeZone));
  return `This forecast ends at ${formatHour(last.timeMs, timeZone, units)} ${day}.`;
}

/** Whether past hours were measured or modelled, and how many are on record. */
export function pastSentence(past: TimelineHour[], metrics: readonly MetricId[], history?: History): string {
  const hours = past.map((hour) => metrics.flatMap((metric) => basisOf(hour, metric) ?? []));
  const onRecord = hours.filter((bases) => bases.length > 0).length;
  if (onRecord === 0) return 'Nothing is on record for this place yet.';

  const bases = new Set(hours.flat());
  const where = history?.station && !metrics.includes('aqi') ? `at ${history.station.name}` : 'nearby';
  const origin = bases.has('Measured')
    ? `Past hours were measured ${where}${bases.has('Modelled') ? ', with gaps modelled' : ''}.`
    : 'Past hours are modelled, not measured.';
  return onRecord < HISTORY_HOURS ? `${origin} Only ${onRecord} of ${HISTORY_HOURS} on record.` : origin;
}
