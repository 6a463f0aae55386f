import * as z from 'zod';

/** The EPA's categories, in the order of `usEpa` 1 to 6. */
export const AQI_CATEGORIES = [
  { usEpa: 1, low: 0, high: 50, name: 'Good' },
  { usEpa: 2, low: 51, high: 100, name: 'Moderate' },
  { usEpa: 3, low: 101, high: 150, name: 'Unhealthy for Sensitive Groups' },
  { usEpa: 4, low: 151, high: 200, name: 'Unhealthy' },
  { usEpa: 5, low: 201, high: 300, name: 'Very Unhealthy' },
  { usEpa: 6, low: 301, high: 500, name: 'Hazardous' },
] as const;
type AqiCategory = (typeof AQI_CATEGORIES)[number];

export const aqiCategory = (index: number): AqiCategory =>
  AQI_CATEGORIES.find(({ high }) => Math.round(index) <= high) ?? AQI_CATEGORIES[5];

/** Each category's last concentration, in the whole steps to which the EPA cuts a reading (scale of May 2024). */
const PM25_TENTHS = [90, 354, 554, 1254, 2254, 3254];
const OZONE_PPB = [54, 70, 85, 105, 200];

/** Past the last category its slope continues. */
function indexOn(scale: number[], concentration: number): number {
  const steps = Math.floor(Math.max(0, concentration) + 1e-4);
  let row = 0;
  while (row < scale.length - 1 && steps > (scale[row] ?? 0)) row += 1;
  const first = row === 0 ? 0 : (scale[row - 1] ?? NaN) + 1;
  const { low, high } = AQI_CATEGORIES[row] ?? AQI_CATEGORIES[5];
  return Math.round(low + ((high - low) * (steps - first)) / ((scale[row] ?? NaN) - first));
}

/** The index of an averaged PM2.5 concentration. */
export const aqiFromPm25 = (ugM3: number): number => indexOn(PM25_TENTHS, ugM3 * 10);

/** The index of an eight-hour mean of ozone. */
export const aqiFromOzone = (ppb: number): number => indexOn(OZONE_PPB, ppb);

export const POLLUTANT_NAMES = { pm25: 'PM2.5', pm10: 'PM10', ozone: 'Ozone', no2: 'NO₂' } as const;
export type Pollutant = keyof typeof POLLUTANT_NAMES;
export const POLLUTANTS = Object.keys(POLLUTANT_NAMES) as Pollutant[];

const pollutantReadingSchema = z.object({
  pollutant: z.enum(POLLUTANTS),
  index: z.int(),
  /** Null when the value is modelled. */
  monitor: z
    .object({ name: z.string(), agency: z.string(), distanceKm: z.number(), observedAt: z.iso.datetime() })
    .nullable(),
});
export type PollutantReading = z.infer<typeof pollutantReadingSchema>;

/** The air now: its worst pollutant's reading, and then every pollutant's, worst first. */
export const airQualitySchema = pollutantReadingSchema.extend({
  usEpa: z.int().min(1).max(6),
  pm25: z.number().nullable(),
  basis: z.enum(['measured', 'modelled']),
  pollutants: z.array(pollutantReadingSchema),
});
export type AirQuality = z.infer<typeof airQualitySchema>;

/** Unhealthy for Sensitive Groups, from an index of 101. */
export const FIRST_UNHEALTHY_CATEGORY = 3;
