import type { Job } from '@/server/jobs/jobs';
import type { Platform } from '@/server/platform/platform';

export interface PromptJob {
  /** Starts it on every worker, without waiting for it. */
  prompt(): Promise<void>;
  /** Resolves after a whole run in this process that began after the call. */
  run(): Promise<void>;
}

/**
 * Work that must start at once, so it never waits in the job queue behind a model ingest.
 * A process runs one pass at a time. The sweep picks up what a lost signal or a dead worker left.
 */
export function createPromptJob(platform: Platform, name: string, sweepMs: number, job: Job): PromptJob {
  const { api, jobs, signals, settings, log } = platform;
  const stopping = new AbortController();
  let last: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | undefined;

  function run() {
    if (next) return next;
    next = last.then(async () => {
      next = undefined;
      if (!stopping.signal.aborted) await job(stopping.signal);
    });
    last = next.catch((err: unknown) => log.error({ err, job: name }, 'a job failed'));
    return next;
  }

  const start = () => void run();
  let sweep: NodeJS.Timeout | undefined;
  // Not before every subject is made: one that has yet to sign up as a reviewer would be passed over.
  api.addHook('onReady', async () => {
    if (settings.ROLE === 'api') return;
    sweep = setInterval(start, sweepMs).unref();
    signals.on(name, start);
  });
  jobs.onWake(name, run);
  platform.onStop(() => {
    clearInterval(sweep);
    stopping.abort();
    return last;
  });
  return { run, prompt: () => signals.send(name) };
}
