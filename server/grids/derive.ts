import { aqiFromOzone, aqiFromPm25 } from '@/core/air/aqi';
import { clamp } from '@/core/numbers';
import { WET_MM_HR } from '@/core/precipitation/minutes';
import { cellWidthKm, type GridGeometry } from './geometry';
import type { Fields } from './variables';

const NEARBY_KM = 40;

/** The share of wet cells in a square round each cell, from a table of running sums. */
function wetShareNearby(rates: Float32Array, geometry: GridGeometry): Float32Array {
  const { columns, rows } = geometry;
  const width = columns + 1;
  const sums = new Int32Array(width * (rows + 1));
  for (let row = 0; row < rows; row++) {
    for (let column = 0, inRow = 0; column < columns; column++) {
      if (rates[row * columns + column]! >= WET_MM_HR) inRow++;
      sums[(row + 1) * width + column + 1] = sums[row * width + column + 1]! + inRow;
    }
  }
  const reach = Math.max(1, Math.round(NEARBY_KM / cellWidthKm(geometry)));
  const shares = new Float32Array(rates.length);
  for (let row = 0, cell = 0; row < rows; row++) {
    const top = Math.max(0, row - reach);
    const bottom = Math.min(rows, row + reach + 1);
    for (let column = 0; column < columns; column++, cell++) {
      const left = Math.max(0, column - reach);
      const right = Math.min(columns, column + reach + 1);
      const below = sums[bottom * width + right]! - sums[bottom * width + left]!;
      const wet = below - sums[top * width + right]! + sums[top * width + left]!;
      shares[cell] = Number.isNaN(rates[cell]) ? NaN : (100 * wet) / ((bottom - top) * (right - left));
    }
  }
  return shares;
}

function windSpeed(east: Float32Array, north: Float32Array): Float32Array {
  const speeds = new Float32Array(east.length);
  for (let cell = 0; cell < speeds.length; cell++) {
    speeds[cell] = Math.sqrt(east[cell]! * east[cell]! + north[cell]! * north[cell]!);
  }
  return speeds;
}

const TENTHS_IN_TABLE = 6000;

/** Raises each index to this pollutant's, where that is worse. */
function raiseIndex(indices: Float32Array, concentrations: Float32Array, indexOf: (value: number) => number) {
  const table = Float32Array.from({ length: TENTHS_IN_TABLE + 1 }, (_, tenths) => indexOf(tenths / 10));
  for (let cell = 0; cell < indices.length; cell++) {
    const tenths = clamp(Math.floor(concentrations[cell]! * 10 + 1e-3), 0, TENTHS_IN_TABLE);
    indices[cell] = Number.isNaN(tenths) ? NaN : Math.max(indices[cell]!, table[tenths]!);
  }
}

function airQualityIndex(pm25: Float32Array, ozonePpb: Float32Array | undefined): Float32Array {
  const indices = new Float32Array(pm25.length);
  raiseIndex(indices, pm25, aqiFromPm25);
  if (ozonePpb) raiseIndex(indices, ozonePpb, aqiFromOzone);
  return indices;
}

/** The fields, with those that follow from them. */
export function withDerived(fields: Fields, geometry: GridGeometry): Fields {
  const { windEastKph, windNorthKph, pm25, ozonePpb, precipMmHr } = fields;
  return {
    ...(windEastKph && windNorthKph && { windKph: windSpeed(windEastKph, windNorthKph) }),
    ...(pm25 && { aqi: airQualityIndex(pm25, ozonePpb) }),
    ...(precipMmHr && { precipNearbyPct: wetShareNearby(precipMmHr, geometry) }),
    ...fields,
  };
}
