import { curveMonotoneX, line } from 'd3-shape';
import Svg, { Circle, Path } from 'react-native-svg';
import { lerp } from '@/core/numbers';
import { waterAt, type TidePoint } from '@/core/tides/curve';
import { HOUR_MS } from '@/core/time';
import { useNow } from '@/state/now';
import { useTheme } from '@/ui/primitives/theme';

const HEIGHT = 34;
const DOT = 4.5;

/** A compact card's picture: the curve from four hours ago to twelve ahead, with a dot for now. */
export function TideSpark({ points, width }: { points: TidePoint[]; width: number }) {
  const { palette } = useTheme();
  const nowMs = useNow();
  const [fromMs, toMs] = [nowMs - 4 * HOUR_MS, nowMs + 12 * HOUR_MS];
  const shown = points.filter(({ timeMs }) => timeMs >= fromMs && timeMs <= toMs);
  const water = waterAt(shown, nowMs);
  if (!water) return null;

  const heights = shown.map(({ heightM }) => heightM);
  const [lowM, highM] = [Math.min(...heights), Math.max(...heights)];
  const x = ({ timeMs }: { timeMs: number }) => (width * (timeMs - fromMs)) / (toMs - fromMs);
  const y = ({ heightM }: { heightM: number }) =>
    lerp(HEIGHT - DOT, DOT, (heightM - lowM) / (highM - lowM || 1));
  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <Path
        d={line<TidePoint>(x, y).curve(curveMonotoneX)(shown) ?? ''}
        fill="none"
        stroke={palette.rain}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Circle cx={x({ timeMs: nowMs })} cy={y(water)} r={DOT} fill={palette.heading} />
    </Svg>
  );
}
