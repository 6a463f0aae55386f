import type { Clock } from '@/core/time';
import type { FeedCheck, Fetcher } from '@/server/feeds/fetcher';
import { createHmsSource } from '@/server/sources/hms/hms';
import { createNifcSource } from '@/server/sources/nifc/nifc';
import type { Reading } from '@/server/sources/records';
import type { FireSources, Incident } from './source';

export const officialFireSources = (fetcher: Fetcher, clock: Clock): FireSources => ({
  fires: createNifcSource(fetcher),
  smoke: createHmsSource(fetcher, clock),
});

const check = <T>(name: string, read: () => Promise<Reading<T>>, timeOf: (record: T) => number) => ({
  name,
  async run() {
    const { records, skipped } = await read();
    return { records: records.length, skipped, issuedAt: Math.max(0, ...records.map(timeOf)) || null };
  },
});

export function fireFeedChecks(fetcher: Fetcher): FeedCheck[] {
  const { fires, smoke } = officialFireSources(fetcher, Date);
  const updatedMs = ({ updatedAt }: Incident) => (updatedAt ? Date.parse(updatedAt) : 0);
  return [
    check('NIFC incidents', fires.incidents, updatedMs),
    check('NIFC perimeters', fires.perimeters, ({ incident }) => updatedMs(incident)),
    check('NOAA HMS smoke', smoke.read, ({ toMs }) => toMs),
  ];
}
