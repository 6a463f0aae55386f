import { extname } from 'node:path';
import { Piscina } from 'piscina';
import { describeError } from './log';

type PoolOptions = Omit<NonNullable<ConstructorParameters<typeof Piscina>[0]>, 'filename'>;

/**
 * Threads that run `<name>.worker.ts`, which lies beside the caller.
 * The build gives each worker a bundle beside the server's, so names are unique.
 */
export function createThreadPool<Task, Result>(callerUrl: string, name: string, options: PoolOptions) {
  const filename = new URL(`./${name}.worker${extname(callerUrl)}`, callerUrl).href;
  const pool = new Piscina<Task, Result>({ ...options, filename });
  // An idle thread's failure has no task to reject, and unheard it would end the process. The pool replaces the thread.
  pool.on('error', (error) => process.emitWarning(`An idle ${name} thread failed: ${describeError(error)}`));
  return pool;
}
