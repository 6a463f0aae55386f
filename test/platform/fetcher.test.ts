import { Registry } from 'prom-client';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import * as z from 'zod';
import { readJson } from '@/server/feeds/fetcher';
import { trimReplyCache } from '@/server/feeds/reply-cache';
import { startFeedMirror } from '@/test/support/feed-mirror';
import { createTestPlatform, mirrorFetcher, stoppedClock } from '@/test/support/platform';

const clock = stoppedClock('2026-05-01T12:00:00Z');
const read = readJson(z.object({ value: z.number() }));
const good = { body: { value: 1 }, headers: { 'cache-control': 'max-age=60', etag: '"one"' } };

let mirror, answer, platforms, first, second, request;
let agencies = 0;

beforeAll(async () => {
  mirror = await startFeedMirror((asked) => answer(asked));
  const platform = await createTestPlatform({ clock });
  platforms = [await createTestPlatform({ clock, environment: platform.environment }), platform];
  [first, second] = platforms.map((each) => mirrorFetcher(each, mirror.url));
});

afterAll(async () => {
  await mirror.close();
  for (const platform of platforms) await platform.stop();
});

beforeEach(() => {
  const agency = { id: `agency-${++agencies}`, requestsPerMinute: 6000 };
  request = { agency, url: `https://${agency.id}.example/at/39.7392`, purpose: 'person' };
  mirror.requests.length = 0;
  answer = () => good;
});

const failureOf = (pending) =>
  pending.then(
    () => null,
    (error) => error.failure,
  );

describe('the shared fetcher', () => {
  it('asks once, however many ask in however many processes, and says who is asking', async () => {
    const replies = await Promise.all(
      Array.from({ length: 40 }, (_, index) => (index % 2 ? first : second).get(request, read)),
    );
    expect(replies).toEqual(Array(40).fill({ value: 1 }));
    expect(mirror.requests.map(({ headers }) => headers['user-agent'])).toEqual(['Petrel/1.0 (tests)']);
  });

  it('revalidates a reply only once it has expired', async () => {
    await first.get(request, read);
    answer = () => ({ status: 304 });
    clock.advance(59_000);
    await second.get(request, read);
    expect(mirror.requests).toHaveLength(1);

    clock.advance(2000);
    expect(await second.get(request, read)).toEqual({ value: 1 });
    expect(mirror.requests[1].headers['if-none-match']).toBe('"one"');
  });

  it('honours Expires, and sends back the exact Last-Modified', async () => {
    const date = 'Fri, 01 May 2026 09:00:00 GMT';
    answer = () => ({
      ...good,
      headers: { date, expires: 'Fri, 01 May 2026 09:30:00 GMT', 'last-modified': date },
    });
    for (const minutes of [0, 29, 2]) {
      clock.advance(minutes * 60_000);
      await first.get(request, read);
    }
    expect(mirror.requests.map(({ headers }) => headers['if-modified-since'])).toEqual([undefined, date]);
  });

  it.each([
    ['an error page', { body: '<html>Sorry</html>' }, 'invalid'],
    ['an error inside a success', { body: { error: 'none today' } }, 'invalid'],
    ['half a reply', { ...good, fault: 'cut-short' }, 'unreachable'],
    ['a refusal', { status: 503 }, 'status'],
  ])('fails on %s, keeps the last good reply and recovers', async (_name, reply, kind) => {
    await first.get(request, read);
    clock.advance(61_000);
    answer = () => reply;
    const failure = await failureOf(first.get(request, read));
    expect(failure.kind).toBe(kind);
    expect(failure.message).not.toContain('39.7');
    expect(await second.peek(request.url, read)).toEqual({ value: 1 });

    answer = () => ({ body: { value: 2 } });
    clock.advance(3000);
    expect(await second.get(request, read)).toEqual({ value: 2 });
  });

  it('gives up on a feed that hangs', async () => {
    answer = () => ({ fault: 'hang' });
    const hasty = mirrorFetcher({ ...platforms[0], metrics: new Registry() }, mirror.url, 50);
    expect((await failureOf(hasty.get(request, read))).kind).toBe('timeout');
  });

  it('waits twice as long after each failure', async () => {
    answer = () => ({ status: 500 });
    const asked = [];
    for (let second = 0; second < 15; second++) {
      await failureOf(first.get(request, read));
      if (mirror.requests.length > asked.length) asked.push(second);
      clock.advance(1000);
    }
    expect(asked).toEqual([0, 2, 6, 14]);
  });

  it("holds an agency's budget across processes, and keeps a share for alerts", async () => {
    const agency = { ...request.agency, requestsPerMinute: 0.01, burst: 10, alertShare: 0.3 };
    const ask = (index, purpose) =>
      failureOf((index % 2 ? first : second).get({ agency, purpose, url: `${request.url}/${index}` }, read));

    const failures = await Promise.all(Array.from({ length: 20 }, (_, index) => ask(index, 'person')));
    expect(failures.filter((failure) => failure?.kind === 'budget')).toHaveLength(13);
    expect(await Promise.all([20, 21, 22].map((index) => ask(index, 'alerts')))).toEqual([null, null, null]);
    expect(mirror.requests).toHaveLength(10);
  });

  it('leaves a throttling agency alone for as long as it asks, except for alerts', async () => {
    answer = () => ({ status: 429, headers: { 'retry-after': '120' } });
    await failureOf(first.get(request, read));
    answer = () => good;
    const other = { ...request, url: `${request.url}/other` };
    for (const purpose of ['person', 'alert-areas'])
      expect((await failureOf(second.get({ ...other, purpose }, read))).kind).toBe('budget');
    expect(await second.get({ ...request, url: `${request.url}/alerts`, purpose: 'alerts' }, read)).toEqual({
      value: 1,
    });
    clock.advance(121_000);
    expect(await second.get(other, read)).toEqual({ value: 1 });
  });

  it('downloads a byte range, and refuses a whole file in its place', async () => {
    answer = () => ({ body: '0123456789' });
    expect(String(await first.download(request, { first: 2, last: 4 }))).toBe('234');
    answer = () => ({ status: 203, body: '0123456789' });
    expect((await failureOf(first.download(request, { first: 2 }))).kind).toBe('invalid');
  });

  it('drops the oldest replies beyond its limit', async () => {
    answer = () => ({ body: { value: 1, padding: 'x'.repeat(500) } });
    const urls = ['old', 'new'].map((name) => `${request.url}/${name}`);
    for (const url of urls) {
      clock.advance(1000);
      await first.get({ ...request, url }, read);
    }
    const kept = () => Promise.all(urls.map((url) => first.peek(url, read)));
    expect(await kept()).toEqual([{ value: 1 }, { value: 1 }]);
    await trimReplyCache(platforms[0].db, 800);
    expect(await kept()).toEqual([null, { value: 1 }]);
  });
});
