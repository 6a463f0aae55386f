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
      // A binary search without branches, which real weather would mispredict half the time.
      for (let stride = 128; stride > 0; stride >>= 1) level += stride * +(value >= floors[level + stride]!);
      return level;
    },
  };
}

export function toLevels(values: Float32Array, levelOf: Ladder['levelOf']): Uint8Array {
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

/** A Buffer's searches and comparisons run natively. */
const asBuffer = (levels: Uint8Array) => Buffer.from(levels.buffer, levels.byteOffset, levels.length);

export const isUniform = (levels: Uint8Array): boolean =>
  Buffer.compare(levels.subarray(1), levels.subarray(0, -1)) === 0;

export const hasLevel = (levels: Uint8Array, level: number): boolean => asBuffer(levels).includes(level);

export const hasUnknown = (levels: Uint8Array): boolean => hasLevel(levels, UNKNOWN_LEVEL);

/** The index of each cell at a level. Quick when they are few. */
export function* cellsAtLevel(levels: Uint8Array, level: number): Generator<number> {
  const bytes = asBuffer(levels);
  for (let at = bytes.indexOf(level); at >= 0; at = bytes.indexOf(level, at + 1)) yield at;
}

/**
 * The level between the cell at `at` and its neighbours to the right and below, leaving out unknown ones.
 * It is unknown where those weigh more than half.
 */
export function interpolateLevels(
  levels: Uint8Array,
  at: number,
  width: number,
  across: number,
  down: number,
) {
  let sum = 0;
  let known = 0;
  for (let corner = 0; corner < 4; corner++) {
    const level = levels[at + (corner & 1) + (corner >> 1) * width]!;
    if (level === UNKNOWN_LEVEL) continue;
    const weight = (corner & 1 ? across : 1 - across) * (corner >> 1 ? down : 1 - down);
    sum += level * weight;
    known += weight;
  }
  return known < 0.5 ? UNKNOWN_LEVEL : Math.round(sum / known);
}
