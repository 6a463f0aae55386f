import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import { SECOND_MS } from '@/core/time';
import type { Logger } from '@/server/platform/log';
import { explainDatabaseError } from './errors';

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

const QUERY_CONNECTIONS = 12;

/** A pool that outlives a restart of PostgreSQL. */
export function createPool(url: string, max: number, log: Logger): Pool {
  const pool = new Pool({ connectionString: url, max, connectionTimeoutMillis: 10 * SECOND_MS });
  const noteLoss = (err: Error) => log.debug({ err }, 'a database connection was lost');
  pool.on('error', noteLoss);
  pool.on('connect', (client) => client.on('error', noteLoss));
  return pool;
}

export async function connect(url: string, log: Logger): Promise<Database> {
  const pool = createPool(url, QUERY_CONNECTIONS, log);
  try {
    await pool.query('select 1');
  } catch (error) {
    throw explainDatabaseError(error, url);
  }
  return drizzle(pool, { casing: 'snake_case' });
}
