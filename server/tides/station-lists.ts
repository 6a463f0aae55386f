import { eq, ne, or, sql } from 'drizzle-orm';
import { DAY_MS, HOUR_MS } from '@/core/time';
import { bulkInsert } from '@/server/db/bulk-insert';
import { describeArea } from '@/server/places/areas';
import { wordsOf } from '@/server/places/spelling';
import type { Platform } from '@/server/platform/platform';
import { timeZoneAt } from '@/server/time/zones';
import { readFeed } from '@/server/tracking/polling';
import type { ListedStation, TideProvider, TideSource } from './source';
import { tideStationLists, tideStations } from './tables';

export const STATIONS_JOB = 'tide-stations';
const READ_AGAIN_AFTER_MS = 30 * DAY_MS;

function toRow(station: ListedStation, provider: string) {
  const { name, region, country } = station;
  const state = country === 'United States' ? describeArea(`US.${region}`).region : null;
  const words = ['', ...wordsOf([name, region, state, country].join(' '))].join(' ');
  return { ...station, timeZone: station.timeZone ?? timeZoneAt(station), words, provider };
}

/** Copies the providers' stations into the database. Gives the wait for the first copy. */
export function keepStationLists(
  platform: Platform,
  { packaged, agencies }: TideSource,
): () => Promise<void> {
  const { clock, db, jobs, locks } = platform;

  const store = (provider: string, stations: ListedStation[]) =>
    db.transaction(async (transaction) => {
      const ids = sql.param(stations.map(({ id }) => id));
      await transaction
        .delete(tideStations)
        .where(or(eq(tideStations.provider, provider), sql`${tideStations.id} = any(${ids})`));
      const rows = stations.map((station) => toRow(station, provider));
      await bulkInsert(transaction, tideStations, rows);
      const readAt = clock.now();
      await transaction
        .insert(tideStationLists)
        .values({ provider, readAt })
        .onConflictDoUpdate({ target: tideStationLists.provider, set: { readAt } });
    });

  async function isDue({ id }: TideProvider) {
    const [list] = await db.select().from(tideStationLists).where(eq(tideStationLists.provider, id));
    return !list || clock.now() - list.readAt > READ_AGAIN_AFTER_MS;
  }

  const copyPackaged = () =>
    locks.waitFor('copy-tide-stations', async () => {
      if (await isDue(packaged)) await store(packaged.id, (await packaged.stations()).records);
    });

  async function addFrom(agency: TideProvider) {
    const listed = await readFeed(platform, `${agency.id}-stations`, agency.stations);
    if (!listed) return;
    const others = await db
      .select({ id: tideStations.id })
      .from(tideStations)
      .where(ne(tideStations.provider, agency.id));
    const known = new Set(others.map(({ id }) => id));
    const further = listed.filter(({ id }) => !known.has(id));
    await store(agency.id, further);
  }

  jobs.every(STATIONS_JOB, HOUR_MS, async () => {
    await copyPackaged();
    for (const agency of agencies) if (await isDue(agency)) await addFrom(agency);
  });

  let copied: Promise<void> | undefined;
  return () => {
    if (!copied) (copied = copyPackaged()).catch(() => (copied = undefined));
    return copied;
  };
}
