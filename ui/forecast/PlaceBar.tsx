import { router } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StyleSheet, View } from 'react-native';
import type { Place } from '@/core/places/place';
import { useApp } from '@/state/app';
import { selectPlace, usePlaces } from '@/state/places';
import { space } from '@/theme/metrics';
import { Button, IconButton } from '@/ui/primitives/Button';
import type { IconShape } from '@/ui/primitives/Icon';
import { useIsWide } from '@/ui/primitives/layout';
import { Text } from '@/ui/primitives/Text';
import { usePlaceCaption } from './place-caption';
import { PlaceDots } from './PlaceDots';

/** A longer name is set smaller, so that the bar stays low. */
const LONG_NAME = 16;

function TurnButton({ to, ...face }: { to: Place | undefined; label: string; icon: IconShape }) {
  const app = useApp();
  return <IconButton disabled={!to} onPress={() => to && selectPlace(app, to.id)} {...face} />;
}

/** Stays above a place's forecast: its name, where it stands among the places, and Edit. */
export function PlaceBar({ place }: { place: Place }) {
  const places = usePlaces();
  const index = places.findIndex(({ id }) => id === place.id);
  const caption = usePlaceCaption(place);
  const hasTurnButtons = useIsWide() && places.length > 1;
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <Text
          variant={place.name.length > LONG_NAME ? 'value' : 'title'}
          role="heading"
          maxScale={1.2}
          numberOfLines={2}
        >
          {place.name}
        </Text>
        <View style={styles.caption}>
          <PlaceDots places={places} index={index} />
          <Text variant="small" tone="muted" maxScale={1.3} numberOfLines={2} style={styles.words}>
            {caption}
          </Text>
        </View>
      </View>
      {hasTurnButtons && (
        <>
          <TurnButton label="Previous place" icon={CaretLeftIcon} to={places[index - 1]} />
          <TurnButton label="Next place" icon={CaretRightIcon} to={places[index + 1]} />
        </>
      )}
      <Button small kind="quiet" label="Edit" onPress={() => router.push('/edit')} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  words: { flex: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
