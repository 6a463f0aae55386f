import { StyleSheet, View } from 'react-native';
import type { Outlook } from '@/core/cards/outlook';
import { sayClock, sunSentence } from '@/core/cards/sun';
import type { Day } from '@/core/forecast/snapshot';
import { space } from '@/theme/metrics';
import { Measured } from '@/ui/charts/Measured';
import { Figure } from './Figure';
import { Sentence } from './Summary';
import { SunArc } from './SunArc';

const ARC_HEIGHT = 88;

export function SunToday({ outlook, day }: { outlook: Outlook; day: Day }) {
  return (
    <View style={styles.sun}>
      {day.polar ? (
        <Figure value={day.polar === 'day' ? 'Midnight sun' : 'Polar night'} />
      ) : (
        <View style={styles.times}>
          <Figure value={sayClock(outlook, day.sunrise)} caption="Sunrise" />
          <Figure value={sayClock(outlook, day.sunset)} caption="Sunset" />
        </View>
      )}
      <Measured height={ARC_HEIGHT}>
        {(width) => <SunArc day={day} nowMs={outlook.nowMs} width={width} height={ARC_HEIGHT} />}
      </Measured>
      <Sentence>{sunSentence(outlook)}</Sentence>
    </View>
  );
}

const styles = StyleSheet.create({
  sun: { gap: space.xs, marginTop: -space.xs },
  times: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
