import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export async function freePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Each series by its name and labels, as Prometheus would scrape it. */
export async function readMetrics(port: number): Promise<Record<string, number>> {
  const text = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  const series = [...text.matchAll(/^(\w.*) (\S+)$/gm)];
  return Object.fromEntries(
    series.map(([, name, value]) => [name, Number(value!.replace('Inf', 'Infinity'))]),
  );
}
