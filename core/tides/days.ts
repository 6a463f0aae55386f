import type { TimeSpan } from '@/core/cards/series';
import type { TidePoint } from './curve';
import type { TideDay, TideTable } from './prediction';

export const spanOf = (day: TideDay): TimeSpan => ({
  fromMs: Date.parse(day.startsAt),
  toMs: Date.parse(day.endsAt),
});

/** Up to seven days from today at the station, however long ago the table was fetched. */
export const weekFrom = ({ days }: TideTable, nowMs: number): TideDay[] =>
  days.filter((day) => spanOf(day).toMs > nowMs).slice(0, 7);

export const turnsWithin = (points: TidePoint[], { fromMs, toMs }: TimeSpan): TidePoint[] =>
  points.filter(({ type, timeMs }) => type !== null && timeMs >= fromMs && timeMs < toMs);

/** What daylight leaves of the days. A summer sunset can fall after midnight. */
export function nightsIn(days: TideDay[]): TimeSpan[] {
  const lit = days.flatMap((day): TimeSpan | [] => {
    if (day.polar) return day.polar === 'day' ? spanOf(day) : [];
    return { fromMs: Date.parse(day.sunrise ?? day.startsAt), toMs: Date.parse(day.sunset ?? day.endsAt) };
  });
  return [...lit, null].map((next, index) => ({
    fromMs: lit[index - 1]?.toMs ?? 0,
    toMs: next?.fromMs ?? Infinity,
  }));
}
