import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { databaseUrl } from '@/dev/database';
import { explainDatabaseError } from '@/server/db/errors';
import { serveHealth } from '@/server/http/health-route';
import { readSettings, serverSettings } from '@/server/platform/settings';
import { startDatabaseLink } from '@/test/operations/database-link';
import { createThrowawayDatabase } from '@/test/support/database';
import { createTestPlatform } from '@/test/support/platform';

async function platformWith(options = {}) {
  const platform = await createTestPlatform(options);
  onTestFinished(platform.stop);
  return platform;
}

const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });

describe('starting', () => {
  const startAt = (DATABASE_URL) => createTestPlatform({ environment: { DATABASE_URL } });

  it('names each wrong setting', () => {
    expect(() => readSettings(serverSettings, { PORT: 'eighty', ROLE: ' ' })).toThrow(
      /DATABASE_URL: is required.*; PORT: [^;]*$/,
    );
  });

  it('says what to do when PostgreSQL does not answer', async () => {
    const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    onTestFinished(() => void listener.close());
    await expect(startAt(`postgres://a:secret@127.0.0.1:${listener.address().port}/b`)).rejects.toThrow(
      /^PostgreSQL does not answer at 127.0.0.1:\d+. Start it, or set DATABASE_URL to a running server.$/,
    );
  });

  it('says what to do about a refused login, a missing database and a missing right', async () => {
    const url = databaseUrl('petrel_absent');
    await expect(startAt(url.replace(/\/\/([^@/]*@)?/, '//petrel_nobody@'))).rejects.toThrow(
      /refused the login.*createuser/,
    );
    await expect(startAt(url)).rejects.toThrow('createdb petrel_absent');
    expect(explainDatabaseError(Object.assign(new Error(), { code: '42501' }), url).message).toContain(
      'CREATEDB',
    );
  });

  it("refuses another data set's database", async () => {
    const { environment } = await platformWith({ dataSet: 'sample' });
    await expect(createTestPlatform({ environment, dataSet: 'official' })).rejects.toThrow(
      'holds "sample" weather',
    );
  });
});

describe('the API', () => {
  it('keeps coordinates out of the log and the reply when a query fails', async () => {
    const lines = [];
    const { api, db } = await platformWith({
      environment: { LOG_LEVEL: 'debug' },
      logTo: { write: (line) => lines.push(line) },
    });
    api.get('/broken', ({ query }) => db.execute(sql`select ${query.lat}::integer`));

    const reply = await api.inject('/broken?lat=39.7392');
    expect(reply.json()).toMatchObject({ status: 500 });
    expect(lines.join()).toContain('a request failed');
    expect(lines.join() + reply.body).not.toContain('39.7392');
  });

  it('limits each client behind a trusted proxy, and believes no other proxy', async () => {
    const { api } = await platformWith({
      environment: { REQUESTS_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' },
    });
    api.get('/limited', () => ({}));
    const ask = (remoteAddress, client) =>
      api.inject({ url: '/limited', remoteAddress, headers: { 'x-forwarded-for': client } });

    expect((await ask('127.0.0.1', '127.0.1.1')).statusCode).toBe(200);
    expect((await ask('127.0.0.1', '127.0.1.2')).statusCode).toBe(200);
    expect((await ask('127.0.0.1', '127.0.1.1')).headers).toMatchObject({
      'retry-after': expect.any(String),
    });
    expect((await ask('127.0.0.9', '127.0.1.3')).statusCode).toBe(200);
    expect((await ask('127.0.0.9', '127.0.1.4')).statusCode).toBe(429);
  });

  it("reports each feed's last success and error, and documents itself", async () => {
    const platform = await platformWith();
    serveHealth(platform);
    await platform.feedHealth.watch('buoys', async () => 1);
    await expect(
      platform.feedHealth.watch('buoys', () => Promise.reject(new Error('adrift'))),
    ).rejects.toThrow();

    expect((await platform.api.inject('/health')).json().feeds).toMatchObject([
      { feed: 'buoys', lastSuccessAt: expect.any(String), lastError: 'adrift' },
    ]);
    expect((await platform.api.inject('/openapi.json')).json().paths).toHaveProperty('/health');
  });
});

describe('two processes on one database', () => {
  async function twoPlatforms() {
    const first = await platformWith({ environment: { LOG_LEVEL: 'silent' } });
    return [first, await platformWith({ environment: first.environment })];
  }

  it('never run a repeated job at the same time, and go on after it fails', async () => {
    const runs = { underWay: 0, mostAtOnce: 0, done: 0 };
    for (const { jobs } of await twoPlatforms()) {
      jobs.every('tick', 10, async () => {
        runs.mostAtOnce = Math.max(runs.mostAtOnce, ++runs.underWay);
        await sleep(30);
        runs.underWay--;
        if (++runs.done === 1) throw new Error('The first run fails');
      });
      await jobs.start();
    }
    await eventually(() => expect(runs.done).toBeGreaterThan(8));
    expect(runs.mostAtOnce).toBe(1);
  });

  it('pass on wakes and signals, also after losing every connection', async () => {
    const [api, worker] = await twoPlatforms();
    const [job, listener] = [vi.fn(async () => {}), vi.fn()];
    worker.jobs.onWake('send', job);
    worker.signals.on('changed', listener);
    await worker.jobs.start();

    await api.jobs.wake('send');
    await api.signals.send('changed');
    await eventually(() => expect([job.mock.calls.length, listener.mock.calls.length]).toEqual([1, 1]));

    await api.db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`);
    await eventually(() => expect(listener).toHaveBeenCalledTimes(2));
    await eventually(() => api.jobs.wake('send'));
    await api.signals.send('changed');
    await eventually(() => expect([job.mock.calls.length, listener.mock.calls.length]).toEqual([2, 3]));
  });
});

it('a worker whose database goes away during a queued job goes on when it returns', async () => {
  const database = await createThrowawayDatabase();
  const link = await startDatabaseLink(database.url);
  const worker = await createTestPlatform({ environment: { DATABASE_URL: link.url, LOG_LEVEL: 'silent' } });
  onTestFinished(() => worker.stop().then(link.cut).then(database.drop));
  const job = vi.fn(async () => {}).mockImplementationOnce(async () => link.cut());
  worker.jobs.onWake('tidy', job);
  await worker.jobs.start();
  await worker.jobs.wake('tidy');

  await eventually(() => expect(job).toHaveBeenCalledOnce());
  await expect(worker.db.execute(sql`select`)).rejects.toThrow();
  await link.restore();
  await eventually(async () =>
    expect((await worker.db.execute(sql`select from graphile_worker.jobs`)).rows).toEqual([]),
  );
  await worker.jobs.wake('tidy');
  await eventually(() => expect(job).toHaveBeenCalledTimes(2));
});
