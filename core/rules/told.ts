import type { TimeSpan } from '@/core/cards/series';
import { HOUR_MS } from '@/core/time';
import type { Rule } from './rule';

/** A told window that vanishes while another appears this close to it has been moved by a newer forecast. */
const SHIFT_MS = 3 * HOUR_MS;
/** Only this much of a long window stands for it, so that it cannot hide a new one days later. */
const REMEMBERED_MS = 12 * HOUR_MS;

/** Negative when they overlap. */
const gapMs = (a: TimeSpan, b: TimeSpan) => Math.max(a.fromMs - b.toMs, b.fromMs - a.toMs);

function remembered({ fromMs, toMs }: TimeSpan, nowMs: number): TimeSpan {
  const hoursGone = Math.max(0, Math.floor((nowMs - fromMs) / HOUR_MS));
  return { fromMs, toMs: Math.min(toMs, fromMs + hoursGone * HOUR_MS + REMEMBERED_MS) };
}

/** The windows that it is time to tell, and all that count as told once they have been. */
export function followWindows(
  { noticeHours, shortestHours }: Pick<Rule, 'noticeHours' | 'shortestHours'>,
  windows: TimeSpan[],
  toldBefore: TimeSpan[],
  nowMs: number,
): { news: TimeSpan[]; told: TimeSpan[] } {
  const touches = (spans: TimeSpan[], span: TimeSpan) => spans.some((other) => gapMs(span, other) <= 0);
  const known = windows.filter((window) => touches(toldBefore, window));
  const vanished: TimeSpan[] = [];
  for (const span of toldBefore.filter((each) => each.toMs > nowMs && !touches(windows, each))) {
    const moved = windows.find((window) => !known.includes(window) && gapMs(span, window) <= SHIFT_MS);
    // One that has gone may come back with the next forecast.
    if (moved) known.push(moved);
    else vanished.push(span);
  }

  const isDue = ({ fromMs, toMs }: TimeSpan) =>
    fromMs - nowMs <= noticeHours * HOUR_MS && toMs - nowMs > (shortestHours - 0.5) * HOUR_MS;
  const news = windows.filter((window) => !known.includes(window) && isDue(window));
  const told = [...known, ...news, ...vanished].map((span) => remembered(span, nowMs));
  return { news, told: told.sort((a, b) => a.fromMs - b.fromMs) };
}
