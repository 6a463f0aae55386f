import { StyleSheet, View } from 'react-native';
import type { Headline } from '@/core/cards/topic';
import type { FormattedQuantity } from '@/core/format/quantity';
import { Text } from '@/ui/primitives/Text';
import { spokenAs } from './spoken';

function toParts(value: Headline['value']): Omit<FormattedQuantity, 'text'> {
  if (typeof value !== 'string')
    return value.suffix === '°' ? { ...value, number: value.text, suffix: '' } : value;
  const number = value.replace(/ [AP]M$/, '');
  return { number, suffix: value.slice(number.length), spoken: value };
}

/** A card's one large reading, with its unit small and muted. */
export function Figure({ value, caption, inline }: Headline & { inline?: boolean }) {
  const { number, suffix, spoken } = toParts(value);
  return (
    <View style={[styles.figure, inline && styles.inline]} {...spokenAs(spoken, caption)}>
      <Text variant="title" style={styles.figure}>
        {number}
        {suffix ? (
          <Text variant="small" weight="semibold" tone="muted" maxScale={1.4}>
            {suffix}
          </Text>
        ) : null}
      </Text>
      {caption ? (
        <Text variant="small" weight="semibold" style={styles.figure}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
});
