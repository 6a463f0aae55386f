import { DAY_MS } from '@/core/time';
import type { FeedCheck, Fetcher } from '@/server/feeds/fetcher';
import { createCoopsProvider } from '@/server/sources/coops/coops';
import { harmonicProvider } from '@/server/sources/harmonics/harmonics';
import type { TideSource } from './source';

export const officialTideSource = (fetcher: Fetcher): TideSource => ({
  packaged: harmonicProvider,
  agencies: [createCoopsProvider(fetcher)],
});

const BOSTON = { id: '8443970', noaa: 'curve' } as const;

export function tideFeedChecks(fetcher: Fetcher): FeedCheck[] {
  const coops = createCoopsProvider(fetcher);
  const nextDay = () => coops.predict(BOSTON, { fromMs: Date.now(), toMs: Date.now() + DAY_MS });
  return [
    {
      name: 'CO-OPS stations',
      run: async () => ({ issuedAt: null, records: (await coops.stations()).records.length }),
    },
    {
      name: 'CO-OPS predictions',
      run: async () => ({ issuedAt: null, records: (await nextDay()).turns.length }),
    },
  ];
}
