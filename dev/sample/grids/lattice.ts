import { wrapLongitude } from '@/core/geo';
import { clamp } from '@/core/numbers';
import type { GridGeometry } from '@/server/grids/geometry';

export function forEachCell(
  { columns, rows, first, columnStep, rowStep }: GridGeometry,
  visit: (cell: number, lat: number, lon: number) => void,
): void {
  for (let row = 0, cell = 0; row < rows; row++) {
    const lat = clamp(first.lat + row * rowStep, -90, 90);
    for (let column = 0; column < columns; column++)
      visit(cell++, lat, wrapLongitude(first.lon + column * columnStep));
  }
}

/** Fills a grid with smooth quantities by reading only each `stride`th cell and interpolating the rest. */
export function sampleCoarsely<Key extends string>(
  geometry: GridGeometry,
  stride: number,
  keys: readonly Key[],
  read: (lat: number, lon: number) => Record<NoInfer<Key>, number>,
): Record<Key, Float32Array> {
  const { columns, rows } = geometry;
  const lattice = {
    ...geometry,
    columns: Math.ceil(columns / stride) + 1,
    rows: Math.ceil(rows / stride) + 1,
    columnStep: geometry.columnStep * stride,
    rowStep: geometry.rowStep * stride,
  };
  const readings: Record<Key, number>[] = [];
  forEachCell(lattice, (_cell, lat, lon) => readings.push(read(lat, lon)));

  function enlarge(key: Key): Float32Array {
    const coarse = new Float32Array(readings.map((reading) => reading[key]));
    const fine = new Float32Array(columns * rows);
    for (let row = 0; row < rows; row++) {
      const down = (row % stride) / stride;
      let above = Math.floor(row / stride) * lattice.columns;
      for (let column = 0; column < columns; above++) {
        const left = coarse[above]! * (1 - down) + coarse[above + lattice.columns]! * down;
        const right = coarse[above + 1]! * (1 - down) + coarse[above + lattice.columns + 1]! * down;
        for (let step = 0; step < stride && column < columns; step++)
          fine[row * columns + column++] = left + ((right - left) * step) / stride;
      }
    }
    return fine;
  }
  return Object.fromEntries(keys.map((key) => [key, enlarge(key)])) as Record<Key, Float32Array>;
}
