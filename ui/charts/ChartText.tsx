import { Text as SvgText, type TextProps } from 'react-native-svg';
import type { ColorName } from '@/theme/palette';
import { fonts, type FontWeight } from '@/theme/type';
import { useTheme } from '@/ui/primitives/theme';

/** Words in a picture follow the system's text size only part of the way; its spoken label has them all. */
export const useChartFontSize = (): number => 11.5 * Math.min(useTheme().textScale, 1.3);

type ChartTextProps = TextProps & { tone?: ColorName; weight?: FontWeight };

export function ChartText({ tone = 'muted', weight = 'medium', ...rest }: ChartTextProps) {
  const { palette } = useTheme();
  const fontSize = useChartFontSize();
  return (
    <SvgText
      fill={palette[tone]}
      fontFamily={fonts[weight]}
      fontSize={fontSize}
      textAnchor="middle"
      {...rest}
    />
  );
}
