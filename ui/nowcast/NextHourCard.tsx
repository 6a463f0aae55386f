import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { StyleSheet, View } from 'react-native';
import { shortNote } from '@/core/precipitation/summary';
import { useNextHour } from '@/state/minutes';
import { space } from '@/theme/metrics';
import type { CardDefinition, CardProps } from '@/ui/cards/definition';
import { Text } from '@/ui/primitives/Text';
import { ExampleShower } from './ExampleShower';
import { headlineOf } from './Headline';
import { HourOverview } from './HourOverview';
import { MinuteBars } from './MinuteBars';
import { NextHourDetail } from './NextHourDetail';

function Body({ place, outlook, level, width }: CardProps) {
  const hour = useNextHour(place, outlook.snapshot);
  if (level !== 'compact')
    return <HourOverview hour={hour} outlook={outlook} width={width} inFull={level === 'expanded'} />;
  return (
    <View style={styles.tile}>
      <Text variant="heading">{headlineOf(hour)}</Text>
      {hour.timing.outlook !== 'unknown' && (
        <MinuteBars hour={hour} width={width} height={hour.timing.kind ? 52 : 20} />
      )}
      <Text variant="caption">{shortNote(hour.timing)}</Text>
    </View>
  );
}

export const nextHourCard: CardDefinition = {
  title: 'Next hour',
  shortTitle: '60 min',
  premium: 'next-hour',
  icon: TimerIcon,
  heights: { compact: 170, standard: 220, expanded: 560 },
  Body,
  LockedPicture: ExampleShower,
  detail: { View: NextHourDetail },
};

const styles = StyleSheet.create({
  tile: { gap: space.sm, marginTop: -space.xs },
});
