import { getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database, Transaction } from './connection';

/** Inserts many rows of plain values as one JSON parameter, several times as fast as a list of values. */
export async function bulkInsert<Table extends PgTable>(
  db: Database | Transaction,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  const fields = Object.entries(getTableColumns(table)).map(
    ([field, column]) => `"${field}" ${column.getSQLType()}`,
  );
  await db
    .insert(table)
    .select(sql`select * from json_to_recordset(${JSON.stringify(rows)}) as given(${sql.raw(fields.join())})`)
    .onConflictDoNothing();
}
