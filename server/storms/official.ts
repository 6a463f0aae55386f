import type { FeedCheck, Fetcher } from '@/server/feeds/fetcher';
import { createNhcSource } from '@/server/sources/nhc/nhc';

export const officialStormSource = createNhcSource;

export const stormFeedChecks = (fetcher: Fetcher): FeedCheck[] => [
  {
    name: 'NHC storms',
    async run() {
      const { records, skipped } = await createNhcSource(fetcher).read();
      const trackless = records.find(({ summary, outlook }) => !outlook && summary.advisory !== '1');
      if (trackless) throw new Error(`The forecast track of ${trackless.summary.name} could not be read`);
      const times = records.map(({ summary }) => Date.parse(summary.updatedAt));
      return { records: records.length, skipped, issuedAt: Math.max(0, ...times) || null };
    },
  },
];
