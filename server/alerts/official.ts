import type { FeedCheck, Fetcher } from '@/server/feeds/fetcher';
import { canadaAlerts } from '@/server/sources/canada/alerts';
import { dwdAlerts } from '@/server/sources/dwd/alerts';
import { nwsAlerts } from '@/server/sources/nws/alerts';
import { nwsZones } from '@/server/sources/nws/zones';
import type { AlertSource } from './source';

const DENVER_ZONE = 'forecast/COZ040';

export const officialAlertSources = (fetcher: Fetcher): AlertSource[] =>
  [nwsAlerts, canadaAlerts, dwdAlerts].map((sourceOn) => sourceOn(fetcher));

const listCheck = (source: AlertSource): FeedCheck => ({
  name: `${source.id}-alerts`,
  async run() {
    const { bulletins, issuedAt, skipped } = await source.list();
    if (skipped > 0) throw new Error(`${skipped} of ${skipped + bulletins.length} records could not be read`);
    return { issuedAt, records: bulletins.length };
  },
});

export const alertFeedChecks = (fetcher: Fetcher): FeedCheck[] => [
  ...officialAlertSources(fetcher).map(listCheck),
  {
    name: 'nws-zones',
    run: async () => ({ issuedAt: null, records: (await nwsZones(fetcher).outline(DENVER_ZONE)).length }),
  },
];
