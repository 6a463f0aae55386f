import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '@/server/db/columns';
import { devices } from '@/server/push/tables';

export const liveActivities = pgTable('live_activities', {
  deviceId: uuid()
    .primaryKey()
    .references(() => devices.id, { onDelete: 'cascade' }),
  placeId: text(),
  /** Null while none is showing. */
  startedAt: instant(),
  /** While none is showing, the earliest next start. */
  updateDueAt: instant().notNull(),
  /** Null on Android, and on iOS until the phone reports it. */
  token: text(),
  /** The registration keeps an ended activity's token until the app next runs. */
  endedToken: text(),
});
