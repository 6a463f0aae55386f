import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { SnowflakeIcon } from 'phosphor-react-native/src/icons/Snowflake';
import { StyleSheet, View } from 'react-native';
import { formatMetric, isMostlySnow } from '@/core/cards/metric-display';
import type { MetricId } from '@/core/forecast/metrics';
import type { ListedMetric } from '@/core/layout/layout';
import type { Units } from '@/core/units/units';
import { Icon, type IconShape } from '@/ui/primitives/Icon';
import { Text } from '@/ui/primitives/Text';
import { WindPointer } from './WindPointer';

/** What tells one small figure from another: a word or an icon. */
const TAGS: Partial<Record<MetricId, string | IconShape>> = {
  feelsC: 'Feels',
  popPct: DropIcon,
  snowMm: SnowflakeIcon,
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

/** Whether a metric's figures need more than a plain hour column. */
export const isWordy = (metric: ListedMetric): boolean =>
  metric in TAGS && metric !== 'popPct' && metric !== 'uv';

interface ReadingProps {
  metric: ListedMetric;
  read(metric: MetricId): number | null;
  units: Units;
  /** Leaves out a unit that an hour's column has no room for. */
  narrow?: boolean;
}

/** One small figure of an hour or a day. Where it mostly snows, the amount is the snow's depth, and is marked so. */
export function Reading({ metric: asked, read, units, narrow }: ReadingProps) {
  const metric = asked === 'precipMm' && isMostlySnow(read('precipMm'), read('snowMm')) ? 'snowMm' : asked;
  const [tag, value, windDeg] = [TAGS[metric], read(metric), read('windDeg')];
  const { number, text } = formatMetric(metric, value, units);
  const isWet =
    value !== null && (metric === 'popPct' ? value >= LIKELY_PCT : asked === 'precipMm' && value > 0);
  const fall = metric === 'snowMm' ? 'snow' : 'rain';
  const figure = narrow && LONG_WITH_UNIT.includes(asked) ? number : text;
  return (
    <View style={styles.reading}>
      {metric === 'windKph' && windDeg !== null && <WindPointer fromDeg={windDeg} />}
      {typeof tag === 'function' && (
        <Icon
          icon={tag}
          size={11}
          tone={isWet ? fall : metric === 'popPct' ? 'faint' : 'muted'}
          weight={metric === 'popPct' ? 'fill' : 'bold'}
        />
      )}
      <Text
        variant="caption"
        weight={isWet ? 'bold' : 'medium'}
        tone={isWet ? `${fall}Text` : 'muted'}
        tabular
      >
        {typeof tag === 'string' ? `${tag} ${figure}` : figure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ reading: { flexDirection: 'row', alignItems: 'center', gap: 3 } });
