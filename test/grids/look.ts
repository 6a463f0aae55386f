import { PNG } from 'pngjs';
import type { Coordinates } from '@/core/geo';
import { parseHex } from '@/core/scales/scale';
import { NO_DATA_HATCH } from '@/theme/weather-tiles';

/** A place in tiles from the map's corner, by the slippy map's published formula. */
export function tilePosition({ lat, lon }: Coordinates, zoom: number) {
  const angle = (lat * Math.PI) / 180;
  const northing = Math.log(Math.tan(angle) + 1 / Math.cos(angle));
  return { x: ((lon + 180) / 360) * 2 ** zoom, y: ((1 - northing / Math.PI) / 2) * 2 ** zoom };
}

export function tileOver(template: string, place: Coordinates, zoom: number): string {
  const { x, y } = tilePosition(place, zoom);
  return template.replace('{z}/{x}/{y}', [zoom, x, y].map(Math.floor).join('/'));
}

export function readPixels(png: Buffer) {
  const { width: size, data } = PNG.sync.read(png);
  return {
    size,
    at: (x: number, y: number) => [...data.subarray(4 * (y * size + x), 4 * (y * size + x + 1))],
  };
}

/** What a tile shows at a place: its colour between any hatching, and whether hatching runs beside it. */
export function lookAt(png: Buffer, place: Coordinates, zoom: number) {
  const { size, at } = readPixels(png);
  const position = tilePosition(place, zoom);
  const [x, y] = [Math.floor((position.x % 1) * size), Math.floor((position.y % 1) * size)];
  const isHatch = (color: number[]) => `${color}` === `${parseHex(NO_DATA_HATCH)}`;
  const beside = Array.from({ length: size / 32 }, (_, step) => at(x ^ step, y));
  return { color: beside.find((color) => !isHatch(color))!, isHatched: beside.some(isHatch) };
}
