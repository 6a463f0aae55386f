import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { mapColors } from '@/theme/map';
import { radius } from '@/theme/metrics';
import { useTheme } from '@/ui/primitives/theme';

const PIN_SIZE = 48;

const PULSE = {
  animationName: {
    from: { opacity: 0.55, transform: [{ scale: 0.3 }] },
    to: { opacity: 0, transform: [{ scale: 1 }] },
  },
  animationDuration: '2s',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
} as const;

export function Dot({ size }: { size: number }) {
  const { pin, pinRing } = mapColors[useTheme().scheme];
  const look = {
    width: size,
    height: size,
    borderWidth: size / 6,
    backgroundColor: pin,
    borderColor: pinRing,
  };
  return <View style={[styles.round, look]} />;
}

/** Marks the active place. */
export function PulsingPin() {
  const { pin } = mapColors[useTheme().scheme];
  return (
    <View testID="map-pin" style={styles.pin}>
      {!useReducedMotion() && <Animated.View style={[styles.wave, { backgroundColor: pin }, PULSE]} />}
      <Dot size={17} />
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radius.pill },
  pin: { width: PIN_SIZE, height: PIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  wave: { position: 'absolute', width: PIN_SIZE, height: PIN_SIZE, borderRadius: radius.pill },
});
