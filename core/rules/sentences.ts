import type { TimeSpan } from '@/core/cards/series';
import { compassWord } from '@/core/format/compass';
import { formatQuantity } from '@/core/format/quantity';
import { formatDay, formatHour, formatWeekday } from '@/core/format/time';
import { localDate, type Zone } from '@/core/format/zone';
import { capitalize, joinWithAnd } from '@/core/format/words';
import { DAY_MS, HOUR_MS, toIso } from '@/core/time';
import type { Units } from '@/core/units/units';
import { RULE_METRICS, type RuleMetricId } from './metrics';
import { EVERY_DAY, WEEKDAYS, type RuleCondition, type RuleTerms } from './rule';
import { writeThreshold } from './threshold';

const FIRST_SUNDAY_MS = 3 * DAY_MS;

export const weekdayName = (weekday: number, length?: 'long'): string =>
  formatWeekday(toIso(FIRST_SUNDAY_MS + weekday * DAY_MS), length);

export const hourName = (hour: number, units: Units): string => formatHour(hour * HOUR_MS, 0, units);

/** As it reads inside a sentence: "dew point", but "UV index". */
export const metricWords = (metric: RuleMetricId): string =>
  RULE_METRICS[metric].name.replace(/^.[a-z]/, (start) => start.toLowerCase());

function thresholdWords({ metric, value }: RuleCondition, units: Units): string {
  return (
    writeThreshold(metric, value, units) + formatQuantity(RULE_METRICS[metric].quantity, value, units).suffix
  );
}

/** A floor and a ceiling on one metric are said together, in the floor's place. */
function conditionWords(conditions: RuleCondition[], units: Units): string[] {
  return conditions.flatMap((condition) => {
    const { metric, test, value } = condition;
    if (test === 'around') return `wind from the ${compassWord(value)}`;
    const [name, threshold] = [metricWords(metric), thresholdWords(condition, units)];
    const [partner, ...more] = conditions.filter((other) => other !== condition && other.metric === metric);
    if (!partner || partner.test === test || more.length > 0)
      return `${name} ${test === 'atMost' ? 'at most' : 'at least'} ${threshold}`;
    return test === 'atLeast' ? `${name} ${threshold} to ${thresholdWords(partner, units)}` : [];
  });
}

function dayWords(days: number[]): string {
  const chosen = EVERY_DAY.filter((day) => days.includes(day));
  const named = { [EVERY_DAY.join()]: '', [WEEKDAYS.join()]: 'on weekdays', '0,6': 'on weekends' };
  return named[chosen.join()] ?? `on ${joinWithAnd(chosen.map((day) => weekdayName(day)))}`;
}

/** "Wind at most 10 mph, in daylight, on weekends, for 2 hours or more." */
export function ruleSentence(
  { conditions, light, days, fromHour, toHour, shortestHours }: RuleTerms,
  units: Units,
): string {
  const clauses = [
    joinWithAnd(conditionWords(conditions, units)),
    { any: '', day: 'in daylight', night: 'after sunset' }[light],
    dayWords(days),
    fromHour === toHour ? '' : `from ${hourName(fromHour, units)} to ${hourName(toHour, units)}`,
    shortestHours > 1 ? `for ${shortestHours} hours or more` : '',
  ];
  return `${capitalize(clauses.filter(Boolean).join(', '))}.`;
}

/** "Tomorrow 7 AM to 9 AM", or "Now until Saturday 6 PM". */
export function windowWords(
  { fromMs, toMs }: TimeSpan,
  nowMs: number,
  zoneAt: (timeMs: number) => Zone,
  units: Units,
): string {
  const dateOf = (timeMs: number) => localDate(timeMs, zoneAt(timeMs));
  const hourOf = (timeMs: number) => formatHour(timeMs, zoneAt(timeMs), units);
  const dayAndHour = (timeMs: number) =>
    `${formatDay(dateOf(timeMs), dateOf(nowMs), 'long')} ${hourOf(timeMs)}`;
  const lengthMs = toMs - Math.max(fromMs, nowMs);
  const start = fromMs <= nowMs ? 'Now' : dayAndHour(fromMs);
  if (lengthMs > 5 * DAY_MS) return `${start} and all week`;
  const end = lengthMs < DAY_MS ? hourOf(toMs) : dayAndHour(toMs).replace('Tomorrow', 'tomorrow');
  return `${start} ${fromMs <= nowMs ? 'until' : 'to'} ${end}`;
}
