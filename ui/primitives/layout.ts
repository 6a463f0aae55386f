import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { space, WIDE_FROM } from '@/theme/metrics';

export const TAB_BAR = { height: 66, sideWidth: 84, margin: space.md } as const;

/** True for the screens that the tab bar floats over. */
export const UnderTabBar = createContext(false);

/** Two columns of cards, and the tab bar at the side. */
export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;

/** How far content must stay from each edge to clear the system's bars and, in a tab, the tab bar. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  if (!use(UnderTabBar)) return insets;
  return isWide
    ? { ...insets, left: insets.left + TAB_BAR.margin + TAB_BAR.sideWidth }
    : { ...insets, bottom: Math.max(insets.bottom, TAB_BAR.margin) + TAB_BAR.height };
}
