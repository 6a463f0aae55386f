import { palettes, type Scheme } from './palette';

/** Both widget systems read #RRGGBBAA. */
function asHex(color: string): `#${string}` {
  if (color.startsWith('#')) return `#${color.slice(1)}`;
  const channels = (color.match(/[\d.]+/g) ?? []).map((value, index) =>
    Math.round(Number(value) * (index === 3 ? 255 : 1)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

const NAMES = [
  'card',
  'heading',
  'body',
  'muted',
  'faint',
  'accent',
  'highText',
  'lowText',
  'sun',
  'rain',
  'rainText',
  'snow',
  'outline',
  'danger',
] as const;

export type WidgetColors = Record<(typeof NAMES)[number], `#${string}`>;

const colorsIn = (scheme: Scheme) =>
  Object.fromEntries(NAMES.map((name) => [name, asHex(palettes[scheme][name])])) as WidgetColors;

/** Widgets run outside the app and cannot import the theme, so these travel with their content. */
export const widgetColors: Record<Scheme, WidgetColors> = {
  light: colorsIn('light'),
  dark: colorsIn('dark'),
};
