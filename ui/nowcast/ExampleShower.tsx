import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MINUTES_AHEAD } from '@/core/precipitation/minutes';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';

const HEIGHT = 40;
const DRY_STUB = 3;
const BARS = Array.from({ length: MINUTES_AHEAD }, (_, minute) => {
  const strength = Math.exp(-(((minute - 38) / 10) ** 2));
  return `M${minute + 0.5} ${HEIGHT}v${-(DRY_STUB + strength * (HEIGHT - DRY_STUB)).toFixed(1)}`;
}).join('');

/** What the Next hour card looks like. It is grey, untimed and labelled, so that nobody takes it for a forecast. */
export function ExampleShower() {
  const { palette } = useTheme();
  return (
    <View accessible role="img" aria-label="An example of the minute bars, not a forecast">
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${MINUTES_AHEAD} ${HEIGHT}`} preserveAspectRatio="none">
        <Path d={BARS} stroke={palette.faint} strokeWidth={0.7} opacity={0.7} />
      </Svg>
      <Text variant="caption" weight="semibold" maxScale={1.4} style={styles.label}>
        Example only
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', left: 0, bottom: 2 * DRY_STUB } });
