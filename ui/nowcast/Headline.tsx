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

/** The timing sentence, which never breaks between the count and its unit. */
export const headlineOf = ({ timing, nowMs }: HourAhead): string =>
  timingSentence(timing, nowMs).replace(/ min$/, '\u00A0min');

export function Headline({ hour, outlook: { timeZone, units } }: HourProps) {
  return (
    <View accessible style={styles.headline}>
      <Text variant="value">{headlineOf(hour)}</Text>
      <Sentence>{followUp(hour, timeZone, units)}</Sentence>
    </View>
  );
}

const styles = StyleSheet.create({ headline: { gap: space.xs, marginTop: -space.xs } });
