import * as z from 'zod';

export const unitsSchema = z.object({
  temp: z.enum(['C', 'F']),
  wind: z.enum(['kph', 'mph', 'ms', 'kn']),
  pressure: z.enum(['mb', 'inHg']),
  distance: z.enum(['km', 'mi']),
  /** Depth of rain and snow. */
  precip: z.enum(['mm', 'in']),
  /** Tide height. */
  height: z.enum(['m', 'ft']),
  clock: z.enum(['12h', '24h']),
});
export type Units = z.infer<typeof unitsSchema>;

export const METRIC_UNITS: Units = {
  temp: 'C',
  wind: 'kph',
  pressure: 'mb',
  distance: 'km',
  precip: 'mm',
  height: 'm',
  clock: '24h',
};

export const US_UNITS: Units = {
  temp: 'F',
  wind: 'mph',
  pressure: 'inHg',
  distance: 'mi',
  precip: 'in',
  height: 'ft',
  clock: '12h',
};

const REGIONAL_HABITS: [regions: string, units: Partial<Units>][] = [
  ['US PR GU VI AS MP UM BS BZ KY PW FM MH LR', US_UNITS],
  ['GB IM JE GG', { wind: 'mph', distance: 'mi' }],
  ['NO SE DK FI IS EE LV LT RU UA JP KR', { wind: 'ms' }],
  ['CA AU NZ IN PK BD PH MY EG SA CO MX', { clock: '12h' }],
];

interface RegionalSettings {
  /** ISO 3166, such as "US". */
  regionCode: string | null;
  temperatureUnit?: 'celsius' | 'fahrenheit' | null;
  uses24HourClock?: boolean | null;
}

/** The units that a region's forecasts usually come in, under what the user has told the phone. */
export function unitsForRegion({ regionCode, temperatureUnit, uses24HourClock }: RegionalSettings): Units {
  const [, habits] = REGIONAL_HABITS.find(([regions]) => regions.split(' ').includes(regionCode ?? '')) ?? [];
  const units = { ...METRIC_UNITS, ...habits };
  if (temperatureUnit) units.temp = temperatureUnit === 'celsius' ? 'C' : 'F';
  if (uses24HourClock != null) units.clock = uses24HourClock ? '24h' : '12h';
  return units;
}
