import { once } from 'node:events';
import { MessageChannel, Worker } from 'node:worker_threads';
import type { MetricSource } from '@/server/http/metrics';
import type { Platform } from '@/server/platform/platform';
import { workerUrl } from '@/server/platform/threads';
import type { Order } from './jobs.worker';

/** Under 2 GB, V8 lets a heap double between collections instead of growing fourfold. */
const HEAP = { maxOldGenerationSizeMb: 1536 };

/**
 * Runs a whole worker on a thread of this API process, with connections of its own, so that no job holds up
 * a request and no crowd holds up a warning. If the thread fails, so does the process.
 */
export function runJobsOnThread({ api, environment, onStop }: Platform): MetricSource {
  const workerData = { ...environment, ROLE: 'worker' };
  const thread = new Worker(workerUrl(import.meta.url, 'jobs'), { workerData, resourceLimits: HEAP });

  async function order(task: Order['task']) {
    const { port1: answers, port2: answerTo } = new MessageChannel();
    thread.postMessage({ task, answerTo } satisfies Order, [answerTo]);
    const [answer] = await once(answers, 'message');
    answers.close();
    return answer;
  }

  let stopped: Promise<unknown> | undefined;
  const stop = () => (stopped ??= order('stop'));
  // Jobs drain while requests do.
  api.addHook('preClose', async () => void stop());
  onStop(stop);
  return { readMetrics: () => order('readMetrics') };
}
