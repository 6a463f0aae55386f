import { memo, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { Day } from '@/core/forecast/snapshot';
import { GLYPH_VIEW_BOX, glyphPaths } from '@/theme/glyphs';
import { glyphColors } from '@/theme/sky';
import { useTheme } from '@/ui/primitives/theme';

/** Below this size shading does not show, and a strip of flat glyphs draws faster. */
const SHADED_FROM = 44;

interface WeatherGlyphProps {
  condCode: number | null;
  isDay?: boolean;
  size?: number;
}

/** A picture only: its row or card says the condition in words. An unknown sky is a dash. */
export const WeatherGlyph = memo(function WeatherGlyph({
  condCode,
  isDay = true,
  size = 28,
}: WeatherGlyphProps) {
  const { scheme } = useTheme();
  const id = useId();
  const isShaded = size >= SHADED_FROM;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={GLYPH_VIEW_BOX}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {isShaded && (
        <Defs>
          {Object.entries(glyphColors[scheme].shaded).map(([body, [top, bottom]]) => (
            <LinearGradient key={body} id={id + body} x1="0" y1="0" x2="0.3" y2="1">
              <Stop offset="0" stopColor={top} />
              <Stop offset="1" stopColor={bottom} />
            </LinearGradient>
          ))}
        </Defs>
      )}
      {glyphPaths(condCode, isDay, scheme).map(({ body, fill, ...path }, index) => (
        <Path key={index} fill={body && isShaded ? `url(#${id}${body})` : fill} {...path} />
      ))}
    </Svg>
  );
});

/** A whole day's sky, which has no sun in it during the polar night. */
export function DayGlyph({ day, size }: { day: Pick<Day, 'condCode' | 'polar'>; size: number }) {
  return <WeatherGlyph condCode={day.condCode} isDay={day.polar !== 'night'} size={size} />;
}
