import { StyleSheet, View } from 'react-native';
import type { Outlook } from '@/core/cards/outlook';
import { timingSentence } from '@/core/precipitation/sentences';
import { followUp, type HourAhead } from '@/core/precipitation/summary';
import { space } from '@/theme/metrics';
import { Sentence } from '@/ui/cards/Summary';
import { Text } from '@/ui/primitives/Text';

export interface HourProps {
  hour: HourAhead;
  outlook: Outlook;
}

export function Headline({ hour, outlook: { timeZone, units } }: HourProps) {
  return (
    <View accessible style={styles.headline}>
      <Text variant="value">{timingSentence(hour.timing, hour.nowMs)}</Text>
      <Sentence>{followUp(hour, timeZone, units)}</Sentence>
    </View>
  );
}

const styles = StyleSheet.create({ headline: { gap: space.xs, marginTop: -space.xs } });
