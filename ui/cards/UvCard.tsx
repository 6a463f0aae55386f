import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { spanOfDay } from '@/core/cards/timeline';
import { uvDay } from '@/core/cards/topics/uv';
import { SCALES } from '@/core/scales/scales';
import { MetricChart } from '@/ui/charts/MetricChart';
import { ScaleGauge } from '@/ui/charts/ScaleGauge';
import { topicCard } from './topic-card';

export const uvCard = topicCard({
  topic: 'uv',
  icon: SunIcon,
  heights: { compact: 175, standard: 260, expanded: 510 },
  slim: ({ current }) => <ScaleGauge scale={SCALES.uv} range={[0, 12]} marker={current?.uv} />,
  chart(outlook, look) {
    const sunny = uvDay(outlook);
    return (
      <MetricChart
        outlook={outlook}
        metrics={['uv']}
        span={sunny ? spanOfDay(sunny.day) : undefined}
        cautions={sunny?.protection ? [sunny.protection] : []}
        {...look}
      />
    );
  },
});
