import { XMLParser } from 'fast-xml-parser';
import * as z from 'zod';
import { latitudeSchema, longitudeSchema } from '@/core/geo';
import type { LonLat } from '@/core/shapes';
import { agencyTime } from '@/server/alerts/listing';

const REPEATED = ['info', 'area', 'polygon', 'geocode', 'eventCode', 'responseType'];

const parser = new XMLParser({
  parseTagValue: false,
  removeNSPrefix: true,
  htmlEntities: true,
  isArray: (name) => REPEATED.includes(name),
});

const pairs = z.array(z.object({ valueName: z.string(), value: z.string() })).default([]);

const infoSchema = z.object({
  language: z.string().default('en'),
  event: z.string().min(1),
  severity: z.string(),
  urgency: z.string(),
  responseType: z.array(z.string()).default([]),
  onset: agencyTime.optional(),
  expires: agencyTime.optional(),
  headline: z.string().optional(),
  description: z.string().default(''),
  instruction: z.string().optional(),
  eventCode: pairs,
  area: z
    .array(z.object({ areaDesc: z.string(), polygon: z.array(z.string()).default([]), geocode: pairs }))
    .default([]),
});
export type CapInfo = z.output<typeof infoSchema>;

const documentSchema = z.object({
  alert: z.object({
    identifier: z.string().min(1),
    sent: agencyTime,
    status: z.string(),
    msgType: z.string(),
    /** Each is `sender,identifier,sent`. */
    references: z
      .string()
      .default('')
      .transform((list) => list.split(/\s+/).flatMap((reference) => reference.split(',')[1] ?? [])),
    info: z.tuple([infoSchema], infoSchema),
  }),
});

/** Reads a message in the Common Alerting Protocol, version 1.2. */
export const readCap = (xml: string) => documentSchema.parse(parser.parse(xml)).alert;

const ringSchema = z.array(z.tuple([latitudeSchema, longitudeSchema]));

/** CAP writes latitude first. */
export const readCapRing = (text: string): LonLat[] =>
  ringSchema
    .parse(text.split(/\s+/).map((pair) => pair.split(',').map(parseFloat)))
    .map(([lat, lon]) => [lon, lat]);
