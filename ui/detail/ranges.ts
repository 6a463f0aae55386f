import type { Outlook } from '@/core/cards/outlook';
import type { TimeSpan } from '@/core/cards/series';
import { spanAround, spanOfWeek } from '@/core/cards/timeline';
import { HISTORY_HOURS } from '@/core/forecast/history';

export const RANGES = [
  { value: 'past', label: 'Past 48 h' },
  { value: 'day', label: '24 hours' },
  { value: 'week', label: '7 days' },
] as const;

export type DetailRange = (typeof RANGES)[number]['value'];

/** A little of the other side of now, so that a chart shows where its line comes from or goes. */
const CONTEXT_HOURS = 3;

export function spanOfRange(range: DetailRange, { daily, nowMs }: Outlook): TimeSpan {
  if (range === 'week') return spanOfWeek(daily, nowMs);
  return range === 'day'
    ? spanAround(nowMs, CONTEXT_HOURS, 24)
    : spanAround(nowMs, HISTORY_HOURS, 2 * CONTEXT_HOURS);
}
