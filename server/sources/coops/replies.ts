import * as z from 'zod';
import { latitudeSchema, longitudeSchema } from '@/core/geo';
import type { TidePoint } from '@/core/tides/curve';
import { readJson } from '@/server/feeds/fetcher';
import { tidyCapitals } from '@/server/sources/names';
import { readEach } from '@/server/sources/records';

const stationSchema = z
  .object({
    id: z.string().regex(/^\w{1,20}$/),
    name: z.string().trim().min(1),
    state: z.string().trim().catch(''),
    lat: latitudeSchema,
    lng: longitudeSchema,
    type: z.enum(['R', 'S']),
  })
  .transform(({ id, name, state, lat, lng, type }) => ({
    id,
    name: tidyCapitals(name),
    region: state || null,
    country: state ? 'United States' : null,
    lat,
    lon: lng,
    timeZone: null,
    noaa: type === 'R' ? ('curve' as const) : ('turns' as const),
    harmonics: null,
  }));

const readStationList = readJson(z.object({ stations: z.array(z.unknown()).min(1) }));

export const readStations = (body: Buffer) => readEach(stationSchema, readStationList(body).stations);

const predictionSchema = z
  .object({
    // It names no zone: we ask in GMT.
    t: z
      .string()
      .transform((time) => `${time.replace(' ', 'T')}:00Z`)
      .pipe(z.iso.datetime()),
    v: z.string().trim().min(1).transform(Number).pipe(z.number().min(-30).max(30)),
    type: z.enum(['H', 'L']).optional(),
  })
  .transform(({ t, v, type }): TidePoint => ({ timeMs: Date.parse(t), heightM: v, type: type ?? null }));

const readReply = readJson(
  z.object({
    predictions: z.array(z.unknown()).default([]),
    error: z.object({ message: z.string() }).optional(),
    message: z.string().optional(),
  }),
);

/** An error arrives with status 200. */
export function readPredictions(body: Buffer): TidePoint[] {
  const { predictions, error, message } = readReply(body);
  if (predictions.length === 0) throw new Error(error?.message ?? message ?? 'it holds no predictions');
  return readEach(predictionSchema, predictions).records;
}
