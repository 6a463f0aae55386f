import { skyCode, wetCode } from '@/core/forecast/condition-codes';
import { conditionOf, CONDITIONS } from '@/core/forecast/conditions';
import { tidy, type MetricId } from '@/core/forecast/metrics';
import type { Day } from '@/core/forecast/snapshot';
import { toDegrees, toRadians } from '@/core/geo';
import { HOUR_MS, toIso } from '@/core/time';
import type { CalendarDay } from './calendar';
import type { Moment } from './moments';
import { hoursWithin, type HourlySeries, type Span } from './series';

type Summary = (values: ArrayLike<number>) => number;

const folding =
  (step: (result: number, value: number) => number, start: number): Summary =>
  (values) => {
    let result = start;
    for (let index = 0; index < values.length; index++) result = step(result, values[index] ?? NaN);
    return result;
  };

const highest = folding(Math.max, -Infinity);
const lowest = folding(Math.min, Infinity);
const total = folding((sum, value) => sum + value, 0);
const mean: Summary = (values) => total(values) / values.length;

/** Hours after midnight by which a day has usually had its low, and at which it is near its high. */
const DAWN_HOUR = 7;
const AFTERNOON_HOUR = 15;

function known(moments: Moment[], metric: MetricId): number[] {
  const found: number[] = [];
  for (const { values } of moments) {
    const value = values[metric];
    if (value !== null) found.push(value);
  }
  return found;
}

function summarise(moments: Moment[], metric: MetricId, summary: Summary, atLeast = 1): number | null {
  const values = known(moments, metric);
  return values.length >= Math.max(1, atLeast) ? tidy(metric, summary(values)) : null;
}

/** Unknown unless every hour is known. In a half-hour zone, the hour across midnight is divided. */
function amountWithin(hours: Moment[], metric: MetricId, { startMs, endMs }: Span): number | null {
  const parts = hours.map(({ timeMs, values }) => {
    const insideMs = Math.min(endMs, timeMs + HOUR_MS) - Math.max(startMs, timeMs);
    return ((values[metric] ?? NaN) * insideMs) / HOUR_MS;
  });
  return parts.length > 0 ? tidy(metric, total(parts)) : null;
}

function prevailingDirection(hours: Moment[]): number | null {
  let [east, north] = [0, 0];
  for (const { values } of hours) {
    if (values.windDeg === null) continue;
    east += (values.windKph ?? 0) * Math.sin(toRadians(values.windDeg));
    north += (values.windKph ?? 0) * Math.cos(toRadians(values.windDeg));
  }
  return east || north ? tidy('windDeg', toDegrees(Math.atan2(east, north))) : null;
}

/** A day is as heavy as its total would be in this many hours, so that a foot of steady snow is not "light". */
const HOURS_OF_A_WET_DAY = 4;

/** What falls, if it lasts or amounts to something; else what most of the daytime looks like. */
function dayCode(hours: Moment[], daytime: Moment[]): number | null {
  const wet = hours.filter(({ condCode }) => conditionOf(condCode)?.falls);
  const grave = [CONDITIONS.freezingRain, CONDITIONS.thunderstorm].find(({ code }) =>
    wet.some(({ condCode }) => condCode === code),
  );
  if (grave) return grave.code;
  const [wettest] = wet.sort((a, b) => (b.values.precipMm ?? 0) - (a.values.precipMm ?? 0));
  const [falling, totalMm] = [conditionOf(wettest?.condCode ?? null), total(known(wet, 'precipMm'))];
  if (falling?.falls && (wet.length >= Math.min(3, hours.length) || totalMm >= 1)) {
    const ofItsKind = wet.filter(({ condCode }) => conditionOf(condCode)?.falls === falling.falls);
    const asRate = total(known(ofItsKind, 'precipMm')) / HOURS_OF_A_WET_DAY;
    return asRate > (wettest?.values.precipMm ?? 0) ? wetCode(falling.falls, asRate, falling) : falling.code;
  }

  const seen = daytime.length > 0 ? daytime : hours;
  const veil = [CONDITIONS.smoke, CONDITIONS.fog, CONDITIONS.haze].find(
    ({ code }) => seen.filter(({ condCode }) => condCode === code).length > seen.length / 2,
  );
  return veil?.code ?? skyCode(summarise(seen, 'cloud', mean));
}

function spreadAmong(sources: HourlySeries[], metric: MetricId, summary: Summary, span: Span) {
  const figures = sources.flatMap((series) => {
    const column = series.columns[metric];
    const hours = column ? hoursWithin(series, column, span) : [];
    const coversSpan = hours.length > 0 && (hours.length + 1) * HOUR_MS > span.endMs - span.startMs;
    return (coversSpan ? tidy(metric, summary(hours)) : null) ?? [];
  });
  return figures.length < 2 ? null : ([lowest(figures), highest(figures)] as [number, number]);
}

/**
 * A day's figures. Today's high, low and UV cover the whole day, and are unknown rather than taken from the
 * evening alone; its other figures cover what is left of it.
 */
export function summariseDay(
  day: CalendarDay,
  allHours: Moment[],
  now: Moment,
  sources: HourlySeries[],
): Day {
  const { startMs, endMs, sky } = day;
  const firstMs = allHours[0]?.timeMs ?? startMs;
  const indexOf = (timeMs: number) => Math.max(0, Math.ceil((timeMs - firstMs) / HOUR_MS));
  const starting = (fromMs: number, toMs: number) => allHours.slice(indexOf(fromMs), indexOf(toMs));
  const isKnownAt = (metric: MetricId, timeMs: number) =>
    known(starting(timeMs, timeMs + HOUR_MS), metric).length > 0;

  const leftFromMs = Math.max(startMs, now.timeMs);
  const left = starting(leftFromMs - HOUR_MS + 1, endMs);
  const daytime = starting(Math.max(leftFromMs, startMs + DAWN_HOUR * HOUR_MS), endMs - 5 * HOUR_MS);
  const whole = [...starting(startMs, endMs), ...(now.timeMs >= startMs ? [now] : [])];
  const forHigh = isKnownAt('tempC', startMs + AFTERNOON_HOUR * HOUR_MS) ? whole : [];
  const tonight =
    now.timeMs >= startMs ? [...whole, ...starting(endMs, endMs + (DAWN_HOUR + 1) * HOUR_MS)] : [];
  const forLow = isKnownAt('tempC', startMs + DAWN_HOUR * HOUR_MS) ? whole : tonight;

  const figure = (metric: MetricId, summary: Summary) => summarise(left, metric, summary, left.length / 2);
  const spread = (metric: MetricId, summary: Summary) =>
    spreadAmong(sources, metric, summary, { startMs: leftFromMs, endMs });
  const isAhead = (hour: number) => now.timeMs < startMs + hour * HOUR_MS;
  return {
    date: day.date,
    startsAt: toIso(startMs),
    endsAt: toIso(endMs),
    condCode: dayCode(left, daytime),
    maxC: summarise(forHigh, 'tempC', highest),
    minC: summarise(forLow, 'tempC', lowest),
    feelsMaxC: summarise(forHigh, 'feelsC', highest),
    feelsMinC: summarise(forLow, 'feelsC', lowest),
    popPct: figure('popPct', highest),
    precipMm: amountWithin(left, 'precipMm', day),
    snowMm: amountWithin(left, 'snowMm', day),
    windKph: figure('windKph', highest),
    gustKph: figure('gustKph', highest),
    windDeg: prevailingDirection(left),
    uv: isKnownAt('uv', Date.parse(sky.solarNoon)) ? summarise(whole, 'uv', highest) : null,
    humidity: figure('humidity', mean),
    dewC: figure('dewC', mean),
    pressureMb: figure('pressureMb', mean),
    cloud: figure('cloud', mean),
    visKm: figure('visKm', lowest),
    aqi: figure('aqi', highest),
    pm25: figure('pm25', highest),
    smokeUgM3: figure('smokeUgM3', highest),
    spread: {
      maxC: isAhead(AFTERNOON_HOUR) ? spread('tempC', highest) : null,
      minC: isAhead(DAWN_HOUR) ? spread('tempC', lowest) : null,
      precipMm: spread('precipMm', total),
      windKph: spread('windKph', highest),
    },
    ...sky,
  };
}
