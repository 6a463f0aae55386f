import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { projectPath } from '@/server/platform/paths';
import type { Database } from './connection';

/** Each subject has its own tables and its own line of migrations. */
export function migrateSubject(db: Database, subject: string): Promise<void> {
  return migrate(db, {
    migrationsFolder: projectPath(`server/db/migrations/${subject}`),
    migrationsSchema: 'migrations',
    migrationsTable: subject,
  });
}
