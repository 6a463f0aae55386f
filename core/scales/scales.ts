import { AQI_CATEGORIES } from '@/core/air/aqi';
import type { Quantity } from '@/core/units/quantities';
import type { ColorScale, ScaleStop } from './scale';

type StopRow = [value: number, color: string, label?: string];

const toStop = ([value, color, label]: StopRow): ScaleStop => ({ value, color, label });

const scale = (
  quantity: Quantity,
  [first, ...rest]: [StopRow, ...StopRow[]],
  { stepped = false, clearBelow = false } = {},
): ColorScale => ({ quantity, stepped, clearBelow, stops: [toStop(first), ...rest.map(toStop)] });

const falling = (rows: [StopRow, ...StopRow[]]) => scale('rainRate', rows, { clearBelow: true });
const categories = (rows: [StopRow, ...StopRow[]]) => scale('index', rows, { stepped: true });

function epaStop(position: 0 | 1 | 2 | 3 | 4 | 5, color: string): StopRow {
  const { low, name } = AQI_CATEGORIES[position];
  return [low, color, name];
}

/** One scale a quantity, shared by cards, charts, map tiles, legends and widgets. */
export const SCALES = {
  temperature: scale('temperature', [
    [-40, '#B58AD6'],
    [-25, '#7C62C9'],
    [-12, '#4468CC'],
    [0, '#3D9FDB'],
    [7, '#43BDB8'],
    [14, '#86C46B'],
    [20, '#E6C044'],
    [26, '#EE9738'],
    [32, '#E2603C'],
    [38, '#C23446'],
    [48, '#8C2160'],
  ]),
  rain: falling([
    [0.1, '#6CC4EB8C', 'Light'],
    [0.8, '#38A8DDDC'],
    [2.5, '#1C7FC4F5', 'Moderate'],
    [5, '#2B6FD6'],
    // Blue would pass through grey on its way to yellow, so here the scale steps.
    [7.55, '#3D5FE0'],
    [7.6, '#F2CE3E', 'Heavy'],
    [16, '#F08C2B'],
    [30, '#DB3B36', 'Intense'],
    [60, '#B0268F'],
    [100, '#F2B8F0'],
  ]),
  /** By the rate of melted water. */
  snow: falling([
    [0.1, '#CFC8F5A5', 'Light'],
    [1, '#A08FEAEB', 'Moderate'],
    [2.5, '#7659D4', 'Heavy'],
    [8, '#4C2C9E'],
  ]),
  mixed: falling([
    [0.1, '#F7BCD6A5', 'Light'],
    [2.5, '#E8729FF0', 'Moderate'],
    [7.6, '#B92F6C', 'Heavy'],
    [20, '#7F1747'],
  ]),
  wind: scale('wind', [
    [0, '#9CC7E040', 'Calm'],
    [6, '#7FBFDB80', 'Light'],
    [20, '#3FB5AEC8', 'Breezy'],
    [30, '#7FC360DC'],
    [39, '#E6C044EB', 'Strong'],
    [62, '#EC7F35', 'Gale'],
    [89, '#D0384A', 'Storm'],
    [118, '#9A2C9C', 'Hurricane'],
    [200, '#F0C4F2'],
  ]),
  /** The US EPA's own colours. */
  aqi: categories([
    epaStop(0, '#00E40059'),
    epaStop(1, '#FFFF00A6'),
    epaStop(2, '#FF7E00'),
    epaStop(3, '#FF0000'),
    epaStop(4, '#8F3F97'),
    epaStop(5, '#7E0023'),
  ]),
  /** The WHO's exposure categories. */
  uv: categories([
    [0, '#5BB55F', 'Low'],
    [3, '#EBC335', 'Moderate'],
    [6, '#EE8A2E', 'High'],
    [8, '#DA4240', 'Very high'],
    [11, '#9552C8', 'Extreme'],
  ]),
  humidity: scale('percent', [
    [0, '#B9772F', 'Dry'],
    [25, '#DDB56A'],
    [45, '#A9CDA5', 'Moderate'],
    [70, '#4BB2BE', 'Humid'],
    [100, '#2468B4'],
  ]),
  pressure: scale('pressure', [
    [940, '#7A2F9E'],
    [980, '#4659C4', 'Low'],
    [1000, '#4AA3DA'],
    [1009, '#5DBDBD', 'Normal'],
    [1016, '#A9C878'],
    [1023, '#E9B245', 'High'],
    [1045, '#CB5236'],
  ]),
  clouds: scale('percent', [
    [0, '#C4D0DE00', 'Clear'],
    [13, '#C4D0DE28', 'Mostly clear'],
    [38, '#AFBED070', 'Partly cloudy'],
    [63, '#98A9BFB0', 'Mostly cloudy'],
    [88, '#8194ADE0', 'Overcast'],
    [100, '#788BA5F0'],
  ]),
  visibility: scale('distance', [
    [0, '#8A8F9C', 'Very poor'],
    [1, '#93A0B4', 'Poor'],
    [4, '#8FB6D2', 'Moderate'],
    [9, '#6DB8DE', 'Good'],
    [16, '#45A9DA', 'Clear'],
  ]),
  /** Fine particles from fires, near the ground. */
  smoke: scale(
    'concentration',
    [
      [2, '#D9C9A850', 'Light'],
      [10, '#D4AC68A0', 'Moderate'],
      [35, '#C27A3AD7', 'Heavy'],
      [125, '#93402AF0', 'Dense'],
      [250, '#561F26'],
    ],
    { clearBelow: true },
  ),
} satisfies Record<string, ColorScale>;

export type ScaleId = keyof typeof SCALES;
