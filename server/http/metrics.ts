import { fastify } from 'fastify';
import { collectDefaultMetrics, Gauge } from 'prom-client';
import { SECOND_MS } from '@/core/time';
import type { Platform } from '@/server/platform/platform';

/** Serves Prometheus metrics on a port of their own, away from the public API. */
export async function serveMetrics(platform: Platform, port: number): Promise<void> {
  const { metrics, feedHealth, clock } = platform;
  collectDefaultMetrics({ register: metrics });
  new Gauge({
    name: 'petrel_feed_age_seconds',
    help: 'Time since each feed was last read successfully',
    labelNames: ['feed'],
    registers: [metrics],
    async collect() {
      for (const { feed, lastSuccessAt } of await feedHealth.list()) {
        this.set({ feed }, lastSuccessAt === null ? Infinity : (clock.now() - lastSuccessAt) / SECOND_MS);
      }
    },
  });

  const listener = fastify();
  listener.get('/metrics', async (_request, reply) =>
    reply.type(metrics.contentType).send(await metrics.metrics()),
  );
  await listener.listen({ port, host: platform.settings.HOST });
  platform.onStop(() => listener.close());
}
