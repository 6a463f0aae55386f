import { sayAround, sayHour, sayHours, sayValue, type Outlook } from '@/core/cards/outlook';
import { highest, lowest, whileKnown } from '@/core/cards/series';
import { currentValue, peakFact, scaleWord, type Topic } from '@/core/cards/topic';

const GOOD_VISIBILITY_KM = 9;

function visibilitySentence(outlook: Outlook): string {
  const now = outlook.current?.visKm;
  const hours = whileKnown(outlook.hourly, 'visKm');
  const worst = lowest(hours.slice(1), 'visKm');
  if (now == null || !worst) return 'No visibility data for the coming hours.';
  if (worst.value < GOOD_VISIBILITY_KM && (now >= GOOD_VISIBILITY_KM || worst.value < now / 2)) {
    return `Down to ${sayValue(outlook, 'visKm', worst.value)} ${sayAround(outlook, worst.timeMs)}.`;
  }
  if (now >= GOOD_VISIBILITY_KM) return `A good view for the next ${sayHours(hours.length)}.`;
  const lifts = hours.slice(1).find(({ visKm }) => visKm !== null && visKm >= GOOD_VISIBILITY_KM);
  return lifts
    ? `Improving by ${sayHour(outlook, lifts.timeMs)}.`
    : `Reduced for the next ${sayHours(hours.length)}.`;
}

export const visibility: Topic = {
  name: 'Visibility',
  charted: ['visKm'],
  tabled: ['visKm', 'humidity'],
  dayFigures: 'Each day’s lowest visibility and average humidity.',
  disputed: [],
  sentence: visibilitySentence,
  about: 'How far away a large object can be made out. Fog, rain, snow and smoke all shorten it.',
  headline: (outlook) => ({ value: currentValue(outlook, 'visKm'), caption: scaleWord(outlook, 'visKm') }),
  facts: (outlook) => [
    peakFact('Shortest', outlook, 'visKm', lowest),
    peakFact('Longest', outlook, 'visKm', highest),
  ],
};
