import * as z from 'zod';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { readJson, type Agency, type Fetcher, type ReadReply } from '@/server/feeds/fetcher';
import type { StormOutlook, StormReport, StormSource } from '@/server/storms/source';
import { readAtcf, readKmzBestTrack } from './best-track';
import { readCurrentStorms, type ListedStorm } from './current-storms';
import { gisFeaturesSchema, outlookFromGis, readShapefileOutlook } from './gis-outlook';
import { readKmzCone, readKmzTrack } from './kmz';

const NHC: Agency = { id: 'nhc', requestsPerMinute: 120, burst: 40 };
const CURRENT_STORMS = 'https://www.nhc.noaa.gov/CurrentStorms.json';
const MAP_SERVICE =
  'https://mapservices.weather.noaa.gov/tropical/rest/services/tropical/NHC_tropical_weather_summary/MapServer';

/** Files named after their advisory are rarely corrected; the others are rewritten in place. */
const ADVISORY_FILE_FRESH_MS = HOUR_MS;
const LIVE_FILE_FRESH_MS = 10 * MINUTE_MS;

const readLayer = readJson(z.object({ features: gisFeaturesSchema }));

/** The Center publishes each product in several forms; the first that can be read is taken. */
async function firstReadable<T>(...forms: (() => Promise<T> | null | undefined | '')[]): Promise<T | null> {
  for (const form of forms) {
    const result = await Promise.resolve(form()).catch(() => null);
    if (result) return result;
  }
  return null;
}

const isBehind = ({ forecastAdvisory }: StormOutlook, { track }: ListedStorm) =>
  parseInt(forecastAdvisory ?? '', 10) < parseInt(track?.advNum ?? '', 10);

export function createNhcSource(fetcher: Fetcher): StormSource {
  const get = <T>(url: string, read: ReadReply<T>, freshForMs?: number) =>
    fetcher.get({ agency: NHC, url, purpose: 'schedule', freshForMs }, read);

  async function fromMapService(stormId: string, advisoryMs: number): Promise<StormOutlook> {
    const layer = async (number: number) => {
      const url = `${MAP_SERVICE}/${number}/query?where=1%3D1&outFields=*&outSR=4326&f=geojson`;
      const { features } = await get(url, readLayer, LIVE_FILE_FRESH_MS);
      return features.filter(({ properties }) => String(properties.idp_source).startsWith(stormId));
    };
    const [points, cone, warnings] = await Promise.all([layer(5), layer(7), layer(8)]);
    return outlookFromGis({ points, cone, warnings }, advisoryMs);
  }

  async function fromKmz({ track, cone, hasWarnings }: ListedStorm): Promise<StormOutlook | null> {
    if (!track?.kmzFile) return null;
    return {
      forecastTrack: await get(track.kmzFile, readKmzTrack, ADVISORY_FILE_FRESH_MS),
      forecastAdvisory: track.advNum ?? null,
      cone: await firstReadable(
        () => cone?.kmzFile && get(cone.kmzFile, readKmzCone, ADVISORY_FILE_FRESH_MS),
      ),
      warnings: hasWarnings ? null : [],
    };
  }

  async function report(storm: ListedStorm): Promise<StormReport> {
    const { summary, isUnclassified, track, bestTrack } = storm;
    const advisoryMs = Date.parse(summary.updatedAt);
    const atcf = `https://ftp.nhc.noaa.gov/atcf/btk/b${summary.id}.dat`;
    const [outlook, history] = await Promise.all([
      firstReadable(
        () =>
          track?.zipFile &&
          get(track.zipFile, (zip) => readShapefileOutlook(zip, advisoryMs), ADVISORY_FILE_FRESH_MS),
        // The map service can fall a day behind.
        () => fromMapService(summary.id, advisoryMs).then((found) => (isBehind(found, storm) ? null : found)),
        () => fromKmz(storm),
        () => fromMapService(summary.id, advisoryMs),
      ),
      firstReadable(
        () => get(atcf, (body) => readAtcf(body, advisoryMs), LIVE_FILE_FRESH_MS),
        () =>
          bestTrack?.kmzFile &&
          get(bestTrack.kmzFile, (kmz) => readKmzBestTrack(kmz, advisoryMs), LIVE_FILE_FRESH_MS),
      ),
    ]);
    return { summary, isUnclassified, outlook, history };
  }

  return {
    credit: 'National Hurricane Center',
    // A live storm is sometimes missing from one reply, and a reply is cached for five minutes.
    goneAfterMs: 20 * MINUTE_MS,
    async read() {
      const { records, skipped } = await get(CURRENT_STORMS, readCurrentStorms);
      return { records: await Promise.all(records.map(report)), skipped };
    },
  };
}
