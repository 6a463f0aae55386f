import { StyleSheet, View, type ViewProps } from 'react-native';
import { scaleBar } from '@/core/basemap/scale-bar';
import { kmPerPoint, type MapViewport } from '@/core/basemap/view';
import { useUnits } from '@/state/layout';
import { mapColors } from '@/theme/map';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';

const MOST_POINTS = 90;

export function DistanceScale({ viewport, style }: Pick<ViewProps, 'style'> & { viewport: MapViewport }) {
  const { city, halo } = mapColors[useTheme().scheme];
  const { label, points } = scaleBar(kmPerPoint(viewport), MOST_POINTS, useUnits());
  return (
    <View aria-hidden style={[styles.scale, style]}>
      <Text weight="bold" style={[styles.label, { color: city, textShadowColor: halo }]}>
        {label}
      </Text>
      <View style={[styles.bar, { width: points, borderColor: city }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', pointerEvents: 'none' },
  label: { marginLeft: 5, marginBottom: -4, fontSize: 11, lineHeight: 15, textShadowRadius: 3 },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
