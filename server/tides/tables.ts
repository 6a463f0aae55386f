import { doublePrecision, index, json, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '@/server/db/columns';
import type { Harmonics } from './source';

export const tideStations = pgTable(
  'tide_stations',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    region: text(),
    country: text(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    timeZone: text().notNull(),
    noaa: text().$type<'curve' | 'turns'>(),
    harmonics: json().$type<Harmonics>(),
    /** Its name, region and country as plain words, each after a space. */
    words: text().notNull(),
    provider: text().notNull(),
  },
  (table) => [index('tide_stations_by_latitude').on(table.lat)],
);

export const tideStationLists = pgTable('tide_station_lists', {
  provider: text().primaryKey(),
  readAt: instant().notNull(),
});
