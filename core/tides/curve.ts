import { lerp, roundTo } from '@/core/numbers';
import { MINUTE_MS } from '@/core/time';
import type { TidePrediction } from './prediction';

/** Straight lines between points this close stray under 1% of the tide's range. */
export const CURVE_STEP_MS = 30 * MINUTE_MS;

export interface TidePoint {
  timeMs: number;
  heightM: number;
  type: TidePrediction['type'];
}

export const toPoints = (predictions: TidePrediction[]): TidePoint[] =>
  predictions.map(({ time, heightM, type }) => ({ timeMs: Date.parse(time), heightM, type }));

/** Half a cosine wave from each high or low to the next, which is what the rule of twelfths approximates. */
export function estimateCurve(turns: TidePoint[]): TidePoint[] {
  return turns.slice(1).flatMap((to, index) => {
    const from = turns[index]!;
    const points: TidePoint[] = [];
    const firstMs = Math.ceil(from.timeMs / CURVE_STEP_MS) * CURVE_STEP_MS;
    for (let timeMs = firstMs; timeMs < to.timeMs; timeMs += CURVE_STEP_MS) {
      const share = (1 - Math.cos((Math.PI * (timeMs - from.timeMs)) / (to.timeMs - from.timeMs))) / 2;
      points.push({ timeMs, heightM: roundTo(lerp(from.heightM, to.heightM, share), 3), type: null });
    }
    return points;
  });
}

/** Highs, lows and the curve as one series in order of time. */
export function mergeTurns(turns: TidePoint[], curve: TidePoint[]): TidePoint[] {
  const byTime = new Map([...curve, ...turns].map((point) => [point.timeMs, point]));
  return [...byTime.values()].sort((a, b) => a.timeMs - b.timeMs);
}

export const turnsAfter = (points: TidePoint[], timeMs: number): TidePoint[] =>
  points.filter((point) => point.type !== null && point.timeMs > timeMs);

/** Null outside the series. */
export function waterAt(points: TidePoint[], timeMs: number): { heightM: number; rising: boolean } | null {
  const index = points.findIndex((point, at) => at > 0 && point.timeMs >= timeMs);
  const [from, to] = [points[index - 1], points[index]];
  if (!from || !to || timeMs < from.timeMs) return null;
  const [nextTurn] = turnsAfter(points, timeMs);
  return {
    heightM: lerp(from.heightM, to.heightM, (timeMs - from.timeMs) / (to.timeMs - from.timeMs)),
    rising: nextTurn ? nextTurn.type === 'H' : to.heightM > from.heightM,
  };
}
