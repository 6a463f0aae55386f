import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { bytes } from '@/server/db/columns';
import type { RadarRegion } from '@/server/grids/products';

/** Each radar region's newest run. */
export const nowcastRuns = pgTable('nowcast_runs', {
  region: text().$type<RadarRegion>().primaryKey(),
  /** Names the frames that it was made from. */
  inputs: text().notNull(),
  data: bytes().notNull(),
  unpackedBytes: integer().notNull(),
});
