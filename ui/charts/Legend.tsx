import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { isKnown, type TimeSpan } from '@/core/cards/series';
import { unitLabel } from '@/core/units/quantities';
import { useUnits } from '@/state/layout';
import { space } from '@/theme/metrics';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import type { Chart, ChartSeries } from './chart';
import { pointsWithin } from './geometry';
import { BAND_OPACITY } from './Plot';
import { seriesColor } from './SeriesDrawing';

function Key({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.key}>
      <Svg width={14} height={10}>
        {children}
      </Svg>
      <Text variant="caption" maxScale={1.5}>
        {label}
      </Text>
    </View>
  );
}

function Swatch({ chart, series }: { chart: Chart; series: ChartSeries }) {
  const known = pointsWithin(chart, series).filter(isKnown);
  const color = seriesColor(
    series,
    known.reduce((mean, { value }) => mean + value / known.length, 0),
  );
  if (series.shape === 'bars') return <Rect x={3} width={8} height={10} rx={2} fill={color} />;
  const stroke =
    series.shape === 'dashed'
      ? { strokeWidth: 1.5, strokeDasharray: '3 4' }
      : { strokeWidth: series.shape === 'wash' ? 1.25 : 3 };
  return <Line x1={2} x2={12} y1={5} y2={5} stroke={color} strokeLinecap="round" {...stroke} />;
}

/** Names each mark on a chart, with its unit. */
export function Legend({ chart }: { chart: Chart }) {
  const { palette } = useTheme();
  const units = useUnits();
  const { fromMs, toMs } = chart;
  const isShown = (span: TimeSpan) => span.toMs > fromMs && span.fromMs < toMs;
  const tinted = pointsWithin(chart, chart.series[0]).find(({ colorMeans }) => colorMeans);
  return (
    <View aria-hidden style={styles.legend}>
      {chart.series.map((series) => (
        <Key
          key={series.name}
          label={[series.name, unitLabel(series.quantity, units)].filter(Boolean).join(', ')}
        >
          <Swatch chart={chart} series={series} />
        </Key>
      ))}
      {tinted?.colorMeans ? (
        <Key label={tinted.colorMeans}>
          <Rect x={3} width={8} height={10} rx={2} fill={tinted.color} />
        </Key>
      ) : null}
      {chart.cautions?.some(isShown) && (
        <Key label="Use protection">
          <Rect width={14} height={10} rx={3} fill={palette.warningWash} />
        </Key>
      )}
      {chart.band?.some(({ timeMs, low, high }) => timeMs > fromMs && timeMs < toMs && high > low) && (
        <Key label="Range of sources">
          <Rect width={14} height={10} rx={3} fill={palette.outline} opacity={BAND_OPACITY} />
        </Key>
      )}
      {chart.highlights?.some(isShown) && (
        <Key label="Matches your rule">
          <Rect width={14} height={10} fill={palette.goodWash} />
          <Rect y={7} width={14} height={3} fill={palette.good} />
        </Key>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: 2 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
