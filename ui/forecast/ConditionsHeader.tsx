import { StyleSheet, View } from 'react-native';
import { conditionName } from '@/core/forecast/conditions';
import type { ForecastSnapshot } from '@/core/forecast/snapshot';
import { currentAt, daysFrom } from '@/core/forecast/timeline';
import { formatQuantity, type FormattedQuantity } from '@/core/format/quantity';
import { compareWithYesterday, describeBasis } from '@/core/places/now-words';
import type { Place } from '@/core/places/place';
import { useUnits } from '@/state/layout';
import { useNow } from '@/state/now';
import { CARD_GAP, CARD_PADDING, space } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { DataSetBadge, useDataSetName } from '@/ui/chrome/DataSetBadge';
import { openDetail } from '@/ui/detail/links';
import { WeatherGlyph } from '@/ui/glyphs/WeatherGlyph';
import { Card, Divider } from '@/ui/primitives/Card';
import { useIsWide } from '@/ui/primitives/layout';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { Touchable } from '@/ui/primitives/Touchable';
import { SkyWash } from './SkyWash';

interface ReadingProps {
  label: string;
  value: FormattedQuantity;
  tone: ColorName;
}

function Reading({ label, value, tone }: ReadingProps) {
  return (
    <Text tone="muted">
      {label}{' '}
      <Text weight="bold" tone={tone}>
        {value.text}
      </Text>
    </Text>
  );
}

/** The answer that most people came for. It opens the temperature's detail. */
export function ConditionsHeader({ place, snapshot }: { place: Place; snapshot: ForecastSnapshot }) {
  const { isLargeText } = useTheme();
  const isWide = useIsWide();
  const units = useUnits();
  const nowMs = useNow();
  const dataSetName = useDataSetName();

  const current = currentAt(snapshot, nowMs);
  const [today] = daysFrom(snapshot, nowMs);
  const sky = { condCode: current?.condCode ?? null, isDay: current?.isDay ?? true };
  const degrees = (celsius?: number | null) => formatQuantity('temperature', celsius, units);
  const temperature = degrees(current?.tempC);
  const condition = conditionName(sky.condCode, sky.isDay) ?? 'Conditions unknown';
  const feelsLike: ReadingProps = { label: 'Feels like', value: degrees(current?.feelsC), tone: 'heading' };
  const high: ReadingProps = { label: 'High', value: degrees(today?.maxC), tone: 'highText' };
  const low: ReadingProps = { label: 'Low', value: degrees(today?.minC), tone: 'lowText' };
  // A new server has no record of the afternoon.
  const range = today?.maxC === null && today.minC !== null ? [low] : [high, low];
  const comparison = compareWithYesterday(snapshot, nowMs, units);
  const basis = current
    ? describeBasis(current, snapshot.issuedAt, nowMs, units)
    : 'The saved forecast has run out. Connect to get a new one.';
  const spoken = [
    `Now ${temperature.spoken}, ${condition}`,
    [feelsLike, ...range].map(({ label, value }) => `${label} ${value.spoken}`).join(', '),
    comparison,
    basis,
    dataSetName,
  ];

  return (
    <Card
      aria-label={spoken.filter(Boolean).join('. ')}
      onPress={() => openDetail(place, 'temperature')}
      style={isWide ? styles.halves : styles.stacked}
    >
      <SkyWash {...sky} />
      <View style={isWide && styles.half}>
        <View style={styles.now}>
          <View style={styles.reading}>
            <DataSetBadge />
            <Text variant="reading">{temperature.text}</Text>
            {!isLargeText && <Text variant="value">{condition}</Text>}
          </View>
          <WeatherGlyph {...sky} size={isLargeText ? 84 : 108} />
        </View>
        {isLargeText && <Text variant="value">{condition}</Text>}
      </View>
      <View style={[styles.details, isWide && styles.half]}>
        <View style={styles.figures}>
          {/* A screen reader meets the card as one button, and finds feels-like among the detail's pills. */}
          <Touchable
            role="none"
            accessible={false}
            tabIndex={-1}
            onPress={() => openDetail(place, 'feelsLike')}
            style={styles.feelsLike}
          >
            <Reading {...feelsLike} />
          </Touchable>
          {range.map((reading) => (
            <Reading key={reading.label} {...reading} />
          ))}
        </View>
        <Divider />
        <View style={styles.notes}>
          {comparison !== null && (
            <Text variant="small" weight="semibold">
              {comparison}
            </Text>
          )}
          <Text variant="caption">{basis}</Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: 2 },
  halves: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP + 2 * CARD_PADDING },
  half: { flex: 1 },
  now: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  reading: { flex: 1, alignItems: 'flex-start' },
  details: { gap: space.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  feelsLike: { paddingVertical: space.md, marginVertical: -space.md },
  notes: { gap: 2 },
});
