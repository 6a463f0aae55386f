import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { StyleSheet, View } from 'react-native';
import { GUTTER, radius } from '@/theme/metrics';
import { Glass } from '@/ui/primitives/Glass';
import { haptics } from '@/ui/primitives/haptics';
import { TAB_BAR, useIsWide } from '@/ui/primitives/layout';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { Touchable } from '@/ui/primitives/Touchable';

export const TABS = [
  { route: 'index', label: 'Forecast', Shape: CloudSunIcon },
  { route: 'map', label: 'Map', Shape: MapTrifoldIcon },
  { route: 'search', label: 'Search', Shape: MagnifyingGlassIcon },
  { route: 'settings', label: 'Settings', Shape: GearSixIcon },
] as const;

const PADDING = 5;

/** A capsule that floats above the home bar, or stands at the side of a wide screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { palette } = useTheme();
  const isWide = useIsWide();
  const activeRoute = state.routes[state.index]?.name;
  const bottom = Math.max(insets.bottom, TAB_BAR.margin);
  const berth = isWide ? [styles.side, { left: insets.left + TAB_BAR.margin }] : [styles.bottom, { bottom }];

  function open(route: string, selected: boolean) {
    const target = state.routes.find(({ name }) => name === route)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (selected) return;
    haptics.tick();
    navigation.navigate(route);
  }

  return (
    <View style={[styles.berth, berth]}>
      {!isWide && activeRoute !== 'map' && (
        <LinearGradient
          colors={[`${palette.page}00`, palette.page]}
          locations={[0, 0.6]}
          style={[styles.fade, { bottom: -bottom }]}
        />
      )}
      <Glass role="tablist" style={isWide ? styles.column : styles.row}>
        {TABS.map(({ route, label, Shape }) => {
          const selected = route === activeRoute;
          const tone = selected ? 'accent' : 'body';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              onPress={() => open(route, selected)}
              style={[
                styles.tab,
                isWide ? styles.tabInColumn : styles.tabInRow,
                selected && { backgroundColor: palette.accentWash },
              ]}
            >
              <Shape size={24} color={palette[tone]} weight={selected ? 'fill' : 'regular'} />
              <Text variant="caption" weight="semibold" tone={selected ? 'heading' : 'muted'} maxScale={1.15}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Glass>
    </View>
  );
}

const styles = StyleSheet.create({
  berth: { position: 'absolute', pointerEvents: 'box-none' },
  bottom: { left: GUTTER, right: GUTTER, alignItems: 'center' },
  // A page fades out as it passes behind the capsule.
  fade: { position: 'absolute', top: 0, left: -GUTTER, right: -GUTTER, pointerEvents: 'none' },
  side: { top: 0, bottom: 0, justifyContent: 'center' },
  row: { flexDirection: 'row', width: '100%', maxWidth: 420, height: TAB_BAR.height, padding: PADDING },
  column: { width: TAB_BAR.sideWidth, padding: PADDING },
  tab: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  tabInRow: { flex: 1 },
  tabInColumn: { height: TAB_BAR.sideWidth - 2 * PADDING },
});
