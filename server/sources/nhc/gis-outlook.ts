import shp from 'shpjs';
import * as z from 'zod';
import { latitudeSchema, wrapLongitude } from '@/core/geo';
import { roundTo } from '@/core/numbers';
import type { TrackPoint } from '@/core/storms/storm';
import { toIso } from '@/core/time';
import { cutAtDateLine } from '@/core/tracking/date-line';
import { readEach } from '@/server/sources/records';
import type { StormOutlook } from '@/server/storms/source';
import { advisoryNumberSchema, strengthFromCode, windKtSchema } from './codes';
import { coneAmong } from './cone';

const WARNING_KINDS = {
  HWR: 'hurricane-warning',
  HWA: 'hurricane-watch',
  TWR: 'storm-warning',
  TWA: 'storm-watch',
} as const;

/** The shapefiles and the map service hold the same fields, in upper and lower case. */
export const gisFeaturesSchema = z.array(
  z.object({
    geometry: z.unknown(),
    properties: z
      .record(z.string(), z.unknown())
      .transform((fields) =>
        Object.fromEntries(Object.entries(fields).map(([name, value]) => [name.toLowerCase(), value])),
      ),
  }),
);
type GisFeatures = z.output<typeof gisFeaturesSchema>;

/** KML adds a height, which is left out. */
const positionSchema = z
  .array(z.number())
  .transform((numbers) => numbers.slice(0, 2))
  .pipe(z.tuple([z.number(), latitudeSchema]));

export const centerSchema = z
  .object({ coordinates: positionSchema })
  .transform(({ coordinates: [lon, lat] }) => ({
    lat: roundTo(lat, 2),
    lon: roundTo(wrapLongitude(lon), 2),
  }));

const pointSchema = z.object({
  geometry: centerSchema,
  properties: z.object({
    validtime: z.string().regex(/^\d\d\/\d{4}$/),
    tau: z.number(),
    maxwind: windKtSchema,
    stormtype: z.string().catch(''),
    stormsrc: z.string().catch(''),
    advisnum: advisoryNumberSchema,
  }),
});

const pathSchema = z.array(positionSchema);
const warningSchema = z.object({
  geometry: z.object({ coordinates: z.union([pathSchema.transform((path) => [path]), z.array(pathSchema)]) }),
  properties: z.object({ tcww: z.enum(['HWR', 'HWA', 'TWR', 'TWA']) }),
});

/** "05/0600" names no month: it is the one that brings it nearest to the advisory. */
function validTimeMs(text: string, advisoryMs: number): number {
  const issued = new Date(advisoryMs);
  const [day, hour, minute] = (text.match(/\d\d/g) ?? []).map(Number);
  return [-1, 0, 1]
    .map((months) => Date.UTC(issued.getUTCFullYear(), issued.getUTCMonth() + months, day, hour, minute))
    .reduce((best, time) => (Math.abs(time - advisoryMs) < Math.abs(best - advisoryMs) ? time : best));
}

function warningsAmong(features: GisFeatures): StormOutlook['warnings'] {
  const stretches = features.flatMap((feature) => warningSchema.safeParse(feature).data ?? []);
  if (stretches.length === 0 && features.length > 0) return null;
  return stretches.map(({ geometry, properties }) => ({
    kind: WARNING_KINDS[properties.tcww],
    coast: geometry.coordinates.flatMap(cutAtDateLine),
  }));
}

export function outlookFromGis(
  layers: Record<'points' | 'cone' | 'warnings', GisFeatures>,
  advisoryMs: number,
): StormOutlook {
  const points = readEach(pointSchema, layers.points).records;
  if (!points[0]) throw new Error('It holds no forecast points');
  const forecastTrack = points
    .filter(({ properties }) => properties.tau > 0)
    .sort((a, b) => a.properties.tau - b.properties.tau)
    .map(({ geometry, properties: { validtime, stormsrc, stormtype, maxwind } }): TrackPoint => ({
      time: toIso(validTimeMs(validtime, advisoryMs)),
      ...geometry,
      ...strengthFromCode(/post|extra|remnant/i.test(stormsrc) ? 'PTC' : stormtype, maxwind),
    }));
  return {
    forecastTrack,
    forecastAdvisory: points[0].properties.advisnum,
    cone: coneAmong(layers.cone),
    warnings: warningsAmong(layers.warnings),
  };
}

export async function readShapefileOutlook(zip: Buffer, advisoryMs: number): Promise<StormOutlook> {
  const files = [await shp(zip)].flat();
  const layer = (suffix: string) =>
    gisFeaturesSchema.parse(files.find(({ fileName }) => fileName?.endsWith(suffix))?.features ?? []);
  return outlookFromGis(
    { points: layer('_pts'), cone: layer('_pgn'), warnings: layer('_wwlin') },
    advisoryMs,
  );
}
