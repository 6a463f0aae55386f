import { StyleSheet, View } from 'react-native';
import type { FormattedQuantity } from '@/core/format/quantity';
import { Text } from '@/ui/primitives/Text';
import { spokenAs } from './spoken';

export interface FigureProps {
  /** A quantity, or a few words such as a time or a name. */
  value: FormattedQuantity | string;
  /** What the figure means: "Moderate", "Next 24 hours". */
  caption?: string;
}

function toParts(value: FigureProps['value']): Omit<FormattedQuantity, 'text'> {
  if (typeof value !== 'string')
    return value.suffix === '°' ? { ...value, number: value.text, suffix: '' } : value;
  const number = value.replace(/ [AP]M$/, '');
  return { number, suffix: value.slice(number.length), spoken: value };
}

/** A card's one large reading, with its unit small and muted. */
export function Figure({ value, caption }: FigureProps) {
  const { number, suffix, spoken } = toParts(value);
  return (
    <View style={styles.figure} {...spokenAs(spoken, caption)}>
      <Text variant="title">
        {number}
        {suffix ? (
          <Text variant="small" weight="semibold" tone="muted" maxScale={1.4}>
            {suffix}
          </Text>
        ) : null}
      </Text>
      {caption ? (
        <Text variant="small" weight="semibold">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexShrink: 1 } });
