import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { parse } from 'csv-parse';
import * as z from 'zod';

/** What a reply held, and how many of its records were unsound and passed over. */
export interface Parsed<T> {
  value: T;
  skipped: number;
}

const CSV_SLICE_BYTES = 32 * 1024;

/** A number in a CSV cell. A blank or anything else is unknown, never 0. */
export const numberCell = z
  .string()
  .optional()
  .transform((text = '') => (Number.isFinite(parseFloat(text)) ? parseFloat(text) : undefined));

export const soundRecords = <T>(records: unknown[], schema: z.ZodType<T>): T[] =>
  records.flatMap((record) => schema.safeParse(record).data ?? []);

async function* slicesOf(body: Buffer) {
  for (let start = 0; start < body.length; start += CSV_SLICE_BYTES) {
    yield body.subarray(start, start + CSV_SLICE_BYTES);
    await nextTurn();
  }
}

/** Reads rows by their header, a slice at a time so that requests are not held up. A repeated name gives a list. */
export async function readCsv<T>(body: Buffer, schema: z.ZodType<T>): Promise<Parsed<T[]>> {
  const rows: T[] = [];
  let skipped = 0;
  const parser = parse({
    bom: true,
    columns: true,
    group_columns_by_name: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_error: true,
  });
  parser.on('skip', () => (skipped += 1));
  for await (const record of Readable.from(slicesOf(body)).pipe(parser)) {
    const row = schema.safeParse(record);
    if (row.success) rows.push(row.data);
    else skipped += 1;
  }
  if (rows.length === 0) throw new Error('it holds no readable row');
  return { value: rows, skipped };
}
