export const fonts = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extrabold: 'Figtree_800ExtraBold',
} as const;

export type FontWeight = keyof typeof fonts;

interface TypeStyle {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing: number;
  /** How far it follows the system's text size. What is large already grows least. */
  maxScale: number;
}

export const typeStyles = {
  reading: { size: 58, lineHeight: 62, weight: 'extrabold', letterSpacing: -1.7, maxScale: 1.25 },
  title: { size: 28, lineHeight: 34, weight: 'bold', letterSpacing: -0.5, maxScale: 1.4 },
  value: { size: 21, lineHeight: 26, weight: 'bold', letterSpacing: -0.2, maxScale: 1.6 },
  heading: { size: 17, lineHeight: 22, weight: 'bold', letterSpacing: 0, maxScale: 1.9 },
  body: { size: 16, lineHeight: 22, weight: 'regular', letterSpacing: 0, maxScale: 2.2 },
  small: { size: 14, lineHeight: 19, weight: 'regular', letterSpacing: 0, maxScale: 2.2 },
  caption: { size: 12.5, lineHeight: 17, weight: 'regular', letterSpacing: 0, maxScale: 2.2 },
  /** A card's label, in spaced capitals. */
  label: { size: 13, lineHeight: 17, weight: 'bold', letterSpacing: 1, maxScale: 1.7 },
} as const satisfies Record<string, TypeStyle>;

/** Buttons and badges stop growing here, to leave the screen to the content. */
export const CONTROL_MAX_SCALE = 1.55;

export type TextVariant = keyof typeof typeStyles;
