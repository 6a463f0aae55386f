import type { Scheme } from './palette';

const light = {
  water: '#D5E1E8',
  land: '#FAF7F0',
  /** Lines lie over the weather, so they are translucent. */
  coast: 'rgba(12,37,71,0.55)',
  county: 'rgba(12,37,71,0.12)',
  state: 'rgba(12,37,71,0.45)',
  country: 'rgba(12,37,71,0.5)',
  road: 'rgba(122,96,52,0.2)',
  highway: 'rgba(150,104,36,0.42)',
  town: '#1F3354',
  city: '#0C2547',
  region: 'rgba(12,37,71,0.55)',
  halo: 'rgba(250,247,240,0.95)',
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
