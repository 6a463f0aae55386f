import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';
import { DASH, formatQuantity } from '@/core/format/quantity';
import { kmBetween } from '@/core/geo';
import { noStationSentence } from '@/core/tides/words';
import { useTides } from '@/state/tides';
import type { CardDefinition, CardProps } from '@/ui/cards/definition';
import { Sentence, Tile } from '@/ui/cards/Summary';
import { Skeleton } from '@/ui/primitives/States';
import { Text } from '@/ui/primitives/Text';
import { openTides } from './links';
import { TideChart } from './TideChart';
import { TodayTable, WaterNow } from './TideToday';

function Body({ place, outlook: { units }, level, width }: CardProps) {
  const state = useTides(place);
  if (state.status === 'loading') return <Skeleton height={level === 'compact' ? 72 : 120} />;
  if (state.status !== 'ready') {
    const note = state.status === 'failed' ? 'Tides are unavailable right now' : noStationSentence(units);
    return level === 'compact' ? <Tile value={DASH} note={note} /> : <Sentence>{`${note}.`}</Sentence>;
  }

  const { tides } = state;
  if (level === 'compact') return <WaterNow compactWidth={width} tides={tides} />;
  const isExpanded = level === 'expanded';
  const distance = formatQuantity('distance', kmBetween(place, tides.station), units).text;
  return (
    <>
      <WaterNow tides={tides} />
      <TideChart
        tides={tides}
        day={tides.today}
        label="Today’s tide height"
        height={isExpanded ? 190 : 150}
        cursor={isExpanded}
      />
      <Text variant="caption">
        {tides.station.name}, {distance} away. Heights above {tides.datum}.
      </Text>
      {isExpanded && <TodayTable tides={tides} />}
    </>
  );
}

export const tidesCard: CardDefinition = {
  title: 'Tides',
  icon: WavesIcon,
  heights: { compact: 150, standard: 310, expanded: 540 },
  Body,
  detail: { open: openTides },
};
