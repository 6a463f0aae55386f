import { useState } from 'react';
import { radius, space, TOUCH_TARGET } from '@/theme/metrics';
import { fonts, typeStyles } from '@/theme/type';
import { useTheme } from '@/ui/primitives/theme';
import type { TimeFieldProps } from './TimeField';

/** The browser's own time input. While it is half typed, the last whole time stands. */
export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const { palette, scheme, textScale } = useTheme();
  const [isBlank, setBlank] = useState(false);
  return (
    <input
      type="time"
      aria-label={label}
      value={isBlank ? '' : value}
      onBlur={() => setBlank(false)}
      onChange={({ target }) => {
        setBlank(!target.value);
        if (target.value) onChange(target.value.slice(0, 5));
      }}
      style={{
        minHeight: TOUCH_TARGET,
        paddingInline: space.md,
        border: 0,
        borderRadius: radius.pill,
        background: palette.well,
        color: palette.heading,
        colorScheme: scheme,
        fontFamily: fonts.semibold,
        fontSize: typeStyles.body.size * Math.min(textScale, 1.3),
      }}
    />
  );
}
