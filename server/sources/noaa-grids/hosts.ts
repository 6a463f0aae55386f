import { hasStatus } from '@/server/feeds/feed-error';
import type { Agency, FeedRequest } from '@/server/feeds/fetcher';

/** A folder that holds a product. */
export interface Root {
  agency: Agency;
  url: string;
}

const OPEN_DATA: Agency = { id: 'noaa-open-data', requestsPerMinute: 3000, burst: 200 };
/** NOMADS blocks an address that exceeds 120 requests in a minute. */
const NOMADS: Agency = { id: 'nomads', requestsPerMinute: 90, burst: 10 };
const MRMS: Agency = { id: 'mrms', requestsPerMinute: 90, burst: 10 };

export const bucket = (name: string): Root => ({
  agency: OPEN_DATA,
  url: `https://${name}.s3.amazonaws.com`,
});

export const nomads = (folder: string): Root => ({
  agency: NOMADS,
  url: `https://nomads.ncep.noaa.gov/pub/data/nccf/com/${folder}`,
});

export const MRMS_SERVER: Root = { agency: MRMS, url: 'https://mrms.ncep.noaa.gov/2D' };

export const fileAt = ({ agency, url }: Root, path: string): FeedRequest => ({
  agency,
  url: `${url}/${path}`,
  purpose: 'schedule',
});

/**
 * Reads the first copy that can be read. Null when the first says that there is no such file and no
 * other has it either: a fallback's own trouble says nothing about a file that is not yet due.
 */
export async function fromAnyCopy<T>(copies: FeedRequest[], read: (copy: FeedRequest) => Promise<T>) {
  const failures: unknown[] = [];
  for (const copy of copies) {
    try {
      return await read(copy);
    } catch (error) {
      failures.push(error);
    }
  }
  if (hasStatus(failures[0], 404)) return null;
  throw failures[0];
}
