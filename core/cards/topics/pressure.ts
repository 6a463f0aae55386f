import { sayHour, sayValue, type Outlook } from '@/core/cards/outlook';
import { highest, lowest } from '@/core/cards/series';
import { currentValue, peakFact, type Fact, type Topic } from '@/core/cards/topic';
import { formatQuantity } from '@/core/format/quantity';

const STEADY_MB = 1;
const QUICK_MB = 3.5;

/** A word for the change over three hours. */
function pressureTrendWord(changeMb: number): string {
  if (Math.abs(changeMb) < STEADY_MB) return 'Steady';
  return `${changeMb > 0 ? 'Rising' : 'Falling'}${Math.abs(changeMb) >= QUICK_MB ? ' quickly' : ''}`;
}

function pressureSentence(outlook: Outlook): string {
  const { pressureMb, pressureTrendMb } = outlook.current ?? {};
  if (pressureMb == null) return 'No pressure reading right now.';
  const [furthest] = [lowest(outlook.hourly, 'pressureMb'), highest(outlook.hourly, 'pressureMb')]
    .flatMap((point) => point ?? [])
    .sort((one, other) => Math.abs(other.value - pressureMb) - Math.abs(one.value - pressureMb));
  const aheadMb = furthest ? furthest.value - pressureMb : 0;
  const turnsBack = (pressureTrendMb ?? 0) > 0 && aheadMb <= -QUICK_MB;
  if (pressureTrendMb != null && Math.abs(pressureTrendMb) >= STEADY_MB && !turnsBack) {
    const change = formatQuantity('pressure', Math.abs(pressureTrendMb), outlook.units).text;
    return pressureTrendMb > 0
      ? `Up ${change} in 3 hours, a sign of settling weather.`
      : `Down ${change} in 3 hours, a sign of unsettled weather.`;
  }
  if (!furthest) return 'No pressure data for the coming hours.';
  if (Math.abs(aheadMb) < QUICK_MB) return 'Little change in the coming hours.';
  const target = sayValue(outlook, 'pressureMb', furthest.value);
  return `${aheadMb > 0 ? 'Up' : 'Down'} to ${target} by ${sayHour(outlook, furthest.timeMs)}.`;
}

function changeFact({ current, units }: Outlook): Fact {
  const changeMb = current?.pressureTrendMb;
  return {
    label: `${changeMb ? (changeMb > 0 ? 'Rise' : 'Fall') : 'Change'} in 3 hours`,
    value: formatQuantity('pressure', changeMb && Math.abs(changeMb), units),
  };
}

export const pressure: Topic = {
  name: 'Pressure',
  charted: ['pressureMb'],
  tabled: ['pressureMb', 'windKph'],
  dayFigures: 'Each day’s average, and its strongest wind.',
  disputed: [],
  sentence: pressureSentence,
  about:
    'Pressure is given at sea level, so that places compare. A quick fall often comes before wind and rain.',
  headline(outlook) {
    const changeMb = outlook.current?.pressureTrendMb;
    return {
      value: currentValue(outlook, 'pressureMb'),
      caption: changeMb == null ? undefined : pressureTrendWord(changeMb),
    };
  },
  facts: (outlook) => [
    changeFact(outlook),
    peakFact('Highest', outlook, 'pressureMb', highest),
    peakFact('Lowest', outlook, 'pressureMb', lowest),
  ],
};
