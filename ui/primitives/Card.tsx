import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CARD_PADDING, radius, space } from '@/theme/metrics';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  /** Lets the content run to the card's edges. */
  flush?: boolean;
}

export function Card({ onPress, flush, style, ...rest }: CardProps) {
  const { palette, shadows } = useTheme();
  const look = [
    flush ? styles.flush : styles.padded,
    { backgroundColor: palette.card, boxShadow: shadows.card },
    style,
  ];
  return onPress ? <Touchable onPress={onPress} style={look} {...rest} /> : <View style={look} {...rest} />;
}

interface CardLabelProps {
  title: string;
  icon?: IconShape;
  trailing?: ReactNode;
}

export function CardLabel({ title, icon, trailing }: CardLabelProps) {
  return (
    <View style={styles.label}>
      {icon && <Icon icon={icon} size={16} weight="bold" />}
      <Text variant="label" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

export function Divider() {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useTheme().palette.hairline }} />;
}

const styles = StyleSheet.create({
  padded: { borderRadius: radius.card, padding: CARD_PADDING, gap: space.md },
  flush: { borderRadius: radius.card, overflow: 'hidden' },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
});
