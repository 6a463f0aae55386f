import { Counter, Gauge, Histogram } from 'prom-client';
import { SECOND_MS } from '@/core/time';
import type { Platform } from '@/server/platform/platform';
import { pushOutbox } from './tables';

export function createPushMetrics({ db, metrics }: Platform) {
  const registers = [metrics];
  new Gauge({
    name: 'petrel_outbox_depth',
    help: 'Pushes waiting to be sent',
    aggregator: 'first',
    registers,
    async collect() {
      this.set(await db.$count(pushOutbox));
    },
  });
  const delay = new Histogram({
    name: 'petrel_alert_delay_seconds',
    help: 'Time from learning of something to the push service accepting its notification',
    buckets: [0.5, 1, 2, 5, 10, 20, 30, 60, 120, 300, 900],
    registers,
  });
  const attempts = new Counter({
    name: 'petrel_pushes_total',
    help: 'Attempts to send a push',
    labelNames: ['outcome'],
    registers,
  });

  return {
    noteDelay: (delayMs: number) => delay.observe(delayMs / SECOND_MS),
    noteOutcomes(results: { outcome: string }[]) {
      const counts: Record<string, number> = {};
      for (const { outcome } of results) counts[outcome] = (counts[outcome] ?? 0) + 1;
      for (const [outcome, count] of Object.entries(counts)) attempts.inc({ outcome }, count);
    },
  };
}
