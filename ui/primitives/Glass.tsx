import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius } from '@/theme/metrics';
import { useTheme } from './theme';

/**
 * Floating chrome, a capsule by default. It is opaque where the system has no glass; the system's own
 * glass turns opaque for those who ask for less transparency.
 */
export function Glass({ style, ...rest }: ViewProps) {
  const { palette, shadows, scheme } = useTheme();
  if (isLiquidGlassAvailable())
    return <GlassView colorScheme={scheme} style={[styles.capsule, style]} {...rest} />;
  const boxShadow = `0 0 0 1px ${palette.chromeEdge}, ${shadows.floating}`;
  return <View style={[styles.capsule, { backgroundColor: palette.chrome, boxShadow }, style]} {...rest} />;
}

const styles = StyleSheet.create({ capsule: { borderRadius: radius.pill } });
