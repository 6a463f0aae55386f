import { isDeepStrictEqual } from 'node:util';
import { inArray } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { DAY_MS } from '@/core/time';
import type { Platform } from '@/server/platform/platform';

/** Phones keep a tracked item's last status for longer. */
const KEEP_GONE_MS = 30 * DAY_MS;
const ROWS_PER_WRITE = 200;

interface Listed {
  id: string;
  missingSince: number | null;
}

interface Reconciling<Row extends Listed, Report> {
  table: PgTable & { id: PgColumn };
  kept: Row[];
  reports: Map<string, Report>;
  goneAfterMs: number;
  record(before: Row | undefined, report: Report, nowMs: number): Row;
  markGone(row: Row): Row;
}

/** Brings a table up to date with its feed's list, and says whether it changed. What left the list is kept a while. */
export async function reconcile<Row extends Listed, Report>(
  { db, clock }: Platform,
  { table, kept, reports, goneAfterMs, record, markGone }: Reconciling<Row, Report>,
): Promise<boolean> {
  const nowMs = clock.now();
  const before = new Map(kept.map((row) => [row.id, row]));
  const listed = [...reports].map(([id, report]) => record(before.get(id), report, nowMs));
  const missing = kept
    .filter(({ id }) => !reports.has(id))
    .map((row) => {
      const missingSince = row.missingSince ?? nowMs;
      return { ...(nowMs - missingSince >= goneAfterMs ? markGone(row) : row), missingSince };
    });
  const changed = [...listed, ...missing].filter((row) => !isDeepStrictEqual(row, before.get(row.id)));
  const forgotten = missing.filter(({ missingSince }) => nowMs - missingSince > KEEP_GONE_MS);
  const among = (rows: Row[]) =>
    inArray(
      table.id,
      rows.map(({ id }) => id),
    );

  await db.transaction(async (transaction) => {
    await transaction.delete(table).where(among(changed));
    for (let from = 0; from < changed.length; from += ROWS_PER_WRITE)
      await transaction.insert(table).values(changed.slice(from, from + ROWS_PER_WRITE));
    await transaction.delete(table).where(among(forgotten));
  });
  return changed.length > 0;
}
