import { MINUTE_MS } from '@/core/time';
import { UNKNOWN_LEVEL } from '@/server/grids/levels';
import type { RadarFrame } from './kernels/field';
import { LEG_MINUTES } from './kernels/trail';

const MOST_FRAMES = 4;
/** Radars take about five minutes a sweep, so closer frames share much of their picture and hide motion. */
const SHORTEST_GAP_MIN = 6;
const LONGEST_GAP_MIN = 21;

/** The lead time of each future radar frame. */
export const FUTURE_LEADS_MIN = Array.from({ length: 12 }, (_, step) => (step + 1) * LEG_MINUTES);

/**
 * The frames to take motion from, newest first and as near ten minutes apart as can be had.
 * Null when the newest has no partner: one frame cannot tell where rain is going.
 */
export function pickHistory<Frame extends { validAt: number }>(frames: Frame[]): [Frame, ...Frame[]] | null {
  const [newest] = frames.toSorted((a, b) => b.validAt - a.validAt);
  if (!newest) return null;
  const history: [Frame, ...Frame[]] = [newest];
  while (history.length < MOST_FRAMES) {
    const gapMin = (frame: Frame) => (history.at(-1)!.validAt - frame.validAt) / MINUTE_MS;
    const misfit = (frame: Frame) => Math.abs(Math.log(gapMin(frame) / LEG_MINUTES));
    const [partner] = frames
      .filter((frame) => gapMin(frame) >= SHORTEST_GAP_MIN && gapMin(frame) <= LONGEST_GAP_MIN)
      .sort((a, b) => misfit(a) - misfit(b));
    if (!partner) break;
    history.push(partner);
  }
  return history.length > 1 ? history : null;
}

/** A stuck feed sends one picture under new times, which would look like rain standing still. */
export const withoutRepeats = (history: RadarFrame[]): RadarFrame[] =>
  history.filter(({ levels }, index) => {
    const earlier = history[index + 1];
    if (!earlier || Buffer.compare(levels, earlier.levels) !== 0) return true;
    return levels.every((level) => level === 0 || level === UNKNOWN_LEVEL);
  });
