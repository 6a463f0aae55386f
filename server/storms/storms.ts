import * as z from 'zod';
import { stormDetailSchema, stormListSchema, type StormSummary } from '@/core/storms/storm';
import { MINUTE_MS } from '@/core/time';
import { prepareJson, sendPrepared } from '@/server/http/prepared-json';
import { Problem } from '@/server/http/problem';
import type { Platform } from '@/server/platform/platform';
import { createFeedView } from '@/server/tracking/feed-view';
import { createNameSearch } from '@/server/tracking/name-search';
import { pollFeed, type Polled } from '@/server/tracking/polling';
import { reconcile } from '@/server/tracking/reconcile';
import { recordStorm } from './record';
import type { StormReport, StormSource } from './source';
import { storms, type StormRecord } from './tables';

export interface Storms extends Polled {
  /** Active storms by name, strongest first. "Hurricane" finds them all. */
  search(text: string): Promise<StormSummary[]>;
  active(): Promise<StormRecord[]>;
}

export const STORM_FEED = 'storms';
const POLL_EVERY_MS = 2 * MINUTE_MS;

export async function createStorms(platform: Platform, { source }: { source: StormSource }): Promise<Storms> {
  const { api, db } = platform;
  const { credit, goneAfterMs } = source;
  await platform.migrate('storms');

  const store = async (reports: StormReport[], skipped: number) =>
    reconcile(platform, {
      table: storms,
      kept: await db.select().from(storms),
      reports: new Map(reports.map((report) => [report.summary.id, report])),
      // The storm that is missing may be the one that could not be read.
      goneAfterMs: skipped > 0 ? Infinity : goneAfterMs,
      record: recordStorm,
      markGone: (row) => ({ ...row, storm: { ...row.storm, active: false } }),
    });
  const polled = pollFeed(platform, STORM_FEED, POLL_EVERY_MS, source.read, store);

  const view = createFeedView(platform, { feed: STORM_FEED }, async (checkedAt) => {
    const all = await db.select().from(storms);
    const active = all
      .filter(({ storm }) => storm.active)
      .sort((a, b) => (b.storm.windKph ?? 0) - (a.storm.windKph ?? 0));
    const listed = active.map(({ storm }) => storm);
    return {
      all,
      active,
      list: prepareJson({ storms: listed, checkedAt, credit }),
      search: createNameSearch(
        listed,
        ({ name, id }) => `${name} ${id}`,
        'hurricanes tropical storms cyclones depressions post subtropical potential',
      ),
    };
  });

  api.get(
    '/v1/storms',
    {
      compress: false,
      schema: { summary: 'Active storms, with their tracks and cones', response: { 200: stormListSchema } },
    },
    async (_request, reply) => sendPrepared(reply, (await view.checked()).list),
  );
  api.get(
    '/v1/storms/:id',
    {
      schema: {
        summary: 'One storm, or its last state once it is over',
        params: z.object({ id: z.string().toLowerCase() }),
        response: { 200: stormDetailSchema },
      },
    },
    async ({ params }) => {
      const { all, checkedAt } = await view.checked();
      const found = all.find(({ id }) => id === params.id);
      if (!found) throw new Problem(404, 'No storm has this id.');
      return { ...found.storm, checkedAt, credit };
    },
  );

  return {
    ...polled,
    search: async (text) => (await view.current()).search(text),
    active: async () => (await view.current()).active,
  };
}
