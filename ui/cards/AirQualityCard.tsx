import { LeafIcon } from 'phosphor-react-native/src/icons/Leaf';
import type { Outlook } from '@/core/cards/outlook';
import { aqiNow, describeAir } from '@/core/cards/topics/air-quality';
import { SCALES } from '@/core/scales/scales';
import { ScaleGauge } from '@/ui/charts/ScaleGauge';
import { Text } from '@/ui/primitives/Text';
import { topicCard } from './topic-card';

/** Far enough to show the start of Hazardous. */
const RANGE = [0, 350] as const;

function EpaScale({ outlook }: { outlook: Outlook }) {
  const index = aqiNow(outlook);
  return index === null ? null : <ScaleGauge scale={SCALES.aqi} range={RANGE} marker={index} />;
}

export const airQualityCard = topicCard({
  topic: 'airQuality',
  shortTitle: 'Air',
  icon: LeafIcon,
  heights: { compact: 175, standard: 220, expanded: 620 },
  slim: (outlook) => <EpaScale outlook={outlook} />,
  note: (outlook) => describeAir(outlook)?.brief,
  under(outlook) {
    const origin = describeAir(outlook);
    return (
      <>
        <EpaScale outlook={outlook} />
        {origin && <Text variant="caption">{origin.full}</Text>}
      </>
    );
  },
});
