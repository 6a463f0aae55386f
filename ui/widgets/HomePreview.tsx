import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { StyleSheet, View } from 'react-native';
import type { WeatherView, WidgetView } from '@/core/widgets/payload';
import { shadows } from '@/theme/palette';
import { WeatherGlyph } from '@/ui/glyphs/WeatherGlyph';
import { Icon } from '@/ui/primitives/Icon';
import { useTheme } from '@/ui/primitives/theme';
import { Fixed } from './Fixed';

const SIDE = 158;
const MEDIUM_WIDTH = 338;

function Now({ view }: { view: WeatherView }) {
  return (
    <View style={styles.now}>
      <View>
        <Fixed size={15} weight="bold" tone="heading">
          {view.place}
        </Fixed>
        <View style={styles.line}>
          <Fixed size={38} variant="reading" style={styles.reading}>
            {view.temperature}
          </Fixed>
          <WeatherGlyph condCode={view.condCode} isDay={view.isDay} size={40} />
        </View>
      </View>
      <View>
        {view.alert ? (
          <Fixed size={12} weight="bold" tone="danger" numberOfLines={2}>
            {view.alert}
          </Fixed>
        ) : (
          <Fixed size={13}>{view.condition}</Fixed>
        )}
        <View style={styles.line}>
          <Fixed size={13} weight="bold" tone="highText">
            H {view.high}
          </Fixed>
          <Fixed size={13} weight="bold" tone="lowText">
            L {view.low}
          </Fixed>
        </View>
        {view.note ? (
          <Fixed size={11} tone="muted">
            {view.note}
          </Fixed>
        ) : null}
      </View>
    </View>
  );
}

function Ahead({ view }: { view: WeatherView }) {
  return (
    <View style={styles.ahead}>
      <Fixed size={13} align="right">
        {view.precipitation}
      </Fixed>
      <View style={styles.hours}>
        {view.hours.map((hour, index) => (
          <View key={index} style={styles.hour}>
            <Fixed size={9.5} tone="muted">
              {hour.label}
            </Fixed>
            <WeatherGlyph condCode={hour.condCode} isDay={hour.isDay} size={26} />
            <Fixed size={13} weight="bold" tone="heading">
              {hour.temperature}
            </Fixed>
            <Fixed size={10} weight="bold" tone="rainText">
              {hour.chance}
            </Fixed>
          </View>
        ))}
      </View>
    </View>
  );
}

export function HomePreview({ view, isMedium }: { view: WidgetView; isMedium: boolean }) {
  const { palette, scheme } = useTheme();
  const surface = {
    width: isMedium ? MEDIUM_WIDTH : SIDE,
    backgroundColor: palette.card,
    boxShadow: shadows[scheme].floating,
  };
  return (
    <View style={[styles.widget, surface]}>
      {view.shows === 'weather' ? (
        <>
          <Now view={view} />
          {isMedium && <Ahead view={view} />}
        </>
      ) : (
        <View style={styles.message}>
          <Icon
            icon={view.shows === 'lock' ? LockSimpleIcon : ArrowClockwiseIcon}
            size={26}
            tone="accent"
            weight="fill"
          />
          <Fixed size={16} weight="bold" tone="heading">
            {view.title}
          </Fixed>
          <Fixed size={12} tone="muted">
            {view.detail}
          </Fixed>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { flexDirection: 'row', height: SIDE, maxWidth: '100%', padding: 13, borderRadius: 22 },
  now: { flex: 3, justifyContent: 'space-between' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  reading: { flexShrink: 0, letterSpacing: -1 },
  ahead: { flex: 5, justifyContent: 'space-between' },
  hours: { flexDirection: 'row' },
  hour: { flex: 1, alignItems: 'center', gap: 2 },
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
});
