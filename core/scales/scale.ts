import { lerp } from '@/core/numbers';
import type { Quantity } from '@/core/units/quantities';

export interface ScaleStop {
  /** In the quantity's base unit, so that a value keeps its colour in any display unit. */
  value: number;
  /** #RRGGBB, or #RRGGBBAA where the map should show through. */
  color: string;
  /** The word for values from this stop up to the next word. */
  label?: string;
}

export interface ColorScale {
  quantity: Quantity;
  /** A stepped scale holds each stop's colour up to the next; the others blend. */
  stepped: boolean;
  /** Whether values under the first stop are transparent, rather than its colour. */
  clearBelow: boolean;
  stops: readonly [ScaleStop, ...ScaleStop[]];
}

/** Each channel from 0 to 255. */
export type Rgba = [red: number, green: number, blue: number, alpha: number];

export function parseHex(color: string): Rgba {
  const channel = (index: number) => parseInt(color.slice(1 + 2 * index, 3 + 2 * index) || 'ff', 16);
  return [channel(0), channel(1), channel(2), channel(3)];
}

/** An index is shown whole, so UV 2.6 reads 3 and must fall in the category that starts at 3. */
const asShown = ({ stepped }: ColorScale, value: number) => (stepped ? Math.round(value) : value);

export function rgbaAt(scale: ColorScale, exactValue: number): Rgba {
  const { stops, stepped, clearBelow } = scale;
  const value = asShown(scale, exactValue);
  let [below] = stops;
  if (Number.isNaN(value) || (clearBelow && value < below.value)) return [0, 0, 0, 0];
  for (const stop of stops) {
    if (stop.value <= value) below = stop;
    else if (stepped || stop === below) break;
    else return blend(below.color, stop.color, (value - below.value) / (stop.value - below.value));
  }
  return parseHex(below.color);
}

function blend(fromColor: string, toColor: string, share: number): Rgba {
  const [from, to] = [parseHex(fromColor), parseHex(toColor)];
  const channel = (index: 0 | 1 | 2 | 3) => Math.round(lerp(from[index], to[index], share));
  return [channel(0), channel(1), channel(2), channel(3)];
}

/** The opaque #RRGGBB of a value, for marks on a card. */
export function colorAt(scale: ColorScale, value: number): string {
  const channels = rgbaAt(scale, Math.max(value, scale.stops[0].value)).slice(0, 3);
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

/** The scale's word for a value: "Moderate", "Heavy". Empty on a scale without words. */
export function labelAt(scale: ColorScale, value: number): string {
  const named = scale.stops.filter((stop) => stop.label);
  return (named.filter((stop) => stop.value <= asShown(scale, value)).pop() ?? named[0])?.label ?? '';
}
