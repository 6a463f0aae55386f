import { extname } from 'node:path';
import { Piscina } from 'piscina';

type PoolOptions = Omit<NonNullable<ConstructorParameters<typeof Piscina>[0]>, 'filename'>;

/**
 * Threads that run `<name>.worker.ts`, which lies beside the caller.
 * The build gives each worker a bundle beside the server's, so names are unique.
 */
export function createThreadPool<Task, Result>(callerUrl: string, name: string, options: PoolOptions) {
  const filename = new URL(`./${name}.worker${extname(callerUrl)}`, callerUrl).href;
  return new Piscina<Task, Result>({ ...options, filename });
}
