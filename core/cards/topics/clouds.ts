import { sayAround, sayHours, type Outlook } from '@/core/cards/outlook';
import { highest, lowest, total, whileKnown } from '@/core/cards/series';
import { currentValue, peakFact, scaleWord, type Topic } from '@/core/cards/topic';

const CLEAR_UNDER_PCT = 38;
const CLOUDY_FROM_PCT = 63;
const LASTING_HOURS = 3;

function cloudSentence(outlook: Outlook): string {
  const now = outlook.current?.cloud;
  const hours = whileKnown(outlook.hourly, 'cloud');
  if (now == null || hours.length === 0) return 'No cloud data for the coming hours.';
  const meanFrom = (at: number) =>
    (total(hours.slice(at, at + LASTING_HOURS), 'cloud') ?? NaN) / LASTING_HOURS;
  const firstHour = (matches: (cloud: number) => boolean) =>
    matches(now)
      ? undefined
      : hours
          .slice(0, 1 - LASTING_HOURS)
          .find(({ cloud }, at) => at > 0 && matches(cloud ?? NaN) && matches(meanFrom(at)));

  const clears = firstHour((cloud) => cloud < CLEAR_UNDER_PCT);
  const cloudsOver = firstHour((cloud) => cloud >= CLOUDY_FROM_PCT);
  if (clears && (!cloudsOver || clears.timeMs < cloudsOver.timeMs)) {
    return `Clearing ${sayAround(outlook, clears.timeMs)}.`;
  }
  if (cloudsOver) return `Clouding over ${sayAround(outlook, cloudsOver.timeMs)}.`;
  const sky =
    now < CLEAR_UNDER_PCT ? 'No lasting thick cloud' : now < CLOUDY_FROM_PCT ? 'Partly cloudy' : 'Few breaks';
  return `${sky} for the next ${sayHours(hours.length)}.`;
}

export const clouds: Topic = {
  name: 'Clouds',
  charted: ['cloud'],
  tabled: ['cloud', 'popPct'],
  dayFigures: 'Each day’s average cover.',
  disputed: [],
  sentence: cloudSentence,
  about:
    'The share of the sky that cloud covers. Thin, high cloud counts too, though the sun shines through.',
  headline: (outlook) => ({ value: currentValue(outlook, 'cloud'), caption: scaleWord(outlook, 'cloud') }),
  facts: (outlook) => [
    peakFact('Clearest', outlook, 'cloud', lowest),
    peakFact('Cloudiest', outlook, 'cloud', highest),
  ],
};
