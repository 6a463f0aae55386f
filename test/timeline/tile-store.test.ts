import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createTileStore } from '@/ui/map/engine/tile-store';

const server = vi.fn();
const staying = new AbortController().signal;

beforeEach(() => {
  vi.stubGlobal(
    'fetch',
    server.mockReset().mockImplementation(async () => new Response(new Uint8Array(10_000))),
  );
});
afterEach(() => vi.unstubAllGlobals());

it('asks once for a tile that the map and the check both want, now or later', async () => {
  const store = createTileStore(100_000);
  await Promise.all([store.read('a', staying), store.arrives('a', staying)]);
  expect((await store.read('a', staying)).byteLength).toBe(10_000);
  expect(server).toHaveBeenCalledTimes(1);
});

it('drops the tile least recently used when its bytes run out', async () => {
  const store = createTileStore(25_000);
  for (const url of ['a', 'b', 'a', 'c', 'a', 'b']) await store.read(url, staying);
  expect(server.mock.calls.map(([url]) => url)).toEqual(['a', 'b', 'c', 'b']);
});

it('reports a tile that failed the map, even if the server has mended since', async () => {
  const store = createTileStore(100_000);
  server.mockResolvedValueOnce(new Response(null, { status: 503 }));
  expect(await store.read('a', staying)).toBeNull();
  expect([await store.arrives('a', staying), await store.arrives('a', staying)]).toEqual([false, true]);
});

it('gives a request up only when all who wanted it have left', async () => {
  const store = createTileStore(100_000);
  const [first, second] = [new AbortController(), new AbortController()];
  const reads = [store.read('a', first.signal), store.read('a', second.signal)];
  const [[, { signal }]] = server.mock.calls;
  first.abort();
  expect(signal.aborted).toBe(false);
  second.abort();
  expect(signal.aborted).toBe(true);
  await Promise.all(reads);
});
