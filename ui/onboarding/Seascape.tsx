import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CONDITIONS } from '@/core/forecast/conditions';
import { radius } from '@/theme/metrics';
import { skyWashes } from '@/theme/sky';
import { Bird } from '@/ui/glyphs/Mark';
import { WeatherGlyph } from '@/ui/glyphs/WeatherGlyph';
import { useTheme } from '@/ui/primitives/theme';

const SKIES = {
  fair: { above: 'fair', horizon: 'sunny', condition: CONDITIONS.mostlyClear },
  stormy: { above: 'night', horizon: 'wet', condition: CONDITIONS.thunderstorm },
} as const;

const SWELLS = [
  { path: 'M0 26C50 6 90 6 140 24s100 16 140 0 80-14 120 2V100H0z', opacity: 0.25 },
  { path: 'M0 44c40 14 90 14 130-2s90-14 140 4 90 12 130-4V100H0z', opacity: 0.45 },
  { path: 'M0 70c60-18 100-14 150 2s100 10 140-4 70-12 110 0V100H0z', opacity: 1 },
];

/** A petrel over the sea. It takes whatever height the words leave. */
export function Seascape({ sky }: { sky: keyof typeof SKIES }) {
  const { palette, scheme } = useTheme();
  const [side, setSide] = useState(0);
  const { above, horizon, condition } = SKIES[sky];
  return (
    <View
      aria-hidden
      style={styles.scene}
      onLayout={({ nativeEvent: { layout } }) => setSide(Math.min(layout.width, layout.height * 1.2))}
    >
      <LinearGradient
        colors={[skyWashes[scheme][above], skyWashes[scheme][horizon]]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.weather}>
        <WeatherGlyph condCode={condition.code} isDay={scheme === 'light'} size={side * 0.38} />
      </View>
      <View style={styles.bird}>
        <Bird size={side * 0.5} />
      </View>
      <Svg width="100%" height="28%" viewBox="0 0 400 100" preserveAspectRatio="none" style={styles.sea}>
        {SWELLS.map(({ path, opacity }) => (
          <Path
            key={path}
            d={path}
            opacity={opacity}
            fill={opacity < 1 ? palette.accentFrom : palette.accentTo}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, minHeight: 100, borderRadius: radius.card, overflow: 'hidden' },
  bird: { position: 'absolute', left: '12%', bottom: '24%' },
  weather: { position: 'absolute', right: '8%', top: '7%' },
  sea: { position: 'absolute', bottom: -1 },
});
