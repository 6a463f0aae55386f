import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** From below the range that the system hands out, so that no other test's socket takes it meanwhile. */
export function freePort(): Promise<number> {
  const port = randomInt(20_000, 32_000);
  const listener = createServer().listen(port, '127.0.0.1');
  return once(listener, 'listening').then(() => once(listener.close(), 'close').then(() => port), freePort);
}

/** Each series by its name and labels, as Prometheus would scrape it. */
export async function readMetrics(port: number): Promise<Record<string, number>> {
  const text = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  const series = [...text.matchAll(/^(\w.*) (\S+)$/gm)];
  return Object.fromEntries(
    series.map(([, name, value]) => [name, Number(value!.replace('Inf', 'Infinity'))]),
  );
}
