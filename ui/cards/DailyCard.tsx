import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { StyleSheet, View } from 'react-native';
import { disagreementSentence, shortForecastSentence } from '@/core/cards/certainty';

import { sayValue, type Outlook } from '@/core/cards/outlook';
import { dayLow, dayValue } from '@/core/cards/series';
import { speakDay } from '@/core/cards/spoken';
import { dailySentence, formatDayValue } from '@/core/cards/summaries';
import { spanOfWeek } from '@/core/cards/timeline';
import { METRICS } from '@/core/forecast/metrics';
import type { Day } from '@/core/forecast/snapshot';
import { hoursOf } from '@/core/forecast/timeline';
import { formatWeekday } from '@/core/format/time';
import { DEFAULT_OPTIONS, type ListedMetric } from '@/core/layout/layout';
import { space } from '@/theme/metrics';
import { MetricChart } from '@/ui/charts/MetricChart';
import { DayGlyph } from '@/ui/glyphs/WeatherGlyph';
import { Divider } from '@/ui/primitives/Card';
import { Text } from '@/ui/primitives/Text';
import type { CardDefinition, CardProps } from './definition';
import { DayColumns } from './DayColumns';
import { DayRows } from './DayRows';
import { spokenAs } from './spoken';
import { Sentence, Tile } from './Summary';

/** Sources always part ways late in the week; only the next few days are worth a warning here. */
const DAYS_WORTH_DOUBTING = 3;

function FewDays({ outlook, today, metric }: { outlook: Outlook; today: Day; metric: ListedMetric }) {
  const caption = metric === 'tempC' ? 'Today' : `${METRICS[metric].name} today`;
  return (
    <Tile value={formatDayValue(outlook, today, metric)} caption={caption}>
      <View>
        {outlook.daily.slice(1, 4).map((day) => (
          <View key={day.date} style={styles.day} {...spokenAs(speakDay(outlook, day, [metric]))}>
            <Text variant="caption" weight="medium" style={styles.side}>
              {formatWeekday(day.date)}
            </Text>
            <DayGlyph day={day} size={24} />
            <Text variant="caption" weight="bold" tone="heading" align="right" tabular style={styles.value}>
              {sayValue(outlook, metric, dayValue(day, metric))}
              {dayLow(day, metric) !== undefined && (
                <Text variant="caption" tabular>{` ${sayValue(outlook, metric, dayLow(day, metric))}`}</Text>
              )}
            </Text>
          </View>
        ))}
      </View>
    </Tile>
  );
}

function Daily({
  place,
  outlook,
  level,
  width,
  options: { view, metrics } = DEFAULT_OPTIONS.daily,
}: CardProps) {
  const { daily, snapshot, nowMs } = outlook;
  const [today] = daily;
  const [lead = 'tempC'] = metrics;
  if (!today) return <Sentence>{dailySentence(outlook)}</Sentence>;
  if (level === 'compact') return <FewDays outlook={outlook} today={today} metric={lead} />;

  const isExpanded = level === 'expanded';
  const caveats = [
    isExpanded && shortForecastSentence(outlook, hoursOf(snapshot), lead),
    disagreementSentence(outlook, daily.slice(0, DAYS_WORTH_DOUBTING)),
  ].filter(Boolean);
  return (
    <>
      <Sentence>{dailySentence(outlook)}</Sentence>
      {view === 'list' ? (
        <DayRows place={place} outlook={outlook} metrics={metrics} />
      ) : (
        <DayColumns outlook={outlook} metrics={metrics} width={width} />
      )}
      {(isExpanded || caveats.length > 0) && <Divider />}
      {isExpanded && (
        <MetricChart outlook={outlook} metrics={[lead]} span={spanOfWeek(daily, nowMs)} height={170} />
      )}
      {caveats.length > 0 && <Text variant="caption">{caveats.join(' ')}</Text>}
    </>
  );
}

export const dailyCard: CardDefinition = {
  title: 'Daily',
  icon: CalendarBlankIcon,
  heights: { compact: 190, standard: 430, expanded: 650 },
  Body: Daily,
  detail: { topic: 'temperature', range: 'week' },
};

const styles = StyleSheet.create({
  day: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  side: { flex: 1 },
  value: { flex: 2 },
});
