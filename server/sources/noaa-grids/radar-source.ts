import { DAY_MS, floorTo, HOUR_MS, toIso, type Clock } from '@/core/time';
import { readOrFail } from '@/server/feeds/feed-error';
import type { Fetcher } from '@/server/feeds/fetcher';
import type { RadarRegion } from '@/server/grids/products';
import type { GridSource } from '@/server/grids/source';
import { bucket, fileAt, fromAnyCopy, MRMS_SERVER } from './hosts';
import { countFrom, dayStamp } from './stamps';

const MRMS_BUCKET = bucket('noaa-mrms-pds');
const LOOK_BACK_MS = 2.5 * HOUR_MS;

/** Each region's folder in the bucket, and on the agency's server. */
const FOLDERS: Record<RadarRegion, { inBucket: string; onServer: string }> = {
  conus: { inBucket: 'CONUS/', onServer: '' },
  alaska: { inBucket: 'ALASKA/', onServer: 'ALASKA/' },
  hawaii: { inBucket: 'HAWAII/', onServer: 'HAWAII/' },
  caribbean: { inBucket: 'CARIB/', onServer: 'CARIB/' },
};

type Mosaic = 'PrecipRate' | 'PrecipFlag';

const fileName = (mosaic: Mosaic, time: number) =>
  `MRMS_${mosaic}_00.00_${dayStamp(time)}-${toIso(time).slice(11, 19).replaceAll(':', '')}.grib2.gz`;

/** The times of the rate files in a listing, be it the bucket's XML or the server's web page. */
function parseListing(text: string): number[] {
  const names = text.matchAll(/MRMS_PrecipRate_00\.00_(\d{4})(\d\d)(\d\d)-(\d\d)(\d\d)(\d\d)\.grib2\.gz/g);
  const times = [...names].map((name) =>
    Date.parse(`${name.slice(1, 4).join('-')}T${name.slice(4).join(':')}Z`),
  );
  if (times.length === 0 && !text.includes('<ListBucketResult')) throw new Error('it is not a list of files');
  return times.filter(Number.isFinite);
}

/** MRMS: the rate at the ground, from which NOAA has already removed echoes aloft, and the kind of precipitation. */
export function radarSource(region: RadarRegion, fetcher: Fetcher, clock: Clock): GridSource {
  const { inBucket, onServer } = FOLDERS[region];
  const bucketFolder = (mosaic: Mosaic, time: number) => `${inBucket}${mosaic}_00.00/${dayStamp(time)}/`;

  function listDay(day: number, since: number) {
    const prefix = bucketFolder('PrecipRate', day);
    const query = new URLSearchParams({
      'list-type': '2',
      prefix,
      'start-after': prefix + fileName('PrecipRate', since),
    });
    const copies = [fileAt(MRMS_BUCKET, `?${query}`), fileAt(MRMS_SERVER, `${onServer}PrecipRate/`)];
    return fromAnyCopy(copies, async (copy) =>
      readOrFail(await fetcher.download(copy), (body) => parseListing(body.toString())),
    );
  }

  function download(mosaic: Mosaic, time: number) {
    const name = fileName(mosaic, time);
    const copies = [
      fileAt(MRMS_BUCKET, bucketFolder(mosaic, time) + name),
      fileAt(MRMS_SERVER, `${onServer}${mosaic}/${name}`),
    ];
    return fromAnyCopy(copies, (copy) => fetcher.download(copy));
  }

  return {
    product: `radar-${region}`,
    async listRuns() {
      const now = clock.now();
      const since = now - LOOK_BACK_MS;
      const days = countFrom(floorTo(since, DAY_MS), floorTo(now, DAY_MS), DAY_MS);
      const listings = await Promise.all(days.map((day) => listDay(day, since)));
      const times = new Set(listings.flatMap((listing) => listing ?? []).filter((time) => time >= since));
      return [...times].sort((a, b) => b - a).map((time) => ({ runAt: time, times: [time] }));
    },
    async fetchStep(_run, validAt) {
      const [rate, flag] = await Promise.all([
        download('PrecipRate', validAt),
        download('PrecipFlag', validAt),
      ]);
      return rate && { format: 'radar', messages: { rate, ...(flag && { flag }) } };
    },
  };
}
