import { LRUCache } from 'lru-cache';
import { HOUR_MS, MINUTE_MS, type Clock } from '@/core/time';
import { readOrFail } from '@/server/feeds/feed-error';
import type { Fetcher } from '@/server/feeds/fetcher';
import { readMessages, type GribMessage } from '@/server/grib/messages';
import type { GridSource } from '@/server/grids/source';
import { bucket, fileAt, fromAnyCopy, nomads } from './hosts';
import { countFrom, dayStamp, hourStamp, recentCycles, type Schedule } from './stamps';

const SCHEDULE: Schedule = {
  runsAt: (hour) => hour === 6 || hour === 12,
  delayMs: 4 * HOUR_MS,
  lookBackMs: 42 * HOUR_MS,
};
const HOURS = 72;
/** Once a run is this old, its particles no longer wait for its ozone. */
const OZONE_AWAITED_FOR_MS = 8 * HOUR_MS;

/** The bias-corrected file is preferred wherever it can be had. */
function copiesOf(runAt: number, pollutant: string) {
  const [day, cycle] = [dayStamp(runAt), hourStamp(runAt)];
  return [`ave_1hr_${pollutant}_bc`, `ave_1hr_${pollutant}`].flatMap((name) => [
    fileAt(bucket('noaa-nws-naqfc-pds'), `AQMv7/CS/${day}/${cycle}/aqm.t${cycle}z.${name}.${day}.227.grib2`),
    fileAt(nomads('aqm/prod'), `aqm.${day}/${cycle}/aqm.t${cycle}z.${name}.227.grib2`),
  ]);
}

/** NOAA's air quality model. Each step is the mean of the hour that starts at its time. */
export function aqmSource(fetcher: Fetcher, clock: Clock): GridSource {
  // One file holds all hours of a pollutant and nothing else, so it is fetched whole and held while it is read.
  const files = new LRUCache<string, GribMessage[]>({
    maxSize: 256 * 2 ** 20,
    sizeCalculation: (messages) => messages.reduce((sum, { bytes }) => sum + bytes.length, 0),
    ttl: MINUTE_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
  });

  async function fetchHour(runAt: number, pollutant: string, validAt: number) {
    const key = `${runAt}/${pollutant}`;
    const messages =
      files.get(key) ??
      (await fromAnyCopy(copiesOf(runAt, pollutant), async (copy) =>
        readOrFail(await fetcher.download(copy), readMessages),
      ));
    if (messages) files.set(key, messages);
    return messages?.find(({ leadMs }) => runAt + leadMs === validAt)?.bytes;
  }

  return {
    product: 'aqm',
    overdueMs: 32 * HOUR_MS,
    listRuns: async () =>
      recentCycles(SCHEDULE, clock.now()).map((runAt) => ({
        runAt,
        times: countFrom(runAt, runAt + (HOURS - 1) * HOUR_MS, HOUR_MS),
      })),
    async fetchStep({ runAt }, validAt) {
      const pm25 = await fetchHour(runAt, 'pm25', validAt);
      if (!pm25) return null;
      const ozonePpb = await fetchHour(runAt, 'o3', validAt);
      if (!ozonePpb && clock.now() - runAt < OZONE_AWAITED_FOR_MS) return null;
      return { format: 'model', messages: { pm25, ...(ozonePpb && { ozonePpb }) } };
    },
  };
}
