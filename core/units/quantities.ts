import { KPH_PER_KNOT, MM_PER_INCH } from './factors';
import type { Units } from './units';

/** How a quantity is shown in one unit: `shown = base × factor + offset`. */
export interface DisplayUnit {
  /** The unit's name in a heading or a legend. */
  label: string;
  /** What follows a number, with its space if it takes one. */
  suffix: string;
  spokenOne: string;
  spokenMany: string;
  factor: number;
  offset: number;
  decimals: number;
  /** From this size up, decimals are dropped. */
  wholeFrom?: number;
  /** A positive amount too small to show reads "<0.01", never "0". */
  showsTrace?: boolean;
  /** Written without a thousands separator, as 1015 mb is. */
  ungrouped?: boolean;
}

/** In `spoken`, "(s)" marks the plural's ending. */
function unit(label: string, spoken: string, details: Partial<DisplayUnit> = {}): DisplayUnit {
  return {
    label,
    suffix: label && ` ${label}`,
    spokenOne: spoken.replace(/\(\w+\)/, ''),
    spokenMany: spoken.replace(/[()]/g, ''),
    factor: 1,
    offset: 0,
    decimals: 0,
    ...details,
  };
}

const MILES_PER_KM = 0.6214;
const INCHES_PER_MM = 1 / MM_PER_INCH;

const TEMPERATURE = {
  C: unit('°C', 'degree(s)', { suffix: '°' }),
  F: unit('°F', 'degree(s)', { suffix: '°', factor: 9 / 5, offset: 32 }),
};
const WIND = {
  kph: unit('km/h', 'kilometer(s) per hour'),
  mph: unit('mph', 'mile(s) per hour', { factor: MILES_PER_KM }),
  ms: unit('m/s', 'meter(s) per second', { factor: 1 / 3.6 }),
  kn: unit('kn', 'knot(s)', { factor: 1 / KPH_PER_KNOT }),
};
const PRESSURE = {
  mb: unit('mb', 'millibar(s)', { ungrouped: true }),
  inHg: unit('inHg', 'inch(es) of mercury', { factor: 0.02953, decimals: 2 }),
};
const DISTANCE = {
  km: unit('km', 'kilometer(s)', { decimals: 1, wholeFrom: 10, showsTrace: true }),
  mi: unit('mi', 'mile(s)', { factor: MILES_PER_KM, decimals: 1, wholeFrom: 10, showsTrace: true }),
};
const RAIN = {
  mm: unit('mm', 'millimeter(s)', { decimals: 1, wholeFrom: 10, showsTrace: true }),
  in: unit('in', 'inch(es)', { factor: INCHES_PER_MM, decimals: 2, showsTrace: true }),
};
const perHour = (depth: DisplayUnit): DisplayUnit => ({
  ...depth,
  label: `${depth.label}/h`,
  suffix: `${depth.suffix}/h`,
  spokenOne: `${depth.spokenOne} per hour`,
  spokenMany: `${depth.spokenMany} per hour`,
});
const RAIN_RATE = { mm: perHour(RAIN.mm), in: perHour(RAIN.in) };
const SNOW = {
  mm: unit('cm', 'centimeter(s)', { factor: 0.1, decimals: 1, wholeFrom: 10, showsTrace: true }),
  in: { ...RAIN.in, decimals: 1, wholeFrom: 10 },
};
const HEIGHT = {
  m: unit('m', 'meter(s)', { decimals: 1 }),
  ft: unit('ft', 'feet', { factor: 1 / 0.3048, decimals: 1 }),
};
const AREA = {
  km: unit('ha', 'hectare(s)', { factor: 0.404686, showsTrace: true }),
  mi: unit('acres', 'acre(s)', { showsTrace: true }),
};
const PERCENT = unit('%', 'percent', { suffix: '%' });
const ANGLE = unit('degrees', 'degree(s)', { suffix: '°' });
const INDEX = unit('', '');
const CONCENTRATION = unit('µg/m³', 'microgram(s) per cubic meter');

/** Each quantity, under the base unit that it is stored and sent in. */
const QUANTITIES = {
  /** °C */
  temperature: (units) => TEMPERATURE[units.temp],
  /** A difference of °C. */
  temperatureChange: (units) => ({ ...TEMPERATURE[units.temp], offset: 0 }),
  /** km/h */
  wind: (units) => WIND[units.wind],
  /** mb */
  pressure: (units) => PRESSURE[units.pressure],
  /** km */
  distance: (units) => DISTANCE[units.distance],
  /** mm of water */
  rain: (units) => RAIN[units.precip],
  /** mm/h */
  rainRate: (units) => RAIN_RATE[units.precip],
  /** mm of snow depth */
  snow: (units) => SNOW[units.precip],
  /** m */
  height: (units) => HEIGHT[units.height],
  /** acres */
  area: (units) => AREA[units.distance],
  percent: () => PERCENT,
  angle: () => ANGLE,
  /** A plain number, such as UV or AQI. */
  index: () => INDEX,
  /** µg/m³ */
  concentration: () => CONCENTRATION,
} satisfies Record<string, (units: Units) => DisplayUnit>;

export type Quantity = keyof typeof QUANTITIES;

export const displayUnit = (quantity: Quantity, units: Units): DisplayUnit => QUANTITIES[quantity](units);

/** "°F", "mph", "inHg"; empty for an index. */
export const unitLabel = (quantity: Quantity, units: Units): string => displayUnit(quantity, units).label;

export function toDisplay(quantity: Quantity, baseValue: number, units: Units): number {
  const { factor, offset } = displayUnit(quantity, units);
  return baseValue * factor + offset;
}

export function fromDisplay(quantity: Quantity, shownValue: number, units: Units): number {
  const { factor, offset } = displayUnit(quantity, units);
  return (shownValue - offset) / factor;
}
