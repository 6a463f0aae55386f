import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bounds } from '@/core/basemap/view';
import { radius } from '@/theme/metrics';
import { BaseMap } from './base/BaseMap';
import { CornerCredit } from './base/CornerCredit';

interface MiniMapProps {
  bounds: Bounds;
  /** What a screen reader says of the picture. */
  label: string;
  height?: number;
  /** `MapShapes` and `MapMarker`s. */
  children: ReactNode;
}

/** A still map for a detail screen, fitted to some bounds. A finger on it scrolls the page. */
export function MiniMap({ bounds, label, height = 260, children }: MiniMapProps) {
  return (
    <View style={[styles.frame, { height }]}>
      <BaseMap key={bounds.join()} initialCamera={{ bounds }} label={label}>
        {children}
      </BaseMap>
      <CornerCredit />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: 'hidden', pointerEvents: 'none' },
});
