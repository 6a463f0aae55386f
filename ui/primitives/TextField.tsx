import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { space } from '@/theme/metrics';
import { fonts, typeStyles } from '@/theme/type';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Speaks the label without showing it, as for a search field. */
  hideLabel?: boolean;
  error?: string | null;
  icon?: IconShape;
  /** A unit or a button, at the field's end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const { palette, scheme, textScale } = useTheme();
  const [focused, setFocused] = useState(false);
  const edge = focused ? palette.accent : palette.hairline;
  const fontSize = typeStyles.body.size * Math.min(textScale, typeStyles.body.maxScale);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="small" weight="semibold" tone="muted" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[styles.box, { backgroundColor: palette.card, borderColor: error ? palette.danger : edge }]}
      >
        {icon && <Icon icon={icon} />}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          keyboardAppearance={scheme}
          placeholderTextColor={palette.muted}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: palette.heading, fontSize }]}
          {...input}
        />
        {trailing}
      </View>
      {error ? (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: 26,
    borderWidth: 1.5,
  },
  // The box's edge shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: fonts.regular,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
