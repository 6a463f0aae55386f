import { UmbrellaIcon } from 'phosphor-react-native/src/icons/Umbrella';
import { expectedFall, isDryAllDay, precipitation } from '@/core/cards/topics/precipitation';
import { MetricChart } from '@/ui/charts/MetricChart';
import { SparkBars } from '@/ui/charts/SparkBars';
import { DailyTotals } from './DailyTotals';
import { topicCard } from './topic-card';

export const precipitationCard = topicCard({
  topic: 'precipitation',
  shortTitle: 'Precip',
  icon: UmbrellaIcon,
  heights: { compact: 190, standard: 340, expanded: 520 },
  slim: ({ hourly }, width) => <SparkBars hours={hourly} metric="precipMm" width={width} />,
  chart(outlook, look) {
    if (isDryAllDay(outlook)) return <DailyTotals outlook={outlook} />;
    const chartsDepth = !look.still && Boolean(expectedFall(outlook).snowMm);
    return (
      <>
        <MetricChart outlook={outlook} metrics={precipitation.charted} stacked={chartsDepth} {...look} />
        {chartsDepth && <MetricChart outlook={outlook} metrics={['snowMm']} stacked height={112} />}
      </>
    );
  },
});
