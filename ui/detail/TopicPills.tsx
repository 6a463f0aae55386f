import { TOPIC_IDS, TOPICS, type TopicId } from '@/core/cards/topics';
import { PillStrip } from './PillStrip';

const OPTIONS = TOPIC_IDS.map((id) => ({ value: id, label: TOPICS[id].name }));

export function TopicPills(choice: { value: TopicId; onChange(id: TopicId): void }) {
  return <PillStrip label="Metric" options={OPTIONS} {...choice} />;
}
