import { fastify } from 'fastify';
import { collectDefaultMetrics, Gauge } from 'prom-client';
import { SECOND_MS } from '@/core/time';
import type { Platform } from '@/server/platform/platform';

/** Serves Prometheus metrics on a port of their own, away from the public API. */
export async function serveMetrics(platform: Platform, port: number): Promise<void> {
  const { metrics, feedHealth, clock, db } = platform;
  const registers = [metrics];
  collectDefaultMetrics({ register: metrics });
  new Gauge({
    name: 'petrel_feed_age_seconds',
    help: 'Time since each feed was last read successfully',
    labelNames: ['feed'],
    registers,
    async collect() {
      for (const { feed, lastSuccessAt } of await feedHealth.list()) {
        this.set({ feed }, lastSuccessAt === null ? Infinity : (clock.now() - lastSuccessAt) / SECOND_MS);
      }
    },
  });
  new Gauge({
    name: 'petrel_database_up',
    help: '1 while PostgreSQL answers this process',
    registers,
    async collect() {
      const answer = await db.$client.query('select 1').catch(() => null);
      this.set(answer ? 1 : 0);
    },
  });

  const listener = fastify();
  listener.get('/metrics', async (_request, reply) => {
    // Those that need the database are left out while it is away, when the others matter most.
    const readings = metrics
      .getMetricsAsArray()
      .map(({ name }) => metrics.getSingleMetricAsString(name).catch(() => ''));
    return reply.type(metrics.contentType).send(`${(await Promise.all(readings)).join('\n\n')}\n`);
  });
  await listener.listen({ port, host: platform.settings.HOST });
  platform.onStop(() => listener.close());
}
