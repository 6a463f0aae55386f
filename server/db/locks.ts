import type { Logger } from '@/server/platform/log';
import { createPool } from './connection';

/** Named locks across all processes. PostgreSQL frees a dead holder's at once. */
export interface Locks {
  waitFor<T>(name: string, work: () => Promise<T>): Promise<T>;
  /** Skips the work when another holds the lock. */
  ifFree(name: string, work: () => Promise<unknown>): Promise<void>;
  close(): Promise<void>;
}

const MOST_HELD_AT_ONCE = 32;

export function createLocks(url: string, log: Logger): Locks {
  const pool = createPool(url, MOST_HELD_AT_ONCE, log);

  async function holding<T>(take: string, name: string, work: (taken: boolean) => Promise<T>): Promise<T> {
    const session = await pool.connect();
    try {
      const { rows } = await session.query<{ taken: unknown }>(`select ${take}(hashtext($1)) as taken`, [
        name,
      ]);
      return await work(rows[0]?.taken !== false);
    } finally {
      await session.query('select pg_advisory_unlock_all()').then(
        () => session.release(),
        (error: Error) => session.release(error),
      );
    }
  }

  return {
    waitFor: (name, work) => holding('pg_advisory_lock', name, work),
    ifFree: (name, work) =>
      holding('pg_try_advisory_lock', name, async (taken) => {
        if (taken) await work();
      }),
    close: () => pool.end(),
  };
}
