import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { StyleSheet, View } from 'react-native';
import { timingSentence } from '@/core/precipitation/sentences';
import { useNextHour } from '@/state/minutes';
import { space } from '@/theme/metrics';
import type { CardDefinition, CardProps } from '@/ui/cards/definition';
import { Text } from '@/ui/primitives/Text';
import { HourOverview } from './HourOverview';
import { MinuteBars } from './MinuteBars';
import { NextHourDetail } from './NextHourDetail';

function Body({ place, outlook, level, width }: CardProps) {
  const hour = useNextHour(place, outlook.snapshot);
  if (level !== 'compact')
    return <HourOverview hour={hour} outlook={outlook} width={width} inFull={level === 'expanded'} />;
  return (
    <View style={styles.tile}>
      <Text variant="heading">{timingSentence(hour.timing, hour.nowMs)}</Text>
      {hour.timing.outlook !== 'unknown' && <MinuteBars hour={hour} width={width} height={44} />}
    </View>
  );
}

export const nextHourCard: CardDefinition = {
  title: 'Next hour',
  premium: 'next-hour',
  icon: TimerIcon,
  heights: { compact: 170, standard: 220, expanded: 560 },
  Body,
  detail: { View: NextHourDetail },
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'space-between', gap: space.sm, marginTop: -space.xs },
});
