import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { SparkBars } from '@/ui/charts/SparkBars';
import { topicCard } from './topic-card';

export const cloudsCard = topicCard({
  topic: 'clouds',
  icon: CloudIcon,
  heights: { compact: 190, standard: 260, expanded: 460 },
  slim: ({ hourly }, width) => <SparkBars hours={hourly} metric="cloud" width={width} />,
});

export const visibilityCard = topicCard({
  topic: 'visibility',
  icon: EyeIcon,
  heights: { compact: 190, standard: 260, expanded: 460 },
  slim: ({ hourly }, width) => <SparkBars hours={hourly} metric="visKm" width={width} />,
});
