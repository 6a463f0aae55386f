import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/theme/metrics';

/** A storm's or fire's coloured mark. The words beside it say the same. */
export function Disc({ color, large, children }: { color: string; large?: boolean; children: ReactNode }) {
  const size = large ? 60 : 38;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
