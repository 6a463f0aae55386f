import { createFeedHttp } from '@/server/feeds/http';
import { createSharedFetcher } from '@/server/feeds/shared-fetcher';
import { createPlatform, type Platform, type PlatformOptions } from '@/server/platform/platform';
import { createThrowawayDatabase } from './database';

/** A clock that stands still until it is moved. */
export function stoppedClock(time: string | number) {
  let now = new Date(time).getTime();
  return {
    now: () => now,
    set: (next: string | number) => void (now = new Date(next).getTime()),
    advance: (ms: number) => void (now += ms),
  };
}

/** A platform on an empty database, which `stop` drops. Give another's environment to share its database. */
export async function createTestPlatform({
  environment,
  ...options
}: Partial<PlatformOptions> = {}): Promise<Platform> {
  const database = environment?.DATABASE_URL ? undefined : await createThrowawayDatabase();
  const platform = await createPlatform({
    dataSet: 'test',
    clock: Date,
    ...options,
    environment: { DATABASE_URL: database?.url, PORT: '0', LOG_LEVEL: 'error', ...environment },
  });
  return { ...platform, stop: () => platform.stop().finally(database?.drop) };
}

/** The server's own fetcher, reading from a feed mirror. */
export const mirrorFetcher = (platform: Platform, mirrorUrl: string, timeoutMs?: number) =>
  createSharedFetcher(platform, createFeedHttp({ FEED_CONTACT: 'tests', FEED_MIRROR: mirrorUrl }, timeoutMs));
