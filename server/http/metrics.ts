import { fastify } from 'fastify';
import { AggregatorRegistry, collectDefaultMetrics, Gauge, type Registry } from 'prom-client';
import { SECOND_MS } from '@/core/time';
import type { Platform } from '@/server/platform/platform';

export interface MetricSource {
  readMetrics(): Promise<object[]>;
}

/** Those that need the database are left out while it is away, when the others matter most. */
export async function readingsOf(metrics: Registry): Promise<object[]> {
  const readings = await Promise.allSettled(
    metrics.getMetricsAsArray().map(({ name }) => metrics.getSingleMetric(name)!.get()),
  );
  return readings.flatMap((reading) => (reading.status === 'fulfilled' ? reading.value : []));
}

/** Serves Prometheus metrics on a port of their own, away from the public API. */
export async function serveMetrics(
  platform: Platform,
  port: number,
  jobThread?: MetricSource,
): Promise<void> {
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
    const readings = await Promise.all([readingsOf(metrics), jobThread?.readMetrics() ?? []]);
    return reply.type(metrics.contentType).send(await AggregatorRegistry.aggregate(readings).metrics());
  });
  await listener.listen({ port, host: platform.settings.HOST });
  platform.onStop(() => listener.close());
}
