import { constants, getPriority, setPriority } from 'node:os';
import { extname } from 'node:path';
import { Piscina } from 'piscina';
import { describeError } from './log';

type PoolOptions = Omit<NonNullable<ConstructorParameters<typeof Piscina>[0]>, 'filename'>;

/** Only Linux has a priority for each thread. A thread starts with that of the one that made it. */
const NICE_STEP = process.platform === 'linux' ? 7 : 0;

/** Pool options for threads that give way to their maker. */
export const GIVING_WAY = { niceIncrement: NICE_STEP };

/** The same for the calling thread. */
export function giveWay(): void {
  if (NICE_STEP) setPriority(Math.min(getPriority() + NICE_STEP, constants.priority.PRIORITY_LOW));
}

/** `<name>.worker.ts` lies beside the caller. The build puts its bundle beside the server's, so names are unique. */
export const workerUrl = (callerUrl: string, name: string): URL =>
  new URL(`./${name}.worker${extname(callerUrl)}`, callerUrl);

export function createThreadPool<Task, Result>(callerUrl: string, name: string, options: PoolOptions) {
  const pool = new Piscina<Task, Result>({ ...options, filename: workerUrl(callerUrl, name).href });
  // An idle thread's failure has no task to reject, and unheard it would end the process. The pool replaces the thread.
  pool.on('error', (error) => process.emitWarning(`An idle ${name} thread failed: ${describeError(error)}`));
  return pool;
}
