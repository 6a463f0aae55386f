import { MAP_FUTURE_MS, MAP_PAST_MS } from '@/core/map/layers';
import { DAY_MS, floorTo, HOUR_MS, MINUTE_MS } from '@/core/time';
import { PRODUCTS, type ProductId } from './products';

/** The spacing of past radar on the map, and of the frames that the nowcast takes its motion from. */
export const RADAR_STEP_MS = 10 * MINUTE_MS;

/** The times for which a product's frames are kept for the map. A day to spare outlasts a late run. */
export function mapWindow(product: ProductId, now: number): { from: number; to: number } {
  const { role, reachMs } = PRODUCTS[product];
  if (role === 'radar') return { from: floorTo(now - MAP_PAST_MS, RADAR_STEP_MS), to: now + reachMs };
  const from = role === 'nowcast' ? now : floorTo(now - MAP_PAST_MS, HOUR_MS);
  return { from: from - reachMs, to: now + MAP_FUTURE_MS + DAY_MS };
}

/** The first frame of each ten minutes, and the newest. Both lists are in order of time. */
export const thinRadar = (times: number[]): number[] =>
  times.filter((time, index) => {
    const before = times[index - 1] ?? -Infinity;
    return before < floorTo(time, RADAR_STEP_MS) || index === times.length - 1;
  });

/** The item nearest to a time, unless all are further than `reachMs`. */
export function nearestInTime<Item>(
  items: Item[],
  timeOf: (item: Item) => number,
  time: number,
  reachMs: number,
) {
  let nearest: Item | undefined;
  let leastGap = reachMs;
  for (const item of items) {
    const gap = Math.abs(timeOf(item) - time);
    if (gap <= leastGap) [nearest, leastGap] = [item, gap];
  }
  return nearest;
}

/** From the last time at or before `from` to the first at or after `to`, as far as the times go. */
export const spanning = (times: number[], from: number, to: number): number[] =>
  times.filter((time, index) => (times[index + 1] ?? time + 1) > from && (times[index - 1] ?? time - 1) < to);
