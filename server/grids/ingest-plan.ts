import type { Run } from './frame';
import { PRODUCTS, type ProductId } from './products';
import type { OfferedRun } from './source';
import { mapWindow, nearestInTime, RADAR_STEP_MS, thinRadar } from './windows';

/** How far an offered run has got. */
export interface RunProgress {
  offer: OfferedRun;
  run: Run;
  stored: Set<number>;
  /** The missing steps that are still worth asking for in this pass. */
  open: Set<number>;
  lacksSeries: boolean;
  failures: number;
}

export type Work =
  | { kind: 'step'; progress: RunProgress; validAt: number; onMap: boolean }
  | { kind: 'series'; progress: RunProgress };

/** The nowcast looks this many steps back from the newest radar frame. */
export const MOTION_STEPS = 3;

/** The times that the map wants, most urgent first. */
function mapTimes(product: ProductId, runs: RunProgress[], now: number): number[] {
  const { from, to } = mapWindow(product, now);
  const times = [...new Set(runs.flatMap(({ offer }) => offer.times))].filter(
    (time) => time >= from && time <= to,
  );
  if (PRODUCTS[product].role !== 'radar') return times.sort((a, b) => Math.abs(a - now) - Math.abs(b - now));

  const thinned = thinRadar(times.sort((a, b) => a - b)).reverse();
  const forMotion = Array.from({ length: MOTION_STEPS + 1 }, (_, step) =>
    nearestInTime(times, (time) => time, (thinned[0] ?? now) - step * RADAR_STEP_MS, RADAR_STEP_MS / 2),
  );
  return [...forMotion.filter((time) => time !== undefined), ...thinned];
}

/**
 * What to do next for a product, given its runs newest first. The map's frames come first, each from the
 * newest run that can give it. Then every run that reaches further than all newer whole ones is made whole.
 */
export function nextWork(product: ProductId, runs: RunProgress[], now: number): Work | undefined {
  for (const validAt of mapTimes(product, runs, now)) {
    const progress = runs.find(({ stored, open }) => stored.has(validAt) || open.has(validAt));
    if (progress?.open.has(validAt)) return { kind: 'step', progress, validAt, onMap: true };
  }
  if (!PRODUCTS[product].series) return undefined;

  let reach = now;
  for (const progress of runs) {
    const { offer, run, stored, open, lacksSeries } = progress;
    if (run.endsAt <= reach || !offer.times.every((time) => stored.has(time) || open.has(time))) continue;
    // The last step first: until it is out, the others would be of no use.
    const [validAt] = open.has(run.endsAt) ? [run.endsAt] : open;
    if (validAt !== undefined) return { kind: 'step', progress, validAt, onMap: false };
    if (lacksSeries) return { kind: 'series', progress };
    reach = run.endsAt;
  }
  return undefined;
}
