import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { StyleSheet, View } from 'react-native';
import { formatMetric } from '@/core/cards/metric-display';
import type { ListedMetric } from '@/core/layout/layout';
import type { Units } from '@/core/units/units';
import { Icon, type IconShape } from '@/ui/primitives/Icon';
import { Text } from '@/ui/primitives/Text';
import { WindArrow } from './WindArrow';

/** What tells one small figure from another: a word or an icon. */
const TAGS: Partial<Record<ListedMetric, string | IconShape>> = {
  feelsC: 'Feels',
  popPct: DropIcon,
  gustKph: 'Gust',
  uv: 'UV',
  humidity: 'RH',
  dewC: 'Dew',
  pressureMb: GaugeIcon,
  cloud: CloudIcon,
  visKm: EyeIcon,
  aqi: 'AQI',
};
const LONG_WITH_UNIT: ListedMetric[] = ['windKph', 'gustKph', 'pressureMb'];

/** A lower chance stays muted, so that the hours worth an umbrella stand out. */
const LIKELY_PCT = 20;

interface ReadingProps {
  metric: ListedMetric;
  value: number | null;
  windDeg: number | null;
  units: Units;
  /** Leaves out a unit that an hour's column has no room for. */
  narrow?: boolean;
}

/** One small figure of an hour or a day. */
export function Reading({ metric, value, windDeg, units, narrow }: ReadingProps) {
  const tag = TAGS[metric];
  const { number, text } = formatMetric(metric, value, units);
  const isWet =
    value !== null && ((metric === 'popPct' && value >= LIKELY_PCT) || (metric === 'precipMm' && value > 0));
  const figure = narrow && LONG_WITH_UNIT.includes(metric) ? number : text;
  return (
    <View style={styles.reading}>
      {metric === 'windKph' && windDeg !== null && <WindArrow fromDeg={windDeg} />}
      {typeof tag === 'function' && (
        <Icon icon={tag} size={11} tone={isWet ? 'rain' : 'faint'} weight="fill" />
      )}
      <Text variant="caption" weight={isWet ? 'bold' : 'medium'} tone={isWet ? 'rainText' : 'muted'} tabular>
        {typeof tag === 'string' ? `${tag} ${figure}` : figure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ reading: { flexDirection: 'row', alignItems: 'center', gap: 3 } });
