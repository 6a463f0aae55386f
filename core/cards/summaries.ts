import { conditionName, conditionOf } from '@/core/forecast/conditions';
import type { MetricId } from '@/core/forecast/metrics';
import type { Day } from '@/core/forecast/snapshot';
import { compassWord } from '@/core/format/compass';
import type { FormattedQuantity } from '@/core/format/quantity';
import { capitalize, joinWithAnd } from '@/core/format/words';
import { floorTo, HOUR_MS } from '@/core/time';
import { formatMetric } from './metric-display';
import { sayAround, sayDay, sayHour, sayValue, type Outlook } from './outlook';
import { dayLow, dayValue, whileKnown } from './series';
import { sayClock } from './sun';
import type { Fact, Headline } from './topic';
import { temperatureSentence } from './topics/temperature';

const FALLING_NAMES = { rain: 'rain', snow: 'snow', mixed: 'wintry mix' };

/** When something starts or stops falling; on a dry day, where the temperature is going. */
export function hourlySentence(outlook: Outlook): string {
  const hours = whileKnown(outlook.hourly, 'condCode');
  const start = hours.find((hour) => conditionOf(hour.condCode)?.falls);
  if (!start) return temperatureSentence(outlook);

  const end = hours.find((hour) => hour.timeMs > start.timeMs && !conditionOf(hour.condCode)?.falls);
  const spell = hours.slice(hours.indexOf(start), end && hours.indexOf(end));
  const name = capitalize(nameWhatFalls(spell));
  const next = end && hours.find((hour) => hour.timeMs > end.timeMs && conditionOf(hour.condCode)?.falls);
  const nextName = next && (nameWhatFalls([next]) === nameWhatFalls(spell) ? 'again' : nameWhatFalls([next]));
  const again = next ? `, and ${nextName} from ${sayHour(outlook, next.timeMs)}` : '';
  if (start === hours[0]) {
    const what = conditionOf(outlook.current?.condCode ?? null)?.falls ? name : `${name} at times`;
    return end
      ? `${what} until about ${sayHour(outlook, end.timeMs)}${again}.`
      : `${what} through the coming hours.`;
  }
  return spell.length === 1 && end
    ? `${name} for a short while ${sayAround(outlook, start.timeMs)}${again}.`
    : `${name} from about ${sayHour(outlook, start.timeMs)}.`;
}

function nameWhatFalls(periods: { condCode: number | null }[]): string {
  const kinds = new Set(periods.flatMap(({ condCode }) => conditionOf(condCode)?.falls ?? []));
  const [only] = kinds;
  if (only && kinds.size === 1) return FALLING_NAMES[only];
  return kinds.has('rain') && kinds.has('snow')
    ? 'rain and snow'
    : joinWithAnd([...kinds].map((kind) => FALLING_NAMES[kind]));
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

/** A day's figure: "37° / 31°" where it has a high and a low. */
export function formatDayValue({ units }: Outlook, day: Day, metric: MetricId): FormattedQuantity {
  const high = formatMetric(metric, dayValue(day, metric), units);
  if (dayLow(day, metric) === undefined) return high;
  const low = formatMetric(metric, dayLow(day, metric), units);
  const suffix = ` / ${low.text}`;
  return {
    number: high.text,
    suffix,
    text: high.text + suffix,
    spoken: `High ${high.spoken}, low ${low.spoken}`,
  };
}

export function dayHeadline(outlook: Outlook, day: Day): Headline & { sentence: string } {
  return {
    value: formatDayValue(outlook, day, 'tempC'),
    caption: conditionName(day.condCode, day.polar !== 'night') ?? undefined,
    sentence: day.polar
      ? `The sun stays ${day.polar === 'day' ? 'up' : 'down'} all day.`
      : `Daylight ${sayClock(outlook, day.sunrise)} to ${sayClock(outlook, day.sunset)}.`,
  };
}

export function dayFacts(outlook: Outlook, day: Day): Fact[] {
  const value = (metric: 'precipMm' | 'snowMm' | 'windKph') =>
    formatMetric(metric, day[metric], outlook.units);
  const wind = [
    day.windDeg !== null && `from the ${compassWord(day.windDeg)}`,
    day.gustKph !== null && `gusts to ${sayValue(outlook, 'gustKph', day.gustKph)}`,
  ];
  const madeAtMs = Date.parse(outlook.snapshot.current.time);
  const since =
    outlook.nowMs - madeAtMs < HOUR_MS
      ? 'rest of the day'
      : `after ${sayHour(outlook, floorTo(madeAtMs, HOUR_MS))}`;
  const note = (...parts: (string | false)[]) =>
    capitalize([Date.parse(day.startsAt) <= madeAtMs && since, ...parts].filter(Boolean).join(', ')) ||
    undefined;
  return [
    ...(day.snowMm ? [{ label: 'Snow', value: value('snowMm'), note: note() }] : []),
    {
      label: day.snowMm ? 'As water' : 'Precipitation',
      value: value('precipMm'),
      note: note(day.popPct !== null && `${sayValue(outlook, 'popPct', day.popPct)} chance`),
    },
    { label: 'Strongest wind', value: value('windKph'), note: note(...wind) },
  ];
}
