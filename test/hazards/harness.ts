import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { MINUTE_MS } from '@/core/time';
import { newTrackedItem, type HazardKind } from '@/core/tracking/tracked-item';
import { createFires } from '@/server/fires/fires';
import { officialFireSources } from '@/server/fires/official';
import { createPush } from '@/server/push/push';
import { createNhcSource } from '@/server/sources/nhc/nhc';
import { createStorms } from '@/server/storms/storms';
import { createTracking } from '@/server/tracking/tracking';
import { LIFETIME, recordingSenders, registerDevice } from '@/test/support/devices';
import { startFeedMirror, type MirrorReply, type Replay } from '@/test/support/feed-mirror';
import { createTestPlatform, stoppedClock } from '@/test/support/platform';

const START = '2031-08-31T15:00:00Z';
const FEEDS = ['storms', 'fires', 'observed-smoke'] as const;

/** The real sources, routes, tracking and push path, reading a mirror. Each test starts with empty tables. */
export function hazardsOnMirror() {
  const clock = stoppedClock(START);
  const { sent, senders } = recordingSenders();
  const replies = new Map<string, MirrorReply | Replay>();
  let mirror, platform, push, storms, fires;

  beforeAll(async () => {
    mirror = await startFeedMirror((request) => {
      const [, reply] = [...replies].find(([part]) => request.url.href.includes(part)) ?? [];
      return typeof reply === 'function' ? reply(request) : reply;
    });
    platform = await createTestPlatform({ clock });
    push = await createPush(platform, { senders });
    storms = await createStorms(platform, { source: createNhcSource(mirror.fetcher) });
    fires = await createFires(platform, {
      sources: officialFireSources(mirror.fetcher, clock),
      grids: { seriesAt: async () => ({}) },
      places: { nearestTown: async ({ lon }) => ({ countryCode: lon < -60 ? 'US' : 'NO' }) },
    });
    await createTracking(platform, { push, storms, fires });
  });
  beforeEach(async () => {
    clock.set(START);
    replies.clear();
    sent.length = 0;
    for (const table of ['storms', 'fires', 'smoke_plumes', 'device_places', 'devices'])
      await platform.db.execute(sql`delete from ${sql.identifier(table)}`);
    for (const feed of FEEDS) await platform.signals.send(feed);
  });
  afterAll(() => Promise.all([platform.stop(), mirror.close()]));

  /** What was pushed since the last call. */
  async function pushed() {
    await push.flush();
    return sent.splice(0).map(({ message }) => message);
  }

  return {
    clock,
    pushed,
    /** Answers every address that holds `part`. */
    reply: (part: string, reply: MirrorReply | Replay) => void replies.set(part, reply),
    requested: () => mirror.requests.map(({ url }) => url),
    /** Five minutes on, reads a feed and gives what that pushed. */
    async poll(feed: (typeof FEEDS)[number]) {
      clock.advance(5 * MINUTE_MS);
      await platform.jobs.runNow(feed);
      await platform.jobs.runNow('tracking');
      return pushed();
    },
    get: async (url: string) => (await platform.api.inject(url)).json(),
    health: async (name: string) => (await platform.feedHealth.list()).find(({ feed }) => feed === name),
    search: async (text: string) =>
      [...(await storms.search(text)), ...(await fires.search(text))].map(({ name }) => name),
    register: (fields = {}) => registerDevice(platform, { entitlement: LIFETIME, ...fields }),
    item: (kind: HazardKind, id: string, fields = {}) => ({
      ...newTrackedItem({ id, kind, name: id, lastStatus: '' }, clock.now()),
      ...fields,
    }),
  };
}

export const titles = (messages: { title: string }[]) => messages.map(({ title }) => title);
