import { disagreementSentence, shortForecastSentence } from '@/core/cards/certainty';
import { highest, type TimeSpan } from '@/core/cards/series';
import { hoursWithin, spanOfDay, type TimelineHour } from '@/core/cards/timeline';
import type { Topic } from '@/core/cards/topic';
import { sourceRange } from '@/core/forecast/spread';
import { floorTo, HOUR_MS } from '@/core/time';
import { useSourceSeries } from '@/state/forecast-extras';
import type { PlaceWeather } from '@/ui/cards/definition';
import { MetricChart } from '@/ui/charts/MetricChart';
import { Notice } from '@/ui/primitives/Notice';
import { Text } from '@/ui/primitives/Text';
import { useRuleSpans } from '@/ui/rules/rule-spans';

interface TopicChartProps extends PlaceWeather {
  topic: Topic;
  hours: TimelineHour[];
  span: TimeSpan;
}

/** A detail view's chart, with how far the sources spread and where the forecast stops. */
export function TopicChart({ topic, hours, span, ...weather }: TopicChartProps) {
  const { place, outlook } = weather;
  const [lead] = topic.charted;
  const sourceSeries = useSourceSeries(place).data;
  const highlights = useRuleSpans(weather, topic.charted);
  const snowHighlights = useRuleSpans(weather, lead === 'precipMm' ? ['snowMm'] : []);

  const shown = hoursWithin(hours, span);
  const isAhead = ({ timeMs }: { timeMs: number }) => timeMs >= floorTo(outlook.nowMs, HOUR_MS);
  const days = outlook.daily.filter((day) => hoursWithin(shown, spanOfDay(day)).length > 0);
  const limit = shortForecastSentence(outlook, shown.filter(isAhead), lead);
  const disagreement = disagreementSentence(outlook, days, topic.disputed);
  const chartsSnow = lead === 'precipMm' && shown.some(({ snowMm }) => snowMm);
  const chart = { outlook, hours, span, stacked: chartsSnow };
  return (
    <>
      {highest(shown, lead) && (
        <MetricChart
          {...chart}
          metrics={topic.charted}
          height={230}
          band={sourceSeries && sourceRange(sourceSeries, lead).filter(isAhead)}
          highlights={highlights}
        />
      )}
      {chartsSnow && <MetricChart {...chart} metrics={['snowMm']} height={120} highlights={snowHighlights} />}
      {limit && (
        <Text variant="small" tone="muted">
          {limit}
        </Text>
      )}
      {disagreement && <Notice tone="warning" message={disagreement} />}
    </>
  );
}
