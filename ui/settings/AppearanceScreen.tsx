import { StyleSheet, View } from 'react-native';
import { useApp } from '@/state/app';
import { APPEARANCES, setAppearance, useAppearance, type Appearance } from '@/state/settings';
import { radius } from '@/theme/metrics';
import { palettes } from '@/theme/palette';
import { ChoiceRow, RowGroup } from '@/ui/primitives/Row';
import { Screen } from '@/ui/primitives/Screen';
import { useTheme } from '@/ui/primitives/theme';

export const APPEARANCE_NAMES: Record<Appearance, string> = {
  system: 'Automatic',
  light: 'Light',
  dark: 'Dark',
};

/** A page and two cards in miniature. Automatic is half of each. */
function Swatch({ appearance }: { appearance: Appearance }) {
  const shown = appearance === 'system' ? [palettes.light, palettes.dark] : [palettes[appearance]];
  return (
    <View style={[styles.swatch, { borderColor: useTheme().palette.hairline }]}>
      {shown.map(({ page, chrome, accent }) => (
        <View key={page} style={[styles.page, { backgroundColor: page }]}>
          <View style={[styles.card, { backgroundColor: accent }]} />
          <View style={[styles.card, styles.tallCard, { backgroundColor: chrome }]} />
        </View>
      ))}
    </View>
  );
}

export function AppearanceScreen() {
  const app = useApp();
  const chosen = useAppearance();
  return (
    <Screen title="Appearance">
      <View role="radiogroup" aria-label="Appearance">
        <RowGroup footer="Automatic follows your device’s light or dark setting. Text size and motion always follow the device.">
          {APPEARANCES.map((appearance) => (
            <ChoiceRow
              key={appearance}
              title={APPEARANCE_NAMES[appearance]}
              leading={<Swatch appearance={appearance} />}
              selected={appearance === chosen}
              onPress={() => setAppearance(app, appearance)}
            />
          ))}
        </RowGroup>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexDirection: 'row',
    width: 48,
    height: 48,
    borderRadius: radius.field,
    borderWidth: 1,
    overflow: 'hidden',
  },
  page: { flex: 1, gap: 3, paddingHorizontal: 6, paddingVertical: 8 },
  card: { flex: 1, borderRadius: 3 },
  tallCard: { flex: 3 },
});
