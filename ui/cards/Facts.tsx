import { StyleSheet, View } from 'react-native';
import type { Fact } from '@/core/cards/topic';
import { space } from '@/theme/metrics';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { spokenAs } from './spoken';

export type { Fact };

/** Rows of a label and its value, each under a hairline. */
export function Facts({ facts }: { facts: Fact[] }) {
  const { palette, textScale } = useTheme();
  if (facts.length === 0) return null;
  return (
    <View style={styles.facts}>
      {facts.map(({ label, value, note }, index) => {
        const { text, spoken } = typeof value === 'string' ? { text: value, spoken: value } : value;
        return (
          <View
            key={index}
            style={[styles.row, { borderColor: palette.hairline }]}
            {...spokenAs(label, spoken, note)}
          >
            <View style={[styles.words, { flexBasis: 110 * textScale }]}>
              <Text variant="small">{label}</Text>
              {note ? <Text variant="caption">{note}</Text> : null}
            </View>
            <Text variant="small" weight="bold" tone="heading" tabular style={styles.value}>
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { marginBottom: -space.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
