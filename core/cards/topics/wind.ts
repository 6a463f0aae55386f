import { sayAround, sayValue, type Outlook } from '@/core/cards/outlook';
import { highest } from '@/core/cards/series';
import { currentFact, currentValue, peakFact, scaleWord, type Topic } from '@/core/cards/topic';
import { compassWord } from '@/core/format/compass';

/** Under this, a vane no longer turns. */
export const CALM_KPH = 1;
const NOTABLE_GUST_KPH = 25;

function windSentence(outlook: Outlook): string {
  const [wind, gust] = [highest(outlook.hourly, 'windKph'), highest(outlook.hourly, 'gustKph')];
  if (gust && gust.value >= Math.max(NOTABLE_GUST_KPH, wind?.value ?? 0)) {
    return `Gusts to ${sayValue(outlook, 'gustKph', gust.value)} ${sayAround(outlook, gust.timeMs)}.`;
  }
  if (!wind) return 'No wind data for the coming hours.';
  return `Up to ${sayValue(outlook, 'windKph', wind.value)} ${sayAround(outlook, wind.timeMs)}.`;
}

export const wind: Topic = {
  name: 'Wind',
  charted: ['windKph', 'gustKph'],
  tabled: ['windKph', 'gustKph', 'windDeg'],
  dayFigures: 'Each day’s strongest wind.',
  disputed: ['windKph'],
  sentence: windSentence,
  about:
    'Wind speed is an average over a few minutes in the open, and a gust lasts a few seconds. Arrows point the way it blows.',
  headline(outlook) {
    const { windKph, windDeg } = outlook.current ?? {};
    const hasDirection = windDeg != null && windKph != null && windKph >= CALM_KPH;
    return {
      value: currentValue(outlook, 'windKph'),
      caption: hasDirection ? `From the ${compassWord(windDeg)}` : scaleWord(outlook, 'windKph'),
    };
  },
  facts: (outlook) => [
    currentFact('Gusts now', outlook, 'gustKph'),
    peakFact('Strongest wind', outlook, 'windKph', highest),
    peakFact('Strongest gust', outlook, 'gustKph', highest),
  ],
};
