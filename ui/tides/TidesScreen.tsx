import { AnchorSimpleIcon } from 'phosphor-react-native/src/icons/AnchorSimple';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';
import { useState } from 'react';
import { formatQuantity } from '@/core/format/quantity';
import { kmBetween } from '@/core/geo';
import type { Place } from '@/core/places/place';
import { noStationSentence } from '@/core/tides/words';
import { useUnits } from '@/state/layout';
import { useCanUse } from '@/state/premium';
import { useStations, useTides, type Tides } from '@/state/tides';
import { NotFoundScreen } from '@/ui/chrome/NotFoundScreen';
import { Button } from '@/ui/primitives/Button';
import { Card, CardLabel } from '@/ui/primitives/Card';
import { Lock } from '@/ui/primitives/Lock';
import { ChoicePills } from '@/ui/primitives/ChoicePills';
import { Row, RowGroup } from '@/ui/primitives/Row';
import { Screen } from '@/ui/primitives/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/ui/primitives/States';
import { Text } from '@/ui/primitives/Text';
import { openStations, useLinkedPlace } from './links';
import { SunAndMoon } from './SunAndMoon';
import { TideChart } from './TideChart';
import { TideNotes } from './TideNotes';
import { TodayTable, WaterNow } from './TideToday';
import { TideWeek } from './TideWeek';

function Predictions({ tides }: { tides: Tides }) {
  const [range, setRange] = useState<'today' | 'week'>('today');
  const hasWeek = useCanUse('tide-week');
  return (
    <>
      <ChoicePills<typeof range>
        label="Days shown"
        layout="fill"
        value={range}
        onChange={setRange}
        options={[
          { value: 'today', label: 'Today' },
          { value: 'week', label: '7 days', locked: !hasWeek },
        ]}
      />
      {range === 'today' && (
        <Card>
          <CardLabel icon={WavesIcon} title="Now" />
          <WaterNow tides={tides} />
          <TideChart tides={tides} day={tides.today} label="Today’s tide height" height={210} />
          <TodayTable tides={tides} />
          <SunAndMoon day={tides.today} station={tides.station} />
        </Card>
      )}
      {range === 'week' && hasWeek && <TideWeek tides={tides} />}
      {range === 'week' && !hasWeek && (
        <Card>
          <CardLabel icon={CalendarBlankIcon} title="A week of tides" />
          <Lock feature="tide-week" />
        </Card>
      )}
      <TideNotes table={tides} />
    </>
  );
}

function PlaceTides({ place }: { place: Place }) {
  const units = useUnits();
  const { station } = useStations(place);
  const state = useTides(place);
  return (
    <Screen title="Tides" subtitle={place.name}>
      {station && (
        <RowGroup>
          <Row
            icon={AnchorSimpleIcon}
            title={station.name}
            detail={`${formatQuantity('distance', kmBetween(place, station), units).text} from ${place.name}`}
            aria-label={`Change station: ${station.name}`}
            trailing={
              <Text variant="small" weight="bold" tone="accent" maxScale={1.3}>
                Change
              </Text>
            }
            onPress={() => openStations(place)}
          />
        </RowGroup>
      )}
      {state.status === 'ready' && <Predictions tides={state.tides} />}
      {state.status === 'loading' && <LoadingState label="Loading the tides" />}
      {state.status === 'failed' && <ErrorState title="Tides couldn’t be loaded" onRetry={state.retry} />}
      {state.status === 'no-station' && (
        <EmptyState
          icon={WavesIcon}
          title="No tide station"
          message={`${noStationSentence(units)}. You can still pick any station for ${place.name}.`}
        >
          <Button label="Find a station" onPress={() => openStations(place)} />
        </EmptyState>
      )}
    </Screen>
  );
}

export function TidesScreen() {
  const place = useLinkedPlace();
  return place ? <PlaceTides place={place} /> : <NotFoundScreen />;
}
