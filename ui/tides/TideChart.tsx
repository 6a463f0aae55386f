import { formatTime } from '@/core/format/time';
import { lerp } from '@/core/numbers';
import { waterAt, type TidePoint } from '@/core/tides/curve';
import { nightsIn, spanOf, turnsWithin } from '@/core/tides/days';
import type { TideDay } from '@/core/tides/prediction';
import { turnName } from '@/core/tides/words';
import { useUnits } from '@/state/layout';
import { useNow } from '@/state/now';
import type { Tides } from '@/state/tides';
import { TimeChart } from '@/ui/charts/TimeChart';
import { useTheme } from '@/ui/primitives/theme';

interface TideChartProps {
  tides: Tides;
  day: TideDay;
  label: string;
  height: number;
  cursor?: boolean;
  /** One of a week's charts: on the week's scale, and with its times written below it instead. */
  inWeek?: boolean;
}

/** A height that leaves the lowest tide's label room beneath it. */
function roomUnder(turns: TidePoint[]): number[] {
  const heights = turns.map(({ heightM }) => heightM);
  return heights.length < 2 ? [] : [lerp(Math.min(...heights), Math.max(...heights), -0.22)];
}

/** A day's curve on the station's clock, over its night and daylight. */
export function TideChart({ tides, day, inWeek, cursor = true, label, height }: TideChartProps) {
  const { points, station, days, curveEstimated } = tides;
  const { palette, isLargeText } = useTheme();
  const units = useUnits();
  const turns = turnsWithin(points, spanOf(day));
  const heights = points.map(({ timeMs, heightM }) => ({ timeMs, value: heightM }));

  function noteAt(timeMs: number) {
    const turn = turns.find((one) => one.timeMs === timeMs);
    if (turn) return `${turnName(turn)} tide`;
    return waterAt(points, timeMs)?.rising ? 'Rising' : 'Falling';
  }

  return (
    <TimeChart
      label={label}
      height={isLargeText ? height * 1.3 : height}
      {...spanOf(day)}
      cursor={cursor}
      legend={cursor && !inWeek}
      timeZone={station.timeZone}
      nowMs={useNow()}
      nights={nightsIn(days)}
      axisIncludes={inWeek ? heights.map(({ value }) => value) : roomUnder(turns)}
      series={[
        {
          name: curveEstimated ? 'Estimated height' : 'Height',
          quantity: 'height',
          shape: 'area',
          color: palette.rain,
          points: heights,
        },
      ]}
      marks={(inWeek ? [] : turns).map(({ timeMs, heightM, type }) => ({
        timeMs,
        value: heightM,
        text: formatTime(timeMs, station.timeZone, units),
        below: type === 'L',
      }))}
      noteAt={noteAt}
    />
  );
}
