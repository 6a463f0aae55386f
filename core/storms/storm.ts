import * as z from 'zod';
import { coordinatesSchema } from '@/core/geo';
import { pathSchema, polygonsSchema } from '@/core/shapes';
import { provenance } from '@/core/tracking/provenance';
import { strengthSchema } from './strength';

const trackPointSchema = z.object({
  time: z.iso.datetime(),
  ...coordinatesSchema.shape,
  ...strengthSchema.shape,
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

export const stormSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  ...strengthSchema.shape,
  ...coordinatesSchema.shape,
  pressureMb: z.number().nullable(),
  /** The direction that it moves toward. */
  movementDeg: z.number().nullable(),
  movementKph: z.number().nullable(),
  advisory: z.string().nullable(),
  updatedAt: z.iso.datetime(),
  /** False once the agency has stopped listing it; the rest is then its last state. */
  active: z.boolean(),
});
export type StormSummary = z.infer<typeof stormSummarySchema>;

/** Gravest first. */
export const COASTAL_WARNING_NAMES = {
  'hurricane-warning': 'Hurricane warning',
  'hurricane-watch': 'Hurricane watch',
  'storm-warning': 'Tropical storm warning',
  'storm-watch': 'Tropical storm watch',
} as const;
export type CoastalWarningKind = keyof typeof COASTAL_WARNING_NAMES;
export const COASTAL_WARNING_KINDS = Object.keys(COASTAL_WARNING_NAMES) as CoastalWarningKind[];

const stormSchema = stormSummarySchema.extend({
  pastTrack: z.array(trackPointSchema),
  /** Positions after `updatedAt`. Empty until the first forecast is published. */
  forecastTrack: z.array(trackPointSchema),
  /** The advisory that the track and cone belong to, which can be one behind. */
  forecastAdvisory: z.string().nullable(),
  /** Cut at the date line, as are the warnings. */
  cone: polygonsSchema.nullable(),
  /** Null when they could not be read. */
  warnings: z.array(z.object({ kind: z.enum(COASTAL_WARNING_KINDS), coast: z.array(pathSchema) })).nullable(),
  /** How far winds of tropical-storm force reach from the center, at most. */
  windRadiusKm: z.number().nullable(),
});
export type Storm = z.infer<typeof stormSchema>;

export const stormListSchema = z.object({ storms: z.array(stormSchema), ...provenance });
export type StormList = z.infer<typeof stormListSchema>;

export const stormDetailSchema = stormSchema.extend(provenance);
export type StormDetail = z.infer<typeof stormDetailSchema>;
