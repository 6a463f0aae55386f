import { sql } from 'drizzle-orm';
import { bulkInsert } from '@/server/db/bulk-insert';
import type { Database } from '@/server/db/connection';
import { censusZipCodes } from './census-zips';
import { packagedTowns, packagedZipCodes } from './geonames';
import { createNearbyTowns } from './nearby';
import { townNames, towns, zipCodes } from './tables';

const TOWNS_PER_BATCH = 10_000;

/** Fills an empty index from the packaged data, whole or not at all. */
export async function fillIndexIfEmpty(db: Database): Promise<void> {
  if ((await db.select({ id: towns.id }).from(towns).limit(1)).length > 0) return;

  await db.transaction(async (transaction) => {
    const batch = {
      towns: [] as (typeof towns.$inferSelect)[],
      names: [] as (typeof townNames.$inferSelect)[],
    };
    const flush = async () => {
      await bulkInsert(transaction, towns, batch.towns.splice(0));
      await bulkInsert(transaction, townNames, batch.names.splice(0));
    };
    for await (const { town, names } of packagedTowns()) {
      batch.names.push(...names);
      if (batch.towns.push(town) === TOWNS_PER_BATCH) await flush();
    }
    await flush();
    const zips = await packagedZipCodes();
    zips.push(...(await censusZipCodes(zips, createNearbyTowns(transaction).nearestTown)));
    await bulkInsert(transaction, zipCodes, zips);
    await transaction.execute(sql`analyze ${towns}, ${townNames}, ${zipCodes}`);
  });
}
