import { Platform, type ViewProps } from 'react-native';

export const spokenList = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(', ');

/** Makes a view one stop for a screen reader. A browser honours the label only on a view with a role. */
export const spokenAs = (...parts: Parameters<typeof spokenList>): ViewProps => ({
  accessible: true,
  role: Platform.OS === 'web' ? 'img' : undefined,
  'aria-label': spokenList(...parts),
});
