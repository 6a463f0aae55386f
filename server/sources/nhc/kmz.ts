import { unzipSync } from 'fflate';
import * as z from 'zod';
import type { TrackPoint } from '@/core/storms/storm';
import { HOUR_MS, toIso } from '@/core/time';
import { descriptionSchema, parseKml, placemarksOf } from '@/server/sources/kml';
import { readEach } from '@/server/sources/records';
import { strengthFromCode, windKtSchema } from './codes';
import { coneAmong } from './cone';
import { centerSchema } from './gis-outlook';

/** The zones that advisories are written in. */
const UTC_OFFSET_HOURS: Record<string, number> = {
  ...{ UTC: 0, GMT: 0, CVT: -1, AST: -4, EDT: -4, EST: -5, CDT: -5 },
  ...{ CST: -6, MDT: -6, MST: -7, PDT: -7, PST: -8, HST: -10 },
};

export function openKmz(kmz: Buffer): Document {
  const [file] = Object.values(unzipSync(kmz, { filter: ({ name }) => name.endsWith('.kml') }));
  if (!file) throw new Error('It holds no KML file');
  return parseKml(file);
}

/** From "Valid at:  2:00 PM HST November 11, 2026". */
function validTimeMs(description: string): number {
  const [, clock, zone = '', date] =
    /Valid at:\s*(\d+:\d+ [AP]M) (\w+) (\w+ \d+, \d+)/.exec(description) ?? [];
  return Date.parse(`${date} ${clock} UTC`) - (UTC_OFFSET_HOURS[zone] ?? NaN) * HOUR_MS;
}

const pointSchema = z
  .object({
    geometry: centerSchema,
    properties: z.object({
      description: descriptionSchema.refine((text) => validTimeMs(text) > 0, 'has no time'),
      styleUrl: z.string().catch(''),
    }),
  })
  .transform(({ geometry, properties: { description, styleUrl } }): TrackPoint => {
    const windKt = windKtSchema.parse(/Maximum Wind: (\d+)/.exec(description)?.[1]);
    const strength = strengthFromCode(styleUrl.startsWith('#x') ? 'EX' : '', windKt);
    return { time: toIso(validTimeMs(description)), ...geometry, ...strength };
  });

export function readKmzTrack(kmz: Buffer): TrackPoint[] {
  const points = placemarksOf(openKmz(kmz)).filter(({ geometry }) => geometry?.type === 'Point');
  if (points.length === 0) throw new Error('It holds no forecast points');
  return readEach(pointSchema, points).records;
}

export const readKmzCone = (kmz: Buffer) => coneAmong(placemarksOf(openKmz(kmz)));
