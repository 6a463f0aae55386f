import DataLoader from 'dataloader';
import { createThreadPool } from '@/server/platform/threads';
import type { ServiceOptions } from './push-sender.worker';
import type { Delivery, SendResult } from './sender';

/** Talks to a service from a thread of its own, since that costs as much as matching and the outbox together. */
export function createSenderThread(service: ServiceOptions, { standsReady = true } = {}) {
  const thread = createThreadPool<readonly Delivery[], (SendResult | Error)[]>(
    import.meta.url,
    'push-sender',
    {
      workerData: service,
      minThreads: Number(standsReady),
      maxThreads: 1,
      // A low ceiling makes V8 collect sooner. It holds at most a thousand pushes.
      resourceLimits: { maxOldGenerationSizeMb: 256 },
      concurrentTasksPerWorker: Infinity,
      // An idle thread must go on tending its connections.
      atomics: 'disabled',
    },
  );
  const batches = new DataLoader((deliveries: readonly Delivery[]) => thread.run(deliveries), {
    cache: false,
  });
  return { send: (delivery: Delivery) => batches.load(delivery), close: () => thread.destroy() };
}
