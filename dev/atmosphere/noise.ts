const SEED = 20_260_117;

/** A seeded shuffle of 0 to 255, twice over, so that sums of two entries need no wrapping. */
const shuffled = (() => {
  let state = SEED;
  const order = Array.from({ length: 256 }, (_, value) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return { value, rank: state };
  })
    .sort((a, b) => a.rank - b.rank)
    .map(({ value }) => value);
  return Uint8Array.from([...order, ...order]);
})();

/** 256 directions spread evenly over a sphere, by the golden angle. */
const slopes = Float64Array.from(
  Array.from({ length: 256 }, (_, index) => {
    const z = (index + 0.5) / 128 - 1;
    const [ring, angle] = [Math.sqrt(1 - z * z), index * Math.PI * (3 - Math.sqrt(5))];
    return [ring * Math.cos(angle), ring * Math.sin(angle), z];
  }).flat(),
);

function slopeAt(hash: number, x: number, y: number, z: number): number {
  const at = shuffled[hash]! * 3;
  return slopes[at]! * x + slopes[at + 1]! * y + slopes[at + 2]! * z;
}

const ease = (share: number) => share * share * (3 - 2 * share);

/** Perlin's gradient noise, mostly within ±1. It repeats in x after `period`, a power of two. */
export function noise(x: number, y: number, z: number, period = 256): number {
  const cellX = Math.floor(x);
  const cellY = Math.floor(y);
  const cellZ = Math.floor(z);
  const dx = x - cellX;
  const dy = y - cellY;
  const dz = z - cellZ;
  const mask = (period - 1) & 255;
  const west = shuffled[cellX & mask]! + (cellY & 255);
  const east = shuffled[(cellX + 1) & mask]! + (cellY & 255);
  const later = ease(dz);
  const southWest = pillar(shuffled[west]! + (cellZ & 255), dx, dy, dz, later);
  const southEast = pillar(shuffled[east]! + (cellZ & 255), dx - 1, dy, dz, later);
  const northWest = pillar(shuffled[west + 1]! + (cellZ & 255), dx, dy - 1, dz, later);
  const northEast = pillar(shuffled[east + 1]! + (cellZ & 255), dx - 1, dy - 1, dz, later);
  const south = southWest + (southEast - southWest) * ease(dx);
  const north = northWest + (northEast - northWest) * ease(dx);
  return 2 * (south + (north - south) * ease(dy));
}

function pillar(hash: number, x: number, y: number, z: number, later: number): number {
  const before = slopeAt(hash, x, y, z);
  return before + (slopeAt(hash + 1, x, y, z - 1) - before) * later;
}

/** Makes patches round at 40° of latitude. */
const NORTHWARD_STRETCH = 1.3;

/** Noise with `patches` (a power of two) around the globe and no seam. One unit of `age` renews it. */
export const globeNoise = (lat: number, lon: number, age: number, patches: number): number =>
  noise((lon * patches) / 360, (lat * NORTHWARD_STRETCH * patches) / 360, age, patches);

/** 1 at zero, 0.37 at ±1, and nothing beyond ±3. */
export const bell = (x: number, y = 0): number => {
  const squared = x * x + y * y;
  return squared > 9 ? 0 : Math.exp(-squared);
};

/** Rises smoothly from 0 at `from` to 1 at `to`. */
export const ramp = (value: number, from: number, to: number): number =>
  ease(Math.min(1, Math.max(0, (value - from) / (to - from))));
