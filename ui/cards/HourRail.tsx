import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { pastSentence } from '@/core/cards/certainty';
import { speakHour } from '@/core/cards/spoken';
import { hasReadings, hourUnderWay, pastHours, type TimelineHour } from '@/core/cards/timeline';
import { formatHour, formatWeekday } from '@/core/format/time';
import { localTime } from '@/core/format/zone';
import type { ListedMetric } from '@/core/layout/layout';
import { useHistory } from '@/state/forecast-extras';
import { CARD_PADDING, radius, space, TOUCH_TARGET } from '@/theme/metrics';
import { openDay, openDetail } from '@/ui/detail/links';
import { useIsPainted } from '@/ui/primitives/first-paint';
import { Icon } from '@/ui/primitives/Icon';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { Touchable } from '@/ui/primitives/Touchable';
import type { PlaceWeather } from './definition';
import { HourCell } from './HourCell';
import { isWordy } from './Reading';

const NARROWEST_CELL = { plain: 53, wordy: 64 };

/** Where several fit, the last cell in view is cut in half, which shows that the strip scrolls. */
function cellWidthFor(
  room: number,
  hours: TimelineHour[],
  metrics: ListedMetric[],
  textScale: number,
): number {
  const showsSnow = metrics.includes('precipMm') && hours.some(({ snowMm }) => snowMm);
  const narrowest =
    NARROWEST_CELL[showsSnow || metrics.some(isWordy) ? 'wordy' : 'plain'] * Math.max(1, textScale * 0.95);
  const inView = Math.floor(room / narrowest - 0.5) + 0.5;
  return Math.floor(inView > 2 ? room / inView : narrowest);
}

/** Under a row of chances, a row of nothing but zero amounts says nothing more. */
const worthARow = (metrics: ListedMetric[], hours: TimelineHour[]) =>
  metrics.includes('popPct') && hours.every(({ precipMm }) => precipMm === 0)
    ? metrics.filter((metric) => metric !== 'precipMm')
    : metrics;

interface HourRailProps extends PlaceWeather {
  metrics: ListedMetric[];
  width: number;
}

/** The next 24 hours. A button before them unrolls up to 48 past ones, which are fetched only then. */
export function HourRail({ place, outlook, metrics: chosen, width }: HourRailProps) {
  const { snapshot, current, hourly, nowMs, timeZone, units } = outlook;
  const { palette, textScale } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const [looksBack, setLooksBack] = useState(false);
  const history = useHistory(place, looksBack);
  const isPainted = useIsPainted();

  const past =
    looksBack && !history.isPending ? pastHours(snapshot, history.data, nowMs).filter(hasReadings) : [];
  const metrics = worthARow(chosen, [...past, ...hourly]);
  const room = width + 2 * CARD_PADDING - space.xs - TOUCH_TARGET;
  const cellWidth = cellWidthFor(room, [...past, ...hourly], metrics, textScale);
  const ahead = isPainted ? hourly : hourly.slice(0, Math.ceil(room / cellWidth));

  // With the past unrolled, now moves to the far edge.
  const offset = Math.max(0, (past.length + 1) * cellWidth - room);
  const showNow = () => offset > 0 && scroller.current?.scrollTo({ x: offset, animated: false });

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

  function describePast() {
    if (history.isPending) return 'Loading the past 48 hours…';
    const note = history.data ? '' : 'The record of past hours couldn’t be loaded. ';
    return note + (history.data || past.length > 0 ? pastSentence(past, metrics, history.data) : '');
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        testID="hour-strip"
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={showNow}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {past.length === 0 && (
          <Touchable
            aria-label="Past hours"
            onPress={() => (looksBack ? history.refetch() : setLooksBack(true))}
            style={styles.back}
          >
            <Text variant="caption" weight="medium" maxScale={1.3}>
              Past
            </Text>
            <Icon icon={ClockCounterClockwiseIcon} tone="accent" />
          </Touchable>
        )}
        {past.map((hour) => cell(hour, 'past'))}
        {ahead.map((hour, index) => (index === 0 ? cell(hourUnderWay(hour, current), 'now') : cell(hour)))}
      </ScrollView>
      {looksBack && <Text variant="caption">{describePast()}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -CARD_PADDING, marginBottom: -space.xs },
  content: { paddingHorizontal: space.xs },
  back: { alignItems: 'center', gap: 10, paddingVertical: space.sm },
  cell: { paddingVertical: space.sm, borderRadius: radius.field },
});
