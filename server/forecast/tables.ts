import { index, json, pgTable, text } from 'drizzle-orm/pg-core';
import { bytes, instant } from '@/server/db/columns';

export const outlooks = pgTable(
  'outlooks',
  {
    cell: text().primaryKey(),
    body: bytes().notNull(),
    blendedAt: instant().notNull(),
    askAgainAt: instant().notNull(),
  },
  (table) => [index().on(table.blendedAt)],
);

/** Each instrument network's newest readings, which every process reads whole. */
export const siteReadings = pgTable('site_readings', {
  network: text().primaryKey(),
  readings: json().$type<unknown[]>().notNull(),
});
