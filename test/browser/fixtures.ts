import { setTimeout } from 'node:timers/promises';
import { test as base, expect } from '@playwright/test';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { controlsAt } from '@/test/support/controls';
import { createSeededDatabase } from '@/test/support/database';
import { startServerProcess } from '@/test/support/server-process';

async function startOnNewDatabase() {
  const database = await createSeededDatabase();
  const server = await startServerProcess('sample', { DATABASE_URL: database.url });
  return { address: server.address, changed: false, stop: () => server.stop().then(database.drop) };
}

/**
 * Each test meets the real server on untouched sample weather: a server is replaced once a test has moved
 * its stand-ins. A test fails on any uncaught error in the page, and on any request that leaves this machine.
 */
export const test = base.extend({
  servers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern
    async ({}, provide) => {
      const servers = { current: undefined };
      await provide(servers);
      await servers.current?.stop();
    },
    { scope: 'worker' },
  ],

  async server({ servers }, provide) {
    if (servers.current?.changed) {
      await servers.current.stop();
      servers.current = undefined;
    }
    await provide((servers.current ??= await startOnNewDatabase()));
  },

  // Some place's midnight may come with the hour, and turn a test's "tomorrow" into today.
  clearOfTheHour: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern
    async ({}, provide) => {
      const leftMs = HOUR_MS - (Date.now() % HOUR_MS);
      if (leftMs < MINUTE_MS / 2) await setTimeout(leftMs);
      await provide();
    },
    { auto: true, timeout: MINUTE_MS },
  ],

  baseURL: ({ server }, provide) => provide(server.address),

  control: ({ server }, provide) =>
    provide((name, input) => {
      server.changed = true;
      return controlsAt(server.address)(name, input);
    }),

  async context({ context, servers }, provide) {
    const faults = [];
    context.on('weberror', (fault) => faults.push(fault.error().stack));
    context.on('request', (request) => {
      const { protocol, hostname, pathname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== '127.0.0.1') faults.push(`Asked ${hostname}`);
      if (servers.current && request.method() !== 'GET' && pathname.startsWith('/dev/'))
        servers.current.changed = true;
    });
    await provide(context);
    expect(faults).toEqual([]);
  },
});

export { expect };
