import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type ClientConfig } from 'pg';
import { SECOND_MS } from '@/core/time';
import type { Logger } from '@/server/platform/log';
import { explainDatabaseError } from './errors';

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

const SKIP_FLUSH = `set_config('synchronous_commit', 'off', true)`;

/** For a write that a crash may lose. Returning this from it spares the wait behind other writers' disk work. */
export const UNFLUSHED = { unflushed: sql.raw(SKIP_FLUSH) };
/** The same for a write of many rows, as a condition that is tested once. */
export const UNFLUSHED_CONDITION = `(select ${SKIP_FLUSH}) = 'off'`;

/** The probes find out a server that has vanished without closing its connections. */
export const connectionTo = (url: string): ClientConfig => ({
  connectionString: url,
  fallback_application_name: `petrel ${process.pid}`,
  connectionTimeoutMillis: 10 * SECOND_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND_MS,
});

/** A pool that outlives a restart of PostgreSQL. */
export function createPool(url: string, max: number, log: Logger): Pool {
  const pool = new Pool({ ...connectionTo(url), max });
  const noteLoss = (err: Error) => log.debug({ err }, 'a database connection was lost');
  pool.on('error', noteLoss);
  pool.on('connect', (client) => client.on('error', noteLoss));
  return pool;
}

export async function connect(url: string, connections: number, log: Logger): Promise<Database> {
  const pool = createPool(url, connections, log);
  try {
    await pool.query('select 1');
  } catch (error) {
    throw explainDatabaseError(error, url);
  }
  return drizzle(pool, { casing: 'snake_case' });
}
