import { useScrollToTop } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '@/ui/primitives/theme';
import { watchPull } from './browser-pull';
import type { RefreshScrollProps } from './refresh-scroll-props';

const SPINNER_ROOM = 48;
/** The page follows the finger at this share of its pace. */
const RESISTANCE = 0.5;

/** React Native's RefreshControl does nothing in a browser. */
export function RefreshScroll({ refreshing, onRefresh, contentStyle, children }: RefreshScrollProps) {
  const { palette } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const [pulled, setPulled] = useState(0);
  useScrollToTop(scroller);

  const release = useEffectEvent((distance: number) => {
    setPulled(0);
    if (distance * RESISTANCE >= SPINNER_ROOM && !refreshing) onRefresh();
  });
  useEffect(
    () => watchPull(scroller.current?.getScrollableNode(), setPulled, (distance) => release(distance)),
    [],
  );

  const height = refreshing ? SPINNER_ROOM : Math.min(pulled * RESISTANCE, 2 * SPINNER_ROOM);
  return (
    <ScrollView ref={scroller} tabIndex={0}>
      {height > 0 && (
        <View style={[styles.spinner, { height, opacity: height / SPINNER_ROOM }]}>
          <ActivityIndicator
            aria-label={refreshing ? 'Refreshing' : 'Pull to refresh'}
            color={palette.accent}
          />
        </View>
      )}
      <View style={contentStyle}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ spinner: { justifyContent: 'center', overflow: 'hidden' } });
