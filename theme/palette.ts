export type Scheme = 'light' | 'dark';

/** Colours named `…Text`, and the status colours, reach 4.5:1 on both the page and a card. */
const light = {
  page: '#F4EEE3',
  card: '#FFFFFF',
  /** A quiet fill for pills, fields and tracks, on the page or a card. */
  well: 'rgba(12,37,71,0.06)',
  pressed: 'rgba(12,37,71,0.07)',
  hairline: 'rgba(12,37,71,0.1)',
  /** The edge of a control: 3:1. */
  outline: '#74879E',
  scrim: 'rgba(10,25,54,0.5)',
  /** Night hours behind a chart. */
  night: 'rgba(12,37,71,0.05)',

  heading: '#0C2547',
  body: '#1F3354',
  muted: '#4A627E',
  /** For marks that carry no words, such as idle dots. */
  faint: '#B4C0CE',

  accent: '#0E6B93',
  accentWash: 'rgba(28,147,196,0.1)',
  accentFrom: '#1888B7',
  accentTo: '#0E6B93',
  /** On the gradient from `accentFrom` to `accentTo`. */
  onAccent: '#FFFFFF',

  high: '#D0524E',
  highText: '#B83B37',
  low: '#2E7BC4',
  lowText: '#256BB0',
  sun: '#D9871F',
  rain: '#1C93C4',
  rainText: '#0E6B93',
  snow: '#7C86D9',
  snowText: '#535EBD',

  good: '#2B6B3C',
  goodWash: 'rgba(70,160,96,0.13)',
  warning: '#86500A',
  warningWash: 'rgba(233,161,59,0.18)',
  danger: '#AB322F',
  dangerWash: 'rgba(208,82,78,0.11)',

  /** Floating chrome, where the system has no glass. */
  chrome: '#FDFBF7',
  chromeEdge: 'rgba(12,37,71,0.07)',

  bannerFrom: '#14345F',
  bannerTo: '#0A1936',
  onBanner: '#FFFFFF',
  onBannerMuted: 'rgba(255,255,255,0.78)',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  page: '#0A1936',
  card: '#0C2547',
  well: 'rgba(255,255,255,0.08)',
  pressed: 'rgba(255,255,255,0.07)',
  hairline: 'rgba(255,255,255,0.12)',
  outline: '#6D82A0',
  scrim: 'rgba(2,7,18,0.7)',
  night: 'rgba(2,7,18,0.3)',

  heading: '#FFFFFF',
  body: 'rgba(255,255,255,0.9)',
  muted: 'rgba(255,255,255,0.75)',
  faint: '#4A6184',

  accent: '#74B4DC',
  accentWash: 'rgba(95,163,206,0.16)',
  accentFrom: '#1888B7',
  accentTo: '#0E6B93',
  onAccent: '#FFFFFF',

  high: '#E8817D',
  highText: '#E8817D',
  low: '#6FAEE8',
  lowText: '#6FAEE8',
  sun: '#E8A94E',
  rain: '#3FC1EF',
  rainText: '#3FC1EF',
  snow: '#B4BBF5',
  snowText: '#B4BBF5',

  good: '#86CF99',
  goodWash: 'rgba(70,160,96,0.18)',
  warning: '#F4C87B',
  warningWash: 'rgba(255,226,178,0.12)',
  danger: '#F2A09C',
  dangerWash: 'rgba(232,129,125,0.15)',

  chrome: '#17335B',
  chromeEdge: 'rgba(255,255,255,0.1)',

  bannerFrom: '#23477A',
  bannerTo: '#142F58',
  onBanner: '#FFFFFF',
  onBannerMuted: 'rgba(255,255,255,0.8)',
};

export const palettes: Record<Scheme, Palette> = { light, dark };

/** Values for `boxShadow`. */
export const shadows: Record<Scheme, { card: string; floating: string }> = {
  light: { card: '0 6px 20px -8px rgba(9,28,61,0.16)', floating: '0 8px 28px -6px rgba(9,28,61,0.28)' },
  dark: { card: '0 6px 20px -8px rgba(0,0,0,0.45)', floating: '0 8px 28px -6px rgba(0,0,0,0.6)' },
};
