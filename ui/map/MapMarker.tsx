import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '@/theme/metrics';
import { useMapContext, type MarkerProps } from './engine/engine';

interface Props extends MarkerProps {
  /** What a screen reader says. Without it the marker is passed over. */
  label?: string;
}

/** A view pinned to a position on the map around it. For more than a few dozen, use `MapShapes`. */
export function MapMarker({ label, children, ...marker }: Props) {
  const { engine } = useMapContext();
  const { onPress, anchor } = marker;
  // The map takes a finger's press itself; keyboards and screen readers reach the view.
  const button = onPress && {
    role: 'button' as const,
    onAccessibilityTap: onPress,
    style: [styles.target, anchor === 'bottom' && styles.standing],
  };
  return (
    <engine.Marker {...marker}>
      <View accessible role="img" aria-label={label} aria-hidden={!label} style={styles.picture} {...button}>
        {children}
      </View>
    </engine.Marker>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  standing: { justifyContent: 'flex-end' },
});
