import { deserialize, serialize } from 'node:v8';
import { eq, gt, lt, sql } from 'drizzle-orm';
import { DAY_MS } from '@/core/time';
import { UNFLUSHED, type Database } from '@/server/db/connection';
import { FORECAST_DAYS, type CellOutlook } from './outlook';
import { outlooks } from './tables';

export interface KeptOutlook {
  outlook: CellOutlook;
  /** From when a person's look asks the agencies again. */
  askAgainAt: number;
}

const STORE_LIMIT_BYTES = 2 * 2 ** 30;

/** Outlooks in PostgreSQL. They are a cache: a change to their shape needs a migration that empties the table. */
export function createOutlookStore(db: Database) {
  const find = db
    .select({ body: outlooks.body, askAgainAt: outlooks.askAgainAt })
    .from(outlooks)
    .where(eq(outlooks.cell, sql.placeholder('cell')))
    .prepare('find_outlook');
  const save = db
    .insert(outlooks)
    .values({
      cell: sql.placeholder('cell'),
      body: sql.placeholder('body'),
      blendedAt: sql.placeholder('blendedAt'),
      askAgainAt: sql.placeholder('askAgainAt'),
    })
    .onConflictDoUpdate({
      target: outlooks.cell,
      set: {
        body: sql`excluded.body`,
        blendedAt: sql`excluded.blended_at`,
        askAgainAt: sql`excluded.ask_again_at`,
      },
    })
    .returning(UNFLUSHED)
    .prepare('save_outlook');

  return {
    async read(cell: string): Promise<KeptOutlook | undefined> {
      const [row] = await find.execute({ cell });
      return row && { outlook: deserialize(row.body) as CellOutlook, askAgainAt: row.askAgainAt };
    },

    async write(cell: string, { outlook, askAgainAt }: KeptOutlook): Promise<void> {
      await save.execute({ cell, body: serialize(outlook), blendedAt: outlook.blendedAt, askAgainAt });
    },

    async expireAll(): Promise<void> {
      await db.update(outlooks).set({ askAgainAt: 0 }).where(gt(outlooks.askAgainAt, 0));
    },

    /** Drops those that have run out, then the oldest, down to the limit. */
    async trim(nowMs: number, limitBytes = STORE_LIMIT_BYTES): Promise<void> {
      await db.delete(outlooks).where(lt(outlooks.blendedAt, nowMs - FORECAST_DAYS * DAY_MS));
      await db.execute(sql`
        delete from outlooks using (
          select cell, sum(pg_column_size(body)) over (order by blended_at desc, cell) as total from outlooks
        ) running where outlooks.cell = running.cell and total > ${limitBytes}`);
    },
  };
}
