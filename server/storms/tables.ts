import { json, pgTable, text } from 'drizzle-orm/pg-core';
import type { Storm } from '@/core/storms/storm';
import type { Rank } from '@/core/storms/strength';
import { instant } from '@/server/db/columns';
import type { Counted } from '@/server/tracking/change';

export const storms = pgTable('storms', {
  id: text().primaryKey(),
  storm: json().$type<Storm>().notNull(),
  /** As of the last advisory that gave a wind. */
  rank: json().$type<Rank>(),
  change: json().$type<Counted<{ from: Rank }>>(),
  missingSince: instant(),
});
export type StormRecord = typeof storms.$inferSelect;
