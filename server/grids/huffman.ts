const LONGEST_CODE_BITS = 15;
/** A weight and a symbol share one integer, so that a native sort orders them. */
const SYMBOL_BITS = 9;

/**
 * Each symbol's code length, for counts of which at least two are not zero. A tree gets deeper than 15 only
 * when its lightest leaf is under 1/2584 of the whole (a Fibonacci number), so no leaf is let be that light.
 */
export function codeLengths(counts: Int32Array): Uint8Array {
  let total = 0;
  for (let symbol = 0; symbol < counts.length; symbol++) total += counts[symbol]!;
  const lightest = Math.ceil(total / 2048);
  const used: number[] = [];
  for (let symbol = 0; symbol < counts.length; symbol++) {
    if (counts[symbol]! > 0) used.push((Math.max(counts[symbol]!, lightest) << SYMBOL_BITS) | symbol);
  }
  const leaves = new Int32Array(used).sort();

  // Branches are made in order of weight, so the lightest node heads either the leaves or the branches.
  const weights: number[] = [];
  for (const leaf of leaves) weights.push(leaf >> SYMBOL_BITS);
  const root = 2 * leaves.length - 2;
  const parents = new Array<number>(root + 1).fill(0);
  for (let leaf = 0, branch = leaves.length; weights.length <= root;) {
    let weight = 0;
    for (let child = 0; child < 2; child++) {
      const isLeaf =
        leaf < leaves.length && (branch === weights.length || weights[leaf]! <= weights[branch]!);
      const node = isLeaf ? leaf++ : branch++;
      parents[node] = weights.length;
      weight += weights[node]!;
    }
    weights.push(weight);
  }

  const depths = new Array<number>(root + 1).fill(0);
  const lengths = new Uint8Array(counts.length);
  for (let node = root - 1; node >= 0; node--) {
    depths[node] = depths[parents[node]!]! + 1;
    if (node < leaves.length) lengths[leaves[node]! & ((1 << SYMBOL_BITS) - 1)] = depths[node]!;
  }
  return lengths;
}

/** The codes that RFC 1951 gives those lengths, mirrored to be written lowest bit first. */
export function canonicalCodes(lengths: Uint8Array): number[] {
  const next = new Array<number>(LONGEST_CODE_BITS + 2).fill(0);
  for (const length of lengths) if (length > 0) next[length + 1]!++;
  for (let length = 2; length <= LONGEST_CODE_BITS; length++)
    next[length] = (next[length - 1]! + next[length]!) << 1;

  const codes: number[] = [];
  for (const length of lengths) {
    const code = next[length]!++;
    let mirrored = 0;
    for (let bit = 0; bit < length; bit++) mirrored = (mirrored << 1) | ((code >> bit) & 1);
    codes.push(mirrored);
  }
  return codes;
}
