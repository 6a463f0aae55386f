import DataLoader from 'dataloader';
import { MINUTE_MS } from '@/core/time';
import { createThreadPool } from '@/server/platform/threads';
import type { ServiceOptions } from './push-sender.worker';
import type { Delivery, SendResult } from './sender';

/** Talks to a service from a thread of its own, and two in a fan-out, since that costs more than matching does. */
export function createSenderThread(service: ServiceOptions, { standsReady = true } = {}) {
  const threads = createThreadPool<readonly Delivery[], (SendResult | Error)[]>(
    import.meta.url,
    'push-sender',
    {
      workerData: service,
      minThreads: Number(standsReady),
      maxThreads: 2,
      idleTimeout: MINUTE_MS,
      concurrentTasksPerWorker: Infinity,
      // An idle thread must go on tending its connections.
      atomics: 'disabled',
    },
  );
  const batches = new DataLoader((deliveries: readonly Delivery[]) => threads.run(deliveries), {
    cache: false,
  });
  return { send: (delivery: Delivery) => batches.load(delivery), close: () => threads.destroy() };
}
