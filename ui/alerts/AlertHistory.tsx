import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '@/core/alerts/alert';
import { capitalize } from '@/core/format/words';
import { severityColors } from '@/theme/alerts';
import { space } from '@/theme/metrics';
import { Button } from '@/ui/primitives/Button';
import { Card, CardLabel } from '@/ui/primitives/Card';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import type { AlertTimes } from './words';

const SHOWN_AT_FIRST = 5;
const DOT = 10;

/** A timeline, newest first. */
export function AlertHistory({ alert, times }: { alert: Alert; times: AlertTimes }) {
  const { palette, textScale } = useTheme();
  const [showsAll, setShowsAll] = useState(false);
  const steps = alert.history.slice(showsAll ? 0 : -SHOWN_AT_FIRST).reverse();
  const hidden = alert.history.length - steps.length;
  const dotTop = 11 * textScale - DOT / 2;
  return (
    <Card>
      <CardLabel title="History" icon={ClockCounterClockwiseIcon} />
      <View role="list">
        {steps.map(({ at, change, note }, index) => {
          const isLast = index === steps.length - 1;
          const raisesDanger = change === 'issued' || change === 'upgraded';
          const color = raisesDanger ? severityColors[alert.severity].fill : palette.faint;
          return (
            <View key={at + change} role="listitem" accessible style={styles.step}>
              <View style={[styles.rail, { top: dotTop }]}>
                <View style={[styles.dot, { backgroundColor: color }]} />
                {!isLast && <View style={[styles.thread, { backgroundColor: palette.hairline }]} />}
              </View>
              <View style={[styles.words, !isLast && styles.spaced]}>
                <View style={styles.title}>
                  <Text weight="semibold" tone="heading">
                    {capitalize(change)}
                  </Text>
                  <Text tone="muted" tabular>
                    {times.moment(at)}
                  </Text>
                </View>
                {note ? (
                  <Text variant="small" tone="muted">
                    {note}
                  </Text>
                ) : null}
              </View>
            </View>
          );
        })}
      </View>
      {hidden > 0 && (
        <Button small kind="quiet" label={`Show ${hidden} earlier`} onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', marginLeft: 3 },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2 },
  thread: { flex: 1, width: 2 },
  words: { flex: 1 },
  spaced: { paddingBottom: space.md },
  title: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
