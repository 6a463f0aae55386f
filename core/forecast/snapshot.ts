import * as z from 'zod';
import { airQualitySchema } from '@/core/air/aqi';
import { coordinatesSchema } from '@/core/geo';
import { nextHourSchema } from '@/core/precipitation/minutes';
import { byMetric, metricIdSchema } from './metrics';

const time = z.iso.datetime();
const reading = z.number().nullable();
const lowAndHigh = z.tuple([z.number(), z.number()]).nullable();

const basisSchema = z.enum(['measured', 'modelled']);
export type Basis = z.infer<typeof basisSchema>;

/** Amounts and the chance cover the hour that starts at `time`; the rest are read at `time`. */
export const hourSchema = z.object({
  time,
  ...byMetric(() => reading),
  condCode: z.int().nullable(),
  isDay: z.boolean(),
});
export type Hour = z.infer<typeof hourSchema>;

export const stationSchema = z.object({ id: z.string(), name: z.string(), distanceKm: z.number() });

const currentSchema = hourSchema.extend({
  /** The change over the last three hours, or the next three where the past is unknown. */
  pressureTrendMb: reading,
  basis: basisSchema,
  /** The report that "now" is drawn to: the whole way when it is measured. */
  station: stationSchema.extend({ observedAt: time }).nullable(),
});
export type Current = z.infer<typeof currentSchema>;

export const MOON_PHASES = [
  'New moon',
  'Waxing crescent',
  'First quarter',
  'Waxing gibbous',
  'Full moon',
  'Waning gibbous',
  'Last quarter',
  'Waning crescent',
] as const;

const sunSchema = z.object({
  dawn: time.nullable(),
  sunrise: time.nullable(),
  solarNoon: time,
  /** In a northern summer this can fall after midnight. */
  sunset: time.nullable(),
  dusk: time.nullable(),
  /** Set when the sun stays up, or down, all day. */
  polar: z.enum(['day', 'night']).nullable(),
});
export type Sun = z.infer<typeof sunSchema>;

const moonSchema = z.object({
  moonrise: time.nullable(),
  moonset: time.nullable(),
  moonPhase: z.enum(MOON_PHASES),
  /** The lit share of the disc, in percent. */
  moonIllum: z.int(),
  /** 0 is new, 0.25 first quarter, 0.5 full and 0.75 last quarter. */
  moonCycle: z.number(),
  /** As seen from the place's hemisphere. */
  moonLitSide: z.enum(['left', 'right']),
});
export type Moon = z.infer<typeof moonSchema>;

export const skySchema = sunSchema.extend(moonSchema.shape);
export type Sky = z.infer<typeof skySchema>;

/** A calendar day at the place. Wind, gusts, UV, AQI and smoke are its highest; visibility its lowest. */
export const daySchema = skySchema.extend({
  date: z.iso.date(),
  startsAt: time,
  endsAt: time,
  condCode: z.int().nullable(),
  /** Null for today when the afternoon has passed and nothing recorded it. */
  maxC: reading,
  minC: reading,
  feelsMaxC: reading,
  feelsMinC: reading,
  popPct: reading,
  precipMm: reading,
  snowMm: reading,
  windKph: reading,
  gustKph: reading,
  windDeg: reading,
  uv: reading,
  humidity: reading,
  dewC: reading,
  pressureMb: reading,
  cloud: reading,
  visKm: reading,
  aqi: reading,
  pm25: reading,
  smokeUgM3: reading,
  /** The lowest and highest figure among the sources. Null with fewer than two. */
  spread: z.object({ maxC: lowAndHigh, minC: lowAndHigh, precipMm: lowAndHigh, windKph: lowAndHigh }),
});
export type Day = z.infer<typeof daySchema>;

const column = z.array(reading);

/** Hours as columns, a fifth of their size as objects. A column stops at its last known value. */
const hourColumnsSchema = z.object({
  startsAt: time,
  ...byMetric(() => column),
  condCode: column,
  /** 1 by day and 0 by night, for every hour. */
  isDay: z.array(z.number()),
});
export type HourColumns = z.infer<typeof hourColumnsSchema>;

export const creditSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The sentence that the agency's terms ask for. */
  credit: z.string(),
  url: z.string().nullable(),
});
export type Credit = z.infer<typeof creditSchema>;

const snapshotPartSchema = z.enum(['current', 'hourly', 'daily', 'aqi', 'minutely']);
export type SnapshotPart = z.infer<typeof snapshotPartSchema>;

const sourceUseSchema = creditSchema.extend({
  issuedAt: time,
  parts: z.array(snapshotPartSchema),
  metrics: z.array(metricIdSchema),
});
export type SourceUse = z.infer<typeof sourceUseSchema>;

const pastFigure = z.object({ value: z.number(), basis: basisSchema });

export const snapshotSchema = coordinatesSchema.extend({
  /** The app's own id for the place. The server knows only positions, and leaves it out. */
  placeId: z.string().optional(),
  timeZone: z.string(),
  /** When a forecast source last answered. It stands still while all are down. */
  fetchedAt: time,
  /** When the newest forecast in the blend was issued. */
  issuedAt: time,
  current: currentSchema,
  /** 24 hours, from the one under way. */
  hourly: z.array(hourSchema),
  /** Every hour of `daily`, and at least the last eleven. Read it with `hoursOf`. */
  week: hourColumnsSchema,
  /** Seven days, from today at the place. */
  daily: z.array(daySchema),
  aqi: airQualitySchema.nullable(),
  ...nextHourSchema.shape,
  past: z.object({
    /** The temperature 24 hours before `current.time`. */
    yesterdayTempC: pastFigure.nullable(),
    /** What fell in the last 24 hours, of which `hours` are on record. */
    precipMm: pastFigure.extend({ hours: z.int() }).nullable(),
  }),
  /** Weightiest first. */
  sources: z.array(sourceUseSchema),
});
export type ForecastSnapshot = z.infer<typeof snapshotSchema>;
