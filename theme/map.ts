import { parseHex } from '@/core/scales/scale';
import type { Scheme } from './palette';

const light = {
  water: '#D5E1E8',
  land: '#FAF7F0',
  /** Lines lie over the weather, so they are translucent. */
  coast: 'rgba(12,37,71,0.42)',
  county: 'rgba(12,37,71,0.12)',
  state: 'rgba(12,37,71,0.36)',
  country: 'rgba(12,37,71,0.5)',
  road: 'rgba(122,96,52,0.2)',
  highway: 'rgba(150,104,36,0.42)',
  town: '#31476A',
  city: '#0C2547',
  region: 'rgba(12,37,71,0.55)',
  halo: 'rgba(250,247,240,0.85)',
  /** Wind arrows and isobars. */
  ink: 'rgba(12,37,71,0.72)',
  /** Where a layer's tile did not arrive. */
  gap: '#9A9A9A',
  pin: '#0E6B93',
  pinRing: '#FFFFFF',
};

export type MapColors = typeof light;

const dark: MapColors = {
  water: '#071228',
  land: '#13284A',
  coast: 'rgba(190,214,244,0.45)',
  county: 'rgba(220,232,250,0.12)',
  state: 'rgba(220,232,250,0.4)',
  country: 'rgba(220,232,250,0.55)',
  road: 'rgba(220,232,250,0.14)',
  highway: 'rgba(240,214,160,0.34)',
  town: '#D3DEEE',
  city: '#FFFFFF',
  region: 'rgba(255,255,255,0.55)',
  halo: 'rgba(8,20,44,0.85)',
  ink: 'rgba(255,255,255,0.85)',
  gap: '#6B6B6B',
  pin: '#3FA9E0',
  pinRing: '#FFFFFF',
};

export const mapColors: Record<Scheme, MapColors> = { light, dark };

const BUBBLE_INKS = { onLight: '#000000', onDark: '#FFFFFF' };
/** The luminance at which both inks have the same contrast: 4.58 to 1. */
const INK_TURNS_AT = 0.179;

/** The ink for a figure on a bubble of this colour, by WCAG's relative luminance. */
export function readableOn(fill: string): string {
  const [red = 0, green = 0, blue = 0] = parseHex(fill).map(
    (channel) => ((channel / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue > INK_TURNS_AT
    ? BUBBLE_INKS.onLight
    : BUBBLE_INKS.onDark;
}
