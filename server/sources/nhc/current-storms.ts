import * as z from 'zod';
import { latitudeSchema, wrapLongitude } from '@/core/geo';
import { roundTo } from '@/core/numbers';
import { toIso } from '@/core/time';
import { KM_PER_MILE } from '@/core/units/factors';
import { readJson } from '@/server/feeds/fetcher';
import { readEach } from '@/server/sources/records';
import { advisoryNumberSchema, isKnownCode, measurement, strengthFromCode, windKtSchema } from './codes';

/** The list names the files to fetch next; only the Center's own are followed. */
const linkSchema = z
  .url({ protocol: /^https$/, hostname: /^www\.nhc\.noaa\.gov$/ })
  .nullable()
  .catch(null);
const productSchema = z
  .object({ advNum: advisoryNumberSchema.optional(), zipFile: linkSchema, kmzFile: linkSchema })
  .nullable()
  .catch(null);

const listedStormSchema = z
  .object({
    id: z
      .string()
      .toLowerCase()
      .regex(/^[a-z]{2}\d{6}$/),
    name: z.string().trim().min(1),
    classification: z.string().catch(''),
    intensity: windKtSchema,
    pressure: measurement(800, 1100),
    latitudeNumeric: latitudeSchema,
    longitudeNumeric: z.number().min(-360).max(360),
    movementDir: measurement(0, 360),
    movementSpeed: measurement(0, 150),
    lastUpdate: z.iso.datetime({ offset: true }),
    publicAdvisory: z.object({ advNum: advisoryNumberSchema }).nullable().catch(null),
    forecastTrack: productSchema,
    trackCone: productSchema,
    bestTrackGIS: productSchema,
    windWatchesWarnings: z.unknown().optional(),
  })
  .transform((storm) => ({
    summary: {
      id: storm.id,
      name: storm.name.replace(/-[ec]$/, (basin) => basin.toUpperCase()),
      ...strengthFromCode(storm.classification, storm.intensity),
      lat: storm.latitudeNumeric,
      lon: wrapLongitude(storm.longitudeNumeric),
      pressureMb: storm.pressure,
      movementDeg: storm.movementDir,
      movementKph: storm.movementSpeed && roundTo(storm.movementSpeed * KM_PER_MILE, 1),
      advisory: storm.publicAdvisory?.advNum ?? null,
      updatedAt: toIso(Date.parse(storm.lastUpdate)),
    },
    isUnclassified: !isKnownCode(storm.classification),
    track: storm.forecastTrack,
    cone: storm.trackCone,
    bestTrack: storm.bestTrackGIS,
    hasWarnings: Boolean(storm.windWatchesWarnings),
  }));
export type ListedStorm = z.output<typeof listedStormSchema>;

const readEnvelope = readJson(z.object({ activeStorms: z.array(z.unknown()) }));

export const readCurrentStorms = (body: Buffer) =>
  readEach(listedStormSchema, readEnvelope(body).activeStorms);
