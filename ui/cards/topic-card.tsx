import type { ReactNode } from 'react';
import { shortForecastSentence } from '@/core/cards/certainty';
import type { Outlook } from '@/core/cards/outlook';
import { highest } from '@/core/cards/series';
import { TOPICS, type TopicId } from '@/core/cards/topics';
import { MetricChart } from '@/ui/charts/MetricChart';
import { Text } from '@/ui/primitives/Text';
import type { CardDefinition, CardProps } from './definition';
import { Facts } from './Facts';
import { Summary, Tile } from './Summary';

interface ChartLook {
  height: number;
  still: boolean;
}

/** A card's own pictures. Its words all come from its topic. */
interface TopicCardParts extends Pick<CardDefinition, 'icon' | 'shortTitle' | 'heights'> {
  topic: TopicId;
  /** The compact level's picture, and its note where the sentence is too long. */
  slim(outlook: Outlook, width: number): ReactNode;
  note?(outlook: Outlook): string | undefined;
  /** The standard level's picture, beside its words or under them. With neither, the chart is its picture. */
  beside?(outlook: Outlook): ReactNode;
  under?(outlook: Outlook): ReactNode;
  /** Replaces the chart of the next 24 hours. */
  chart?(outlook: Outlook, look: ChartLook): ReactNode;
}

export function topicCard({
  topic: id,
  slim,
  note,
  beside,
  under,
  chart,
  ...card
}: TopicCardParts): CardDefinition {
  const topic = TOPICS[id];
  const [lead] = topic.charted;

  function Lead({ outlook }: { outlook: Outlook }) {
    return (
      <>
        <Summary
          {...topic.headline(outlook)}
          sentence={topic.sentence(outlook)}
          picture={beside?.(outlook)}
        />
        {under?.(outlook)}
      </>
    );
  }

  function Body({ outlook, level, width }: CardProps) {
    if (level === 'compact') {
      return (
        <Tile {...topic.headline(outlook)} note={note?.(outlook) ?? topic.sentence(outlook)}>
          {slim(outlook, width)}
        </Tile>
      );
    }

    const isExpanded = level === 'expanded';
    const hasChart = (isExpanded || !(beside ?? under)) && highest(outlook.hourly, lead) !== undefined;
    const look = { height: isExpanded ? 170 : 112, still: !isExpanded };
    const limit = hasChart && shortForecastSentence(outlook, outlook.hourly, lead);
    const past = topic.past?.(outlook) ?? [];
    return (
      <>
        <Lead outlook={outlook} />
        {hasChart &&
          (chart?.(outlook, look) ?? <MetricChart outlook={outlook} metrics={topic.charted} {...look} />)}
        {limit ? <Text variant="caption">{limit}</Text> : null}
        <Facts facts={isExpanded ? [...past, ...topic.facts(outlook)] : past} />
      </>
    );
  }

  return { ...card, title: topic.name, Body, detail: { topic: id, Lead } };
}
