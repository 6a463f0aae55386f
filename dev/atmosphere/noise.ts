const SEED = 20_260_117;
const SHEET_BITS = 9;
const SHEET_SIZE = 1 << SHEET_BITS;
const WRAP = SHEET_SIZE - 1;
const MOST_PATCHES = 64;

const ease = (share: number) => share * share * (3 - 2 * share);

function hash(value: number): number {
  const mixed = Math.imul(value ^ SEED, 0x9e3779b1);
  const remixed = Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b);
  return (remixed ^ (remixed >>> 13)) >>> 2;
}

/** A square of Perlin's gradient noise, `patches` wide, whose opposite edges meet. */
function drawSheet(patches: number): Float32Array {
  const angles = Float64Array.from({ length: patches * patches }, (_, corner) => hash(corner));
  const [slopesX, slopesY] = [angles.map(Math.cos), angles.map(Math.sin)];
  const sheet = new Float32Array(SHEET_SIZE * SHEET_SIZE);
  for (let pixel = 0; pixel < sheet.length; pixel++) {
    const x = ((pixel & WRAP) * patches) / SHEET_SIZE;
    const y = ((pixel >> SHEET_BITS) * patches) / SHEET_SIZE;
    for (let side = 0; side < 4; side++) {
      const cornerX = Math.floor(x) + (side & 1);
      const cornerY = Math.floor(y) + (side >> 1);
      const corner = (cornerY % patches) * patches + (cornerX % patches);
      const nearness = ease(1 - Math.abs(x - cornerX)) * ease(1 - Math.abs(y - cornerY));
      sheet[pixel]! += 1.9 * nearness * (slopesX[corner]! * (x - cornerX) + slopesY[corner]! * (y - cornerY));
    }
  }
  return sheet;
}

const sheets: Float32Array[] = [];

/**
 * Smooth noise, mostly within ±1, that repeats in x after `period`, a power of two. Grids ask for it
 * millions of times, so it reads a prepared sheet, and fades from one part of that to another along z.
 */
export function noise(x: number, y: number, z: number, period = MOST_PATCHES): number {
  const patches = Math.min(period, MOST_PATCHES);
  const sheet = (sheets[patches] ??= drawSheet(patches));
  const scale = SHEET_SIZE / patches;
  const column = Math.floor(x * scale);
  const row = Math.floor(y * scale);
  const slice = Math.floor(z);
  const east = x * scale - column;
  const south = y * scale - row;
  const later = ease(z - slice);
  let sum = 0;
  for (let step = 0; step < 2; step++) {
    const shift = hash(slice + step);
    const left = (column + shift) & WRAP;
    const right = (left + 1) & WRAP;
    const top = ((row + (shift >> SHEET_BITS)) & WRAP) << SHEET_BITS;
    const bottom = (top + SHEET_SIZE) & (WRAP << SHEET_BITS);
    const upper = sheet[top + left]! * (1 - east) + sheet[top + right]! * east;
    const lower = sheet[bottom + left]! * (1 - east) + sheet[bottom + right]! * east;
    sum += (upper + (lower - upper) * south) * (step ? later : 1 - later);
  }
  return sum;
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
