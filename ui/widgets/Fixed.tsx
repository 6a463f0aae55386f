import { Text, type TextProps } from '@/ui/primitives/Text';

/** A line of text inside a picture of a widget, which has a fixed size. */
export function Fixed({ size, color, style, ...rest }: TextProps & { size: number; color?: string }) {
  return (
    <Text
      numberOfLines={1}
      {...rest}
      style={[{ fontSize: size, lineHeight: size * 1.22 }, color !== undefined && { color }, style]}
    />
  );
}
