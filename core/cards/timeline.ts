import { HISTORY_HOURS, type History } from '@/core/forecast/history';
import { byMetric, METRIC_IDS, type MetricId } from '@/core/forecast/metrics';
import type { Current, Day, ForecastSnapshot } from '@/core/forecast/snapshot';
import type { SourceSeries } from '@/core/forecast/spread';
import { hoursOf, type TimedHour } from '@/core/forecast/timeline';
import { DAY_MS, floorTo, HOUR_MS, toIso } from '@/core/time';
import type { TimeSpan } from './series';

/** An hour gone by also names the metrics that were observed. */
export type TimelineHour = TimedHour & { measured?: MetricId[] };

/** The last 48 hours, none left out: each from the record, else from the forecast made for it, else unknown. */
export function pastHours(
  snapshot: ForecastSnapshot,
  history: History | undefined,
  nowMs: number,
): TimelineHour[] {
  const recorded = new Map(history?.hours.map((hour) => [Date.parse(hour.time), hour]));
  const forecast = new Map(hoursOf(snapshot).map((hour) => [hour.timeMs, hour]));
  return Array.from({ length: HISTORY_HOURS }, (_, index) => {
    const timeMs = floorTo(nowMs, HOUR_MS) - (HISTORY_HOURS - index) * HOUR_MS;
    const known = recorded.get(timeMs) ?? forecast.get(timeMs);
    if (known) return { measured: [], ...known, timeMs };
    const isDay = forecast.get(timeMs + 2 * DAY_MS)?.isDay ?? true;
    return { ...byMetric(() => null), time: toIso(timeMs), timeMs, condCode: null, isDay, measured: [] };
  });
}

/** The same hours as one source alone has them. What it does not forecast is unknown. */
export function hoursOfSource(
  hours: TimedHour[],
  { startsAt, sources }: SourceSeries,
  id: string,
): TimedHour[] {
  const values = sources.find((source) => source.id === id)?.values;
  return hours.map((hour) => {
    const index = (hour.timeMs - Date.parse(startsAt)) / HOUR_MS;
    return { ...hour, ...byMetric((metric) => values?.[metric]?.[index] ?? null), condCode: null };
  });
}

/** Its readings are those of this minute, but what falls is still the whole hour's. */
export function hourUnderWay(hour: TimedHour, current: Current | null): TimedHour {
  const { popPct, precipMm, snowMm } = hour;
  return { ...hour, ...current, popPct, precipMm, snowMm };
}

export const hasReadings = (hour: TimedHour): boolean => METRIC_IDS.some((metric) => hour[metric] !== null);

/** How a past value is known. Undefined for an unknown one, and for a forecast. */
export function basisOf(hour: TimelineHour, metric: MetricId): 'Measured' | 'Modelled' | undefined {
  if (!hour.measured || hour[metric] === null) return undefined;
  return hour.measured.includes(metric) ? 'Measured' : 'Modelled';
}

export const hoursWithin = <T extends TimedHour>(hours: T[], { fromMs, toMs }: TimeSpan): T[] =>
  hours.filter(({ timeMs }) => timeMs >= fromMs && timeMs < toMs);

export const spanOfDay = ({ startsAt, endsAt }: Day): TimeSpan => ({
  fromMs: Date.parse(startsAt),
  toMs: Date.parse(endsAt),
});

/** Whole hours, counted from the start of the one under way. */
export const spanAround = (nowMs: number, hoursBack: number, hoursAhead: number): TimeSpan => ({
  fromMs: floorTo(nowMs, HOUR_MS) - hoursBack * HOUR_MS,
  toMs: floorTo(nowMs, HOUR_MS) + hoursAhead * HOUR_MS,
});

/** From today's start to the end of the last forecast day. */
export function spanOfWeek(days: Day[], nowMs: number): TimeSpan {
  const [first, last] = [days[0], days[days.length - 1]];
  if (!first || !last) return spanAround(nowMs, 0, 7 * 24);
  return { fromMs: spanOfDay(first).fromMs, toMs: spanOfDay(last).toMs };
}

/** The nights among consecutive hours, each from sunset to sunrise where those are known. */
export function nightsOf(hours: TimedHour[], days: Day[]): TimeSpan[] {
  const crossingsMs = days
    .flatMap(({ sunrise, sunset }) => [sunrise, sunset])
    .map((at) => Date.parse(at ?? ''));
  const crossingBefore = (timeMs: number) =>
    crossingsMs.find((crossingMs) => crossingMs > timeMs - HOUR_MS && crossingMs <= timeMs) ?? timeMs;

  const nights: TimeSpan[] = [];
  for (const { timeMs } of hours.filter(({ isDay }) => !isDay)) {
    const latest = nights[nights.length - 1];
    if (latest?.toMs === timeMs) latest.toMs += HOUR_MS;
    else nights.push({ fromMs: timeMs, toMs: timeMs + HOUR_MS });
  }
  return nights.map(({ fromMs, toMs }) => ({ fromMs: crossingBefore(fromMs), toMs: crossingBefore(toMs) }));
}
