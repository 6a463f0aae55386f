import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { StyleSheet, View } from 'react-native';
import { METRIC_DISPLAY } from '@/core/cards/metric-display';
import { speakHour } from '@/core/cards/spoken';
import { hourlySentence } from '@/core/cards/summaries';
import { TOPICS } from '@/core/cards/topics';
import { formatHour } from '@/core/format/time';
import { DEFAULT_OPTIONS, type ListedMetric } from '@/core/layout/layout';
import { MetricChart, type ChartedMetrics } from '@/ui/charts/MetricChart';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import type { CardDefinition, CardProps } from './definition';
import { Facts } from './Facts';
import { HourCell } from './HourCell';
import { HourRail } from './HourRail';
import { spokenAs } from './spoken';
import { Sentence } from './Summary';

const GLANCE_CELL = 46;
const GLANCE_HOURS_APART = 3;

/** Metrics in the same unit share a chart, and the chance of precipitation rides over its amount. */
function groupForCharts(metrics: ListedMetric[]): ChartedMetrics[] {
  const groups = new Map<string, ChartedMetrics>();
  for (const metric of metrics) {
    const { quantity } = METRIC_DISPLAY[metric];
    const key = metric === 'popPct' ? 'rain' : ['percent', 'index'].includes(quantity) ? metric : quantity;
    const group = groups.get(key);
    groups.set(key, !group ? [metric] : metric === 'precipMm' ? [metric, ...group] : [...group, metric]);
  }
  return [...groups.values()];
}

function FewHours({ outlook, width, metrics }: CardProps & { metrics: ListedMetric[] }) {
  const { hourly, timeZone, units } = outlook;
  const cellWidth = GLANCE_CELL * useTheme().textScale * (metrics[0] === 'tempC' ? 1 : 1.25);
  const hours = hourly.filter((_, index) => index % GLANCE_HOURS_APART === 1);
  return (
    <>
      <View style={styles.few}>
        {hours.slice(0, Math.floor(width / cellWidth)).map((hour) => (
          <View key={hour.timeMs} {...spokenAs(speakHour(outlook, hour, metrics))}>
            <HourCell
              title={formatHour(hour.timeMs, timeZone, units)}
              hour={hour}
              metrics={metrics}
              units={units}
            />
          </View>
        ))}
      </View>
      <Text variant="caption">{hourlySentence(outlook)}</Text>
    </>
  );
}

function Hourly(props: CardProps) {
  const { place, outlook, level, width, options: { view, metrics } = DEFAULT_OPTIONS.hourly } = props;
  if (outlook.hourly.length === 0) return <Sentence>No forecast for the coming hours.</Sentence>;
  if (level === 'compact') return <FewHours {...props} metrics={metrics.slice(0, 1)} />;

  const isExpanded = level === 'expanded';
  const groups = groupForCharts(metrics);
  const charted = view === 'chart' ? groups : groups.slice(0, isExpanded ? 1 : 0);
  return (
    <>
      <Sentence>{hourlySentence(outlook)}</Sentence>
      {view === 'list' && <HourRail place={place} outlook={outlook} metrics={metrics} width={width} />}
      {charted.map((group, index) => (
        <MetricChart
          key={group[0]}
          outlook={outlook}
          metrics={group}
          stacked={charted.length > 1}
          height={isExpanded ? 160 : index === 0 ? 132 : 100}
        />
      ))}
      {isExpanded && <Facts facts={TOPICS.temperature.facts(outlook)} />}
    </>
  );
}

export const hourlyCard: CardDefinition = {
  title: 'Hourly',
  icon: ClockIcon,
  heights: { compact: 190, standard: 235, expanded: 590 },
  Body: Hourly,
  detail: { topic: 'temperature' },
};

const styles = StyleSheet.create({ few: { flexDirection: 'row', justifyContent: 'space-between' } });
