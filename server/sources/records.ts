import type * as z from 'zod';
import { describeFault, FeedError } from '@/server/feeds/feed-error';

export interface Reading<Record> {
  records: Record[];
  /** How many could not be read. */
  skipped: number;
}

/** Reads each record alone, so that a bad one costs only itself. All of them bad is a failure, not calm. */
export function readApart<Raw, Record>(raw: Raw[], read: (record: Raw) => Record): Reading<Record> {
  const reading: Reading<Record> = { records: [], skipped: 0 };
  for (const record of raw) {
    try {
      reading.records.push(read(record));
    } catch (error) {
      if (++reading.skipped === raw.length)
        throw new FeedError({ kind: 'invalid', message: `No record could be read: ${describeFault(error)}` });
    }
  }
  return reading;
}

export const readEach = <Schema extends z.ZodType>(
  schema: Schema,
  raw: unknown[],
): Reading<z.output<Schema>> => readApart(raw, (record) => schema.parse(record));
