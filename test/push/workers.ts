import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { createPush } from '@/server/push/push';
import { createTestPlatform } from '@/test/support/platform';

/** Gives a way to start workers on the file's one database, which is emptied after each test. */
export function workersOnOneDatabase() {
  let keeper;
  let running;
  beforeAll(async () => void (keeper = await createTestPlatform()));
  afterAll(() => keeper.stop());

  async function clean() {
    await Promise.all(running.map((platform) => platform.stop()));
    running = undefined;
    const pool = keeper.db.$client;
    const { rows } = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
    await pool.query(rows.map(({ tablename }) => `delete from ${tablename}`).join(';'));
  }

  /** With ROLE `api` it works only when a test tells it to. */
  return async function startWorker({ clock, senders, ROLE = 'api' }) {
    const platform = await createTestPlatform({ clock, environment: { ...keeper.environment, ROLE } });
    if (!running) onTestFinished(clean);
    (running ??= []).push(platform);
    return { platform, push: await createPush(platform, { senders }) };
  };
}
