import { StyleSheet, View } from 'react-native';
import type { TimeSpan } from '@/core/cards/series';
import type { Day, ForecastSnapshot } from '@/core/forecast/snapshot';
import { daysFrom } from '@/core/forecast/timeline';
import { formatDay, formatWeekday } from '@/core/format/time';
import { localDate } from '@/core/format/zone';
import type { Place } from '@/core/places/place';
import type { RuleTerms } from '@/core/rules/rule';
import { metricWords, windowWords } from '@/core/rules/sentences';
import { firstToRunOut, windowsOf } from '@/core/rules/windows';
import { HOUR_MS } from '@/core/time';
import { useForecast } from '@/state/forecast';
import { useUnits } from '@/state/layout';
import { useNow } from '@/state/now';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { useRuleHours } from './rule-spans';

function DayTrack({ day, windows, knownUntilMs }: { day: Day; windows: TimeSpan[]; knownUntilMs: number }) {
  const { palette } = useTheme();
  const [startMs, endMs] = [Date.parse(day.startsAt), Date.parse(day.endsAt)];
  const percent = (ms: number) => `${(100 * Math.max(0, ms)) / (endMs - startMs)}%` as const;
  const look =
    startMs < knownUntilMs
      ? { backgroundColor: palette.well }
      : [styles.unknown, { borderColor: palette.faint }];
  return (
    <View style={styles.day}>
      <View style={[styles.track, look]}>
        {windows
          .filter(({ fromMs, toMs }) => fromMs < endMs && toMs > startMs)
          .map(({ fromMs, toMs }) => (
            <View
              key={fromMs}
              style={[
                styles.window,
                {
                  left: percent(fromMs - startMs),
                  right: percent(endMs - toMs),
                  backgroundColor: palette.good,
                },
              ]}
            />
          ))}
      </View>
      <Text variant="caption" align="center" maxScale={1}>
        {formatWeekday(day.date)}
      </Text>
    </View>
  );
}

interface RuleOutlookProps {
  rule: RuleTerms;
  place: Place;
  /** How many windows to name. */
  windowsNamed?: number;
  showsWeek?: boolean;
}

function Windows({
  rule,
  place,
  snapshot,
  windowsNamed = 1,
  showsWeek = true,
}: RuleOutlookProps & { snapshot: ForecastSnapshot }) {
  const [nowMs, units] = [useNow(HOUR_MS / 4), useUnits()];
  const hours = useRuleHours(place, snapshot, [rule]);
  const windows = windowsOf(rule, hours, nowMs);
  const [next, ...later] = windows
    .slice(0, windowsNamed)
    .map((window) => windowWords(window, nowMs, () => snapshot.timeZone, units));
  const runsOut = firstToRunOut(rule, hours);
  if (!runsOut) return null;

  const lastDay = formatDay(
    localDate(runsOut.atMs - 1, snapshot.timeZone),
    localDate(nowMs, snapshot.timeZone),
    'long',
  ).replace(/^To/, 'to');
  const none =
    runsOut.atMs <= nowMs
      ? `No ${metricWords(runsOut.metric)} forecast for ${place.name}`
      : `No match in the forecast, which ends ${lastDay}`;
  return (
    <View style={styles.outlook}>
      <Text variant="small" weight={next ? 'bold' : undefined} tone={next ? 'good' : 'muted'}>
        {next ?? none}
      </Text>
      {later.map((words) => (
        <Text key={words} variant="small">
          {words}
        </Text>
      ))}
      {showsWeek && runsOut.atMs > nowMs && (
        <View aria-hidden style={styles.week}>
          {daysFrom(snapshot, nowMs).map((day) => (
            <DayTrack key={day.date} day={day} windows={windows} knownUntilMs={runsOut.atMs} />
          ))}
        </View>
      )}
    </View>
  );
}

/** A rule's next windows at a place, in words and across the week. */
export function RuleOutlook(props: RuleOutlookProps) {
  const { data: snapshot, isError } = useForecast(props.place);
  if (snapshot) return <Windows {...props} snapshot={snapshot} />;
  return (
    <Text variant="small" tone="muted">
      {isError ? `No forecast for ${props.place.name} right now` : 'Checking the forecast…'}
    </Text>
  );
}

const styles = StyleSheet.create({
  outlook: { gap: 4 },
  week: { flexDirection: 'row', gap: 4, marginTop: 4 },
  day: { flex: 1, gap: 3 },
  track: { height: 14, borderRadius: 5, overflow: 'hidden' },
  unknown: { borderWidth: 1, borderStyle: 'dashed' },
  window: { position: 'absolute', top: 0, bottom: 0, minWidth: 2 },
});
