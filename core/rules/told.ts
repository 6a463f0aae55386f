import type { TimeSpan } from '@/core/cards/series';
import { HOUR_MS } from '@/core/time';
import type { Rule } from './rule';

/** A window that comes this close to the one last told is that same one, moved by a newer forecast. */
const SHIFT_MS = 3 * HOUR_MS;
/** Only this much of a long window stands for it, so that it cannot hide a new one days later. */
const REMEMBERED_MS = 12 * HOUR_MS;

export function remember({ fromMs, toMs }: TimeSpan, nowMs: number): TimeSpan {
  const hoursGone = Math.max(0, Math.floor((nowMs - fromMs) / HOUR_MS));
  return { fromMs, toMs: Math.min(toMs, fromMs + hoursGone * HOUR_MS + REMEMBERED_MS) };
}

/** Either the window that the user already knows of, as it now stands, or the one that it is time to tell. */
export function followWindows(
  rule: Pick<Rule, 'noticeHours' | 'shortestHours'>,
  windows: TimeSpan[],
  told: TimeSpan | undefined,
  nowMs: number,
): { window: TimeSpan; isNews: boolean } | null {
  const known =
    told &&
    windows.find(({ fromMs, toMs }) => fromMs <= told.toMs + SHIFT_MS && toMs >= told.fromMs - SHIFT_MS);
  if (known) return { window: known, isNews: false };
  const next = windows.find(({ toMs }) => toMs - nowMs > (rule.shortestHours - 0.5) * HOUR_MS);
  return next && next.fromMs - nowMs <= rule.noticeHours * HOUR_MS ? { window: next, isNews: true } : null;
}
