import type { Coordinates } from '@/core/geo';
import { KM_PER_DEGREE } from '@/core/geo';
import { createLocator, type GridGeometry } from '@/server/grids/geometry';
import { toLevels } from '@/server/grids/levels';
import { packPlane } from '@/server/grids/plane';
import { LADDERS } from '@/server/grids/variables';
import runNowcast, { type InputFrame } from '@/server/nowcast/nowcast.worker';
import { unpackRun } from '@/server/nowcast/run';
import { after } from './hours';

/** A rate in mm/h, or a kind's code, by kilometres east and north of home and minutes from now. NaN is no coverage. */
export type Weather = (east: number, north: number, minutes: number) => number;

/** Home is on the equator, where a degree is as long both ways. */
export const placeAt = (east: number, north: number): Coordinates => ({
  lat: north / KM_PER_DEGREE,
  lon: east / KM_PER_DEGREE - 90,
});
export const HOME = placeAt(0, 0);

export const gridAroundHome = (reachKm: number, cellKm: number): GridGeometry => ({
  projection: { kind: 'latlon' },
  columns: (2 * reachKm) / cellKm + 1,
  rows: (2 * reachKm) / cellKm + 1,
  first: placeAt(-reachKm, reachKm),
  columnStep: cellKm / KM_PER_DEGREE,
  rowStep: -cellKm / KM_PER_DEGREE,
});
export const RADAR_GRID = gridAroundHome(128, 1);
export const MODEL_GRID = gridAroundHome(300, 3);

export function paint(geometry: GridGeometry, weather: Weather, minutes: number): Float32Array {
  const { columns, rows, columnStep } = geometry;
  const km = (cells: number) => Math.round((cells - (columns - 1) / 2) * columnStep * KM_PER_DEGREE);
  return new Float32Array(columns * rows).map((_, cell) =>
    weather(km(cell % columns), -km(Math.floor(cell / columns)), minutes),
  );
}

export const DRY: Weather = () => 0;

export const shower =
  (east: number, north: number, radiusKm: number, peakMmHr = 8): Weather =>
  (x, y) =>
    peakMmHr * Math.max(0, 1 - Math.hypot(x - east, y - north) / radiusKm);

export const together =
  (...parts: Weather[]): Weather =>
  (x, y, minutes) =>
    parts.reduce((sum, part) => sum + part(x, y, minutes), 0);

export const moving =
  (weather: Weather, eastKph: number, northKph = 0): Weather =>
  (x, y, minutes) =>
    weather(x - (eastKph * minutes) / 60, y - (northKph * minutes) / 60, minutes);

export const SCATTERED: Weather = (x, y) =>
  Math.max(
    0,
    Math.sin(x / 17 + Math.sin(y / 29)) +
      Math.sin(y / 13 + Math.cos(x / 31)) +
      Math.sin((x + y) / 7) / 2 -
      0.6,
  ) * 4;

/** Steady rain of 2 mm/h whose edge is 10 km west of home, coming at 30 km/h. */
export const BAND = moving((x) => (x < -10 && x > -70 ? 2 : 0), 30);

export function frameOf(
  geometry: GridGeometry,
  minutes: number,
  rates: Weather,
  kinds?: Weather,
): InputFrame {
  return {
    validAt: after(minutes),
    geometry,
    rates: packPlane(toLevels(paint(geometry, rates, minutes), LADDERS.precipMmHr.levelOf), geometry),
    kinds: kinds && packPlane(Uint8Array.from(paint(geometry, kinds, minutes)), geometry),
  };
}

interface Options {
  minutes?: number[];
  kinds?: Weather;
  model?: Map<number, InputFrame>;
  geometry?: GridGeometry;
}

/** Runs the worker's task in this thread. */
export async function nowcastOf(
  weather: Weather,
  { minutes = [0, -10, -20], kinds, model = new Map(), geometry = RADAR_GRID }: Options = {},
) {
  const result = runNowcast({
    radar: minutes.map((minute) => frameOf(geometry, minute, weather, kinds)),
    model,
  })!;
  return {
    frames: result.frames,
    run: { ...(await unpackRun(result.run)), inputs: '', locator: createLocator(geometry) },
  };
}
