import { area, curveMonotoneX } from 'd3-shape';
import { memo, useId } from 'react';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import type { FieldId } from '@/core/map/layers';
import { colorAt } from '@/core/scales/scale';
import { shareOfAxis } from '@/core/timeline/axis';
import { scaleOf, type TimedReading } from '@/core/timeline/reading';
import { useTheme } from '@/ui/primitives/theme';

/** The least range that the curve spans, in base units, so that a trifling change does not fill it. */
const LEAST_RANGE: Record<FieldId, number> = {
  precipitation: 4,
  wind: 30,
  temperature: 6,
  airQuality: 100,
  smoke: 35,
  humidity: 100,
  pressure: 8,
  clouds: 100,
};
const HEADROOM = 4;

interface CurveProps {
  field: FieldId;
  readings: TimedReading[];
  nowMs: number;
  width: number;
  height: number;
}

/** The field's value at the place along the timeline, in the map's colours. It breaks where that is unknown. */
export const Curve = memo(function Curve({ field, readings, nowMs, width, height }: CurveProps) {
  const { palette } = useTheme();
  const gradient = `curve${useId().replace(/\W/g, '')}`;
  const values = readings.flatMap(({ value }) => value ?? []);
  const floats = field === 'temperature' || field === 'pressure';
  const low = floats ? Math.min(...values) - LEAST_RANGE[field] / 4 : 0;
  const range = Math.max(LEAST_RANGE[field], Math.max(...values) - low);
  // A square root keeps drizzle visible beside a downpour.
  const exponent = field === 'precipitation' ? 0.5 : 1;
  const floor = height - 1;

  const shape = area<TimedReading>()
    .defined(({ value }) => value !== null)
    .curve(curveMonotoneX)
    .x(({ timeMs }) => width * shareOfAxis(timeMs - nowMs))
    .y0(floor)
    .y1(({ value }) => floor - (floor - HEADROOM) * (((value ?? low) - low) / range) ** exponent);

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradient} gradientUnits="userSpaceOnUse" x1={0} x2={width} y1={0} y2={0}>
          {readings.flatMap((reading) =>
            reading.value === null ? (
              []
            ) : (
              <Stop
                key={reading.time}
                offset={shareOfAxis(reading.timeMs - nowMs)}
                stopColor={colorAt(scaleOf(field, reading), reading.value)}
              />
            ),
          )}
        </LinearGradient>
      </Defs>
      <Line x2={width} y1={floor} y2={floor} stroke={palette.faint} strokeDasharray="2 4" />
      <Path d={shape(readings) ?? ''} fill={`url(#${gradient})`} fillOpacity={0.45} />
      <Path d={shape.lineY1()(readings) ?? ''} fill="none" stroke={`url(#${gradient})`} strokeWidth={2} />
    </Svg>
  );
});
