import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { StyleSheet, View } from 'react-native';
import type { TideDay } from '@/core/tides/prediction';
import type { TideStation } from '@/core/tides/station';
import { describeDaylight } from '@/core/tides/words';
import { useUnits } from '@/state/layout';
import { space } from '@/theme/metrics';
import { MoonDisc } from '@/ui/cards/Moon';
import { spokenAs } from '@/ui/cards/spoken';
import { Icon } from '@/ui/primitives/Icon';
import { Text } from '@/ui/primitives/Text';

export function SunAndMoon({ day, station }: { day: TideDay; station: TideStation }) {
  const daylight = describeDaylight(day, station, useUnits());
  return (
    <View style={styles.wrapping} {...spokenAs(`Daylight ${daylight}`, day.moonPhase)}>
      <View style={styles.pair}>
        <Icon icon={SunHorizonIcon} size={16} tone="sun" weight="fill" />
        <Text variant="caption">{daylight}</Text>
      </View>
      <View style={styles.pair}>
        <MoonDisc day={day} size={14} />
        <Text variant="caption">{day.moonPhase}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  pair: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
