import type { LegendRamp } from '@/core/map/manifest';
import { clamp, lerp, roundTo } from '@/core/numbers';
import { SCALES } from '@/core/scales/scales';
import { fromDisplay, toDisplay } from '@/core/units/quantities';
import type { Units } from '@/core/units/units';

interface LegendTick {
  /** From 0 at the foot of the strip to 1 at its head. */
  share: number;
  /** In the user's units. */
  value: number;
}

const AIMS = [0, 0.25, 0.5, 0.75, 1];
/** How far a tick may move along the strip to land on a round number. */
const SLACK = 0.045;
const ROUND_STEPS = [100, 50, 10, 5, 1, 0.5, 0.1, 0.05, 0.01, 0.005, 0.001];

/** The strip gives every span between two stops the same height. */
function valueAlong({ stops }: LegendRamp, share: number): number {
  const position = clamp(share, 0, 1) * (stops.length - 1);
  const below = Math.min(Math.floor(position), stops.length - 2);
  return lerp(stops[below]!.value, stops[below + 1]!.value, position - below);
}

function shareAlong({ stops }: { stops: readonly { value: number }[] }, value: number): number {
  const below = clamp(stops.filter((stop) => stop.value <= value).length - 1, 0, stops.length - 2);
  const [low, high] = [stops[below]!.value, stops[below + 1]!.value];
  return clamp((below + (value - low) / (high - low)) / (stops.length - 1), 0, 1);
}

/** Round numbers in the user's units, each beside its own colour. A stepped ramp is marked where each band starts. */
export function legendTicks(ramp: LegendRamp, units: Units): LegendTick[] {
  if (ramp.stepped) return ramp.stops.map(({ value }, band) => ({ value, share: band / ramp.stops.length }));
  const { quantity } = SCALES[ramp.scale];
  const shownAt = (share: number) => toDisplay(quantity, valueAlong(ramp, share), units);
  // Where a scale jumps from one colour to another, its two stops are closer than any round number.
  const unseen = (shownAt(1) - shownAt(0)) / 1500;
  return AIMS.map((aim) => {
    const [low, middle, high] = [shownAt(aim - SLACK) - unseen, shownAt(aim), shownAt(aim + SLACK) + unseen];
    const round = ROUND_STEPS.flatMap((step) =>
      [Math.round, Math.ceil, Math.floor].map((toWhole) => roundTo(toWhole(middle / step) * step, 3)),
    );
    const value = round.find((candidate) => candidate >= low && candidate <= high) ?? roundTo(middle, 3);
    return { value, share: shareAlong(ramp, fromDisplay(quantity, value, units)) };
  });
}
