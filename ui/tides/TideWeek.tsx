import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '@/core/format/quantity';
import { formatDate, formatDay, formatTime } from '@/core/format/time';
import { spanOf, turnsWithin } from '@/core/tides/days';
import type { TideDay } from '@/core/tides/prediction';
import { turnName } from '@/core/tides/words';
import { useUnits } from '@/state/layout';
import type { Tides } from '@/state/tides';
import { space } from '@/theme/metrics';
import { spokenAs } from '@/ui/cards/spoken';
import { Card } from '@/ui/primitives/Card';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { SunAndMoon } from './SunAndMoon';
import { TideChart } from './TideChart';

function DayCard({ tides, day }: { tides: Tides; day: TideDay }) {
  const { station, points, today } = tides;
  const units = useUnits();
  const { textScale } = useTheme();
  const name = formatDay(day.date, today.date, 'long');
  return (
    <Card testID="tide-day">
      <View style={styles.heading}>
        <Text variant="heading" role="heading" aria-level={2}>
          {name}
          <Text variant="small" tone="muted">{`  ${formatDate(day.date)}`}</Text>
        </Text>
        <SunAndMoon day={day} station={station} />
      </View>
      <TideChart inWeek tides={tides} day={day} height={136} label={`Tide height, ${name}`} />
      <View style={styles.turns}>
        {turnsWithin(points, spanOf(day)).map((turn) => {
          const time = formatTime(turn.timeMs, station.timeZone, units);
          const height = formatQuantity('height', turn.heightM, units);
          return (
            <View
              key={turn.timeMs}
              style={[styles.turn, { minWidth: 62 * textScale }]}
              {...spokenAs(`${turnName(turn)} tide`, time, height.spoken)}
            >
              <Text variant="caption" weight="semibold" tone={turn.type === 'H' ? 'rainText' : 'muted'}>
                {turnName(turn)}
              </Text>
              <Text variant="small" weight="bold" tone="heading">
                {time}
              </Text>
              <Text variant="caption">{height.text}</Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

export function TideWeek({ tides }: { tides: Tides }) {
  return tides.week.map((day) => <DayCard key={day.date} tides={tides} day={day} />);
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  turns: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  turn: { flexBasis: '25%', alignItems: 'center', flexGrow: 1 },
});
