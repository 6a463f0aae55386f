import type { TimeSpan } from '@/core/cards/series';
import type { ForecastSnapshot } from '@/core/forecast/snapshot';
import { localTime, type LocalTime, type Zone } from '@/core/format/zone';
import { wrapLongitude } from '@/core/geo';
import { waterAt, type TidePoint } from '@/core/tides/curve';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import type { RuleMetricId } from './metrics';
import { EVERY_DAY, type RuleCondition, type RuleTerms } from './rule';

const AROUND_DEG = 45;
/** A threshold typed in another unit is a hair off in the base one. */
const CONVERSION_SLACK = 1e-6;

/** A place's week as rules read it, by the hour's index. Many rules can share one. */
export interface RuleHours {
  startMs: number;
  count: number;
  isDay(hour: number): boolean;
  valueOf(metric: RuleMetricId, hour: number): number | null;
  clockAt(hour: number): LocalTime;
}

export function ruleHoursOf(
  { week, daily, timeZone }: ForecastSnapshot,
  tides: TidePoint[] = [],
  zoneAt: (timeMs: number) => Zone = () => timeZone,
): RuleHours {
  const startMs = Date.parse(week.startsAt);
  const remembered = <T>(find: (timeMs: number) => T) => {
    const known: T[] = [];
    return (hour: number) => (known[hour] ??= find(startMs + hour * HOUR_MS));
  };
  const derived = {
    tideM: remembered((timeMs) => waterAt(tides, timeMs + HOUR_MS / 2)?.heightM ?? null),
    moonIllum: remembered(
      (timeMs) => daily.find(({ endsAt }) => Date.parse(endsAt) > timeMs)?.moonIllum ?? null,
    ),
  };
  return {
    startMs,
    count: week.isDay.length,
    isDay: (hour) => week.isDay[hour] === 1,
    valueOf: (metric, hour) =>
      metric === 'tideM' || metric === 'moonIllum' ? derived[metric](hour) : (week[metric][hour] ?? null),
    clockAt: remembered((timeMs) => localTime(timeMs, zoneAt(timeMs))),
  };
}

function holds({ test, value: threshold }: RuleCondition, value: number | null): boolean {
  if (value === null) return false;
  if (test === 'around') return Math.abs(wrapLongitude(value - threshold)) <= AROUND_DEG;
  return test === 'atMost' ? value <= threshold + CONVERSION_SLACK : value >= threshold - CONVERSION_SLACK;
}

/** Hours past midnight belong to the day on which their span began. */
function isInSchedule({ days, fromHour, toHour }: RuleTerms, { weekday, hour }: LocalTime): boolean {
  if (fromHour === toHour) return days.includes(weekday);
  const isWithin = (hour - fromHour + 24) % 24 < (toHour - fromHour + 24) % 24;
  return isWithin && days.includes(hour < fromHour ? (weekday + 6) % 7 : weekday);
}

/** All of an hour or none, except in a half-hour zone, where the clock's hour turns within it. */
function scheduledPart(rule: RuleTerms, hours: RuleHours, index: number): TimeSpan {
  const fromMs = hours.startMs + index * HOUR_MS;
  const toMs = fromMs + HOUR_MS;
  if (rule.fromHour === rule.toHour && rule.days.length === EVERY_DAY.length) return { fromMs, toMs };
  const turnMs = toMs - hours.clockAt(index).minute * MINUTE_MS;
  return {
    fromMs: isInSchedule(rule, hours.clockAt(index)) ? fromMs : turnMs,
    toMs: turnMs < toMs && isInSchedule(rule, hours.clockAt(index + 1)) ? toMs : turnMs,
  };
}

const hasTheWeather = (rule: RuleTerms, hours: RuleHours, index: number) =>
  (rule.light === 'any' || hours.isDay(index) === (rule.light === 'day')) &&
  rule.conditions.every((condition) => holds(condition, hours.valueOf(condition.metric, index)));

/** The runs of matching hours that are long enough and have not ended. */
export function windowsOf(rule: RuleTerms, hours: RuleHours, nowMs: number): TimeSpan[] {
  const runs: TimeSpan[] = [];
  for (let index = 0; index < hours.count; index++) {
    if (!hasTheWeather(rule, hours, index)) continue;
    const [last, part] = [runs[runs.length - 1], scheduledPart(rule, hours, index)];
    if (last?.toMs === part.fromMs) last.toMs = part.toMs;
    else if (part.fromMs < part.toMs) runs.push(part);
  }
  return runs.filter(({ fromMs, toMs }) => toMs - fromMs >= rule.shortestHours * HOUR_MS && toMs > nowMs);
}

/** The rule's metric whose forecast ends first, and when. Past that, having no window says nothing. */
export function firstToRunOut(
  { conditions }: RuleTerms,
  hours: RuleHours,
): { metric: RuleMetricId; atMs: number } | undefined {
  const ends = conditions.map(({ metric }) => {
    let known = hours.count;
    while (known > 0 && hours.valueOf(metric, known - 1) === null) known--;
    return { metric, atMs: hours.startMs + known * HOUR_MS };
  });
  return ends.sort((a, b) => a.atMs - b.atMs)[0];
}
