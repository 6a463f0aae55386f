import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { CONTROL_MAX_SCALE } from '@/theme/type';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { ink: 'onAccent', fill: 'accentTo' },
  secondary: { ink: 'accent', fill: 'accentWash' },
  quiet: { ink: 'heading', fill: 'well' },
  danger: { ink: 'danger', fill: 'dangerWash' },
  plain: { ink: 'accent', fill: null },
} as const satisfies Record<string, { ink: ColorName; fill: ColorName | null }>;

/** Fills a pill with the accent's gradient. */
export function AccentFill() {
  const { palette } = useTheme();
  return (
    <LinearGradient
      colors={[palette.accentFrom, palette.accentTo]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.fill}
    />
  );
}

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof LOOKS;
  icon?: IconShape;
  small?: boolean;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  small,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const { palette } = useTheme();
  const { ink, fill } = LOOKS[kind];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.pill,
        small ? styles.small : styles.large,
        fill && { backgroundColor: palette[fill] },
        style,
      ]}
      {...rest}
    >
      {kind === 'primary' && <AccentFill />}
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {icon && !busy && <Icon icon={icon} size={18} tone={ink} weight="bold" />}
      <Text
        variant={small ? 'small' : 'body'}
        weight="bold"
        tone={ink}
        maxScale={CONTROL_MAX_SCALE}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Omit<ButtonProps, 'small' | 'busy'> & { icon: IconShape; filled?: boolean };

/** A round button whose label is spoken and not shown. */
export function IconButton({ label, icon, kind = 'quiet', filled, style, ...rest }: IconButtonProps) {
  const { palette } = useTheme();
  const { ink, fill } = LOOKS[kind];
  return (
    <Touchable
      aria-label={label}
      style={[styles.pill, fill && { backgroundColor: palette[fill] }, style]}
      {...rest}
    >
      {kind === 'primary' && <AccentFill />}
      <Icon icon={icon} tone={ink} weight={filled ? 'fill' : 'bold'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  large: { minHeight: 52, paddingHorizontal: space.xl, paddingVertical: space.sm, gap: space.sm },
  small: { paddingHorizontal: space.lg, paddingVertical: space.xs, gap: 6 },
  label: { flexShrink: 1 },
  fill: { position: 'absolute', inset: 0, borderRadius: radius.pill },
});
