import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import { readingsOf } from '@/server/http/metrics';
import { giveWay } from '@/server/platform/threads';
import { createProductionServer } from '@/server/production';

export interface Order {
  task: keyof typeof tasks;
  answerTo: MessagePort;
}

const { platform } = await createProductionServer(workerData);
const tasks = { readMetrics: () => readingsOf(platform.metrics), stop: platform.stop };

giveWay();
await platform.api.ready();
await platform.jobs.start();
parentPort?.on('message', async ({ task, answerTo }: Order) => answerTo.postMessage(await tasks[task]()));
