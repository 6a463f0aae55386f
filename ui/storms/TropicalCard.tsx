import { HurricaneIcon } from 'phosphor-react-native/src/icons/Hurricane';
import { compassWord } from '@/core/format/compass';
import { DASH, formatQuantity } from '@/core/format/quantity';
import { describeApproach, describeCourse, stormsFrom, type Nearness } from '@/core/storms/nearness';
import { COVERED_OCEANS, shortRank, uncoveredWaters } from '@/core/storms/words';
import { describeReach } from '@/core/tracking/words';
import { useStorms } from '@/state/storms';
import type { CardDefinition, CardProps, PlaceWeather } from '@/ui/cards/definition';
import { Sentence, Summary, Tile } from '@/ui/cards/Summary';
import { Card } from '@/ui/primitives/Card';
import { Notice } from '@/ui/primitives/Notice';
import { EmptyState } from '@/ui/primitives/States';
import { Text } from '@/ui/primitives/Text';
import { CardRows, FeedContent } from '@/ui/tracking/FeedContent';
import { StormMap } from './StormMap';
import { StormRow } from './StormRow';
import { StrengthChart } from './StrengthChart';

const MOST_ROWS = { compact: 1, standard: 2, expanded: 5 };
/** Beyond our coverage a storm is shown only when it is about to cross over. */
const CROSSING_OVER_KM = 2500;

const gapSentence = (waters: string) =>
  `Storms in ${waters} are outside Petrel’s coverage. Follow your national weather service.`;

function NearnessRow({
  nearness,
  outlook: { timeZone, units },
}: Pick<PlaceWeather, 'outlook'> & { nearness: Nearness }) {
  const note = `${describeReach(nearness, units)}\n${describeApproach(nearness, timeZone, units)}`;
  return <StormRow storm={nearness.storm} note={note} />;
}

function Compact({ place, outlook: { timeZone, units }, nearest }: PlaceWeather & { nearest?: Nearness }) {
  const waters = uncoveredWaters(place);
  if (!nearest && waters)
    return <Tile value={DASH} caption="Not covered" note={`No storm data for ${waters}`} />;
  if (!nearest) return <Tile value="Quiet" caption="No active storms" note="Atlantic and eastern Pacific" />;
  return (
    <Tile
      value={formatQuantity('distance', nearest.distanceKm, units)}
      caption={nearest.storm.name}
      note={`${shortRank(nearest.storm)}. ${describeCourse(nearest, timeZone, units)}.`}
    />
  );
}

function Body({ place, outlook, level }: CardProps) {
  const waters = uncoveredWaters(place);
  return (
    <FeedContent subject="Storm reports" query={useStorms()} compact={level === 'compact'}>
      {({ storms }) => {
        const shown = stormsFrom(storms, place)
          .filter(({ closest }) => !waters || closest.distanceKm <= CROSSING_OVER_KM)
          .slice(0, MOST_ROWS[level]);
        const [nearest] = shown;
        if (level === 'compact') return <Compact place={place} outlook={outlook} nearest={nearest} />;
        if (!nearest && waters) return <Summary value="Not covered" sentence={gapSentence(waters)} />;
        if (!nearest)
          return <Summary value="No active storms" sentence={`Petrel follows ${COVERED_OCEANS}.`} />;
        return (
          <>
            <Summary
              value={formatQuantity('distance', nearest.distanceKm, outlook.units)}
              caption={`${nearest.storm.name}, to the ${compassWord(nearest.bearingDeg)}`}
              sentence={`${describeApproach(nearest, outlook.timeZone, outlook.units)}.`}
            />
            {waters && <Sentence>{gapSentence(waters)}</Sentence>}
            {level === 'expanded' && nearest.storm.forecastTrack.length > 0 && (
              <StrengthChart storm={nearest.storm} />
            )}
            <CardRows>
              <StormRow storm={nearest.storm} />
              {shown.slice(1).map((nearness) => (
                <NearnessRow key={nearness.storm.id} nearness={nearness} outlook={outlook} />
              ))}
            </CardRows>
          </>
        );
      }}
    </FeedContent>
  );
}

function Detail({ place, outlook }: PlaceWeather) {
  const waters = uncoveredWaters(place);
  return (
    <FeedContent subject="Storm reports" query={useStorms()}>
      {({ storms, credit }) => (
        <>
          {waters && <Notice tone="warning" message={gapSentence(waters)} />}
          {storms.length === 0 && (
            <EmptyState
              icon={HurricaneIcon}
              title="No active storms"
              message="When one forms, its track and how near it should come will be here."
            />
          )}
          {stormsFrom(storms, place).map((nearness) => (
            <Card key={nearness.storm.id}>
              <StormMap storm={nearness.storm} height={240} />
              <CardRows>
                <NearnessRow nearness={nearness} outlook={outlook} />
              </CardRows>
            </Card>
          ))}
          <Text variant="caption" align="center">
            Source: {credit}, for {COVERED_OCEANS}.
          </Text>
        </>
      )}
    </FeedContent>
  );
}

export const tropicalCard: CardDefinition = {
  title: 'Tropical',
  icon: HurricaneIcon,
  heights: { compact: 150, standard: 200, expanded: 390 },
  Body,
  detail: { View: Detail },
};
