import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/ui/primitives/theme';

/** Points the way that the wind blows. */
export function WindPointer({
  fromDeg,
  size = 11,
  color,
}: {
  fromDeg: number;
  size?: number;
  color?: string;
}) {
  const { palette, textScale } = useTheme();
  const side = size * Math.min(textScale, 1.3);
  return (
    <Svg aria-hidden width={side} height={side} viewBox="-6 -6 12 12">
      <Path
        d="M0 5.6 3.7-4.6 0-2.4-3.7-4.6Z"
        fill={color ?? palette.muted}
        transform={`rotate(${fromDeg})`}
      />
    </Svg>
  );
}
