import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { capitalize } from '@/core/format/words';
import { MAP_FIELDS } from '@/core/map/layers';
import type { LayerManifest, LegendRamp } from '@/core/map/manifest';
import { SCALES } from '@/core/scales/scales';
import { legendTicks } from '@/core/timeline/legend';
import { unitLabel } from '@/core/units/quantities';
import { useUnits } from '@/state/layout';
import { useMapLayers } from '@/state/map';
import { observedSmokeColors } from '@/theme/hazards';
import { mapColors } from '@/theme/map';
import { radius, space } from '@/theme/metrics';
import { FIELD_OPACITY } from '@/ui/map/field/field-layers';
import { Glass } from '@/ui/primitives/Glass';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';

const STRIP = { width: 10, height: 116, shortHeight: 58 };
/** With less height above the panels, the legend shortens and then gives way. */
const ROOM_FOR = { whole: 340, short: 180, eachKey: 22 };
/** On a narrower screen, keys beside the strip would cover the place. */
const KEYS_BESIDE_FROM = 480;
const MOST_TEXT_SCALE = 1.2;

/** From the top of the strip down. */
function Ramp({ ramp: { stops, stepped }, opacity }: { ramp: LegendRamp; opacity: number }) {
  const colors = stops.map(({ color }) => color).reverse();
  if (!stepped) return <LinearGradient colors={colors as [string, string]} style={{ flex: 1, opacity }} />;
  return colors.map((backgroundColor) => (
    <View key={backgroundColor} style={{ flex: 1, opacity, backgroundColor }} />
  ));
}

function Key({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.key}>
      <View style={styles.swatch}>{children}</View>
      <Text variant="caption" maxScale={MOST_TEXT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

/** The field's colours, upright, with round numbers in the user's units. */
export const Legend = memo(function Legend({
  layer: { id, legend },
  room,
}: {
  layer: LayerManifest;
  room: number;
}) {
  const { scheme, palette, textScale } = useTheme();
  const units = useUnits();
  const { showsPlumes } = useMapLayers();
  const { width } = useWindowDimensions();
  const [main, ...others] = legend.ramps;
  if (!main || room < ROOM_FOR.short) return null;

  const isShort = room < ROOM_FOR.whole;
  const height = isShort ? STRIP.shortHeight : STRIP.height;
  const ticks = legendTicks(main, units).filter((_, index) => !isShort || index % 2 === 0);
  const unit = main.scale === 'aqi' ? 'AQI' : unitLabel(SCALES[main.scale].quantity, units);
  const opacity = FIELD_OPACITY[id];
  const keyCount = others.length + Number(showsPlumes) + 1;
  const keysFitBelow = room >= ROOM_FOR.short + keyCount * ROOM_FOR.eachKey;
  const halfLine = 8.5 * Math.min(textScale, MOST_TEXT_SCALE);
  return (
    <Glass
      accessible
      role="img"
      aria-label={`Legend: ${MAP_FIELDS[id].title}, from ${ticks[0]?.value} to ${ticks[ticks.length - 1]?.value} ${unit}`}
      style={[styles.legend, !keysFitBelow && styles.sideBySide]}
    >
      <View>
        <Text variant="caption" weight="bold" tone="heading" maxScale={MOST_TEXT_SCALE}>
          {unit}
        </Text>
        <View style={styles.scale}>
          <View style={[styles.strip, { height, backgroundColor: mapColors[scheme].land }]}>
            <Ramp ramp={main} opacity={opacity} />
          </View>
          {ticks.map(({ share, value }) => (
            <Text
              key={value}
              variant="caption"
              tabular
              maxScale={MOST_TEXT_SCALE}
              style={[styles.tick, { bottom: share * height - halfLine }]}
            >
              {value}
            </Text>
          ))}
        </View>
      </View>
      <View style={!keysFitBelow && width < KEYS_BESIDE_FROM && styles.absent}>
        {others.map((ramp) => (
          <Key key={ramp.scale} label={capitalize(ramp.scale)}>
            <Ramp ramp={ramp} opacity={opacity} />
          </Key>
        ))}
        {showsPlumes && (
          <Key label={id === 'smoke' ? 'Observed' : 'Smoke'}>
            <View style={[styles.plume, { borderColor: observedSmokeColors[scheme] }]} />
          </Key>
        )}
        <Key label={legend.hatched.label}>
          <Svg width={STRIP.width} height={STRIP.width}>
            <Path d="M0 4L4 0M0 10L10 0M6 10L10 6" stroke={palette.outline} strokeWidth={1.2} />
          </Svg>
        </Key>
      </View>
    </Glass>
  );
});

const styles = StyleSheet.create({
  legend: { paddingHorizontal: 9, paddingVertical: 7, borderRadius: radius.field, pointerEvents: 'none' },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end' },
  absent: { display: 'none' },
  scale: { minWidth: 52, marginTop: space.sm, marginBottom: 10 },
  strip: { width: STRIP.width, borderRadius: STRIP.width / 2, overflow: 'hidden' },
  tick: { position: 'absolute', left: STRIP.width + 6 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  plume: { flex: 1, borderRadius: 3, borderWidth: 1, borderStyle: 'dashed' },
  swatch: { width: STRIP.width, height: STRIP.width, borderRadius: 3, overflow: 'hidden' },
});
