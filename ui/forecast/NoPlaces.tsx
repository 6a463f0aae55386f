import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useLocation } from '@/state/location';
import { Button } from '@/ui/primitives/Button';
import { Screen } from '@/ui/primitives/Screen';
import { EmptyState, LoadingState } from '@/ui/primitives/States';
import { LocationOffer } from '@/ui/search/LocationOffer';

export function NoPlaces() {
  const { permission, fix } = useLocation();
  const isSeeking = fix === 'seeking' && (permission === null || permission === 'granted');
  return (
    <Screen title="Forecast">
      {isSeeking ? (
        <LoadingState label="Finding your location" />
      ) : (
        <>
          <EmptyState
            icon={MapPinIcon}
            title="No places yet"
            message="Add a place to see its forecast and alerts."
          >
            <Button label="Search for a place" onPress={() => router.navigate('/search')} />
          </EmptyState>
          <LocationOffer />
        </>
      )}
    </Screen>
  );
}
