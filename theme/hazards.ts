import type { ColorScale } from '@/core/scales/scale';
import type { CoastalWarningKind } from '@/core/storms/storm';
import { CATEGORY_FLOORS_KT, TROPICAL_STORM_FLOOR_KT, type Rank } from '@/core/storms/strength';
import { KPH_PER_KNOT } from '@/core/units/factors';

const [DARK_INK, LIGHT_INK] = ['#0C2547', '#FFFFFF'];

const WEAK = { fill: '#B9C6D6', ink: DARK_INK };
const TROPICAL_STORM = { fill: '#6CC7C0', ink: DARK_INK };
const CATEGORIES = [
  { fill: '#F5D565', ink: DARK_INK },
  { fill: '#F2A93B', ink: DARK_INK },
  { fill: '#F07F45', ink: DARK_INK },
  { fill: '#CC2F45', ink: LIGHT_INK },
  { fill: '#9B35B5', ink: LIGHT_INK },
];

/** A storm's colour, and that of a figure written on it. */
export function stormColors({ classification, category }: Rank) {
  return CATEGORIES[(category ?? 0) - 1] ?? (classification.endsWith('storm') ? TROPICAL_STORM : WEAK);
}

export const stormScale: ColorScale = {
  quantity: 'wind',
  stepped: true,
  clearBelow: false,
  stops: [
    { value: 0, color: WEAK.fill },
    { value: TROPICAL_STORM_FLOOR_KT * KPH_PER_KNOT, color: TROPICAL_STORM.fill },
    ...CATEGORIES.map(({ fill }, index) => ({
      value: CATEGORY_FLOORS_KT[index]! * KPH_PER_KNOT,
      color: fill,
    })),
  ],
};

/** The hues of the National Hurricane Center's own maps. */
export const coastalWarningColors: Record<CoastalWarningKind, string> = {
  'hurricane-warning': '#E02A2A',
  'hurricane-watch': '#F590B5',
  'storm-warning': '#2F6FE0',
  'storm-watch': '#EDBB1F',
};

export const fireColors = { wild: '#DB4A26', prescribed: '#3E8E62', ink: LIGHT_INK };

export const observedSmokeColors = { light: '#7A6248', dark: '#D8C4A6' };
