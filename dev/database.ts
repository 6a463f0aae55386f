import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';
import { explainDatabaseError } from '@/server/db/errors';
import { loadEnvironment, readSettings, serverSettings } from '@/server/platform/settings';

/** Debian and its kin log a local user in by name on this socket, and ask for a password over TCP. */
const LOCAL_SOCKET = '/var/run/postgresql';

function serverUrl(): string {
  const host = existsSync(`${LOCAL_SOCKET}/.s.PGSQL.5432`) ? encodeURIComponent(LOCAL_SOCKET) : 'localhost';
  const local = `postgres://${encodeURIComponent(userInfo().username)}@${host}/postgres`;
  return readSettings(serverSettings, { DATABASE_URL: loadEnvironment().DATABASE_URL || local }).DATABASE_URL;
}

/** A database on DATABASE_URL's server, or on the local one as the current user. */
export const databaseUrl = (name: string): string =>
  serverUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

async function administer<T>(work: (client: Client) => Promise<T>): Promise<T> {
  const url = databaseUrl('postgres');
  let client: Client | undefined;
  try {
    client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
    await client.connect();
    return await work(client);
  } catch (error) {
    throw explainDatabaseError(error, url);
  } finally {
    await client?.end();
  }
}

/** Makes the database if it is missing, and gives its address. */
export async function ensureDatabase(name: string, template = 'template0'): Promise<string> {
  await administer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `create database ${escapeIdentifier(name)} encoding 'UTF8' template ${escapeIdentifier(template)}`,
    );
  });
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(async (client) => {
    // `with (force)` is refused while autovacuum is at work, which a plain drop ends by itself.
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [name],
    );
    await client.query(`drop database if exists ${escapeIdentifier(name)}`);
  });
}
