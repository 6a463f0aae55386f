import type { TimeSpan } from '@/core/cards/series';
import type { ForecastSnapshot } from '@/core/forecast/snapshot';
import { formatTime } from '@/core/format/time';
import { lerp } from '@/core/numbers';
import { waterAt, type TidePoint } from '@/core/tides/curve';
import { nightsIn, spanOf, turnsWithin } from '@/core/tides/days';
import type { TideDay } from '@/core/tides/prediction';
import { turnName } from '@/core/tides/words';
import { useForecast } from '@/state/forecast';
import { useUnits } from '@/state/layout';
import { useNow } from '@/state/now';
import type { Tides } from '@/state/tides';
import { useOutlook } from '@/ui/cards/outlook';
import { TimeChart } from '@/ui/charts/TimeChart';
import { useTheme } from '@/ui/primitives/theme';
import { useRuleSpans } from '@/ui/rules/rule-spans';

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

function Curve({
  highlights,
  tides,
  day,
  inWeek,
  cursor = true,
  label,
  height,
}: TideChartProps & { highlights?: TimeSpan[] }) {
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
      highlights={highlights}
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

function CurveWithRules({ snapshot, ...props }: TideChartProps & { snapshot: ForecastSnapshot }) {
  const highlights = useRuleSpans({ place: props.tides.place, outlook: useOutlook(snapshot) }, ['tideM']);
  return <Curve {...props} highlights={highlights} />;
}

/** A day's curve on the station's clock, over its night and the hours that match the user's tide rules. */
export function TideChart(props: TideChartProps) {
  const { data: snapshot } = useForecast(props.tides.place);
  return snapshot ? <CurveWithRules {...props} snapshot={snapshot} /> : <Curve {...props} />;
}
