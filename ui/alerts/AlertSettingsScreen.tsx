import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { useState } from 'react';
import type { Place } from '@/core/places/place';
import { copyPrefsToAllPlaces, setMuted, useMutedEvents } from '@/state/alert-settings';
import { useApp } from '@/state/app';
import { useActivePlace, usePlaces } from '@/state/places';
import { Button } from '@/ui/primitives/Button';
import { ChoicePills } from '@/ui/primitives/ChoicePills';
import { Row, RowGroup } from '@/ui/primitives/Row';
import { Screen } from '@/ui/primitives/Screen';
import { EmptyState } from '@/ui/primitives/States';
import { showToast } from '@/ui/primitives/toast';
import { NotificationConsentRow } from './AlertSettingsRows';
import { LastCheckedRow, TestNotificationRow } from './DeliveryRows';
import { PlacePrefs } from './PlacePrefs';
import { PushTrouble } from './PushTrouble';

const pillOf = ({ id, name, isCurrentLocation }: Place) => ({
  value: id,
  label: name,
  ...(isCurrentLocation && { icon: NavigationArrowIcon, spoken: `Current location, ${name}` }),
});

function MutedAlerts() {
  const app = useApp();
  const muted = useMutedEvents();
  if (muted.length === 0) return null;
  return (
    <RowGroup title="Muted everywhere" footer="One that the agency rates extreme still notifies.">
      {muted.map((event) => (
        <Row
          key={event}
          title={event}
          value="Unmute"
          aria-label={`Unmute ${event}`}
          trailing={false}
          onPress={() => setMuted(app, event, false)}
        />
      ))}
    </RowGroup>
  );
}

export function AlertSettingsScreen() {
  const app = useApp();
  const places = usePlaces();
  const active = useActivePlace();
  const [chosenId, choose] = useState<string>();
  const place = places.find(({ id }) => id === chosenId) ?? active;

  function applyEverywhere({ id, name }: Place) {
    const undo = copyPrefsToAllPlaces(app, id);
    showToast(`Every place now notifies as ${name} does.`, { action: { label: 'Undo', onPress: undo } });
  }

  return (
    <Screen title="Alerts">
      <PushTrouble />
      <RowGroup>
        <NotificationConsentRow />
      </RowGroup>
      {place ? (
        <>
          {places.length > 1 && (
            <ChoicePills<string>
              label="Place"
              layout="scroll"
              options={places.map(pillOf)}
              value={place.id}
              onChange={choose}
            />
          )}
          <PlacePrefs place={place} />
          {places.length > 1 && (
            <Button
              kind="secondary"
              label="Use these for all places"
              onPress={() => applyEverywhere(place)}
            />
          )}
          <MutedAlerts />
          <RowGroup
            title="Delivery"
            footer={
              place.isCurrentLocation ? 'Your current location is where you last opened Petrel.' : undefined
            }
          >
            <LastCheckedRow place={place} />
            <TestNotificationRow />
          </RowGroup>
        </>
      ) : (
        <EmptyState
          icon={MapPinIcon}
          title="No places yet"
          message="Add a place to choose what it warns you about."
        >
          <Button label="Find a place" onPress={() => router.dismissTo('/search')} />
        </EmptyState>
      )}
    </Screen>
  );
}
