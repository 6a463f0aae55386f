import { useState } from 'react';
import { pastSentence } from '@/core/cards/certainty';
import { hoursOfSource, hoursWithin, pastHours } from '@/core/cards/timeline';
import { TOPICS, type TopicId } from '@/core/cards/topics';
import { hoursFrom } from '@/core/forecast/timeline';
import { useHistory, useSourceSeries } from '@/state/forecast-extras';
import type { PlaceWeather } from '@/ui/cards/definition';
import { Facts } from '@/ui/cards/Facts';
import { CARDS } from '@/ui/cards/registry';
import { Summary } from '@/ui/cards/Summary';
import { Button } from '@/ui/primitives/Button';
import { Card, CardLabel, Divider } from '@/ui/primitives/Card';
import { Notice } from '@/ui/primitives/Notice';
import { ChoicePills } from '@/ui/primitives/ChoicePills';
import { Text } from '@/ui/primitives/Text';
import { RuleFromDetail } from '@/ui/rules/RuleFromDetail';
import { openDay, openSources } from './links';
import { PillStrip } from './PillStrip';
import { RANGES, spanOfRange, type DetailRange } from './ranges';
import { SourceList } from './SourceList';
import { DayTable, HourTable } from './tables';
import { TopicChart } from './TopicChart';
import { Columns } from './WeatherScreen';

const BLEND = { value: 'blend', label: 'Petrel’s blend' };

interface TopicViewProps extends PlaceWeather {
  id: TopicId;
  range: DetailRange;
  onRangeChange(range: DetailRange): void;
}

function TopicLead({ id, outlook }: Pick<TopicViewProps, 'id' | 'outlook'>) {
  for (const { detail } of Object.values(CARDS)) {
    if ('topic' in detail && detail.topic === id && detail.Lead) return <detail.Lead outlook={outlook} />;
  }
  return <Summary {...TOPICS[id].headline(outlook)} sentence={TOPICS[id].sentence(outlook)} />;
}

/** One topic in full: its reading, a chart and a table over the chosen range, and where it comes from. */
export function TopicView({ id, range, onRangeChange, ...weather }: TopicViewProps) {
  const { place, outlook } = weather;
  const { snapshot, nowMs } = outlook;
  const topic = TOPICS[id];
  const [lead] = topic.charted;
  const history = useHistory(place);
  const sourceSeries = useSourceSeries(place).data;
  const [sourceId, setSourceId] = useState(BLEND.value);

  const isPast = range === 'past';
  const sources =
    (!isPast &&
      sourceSeries?.sources.filter(({ values }) => values[lead]?.some((value) => value !== null))) ||
    [];
  const source = sources.length > 1 ? sources.find((one) => one.id === sourceId) : undefined;
  const past = pastHours(snapshot, history.data, nowMs);
  const blended = hoursFrom(snapshot, nowMs, Infinity);
  const ahead = source && sourceSeries ? hoursOfSource(blended, sourceSeries, source.id) : blended;
  const span = spanOfRange(range, outlook);
  const tabled = isPast ? past.filter((hour) => hour[lead] !== null).reverse() : hoursWithin(ahead, span);

  const overview = (
    <>
      <Card>
        <TopicLead id={id} outlook={outlook} />
      </Card>
      <Card>
        <ChoicePills
          label="Time range"
          layout="fill"
          options={RANGES}
          value={range}
          onChange={onRangeChange}
        />
        <TopicChart {...weather} topic={topic} hours={[...past, ...ahead]} span={span} />
        {isPast && (
          <Text variant="small" tone="muted">
            {history.isPending ? 'Loading the past 48 hours…' : pastSentence(past, [lead], history.data)}
          </Text>
        )}
        {isPast && history.isError && (
          <Notice
            tone="neutral"
            message="The latest record of past hours couldn’t be loaded."
            action={{ label: 'Try again', onPress: history.refetch }}
          />
        )}
        {sources.length > 1 && (
          <PillStrip
            label="Source"
            options={[BLEND, ...sources.map((one) => ({ value: one.id, label: one.name }))]}
            value={source?.id ?? BLEND.value}
            onChange={setSourceId}
          />
        )}
        <Facts
          facts={[
            ...(topic.past?.(outlook) ?? []),
            ...(range === 'day' && !source ? topic.facts(outlook) : []),
          ]}
        />
      </Card>
      <RuleFromDetail {...weather} metric={lead} />
    </>
  );

  const particulars = (
    <>
      {range === 'week' && outlook.daily.length > 0 && (
        <Card>
          <CardLabel title="Day by day" />
          <DayTable
            outlook={outlook}
            metrics={topic.tabled}
            onPressDay={(date) => openDay(place, date, id)}
          />
          <Divider />
          <Text variant="caption">
            {source ? `${topic.dayFigures} From ${BLEND.label}.` : topic.dayFigures}
          </Text>
        </Card>
      )}
      {range !== 'week' && tabled.length > 0 && (
        <Card>
          <CardLabel title={source ? `Hour by hour · ${source.name}` : 'Hour by hour'} />
          <HourTable
            outlook={outlook}
            hours={tabled}
            metrics={topic.tabled.filter((metric) => !isPast || metric !== 'popPct')}
          />
        </Card>
      )}
      <Card>
        <CardLabel title="About" />
        <Text variant="small">{topic.about}</Text>
        <Divider />
        <CardLabel title="Sources" />
        <SourceList
          sources={snapshot.sources.filter(({ metrics }) =>
            metrics.some((metric) => topic.charted.includes(metric)),
          )}
          nowMs={nowMs}
        />
        <Button small kind="secondary" label="How accurate are they?" onPress={() => openSources(place)} />
      </Card>
    </>
  );

  return <Columns first={overview} second={particulars} />;
}
