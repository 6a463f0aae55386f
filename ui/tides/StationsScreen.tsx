import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState } from 'react';
import { formatQuantity } from '@/core/format/quantity';
import type { Place } from '@/core/places/place';
import { LONGEST_SEARCH } from '@/core/search';
import type { FoundStation } from '@/core/tides/station';
import { useApp } from '@/state/app';
import { useUnits } from '@/state/layout';
import { chooseStation, useStations, useStationSearch } from '@/state/tides';
import { NotFoundScreen } from '@/ui/chrome/NotFoundScreen';
import { useDelayed } from '@/ui/primitives/delayed';
import { ChoiceRow, RowGroup } from '@/ui/primitives/Row';
import { goBack, Screen } from '@/ui/primitives/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/ui/primitives/States';
import { TextField } from '@/ui/primitives/TextField';
import { useLinkedPlace } from './links';

const TYPING_PAUSE_MS = 200;

function Picker({ place }: { place: Place }) {
  const app = useApp();
  const units = useUnits();
  const [text, setText] = useState('');
  const typed = useDelayed(text.trim(), TYPING_PAUSE_MS);
  const { nearby, station: current } = useStations(place);
  const found = useStationSearch(typed, place);
  const { data, isError, refetch } = typed ? found : nearby;

  const describe = ({ distanceKm, region, country }: FoundStation) =>
    [formatQuantity('distance', distanceKm, units).text, region, country !== place.country && country]
      .filter(Boolean)
      .join(' · ');

  return (
    <Screen
      title="Tide station"
      subtitle={`For ${place.name}`}
      pinned={
        <TextField
          hideLabel
          label="Search stations by name"
          placeholder="Station name"
          icon={MagnifyingGlassIcon}
          value={text}
          onChangeText={setText}
          maxLength={LONGEST_SEARCH}
          autoCorrect={false}
          enterKeyHint="search"
        />
      }
    >
      {!data && isError && <ErrorState title="Stations couldn’t be loaded" onRetry={refetch} />}
      {!data && !isError && <LoadingState label="Finding stations" />}
      {data?.stations.length === 0 && (
        <EmptyState
          icon={MagnifyingGlassIcon}
          title={typed ? 'No station by that name' : 'No station nearby'}
          message="Search for a harbor, a bay or a coastal town."
        />
      )}
      {data && data.stations.length > 0 && (
        <RowGroup title={typed ? 'Stations' : 'Nearest'}>
          {data.stations.map((station) => (
            <ChoiceRow
              key={station.id}
              title={station.name}
              detail={describe(station)}
              selected={station.id === current?.id}
              onPress={() => {
                chooseStation(app, place, station);
                goBack();
              }}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}

export function StationsScreen() {
  const place = useLinkedPlace();
  return place ? <Picker place={place} /> : <NotFoundScreen />;
}
