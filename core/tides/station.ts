import * as z from 'zod';
import { coordinatesSchema } from '@/core/geo';

/** A station farther away says nothing about a place's tides. */
export const STATION_REACH_KM = 100;

export const tideStationSchema = z.object({
  /** A NOAA station keeps NOAA's id. */
  id: z.string(),
  name: z.string(),
  region: z.string().nullable(),
  country: z.string().nullable(),
  ...coordinatesSchema.shape,
  timeZone: z.string(),
});
export type TideStation = z.infer<typeof tideStationSchema>;

export const stationListSchema = z.object({
  stations: z.array(tideStationSchema.extend({ distanceKm: z.number().nullable() })),
});
export type FoundStation = z.infer<typeof stationListSchema>['stations'][number];
