import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { dropDatabase, ensureDatabase } from '@/dev/database';
import { gridRuns } from '@/server/grids/tables';

const PACKAGED_TABLES = ['towns', 'town_names', 'zip_codes', 'tide_stations', 'tide_station_lists'];

export async function createThrowawayDatabase(template?: string) {
  const name = `petrel_test_${randomBytes(6).toString('hex')}`;
  return { name, url: await ensureDatabase(name, template), drop: () => dropDatabase(name) };
}

/** A copy of the run's template, which holds the place index and the sample grids. */
export const createSeededDatabase = () => createThrowawayDatabase(process.env.TEMPLATE_DATABASE);

/** The template without its weather or its stamp, so that a production server starts on it at once. */
export async function createWeatherlessDatabase() {
  const database = await createSeededDatabase();
  const client = new Client(database.url);
  await client.connect();
  const { rows } = await client.query(
    `select format(case schemaname when 'public' then 'delete from %I.%I' else 'drop table %I.%I' end, schemaname, tablename)
     from pg_tables where schemaname in ('public', $1) and tablename <> all($2)`,
    [gridRuns.schemaName, PACKAGED_TABLES],
  );
  await client.query(rows.map(({ format }) => format).join(';')).finally(() => client.end());
  return database;
}
