import { Image } from 'react-native';
import { useTheme } from '@/ui/primitives/theme';

/** The share of its side by which a phone rounds an icon's corners. */
const ICON_ROUNDING = 0.225;

/** The app's icon. */
export function Mark({ size }: { size: number }) {
  const frame = { width: size, height: size, borderRadius: size * ICON_ROUNDING };
  return <Image aria-hidden source={require('@/assets/mark.png')} style={frame} />;
}

/** The icon's petrel alone, in the page's ink. */
export function Bird({ size }: { size: number }) {
  const { heading } = useTheme().palette;
  return (
    <Image
      aria-hidden
      source={require('@/assets/bird.png')}
      tintColor={heading}
      style={{ width: size, height: size }}
    />
  );
}
