import * as z from 'zod';
import { FeedError } from '@/server/feeds/feed-error';

export interface Reading<Record> {
  records: Record[];
  /** How many could not be read. */
  skipped: number;
}

/** Reads each record alone, so that a bad one costs only itself. All of them bad is a failure, not calm. */
export function readEach<Schema extends z.ZodType>(
  schema: Schema,
  raw: unknown[],
): Reading<z.output<Schema>> {
  const results = raw.map((record) => schema.safeParse(record));
  const records = results.flatMap((result) => (result.success ? [result.data] : []));
  const fault = results[0]?.error?.issues[0];
  if (records.length === 0 && fault) {
    const message = `No record could be read: ${z.core.toDotPath(fault.path)}: ${fault.message}`;
    throw new FeedError({ kind: 'invalid', message });
  }
  return { records, skipped: raw.length - records.length };
}
