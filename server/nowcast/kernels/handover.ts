import { clamp } from '@/core/numbers';
import { UNKNOWN_LEVEL } from '@/server/grids/levels';

/** Until then the map shows radar alone, as the minute bars do. */
const RADAR_ALONE_MIN = 60;
const MODEL_ALONE_MIN = 130;

export const modelShareAt = (leadMin: number): number =>
  clamp((leadMin - RADAR_ALONE_MIN) / (MODEL_ALONE_MIN - RADAR_ALONE_MIN), 0, 1);

/** Moves a frame towards the model's. Its rain fades in steadily, while showers that it missed fade out late. */
export function fadeIntoModel(frame: Uint8Array, model: Uint8Array, modelShare: number): void {
  const fadingOut = modelShare ** 3;
  for (let at = 0; at < frame.length; at++) {
    const ours = frame[at]!;
    const theirs = model[at]!;
    if (ours === theirs || ours === UNKNOWN_LEVEL || theirs === UNKNOWN_LEVEL) continue;
    frame[at] = ours + (theirs - ours) * (theirs > ours ? modelShare : fadingOut) + 0.5;
  }
}

/** The runs of cells beyond radar coverage. The model speaks for them at once, on the map as in the minute bars. */
export function unseenStretches(observed: Uint8Array): [from: number, to: number][] {
  const stretches: [number, number][] = [];
  for (let from = observed.indexOf(UNKNOWN_LEVEL); from >= 0;) {
    let to = from;
    while (observed[to] === UNKNOWN_LEVEL) to++;
    stretches.push([from, to]);
    from = observed.indexOf(UNKNOWN_LEVEL, to);
  }
  return stretches;
}
