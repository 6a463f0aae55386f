import { StyleSheet } from 'react-native';
import { mapColors } from '@/theme/map';
import { radius, space } from '@/theme/metrics';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';

/** The credit that OpenStreetMap's licence asks of every map, however small. */
export function CornerCredit() {
  const { land } = mapColors[useTheme().scheme];
  return (
    <Text variant="caption" aria-hidden style={[styles.credit, { backgroundColor: land }]}>
      © OpenStreetMap
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingLeft: 6,
    paddingRight: space.lg,
    borderTopLeftRadius: radius.small,
    fontSize: 9,
    lineHeight: 15,
  },
});
