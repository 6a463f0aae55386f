import { LinearGradient } from 'expo-linear-gradient';
import { useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { pastSentence } from '@/core/cards/certainty';
import { speakHour } from '@/core/cards/spoken';
import { hasReadings, pastHours, type TimelineHour } from '@/core/cards/timeline';
import { formatHour, formatWeekday } from '@/core/format/time';
import { localTime } from '@/core/format/zone';
import type { ListedMetric } from '@/core/layout/layout';
import { useHistory } from '@/state/forecast-extras';
import { CARD_PADDING, radius, space } from '@/theme/metrics';
import { openDay, openDetail } from '@/ui/detail/links';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { Touchable } from '@/ui/primitives/Touchable';
import type { PlaceWeather } from './definition';
import { HourCell } from './HourCell';
import { isWordy } from './Reading';

const NARROWEST_CELL = { plain: 53, wordy: 64 };
const EDGE = 10;

/** Cells are sized so that the last one in view is cut in half, which shows that the strip scrolls. */
function cellWidthFor(cardWidth: number, narrowest: number): number {
  const room = cardWidth + 2 * CARD_PADDING - EDGE;
  const whole = Math.floor(room / narrowest - 0.5);
  return Math.floor(room / (whole + 0.5));
}

/** The next 24 hours, opening on now. A swipe the other way reaches up to 48 hours back. */
export function HourStrip({
  place,
  outlook,
  metrics: chosen,
  width,
}: PlaceWeather & { metrics: ListedMetric[]; width: number }) {
  const { snapshot, current, hourly, nowMs, timeZone, units } = outlook;
  const { palette, textScale } = useTheme();
  const history = useHistory(place).data;
  const scroller = useRef<ScrollView>(null);
  const [looksBack, setLooksBack] = useState(false);
  const isPainted = useDeferredValue(true, false);

  const past = pastHours(snapshot, history, nowMs).filter(hasReadings);
  // Under a row of chances, a row of nothing but zeros says nothing more.
  const isAllDry = !past.some(({ precipMm }) => precipMm) && hourly.every(({ precipMm }) => precipMm === 0);
  const metrics =
    isAllDry && chosen.includes('popPct') ? chosen.filter((metric) => metric !== 'precipMm') : chosen;
  const narrowest =
    NARROWEST_CELL[
      metrics.some(isWordy) || [...past, ...hourly].some(({ snowMm }) => snowMm) ? 'wordy' : 'plain'
    ];
  const cellWidth = cellWidthFor(width, narrowest * Math.max(1, textScale * 0.9));
  const nowOffset = past.length * cellWidth;
  const showNow = () => scroller.current?.scrollTo({ x: nowOffset, animated: false });
  useLayoutEffect(showNow, [nowOffset]);

  // Hours out of sight wait: those ahead for the first paint, and those behind for a swipe toward them.
  const drawnPast = looksBack ? past : past.slice(-1);
  const drawnAhead = isPainted ? hourly : hourly.slice(0, Math.ceil(width / cellWidth) + 1);

  function cell(hour: TimelineHour, tense?: 'past' | 'now') {
    const local = localTime(hour.timeMs, timeZone);
    const time = local.hour === 0 ? formatWeekday(local.date) : formatHour(hour.timeMs, timeZone, units);
    return (
      <Touchable
        key={hour.timeMs}
        testID={tense === 'past' ? 'past-hour' : 'hour'}
        aria-label={speakHour(outlook, hour, metrics)}
        onPress={() =>
          tense === 'past' ? openDetail(place, 'temperature', 'past') : openDay(place, local.date)
        }
        style={[
          styles.cell,
          { width: cellWidth },
          tense === 'now' && { backgroundColor: palette.accentWash },
        ]}
      >
        <HourCell
          title={tense === 'now' ? 'Now' : time}
          hour={hour}
          metrics={metrics}
          units={units}
          tense={tense}
        />
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.strip}>
        <ScrollView
          ref={scroller}
          testID="hour-strip"
          horizontal
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setLooksBack(nativeEvent.contentOffset.x < nowOffset - space.sm)}
          onContentSizeChange={showNow}
          contentContainerStyle={styles.content}
        >
          <View style={[styles.row, styles.past, { width: nowOffset }]}>
            {drawnPast.map((hour) => cell(hour, 'past'))}
          </View>
          <View style={[styles.row, { width: hourly.length * cellWidth }]}>
            {drawnAhead.map((hour, index) =>
              index === 0 ? cell({ ...hour, ...current }, 'now') : cell(hour),
            )}
          </View>
        </ScrollView>
        <LinearGradient
          colors={[palette.card, `${palette.card}00`]}
          start={{ x: 0.3, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={styles.fade}
        />
      </View>
      {looksBack && <Text variant="caption">{pastSentence(past, metrics, history)}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, bottom: space.sm, width: EDGE, pointerEvents: 'none' },
  strip: { marginHorizontal: -CARD_PADDING, marginBottom: -space.xs },
  content: { paddingHorizontal: EDGE },
  row: { flexDirection: 'row' },
  past: { justifyContent: 'flex-end' },
  cell: { paddingVertical: space.sm, borderRadius: radius.field },
});
