import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useTheme } from '@/ui/primitives/theme';
import type { RefreshScrollProps } from './refresh-scroll-props';

export function RefreshScroll({ refreshing, onRefresh, contentStyle, children }: RefreshScrollProps) {
  const { palette } = useTheme();
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  return (
    <ScrollView
      ref={scroller}
      contentContainerStyle={contentStyle}
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={onRefresh}
          tintColor={palette.muted}
          colors={[palette.accent]}
          progressBackgroundColor={palette.card}
        />
      }
    >
      {children}
    </ScrollView>
  );
}
