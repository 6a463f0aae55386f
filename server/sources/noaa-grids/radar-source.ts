import { DAY_MS, floorTo, HOUR_MS, MINUTE_MS, toIso, type Clock } from '@/core/time';
import { readOrFail } from '@/server/feeds/feed-error';
import type { FeedRequest, Fetcher } from '@/server/feeds/fetcher';
import type { RadarRegion } from '@/server/grids/products';
import type { GridSource } from '@/server/grids/source';
import { bucket, fileAt, fromAnyCopy, MRMS_SERVER } from './hosts';
import { countFrom, dayStamp } from './stamps';

const MRMS_BUCKET = bucket('noaa-mrms-pds');
const LOOK_BACK_MS = 2.5 * HOUR_MS;
const BUCKET_LATE_MS = 8 * MINUTE_MS;
/** Without its flags a frame shows snow as rain, so it waits a little for them. */
const FLAG_AWAITED_FOR_MS = 6 * MINUTE_MS;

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

  let lastFrameHadFlag = false;

  const list = async (request: FeedRequest) =>
    readOrFail(await fetcher.download(request), (body) => parseListing(body.toString()));

  async function listBucket(since: number, now: number) {
    const listings = countFrom(floorTo(since, DAY_MS), floorTo(now, DAY_MS), DAY_MS).map((day) => {
      const prefix = bucketFolder('PrecipRate', day);
      const query = { 'list-type': '2', prefix, 'start-after': prefix + fileName('PrecipRate', since) };
      return list(fileAt(MRMS_BUCKET, `?${new URLSearchParams(query)}`));
    });
    return (await Promise.all(listings)).flat();
  }

  /** The agency's server is asked too when the bucket fails or falls behind. */
  async function listTimes(since: number, now: number) {
    const fromBucket = listBucket(since, now);
    const times = await fromBucket.catch(() => []);
    if (times.some((time) => now - time <= BUCKET_LATE_MS)) return times;
    return list(fileAt(MRMS_SERVER, `${onServer}PrecipRate/`)).then(
      (more) => [...times, ...more],
      () => fromBucket,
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
    overdueMs: 15 * MINUTE_MS,
    async listRuns() {
      const now = clock.now();
      const since = now - LOOK_BACK_MS;
      const times = new Set((await listTimes(since, now)).filter((time) => time >= since));
      return [...times].sort((a, b) => b - a).map((time) => ({ runAt: time, times: [time] }));
    },
    async fetchStep(_run, validAt) {
      const [rate, flag] = await Promise.all([
        download('PrecipRate', validAt),
        download('PrecipFlag', validAt),
      ]);
      if (!rate || (!flag && lastFrameHadFlag && clock.now() - validAt < FLAG_AWAITED_FOR_MS)) return null;
      lastFrameHadFlag = flag !== null;
      return { format: 'radar', messages: { rate, ...(flag && { flag }) } };
    },
  };
}
