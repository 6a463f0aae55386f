import { MAP_FUTURE_MS, MAP_PAST_MS } from '@/core/map/layers';
import { clamp, lerp } from '@/core/numbers';
import { HOUR_MS } from '@/core/time';

/** The axis is even within about this long of now, and shrinks steadily beyond. */
const EVEN_WITHIN_MS = 1.5 * HOUR_MS;
const START = Math.asinh(-MAP_PAST_MS / EVEN_WITHIN_MS);
const END = Math.asinh(MAP_FUTURE_MS / EVEN_WITHIN_MS);

/** Where a time, counted from now, lies along the timeline: 0 to 1. */
export const shareOfAxis = (leadMs: number): number =>
  clamp((Math.asinh(leadMs / EVEN_WITHIN_MS) - START) / (END - START), 0, 1);

export const leadAtShare = (share: number): number =>
  EVEN_WITHIN_MS * Math.sinh(lerp(START, END, clamp(share, 0, 1)));
