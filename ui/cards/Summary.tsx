import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Headline } from '@/core/cards/topic';
import { space } from '@/theme/metrics';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { Figure } from './Figure';

/** A card's one useful sentence. */
export function Sentence({ children }: { children: string }) {
  return <Text variant="small">{children}</Text>;
}

/** A compact card: its figure, then a slim picture and a short note along the bottom. */
export function Tile({ note, children, ...figure }: Headline & { note?: string; children?: ReactNode }) {
  return (
    <View style={styles.tile}>
      <Figure {...figure} />
      {children}
      {note ? <Text variant="caption">{note}</Text> : null}
    </View>
  );
}

interface SummaryProps extends Headline {
  sentence: string;
  /** A dial or a disc, which stands beside the words while there is room. */
  picture?: ReactNode;
}

/** The top of a standard card: its figure and its sentence. */
export function Summary({ sentence, picture, ...figure }: SummaryProps) {
  const { textScale } = useTheme();
  return (
    <View style={styles.summary}>
      <View style={[styles.words, { flexBasis: 115 * textScale }]}>
        <Figure {...figure} inline={!picture} />
        <Sentence>{sentence}</Sentence>
      </View>
      {picture ? <View aria-hidden>{picture}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: space.sm, marginTop: -space.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    marginTop: -space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: 6 },
});
