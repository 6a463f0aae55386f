import { hash } from 'node:crypto';
import * as z from 'zod';
import { readApart } from '@/server/sources/records';
import type { Bulletin, Listing } from './source';

/** An agency's timestamp, as milliseconds since 1970. */
export const agencyTime = z.iso.datetime({ offset: true }).transform(Date.parse);

/**
 * The bulletins among an agency's records. `read` gives null for a test.
 * A message never changes under its id, so it may take one from those `known` from the earlier list.
 */
export function listingOf<T>(
  records: T[],
  read: (record: T, known: Map<string, Bulletin>) => Bulletin | null,
  earlier?: Listing,
): Listing {
  const known = new Map(earlier?.bulletins.map((bulletin) => [bulletin.id, bulletin]));
  const { records: bulletins, skipped } = readApart(records, (record) => read(record, known));
  // The known ones would hide a format that has changed for all.
  if (earlier && skipped > earlier.skipped) return listingOf(records, read);
  return { bulletins: bulletins.filter((bulletin) => bulletin !== null), issuedAt: null, skipped };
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
