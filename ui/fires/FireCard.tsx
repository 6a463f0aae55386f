import { CloudFogIcon } from 'phosphor-react-native/src/icons/CloudFog';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import type { Outlook } from '@/core/cards/outlook';
import { NEARBY_FIRES_KM, type NearbyFires } from '@/core/fires/fire';
import { isWildfire, mostNotable } from '@/core/fires/notable';
import { smokeNote } from '@/core/fires/smoke-words';
import { EVACUATION_ADVICE, fireTitle } from '@/core/fires/words';
import { DASH, formatQuantity } from '@/core/format/quantity';
import { useNearbyFires } from '@/state/fires';
import { useTrackedItems } from '@/state/tracking';
import type { CardDefinition, CardProps, PlaceWeather } from '@/ui/cards/definition';
import { Tile } from '@/ui/cards/Summary';
import { Card, CardLabel } from '@/ui/primitives/Card';
import { RowGroup } from '@/ui/primitives/Row';
import { Text } from '@/ui/primitives/Text';
import { CardRows, FeedContent } from '@/ui/tracking/FeedContent';
import { NearbyFireRow, NoFiresRow } from './FireRow';
import { Smoke, smokeAhead } from './Smoke';

const MOST_ROWS = { standard: 2, expanded: 5 };

const isNear = ({ distanceKm }: { distanceKm: number }) => distanceKm <= NEARBY_FIRES_KM;

function Compact({ outlook, nearby: { fires, covered } }: { outlook: Outlook; nearby: NearbyFires }) {
  const note = smokeNote(outlook, smokeAhead(outlook));
  const nearest = fires.filter(isNear).find(isWildfire);
  const distance = formatQuantity('distance', nearest?.distanceKm ?? NEARBY_FIRES_KM, outlook.units);
  if (nearest) return <Tile value={distance} caption={fireTitle(nearest)} note={note} />;
  if (covered) return <Tile value="None" caption={`Listed within ${distance.text}`} note={note} />;
  return <Tile value={DASH} caption="US fires only" note={note} />;
}

function FireRows({ nearby: { fires, covered }, room }: { nearby: NearbyFires; room: number }) {
  const trackedIds = useTrackedItems().map(({ id }) => id);
  return (
    <>
      {!(covered && fires.some(isNear)) && <NoFiresRow covered={covered} />}
      {mostNotable(fires, trackedIds, room).map((fire) => (
        <NearbyFireRow key={fire.id} fire={fire} />
      ))}
    </>
  );
}

function Body({ place, outlook, level }: CardProps) {
  const query = useNearbyFires(place);
  return (
    <>
      {level !== 'compact' && (
        <Smoke outlook={outlook} overhead={query.data?.smokeOverhead} full={level === 'expanded'} />
      )}
      <FeedContent subject="Fire reports" query={query} compact={level === 'compact'}>
        {(nearby) =>
          level === 'compact' ? (
            <Compact outlook={outlook} nearby={nearby} />
          ) : (
            <CardRows>
              <FireRows nearby={nearby} room={MOST_ROWS[level]} />
            </CardRows>
          )
        }
      </FeedContent>
    </>
  );
}

function Detail({ place, outlook }: PlaceWeather) {
  const query = useNearbyFires(place);
  return (
    <>
      <Card>
        <CardLabel icon={CloudFogIcon} title="Smoke near the ground" />
        <Smoke full outlook={outlook} overhead={query.data?.smokeOverhead} />
        <Text variant="caption">From NOAA’s models, which miss a fire until satellites have seen it.</Text>
      </Card>
      <FeedContent subject="Fire reports" query={query}>
        {(nearby) => (
          <RowGroup
            title="Nearby and tracked fires"
            footer={`${EVACUATION_ADVICE} Source: ${nearby.credit}.`}
          >
            <FireRows nearby={nearby} room={Infinity} />
          </RowGroup>
        )}
      </FeedContent>
    </>
  );
}

export const fireCard: CardDefinition = {
  title: 'Fire & Smoke',
  shortTitle: 'Fire',
  icon: FireIcon,
  heights: { compact: 150, standard: 280, expanded: 540 },
  Body,
  detail: { View: Detail },
};
