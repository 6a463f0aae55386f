import { drizzle } from 'drizzle-orm/node-postgres';
import { Piscina } from 'piscina';
import { createPool, type Database } from '@/server/db/connection';
import { createLog } from '@/server/platform/log';
import type { ServerSettings } from '@/server/platform/settings';

/** Pool options for threads that query. Waiting on atomics would freeze their sockets between tasks. */
export const queryingThreads = (settings: ServerSettings) =>
  ({ workerData: settings.DATABASE_URL, atomics: 'disabled', minThreads: 0 }) as const;

/** Such a thread's own connections, so that grids never pass through the thread that answers requests. */
export const openThreadDatabase = (connections: number): Database =>
  drizzle(createPool(Piscina.workerData, connections, createLog('silent')), { casing: 'snake_case' });
