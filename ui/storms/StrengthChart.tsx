import { isKnown } from '@/core/cards/series';
import type { Storm } from '@/core/storms/storm';
import { describeRank } from '@/core/storms/strength';
import { trackAhead } from '@/core/storms/track';
import { advisoryWindKph, rankMark } from '@/core/storms/words';
import { useUnits } from '@/state/layout';
import { stormScale } from '@/theme/hazards';
import { TimeChart } from '@/ui/charts/TimeChart';
import { useHomeZone } from '@/ui/tracking/zone';

const LEAST_SPAN_KPH = 90;

/** The forecast wind, with the category marked wherever it changes. */
export function StrengthChart({ storm }: { storm: Storm }) {
  const timeZone = useHomeZone();
  const units = useUnits();
  const points = trackAhead(storm).map((point) => ({
    ...point,
    timeMs: Date.parse(point.time),
    value: advisoryWindKph(point, units),
    text: rankMark(point),
  }));
  return (
    <TimeChart
      label={`Forecast wind of ${storm.name}`}
      height={170}
      timeZone={timeZone}
      fromMs={points[0]!.timeMs}
      toMs={points.at(-1)!.timeMs}
      axisSpan={LEAST_SPAN_KPH}
      series={[{ name: 'Sustained wind', quantity: 'wind', shape: 'area', color: stormScale, points }]}
      marks={points.filter(({ text }, index) => text !== points[index - 1]?.text).filter(isKnown)}
      noteAt={(timeMs) => describeRank(points.find((point) => point.timeMs === timeMs) ?? storm)}
    />
  );
}
