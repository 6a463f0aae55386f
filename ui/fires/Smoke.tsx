import type { Outlook } from '@/core/cards/outlook';
import { smokeOutlook, type SmokeSighting } from '@/core/fires/smoke';
import { sightingSentence, smokeHeadline, smokeSentence } from '@/core/fires/smoke-words';
import { hoursOf } from '@/core/forecast/timeline';
import { SCALES } from '@/core/scales/scales';
import { HOUR_MS } from '@/core/time';
import { Summary } from '@/ui/cards/Summary';
import { TimeChart } from '@/ui/charts/TimeChart';
import { Text } from '@/ui/primitives/Text';

/** Keeps a trace of smoke from filling the chart. */
const LEAST_AXIS_UG_M3 = 20;
/** A shorter bar cannot be seen. */
const TRACE_UG_M3 = 0.5;

export const smokeAhead = ({ snapshot, nowMs }: Outlook) => smokeOutlook(hoursOf(snapshot), nowMs);

interface SmokeProps {
  outlook: Outlook;
  overhead: SmokeSighting | null | undefined;
  /** Charts even a trace, with a cursor. Otherwise a small one appears only when smoke is coming. */
  full: boolean;
}

/** When smoke should arrive at a place and clear. */
export function Smoke({ outlook, overhead, full }: SmokeProps) {
  const smoke = smokeAhead(outlook);
  const points = smoke?.hours.map(({ timeMs, ugM3 }) => ({ timeMs, value: ugM3 })) ?? [];
  return (
    <>
      <Summary value={smokeHeadline(smoke)} sentence={smokeSentence(outlook, smoke)} />
      {smoke && (full ? points.some(({ value }) => value >= TRACE_UG_M3) : smoke.spell) && (
        <TimeChart
          label="Forecast smoke near the ground"
          height={full ? 150 : 88}
          cursor={full}
          legend={full}
          timeZone={outlook.timeZone}
          fromMs={points[0]!.timeMs}
          toMs={points.at(-1)!.timeMs + HOUR_MS}
          axisIncludes={[0, LEAST_AXIS_UG_M3]}
          series={[{ name: 'Smoke', quantity: 'concentration', shape: 'bars', color: SCALES.smoke, points }]}
        />
      )}
      {overhead && <Text variant="caption">{sightingSentence(outlook, overhead)}</Text>}
    </>
  );
}
