import { createContext, use, useMemo, type ReactNode } from 'react';
import { palettes, shadows, type Scheme } from '@/theme/palette';
import { useSystemTextScale } from './system-text-scale';

/** From this text scale, what stood side by side no longer fits a phone. */
const LARGE_TEXT_FROM = 1.35;

const themeFor = (scheme: Scheme, textScale: number) => ({
  scheme,
  palette: palettes[scheme],
  shadows: shadows[scheme],
  /** The system's text size: 1 by default, 2 at 200%. */
  textScale,
  isLargeText: textScale >= LARGE_TEXT_FROM,
});

type Theme = ReturnType<typeof themeFor>;

const ThemeContext = createContext(themeFor('light', 1));

export function ThemeProvider({ scheme, children }: { scheme: Scheme; children: ReactNode }) {
  const textScale = useSystemTextScale();
  const theme = useMemo(() => themeFor(scheme, textScale), [scheme, textScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => use(ThemeContext);
