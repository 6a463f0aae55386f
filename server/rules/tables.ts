import { json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { TimeSpan } from '@/core/cards/series';
import { instant } from '@/server/db/columns';
import { devices } from '@/server/push/tables';

/** The windows that each rule has notified of. */
export const toldWindows = pgTable(
  'told_windows',
  {
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    /** The rule, as it stood, and its place. */
    subject: text().notNull(),
    spans: json().$type<TimeSpan[]>().notNull(),
    writtenAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.subject] })],
);
