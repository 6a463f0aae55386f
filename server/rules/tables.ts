import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '@/server/db/columns';
import { devices } from '@/server/push/tables';

/** The window that each rule last notified of. */
export const toldWindows = pgTable(
  'told_windows',
  {
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    /** The rule and its place. */
    subject: text().notNull(),
    fromMs: instant('from_at').notNull(),
    toMs: instant('to_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.subject] })],
);
