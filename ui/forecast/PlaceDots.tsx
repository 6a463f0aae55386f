import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { StyleSheet, View } from 'react-native';
import { clamp } from '@/core/numbers';
import type { Place } from '@/core/places/place';
import { radius } from '@/theme/metrics';
import { useTheme } from '@/ui/primitives/theme';

const MOST_DOTS = 5;

/** A dot for each nearby page and an arrow for the current location. A small dot means more lie beyond. */
export function PlaceDots({ places, index }: { places: Place[]; index: number }) {
  const { palette } = useTheme();
  if (places.length === 1 && !places[0]?.isCurrentLocation) return null;

  const first = clamp(index - Math.floor(MOST_DOTS / 2), 0, Math.max(0, places.length - MOST_DOTS));
  const last = first + MOST_DOTS - 1;
  return (
    <View accessible role="img" aria-label={`Place ${index + 1} of ${places.length}`} style={styles.row}>
      {places.map(({ id, isCurrentLocation }, at) => {
        if (at < first || at > last) return null;
        const color = at === index ? palette.accent : palette.outline;
        if (isCurrentLocation)
          return <NavigationArrowIcon key={id} mirrored size={12} weight="fill" color={color} />;
        const leadsOn = (at === first && at > 0) || (at === last && at < places.length - 1);
        return (
          <View
            key={id}
            style={[
              styles.dot,
              at === index && styles.active,
              leadsOn && styles.small,
              { backgroundColor: color },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  active: { width: 16 },
  small: { width: 4, height: 4 },
});
