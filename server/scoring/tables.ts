import { index, jsonb, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';
import { instant } from '@/server/db/columns';
import type { Claimed, Tally } from './tallies';

/** What each source forecast for an hour at a station, kept until that hour's report is in. */
export const claims = pgTable(
  'forecast_claims',
  {
    stationId: text().notNull(),
    round: instant().notNull(),
    leadHours: smallint().notNull(),
    hour: instant().notNull(),
    region: text().notNull(),
    claimed: jsonb().$type<Claimed>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.stationId, table.round, table.leadHours] }),
    index().on(table.hour),
  ],
);

export const regionScores = pgTable('region_scores', {
  region: text().primaryKey(),
  scoredAt: instant().notNull(),
  tallies: jsonb().$type<Tally[]>().notNull(),
});
