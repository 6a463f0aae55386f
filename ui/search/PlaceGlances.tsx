import { useIsFocused } from 'expo-router';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/state/connection';
import { useGlances } from '@/state/glances';
import { useLocation } from '@/state/location';
import { usePlaces } from '@/state/places';
import { CARD_PADDING, space } from '@/theme/metrics';
import { DataSetBadge } from '@/ui/chrome/DataSetBadge';
import { useIsPainted } from '@/ui/primitives/first-paint';
import { Notice } from '@/ui/primitives/Notice';
import { EmptyState } from '@/ui/primitives/States';
import { Text } from '@/ui/primitives/Text';
import { GlanceCard } from './GlanceCard';
import { LocationOffer } from './LocationOffer';

const PLACES_IN_SIGHT = 7;

export function PlaceGlances() {
  const places = usePlaces();
  const { glanceOf, isError, isFetching } = useGlances(places, useIsFocused());
  const { permission } = useLocation();
  const drawn = useIsPainted() ? places : places.slice(0, PLACES_IN_SIGHT);
  const isOffline = !useOnline() || isError;
  return (
    <>
      {places.length === 0 ? (
        <View>
          <EmptyState
            icon={MapPinIcon}
            title="Add a place"
            message="Type a town, a US ZIP code or coordinates above."
          />
        </View>
      ) : (
        <View style={styles.list}>
          <View style={styles.heading}>
            <Text variant="label" role="heading" aria-level={2}>
              Your places
            </Text>
            <DataSetBadge />
          </View>
          {isOffline && (
            <Notice
              tone="neutral"
              icon={CloudSlashIcon}
              message="Offline. This is saved weather, and new alerts cannot be checked."
            />
          )}
          {drawn.map((place) => (
            <GlanceCard key={place.id} place={place} glance={glanceOf(place)} isLoading={isFetching} />
          ))}
        </View>
      )}
      {(permission === 'unasked' || !places.some((place) => place.isCurrentLocation)) && <LocationOffer />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingLeft: CARD_PADDING,
    paddingTop: space.xs,
  },
});
