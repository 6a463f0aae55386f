import { createRequire } from 'node:module';
import type { FeatureCollection, MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';
import { bell, globeNoise } from './noise';

export interface Ground {
  /** 0 at sea to 1 ashore. */
  land: number;
  /** 0 where the air comes off an ocean to 1 deep in a continent. */
  inland: number;
  /** 0 to 1 in a desert. */
  arid: number;
  elevationM: number;
  /** About -1 in a valley to 1 on a hilltop. */
  relief: number;
}

type Patch = [lat: number, lon: number, halfHeightDeg: number, halfWidthDeg: number, peak: number];

const HIGHLANDS_M: Patch[] = [
  [39.5, -108, 6, 5.5, 2300],
  [40, -117.5, 5, 3.2, 1400],
  [51, -118, 6, 5, 1300],
  [37.5, -81, 2.5, 2.2, 650],
  [22, -101.5, 5, 3.5, 2000],
  [-19, -67.5, 10, 2.8, 3800],
  [2, -76, 7, 2, 2200],
  [33, 88, 5.5, 13, 5000],
  [46.4, 10, 1.1, 3.5, 1600],
  [4, 37.5, 9, 3.5, 1800],
  [-26, 27, 6, 6, 1400],
  [73, -41, 8, 13, 3000],
];
const DESERTS: Patch[] = [
  [34, -112, 7, 8, 0.9],
  [23, 12, 9, 27, 1],
  [26, 50, 10, 16, 1],
  [41, 92, 6, 22, 0.8],
  [-25, 131, 8, 14, 1],
  [-24, 19, 7, 6, 0.9],
  [-22, -70, 9, 3, 1],
];

function sumOf(patches: Patch[], lat: number, lon: number): number {
  let sum = 0;
  for (const patch of patches)
    sum += patch[4] * bell((lat - patch[0]) / patch[2], (lon - patch[1]) / patch[3]);
  return sum;
}

const [COLUMNS, ROWS] = [360, 180];
const cellAt = (column: number, row: number) =>
  Math.min(ROWS - 1, Math.max(0, row)) * COLUMNS + ((column + COLUMNS) % COLUMNS);

/** One cell a degree, filled by counting the coasts crossed on the way from the North Pole. */
function landMask(): Float32Array {
  const atlas = createRequire(import.meta.url)('world-atlas/land-110m.json');
  const { features } = feature(atlas, atlas.objects.land) as unknown as FeatureCollection<MultiPolygon>;
  const mask = new Float32Array(COLUMNS * ROWS);
  for (const ring of features.flatMap(({ geometry }) => geometry.coordinates.flat())) {
    for (let index = 1; index < ring.length; index++) {
      const [fromLon, fromLat] = ring[index - 1] as [number, number];
      const [nextLon, toLat] = ring[index] as [number, number];
      const toLon = nextLon - 360 * Math.round((nextLon - fromLon) / 360);
      for (let lon = Math.ceil(Math.min(fromLon, toLon) - 0.5) + 0.5; lon < Math.max(fromLon, toLon); lon++) {
        const lat = fromLat + ((toLat - fromLat) * (lon - fromLon)) / (toLon - fromLon);
        mask[cellAt(Math.floor(lon + 180), Math.round(90 - lat))]!++;
      }
    }
  }
  for (let cell = COLUMNS; cell < mask.length; cell++) mask[cell] = (mask[cell]! + mask[cell - COLUMNS]!) % 2;
  return mask;
}

/** The share of land in the stretch that the westerlies have just crossed. */
function landUpwind(mask: Float32Array): Float32Array {
  const [westDeg, eastDeg] = [13, 3];
  return mask.map((_, cell) => {
    let sum = 0;
    for (let row = -2; row <= 2; row++)
      for (let column = -westDeg; column <= eastDeg; column++)
        sum += mask[cellAt((cell % COLUMNS) + column, Math.floor(cell / COLUMNS) + row)]!;
    return sum / (5 * (westDeg + eastDeg + 1));
  });
}

function readSmoothly(cells: Float32Array, lat: number, lon: number): number {
  const column = Math.floor(lon + 179.5);
  const row = Math.floor(89.5 - lat);
  const east = lon + 179.5 - column;
  const south = 89.5 - lat - row;
  const upper = cells[cellAt(column, row)]! * (1 - east) + cells[cellAt(column + 1, row)]! * east;
  const lower = cells[cellAt(column, row + 1)]! * (1 - east) + cells[cellAt(column + 1, row + 1)]! * east;
  return upper * (1 - south) + lower * south;
}

let masks: { land: Float32Array; inland: Float32Array } | undefined;

export function groundAt(lat: number, lon: number): Ground {
  if (!masks) {
    const land = landMask();
    masks = { land, inland: landUpwind(land) };
  }
  const land = readSmoothly(masks.land, lat, lon);
  const inland = readSmoothly(masks.inland, lat, lon) * (0.55 + 0.45 * land);
  if (land === 0) return { land, inland, arid: 0, elevationM: 0, relief: 0 };

  const relief = 0.75 * globeNoise(lat * 0.6, lon, 0.5, 128) + 0.55 * globeNoise(lat, lon, 7, 512);
  const iceCapM = 2800 * bell((lat + 90) / 18);
  return {
    land,
    inland,
    arid: land * Math.min(1, sumOf(DESERTS, lat, lon)),
    elevationM: land * ((90 + sumOf(HIGHLANDS_M, lat, lon)) * (1 + 0.15 * relief) + iceCapM),
    relief: land * relief,
  };
}
