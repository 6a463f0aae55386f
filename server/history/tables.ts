import { index, jsonb, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';
import { instant } from '@/server/db/columns';
import type { StationReport } from '@/server/forecast/source';

/** One report for each station and hour: the routine one, or else the closest to its time. */
export const stationHours = pgTable(
  'station_hours',
  {
    stationId: text().notNull(),
    hour: instant().notNull(),
    minutesOff: smallint().notNull(),
    report: jsonb().$type<Pick<StationReport, 'values' | 'condCode'>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.stationId, table.hour] }), index().on(table.hour)],
);
