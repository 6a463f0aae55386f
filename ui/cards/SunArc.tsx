import { area, line } from 'd3-shape';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { sunArc } from '@/core/cards/sun';
import type { Day } from '@/core/forecast/snapshot';
import { lerp } from '@/core/numbers';
import { DAY_MS } from '@/core/time';
import { useTheme } from '@/ui/primitives/theme';

const SHARES_OF_DAY = Array.from({ length: 145 }, (_, index) => index / 144);

interface SunArcProps {
  day: Day;
  nowMs: number;
  width: number;
  height: number;
}

/** The sun's path from one solar midnight to the next, with the sun where it is now. */
export function SunArc({ day, nowMs, width, height }: SunArcProps) {
  const { palette } = useTheme();
  const { noonMs, heightAt, horizon } = sunArc(day);
  const radius = height > 60 ? 7 : 4.5;
  const margin = radius * 1.8;
  const [lowest, highest] = [Math.min(-1, horizon), Math.max(1, horizon)];
  const y = (level: number) => lerp(height - margin, margin, (level - lowest) / (highest - lowest));
  const x = (share: number) => lerp(margin, width - margin, share);
  const levelAt = (share: number) => heightAt(noonMs + (share - 0.5) * DAY_MS);
  const arcY = (share: number) => y(levelAt(share));

  const daylit = SHARES_OF_DAY.filter((share) => levelAt(share) >= horizon);
  const now = ((nowMs - noonMs) / DAY_MS + 1.5) % 1;
  const isUp = levelAt(now) >= horizon;
  const sun = { cx: x(now), cy: arcY(now) };
  return (
    <Svg aria-hidden width={width} height={height} fill="none" strokeLinecap="round">
      <Path d={line(x, arcY)(SHARES_OF_DAY) ?? ''} stroke={palette.faint} strokeWidth={1.5} />
      <Path d={area(x, y(horizon), arcY)(daylit) ?? ''} fill={palette.sun} opacity={0.16} />
      <Path d={line(x, arcY)(daylit) ?? ''} stroke={palette.sun} strokeWidth={2.5} />
      <Line x2={width} y1={y(horizon)} y2={y(horizon)} stroke={palette.faint} />
      {isUp && <Circle {...sun} r={margin} fill={palette.sun} opacity={0.22} />}
      <Circle
        {...sun}
        r={isUp ? radius : radius * 0.8}
        fill={isUp ? palette.sun : palette.card}
        stroke={isUp ? palette.card : palette.outline}
        strokeWidth={1.75}
      />
    </Svg>
  );
}
