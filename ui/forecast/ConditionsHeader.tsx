import { StyleSheet, View } from 'react-native';
import { conditionName } from '@/core/forecast/conditions';
import type { ForecastSnapshot } from '@/core/forecast/snapshot';
import { currentAt, daysFrom } from '@/core/forecast/timeline';
import { formatQuantity, type FormattedQuantity } from '@/core/format/quantity';
import { compareWithYesterday, describeBasis } from '@/core/places/now-words';
import type { Place } from '@/core/places/place';
import { useUnits } from '@/state/layout';
import { useNow } from '@/state/now';
import { space } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { DataSetBadge, useDataSetName } from '@/ui/chrome/DataSetBadge';
import { openDetail } from '@/ui/detail/links';
import { WeatherGlyph } from '@/ui/glyphs/WeatherGlyph';
import { Card, Divider } from '@/ui/primitives/Card';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { SkyWash } from './SkyWash';

interface Figure {
  label: string;
  value: FormattedQuantity;
  tone: ColorName;
}

/** The answer that most people came for. It opens the temperature's detail. */
export function ConditionsHeader({ place, snapshot }: { place: Place; snapshot: ForecastSnapshot }) {
  const { isLargeText } = useTheme();
  const units = useUnits();
  const nowMs = useNow();
  const dataSetName = useDataSetName();

  const current = currentAt(snapshot, nowMs);
  const [today] = daysFrom(snapshot, nowMs);
  const sky = { condCode: current?.condCode ?? null, isDay: current?.isDay ?? true };
  const degrees = (celsius?: number | null) => formatQuantity('temperature', celsius, units);
  const temperature = degrees(current?.tempC);
  const condition = conditionName(sky.condCode, sky.isDay) ?? 'Conditions unknown';
  const figures: Figure[] = [
    { label: 'Feels like', value: degrees(current?.feelsC), tone: 'heading' },
    { label: 'High', value: degrees(today?.maxC), tone: 'highText' },
    { label: 'Low', value: degrees(today?.minC), tone: 'lowText' },
  ];
  const comparison = compareWithYesterday(snapshot, nowMs, units);
  const basis = current
    ? describeBasis(current, snapshot.issuedAt, nowMs, units)
    : 'The saved forecast has run out. Connect to get a new one.';
  const spoken = [
    `Now ${temperature.spoken}, ${condition}`,
    figures.map(({ label, value }) => `${label} ${value.spoken}`).join(', '),
    comparison,
    basis,
    dataSetName,
  ];

  return (
    <Card aria-label={spoken.filter(Boolean).join('. ')} onPress={() => openDetail(place, 'temperature')}>
      <SkyWash {...sky} />
      <View>
        <View style={styles.now}>
          <View style={styles.reading}>
            <DataSetBadge />
            <Text variant="reading">{temperature.text}</Text>
            {!isLargeText && <Text variant="value">{condition}</Text>}
          </View>
          <WeatherGlyph {...sky} size={isLargeText ? 84 : 104} />
        </View>
        {isLargeText && <Text variant="value">{condition}</Text>}
        <View style={styles.figures}>
          {figures.map(({ label, value, tone }) => (
            <Text key={label} tone="muted">
              {label}{' '}
              <Text weight="bold" tone={tone}>
                {value.text}
              </Text>
            </Text>
          ))}
        </View>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  now: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  reading: { flex: 1, alignItems: 'flex-start' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  notes: { gap: 2 },
});
