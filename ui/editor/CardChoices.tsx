import { StyleSheet, View } from 'react-native';
import { METRIC_DISPLAY } from '@/core/cards/metric-display';
import { capitalize } from '@/core/format/words';
import {
  CARD_VIEWS,
  DETAIL_LEVELS,
  LISTED_METRICS,
  toggleMetric,
  type CardChange,
  type LayoutCard,
  type ListedMetric,
} from '@/core/layout/layout';
import { useCanUse } from '@/state/premium';
import { space } from '@/theme/metrics';
import { openPaywall } from '@/ui/primitives/Lock';
import { Pill, ChoicePills } from '@/ui/primitives/ChoicePills';
import { Text } from '@/ui/primitives/Text';

const VIEW_OPTIONS = CARD_VIEWS.map((value) => ({ value, label: capitalize(value) }));
/** Away from the Precipitation card, their short labels do not say what they are of. */
const FULLER_LABELS: Partial<Record<ListedMetric, string>> = {
  popPct: 'Rain chance',
  precipMm: 'Rain amount',
};

/** How one card is shown: its level and, on Hourly and Daily, its form and metrics. */
export function CardChoices({
  card: { detail, options },
  onChange,
}: {
  card: LayoutCard;
  onChange(change: CardChange): void;
}) {
  const canExpand = useCanUse('expanded-cards');
  const isLocked = (level: string) => level === 'expanded' && !canExpand;
  return (
    <View style={styles.choices}>
      <ChoicePills
        label="Detail level"
        layout="fill"
        options={DETAIL_LEVELS.map((value) => ({ value, label: capitalize(value), locked: isLocked(value) }))}
        value={detail}
        onChange={(level) => (isLocked(level) ? openPaywall('expanded-cards') : onChange({ detail: level }))}
      />
      {options && (
        <>
          <Text variant="label" style={styles.label}>
            Show as
          </Text>
          <ChoicePills
            label="Show as"
            layout="fill"
            options={VIEW_OPTIONS}
            value={options.view}
            onChange={(view) => onChange({ options: { ...options, view } })}
          />
          <Text variant="label" style={styles.label}>
            Metrics
          </Text>
          <View role="group" aria-label="Metrics" style={styles.metrics}>
            {LISTED_METRICS.map((metric) => (
              <Pill
                key={metric}
                label={FULLER_LABELS[metric] ?? METRIC_DISPLAY[metric].label}
                selected={options.metrics.includes(metric)}
                onPress={() => onChange({ options: toggleMetric(options, metric) })}
              />
            ))}
          </View>
          <Text variant="caption" style={styles.label}>
            {detail === 'compact'
              ? 'A compact card lists only the first of these.'
              : 'At least one stays on.'}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm, padding: space.md, paddingTop: space.xs },
  label: { marginTop: space.xs, marginHorizontal: space.xs },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
