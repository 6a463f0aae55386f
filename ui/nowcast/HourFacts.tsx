import { compassWord } from '@/core/format/compass';
import { formatQuantity } from '@/core/format/quantity';
import { formatTime } from '@/core/format/time';
import { highestChancePct, totalMm } from '@/core/precipitation/summary';
import { Facts, type Fact } from '@/ui/cards/Facts';
import type { HourProps } from './Headline';

const STILL_BELOW_KPH = 3;

export function HourFacts({ hour: { minutes, timing, basis }, outlook: { timeZone, units } }: HourProps) {
  const facts: Fact[] = [];
  const addTime = (label: string, instantMs: number | null) => {
    if (instantMs !== null && timing.toTheMinute)
      facts.push({ label, value: formatTime(instantMs, timeZone, units) });
  };
  addTime('Starts', timing.outlook === 'starts' ? timing.startsAt : null);
  addTime('Eases', timing.easesAt);
  addTime('Stops', timing.stopsAt);

  if (timing.kind) {
    const note = timing.kind === 'rain' ? undefined : 'As melted water';
    facts.push(
      { label: 'At its peak', value: formatQuantity('rainRate', timing.peakMmHr, units), note },
      { label: 'Total', value: formatQuantity('rain', totalMm(minutes), units), note },
    );
  }
  const chancePct = highestChancePct(minutes);
  if (chancePct !== null)
    facts.push({ label: 'Highest chance', value: formatQuantity('percent', chancePct, units) });
  if (timing.kind && basis.motion && basis.motion.speedKph >= STILL_BELOW_KPH) {
    const { fromDeg, speedKph } = basis.motion;
    facts.push({
      label: `Moving from the ${compassWord(fromDeg)}`,
      value: formatQuantity('wind', speedKph, units),
    });
  }
  return <Facts facts={facts} />;
}
