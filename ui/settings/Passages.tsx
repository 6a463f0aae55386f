import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/metrics';
import { Card } from '@/ui/primitives/Card';
import { Text } from '@/ui/primitives/Text';

/** A card of prose, from headings and their text. */
export function Passages({ passages }: { passages: Record<string, string> }) {
  return (
    <Card style={styles.card}>
      {Object.entries(passages).map(([heading, text]) => (
        <View key={heading} style={styles.passage}>
          <Text variant="heading" role="heading" aria-level={2}>
            {heading}
          </Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 20 }, passage: { gap: space.xs } });
