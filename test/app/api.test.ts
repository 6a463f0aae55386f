import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, expect, test } from 'vitest';
import * as z from 'zod';
import { createApi } from '@/services/api';

const answers = {
  '/echo': (response, url) => response.end(JSON.stringify(Object.fromEntries(url.searchParams))),
  '/refuse': (response) => response.writeHead(429).end('{"detail":"Too many requests."}'),
  '/portal': (response) => response.end('<html>Sign in to this network</html>'),
  '/stall': (response) => response.write('{'),
};
const server = createServer((request, response) => {
  const url = new URL(request.url, 'http://127.0.0.1');
  answers[url.pathname](response, url);
});
const schema = z.record(z.string(), z.string());
const api = (timeoutMs?: number) => createApi(`http://127.0.0.1:${server.address().port}/`, timeoutMs);

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

test('typed text and a zero arrive as they are, and an absent value is left out', async () => {
  const query = { q: 'São Paulo & #1?', lat: 0, background: undefined };
  expect(await api().get('/echo', { query, schema })).toStrictEqual({ q: 'São Paulo & #1?', lat: '0' });
});

test('a refusal rejects with its status and sentence', async () => {
  await expect(api().get('/refuse', { schema })).rejects.toMatchObject({
    status: 429,
    message: 'Too many requests.',
  });
});

test('a success that is not our data counts as unreachable', async () => {
  await expect(api().get('/portal', { schema })).rejects.toMatchObject({ name: 'ApiError', status: null });
  await expect(api().get('/echo', { schema: z.array(z.number()) })).rejects.toMatchObject({ status: null });
});

test('a reply that stalls midway times out', async () => {
  await expect(api(100).get('/stall', { schema })).rejects.toMatchObject({ name: 'ApiError', status: null });
});
