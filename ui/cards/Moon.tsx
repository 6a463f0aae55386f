import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { litMoonPath, nextMoonSentence } from '@/core/cards/sun';
import type { Sky } from '@/core/forecast/snapshot';
import { space } from '@/theme/metrics';
import { palettes } from '@/theme/palette';
import { glyphColors } from '@/theme/sky';
import { Text } from '@/ui/primitives/Text';
import { spokenAs } from './spoken';

// The moon is pale on dark by day too: in reverse, a crescent would read as gibbous.
const [, LIT] = glyphColors.dark.shaded.moon;
const UNLIT = palettes.dark.faint;
const SEAS = [
  { cx: -7, cy: -7, r: 5.5 },
  { cx: 5, cy: -9, r: 3.5 },
  { cx: 9, cy: 0, r: 4 },
  { cx: -9, cy: 6, r: 3 },
  { cx: 1, cy: 11, r: 2 },
];

export function MoonDisc({ day, size }: { day: Sky; size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-21 -21 42 42">
      <Circle r={21} fill={UNLIT} />
      <Circle r={19.5} fill={LIT} opacity={0.1} />
      <Path d={litMoonPath(day, 19.5)} fill={LIT} />
      <G fill={palettes.dark.page} opacity={0.13}>
        {SEAS.map((sea) => (
          <Circle key={sea.cx} {...sea} />
        ))}
      </G>
    </Svg>
  );
}

export function MoonSummary({ day }: { day: Sky }) {
  const sentence = `${day.moonIllum}% lit. ${nextMoonSentence(day)}`;
  return (
    <View style={styles.row} {...spokenAs(day.moonPhase, sentence)}>
      <MoonDisc day={day} size={44} />
      <View style={styles.words}>
        <Text variant="heading">{day.moonPhase}</Text>
        <Text variant="small" tone="muted">
          {sentence}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
