import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '@/core/format/time';
import type { WidgetView } from '@/core/widgets/payload';
import { useApp } from '@/state/app';
import { useUnits } from '@/state/layout';
import { useNow } from '@/state/now';
import { palettes } from '@/theme/palette';
import { useTheme } from '@/ui/primitives/theme';
import { Fixed } from './Fixed';

const linesOf = (view: WidgetView) =>
  view.shows === 'weather'
    ? [
        `${view.temperature} ${view.place}`,
        view.precipitation,
        view.alert || view.note || `H ${view.high}  L ${view.low}`,
      ]
    : [view.title, view.detail];

/** The rectangular and the circular widget, under a Lock Screen's clock. */
export function LockPreview({ view }: { view: WidgetView }) {
  const { palette } = useTheme();
  const [clock] = formatTime(useNow(), useApp().services.system.region().timeZone, useUnits()).split(' ');
  const [title, ...rest] = linesOf(view);
  return (
    <LinearGradient colors={[palette.bannerFrom, palette.bannerTo]} style={styles.screen}>
      <Fixed size={52} weight="bold" tone="onBannerMuted">
        {clock}
      </Fixed>
      <View style={styles.widgets}>
        <View style={styles.rectangle}>
          <Fixed size={16} weight="bold" tone="onBanner">
            {title}
          </Fixed>
          {rest.map((line) => (
            <Fixed key={line} size={13.5} tone="onBannerMuted">
              {line}
            </Fixed>
          ))}
        </View>
        <View style={styles.circle}>
          <Fixed size={view.shows === 'weather' ? 20 : 12} weight="bold" tone="onBanner">
            {view.shows === 'weather' ? view.temperature : 'Petrel'}
          </Fixed>
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { width: 338, maxWidth: '100%', alignItems: 'center', gap: 4, padding: 16, borderRadius: 22 },
  widgets: { flexDirection: 'row', alignItems: 'center', gap: 16, maxWidth: '100%' },
  rectangle: { flexShrink: 1 },
  circle: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 30,
    backgroundColor: palettes.dark.hairline,
  },
});
