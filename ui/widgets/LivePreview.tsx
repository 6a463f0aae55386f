import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { CloudSnowIcon } from 'phosphor-react-native/src/icons/CloudSnow';
import { StyleSheet, View } from 'react-native';
import { TALLEST_BAR, UNKNOWN_BAR, type LiveContent } from '@/core/live/content';
import { palettes } from '@/theme/palette';
import { Text } from '@/ui/primitives/Text';
import { Fixed } from './Fixed';

const colors = palettes.dark;
const barHeight = (bar: number) => (bar === UNKNOWN_BAR ? 0 : 3 + bar * 4);

/** The Lock Screen banner, from the same content as the real one. */
export function LivePreview({ content }: { content: LiveContent }) {
  const [Cloud, wet] = content.kind === 'rain' ? [CloudRainIcon, colors.rain] : [CloudSnowIcon, colors.snow];
  return (
    <View
      accessible
      role="img"
      aria-label={`Live precipitation for ${content.place}: ${content.sentence}`}
      style={styles.banner}
    >
      <View style={styles.place}>
        <Cloud size={19} color={wet} weight="fill" />
        <Fixed size={13} weight="bold" color={colors.muted}>
          {content.place}
        </Fixed>
      </View>
      <Text variant="value" tone="onBanner" maxScale={1.3}>
        {content.sentence}
      </Text>
      <View style={styles.bars}>
        {content.bars.map((bar, minute) => (
          <View
            key={minute}
            style={[styles.bar, { height: barHeight(bar), backgroundColor: bar > 0 ? wet : colors.faint }]}
          />
        ))}
      </View>
      <View style={styles.ticks}>
        {content.ticks.map((tick, index) => (
          <Fixed key={index} size={11.5} color={colors.muted}>
            {tick}
          </Fixed>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    gap: 6,
    padding: 16,
    borderRadius: 24,
    backgroundColor: colors.card,
  },
  place: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, height: barHeight(TALLEST_BAR) },
  bar: { flex: 1, borderRadius: 2 },
  ticks: { flexDirection: 'row', justifyContent: 'space-between' },
});
