import { hash } from 'node:crypto';
import * as z from 'zod';
import type { Bulletin, Listing } from './source';

/** An agency's timestamp, as milliseconds since 1970. */
export const agencyTime = z.iso.datetime({ offset: true }).transform(Date.parse);

/** Reads each record apart, so that one bad record does not cost the rest. `read` gives null for a test. */
export function listingOf<T>(
  records: T[],
  read: (record: T) => Bulletin | null,
  issuedAt: number | null,
): Listing {
  const listing: Listing = { bulletins: [], issuedAt, skipped: 0 };
  for (const record of records) {
    try {
      const bulletin = read(record);
      if (bulletin) listing.bulletins.push(bulletin);
    } catch (error) {
      // When none can be read the format has changed, and that must not pass for calm weather.
      if (++listing.skipped === records.length) throw error;
    }
  }
  return listing;
}

/** Most polls bring the same bytes again, which need no second reading. */
export function skipRepeats<T>(read: (body: Buffer, earlier?: T) => T): (body: Buffer) => T {
  let last: { digest: string; result: T } | undefined;
  return (body) => {
    const digest = hash('sha1', body);
    if (last?.digest !== digest) last = { digest, result: read(body, last?.result) };
    return last.result;
  };
}
