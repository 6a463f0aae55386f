import { StyleSheet, View } from 'react-native';
import { formatMetric } from '@/core/cards/metric-display';
import type { TimedHour } from '@/core/forecast/timeline';
import type { ListedMetric } from '@/core/layout/layout';
import type { Units } from '@/core/units/units';
import { WeatherGlyph } from '@/ui/glyphs/WeatherGlyph';
import { Text } from '@/ui/primitives/Text';
import { Reading } from './Reading';

interface HourCellProps {
  title: string;
  hour: TimedHour;
  metrics: ListedMetric[];
  units: Units;
  tense?: 'past' | 'now';
}

/** One hour, top to bottom. A past one recedes, though its words keep their contrast. */
export function HourCell({ title, hour, metrics, units, tense }: HourCellProps) {
  const isPast = tense === 'past';
  return (
    <View style={styles.cell}>
      <Text
        variant="caption"
        weight={tense === 'now' ? 'bold' : 'medium'}
        tone={tense === 'now' ? 'accent' : 'muted'}
        numberOfLines={1}
      >
        {title}
      </Text>
      <View style={isPast && styles.faded}>
        <WeatherGlyph condCode={hour.condCode} isDay={hour.isDay} size={32} />
      </View>
      {metrics.map((metric) =>
        metric === 'tempC' ? (
          <Text
            key={metric}
            variant="heading"
            weight={isPast ? 'medium' : 'bold'}
            tone={isPast ? 'muted' : 'heading'}
            tabular
          >
            {formatMetric(metric, hour.tempC, units).text}
          </Text>
        ) : (
          <Reading key={metric} narrow metric={metric} read={(one) => hour[one]} units={units} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cell: { alignItems: 'center', gap: 4 }, faded: { opacity: 0.45 } });
