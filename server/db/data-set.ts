import { StartupError } from '@/server/platform/startup-error';
import { dataSet } from '@/server/platform/tables';
import type { Database } from './connection';

/** Stamps a new database with the data set's name, and refuses one stamped with another. */
export async function claimForDataSet(db: Database, name: string): Promise<void> {
  await db.insert(dataSet).values({ name }).onConflictDoNothing();
  const [stamp] = await db.select().from(dataSet);
  if (stamp?.name !== name) {
    throw new StartupError(
      `This database holds "${stamp?.name}" weather and this server makes "${name}" weather. Set DATABASE_URL to another database.`,
    );
  }
}
