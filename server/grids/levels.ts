/** The level of a cell that has no data, such as one beyond radar coverage. */
export const UNKNOWN_LEVEL = 255;

/** The values that a byte can stand for, in rising order. */
export interface Ladder {
  /** Each level's value. NaN for the unknown level. */
  values: Float64Array;
  /** The nearest level. NaN gives the unknown level, and the ends hold whatever lies beyond them. */
  levelOf(value: number): number;
}

/** Starts at `first`, then climbs through each `[upTo, step]` in turn. */
export function ladder(first: number, ...flights: [upTo: number, step: number][]): Ladder {
  const rungs = [first];
  let from = first;
  for (const [upTo, step] of flights) {
    const count = Math.round((upTo - from) / step);
    for (let rung = 1; rung <= count; rung++) rungs.push(Number((from + rung * step).toFixed(6)));
    from = upTo;
  }
  if (rungs.length > UNKNOWN_LEVEL) throw new RangeError(`A byte cannot hold ${rungs.length} levels`);

  const values = new Float64Array(256).fill(NaN);
  values.set(rungs);
  const floors = values.map((value, level) => (value + values[level - 1]!) / 2);
  return {
    values,
    levelOf(value) {
      if (Number.isNaN(value)) return UNKNOWN_LEVEL;
      let level = 0;
      for (let stride = 128; stride > 0; stride >>= 1) if (value >= floors[level + stride]!) level += stride;
      return level;
    },
  };
}

export function toLevels(values: Float32Array, { levelOf }: Ladder): Uint8Array {
  const levels = new Uint8Array(values.length);
  let lastValue = NaN;
  let lastLevel = UNKNOWN_LEVEL;
  for (let index = 0; index < values.length; index++) {
    const value = values[index]!;
    if (value !== lastValue) lastLevel = levelOf((lastValue = value));
    levels[index] = lastLevel;
  }
  return levels;
}
