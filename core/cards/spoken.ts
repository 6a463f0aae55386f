import { conditionName } from '@/core/forecast/conditions';
import { METRICS, type MetricId } from '@/core/forecast/metrics';
import type { Day } from '@/core/forecast/snapshot';
import { compassWord } from '@/core/format/compass';
import { formatDay, formatHour } from '@/core/format/time';
import { localDate } from '@/core/format/zone';
import type { Units } from '@/core/units/units';
import { formatMetric } from './metric-display';
import type { Outlook } from './outlook';
import { dayLow, dayValue } from './series';
import { basisOf, type TimelineHour } from './timeline';

type Listener = Pick<Outlook, 'today' | 'timeZone' | 'units'>;

function speakMetric(metric: MetricId, value: number | null, windDeg: number | null, units: Units): string {
  const direction = metric === 'windKph' && windDeg !== null ? ` from the ${compassWord(windDeg)} at` : '';
  return `${METRICS[metric].name}${direction} ${formatMetric(metric, value, units).spoken}`;
}

/** The wind's direction is spoken with its speed, and any snow after its water. */
const worthSpeaking = (metrics: readonly MetricId[], { snowMm }: { snowMm: number | null }) =>
  metrics
    .filter((metric) => metric !== 'windDeg' && metric !== 'snowMm')
    .flatMap((metric): MetricId[] => (metric === 'precipMm' && snowMm ? [metric, 'snowMm'] : [metric]));

/** A day as one stop for a screen reader. */
export function speakDay({ today, units }: Listener, day: Day, metrics: readonly MetricId[]): string {
  const readings = worthSpeaking(metrics, day).map((metric) => {
    const [high, low] = [dayValue(day, metric), dayLow(day, metric)];
    if (low === undefined) return speakMetric(metric, high, day.windDeg, units);
    const range = `high ${formatMetric(metric, high, units).spoken}, low ${formatMetric(metric, low, units).spoken}`;
    return metric === 'tempC' ? range : `${METRICS[metric].name} ${range}`;
  });
  return [formatDay(day.date, today, 'long'), conditionName(day.condCode, day.polar !== 'night'), ...readings]
    .filter(Boolean)
    .join(', ');
}

/** An hour as one stop for a screen reader. */
export function speakHour(
  { today, timeZone, units }: Listener,
  hour: TimelineHour,
  metrics: readonly MetricId[],
): string {
  const date = localDate(hour.timeMs, timeZone);
  const time = formatHour(hour.timeMs, timeZone, units);
  const readings = worthSpeaking(metrics, hour).map((metric) => {
    const reading = speakMetric(metric, hour[metric], hour.windDeg, units);
    return basisOf(hour, metric) === 'Modelled' ? `${reading} modelled` : reading;
  });
  const when = date === today ? time : `${formatDay(date, today, 'long')} ${time}`;
  return [when, conditionName(hour.condCode, hour.isDay), ...readings].filter(Boolean).join(', ');
}
