import * as z from 'zod';
import { smokeDensitySchema } from '@/core/fires/smoke';
import { DAY_MS, toIso, type Clock } from '@/core/time';
import { hasStatus } from '@/server/feeds/feed-error';
import type { Agency, Fetcher } from '@/server/feeds/fetcher';
import type { SmokeSource } from '@/server/fires/source';
import { descriptionSchema, parseKml, placemarksOf } from '@/server/sources/kml';
import { outlineSchema } from '@/server/sources/outlines';
import { readEach } from '@/server/sources/records';

const HMS: Agency = { id: 'hms', requestsPerMinute: 10, burst: 4 };
const FOLDER = 'https://satepsanone.nesdis.noaa.gov/pub/FIRE/web/HMS/Smoke_Polygons/KML';

/** "End Time: 2026285 1200UTC" gives the year, the day of the year and the time. */
function timeAfter(label: string, description: string): number {
  const fields = new RegExp(`${label} Time: (\\d{4})(\\d{3}) (\\d\\d)(\\d\\d)`).exec(description) ?? [];
  const [, year = NaN, dayOfYear, hour, minute] = fields.map(Number);
  return Date.UTC(year, 0, dayOfYear, hour, minute);
}

const plumeSchema = z
  .object({ geometry: z.unknown(), properties: z.object({ description: descriptionSchema }) })
  .transform(({ geometry, properties: { description } }): unknown => ({
    density: /Density: (\w+)/.exec(description)?.[1]?.toLowerCase(),
    fromMs: timeAfter('Start', description),
    toMs: timeAfter('End', description),
    outline: geometry,
  }))
  .pipe(
    z.object({ density: smokeDensitySchema, fromMs: z.number(), toMs: z.number(), outline: outlineSchema }),
  );

export const readPlumes = (body: Buffer) => readEach(plumeSchema, placemarksOf(parseKml(body)));

export function createHmsSource(fetcher: Fetcher, clock: Clock): SmokeSource {
  function readDay(timeMs: number) {
    const [year, month, day] = toIso(timeMs).split(/[-T]/);
    const url = `${FOLDER}/${year}/${month}/hms_smoke${year}${month}${day}.kml`;
    return fetcher.get({ agency: HMS, url, purpose: 'schedule' }, readPlumes);
  }

  return {
    async read() {
      // Until analysts have daylight, the day's file is missing or empty.
      const today = await readDay(clock.now()).catch((error: unknown) => {
        if (!hasStatus(error, 404)) throw error;
      });
      return today?.records.length ? today : readDay(clock.now() - DAY_MS);
    },
  };
}
