import * as z from 'zod';
import { latitudeSchema, longitudeSchema, type Coordinates } from '@/core/geo';
import { polygonsSchema } from '@/core/shapes';
import { provenance } from '@/core/tracking/provenance';
import { smokeSightingSchema } from './smoke';

export const fireSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(['wildfire', 'complex', 'prescribed']),
  acres: z.number().nullable(),
  containedPct: z.number().nullable(),
  /** Where it began. A few records give no position. */
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  state: z.string().nullable(),
  county: z.string().nullable(),
  cause: z.string().nullable(),
  personnel: z.number().nullable(),
  discoveredAt: z.iso.datetime().nullable(),
  updatedAt: z.iso.datetime().nullable(),
  /** False once the agency has stopped listing it, which does not mean that it is out. */
  active: z.boolean(),
});
export type FireSummary = z.infer<typeof fireSummarySchema>;

export const isLocated = <Fire extends Pick<FireSummary, 'lat' | 'lon'>>(
  fire: Fire,
): fire is Fire & Coordinates => fire.lat !== null && fire.lon !== null;

const perimeterSchema = z.object({
  geometry: polygonsSchema,
  mappedAt: z.iso.datetime().nullable(),
  mappedAcres: z.number().nullable(),
});
export type Perimeter = z.infer<typeof perimeterSchema>;

const growthPointSchema = z.object({
  time: z.iso.datetime(),
  acres: z.number(),
  containedPct: z.number().nullable(),
});
export type GrowthPoint = z.infer<typeof growthPointSchema>;

/** How a fire lies from a place. */
const fireReachSchema = z.object({
  /** 0 inside the perimeter. */
  distanceKm: z.number(),
  bearingDeg: z.number(),
  measuredFrom: z.enum(['perimeter', 'origin']),
});
export type FireReach = z.infer<typeof fireReachSchema>;

export const fireListSchema = z.object({ fires: z.array(fireSummarySchema), ...provenance });

export const NEARBY_FIRES_KM = 250;

export const nearbyFiresSchema = z.object({
  /** Nearest first. */
  fires: z.array(fireSummarySchema.extend(fireReachSchema.shape)),
  /** False outside the United States, where the list holds only fires across the border. */
  covered: z.boolean(),
  /** Null when none was seen there, or none could be. */
  smokeOverhead: smokeSightingSchema.nullable(),
  ...provenance,
});
export type NearbyFires = z.infer<typeof nearbyFiresSchema>;
export type NearbyFire = NearbyFires['fires'][number];

export const fireDetailSchema = fireSummarySchema.extend({
  perimeter: perimeterSchema.nullable(),
  growth: z.array(growthPointSchema),
  /** The model's wind at the fire now. */
  wind: z.object({ speedKph: z.number(), fromDeg: z.number() }).nullable(),
  ...provenance,
});
export type FireDetail = z.infer<typeof fireDetailSchema>;
