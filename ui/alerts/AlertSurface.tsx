import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Alert } from '@/core/alerts/alert';
import { severityColors, warningGlow } from '@/theme/alerts';
import { radius, space } from '@/theme/metrics';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { SeverityMark } from './SeverityMark';
import { ratingOf } from './words';

/** The app's one dark gradient. It glows warm only for a severe or extreme warning. */
export function AlertSurface({ alert, style, ...rest }: ViewProps & { alert: Alert | null }) {
  const { palette, shadows } = useTheme();
  const glow = alert?.level === 'warning' ? warningGlow[alert.severity] : undefined;
  return (
    <View
      style={[styles.rounded, { backgroundColor: palette.bannerTo, boxShadow: shadows.card }, style]}
      {...rest}
    >
      <LinearGradient
        colors={glow ?? [palette.bannerFrom, palette.bannerTo]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={[StyleSheet.absoluteFill, styles.rounded]}
      />
      {rest.children}
    </View>
  );
}

interface HeadlineProps {
  alert: Alert;
  when: string;
  /** Replaces the severity's word. */
  label?: string;
  trailing?: ReactNode;
}

/** A label, the alert's whole name, and one quiet line. */
export function AlertHeadline({ alert, when, label, trailing }: HeadlineProps) {
  return (
    <View style={styles.headline}>
      <View style={styles.labelRow}>
        <SeverityMark severity={alert.severity} level={alert.level} size={26} />
        <Text
          variant="label"
          maxScale={1.4}
          style={[styles.label, { color: severityColors[alert.severity].onBanner }]}
        >
          {label ?? ratingOf(alert)}
        </Text>
        {trailing}
      </View>
      <Text variant="value" tone="onBanner">
        {alert.event}
      </Text>
      {alert.threat ? (
        <Text weight="semibold" tone="onBanner" maxScale={1.7}>
          {alert.threat}
        </Text>
      ) : null}
      <Text variant="small" tone="onBannerMuted">
        {when}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radius.card },
  headline: { gap: space.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: space.xs },
  label: { flex: 1 },
});
