import * as z from 'zod';
import { coordinatesSchema, type Coordinates } from '@/core/geo';
import { roundTo } from '@/core/numbers';
import { toIso } from '@/core/time';
import type { FireReport, Incident } from '@/server/fires/source';
import { tidyCapitals } from '@/server/sources/names';
import { outlineSchema } from '@/server/sources/outlines';

const KINDS = { WF: 'wildfire', CX: 'complex', RX: 'prescribed' } as const;

const orUnknown = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().catch(null);
const text = orUnknown(z.string().trim().min(1).max(120));
const amount = orUnknown(z.number().nonnegative());
const moment = orUnknown(z.number().min(Date.UTC(2000, 0)).max(Date.UTC(2200, 0)).transform(toIso));

/** "{CEE6FE44-…}" without its braces, so that it fits in an address. */
const irwinIdSchema = z
  .string()
  .transform((id) => id.replace(/[{}]/g, '').toLowerCase())
  .pipe(z.string().regex(/^[\w-]{1,64}$/));

const attributesSchema = z.object({
  IrwinID: irwinIdSchema,
  IncidentName: text,
  IncidentTypeCategory: z.enum(['WF', 'CX', 'RX']).catch('WF'),
  IncidentSize: amount,
  PercentContained: orUnknown(z.number().min(0).max(100)),
  ContainmentDateTime: moment,
  FireDiscoveryDateTime: moment,
  ModifiedOnDateTime_dt: moment,
  FireCause: text,
  TotalIncidentPersonnel: amount,
  POOState: text,
  POOCounty: text,
  InitialLatitude: orUnknown(z.number()),
  InitialLongitude: orUnknown(z.number()),
});
type Attributes = z.output<typeof attributesSchema>;

const mappingSchema = z.object({
  poly_IRWINID: text,
  poly_IncidentName: text,
  poly_GISAcres: amount,
  poly_PolygonDateTime: moment,
  poly_DateCurrent: moment,
});

export const INCIDENT_FIELDS = Object.keys(attributesSchema.shape);
export const PERIMETER_FIELDS = [
  ...Object.keys(mappingSchema.shape),
  ...INCIDENT_FIELDS.map((field) => `attr_${field}`),
];

const pointAt = (lon: unknown, lat: unknown): Coordinates | undefined =>
  lon === 0 && lat === 0 ? undefined : coordinatesSchema.safeParse({ lat, lon }).data;

const toIncident = (
  fields: Attributes,
  origin = pointAt(fields.InitialLongitude, fields.InitialLatitude),
): Incident => ({
  id: fields.IrwinID,
  name: tidyCapitals(fields.IncidentName ?? 'Unnamed'),
  kind: KINDS[fields.IncidentTypeCategory],
  acres: fields.IncidentSize,
  containedPct: fields.ContainmentDateTime ? 100 : fields.PercentContained,
  lat: origin ? roundTo(origin.lat, 5) : null,
  lon: origin ? roundTo(origin.lon, 5) : null,
  state: fields.POOState?.replace(/^US-/, '') ?? null,
  county: fields.POOCounty,
  cause: fields.FireCause,
  personnel: fields.TotalIncidentPersonnel,
  discoveredAt: fields.FireDiscoveryDateTime,
  updatedAt: fields.ModifiedOnDateTime_dt,
});

export const incidentFeatureSchema = z
  .object({
    geometry: orUnknown(z.object({ coordinates: z.array(z.unknown()) })),
    properties: attributesSchema,
  })
  .transform(({ geometry, properties }) =>
    toIncident(properties, pointAt(geometry?.coordinates[0], geometry?.coordinates[1])),
  );

export const perimeterFeatureSchema = z
  .object({ geometry: outlineSchema, properties: mappingSchema.loose() })
  .transform(({ geometry, properties: mapping }, context): FireReport => {
    const { data: fields } = attributesSchema.safeParse({
      ...Object.fromEntries(INCIDENT_FIELDS.map((field) => [field, mapping[`attr_${field}`]])),
      IrwinID: mapping.poly_IRWINID ?? mapping.attr_IrwinID,
      IncidentName: mapping.attr_IncidentName ?? mapping.poly_IncidentName,
    });
    if (!fields) {
      context.addIssue({ code: 'custom', path: ['poly_IRWINID'], message: 'names no fire' });
      return z.NEVER;
    }
    return {
      incident: toIncident(fields),
      perimeter: {
        geometry,
        mappedAt: mapping.poly_PolygonDateTime ?? mapping.poly_DateCurrent,
        mappedAcres: mapping.poly_GISAcres && roundTo(mapping.poly_GISAcres, 1),
      },
    };
  });
