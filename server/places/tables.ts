import { sql } from 'drizzle-orm';
import { boolean, customType, doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** Short prefixes search only cities this large. */
export const CITY_POPULATION = 50_000;

/** Compared byte by byte, so that an index serves prefixes. */
const searchKey = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export const towns = pgTable(
  'towns',
  {
    id: integer().primaryKey(),
    name: text().notNull(),
    /** GeoNames' country and region, such as US.CO. */
    area: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    elevationM: integer(),
    population: integer().notNull(),
    isNeighbourhood: boolean().notNull(),
  },
  (table) => [
    index('towns_by_position').using('gist', sql`point(${table.lon}, ${table.lat})`),
    index('towns_by_population').on(table.population),
  ],
);

export const townNames = pgTable(
  'town_names',
  {
    key: searchKey().notNull(),
    townId: integer().notNull(),
    area: text().notNull(),
    population: integer().notNull(),
    isOwnName: boolean().notNull(),
  },
  (table) => [
    index('town_names_by_key').on(table.key),
    index('city_names_by_key')
      .on(table.key)
      .where(sql.raw(`population >= ${CITY_POPULATION}`)),
  ],
);

export const zipCodes = pgTable('zip_codes', {
  code: text().primaryKey(),
  name: text().notNull(),
  area: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
});
