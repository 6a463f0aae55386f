import { router, useLocalSearchParams } from 'expo-router';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import * as z from 'zod';
import { dayFacts, dayHeadline } from '@/core/cards/summaries';
import { hoursWithin, pastHours, spanOfDay } from '@/core/cards/timeline';
import { TOPIC_IDS, TOPICS, type TopicId } from '@/core/cards/topics';
import type { Day } from '@/core/forecast/snapshot';
import { hoursFrom } from '@/core/forecast/timeline';
import { formatDate, formatDay, formatWeekday } from '@/core/format/time';
import { useHistory } from '@/state/forecast-extras';
import type { PlaceWeather } from '@/ui/cards/definition';
import { Facts } from '@/ui/cards/Facts';
import { Summary } from '@/ui/cards/Summary';
import { DayGlyph } from '@/ui/glyphs/WeatherGlyph';
import { Card, CardLabel } from '@/ui/primitives/Card';
import { EmptyState } from '@/ui/primitives/States';
import { PillStrip } from './PillStrip';
import { SourceList } from './SourceList';
import { HourTable } from './tables';
import { TopicChart } from './TopicChart';
import { TopicPills } from './TopicPills';
import { Columns, WeatherScreen } from './WeatherScreen';

/** Under Temperature, a day's table answers the usual questions at once. */
const OVERVIEW = ['tempC', 'popPct', 'windKph'] as const;

function DayView({ day, topicId, ...weather }: PlaceWeather & { day: Day; topicId: TopicId }) {
  const { outlook } = weather;
  const { snapshot, nowMs } = outlook;
  const topic = TOPICS[topicId];
  const span = spanOfDay(day);
  const history = useHistory(weather.place).data;
  const hours = [...pastHours(snapshot, history, nowMs), ...hoursFrom(snapshot, nowMs, Infinity)];
  return (
    <Columns
      first={
        <>
          <Card>
            <Summary {...dayHeadline(outlook, day)} picture={<DayGlyph day={day} size={76} />} />
          </Card>
          <Card>
            <TopicPills value={topicId} onChange={(chosen) => router.setParams({ topic: chosen })} />
            <TopicChart {...weather} topic={topic} hours={hours} span={span} />
            <Facts facts={dayFacts(outlook, day)} />
          </Card>
        </>
      }
      second={
        <>
          <Card>
            <CardLabel title="Hour by hour" />
            <HourTable
              outlook={outlook}
              hours={hoursWithin(hours, span)}
              metrics={topicId === 'temperature' ? OVERVIEW : topic.tabled}
            />
          </Card>
          <Card>
            <CardLabel title="Sources" />
            <SourceList
              sources={snapshot.sources.filter(({ parts }) => parts.includes('daily'))}
              nowMs={nowMs}
            />
          </Card>
        </>
      }
    />
  );
}

/** One day's hours. */
export function DayScreen() {
  const { date, topic } = useLocalSearchParams<{ date: string; topic?: string }>();
  const topicId = TOPIC_IDS.find((known) => known === topic) ?? 'temperature';
  const isDate = z.iso.date().safeParse(date).success;
  return (
    <WeatherScreen
      title={isDate ? `${formatWeekday(date, 'long')}, ${formatDate(date)}` : 'Day'}
      width="dashboard"
    >
      {(weather) => {
        const { daily, today } = weather.outlook;
        const day = daily.find((one) => one.date === date);
        return (
          <>
            <PillStrip
              label="Day"
              options={daily.map((one) => ({
                value: one.date,
                label: formatDay(one.date, today),
                spoken: one.date === today ? 'Today' : formatWeekday(one.date, 'long'),
              }))}
              value={date}
              onChange={(chosen) => router.setParams({ date: chosen })}
            />
            {day ? (
              <DayView {...weather} day={day} topicId={topicId} />
            ) : (
              <EmptyState
                icon={CalendarBlankIcon}
                title="No forecast for this day"
                message="The forecast runs for seven days, from today."
              />
            )}
          </>
        );
      }}
    </WeatherScreen>
  );
}
