import { sayAround, sayDay, sayHour, sayValue, type Outlook } from '@/core/cards/outlook';
import { highest, lowest, whileKnown } from '@/core/cards/series';
import { conditionOf } from '@/core/forecast/conditions';
import { formatQuantity } from '@/core/format/quantity';
import { capitalize, joinWithAnd } from '@/core/format/words';

const NOTICEABLE_C = 1.5;
const FALLING_NAMES = { rain: 'rain', snow: 'snow', mixed: 'wintry mix' };

export function temperatureSentence(outlook: Outlook): string {
  const [high, low] = [highest(outlook.hourly, 'tempC'), lowest(outlook.hourly, 'tempC')];
  if (!high || !low) return 'No temperature forecast for the coming hours.';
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

export function feelsLikeSentence(outlook: Outlook): string {
  const { tempC, feelsC } = outlook.current ?? {};
  if (tempC == null || feelsC == null) return 'No feels-like reading right now.';
  const gapC = Math.abs(feelsC - tempC);
  if (gapC < NOTICEABLE_C) return 'It feels about the same as the air temperature.';
  const gap = formatQuantity('temperatureChange', gapC, outlook.units).text;
  return feelsC < tempC ? `Wind makes it feel ${gap} colder.` : `Humidity makes it feel ${gap} warmer.`;
}

/** When something starts or stops falling; on a dry day, where the temperature is going. */
export function hourlySentence(outlook: Outlook): string {
  const hours = whileKnown(outlook.hourly, 'condCode');
  const start = hours.find((hour) => conditionOf(hour.condCode)?.falls);
  if (!start) return temperatureSentence(outlook);

  const end = hours.find((hour) => hour.timeMs > start.timeMs && !conditionOf(hour.condCode)?.falls);
  const spell = hours.slice(hours.indexOf(start), end && hours.indexOf(end));
  const name = capitalize(nameWhatFalls(spell));
  if (start === hours[0]) {
    return end ? `${name} until about ${sayHour(outlook, end.timeMs)}.` : `${name} through the coming hours.`;
  }
  return spell.length === 1 && end
    ? `${name} for a short while ${sayAround(outlook, start.timeMs)}.`
    : `${name} from about ${sayHour(outlook, start.timeMs)}.`;
}

function nameWhatFalls(periods: { condCode: number | null }[]): string {
  const kinds = new Set(periods.flatMap(({ condCode }) => conditionOf(condCode)?.falls ?? []));
  const [only] = kinds;
  if (only && kinds.size === 1) return FALLING_NAMES[only];
  return 'rain and snow';
}

export function dailySentence(outlook: Outlook): string {
  const wetDays = outlook.daily.filter((day) => conditionOf(day.condCode)?.falls);
  const [warmest] = outlook.daily
    .flatMap(({ date, maxC }) => (maxC === null ? [] : { date, maxC }))
    .sort((one, other) => other.maxC - one.maxC);

  const whichDays =
    wetDays.length > 3
      ? `on ${wetDays.length} of the next ${outlook.daily.length} days`
      : joinWithAnd(wetDays.map(({ date }) => sayDay(outlook, date))).replace(/ on /g, ' ');
  const sentences = [
    wetDays.length > 0 && `${capitalize(nameWhatFalls(wetDays))} ${whichDays}.`,
    warmest && `Warmest ${sayDay(outlook, warmest.date)}, at ${sayValue(outlook, 'tempC', warmest.maxC)}.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'No forecast for the coming days.';
}
