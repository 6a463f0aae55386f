import { sayHour, sayValue, type Outlook } from '@/core/cards/outlook';
import { highest, lowest } from '@/core/cards/series';
import { currentFact, currentValue, peakFact, type Topic } from '@/core/cards/topic';

/** How the air feels follows the dew point; cold air near saturation feels damp all the same. */
function comfortWord({ current }: Outlook): string | undefined {
  if (current?.dewC == null) return undefined;
  const { dewC, humidity: humidityPct } = current;
  if (dewC >= 24) return 'Oppressive';
  if (dewC >= 19) return 'Muggy';
  if (dewC >= 16) return 'Sticky';
  if (humidityPct !== null && humidityPct >= 85) return 'Damp';
  if (humidityPct !== null && humidityPct <= 20) return 'Very dry';
  if (dewC >= 5) return 'Comfortable';
  return humidityPct !== null && humidityPct >= 45 ? 'Crisp' : 'Dry';
}

function humiditySentence(outlook: Outlook): string {
  const dewC = outlook.current?.dewC;
  if (dewC == null) return 'No dew point reading right now.';
  const now = `The dew point is ${sayValue(outlook, 'dewC', dewC)}`;
  const muggiest = highest(outlook.hourly.slice(1), 'dewC');
  if (!muggiest || muggiest.value < dewC + 4) return `${now}.`;
  return `${now}, rising to ${sayValue(outlook, 'dewC', muggiest.value)} by ${sayHour(outlook, muggiest.timeMs)}.`;
}

export const humidity: Topic = {
  name: 'Humidity',
  charted: ['humidity'],
  tabled: ['humidity', 'dewC'],
  dayFigures: 'Each day’s average.',
  disputed: [],
  sentence: humiditySentence,
  about: 'Relative humidity is how near the air is to saturation, so it climbs as the night cools.',
  headline: (outlook) => ({ value: currentValue(outlook, 'humidity'), caption: comfortWord(outlook) }),
  facts: (outlook) => [
    currentFact('Dew point now', outlook, 'dewC'),
    peakFact('Most humid', outlook, 'humidity', highest),
    peakFact('Driest', outlook, 'humidity', lowest),
  ],
};

export const dewPoint: Topic = {
  name: 'Dew point',
  charted: ['dewC', 'tempC'],
  tabled: ['dewC', 'humidity'],
  dayFigures: 'Each day’s average.',
  disputed: [],
  sentence: humiditySentence,
  about: 'The higher the dew point, the muggier it feels. When the air cools to it, dew, frost or fog forms.',
  headline: (outlook) => ({ value: currentValue(outlook, 'dewC'), caption: comfortWord(outlook) }),
  facts: (outlook) => [
    currentFact('Humidity now', outlook, 'humidity'),
    peakFact('Highest', outlook, 'dewC', highest),
    peakFact('Lowest', outlook, 'dewC', lowest),
  ],
};
