import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_MS, radius } from '@/theme/metrics';
import { haptics } from './haptics';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

const KNOB = 24;
const TRAVEL = 20;
const INSET = 3;

/** The picture of a switch, for a control that takes the press itself. */
export function ToggleTrack({ value }: { value: boolean }) {
  const { palette } = useTheme();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRAVEL : 0, { duration: MOTION_MS }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: value ? palette.accentFrom : palette.faint }]}>
      <Animated.View style={[styles.knob, { backgroundColor: palette.onAccent }, slide]} />
    </View>
  );
}

export interface Toggling {
  value: boolean;
  onChange(value: boolean): void;
}

/** What makes a Touchable a switch. */
export const switchBehaviour = ({ value, onChange }: Toggling) => ({
  role: 'switch' as const,
  'aria-checked': value,
  onPress() {
    haptics.tick();
    onChange(!value);
  },
});

export function Toggle({ label, disabled, ...toggling }: Toggling & { label: string; disabled?: boolean }) {
  return (
    <Touchable aria-label={label} disabled={disabled} style={styles.target} {...switchBehaviour(toggling)}>
      <ToggleTrack value={toggling.value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: KNOB + TRAVEL + 2 * INSET, padding: INSET, borderRadius: radius.pill },
  knob: { width: KNOB, height: KNOB, borderRadius: radius.pill },
});
