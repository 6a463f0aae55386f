import { sql } from 'drizzle-orm';
import {
  bigserial,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { PushMessage } from '@/core/push/message';
import type { PushPlatform, Registration } from '@/core/push/registration';
import { bytes, instant } from '@/server/db/columns';

export const devices = pgTable('devices', {
  id: uuid().primaryKey(),
  secretHash: bytes().notNull(),
  platform: text().$type<PushPlatform>().notNull(),
  /** Null once the token is dead, or a newer install has taken it over. */
  token: text().unique(),
  /** Which of `trackedItems`, `rules`, `live` and `lastingPremium` it has. */
  uses: text().array().notNull(),
  // Unlike jsonb, json takes any text that a person can type.
  registration: json().$type<Omit<Registration, 'deviceToken'>>().notNull(),
  registeredAt: instant().notNull(),
});

/** Finds devices by where their places are. */
export const devicePlaces = pgTable(
  'device_places',
  {
    deviceId: uuid().notNull(),
    placeId: text().notNull(),
    /** Whole degrees of latitude, so that one index range covers a strip of a box. */
    band: smallint().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    /** A bit for each kind that the place has switched on. */
    kinds: smallint().notNull(),
    /** The agency's zones that hold it, once they are known. */
    zones: text().array(),
  },
  (table) => [
    primaryKey({ columns: [table.deviceId, table.placeId] }),
    index('device_places_by_position').on(table.band, table.lon, table.deviceId, table.lat, table.kinds),
    index('device_places_by_zone')
      .using('gin', table.zones)
      .where(sql`zones is not null`),
  ],
);

/** What each place has been told. */
export const pushRecords = pgTable(
  'push_records',
  {
    deviceId: uuid().notNull(),
    key: text().notNull(),
    placeId: text().notNull(),
    rank: integer().notNull(),
    forgetAt: instant().notNull(),
    /** The call that last had news for this row, by which that call knows its own rows. */
    toldIn: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.key, table.placeId] })],
);

export const pushOutbox = pgTable(
  'push_outbox',
  {
    /** Lower goes first. */
    precedence: smallint().notNull(),
    id: bigserial({ mode: 'number' }).primaryKey(),
    deviceId: uuid().notNull(),
    key: text().notNull(),
    /** The places, joined by commas, whose record this message stands for. */
    placeIds: text().notNull(),
    rank: integer().notNull(),
    message: json().$type<PushMessage>().notNull(),
    raisedAt: instant().notNull(),
    expiresAt: instant().notNull(),
    /** The next attempt, or the end of a worker's lease. */
    dueAt: instant().notNull(),
    attempts: smallint().notNull().default(0),
  },
  (table) => [index('push_outbox_by_precedence').on(table.precedence, table.id)],
);

/** Devices to match again: they have changed, or their quiet hours end. */
export const pushReviews = pgTable(
  'push_reviews',
  { dueAt: instant().notNull(), deviceId: uuid().notNull(), ticket: bigserial({ mode: 'number' }) },
  (table) => [primaryKey({ columns: [table.dueAt, table.deviceId] })],
);
