import { hash } from 'node:crypto';
import * as z from 'zod';
import type { Bulletin, Listing } from './source';

/** An agency's timestamp, as milliseconds since 1970. */
export const agencyTime = z.iso.datetime({ offset: true }).transform(Date.parse);

/**
 * Reads each record apart, so that one bad record does not cost the rest. `read` gives null for a test.
 * A message never changes under its id, so it may take one from those `known` from the earlier list.
 */
export function listingOf<T>(
  records: T[],
  read: (record: T, known: Map<string, Bulletin>) => Bulletin | null,
  earlier?: Listing,
): Listing {
  const known = new Map(earlier?.bulletins.map((bulletin) => [bulletin.id, bulletin]));
  const listing: Listing = { bulletins: [], issuedAt: null, skipped: 0 };
  for (const record of records) {
    try {
      const bulletin = read(record, known);
      if (bulletin) listing.bulletins.push(bulletin);
    } catch (error) {
      // When none can be read the format has changed, and that must not pass for calm weather.
      if (++listing.skipped === records.length) throw error;
    }
  }
  // The known ones would hide a format that has changed for all.
  return earlier && listing.skipped > earlier.skipped ? listingOf(records, read) : listing;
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
