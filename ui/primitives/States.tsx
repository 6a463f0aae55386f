import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type DimensionValue } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { Button } from './Button';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';

interface EmptyStateProps {
  icon: IconShape;
  title: string;
  /** What to do next. */
  message: string;
  /** Its buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const { palette } = useTheme();
  return (
    <View style={styles.centred}>
      <View style={[styles.halo, { backgroundColor: palette.accentWash }]}>
        <Icon icon={icon} size={32} tone="accent" />
      </View>
      <Text variant="value" role="heading" aria-level={2} align="center" style={styles.title}>
        {title}
      </Text>
      <Text tone="muted" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry(): unknown;
  retrying?: boolean;
}

export function ErrorState({
  title,
  message = 'Check your connection, then try again.',
  onRetry,
  retrying,
}: ErrorStateProps) {
  return (
    <EmptyState icon={CloudSlashIcon} title={title} message={message}>
      <Button label="Try again" kind="secondary" busy={retrying} onPress={() => onRetry()} />
    </EmptyState>
  );
}

export function LoadingState({ label }: { label: string }) {
  const { palette } = useTheme();
  return (
    <View style={styles.centred}>
      <ActivityIndicator aria-label={label} color={palette.accent} />
      <Text variant="small" tone="muted" align="center" aria-hidden>
        {label}
      </Text>
    </View>
  );
}

/** Holds the place of something that is loading. */
export function Skeleton({ height, width = '100%' }: { height: number; width?: DimensionValue }) {
  return (
    <View style={{ height, width, borderRadius: radius.small, backgroundColor: useTheme().palette.well }} />
  );
}

const styles = StyleSheet.create({
  centred: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xl,
  },
  halo: { padding: 20, borderRadius: radius.pill, marginBottom: space.sm },
  title: { width: '100%' },
  message: { width: '100%', maxWidth: 320, marginBottom: space.md },
});
