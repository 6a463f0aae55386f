import * as z from 'zod';
import { alertSummarySchema } from '@/core/alerts/alert';
import { coordinatesSchema } from '@/core/geo';
import { precipitationKindSchema } from '@/core/precipitation/minutes';
import { precipitationTiming, type PrecipitationTiming } from '@/core/precipitation/timing';
import { daySchema, hourSchema, snapshotSchema, type ForecastSnapshot } from './snapshot';
import { currentAt, daysFrom } from './timeline';

/** Twenty saved places and the current location. */
const MOST_PLACES = 21;

const instant = z.number().nullable().describe('Milliseconds since 1970');

const timingSchema = z.object({
  outlook: z.enum(['unknown', 'dry', 'starts', 'stops', 'eases', 'continues']),
  changesAt: instant,
  startsAt: instant,
  easesAt: instant,
  stopsAt: instant,
  knownUntil: z.number(),
  kind: precipitationKindSchema.nullable(),
  peakMmHr: z.number().nullable(),
  toTheMinute: z.boolean(),
}) satisfies z.ZodType<PrecipitationTiming>;

const weatherGlanceSchema = z.object({
  ...snapshotSchema.pick({ fetchedAt: true, issuedAt: true }).shape,
  ...hourSchema.pick({ tempC: true, condCode: true, isDay: true }).shape,
  ...daySchema.pick({ maxC: true, minC: true }).shape,
  timing: timingSchema,
});
type WeatherGlance = z.infer<typeof weatherGlanceSchema>;

export const glanceRequestSchema = z.object({ places: z.array(coordinatesSchema).max(MOST_PLACES) });

/** POST /v1/glance: one entry for each position, in the order asked. */
export const glancesSchema = z.object({
  places: z.array(
    z.object({
      weather: weatherGlanceSchema.nullable(),
      worstAlert: alertSummarySchema.nullable(),
      /** False while the alert feed is down, when no alert does not mean calm. */
      alertsAvailable: z.boolean(),
    }),
  ),
});
export type Glance = z.infer<typeof glancesSchema>['places'][number];

/** Null once the snapshot has run out. */
export function glanceAt(snapshot: ForecastSnapshot, nowMs: number): WeatherGlance | null {
  const current = currentAt(snapshot, nowMs);
  const [today] = daysFrom(snapshot, nowMs);
  if (!current || !today) return null;
  return {
    fetchedAt: snapshot.fetchedAt,
    issuedAt: snapshot.issuedAt,
    tempC: current.tempC,
    condCode: current.condCode,
    isDay: current.isDay,
    maxC: today.maxC,
    minC: today.minC,
    timing: precipitationTiming(snapshot, nowMs),
  };
}
