import { UmbrellaIcon } from 'phosphor-react-native/src/icons/Umbrella';
import { expectedFall, precipitation } from '@/core/cards/topics/precipitation';
import { MetricChart } from '@/ui/charts/MetricChart';
import { SparkBars } from '@/ui/charts/SparkBars';
import { topicCard } from './topic-card';

export const precipitationCard = topicCard({
  topic: 'precipitation',
  shortTitle: 'Precip',
  icon: UmbrellaIcon,
  heights: { compact: 190, standard: 340, expanded: 520 },
  slim: ({ hourly }, width) => <SparkBars hours={hourly} metric="precipMm" width={width} />,
  chart(outlook, look) {
    const chartsDepth = !look.still && Boolean(expectedFall(outlook).snowMm);
    return (
      <>
        <MetricChart outlook={outlook} metrics={precipitation.charted} stacked={chartsDepth} {...look} />
        {chartsDepth && <MetricChart outlook={outlook} metrics={['snowMm']} stacked height={112} />}
      </>
    );
  },
});
