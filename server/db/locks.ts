import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { Client } from 'pg';
import { connectionTo } from './connection';

/** `lost` fires when the connection drops, and the lock with it: another process may then take it. */
type Work<T> = (lost: AbortSignal) => Promise<T>;

/** Named locks across all processes. PostgreSQL frees a dead holder's at once. */
export interface Locks {
  waitFor<T>(name: string, work: Work<T>): Promise<T>;
  /** Skips the work when another holds the lock. */
  ifFree(name: string, work: Work<unknown>): Promise<void>;
  close(): Promise<void>;
}

const ASK_AGAIN_MS = 50;
/** By default, the locks of a machine that lost power would stand for two hours. */
const NOTICE_A_DEAD_MACHINE =
  'set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 3; set tcp_keepalives_count = 3';

function openSession(url: string) {
  const client = new Client(connectionTo(url));
  const loss = new AbortController();
  const inOrder = pLimit(1);
  setMaxListeners(0, loss.signal);

  function end() {
    loss.abort();
    return client.end();
  }
  client.on('error', end);
  const opened = client.connect().then(() => client.query(NOTICE_A_DEAD_MACHINE));

  async function call(action: string, name: string): Promise<boolean> {
    try {
      await opened;
      const { rows } = await inOrder(() => client.query(`select ${action}(hashtext($1)) as done`, [name]));
      return rows[0].done;
    } catch (error) {
      void end();
      throw error;
    }
  }

  return {
    end,
    lost: loss.signal,
    /** Nothing when another process holds the lock. */
    async tryHolding<T>(name: string, work: Work<T>): Promise<{ result: T } | undefined> {
      if (!(await call('pg_try_advisory_lock', name))) return undefined;
      try {
        return { result: await work(loss.signal) };
      } finally {
        // A failure ends the session, which frees the lock too.
        await call('pg_advisory_unlock', name).catch(() => undefined);
      }
    },
  };
}

/** One connection holds all of a process's locks. It would be granted a lock twice, so callers here take turns. */
export function createLocks(url: string): Locks {
  const lastTurns = new Map<string, Promise<unknown>>();
  let session: ReturnType<typeof openSession> | undefined;
  let closed = false;

  function tryHolding<T>(name: string, work: Work<T>) {
    if (closed) throw new Error('The server has stopped');
    if (!session || session.lost.aborted) session = openSession(url);
    return session.tryHolding(name, work);
  }

  async function inTurn<T>(name: string, attempt: () => Promise<T>): Promise<T> {
    const turn = Promise.resolve(lastTurns.get(name)).then(attempt, attempt);
    lastTurns.set(name, turn);
    return turn.finally(() => lastTurns.get(name) === turn && lastTurns.delete(name));
  }

  return {
    waitFor: (name, work) =>
      inTurn(name, async () => {
        for (;;) {
          const held = await tryHolding(name, work);
          if (held) return held.result;
          await sleep(ASK_AGAIN_MS);
        }
      }),
    async ifFree(name, work) {
      if (!lastTurns.has(name)) await inTurn(name, () => tryHolding(name, work));
    },
    async close() {
      closed = true;
      await session?.end();
    },
  };
}
