import * as z from 'zod';
import { latitudeSchema, wrapLongitude } from '@/core/geo';
import { roundTo } from '@/core/numbers';
import { KPH_PER_KNOT as KM_PER_NAUTICAL_MILE } from '@/core/units/factors';
import { readEach } from '@/server/sources/records';
import type { StormHistory } from '@/server/storms/source';
import { strengthFromCode, windKtSchema } from './codes';
import { openKmz } from './kmz';

const fixSchema = z
  .object({
    time: z
      .string()
      .transform((digits) => digits.replace(/^(\d{4})(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3T$4:00:00.000Z'))
      .pipe(z.iso.datetime()),
    lat: latitudeSchema,
    lon: z.number().transform((lon) => roundTo(wrapLongitude(lon), 1)),
    code: z.string(),
    windKt: windKtSchema,
    radiusNm: z.number().catch(0),
  })
  .transform(({ code, windKt, radiusNm, ...position }) => ({
    point: { ...position, ...strengthFromCode(code, windKt) },
    radiusNm,
  }));

function historyFrom(rawFixes: unknown[], advisoryMs: number): StormHistory {
  const fixes = readEach(fixSchema, rawFixes).records.filter(
    // ATCF repeats a time for each wind threshold, with the widest first.
    ({ point }, index, all) =>
      point.time !== all[index - 1]?.point.time && Date.parse(point.time) <= advisoryMs,
  );
  if (fixes.length === 0) throw new Error('It holds no past positions');
  return {
    pastTrack: fixes.map(({ point }) => point),
    windRadiusKm: Math.round((fixes.at(-1)?.radiusNm ?? 0) * KM_PER_NAUTICAL_MILE) || null,
  };
}

/** "646W" is -64.6. */
const fromTenths = (text = '') => (parseInt(text, 10) / 10) * (/[SW]$/.test(text) ? -1 : 1);

export function readAtcf(body: Buffer, advisoryMs: number): StormHistory {
  const rows = body.toString().trim().split('\n');
  const fixes = rows.map((row) => {
    const [, , time, , , , lat, lon, windKt, , code, thresholdKt, , ...radii] = row.split(/,\s*/);
    const radiusNm = thresholdKt === '34' ? Math.max(...radii.slice(0, 4).map(Number)) : 0;
    return { time, lat: fromTenths(lat), lon: fromTenths(lon), code, windKt, radiusNm };
  });
  return historyFrom(fixes, advisoryMs);
}

export function readKmzBestTrack(kmz: Buffer, advisoryMs: number): StormHistory {
  const fixes = Array.from(openKmz(kmz).getElementsByTagName('Placemark'), (placemark) => {
    const field = (name: string) => placemark.getElementsByTagName(name)[0]?.textContent ?? '';
    const [lat, lon] = [parseFloat(field('lat')), parseFloat(field('lon'))];
    return { time: field('atcfdtg'), lat, lon, code: field('stormType'), windKt: field('intensity') };
  });
  return historyFrom(fixes, advisoryMs);
}
