import { MINUTES_AHEAD } from '@/core/precipitation/minutes';
import { KIND_NAMES } from '@/core/precipitation/sentences';
import { SCALES } from '@/core/scales/scales';
import { MINUTE_MS } from '@/core/time';
import { TimeChart } from '@/ui/charts/TimeChart';
import { useTheme } from '@/ui/primitives/theme';
import type { HourProps } from './Headline';

/** So that drizzle does not fill the chart. */
const AXIS_MM_HR = [0, 2.5];

/** Radar's minutes in figures and clock times, with a cursor. */
export function MinuteChart({ hour: { minutes, timing, nowMs }, outlook }: HourProps) {
  const { palette } = useTheme();
  const kind = timing.kind ?? 'rain';
  const fromMs = minutes[0] ? Date.parse(minutes[0].time) : nowMs;
  const pointsOf = (field: 'intensityMmHr' | 'chancePct') =>
    minutes.map((minute) => ({ timeMs: Date.parse(minute.time), value: minute[field] }));
  return (
    <TimeChart
      label="Precipitation, minute by minute"
      fromMs={fromMs}
      toMs={fromMs + MINUTES_AHEAD * MINUTE_MS}
      timeZone={outlook.timeZone}
      axisIncludes={AXIS_MM_HR}
      series={[
        {
          name: kind === 'rain' ? KIND_NAMES.rain : `${KIND_NAMES[kind]} as water`,
          quantity: 'rainRate',
          shape: 'bars',
          color: SCALES[kind],
          points: pointsOf('intensityMmHr'),
        },
        {
          name: 'Chance',
          quantity: 'percent',
          shape: 'dashed',
          color: palette.muted,
          points: pointsOf('chancePct'),
        },
      ]}
    />
  );
}
