import { HISTORY_HOURS } from '@/core/forecast/history';
import type { MetricId } from '@/core/forecast/metrics';
import type { Coordinates } from '@/core/geo';
import { DAY_MS, HOUR_MS } from '@/core/time';
import type { Skill } from '@/server/scoring/skill';
import { timeZoneAt } from '@/server/time/zones';
import { blendSeries } from './blend';
import { calendarDays, type CalendarDay } from './calendar';
import { atHeight } from './complete';
import type { Answer } from './gather';
import { columnOf, hourValue, indexAt, seriesBytes, valueAt, type Field, type HourlySeries } from './series';
import type { ForecastSource } from './source';

export const FORECAST_DAYS = 7;

/** The slow-changing part of a cell's forecast. A snapshot adds this minute's stations and radar to it. */
export interface CellOutlook {
  blendedAt: number;
  timeZone: string;
  /** One more than a snapshot shows, in case midnight passes. */
  days: CalendarDay[];
  /** Weightiest first. */
  answers: Answer[];
  /** From 48 hours back. */
  blend: HourlySeries;
}

export const outlookBytes = ({ answers, blend }: CellOutlook): number =>
  answers.reduce((sum, { series }) => sum + seriesBytes(series), seriesBytes(blend) + 8000);

/** How much a metric changes between two times. One source says, or the gap between two would pass for a change. */
export function changeBetween(
  { answers }: CellOutlook,
  metric: MetricId,
  fromMs: number,
  toMs: number,
): number | null {
  for (const { series } of answers) {
    const [from, to] = [valueAt(series, metric, fromMs), valueAt(series, metric, toMs)];
    if (from !== null && to !== null && hourValue(series, metric, fromMs) !== null) return to - from;
  }
  return null;
}

/** Past hours stay as they stood while under way, and an older forecast fills those that sources have dropped. */
function keepPast(blend: HourlySeries, earlier: CellOutlook, nowMs: number): void {
  const shift = indexAt(earlier.blend, blend.startMs);
  const [lastSettled, nowHour] = [indexAt(blend, earlier.blendedAt), indexAt(blend, nowMs)];
  for (const [field, before] of Object.entries(earlier.blend.columns)) {
    const column = columnOf(blend, field as Field);
    for (let hour = 0; hour < nowHour; hour++) {
      const value = before[hour + shift] ?? NaN;
      if (!Number.isNaN(value) && (hour <= lastSettled || Number.isNaN(column[hour]))) column[hour] = value;
    }
  }
}

interface OutlookParts {
  point: Coordinates;
  nowMs: number;
  sources: ForecastSource[];
  answers: Answer[];
  elevationM: number | null;
  skill?: Skill;
  earlier?: CellOutlook;
}

export function makeOutlook(parts: OutlookParts): CellOutlook {
  const { point, nowMs, sources, answers, elevationM, skill, earlier } = parts;
  const ingredients = sources
    .flatMap((source) => {
      const answer = answers.find(({ sourceId }) => sourceId === source.credit.id);
      if (!answer || indexAt(answer.series, nowMs) >= answer.series.hours) return [];
      const series = atHeight(answer.series, elevationM);
      return { source, answer: { ...answer, series }, series, adjustments: skill?.get(answer.sourceId) };
    })
    .sort((a, b) => b.source.weight(point, 0) - a.source.weight(point, 0));

  const span = {
    startMs: nowMs - HISTORY_HOURS * HOUR_MS,
    endMs: nowMs + FORECAST_DAYS * DAY_MS + 3 * HOUR_MS,
  };
  const blend = { ...blendSeries(ingredients, point, span, nowMs), elevationM };
  if (earlier) keepPast(blend, earlier, nowMs);

  const timeZone = earlier?.timeZone ?? timeZoneAt(point);
  return {
    blendedAt: nowMs,
    timeZone,
    days: calendarDays(point, timeZone, nowMs, FORECAST_DAYS + 1),
    answers: ingredients.map(({ answer }) => answer),
    blend,
  };
}
