import { sayHour, sayValue, type Outlook } from '@/core/cards/outlook';
import { highest, lowest } from '@/core/cards/series';
import { currentFact, currentValue, peakFact, type Topic } from '@/core/cards/topic';
import { conditionName } from '@/core/forecast/conditions';
import { formatQuantity } from '@/core/format/quantity';
import { capitalize } from '@/core/format/words';

const NOTICEABLE_C = 1.5;
const TOO_WARM_FOR_WIND_CHILL_C = 20;

export function temperatureSentence(outlook: Outlook): string {
  const [high, low] = [highest(outlook.hourly, 'tempC'), lowest(outlook.hourly, 'tempC')];
  if (!high || !low) return 'No temperature data for the coming hours.';
  const say = (value: number) => sayValue(outlook, 'tempC', value);
  if (high.value - low.value < NOTICEABLE_C) return `Steady near ${say(high.value)}.`;

  const turns = [
    { ...high, direction: 'up' },
    { ...low, direction: 'down' },
  ]
    .filter(({ timeMs }) => timeMs > outlook.nowMs)
    .sort((one, other) => one.timeMs - other.timeMs)
    .map(({ direction, value, timeMs }) => `${direction} to ${say(value)} by ${sayHour(outlook, timeMs)}`);
  return `${capitalize(turns.join(', then ').replace(/(tomorrow.*) tomorrow/, '$1'))}.`;
}

function feelsLikeSentence(outlook: Outlook): string {
  const { tempC, feelsC } = outlook.current ?? {};
  if (tempC == null || feelsC == null) return 'No feels-like reading right now.';
  const gapC = Math.abs(feelsC - tempC);
  if (gapC < NOTICEABLE_C) return 'It feels about the same as the air temperature.';
  const gap = formatQuantity('temperatureChange', gapC, outlook.units).text;
  if (feelsC > tempC) return `Humidity makes it feel ${gap} warmer.`;
  return tempC > TOO_WARM_FOR_WIND_CHILL_C
    ? `Dry air makes it feel ${gap} cooler.`
    : `Wind makes it feel ${gap} colder.`;
}

export const temperature: Topic = {
  name: 'Temperature',
  charted: ['tempC'],
  tabled: ['tempC', 'feelsC', 'popPct'],
  dayFigures: 'Each day’s high and low.',
  disputed: ['minC', 'maxC'],
  sentence: temperatureSentence,
  about: 'Air temperature is taken in the shade, about head height. On a clear night the ground gets colder.',
  headline: (outlook) => ({
    value: currentValue(outlook, 'tempC'),
    caption: conditionName(outlook.current?.condCode ?? null, outlook.current?.isDay) ?? undefined,
  }),
  facts: (outlook) => [
    peakFact('Highest', outlook, 'tempC', highest),
    peakFact('Lowest', outlook, 'tempC', lowest),
    currentFact('Feels like now', outlook, 'feelsC'),
  ],
};

export const feelsLike: Topic = {
  name: 'Feels like',
  charted: ['feelsC', 'tempC'],
  tabled: ['feelsC', 'tempC', 'windKph'],
  dayFigures: 'Each day’s high and low, and its strongest wind.',
  disputed: ['minC', 'maxC'],
  sentence: feelsLikeSentence,
  about: 'Wind makes cold air feel colder, and humidity makes warm air feel warmer. Direct sun adds more.',
  headline: (outlook) => ({ value: currentValue(outlook, 'feelsC'), caption: 'Feels like now' }),
  facts: (outlook) => [
    peakFact('Feels warmest', outlook, 'feelsC', highest),
    peakFact('Feels coldest', outlook, 'feelsC', lowest),
    currentFact('Temperature now', outlook, 'tempC'),
  ],
};
