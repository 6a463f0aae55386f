import type { Icon as PhosphorIcon, IconWeight } from 'phosphor-react-native';
import { View } from 'react-native';
import type { ColorName } from '@/theme/palette';
import { useTheme } from './theme';

/** Such as `SunIcon` from `phosphor-react-native/src/icons/Sun`. */
export type IconShape = PhosphorIcon;

const MAX_SCALE = 1.3;

interface IconProps {
  icon: IconShape;
  size?: number;
  tone?: ColorName;
  weight?: IconWeight;
}

/** Decoration: the words beside it, or its button's label, do the speaking. */
export function Icon({ icon: Shape, size = 20, tone = 'muted', weight }: IconProps) {
  const { palette, textScale } = useTheme();
  return (
    <View aria-hidden>
      <Shape size={Math.round(size * Math.min(textScale, MAX_SCALE))} color={palette[tone]} weight={weight} />
    </View>
  );
}
