import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import type { ColorName } from '@/theme/palette';
import { fonts, typeStyles, type FontWeight, type TextVariant } from '@/theme/type';
import { useTheme } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Figures of one width, for columns. */
  tabular?: boolean;
  /** Caps the growth of text that sits in a fixed picture, such as an axis. */
  maxScale?: number;
}

const USUAL_TONES: Record<TextVariant, ColorName> = {
  reading: 'heading',
  title: 'heading',
  value: 'heading',
  heading: 'heading',
  body: 'body',
  small: 'body',
  caption: 'muted',
  label: 'muted',
};

/** Applies the system's text size itself, so that phone and browser lay out alike. */
export function Text({
  variant = 'body',
  tone,
  weight,
  align,
  tabular,
  maxScale,
  style,
  ...rest
}: TextProps) {
  const { palette, textScale } = useTheme();
  const type = typeStyles[variant];
  const scale = Math.min(textScale, maxScale ?? type.maxScale);
  const look: TextStyle = {
    color: palette[tone ?? USUAL_TONES[variant]],
    fontFamily: fonts[weight ?? type.weight],
    fontSize: type.size * scale,
    lineHeight: type.lineHeight * scale,
    letterSpacing: type.letterSpacing,
    textAlign: align,
    textTransform: variant === 'label' ? 'uppercase' : undefined,
    fontVariant: tabular ? ['tabular-nums'] : undefined,
  };
  return <NativeText allowFontScaling={false} style={[look, style]} {...rest} />;
}
