import { StyleSheet, View } from 'react-native';
import { useUnits } from '@/state/layout';
import { space } from '@/theme/metrics';
import type { Chart } from './chart';
import { useChartFontSize } from './ChartText';
import { Cursor } from './Cursor';
import { layOutChart } from './geometry';
import { Legend } from './Legend';
import { Measured } from './Measured';
import { Plot } from './Plot';

export interface TimeChartProps extends Chart {
  /** Names the chart for a screen reader. */
  label: string;
  height?: number;
  /** False for a card's still picture, which lets a press open the card and a swipe change the place. */
  cursor?: boolean;
  legend?: boolean;
}

/** Any quantities through time, in the user's units and on the place's clock. */
export function TimeChart({ label, height = 190, cursor = true, legend = true, ...chart }: TimeChartProps) {
  const units = useUnits();
  const fontSize = useChartFontSize();
  return (
    <View style={styles.chart}>
      <Measured height={height}>
        {(width) => {
          const geometry = layOutChart(chart, units, { width, height, fontSize });
          return (
            <>
              <View aria-hidden style={styles.plot}>
                <Plot chart={chart} geometry={geometry} />
              </View>
              {cursor && <Cursor key={chart.fromMs} chart={chart} geometry={geometry} label={label} />}
            </>
          );
        }}
      </Measured>
      {legend && <Legend chart={chart} />}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { gap: space.sm }, plot: { pointerEvents: 'none' } });
